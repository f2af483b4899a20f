const TRANSLATION_LOADERS = {
  en: () => require('./translations/en.json'),
  'zh-Hans': () => require('./translations/zh-Hans.json'),
  'zh-Hant': () => require('./translations/zh-Hant.json'),
  ja: () => require('./translations/ja.json'),
  ko: () => require('./translations/ko.json'),
  vi: () => require('./translations/vi.json'),
  th: () => require('./translations/th.json'),
  hi: () => require('./translations/hi.json'),
  de: () => require('./translations/de.json'),
  fr: () => require('./translations/fr.json'),
  es: () => require('./translations/es.json'),
  pt: () => require('./translations/pt.json'),
};

/** Returns the interface text of `lang`, evaluating its file on first use. */
export function loadTranslations(lang) {
  return TRANSLATION_LOADERS[lang]();
}
