const CONTENT_LOADERS = {
  en: () => require('./en').default,
  'zh-Hans': () => require('./zh-Hans').default,
  'zh-Hant': () => require('./zh-Hant').default,
  ja: () => require('./en').default,
  ko: () => require('./en').default,
  vi: () => require('./en').default,
  th: () => require('./en').default,
  hi: () => require('./en').default,
  de: () => require('./en').default,
  fr: () => require('./en').default,
  es: () => require('./en').default,
  pt: () => require('./en').default,
};

/** Returns the `{sections, terms}` files of `lang`, evaluating them on first use. */
export function loadLanguageContent(lang) {
  return CONTENT_LOADERS[lang]();
}
