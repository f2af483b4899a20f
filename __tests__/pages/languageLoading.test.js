import * as contentLoader from '../../data/content/loadLanguageContent';
import * as translationLoader from '../../logic/localization/loadTranslations';
import {renderApp} from '../support/renderApp';

test('launch loads one language', async () => {
  const loadContent = jest.spyOn(contentLoader, 'loadLanguageContent');
  const loadInterfaceText = jest.spyOn(translationLoader, 'loadTranslations');
  await renderApp({languageTags: ['ko-KR']});
  expect(
    new Set(
      [...loadContent.mock.calls, ...loadInterfaceText.mock.calls].flat(),
    ),
  ).toEqual(new Set(['ko']));
});
