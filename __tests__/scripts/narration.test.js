/** @jest-environment node */
import fs from 'node:fs';
import path from 'node:path';

import {
  SANSKRIT_LEXICON,
  analyzeEnglishTrack,
  convertToAscii,
  removeDiacritics,
  splitSentences,
  splitWords,
} from '../../scripts/narration/english/text.mjs';
import {readJson} from '../../scripts/narration/files.mjs';
import {
  convertToReading,
  lookUpReadings,
} from '../../scripts/narration/mandarin/readings.mjs';
import {
  analyzeClause,
  analyzeMandarinTrack,
  splitClauses,
} from '../../scripts/narration/mandarin/text.mjs';
import {convertToZhuyin} from '../../scripts/narration/mandarin/zhuyin.mjs';
import {
  countWordErrors,
  normalizeSpelling,
} from '../../scripts/narration/measurement/wordErrors.mjs';
import {
  ASSET_MODULE_PATH,
  AUDIO_DIRECTORY,
  CONTENT_DIRECTORY,
  INPUT_HASHES_PATH,
  MANIFEST_PATH,
  RECORDINGS_PATH,
} from '../../scripts/narration/paths.mjs';
import {createPlan} from '../../scripts/narration/plans.mjs';
import {assertRecordingMatches} from '../../scripts/narration/recordings.mjs';
import {assertPackagesInstalled} from '../../scripts/narration/systemPackages.mjs';
import {readTracks} from '../../scripts/narration/tracks.mjs';

const MAX_TOTAL_BYTES = 65_000_000;

const tracks = readTracks();
const listFiles = (items) => items.map((item) => item.file);

describe('audio files', () => {
  const manifest = readJson(MANIFEST_PATH);
  const findEntry = ({file}) => manifest.find((entry) => entry.file === file);

  test('audio.json lists three parts of 32 sections in two languages', () => {
    expect(manifest).toHaveLength(192);
    expect(manifest).toMatchObject(
      tracks.map(({sectionId, lang, part, file}) => ({
        sectionId,
        lang,
        part,
        file,
      })),
    );
  });

  test('the audio directory has exactly the files of audio.json', () => {
    const files = fs
      .readdirSync(AUDIO_DIRECTORY)
      .filter((name) => !name.startsWith('.'))
      .map((name) => `${AUDIO_DIRECTORY}/${name}`);
    expect(files.sort()).toEqual(listFiles(manifest).sort());
  });

  test('audioAssets.js requires every file', () => {
    const source = fs.readFileSync(ASSET_MODULE_PATH, 'utf8');
    const requiredFiles = [...source.matchAll(/require\('(.+)'\)/g)].map(
      ([, specifier]) => path.posix.join(CONTENT_DIRECTORY, specifier),
    );
    expect(requiredFiles).toEqual(listFiles(manifest));
  });

  test('every textHash is the hash of the current text', () => {
    const staleTracks = tracks.filter(
      (track) => findEntry(track).textHash !== track.textHash,
    );
    expect(listFiles(staleTracks)).toEqual([]);
  });

  test('every synthesized file has the current pinyin, lexicon and settings', () => {
    const inputHashes = readJson(INPUT_HASHES_PATH);
    const recordings = readJson(RECORDINGS_PATH);
    const staleTracks = tracks
      .filter((track) => !recordings[track.file])
      .filter(
        (track) => inputHashes[track.file] !== createPlan(track).inputHash,
      );
    expect(listFiles(staleTracks)).toEqual([]);
  });

  test('every paragraph has a start time', () => {
    const invalidTracks = tracks.filter(
      (track) =>
        findEntry(track).paragraphStartsSec.length !== track.paragraphs.length,
    );
    expect(listFiles(invalidTracks)).toEqual([]);
  });

  test('start times increase and precede the end of the file', () => {
    const invalidEntries = manifest.filter(
      ({paragraphStartsSec, durationSec}) =>
        paragraphStartsSec.some(
          (startSec, index) =>
            startSec >= (paragraphStartsSec[index + 1] ?? durationSec),
        ),
    );
    expect(listFiles(invalidEntries)).toEqual([]);
  });

  test('Android resource names are unique', () => {
    // Metro drops the extension, lowercases, joins directories with "_" and removes other characters.
    const resourceNames = manifest.map(({file}) =>
      file
        .replace(/\.\w+$/, '')
        .toLowerCase()
        .replaceAll('/', '_')
        .replace(/[^a-z0-9_]/g, ''),
    );
    expect(new Set(resourceNames).size).toBe(manifest.length);
  });

  test('the total size is at most 65 MB', () => {
    const totalBytes = manifest.reduce(
      (sum, {file}) => sum + fs.statSync(file).size,
      0,
    );
    expect(totalBytes).toBeLessThanOrEqual(MAX_TOTAL_BYTES);
  });
});

