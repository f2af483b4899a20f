import {screen} from '@testing-library/react-native';

import {createMemoryStorage} from '../../dev/standIns/createMemoryStorage';
import storageFixture from '../fixtures/storage-v1.json';
import {
  getStoredValue,
  getStoredValues,
  pressElements,
  pressText,
  relaunchApp,
  renderApp,
} from '../support/renderApp';

test('the version 1 storage opens whole', async () => {
  const {storage} = await renderApp({records: storageFixture});
  expect(screen.getByTestId('home.readCount')).toHaveTextContent('2/32');
  await pressElements('home.journal');
  expect(screen.getByTestId('journal.list')).toHaveTextContent(
    /An unfinished thought.*洗足已 🪷/,
  );
  expect(storage.items).toEqual(createMemoryStorage(storageFixture).items);
});

test('launch reads no reflection or quiz attempt', async () => {
  const storage = createMemoryStorage(storageFixture);
  const multiGet = jest.spyOn(storage, 'multiGet');
  await renderApp({storage});
  expect(multiGet.mock.calls.flat(2)).toEqual([
    'schemaVersion',
    'settings',
    'bookmarks',
    'progress',
    'readLog',
    'fullTextPosition',
  ]);
});

test.each(Object.keys(storageFixture))(
  'with %s damaged the app opens, says so and keeps the rest',
  async (damagedKey) => {
    const services = await renderApp({
      records: {...storageFixture, [damagedKey]: '{"id":'},
    });
    // A record that loads on demand is found damaged when the export reads it.
    if (screen.queryByTestId('popup') === null) {
      await pressElements('home.settings', 'settings.exportBackup');
    }
    expect(screen.getByText('Some saved data was damaged')).toBeOnTheScreen();
    expect(getStoredValues(services, 'recovery:')).toContainEqual(
      expect.objectContaining({key: damagedKey, rawValue: '{"id":'}),
    );
    for (const key of Object.keys(storageFixture).filter(
      (name) => name !== damagedKey,
    )) {
      expect(getStoredValue(services, key)).toEqual(storageFixture[key]);
    }
  },
);

test('damage is reported once', async () => {
  await relaunchApp(await renderApp({records: {bookmarks: 'not JSON'}}));
  expect(screen.queryByTestId('popup')).toBeNull();
});

test('a failed read writes nothing and can be tried again', async () => {
  const storage = createMemoryStorage(storageFixture);
  storage.failures.read = true;
  await renderApp({storage});
  expect(storage.items).toEqual(createMemoryStorage(storageFixture).items);
  storage.failures.read = false;
  await pressText('Try again');
  expect(screen.getByTestId('home.readCount')).toHaveTextContent('2/32');
});

test('a newer schema version asks for an update and writes nothing', async () => {
  const records = {schemaVersion: 2, settings: {shape: 'unknown'}};
  const {storage} = await renderApp({records});
  expect(screen.getByText('Please update Dewlight')).toBeOnTheScreen();
  expect(storage.items).toEqual(createMemoryStorage(records).items);
});

test('a rendering error shows the recovery screen, which leads home', async () => {
  const consoleError = jest
    .spyOn(console, 'error')
    .mockImplementation(() => {});
  const services = await renderApp();
  services.SourceBrowser = () => {
    throw new Error('Simulated rendering error');
  };
  await pressElements('home.today', 'reader.source.hanley-2015', 'source.open');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await pressElements('recovery.action');
  expect(screen.getByTestId('home')).toBeOnTheScreen();
  consoleError.mockRestore();
});
