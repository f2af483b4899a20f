// Splits a recorded syllable into a unit: its voiceless onset and the glottal periods of its voiced part.
import {
  computeRms,
  convertToSampleCount,
  convertToSeconds,
} from '../samples.mjs';
import {PADDING_SEC} from './corpus.mjs';

const FRAME_LENGTH = convertToSampleCount(0.005);
const MAX_PERIOD_LENGTH = convertToSampleCount(1 / 70);
const MIN_PERIOD_COUNT = 6;
const MIN_VOICED_SEC = 0.14;
const PRE_EMPHASIS = 0.95;
// A period whose pre-emphasized RMS exceeds this fraction of its RMS is frication noise.
const FRICATION_RATIO = 0.55;

// Fractions of the peak RMS of the voiced part.
const AUDIBLE_LEVEL = 0.13;
const VOWEL_START_LEVEL = 0.2;
const LOUD_LEVEL = 0.5;

// Fractions of the peak RMS of the onset. The frication of /f/ is the weakest.
const ONSET_START_LEVEL = 0.15;
const WEAK_ONSET_START_LEVEL = 0.05;

const COST_WEIGHTS = {unmarkedRatio: 6, jitter: 25, missingSec: 12};

function emphasizeHighFrequencies(samples) {
  return samples.map(
    (sample, index) => sample - PRE_EMPHASIS * (samples[index - 1] ?? 0),
  );
}

function computeFrameLevels(samples) {
  const frameCount = Math.floor(samples.length / FRAME_LENGTH);
  return Array.from({length: frameCount}, (_, index) =>
    computeRms(
      samples.subarray(index * FRAME_LENGTH, (index + 1) * FRAME_LENGTH),
    ),
  );
}

/** Returns the run of consecutive pulses that has the most energy. */
function findMainPulseRun({samples, pulses}) {
  const runs = [[]];
  pulses.forEach((pulse, index) => {
    if (pulse - pulses[index - 1] > MAX_PERIOD_LENGTH) {
      runs.push([]);
    }
    runs.at(-1).push(pulse);
  });
  const energies = runs.map((run) => {
    const runSamples = samples.subarray(run[0], run.at(-1) + 1);
    return runSamples.reduce((sum, sample) => sum + sample ** 2, 0);
  });
  return runs[energies.indexOf(Math.max(...energies))];
}

/** Cuts `samples` halfway between pulses. */
function splitPeriods(samples, pulses) {
  return pulses.map((pulse, index) => {
    const previous = pulses[index - 1] ?? 2 * pulse - pulses[index + 1];
    const next = pulses[index + 1] ?? 2 * pulse - previous;
    const start = Math.round((previous + pulse) / 2);
    const end = Math.round((pulse + next) / 2);
    const periodSamples = samples.subarray(start, end);
    return {
      start,
      end,
      samples: periodSamples,
      pulseOffset: pulse - start,
      rms: computeRms(periodSamples),
    };
  });
}

function isFrication(period) {
  const emphasized = emphasizeHighFrequencies(period.samples).subarray(1);
  return computeRms(emphasized) > FRICATION_RATIO * period.rms;
}

/** Removes inaudible periods from both ends, and periods that Praat marked inside the consonant. */
function trimPeriods(periods, peakRms, isVoiceless) {
  const isAudible = (period) => period.rms > AUDIBLE_LEVEL * peakRms;
  const isVowel = (period) =>
    period.rms > VOWEL_START_LEVEL * peakRms && !isFrication(period);
  return periods.slice(
    periods.findIndex(isVoiceless ? isVowel : isAudible),
    periods.findLastIndex(isAudible) + 1,
  );
}

function extractOnset(samples, voicedStart, initial) {
  const candidate = samples.subarray(
    convertToSampleCount(PADDING_SEC),
    voicedStart,
  );
  const levels = computeFrameLevels(emphasizeHighFrequencies(candidate));
  const threshold =
    Math.max(...levels) *
    (initial === 'f' ? WEAK_ONSET_START_LEVEL : ONSET_START_LEVEL);
  const startFrame = levels.findIndex((level) => level > threshold) - 1;
  return candidate.subarray(Math.max(0, startFrame) * FRAME_LENGTH);
}

/** Penalizes audible sound without pitch marks, irregular periods and a short voiced part. */
function computeDefectCost(samples, periods, peakRms, isVoiceless) {
  const levels = computeFrameLevels(samples);
  const loudStart =
    levels.findIndex((level) => level > LOUD_LEVEL * peakRms) * FRAME_LENGTH;
  const audibleEnd =
    levels.findLastIndex((level) => level > AUDIBLE_LEVEL * peakRms) *
    FRAME_LENGTH;
  const voicedStart = periods[0].start;
  const voicedEnd = periods.at(-1).end;
  const voicedLength = voicedEnd - voicedStart;

  // Sound before the first pulse is mostly the consonant when the initial is voiceless.
  const unmarkedLength =
    Math.max(0, voicedStart - loudStart) * (isVoiceless ? 0.3 : 1) +
    Math.max(0, audibleEnd - voicedEnd);
  const lengths = periods.map((period) => period.samples.length);
  const totalJitter = lengths
    .slice(1)
    .map((length, index) => Math.abs(Math.log(length / lengths[index])))
    .reduce((sum, jitter) => sum + jitter);
  const missingSec = MIN_VOICED_SEC - convertToSeconds(voicedLength);

  return (
    (COST_WEIGHTS.unmarkedRatio * unmarkedLength) / voicedLength +
    (COST_WEIGHTS.jitter * totalJitter) / periods.length +
    COST_WEIGHTS.missingSec * Math.max(0, missingSec)
  );
}

/**
 * Returns `{onset, periods, defectCost}`, or undefined if too little of `recording` is voiced.
 * The onset and each period carry `level`, the upper quartile of the RMS of the periods.
 */
export function analyzeRecording(recording, initial, isVoiceless) {
  const {samples} = recording;
  const pulses = findMainPulseRun(recording);
  if (pulses.length < MIN_PERIOD_COUNT) {
    return undefined;
  }
  const allPeriods = splitPeriods(samples, pulses);
  const peakRms = Math.max(...allPeriods.map((period) => period.rms));
  const periods = trimPeriods(allPeriods, peakRms, isVoiceless);
  if (periods.length < MIN_PERIOD_COUNT) {
    return undefined;
  }

  const sortedRms = periods.map((period) => period.rms).sort((a, b) => a - b);
  const level = sortedRms[Math.floor(sortedRms.length * 0.75)];
  const onsetSamples = isVoiceless
    ? extractOnset(samples, periods[0].start, initial)
    : new Float32Array(0);
  return {
    onset: {samples: onsetSamples, level},
    periods: periods.map((period) => ({...period, level})),
    defectCost: computeDefectCost(samples, periods, peakRms, isVoiceless),
  };
}
