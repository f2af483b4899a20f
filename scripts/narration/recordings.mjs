// recordings.json lists the audio files that are human recordings, which the build keeps.
import fs from 'node:fs';

import {measureDurationSec} from './ffmpeg.mjs';
import {RECORDINGS_PATH} from './paths.mjs';
import {assertPackagesInstalled} from './systemPackages.mjs';

/** Throws unless `recording` was made from the current text of `track`. */
export function assertRecordingMatches(track, recording) {
  const prefix = `${RECORDINGS_PATH}, ${track.file}`;
  if (recording.textHash !== track.textHash) {
    throw new Error(
      `${prefix}: textHash is ${recording.textHash}, but the hash of the current text is ${track.textHash}. Record the current text, then update textHash.`,
    );
  }
  if (recording.paragraphStartsSec?.length !== track.paragraphs.length) {
    throw new Error(
      `${prefix}: paragraphStartsSec must have ${track.paragraphs.length} values, one for each paragraph.`,
    );
  }
}

export async function readRecordingTiming(track, recording) {
  assertRecordingMatches(track, recording);
  if (!fs.existsSync(track.file)) {
    throw new Error(`${RECORDINGS_PATH}: ${track.file} does not exist.`);
  }
  assertPackagesInstalled(['ffmpeg']);
  return {
    durationSec: Math.round(await measureDurationSec(track.file)),
    paragraphStartsSec: recording.paragraphStartsSec,
  };
}
