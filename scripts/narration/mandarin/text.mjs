// Converts Chinese paragraphs to prosodic phrases of toned syllables.
import {readJson} from '../files.mjs';
import {CONTENT_DIRECTORY} from '../paths.mjs';
import {
  NEUTRAL_TONE,
  convertToReading,
  lookUpReadings,
  splitWords,
} from './readings.mjs';
import {applyThirdToneSandhi, applyYiBuSandhi} from './sandhi.mjs';

const MAX_WORD_SYLLABLES = 4;
const MAX_PHRASE_SYLLABLES = 9;
const MONOSYLLABLE_BOUNDARY_COST = 3;

/** Returns `{text, punctuation}` for each run of Han characters. Throws on digits and Latin letters. */
export function splitClauses(paragraph) {
  const normalized = paragraph
    .replace(/[“”‘’「」『』《》〈〉·]/g, '')
    .replace(/[—…（）\n]/g, '，');
  const [unsupported] =
    normalized.match(/[^\p{Script=Han}、，：；。！？]/u) ?? [];
  if (unsupported) {
    throw new Error(`Unsupported character "${unsupported}" in "${paragraph}"`);
  }
  return [...normalized.matchAll(/([^、，：；。！？]+)(.?)/g)].map(
    ([, text, punctuation]) => ({text, punctuation: punctuation || '。'}),
  );
}

/** Attaches a neutral-tone syllable to the preceding word, pairs monosyllables and splits long words. */
function groupProsodicWords(text, syllables) {
  const remaining = [...syllables];
  const words = [];
  for (const token of splitWords(text)) {
    const word = remaining.splice(0, token.length);
    const previous = words.at(-1);
    const isClitic =
      previous &&
      word.length === 1 &&
      (word[0].tone === NEUTRAL_TONE || previous.length === 1);
    if (isClitic) {
      previous.push(...word);
      continue;
    }
    while (word.length > MAX_WORD_SYLLABLES) {
      words.push(word.splice(0, 2));
    }
    words.push(word);
  }
  return words;
}

/** Bisects `words` at the word boundary nearest the middle until each phrase is short enough. */
function splitPhrases(words) {
  const syllableCount = words.flat().length;
  if (syllableCount <= MAX_PHRASE_SYLLABLES || words.length === 1) {
    return [words];
  }
  const costs = words.slice(0, -1).map((word, index) => {
    const leftCount = words.slice(0, index + 1).flat().length;
    const imbalance = Math.abs(leftCount - syllableCount / 2);
    return imbalance + (word.length === 1 ? MONOSYLLABLE_BOUNDARY_COST : 0);
  });
  const boundary = costs.indexOf(Math.min(...costs)) + 1;
  return [
    ...splitPhrases(words.slice(0, boundary)),
    ...splitPhrases(words.slice(boundary)),
  ];
}

function createSyllable(character, reading) {
  if (!/^[a-z]+[1-5]$/.test(reading)) {
    throw new Error(`Invalid reading "${reading}" for "${character}"`);
  }
  return {character, base: reading.slice(0, -1), tone: Number(reading.at(-1))};
}

/** Returns `{words, punctuation}` for each phrase. Only the last phrase has the clause's punctuation. */
export function analyzeClause({text, punctuation}, readings) {
  const syllables = applyYiBuSandhi(
    [...text].map((character, index) =>
      createSyllable(character, readings[index]),
    ),
  );
  const phrases = splitPhrases(groupProsodicWords(text, syllables));
  return phrases.map((words, index) => ({
    words: applyThirdToneSandhi(words),
    punctuation: index === phrases.length - 1 ? punctuation : '',
  }));
}

function readScriptureReadings(sectionId, characterCount) {
  const pinyinPath = `${CONTENT_DIRECTORY}/pinyin.json`;
  const syllables = readJson(pinyinPath)[sectionId].scripture;
  const readings = syllables.split(' ').map(convertToReading);
  if (readings.length !== characterCount) {
    throw new Error(
      `${pinyinPath} has ${readings.length} syllables for ${characterCount} characters`,
    );
  }
  return readings;
}

/** Returns the phrases of each paragraph. The scripture uses the pinyin that the app displays. */
export function analyzeMandarinTrack(track) {
  const paragraphs = track.paragraphs.map(splitClauses);
  const clauseTexts = paragraphs.flat().map((clause) => clause.text);
  const remainingReadings =
    track.part === 'scripture'
      ? readScriptureReadings(track.sectionId, clauseTexts.join('').length)
      : clauseTexts.flatMap(lookUpReadings);
  return paragraphs.map((clauses) =>
    clauses.flatMap((clause) =>
      analyzeClause(clause, remainingReadings.splice(0, clause.text.length)),
    ),
  );
}
