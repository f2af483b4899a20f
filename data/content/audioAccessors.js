import {AUDIO_ASSETS} from './audioAssets';
import {PARTS} from '../../logic/content/structure';
import {memoize} from '../../logic/memoize';

/** Returns the audio records of a section in part order; empty when `lang` has no audio. */
export const getSectionAudio = memoize((sectionId, lang) => {
  const records = require('./audio.json').filter(
    (record) => record.sectionId === sectionId && record.lang === lang,
  );
  return PARTS.flatMap((part) =>
    records.filter((record) => record.part === part),
  );
});

/** Returns the bundler's asset reference for the `file` of an audio record. */
export function getAudioAsset(file) {
  return AUDIO_ASSETS[file]();
}