describe('English text', () => {
  const paragraphs = tracks
    .filter((track) => track.lang === 'en')
    .flatMap((track) => track.paragraphs);

  test('every Sanskrit word has a lexicon entry', () => {
    const glossaryWords = new Set(
      readJson(`${CONTENT_DIRECTORY}/terms.json`).flatMap((term) =>
        splitWords(removeDiacritics(term.sanskrit ?? '')),
      ),
    );
    const isSanskrit = (word) =>
      word !== removeDiacritics(word) ||
      glossaryWords.has(word) ||
      glossaryWords.has(word.replace(/s$/, ''));
    const missingWords = paragraphs
      .flatMap(splitWords)
      .filter(isSanskrit)
      .map(removeDiacritics)
      .filter((word) => !SANSKRIT_LEXICON[word]);
    expect([...new Set(missingWords)]).toEqual([]);
  });

  test('sentence splitting keeps every letter', () => {
    const extractLetters = (text) => text.replace(/[^A-Za-z]/g, '');
    for (const paragraph of paragraphs) {
      expect(extractLetters(splitSentences(paragraph).join(''))).toBe(
        extractLetters(removeDiacritics(paragraph)),
      );
    }
  });

  test('diacritics, quotation marks and dashes become ASCII', () => {
    expect(convertToAscii('“Śrāvastī’s monks—all of them”')).toBe(
      "Shravasti's monks, all of them",
    );
  });

  test('a character that Festival cannot read is rejected', () => {
    expect(() => convertToAscii('The word 空')).toThrow('"空"');
  });

  test('a possessive uses the lexicon entry of its noun', () => {
    const {lexicon} = analyzeEnglishTrack({paragraphs: ['Subhūti’s bowl.']});
    expect(lexicon).toEqual({subhuti: SANSKRIT_LEXICON.subhuti});
  });

  test('a homograph is respelled according to its phrase', () => {
    const analysis = analyzeEnglishTrack({
      paragraphs: ['They read what has been read.'],
    });
    expect(analysis.paragraphs).toEqual([['They reed what has been red.']]);
  });
});

describe('Mandarin text', () => {
  const listSyllables = (phrases) =>
    phrases.flatMap((phrase) => phrase.words.flat());
  const analyzeText = (text) =>
    analyzeClause({text, punctuation: '。'}, lookUpReadings(text));

  test('every character has a syllable', () => {
    for (const track of tracks.filter(({lang}) => lang === 'zh-Hans')) {
      const syllables = listSyllables(analyzeMandarinTrack(track).flat());
      expect(syllables.map((syllable) => syllable.character)).toEqual(
        track.paragraphs.join('').match(/\p{Script=Han}/gu),
      );
    }
  });

  test.each(['第3分', '用app读'])('"%s" is rejected', (paragraph) => {
    expect(() => splitClauses(paragraph)).toThrow('Unsupported character');
  });

  test.each([
    ['fó', 'fo2'],
    ['nǚ', 'nv3'],
    ['de', 'de5'],
  ])('%s converts to the reading %s', (syllable, expected) => {
    expect(convertToReading(syllable)).toBe(expected);
  });

  test('the longest reading override has priority', () => {
    expect(lookUpReadings('相信我相')).toEqual([
      'xiang1',
      'xin4',
      'wo3',
      'xiang4',
    ]);
  });

  test.each([
    ['一切', [2, 4]],
    ['一时', [4, 2]],
    ['第一次', [4, 1, 4]],
    ['不是', [2, 4]],
    ['不来', [4, 2]],
    ['所有', [2, 3]],
  ])('%s has the tones %j after sandhi', (text, expected) => {
    const tones = listSyllables(analyzeText(text)).map(({tone}) => tone);
    expect(tones).toEqual(expected);
  });

  test('a long clause is split into phrases at a word boundary', () => {
    const phrases = analyzeText('我们每天早晨都在院子里面散步');
    const texts = phrases.map((phrase) =>
      listSyllables([phrase])
        .map(({character}) => character)
        .join(''),
    );
    expect(texts).toEqual(['我们每天早晨', '都在院子里面散步']);
  });

  test.each([
    ['shi', 'ㄕ'],
    ['xu', 'ㄒㄩ'],
    ['yuan', 'ㄩㄢ'],
    ['you', 'ㄧㄡ'],
    ['wei', 'ㄨㄟ'],
    ['lve', 'ㄌㄩㄝ'],
  ])('%s is recorded as %s', (base, expected) => {
    expect(convertToZhuyin(base)).toBe(expected);
  });
});

describe('human recordings', () => {
  const track = {file: 'a.mp3', textHash: 'current', paragraphs: ['A.', 'B.']};

  test('a recording of the current text is accepted', () => {
    const recording = {textHash: 'current', paragraphStartsSec: [0, 4]};
    expect(() => assertRecordingMatches(track, recording)).not.toThrow();
  });

  test('a recording of an earlier text is rejected', () => {
    const recording = {textHash: 'earlier', paragraphStartsSec: [0, 4]};
    expect(() => assertRecordingMatches(track, recording)).toThrow('textHash');
  });

  test('a recording without a start time for each paragraph is rejected', () => {
    const recording = {textHash: 'current', paragraphStartsSec: [0]};
    expect(() => assertRecordingMatches(track, recording)).toThrow('2 values');
  });
});

test('a missing Debian package is named in the error', () => {
  expect(() => assertPackagesInstalled(['missing-voice'])).toThrow(
    'Missing Debian packages: missing-voice.',
  );
});

test.each([
  ['substitution', 'the raft floats', 'the craft floats', 1, 3],
  ['deletion', 'the raft floats', 'the floats', 1, 3],
  ['insertion', 'the raft floats', 'the old raft floats', 1, 3],
  ['Sanskrit word', 'then subhuti rose', 'then sue booty rose', 0, 2],
])(
  'countWordErrors scores one %s',
  (_, reference, recognized, errorCount, wordCount) => {
    expect(
      countWordErrors(splitWords(reference), splitWords(recognized)),
    ).toEqual({errorCount, wordCount});
  },
);

test('normalizeSpelling equates British and American spellings', () => {
  expect(normalizeSpelling(['honoured', 'realise', 'lifespan'])).toEqual([
    'honored',
    'realize',
    'life',
    'span',
  ]);
});
