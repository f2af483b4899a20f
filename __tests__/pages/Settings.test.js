import {screen} from '@testing-library/react-native';

import {getSectionText} from '../../data/content/sectionAccessors';
import {createMemoryStorage} from '../../dev/standIns/createMemoryStorage';
import {LANGUAGE_CODES, LANGUAGES} from '../../logic/localization/languages';
import {loadTranslations} from '../../logic/localization/loadTranslations';
import storageFixture from '../fixtures/storage-v1.json';
import {
  getStoredValue,
  pressElements,
  pressText,
  relaunchApp,
  renderApp,
} from '../support/renderApp';

test.each([
  [1, 13.6],
  [2, 16],
  [3, 18.4],
  [4, 20.8],
  [5, 24],
])('size %i previews reading text at %f points', async (step, fontSize) => {
  await renderApp();
  await pressElements('home.settings', `settings.textSizeStep.${step}`);
  expect(screen.getByTestId('settings.textSample')).toHaveStyle({fontSize});
});

test('Dark applies the dark theme to the app and the system interface', async () => {
  const {systemInterface} = await renderApp();
  await pressElements('home.settings', 'settings.appearance.dark');
  expect(screen.getByTestId('settings')).toHaveStyle({
    backgroundColor: '#0e1a1b',
  });
  expect(systemInterface.setAppearance).toHaveBeenLastCalledWith('dark');
});

test('the first launch follows the device language', async () => {
  await renderApp({languageTags: ['it-IT', 'fr-FR']});
  expect(screen.getByText(getSectionText(1, 'fr').title)).toBeOnTheScreen();
});

test('the start date is the first launch', async () => {
  const services = await relaunchApp(await renderApp(), {
    now: '2026-04-01T09:00:00-04:00',
  });
  expect(getStoredValue(services, 'settings').startDate).toBe('2026-03-10');
});

test.each(LANGUAGE_CODES)(
  'choosing %s by its own name translates the app at once',
  async (lang) => {
    await renderApp();
    await pressElements('home.settings', 'settings.language');
    await pressText(LANGUAGES[lang].name);
    expect(
      screen.getByRole('heading', {
        name: loadTranslations(lang).settings.language,
      }),
    ).toBeOnTheScreen();
    await pressElements('header.back', 'header.back');
    expect(screen.getByText(getSectionText(1, lang).title)).toBeOnTheScreen();
  },
);

describe('Reset progress', () => {
  test('clears the log and the positions, and nothing else', async () => {
    const services = await renderApp({records: storageFixture});
    await pressElements('home.settings', 'settings.reset', 'popup.confirm');
    const {fullTextPosition, ...keptRecords} = storageFixture;
    expect(services.storage.items).toEqual(
      createMemoryStorage({...keptRecords, readLog: [], progress: []}).items,
    );
  });

  test('does nothing when cancelled', async () => {
    const services = await renderApp({records: storageFixture});
    await pressElements('home.settings', 'settings.reset', 'popup.close');
    expect(getStoredValue(services, 'readLog')).toEqual(storageFixture.readLog);
  });
});

describe('About', () => {
  test.each([
    /no single or authoritative religious interpretation/,
    /written with AI models/,
    /voices are synthetic/,
  ])('says %s', async (text) => {
    await renderApp();
    await pressElements('home.settings', 'settings.about');
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('shows the text of a licence', async () => {
    await renderApp();
    await pressElements('home.settings', 'settings.about', 'about.licenses');
    await pressText('Literata');
    expect(
      screen.getByText(/licensed under the SIL Open Font License/),
    ).toBeOnTheScreen();
  });
});
