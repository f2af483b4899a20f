import {foldText} from './foldText';

const SUBSTRING_LANGUAGES = ['zh-Hans', 'zh-Hant', 'ja', 'th'];
const UNSPACED_SCRIPT_PATTERN = /[\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff]/;
const HANGUL_PATTERN = /[\uac00-\ud7a3]/;

function createWordMatcher(word) {
  const spacedWord = ` ${word}`;
  return (foldedText) => {
    if (foldedText.startsWith(word)) {
      return {start: 0, end: word.length};
    }
    const index = foldedText.indexOf(spacedWord);
    return index < 0
      ? null
      : {start: index + 1, end: index + spacedWord.length};
  };
}

function createSubstringMatcher(foldedQuery) {
  const characters = [...foldedQuery.replaceAll(' ', '')];
  return (foldedText) => {
    let start = foldedText.indexOf(characters[0]);
    while (start >= 0) {
      const end = findSequenceEnd(foldedText, start, characters);
      if (end >= 0) {
        return {start, end};
      }
      start = foldedText.indexOf(characters[0], start + 1);
    }
    return null;
  };
}

/** Returns the index after `characters` at `start`, skipping spaces, or -1. */
function findSequenceEnd(foldedText, start, characters) {
  let index = start;
  for (let offset = 0; offset < characters.length; offset += 1) {
    while (foldedText[index] === ' ') {
      index += 1;
    }
    if (!foldedText.startsWith(characters[offset], index)) {
      return -1;
    }
    index += characters[offset].length;
  }
  return index;
}

/**
 * Returns the matchers that a document must all satisfy, or null when `query` is
 * too short to filter. A matcher maps folded text to a `{start, end}` range or null.
 */
export function compileQuery(query, lang) {
  const foldedQuery = foldText(query);
  if (foldedQuery === '') {
    return null;
  }
  if (
    SUBSTRING_LANGUAGES.includes(lang) ||
    UNSPACED_SCRIPT_PATTERN.test(foldedQuery)
  ) {
    return [createSubstringMatcher(foldedQuery)];
  }
  const minLength = lang === 'ko' || HANGUL_PATTERN.test(foldedQuery) ? 1 : 2;
  return foldedQuery.length < minLength
    ? null
    : foldedQuery.split(' ').map(createWordMatcher);
}
