import {fireEvent, screen, within} from '@testing-library/react-native';

import {
  createReflection,
  createSettings,
  indexReflections,
} from '../support/records';
import {
  advanceTime,
  changeAppState,
  getStoredValues,
  pressElements,
  relaunchApp,
  renderApp,
  typeText,
} from '../support/renderApp';

async function writeReflection(text, records) {
  const services = await renderApp({records});
  await pressElements('home.today', 'reader.write.s01-r1');
  await typeText('reflection.input', text);
  return services;
}

const getInput = () => screen.getByTestId('reflection.input');

test('whitespace alone cannot be saved', async () => {
  await writeReflection(' \n\u3000');
  expect(screen.getByTestId('reflection.save')).toBeDisabled();
});

test('the limit counts code points', async () => {
  await writeReflection('🪷'.repeat(5000));
  expect(screen.getByTestId('reflection.counter')).toHaveTextContent(
    '5,000 / 5,000',
  );
  expect(screen.getByTestId('reflection.save')).toBeEnabled();
});

test('a paste over the limit is shown as over it and cannot be saved', async () => {
  await writeReflection('a'.repeat(5001));
  expect(screen.getByText(/^1 character over the limit/)).toBeOnTheScreen();
  expect(screen.getByTestId('reflection.save')).toBeDisabled();
});

test('a paste over the limit is kept whole as a draft', async () => {
  await writeReflection('a'.repeat(6000));
  await pressElements('header.back', 'reader.note');
  expect(getInput()).toHaveDisplayValue('a'.repeat(6000));
});

test('markup is saved and shown as text', async () => {
  const text = '<b>[x](buddha)</b> %{count} $& ';
  const services = await writeReflection(text);
  await pressElements('reflection.save');
  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(getStoredValues(services, 'reflection:')).toMatchObject([{text}]);
});

test('a double tap on Save stores one note', async () => {
  const services = await writeReflection('Once');
  fireEvent.press(screen.getByTestId('reflection.save'));
  await pressElements('reflection.save');
  expect(getStoredValues(services, 'reflection:')).toHaveLength(1);
});

test('a question lists its notes newest first', async () => {
  await writeReflection(
    'Newer',
    indexReflections(createReflection({text: 'Older'})),
  );
  await pressElements('reflection.save');
  expect(screen.getByTestId('reader.question.s01-r1')).toHaveTextContent(
    /Newer.*Older/,
  );
});

test('a note appears under its question in another language', async () => {
  await renderApp({
    records: {
      settings: createSettings({lang: 'zh-Hans'}),
      ...indexReflections(createReflection()),
    },
  });
  await pressElements('home.today');
  expect(
    within(screen.getByTestId('reader.question.s01-r1')).getByText(
      'Washing the bowls',
    ),
  ).toBeOnTheScreen();
});

test('cancelling Delete keeps the note', async () => {
  const services = await renderApp({
    records: indexReflections(createReflection()),
  });
  await pressElements(
    'home.today',
    'reader.note',
    'reflection.delete',
    'popup.close',
  );
  expect(getStoredValues(services, 'reflection:')).toHaveLength(1);
});

describe('a draft', () => {
  test('is kept through Back', async () => {
    await writeReflection('Half a thought');
    await pressElements('header.back', 'reader.write.s01-r1');
    expect(getInput()).toHaveDisplayValue('Half a thought');
  });

  test('is kept through a kill in the background', async () => {
    const services = await writeReflection('Half a thought');
    await changeAppState('background');
    await relaunchApp(services);
    await pressElements('home.today', 'reader.write.s01-r1');
    expect(getInput()).toHaveDisplayValue('Half a thought');
  });

  test('of an edit leaves the saved text unchanged', async () => {
    const services = await renderApp({
      records: indexReflections(createReflection()),
    });
    await pressElements('home.today', 'reader.note');
    await typeText('reflection.input', 'Edited');
    await pressElements('header.back');
    expect(getStoredValues(services, 'reflection:')).toMatchObject([
      {text: 'Washing the bowls'},
    ]);
    expect(screen.getByText('Draft')).toBeOnTheScreen();
  });

  test('of an edit can be discarded', async () => {
    const services = await renderApp({
      records: indexReflections(createReflection()),
    });
    await pressElements('home.today', 'reader.note');
    await typeText('reflection.input', 'Edited');
    await advanceTime(1000);
    await pressElements('reflection.discard');
    expect(getInput()).toHaveDisplayValue('Washing the bowls');
    await pressElements('header.back');
    expect(getStoredValues(services, 'draft:')).toEqual([]);
  });

  test('is not brought back by a keystroke during Save', async () => {
    const services = await writeReflection('A thought');
    fireEvent.press(screen.getByTestId('reflection.save'));
    await typeText('reflection.input', 'A thoughts');
    await advanceTime(2000);
    expect(getStoredValues(services, 'draft:')).toEqual([]);
  });

  test('left behind by an interrupted Save has the saved text', async () => {
    const services = await writeReflection('An early');
    await advanceTime(1000);
    await typeText('reflection.input', 'An early thought');
    jest
      .spyOn(services.storage, 'multiRemove')
      .mockRejectedValue(new Error('Simulated kill'));
    await pressElements('reflection.save');
    await relaunchApp(services);
    await pressElements('home.today', 'reader.note');
    expect(getInput()).toHaveDisplayValue('An early thought');
  });

  test('is removed by Save', async () => {
    const services = await writeReflection('A thought');
    await advanceTime(1000);
    await pressElements('reflection.save');
    await advanceTime(2000);
    expect(getStoredValues(services, 'draft:')).toEqual([]);
  });
});

describe('when storage fails', () => {
  test('Save shows the failure and keeps the text on screen', async () => {
    const services = await writeReflection('Keep me');
    services.storage.failures.write = true;
    await pressElements('reflection.save');
    expect(screen.getByText(/^That could not be saved/)).toBeOnTheScreen();
    expect(getInput()).toHaveDisplayValue('Keep me');
  });

  test('Back asks before the text is lost', async () => {
    const services = await writeReflection('Keep me');
    services.storage.failures.write = true;
    await pressElements('header.back');
    expect(screen.getByText('Your draft could not be saved')).toBeOnTheScreen();
    await pressElements('popup.close');
    expect(getInput()).toHaveDisplayValue('Keep me');
  });

  test('Leave anyway returns to the section', async () => {
    const services = await writeReflection('Lose me');
    services.storage.failures.write = true;
    await pressElements('header.back', 'popup.confirm');
    expect(screen.getByTestId('reader')).toBeOnTheScreen();
  });
});
