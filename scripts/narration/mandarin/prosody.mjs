// Assigns each syllable its pitch contour, relative duration, gain and following pause.
import {NEUTRAL_TONE} from './readings.mjs';
import {hasVoicelessInitial} from './zhuyin.mjs';

// Equally spaced pitch targets over the voiced part, in semitones from the reference pitch.
const CONTOURS = {
  1: [3.3, 3.8, 3.9, 3.8],
  2: [-0.8, -1.6, 0.3, 3.4],
  3: [-1.5, -3.8, -5, -4.8],
  4: [5, 4.6, 1.6, -1.4],
};
const PHRASE_FINAL_CONTOURS = {
  1: CONTOURS[1],
  2: [-1.2, -2, 0, 3.6],
  3: [-1.5, -4.5, -5.2, -3.2],
  4: [5.2, 4, -0.5, -4.4],
};
const NEUTRAL_CONTOURS_BY_PREVIOUS_TONE = {
  1: [1.5, -1.5],
  2: [2.2, -0.5],
  3: [-1.5, 1],
  4: [-2.5, -4],
  5: [-2, -3.5],
};
const MIN_SEMITONES = -6.3;

// Pitch declines over the phrases of a sentence and over the syllables of a phrase.
const PHRASE_DECLINATION = {start: 0.6, step: -0.3, min: -0.4};
const SYLLABLE_DECLINATION = {start: 0, step: -0.2, min: -1.3};
const FINAL_SEMITONES = {'？': 1.5, '。': -0.6, '！': -0.6};

// The previous syllable's pitch carries over into this fraction of the voiced part.
const CARRY_OVER_FRACTION = 0.35;
const UNCONNECTED_CARRY_OVER = 0.3;

const TONE_GAINS = {1: 1, 2: 0.95, 3: 0.8, 4: 1.05, 5: 0.68};

const DURATION_SCALES = {
  wordMedial: 0.95,
  wordFinal: 1.03,
  phraseFinal: 1.18,
  clauseFinal: 1.3,
  neutralTone: 0.64,
};

const PAUSES_SEC = {
  '': 0.07,
  '、': 0.12,
  '，': 0.22,
  '：': 0.28,
  '；': 0.34,
  '。': 0.5,
  '！': 0.42,
  '？': 0.5,
};

function computeDeclination({start, step, min}, index) {
  return Math.max(min, start + step * index);
}

function getContour(tone, previousTone, isPhraseFinal) {
  if (tone === NEUTRAL_TONE) {
    return NEUTRAL_CONTOURS_BY_PREVIOUS_TONE[previousTone ?? NEUTRAL_TONE];
  }
  return isPhraseFinal ? PHRASE_FINAL_CONTOURS[tone] : CONTOURS[tone];
}

function getPositionScale(syllable, {words, punctuation}) {
  if (syllable === words.at(-1).at(-1)) {
    return DURATION_SCALES[punctuation ? 'clauseFinal' : 'phraseFinal'];
  }
  const isWordFinal = words.some((word) => word.at(-1) === syllable);
  return DURATION_SCALES[isWordFinal ? 'wordFinal' : 'wordMedial'];
}

function planPhrase(phrase, phraseIndex) {
  const syllables = phrase.words.flat();
  return syllables.map((syllable, index) => {
    const {base, tone} = syllable;
    const isPhraseFinal = index === syllables.length - 1;
    const offset =
      computeDeclination(PHRASE_DECLINATION, phraseIndex) +
      computeDeclination(SYLLABLE_DECLINATION, index) +
      (isPhraseFinal ? (FINAL_SEMITONES[phrase.punctuation] ?? 0) : 0);
    const contour = getContour(tone, syllables[index - 1]?.tone, isPhraseFinal);
    const toneScale = tone === NEUTRAL_TONE ? DURATION_SCALES.neutralTone : 1;
    return {
      base,
      tone,
      isPhraseFinal,
      // Voicing continues from the previous syllable without a break.
      isConnected:
        index > 0 && !hasVoicelessInitial(base) && !/^[aeo]/.test(base),
      contour: contour.map((value) => Math.max(MIN_SEMITONES, value + offset)),
      durationScale: toneScale * getPositionScale(syllable, phrase),
      gain: TONE_GAINS[tone],
    };
  });
}

/** Returns `{targets, pauseSec}` for each phrase of a paragraph, with one target for each syllable. */
export function planProsody(phrases) {
  let indexInSentence = 0;
  return phrases.map((phrase) => {
    const targets = planPhrase(phrase, indexInSentence);
    const isSentenceFinal = phrase.punctuation in FINAL_SEMITONES;
    indexInSentence = isSentenceFinal ? 0 : indexInSentence + 1;
    return {targets, pauseSec: PAUSES_SEC[phrase.punctuation]};
  });
}

function interpolateContour(contour, progress) {
  const position = progress * (contour.length - 1);
  const lower = contour[Math.floor(position)];
  const upper = contour[Math.ceil(position)];
  return lower + (upper - lower) * (position % 1);
}

/** Returns the pitch in semitones at `progress`, from 0 to 1, through the voiced part of `target`. */
export function computeSemitones(target, previousTarget, progress) {
  const semitones = interpolateContour(target.contour, progress);
  if (!previousTarget || progress >= CARRY_OVER_FRACTION) {
    return semitones;
  }
  const decay = (1 + Math.cos((Math.PI * progress) / CARRY_OVER_FRACTION)) / 2;
  const carryOver = decay * (target.isConnected ? 1 : UNCONNECTED_CARRY_OVER);
  return semitones + carryOver * (previousTarget.contour.at(-1) - semitones);
}
