// A plan holds every input of a track's synthesis. Creating one needs no system package.
import {analyzeEnglishTrack} from './english/text.mjs';
import {analyzeMandarinTrack} from './mandarin/text.mjs';
import {SETTINGS} from './settings.mjs';
import {computeHash} from './tracks.mjs';

const ANALYZERS = {en: analyzeEnglishTrack, 'zh-Hans': analyzeMandarinTrack};

export function createPlan(track) {
  try {
    const analysis = ANALYZERS[track.lang](track);
    const settings = SETTINGS[track.lang];
    const inputHash = computeHash([track.textHash, analysis, settings]);
    return {track, analysis, settings, inputHash};
  } catch (error) {
    throw new Error(`${track.file}: ${error.message}`, {cause: error});
  }
}
