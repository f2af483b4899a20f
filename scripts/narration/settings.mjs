// A change to a language's settings rebuilds its files. Increment `revision`
// after a change to synthesis code or to a constant outside this file.
const SHARED_SETTINGS = {
  leadingSilenceSec: 0.25,
  paragraphPauseSec: 0.9,
  trailingSilenceSec: 0.6,
  encoding: {
    loudnessLufs: -19,
    peakLimit: 0.8,
    bitRate: 32000,
    lowPassHz: 8000,
  },
};

export const SETTINGS = {
  en: {
    ...SHARED_SETTINGS,
    revision: 1,
    speechRate: 0.95,
    // Slower playback lowers the voice's pitch and formants, which reduces the word error rate.
    playbackSpeed: 0.92,
    // In addition to the silence that Festival puts at each end of a sentence.
    sentencePauseSec: 0.25,
  },
  'zh-Hans': {
    ...SHARED_SETTINGS,
    revision: 1,
    referencePitchHz: 124,
    rimeSec: 0.174,
  },
};
