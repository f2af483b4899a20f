import {I18n} from 'i18n-js';

import {formatNumber} from './formatNumber';
import {DEFAULT_LANGUAGE} from './languages';
import {loadTranslations} from './loadTranslations';

// CLDR assigns 0 to the "one" category in these languages.
const SINGULAR_ZERO_LANGUAGES = ['fr', 'hi', 'pt'];

function createI18n(lang) {
  const i18n = new I18n({[lang]: loadTranslations(lang)}, {locale: lang});
  i18n.pluralization.register(lang, (_, count) =>
    count === 1 || (count === 0 && SINGULAR_ZERO_LANGUAGES.includes(lang))
      ? ['one', 'other']
      : ['other'],
  );
  return i18n;
}

/**
 * Returns `getText(key, values)` for `lang`. A missing key gives the English
 * text with the "shown in English" tag. `values.count` selects the plural form
 * and is available to the text, formatted for `lang`, as `%{number}`.
 */
export function createTranslator(lang) {
  const i18n = createI18n(lang);

  if (lang !== DEFAULT_LANGUAGE) {
    i18n.missingTranslation.register('english', (_, key, values) => {
      const englishText = createI18n(DEFAULT_LANGUAGE).t(key, values);
      const tag = i18n.t('common.shownInEnglish', {defaultValue: 'English'});
      return `${englishText} (${tag})`;
    });
    i18n.missingBehavior = 'english';
  }

  return function getText(key, values) {
    return values?.count === undefined
      ? i18n.t(key, values)
      : i18n.t(key, {...values, number: formatNumber(values.count, lang)});
  };
}
