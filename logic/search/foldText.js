// Explicit ranges: Unicode property classes compile slowly without a JIT.
const SEPARATOR_PATTERN =
  /[\t-\r!-/:-@[-`{-~\u00a0-\u00a9\u00ab-\u00b1\u00b4\u00b6-\u00b8\u00bb\u00bf\u02bc\u0964\u0965\u2000-\u206f\u3000-\u3004\u3008-\u3020\u30fb\uff01-\uff0f\uff1a-\uff20\uff3b-\uff40\uff5b-\uff65]/g;
const LATIN_ACCENT_PATTERN = /[\u0300-\u036f]/g;
const VARIANT_PATTERN = /[ßæðøđıłœ\u30a1-\u30f6\u3400-\u9fff]/g;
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

let hanVariants = null;

function foldVariant(character) {
  if (character >= '\u3400') {
    hanVariants ??= require('./hanVariants.json');
    return hanVariants[character] ?? character;
  }
  return (
    LATIN_VARIANTS[character] ??
    String.fromCharCode(character.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET)
  );
}

/**
 * Folds like `foldText`, but replaces each separator with its own space, so that
 * indexes into the result usually equal indexes into `text`.
 */
export function foldCharacters(text) {
  return (
    text
      .replace(SEPARATOR_PATTERN, ' ')
      .normalize('NFKD')
      .toLowerCase()
      .replace(LATIN_ACCENT_PATTERN, '')
      // Recomposes Hangul syllables and voiced kana.
      .normalize('NFC')
      // Thai SARA AM has only a compatibility decomposition, which NFC keeps.
      .replaceAll('\u0e4d\u0e32', '\u0e33')
      .replace(VARIANT_PATTERN, foldVariant)
  );
}

/**
 * Folds case, Latin accents, width, kana and Han variants. Each run of
 * punctuation and whitespace becomes one space.
 */
export function foldText(text) {
  return foldCharacters(text).replace(/ {2,}/g, ' ').trim();
}
