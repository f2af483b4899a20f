export const DEFAULT_LANGUAGE = 'en';

/** The language of the source text, its headings and its terms. */
export const ORIGINAL_LANGUAGE = 'zh-Hant';

/** The supported languages by code, in the order of the language list. */
export const LANGUAGES = {
  en: {name: 'English', script: 'Latn', charactersPerMinute: 1000},
  'zh-Hans': {name: '简体中文', script: 'Hans', charactersPerMinute: 280},
  'zh-Hant': {name: '繁體中文', script: 'Hant', charactersPerMinute: 280},
  ja: {name: '日本語', script: 'Jpan', charactersPerMinute: 420},
  ko: {name: '한국어', script: 'Kore', charactersPerMinute: 500},
  vi: {name: 'Tiếng Việt', script: 'Latn', charactersPerMinute: 1000},
  th: {name: 'ไทย', script: 'Thai', charactersPerMinute: 900},
  hi: {name: 'हिन्दी', script: 'Deva', charactersPerMinute: 950},
  de: {name: 'Deutsch', script: 'Latn', charactersPerMinute: 1100},
  fr: {name: 'Français', script: 'Latn', charactersPerMinute: 1100},
  es: {name: 'Español', script: 'Latn', charactersPerMinute: 1050},
  pt: {name: 'Português', script: 'Latn', charactersPerMinute: 1050},
};

export const LANGUAGE_CODES = Object.keys(LANGUAGES);

export function isChinese(lang) {
  return lang === 'zh-Hans' || lang === 'zh-Hant';
}
