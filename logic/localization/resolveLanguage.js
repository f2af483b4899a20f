import {DEFAULT_LANGUAGE, LANGUAGE_CODES} from './languages';

const TRADITIONAL_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];

function toLanguageCode(languageTag) {
  const [language, ...subtags] = languageTag.toLowerCase().split(/[-_]/);
  if (language !== 'zh') {
    return language;
  }
  const isTraditional =
    !subtags.includes('hans') &&
    subtags.some((subtag) => TRADITIONAL_SUBTAGS.includes(subtag));
  return isTraditional ? 'zh-Hant' : 'zh-Hans';
}

/** Returns the first supported language of `languageTags` (BCP 47, in preference order). */
export function resolveLanguage(languageTags) {
  return (
    languageTags
      .map(toLanguageCode)
      .find((code) => LANGUAGE_CODES.includes(code)) ?? DEFAULT_LANGUAGE
  );
}
