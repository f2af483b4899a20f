// Tone sandhi. A syllable is `{character, base, tone}`, and a word is an array of syllables.
const NUMERALS = new Set('一二三四五六七八九十');
// 一 keeps tone 1 after these characters, as in 第一, 十一 and 唯一.
const FIRST_TONE_PREFIXES = new Set('第十唯之统单专万周逐合');

function getYiTone(previous, next) {
  if (
    !next ||
    NUMERALS.has(next.character) ||
    FIRST_TONE_PREFIXES.has(previous?.character)
  ) {
    return 1;
  }
  return next.tone === 4 || next.character === '个' ? 2 : 4;
}

/** Returns the syllables of one clause with the contextual tones of 一 and 不. */
export function applyYiBuSandhi(syllables) {
  return syllables.map((syllable, index) => {
    const next = syllables[index + 1];
    if (syllable.character === '一' && syllable.tone === 1) {
      return {...syllable, tone: getYiTone(syllables[index - 1], next)};
    }
    if (syllable.character === '不' && syllable.tone === 4) {
      return {...syllable, tone: next?.tone === 4 ? 2 : 4};
    }
    return syllable;
  });
}

function raiseThirdTone(syllable, next) {
  return syllable.tone === 3 && next?.tone === 3
    ? {...syllable, tone: 2}
    : syllable;
}

/** Changes tone 3 to tone 2 before tone 3: first inside each word, then between words from right to left. */
export function applyThirdToneSandhi(words) {
  const result = words.map((word) =>
    word.map((syllable, index) => raiseThirdTone(syllable, word[index + 1])),
  );
  for (let index = result.length - 2; index >= 0; index--) {
    const word = result[index];
    word[word.length - 1] = raiseThirdTone(word.at(-1), result[index + 1][0]);
  }
  return result;
}
