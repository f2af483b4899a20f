// A reading is a pinyin syllable with a tone digit, such as "lv4". Tone 5 is the neutral tone.
// Readings are lexical: sandhi.mjs applies the tone changes of connected speech.
import {Buffer} from 'node:buffer';

import {Jieba} from '@node-rs/jieba';
import {dict} from '@node-rs/jieba/dict.js';
import {pinyin} from 'pinyin-pro';

import {readJson} from '../files.mjs';
import {SCRIPT_DIRECTORY} from '../paths.mjs';

const TONE_MARKS = ['\u0304', '\u0301', '\u030c', '\u0300'];
const DIAERESIS = '\u0308';
export const NEUTRAL_TONE = 5;

// The usual reading of a polyphonic character that is a word by itself.
const STANDALONE_SYLLABLES = {
  为: 'wéi',
  了: 'le',
  地: 'de',
  得: 'de',
  教: 'jiāo',
  数: 'shǔ',
};

// Maps a phrase to its readings, for the phrases that pinyin-pro misreads.
const OVERRIDES = Object.entries(
  readJson(`${SCRIPT_DIRECTORY}/mandarin/readingOverrides.json`),
).sort(([first], [second]) => first.length - second.length);

const TERM_FREQUENCY = 50000;
const segmenter = Jieba.withDict(dict);
segmenter.loadDict(
  Buffer.from(
    readJson(`${SCRIPT_DIRECTORY}/mandarin/segmenterTerms.json`)
      .map((term) => `${term} ${TERM_FREQUENCY}`)
      .join('\n'),
  ),
);

export function splitWords(clause) {
  return segmenter.cut(clause, false);
}

/** Converts a syllable with a tone mark, such as "lǜ", to a reading. */
export function convertToReading(markedSyllable) {
  const decomposed = markedSyllable.normalize('NFD');
  const toneIndex = TONE_MARKS.findIndex((mark) => decomposed.includes(mark));
  const base = decomposed
    .replace(`u${DIAERESIS}`, 'v')
    .replace(/\p{Mark}/gu, '');
  return `${base}${toneIndex === -1 ? NEUTRAL_TONE : toneIndex + 1}`;
}

/** Returns one reading for each character of a clause of modern Chinese. The longest override has priority. */
export function lookUpReadings(clause) {
  const syllables = splitWords(clause).flatMap(
    (word) =>
      STANDALONE_SYLLABLES[word] ??
      pinyin(word, {type: 'array', toneSandhi: false}),
  );
  for (const [phrase, override] of OVERRIDES) {
    for (const {index} of clause.matchAll(phrase)) {
      syllables.splice(index, phrase.length, ...override.split(' '));
    }
  }
  return syllables.map(convertToReading);
}
