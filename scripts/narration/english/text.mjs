// Converts English paragraphs to the ASCII sentences and lexicon entries that Festival reads.
import {readJson} from '../files.mjs';
import {SCRIPT_DIRECTORY} from '../paths.mjs';

// Both lexicons map a lowercase ASCII word to CMU phones, with a stress digit on each vowel.
export const SANSKRIT_LEXICON = readJson(
  `${SCRIPT_DIRECTORY}/english/sanskritLexicon.json`,
);
const LEXICON = new Map(
  Object.entries({
    ...readJson(`${SCRIPT_DIRECTORY}/english/generalLexicon.json`),
    ...SANSKRIT_LEXICON,
  }),
);

// Maps a phrase with a homograph to an unambiguous spelling. Entries apply in file order.
const RESPELLINGS = readJson(`${SCRIPT_DIRECTORY}/english/respellings.json`);

const sentenceSegmenter = new Intl.Segmenter('en', {granularity: 'sentence'});

/** Festival spells out a word that has diacritics. */
export function removeDiacritics(text) {
  return text
    .normalize('NFC')
    .replace(/[śṣ]/g, 'sh')
    .replace(/[ŚṢ]/g, 'Sh')
    .normalize('NFD')
    .replace(/\p{Mark}/gu, '');
}

export function convertToAscii(text) {
  const ascii = removeDiacritics(text)
    .replace(/(?<=\p{Letter})’(?=\p{Letter})/gu, "'")
    .replace(/[‘’“”"]/g, '')
    .replace(/\s*[—–…]\s*/g, ', ')
    .replace(/\s+/g, ' ');
  const [unsupported] = ascii.match(/[^A-Za-z0-9 '.,:;!?()-]/u) ?? [];
  if (unsupported) {
    throw new Error(`Unsupported character "${unsupported}" in "${text}"`);
  }
  return ascii;
}

/** Returns lowercase words without the possessive suffix, which Festival pronounces separately. */
export function splitWords(text) {
  const words = text.toLowerCase().match(/\p{Letter}+(?:'\p{Letter}+)?/gu);
  return (words ?? []).map((word) => word.replace(/'s$/, ''));
}

function applyRespellings(sentence) {
  return Object.entries(RESPELLINGS).reduce(
    (text, [phrase, respelling]) =>
      text.replaceAll(new RegExp(`\\b${phrase}\\b`, 'g'), respelling),
    sentence,
  );
}

export function splitSentences(paragraph) {
  return [...sentenceSegmenter.segment(paragraph)]
    .map(({segment}) => convertToAscii(segment).trim())
    .filter((sentence) => /\w/.test(sentence));
}

/** Returns the sentences of each paragraph and the lexicon entries that they use. */
export function analyzeEnglishTrack(track) {
  const paragraphs = track.paragraphs.map((paragraph) =>
    splitSentences(paragraph).map(applyRespellings),
  );
  const lexicon = Object.fromEntries(
    splitWords(paragraphs.flat().join(' '))
      .filter((word) => LEXICON.has(word))
      .map((word) => [word, LEXICON.get(word)]),
  );
  return {paragraphs, lexicon};
}
