// Measures the audio files and exits with code 1 if a figure is out of range. See docs/narration.md.
import fs from 'node:fs';

import {splitSentences, splitWords} from './english/text.mjs';
import {
  measureDurationSec,
  measureLongestSilenceSec,
  measureLoudnessLufs,
} from './ffmpeg.mjs';
import {transcribeFile} from './measurement/recognizer.mjs';
import {countWordErrors, normalizeSpelling} from './measurement/wordErrors.mjs';
import {mapConcurrently, runMain} from './processes.mjs';
import {assertPackagesInstalled} from './systemPackages.mjs';
import {readTracks} from './tracks.mjs';

const SAMPLE_SECTION_IDS = [3, 10, 17, 24, 31];
const MAX_WORD_ERROR_PERCENT = 20;

// Inclusive [min, max] of each figure.
const SHARED_RANGES = {loudnessLufs: [-20.5, -17.5], longestSilenceSec: [0, 2]};
const RANGES = {
  en: {wordsPerMinute: [110, 180], ...SHARED_RANGES},
  'zh-Hans': {syllablesPerSecond: [2.8, 4.2], ...SHARED_RANGES},
};

const roundFigure = (value) => Number(value.toFixed(2));

function sumProperty(items, name) {
  return items.reduce((sum, item) => sum + item[name], 0);
}

function listWords(track) {
  return track.paragraphs.flatMap(splitSentences).flatMap(splitWords);
}

/** The rate includes pauses. */
function computeSpeechRate(track, durationSec) {
  if (track.lang === 'en') {
    return {wordsPerMinute: (60 * listWords(track).length) / durationSec};
  }
  const characters = track.paragraphs.join('').match(/\p{Script=Han}/gu);
  return {syllablesPerSecond: characters.length / durationSec};
}

async function measureTrack(track) {
  const durationSec = await measureDurationSec(track.file);
  return {
    file: track.file,
    byteCount: fs.statSync(track.file).size,
    durationSec,
    ...computeSpeechRate(track, durationSec),
    loudnessLufs: await measureLoudnessLufs(track.file),
    longestSilenceSec: await measureLongestSilenceSec(track.file),
  };
}

/** Prints the figures of one language and returns a message for each one out of range. */
async function reportSignalFigures(lang, tracks) {
  const results = await mapConcurrently(tracks, measureTrack);
  const minutes = sumProperty(results, 'durationSec') / 60;
  const megabytes = sumProperty(results, 'byteCount') / 1e6;
  console.log(
    `${lang}: ${results.length} files, ${minutes.toFixed(0)} min, ${megabytes.toFixed(1)} MB`,
  );

  const ranges = Object.entries(RANGES[lang]);
  console.table(
    ranges.map(([name]) => {
      const values = results.map((result) => roundFigure(result[name]));
      values.sort((a, b) => a - b);
      const median = values[Math.floor(values.length / 2)];
      return {name, min: values[0], median, max: values.at(-1)};
    }),
  );
  return ranges.flatMap(([name, [min, max]]) =>
    results
      .filter((result) => !(result[name] >= min && result[name] <= max))
      .map(
        (result) =>
          `${result.file}: ${name} is ${roundFigure(result[name])}, outside ${min} to ${max}`,
      ),
  );
}

/** Prints the word error rate of `tracks` and returns a message if it is over the limit. */
async function reportWordErrorRate(tracks) {
  const results = await mapConcurrently(tracks, async (track) => {
    const recognizedWords = splitWords(await transcribeFile(track.file));
    const result = countWordErrors(
      normalizeSpelling(listWords(track)),
      normalizeSpelling(recognizedWords),
    );
    console.log(
      `${track.file}: ${result.errorCount} errors in ${result.wordCount} words`,
    );
    return result;
  });
  const wordCount = sumProperty(results, 'wordCount');
  const percent = (100 * sumProperty(results, 'errorCount')) / wordCount;
  console.log(`Word error rate: ${percent.toFixed(1)}% of ${wordCount} words`);
  return percent > MAX_WORD_ERROR_PERCENT
    ? [`The word error rate is over ${MAX_WORD_ERROR_PERCENT}%`]
    : [];
}

async function measureNarration() {
  assertPackagesInstalled(['ffmpeg', 'pocketsphinx', 'pocketsphinx-en-us']);
  const tracks = readTracks();
  const failures = [];
  for (const lang of Object.keys(RANGES)) {
    const langTracks = tracks.filter((track) => track.lang === lang);
    failures.push(...(await reportSignalFigures(lang, langTracks)));
  }
  const sampleTracks = tracks.filter(
    ({lang, sectionId}) =>
      lang === 'en' && SAMPLE_SECTION_IDS.includes(sectionId),
  );
  failures.push(...(await reportWordErrorRate(sampleTracks)));
  if (failures.length > 0) {
    throw new Error(failures.join('\n'));
  }
}

await runMain(measureNarration);
