const CONTENT_LOADERS = {
  en: () => require('./en').default,
  'zh-Hans': () => require('./zh-Hans').default,
  'zh-Hant': () => require('./zh-Hant').default,
  ja: () => require('./ja').default,
  ko: () => require('./ko').default,
  vi: () => require('./vi').default,
  th: () => require('./th').default,
  hi: () => require('./hi').default,
  de: () => require('./de').default,
  fr: () => require('./fr').default,
  es: () => require('./es').default,
  pt: () => require('./pt').default,
};

/** Returns the `{sections, terms}` files of `lang`, evaluating them on first use. */
export function loadLanguageContent(lang) {
  return CONTENT_LOADERS[lang]();
}
