import {screen} from '@testing-library/react-native';

import {getSectionText} from '../../data/content/sectionAccessors';
import {loadTranslations} from '../../logic/localization/loadTranslations';
import {pressElements, renderApp} from '../support/renderApp';

jest.mock('../../data/content/zh-Hans/sections/01.json', () => ({
  ...jest.requireActual('../../data/content/zh-Hans/sections/01.json'),
  practice: undefined,
}));
jest.mock('../../logic/localization/translations/zh-Hans.json', () => {
  const translations = jest.requireActual(
    '../../logic/localization/translations/zh-Hans.json',
  );
  return {...translations, home: {...translations.home, begin: undefined}};
});

const {shownInEnglish} = loadTranslations('zh-Hans').common;

test('missing content is shown in English with the tag', async () => {
  await renderApp({languageTags: ['zh-CN']});
  await pressElements('home.today');
  expect(
    screen.getByText(`${getSectionText(1, 'en').practice} (${shownInEnglish})`),
  ).toBeOnTheScreen();
});

test('translated content beside it has no tag', async () => {
  await renderApp({languageTags: ['zh-CN']});
  await pressElements('home.today');
  expect(screen.getAllByText(`(${shownInEnglish})`)).toHaveLength(1);
});

test('a missing interface string is shown in English with the tag', async () => {
  await renderApp({languageTags: ['zh-CN']});
  expect(
    screen.getByText(`Begin reading (${shownInEnglish})`),
  ).toBeOnTheScreen();
});
