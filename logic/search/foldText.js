// Explicit ranges: Unicode property classes compile slowly without a JIT.
const SEPARATOR_PATTERN =
  /[\t-\r!-/:-@[-`{-~\u00a0-\u00bf\u02bc\u0964\u0965\u2000-\u206f\u3000-\u3004\u3008-\u3020\u30fb]/;

// Separators, Latin letters and accents, katakana and Han: all that foldCharacter can change.
const FOLDABLE_PATTERN =
  /[\t-\r!-/:-@[-`{-\u036f\u0964\u0965\u1e00-\u1eff\u2000-\u206f\u3000-\u3020\u30a1-\u30f6\u30fb\u3400-\u9fff]/g;

const LATIN_VARIANTS = {
  ß: 'ss',
  æ: 'ae',
  ð: 'd',
  ø: 'o',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  œ: 'oe',
};
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

const foldedCharacters = new Map();

function foldCharacter(character) {
  if (character >= '\u3400') {
    return require('./hanVariants.json')[character] ?? character;
  }
  if (SEPARATOR_PATTERN.test(character)) {
    return ' ';
  }
  if (character >= '\u30a1') {
    return String.fromCharCode(
      character.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET,
    );
  }
  return (
    LATIN_VARIANTS[character] ??
    character.normalize('NFD').replace(/[\u0300-\u036f]/g, '')
  );
}

function getFoldedCharacter(character) {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    folded = foldCharacter(character);
    foldedCharacters.set(character, folded);
  }
  return folded;
}

/**
 * Folds like `foldText`, but replaces each separator with its own space, so that
 * indexes into the result usually equal indexes into `text`.
 */
export function foldCharacters(text) {
  return (
    text
      .normalize('NFKC')
      // NFKC splits Thai SARA AM into a mark and another vowel.
      .replaceAll('\u0e4d\u0e32', '\u0e33')
      .toLowerCase()
      .replace(FOLDABLE_PATTERN, getFoldedCharacter)
  );
}

/**
 * Folds case, Latin accents, width, kana and Han variants. Each run of
 * punctuation and whitespace becomes one space.
 */
export function foldText(text) {
  return foldCharacters(text).replace(/ {2,}/g, ' ').trim();
}
