// Selects the recording for a toned syllable and repairs the gaps of the corpus.
import {applyFades, convertToSampleCount} from '../samples.mjs';
import {listRecordingNames, readRecording} from './corpus.mjs';
import {analyzeRecording} from './unitAnalysis.mjs';
import {convertToZhuyin, getInitial, hasVoicelessInitial} from './zhuyin.mjs';

// In gcin-voice, tone 1 has no suffix and the neutral tone has the suffix "1".
const TONE_SUFFIXES = {1: '', 2: '2', 3: '3', 4: '4', 5: '1'};

// TONE_COSTS[targetTone][recordedTone] is the cost of re-pitching a recording.
const TONE_COSTS = {
  1: {1: 0, 2: 1, 3: 2, 4: 1.4, 5: 3},
  2: {1: 1, 2: 0, 3: 1.5, 4: 2, 5: 3},
  3: {1: 1.8, 2: 0.7, 3: 0, 4: 2, 5: 3},
  4: {1: 0.7, 2: 1.2, 3: 1.6, 4: 0, 5: 3},
  5: {1: 1, 2: 0.6, 3: 0.6, 4: 1, 5: 0},
};

// Syllables without a recording in any tone, built from the start of one syllable and the rime of another.
const SPLICES = {
  lia: {head: 'liang', rime: 'jia'},
  nen: {head: 'neng', rime: 'gen'},
  nou: {head: 'nuo', rime: 'dou'},
};
const SPLICE_HEAD_LENGTH = convertToSampleCount(0.06);

// Some recordings with these initials, such as fa, fo and fei, lack their frication.
const NOISY_INITIALS = 'f h s sh x p t k c ch q'.split(' ');
const MIN_ONSET_LENGTH = convertToSampleCount(0.045);
const MIN_SUBSTITUTE_ONSET_LENGTH = convertToSampleCount(0.06);
const SUBSTITUTE_ONSET_GAIN = 0.5;

const EDGE_FADE_SEC = 0.002;

const unitCache = new Map();

function readUnit(name, base) {
  const recording = readRecording(name);
  return (
    recording &&
    analyzeRecording(recording, getInitial(base), hasVoicelessInitial(base))
  );
}

function findLowestCostUnit(base, tone) {
  const candidates = Object.entries(TONE_SUFFIXES).flatMap(
    ([recordedTone, suffix]) => {
      const unit = readUnit(convertToZhuyin(base) + suffix, base);
      const toneCost = TONE_COSTS[tone][recordedTone];
      return unit ? {unit, cost: unit.defectCost + toneCost} : [];
    },
  );
  return candidates.sort((a, b) => a.cost - b.cost)[0]?.unit;
}

function fadePeriod(period, fades) {
  return {...period, samples: applyFades(period.samples, fades)};
}

/** Fades the cuts at the ends of `periods`, which would otherwise click. */
function fadeEdges(periods) {
  return [
    fadePeriod(periods[0], {fadeInSec: EDGE_FADE_SEC}),
    ...periods.slice(1, -1),
    fadePeriod(periods.at(-1), {fadeOutSec: EDGE_FADE_SEC}),
  ];
}

function spliceUnit({head, rime}, tone) {
  const {onset, periods} = selectUnit(head, tone);
  const headPeriods = periods.filter(
    (period) => period.start - periods[0].start < SPLICE_HEAD_LENGTH,
  );
  return {
    onset,
    periods: [...fadeEdges(headPeriods), ...selectUnit(rime, tone).periods],
  };
}

/** Ranks how similar the final of the recording `name` is to the final of `zhuyin`. */
function rankFinalSimilarity(name, zhuyin) {
  if (name.replace(/\d/, '') === zhuyin) {
    return 3;
  }
  if (name[1] === zhuyin[1]) {
    return 2;
  }
  const hasMedial = /[ㄧㄨㄩ]/.test(name);
  return hasMedial ? 0 : 1;
}

function findSubstituteOnset(base) {
  const zhuyin = convertToZhuyin(base);
  const names = listRecordingNames()
    .filter((name) => name[0] === zhuyin[0])
    .sort(
      (a, b) => rankFinalSimilarity(b, zhuyin) - rankFinalSimilarity(a, zhuyin),
    );
  for (const name of names) {
    const onset = readUnit(name, base)?.onset;
    if (onset?.samples.length >= MIN_SUBSTITUTE_ONSET_LENGTH) {
      return {...onset, level: onset.level / SUBSTITUTE_ONSET_GAIN};
    }
  }
  throw new Error(`No gcin-voice recording has an intact onset for "${base}"`);
}

function createUnit(base, tone) {
  const unit = findLowestCostUnit(base, tone);
  if (!unit && SPLICES[base]) {
    return spliceUnit(SPLICES[base], tone);
  }
  if (!unit) {
    throw new Error(`No gcin-voice recording for "${base}${tone}"`);
  }
  const isOnsetTruncated =
    NOISY_INITIALS.includes(getInitial(base)) &&
    unit.onset.samples.length < MIN_ONSET_LENGTH;
  return {
    onset: isOnsetTruncated ? findSubstituteOnset(base) : unit.onset,
    periods: fadeEdges(unit.periods),
  };
}

/** Returns `{onset, periods}` for a toneless pinyin syllable and a tone from 1 to 5. */
export function selectUnit(base, tone) {
  const reading = `${base}${tone}`;
  if (!unitCache.has(reading)) {
    unitCache.set(reading, createUnit(base, tone));
  }
  return unitCache.get(reading);
}
