// A change to a language's settings rebuilds its files. Increment `revision`
// after a change to synthesis code or to a constant outside this file.
const SHARED_SETTINGS = {
  leadingSilenceSec: 0.25,
  paragraphPauseSec: 0.9,
  trailingSilenceSec: 0.6,
};

const SHARED_ENCODING = {loudnessLufs: -19, peakLimit: 0.8};

export const SETTINGS = {
  en: {
    ...SHARED_SETTINGS,
    revision: 1,
    speechRate: 0.9,
    sentencePauseSec: 0.55,
    encoding: {...SHARED_ENCODING, bitRate: 32000, lowPassHz: 8000},
  },
  'zh-Hans': {
    ...SHARED_SETTINGS,
    revision: 1,
    referencePitchHz: 124,
    rimeSec: 0.174,
    encoding: {...SHARED_ENCODING, bitRate: 32000, lowPassHz: 8000},
  },
};
