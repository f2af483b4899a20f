// Combines the prosodic targets of a phrase with recorded units into the segments of praat.mjs.
import {
  SAMPLE_RATE,
  applyFades,
  convertToSampleCount,
  convertToSeconds,
  createSilence,
} from '../samples.mjs';
import {computeSemitones} from './prosody.mjs';
import {selectUnit} from './unitSelection.mjs';
import {hasVoicelessInitial} from './zhuyin.mjs';

const TARGET_RMS = 0.07;

// Praat treats pulses less than 0.02 s apart as continuous voicing.
const SOURCE_SILENCE = createSilence(0.03);

const CONSONANT_CLASSES = [
  // The onset of an unaspirated stop is only its burst, so it is cut and not compressed.
  {pattern: /^[bdg]/, closureSec: 0.035, maxOnsetSec: 0.025, isCut: true},
  {pattern: /^[zj]/, closureSec: 0.02, maxOnsetSec: 0.055},
  {pattern: /^[ptkcq]/, closureSec: 0.02, maxOnsetSec: 0.095},
  {pattern: /^[fhsx]/, closureSec: 0, maxOnsetSec: 0.095, fadeInSec: 0.015},
  {pattern: /^[aeo]/, closureSec: 0.015, maxOnsetSec: 0},
  {pattern: /^[mnlrwy]/, closureSec: 0, maxOnsetSec: 0},
];
const ONSET_FADE_SEC = 0.002;
const BURST_LENGTH = convertToSampleCount(0.015);

// A long onset shortens its rime, and a voiced initial is part of the voiced duration.
const ONSET_COMPENSATION = 0.22;
const VOICED_INITIAL_SEC = 0.045;

// An isolated syllable decays more than one in running speech, so quiet periods are amplified and shortened.
const COMPRESSION_EXPONENT = 0.35;
const MAX_COMPRESSION_GAIN = 1.8;
const MIN_DURATION_WEIGHT = 0.4;

const ATTACK = {startGain: 0.3, durationSec: 0.025};
const RELEASE = {endGain: 0.1, durationSec: 0.025, phraseFinalSec: 0.07};

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

export function createSilentSegment(outputSec) {
  return {samples: SOURCE_SILENCE, gain: 1, outputSec};
}

function createOnsetSegments(onset, consonant, targetGain) {
  const {maxOnsetSec, isCut, fadeInSec = ONSET_FADE_SEC} = consonant;
  const samples = applyFades(
    isCut
      ? onset.samples.subarray(-convertToSampleCount(maxOnsetSec))
      : onset.samples,
    {fadeInSec, fadeOutSec: ONSET_FADE_SEC},
  );
  const gain = (targetGain * TARGET_RMS) / onset.level;
  const outputSec = Math.min(maxOnsetSec, convertToSeconds(samples.length));

  // The burst keeps its duration, and only the frication after it is compressed.
  const burst = samples.subarray(0, BURST_LENGTH);
  const burstSec = convertToSeconds(burst.length);
  const frication = samples.subarray(BURST_LENGTH);
  return [
    {samples: burst, gain, outputSec: burstSec},
    {samples: frication, gain, outputSec: outputSec - burstSec},
  ].filter((segment) => segment.samples.length > 0);
}

/** Divides `voicedSec` among `periods`. */
function distributeDuration(periods, voicedSec) {
  const weights = periods.map(
    ({samples, rms, level}) =>
      samples.length * Math.max(MIN_DURATION_WEIGHT, Math.min(1, rms / level)),
  );
  const totalWeight = sumValues(weights);
  return weights.map((weight) => (voicedSec * weight) / totalWeight);
}

function computeEnvelope({target, nextTarget}, elapsedSec, remainingSec) {
  const hasAttack = !target.isConnected && !hasVoicelessInitial(target.base);
  const attack = ATTACK.startGain + elapsedSec / ATTACK.durationSec;
  const releaseSec = target.isPhraseFinal
    ? RELEASE.phraseFinalSec
    : RELEASE.durationSec;
  const release = RELEASE.endGain + remainingSec / releaseSec;
  return Math.min(
    1,
    hasAttack ? attack : 1,
    nextTarget?.isConnected ? 1 : release,
  );
}

function computePeriodGain({samples, rms, level}, pitchHz) {
  const compression = Math.min(
    MAX_COMPRESSION_GAIN,
    (level / rms) ** COMPRESSION_EXPONENT,
  );
  // Raising the pitch adds pulses, and with them energy.
  const recordedPitchHz = SAMPLE_RATE / samples.length;
  const pitchCompensation = Math.sqrt(recordedPitchHz / pitchHz);
  return (compression * pitchCompensation * TARGET_RMS) / level;
}

function createVoicedSegments(periods, context, voicedSec, referencePitchHz) {
  const {target, previousTarget} = context;
  const durationsSec = distributeDuration(periods, voicedSec);
  return periods.map((period, index) => {
    const outputSec = durationsSec[index];
    const elapsedSec = sumValues(durationsSec.slice(0, index)) + outputSec / 2;
    const progress = elapsedSec / voicedSec;
    const semitones = computeSemitones(target, previousTarget, progress);
    const pitchHz = referencePitchHz * 2 ** (semitones / 12);
    const gain =
      target.gain *
      computePeriodGain(period, pitchHz) *
      computeEnvelope(context, elapsedSec, voicedSec - elapsedSec);
    const {samples, pulseOffset} = period;
    return {samples, pulseOffset, pitchHz, gain, outputSec};
  });
}

function createSyllableSegments(context, {rimeSec, referencePitchHz}) {
  const {base, tone, gain, durationScale} = context.target;
  const {onset, periods} = selectUnit(base, tone);
  const consonant = CONSONANT_CLASSES.find(({pattern}) => pattern.test(base));

  const hasClosure = context.previousTarget && consonant.closureSec > 0;
  const onsetSegments = createOnsetSegments(onset, consonant, gain);
  const onsetSec = sumValues(onsetSegments.map(({outputSec}) => outputSec));
  const adjustmentSec = hasVoicelessInitial(base)
    ? -ONSET_COMPENSATION * onsetSec
    : VOICED_INITIAL_SEC;
  const voicedSec = (rimeSec + adjustmentSec) * durationScale;
  return [
    ...(hasClosure ? [createSilentSegment(consonant.closureSec)] : []),
    ...onsetSegments,
    ...createVoicedSegments(periods, context, voicedSec, referencePitchHz),
  ];
}

export function createPhraseSegments(targets, settings) {
  return targets.flatMap((target, index) => {
    const previousTarget = targets[index - 1];
    const nextTarget = targets[index + 1];
    return createSyllableSegments(
      {target, previousTarget, nextTarget},
      settings,
    );
  });
}
