// A segment is `{samples, gain, outputSec}`. A voiced segment is one glottal
// period and also has `pulseOffset` (in samples) and `pitchHz`.
import fs from 'node:fs';
import path from 'node:path';

import {SCRIPT_DIRECTORY} from '../paths.mjs';
import {runCommand} from '../processes.mjs';
import {
  concatenateSamples,
  convertToSeconds,
  readWav,
  writeWav,
} from '../samples.mjs';

// Tiers are interpolated linearly, so a step needs a point on each side of a boundary.
const BOUNDARY_MARGIN_SEC = 0.00001;

export async function runPraat(scriptName, directory) {
  const scriptPath = `${SCRIPT_DIRECTORY}/mandarin/${scriptName}`;
  const args = ['--run', '--utf8', scriptPath, path.resolve(directory)];
  const {stdout} = await runCommand('praat', args);
  return stdout;
}

/** Returns the points of each Praat object, by class name, in source time. */
function createTiers(segments) {
  const tiers = {
    PointProcess: [],
    IntensityTier: [],
    PitchTier: [],
    DurationTier: [],
  };
  let startSec = 0;
  for (const {samples, gain, outputSec, pulseOffset, pitchHz} of segments) {
    const sourceSec = convertToSeconds(samples.length);
    const edgeTimes = [
      startSec + BOUNDARY_MARGIN_SEC,
      startSec + sourceSec - BOUNDARY_MARGIN_SEC,
    ];
    const gainDb = 20 * Math.log10(gain);
    tiers.DurationTier.push(
      ...edgeTimes.map((time) => [time, outputSec / sourceSec]),
    );
    if (pitchHz) {
      const pulseTime = startSec + convertToSeconds(pulseOffset);
      tiers.PointProcess.push([pulseTime]);
      tiers.PitchTier.push([pulseTime, pitchHz]);
      tiers.IntensityTier.push([pulseTime, gainDb]);
    } else {
      tiers.IntensityTier.push([startSec + sourceSec / 2, gainDb]);
    }
    startSec += sourceSec;
  }
  return tiers;
}

/** Serializes to Praat's short text format. */
function formatObject(className, durationSec, points) {
  return [
    'File type = "ooTextFile"',
    `Object class = "${className}"`,
    `0 ${durationSec} ${points.length}`,
    ...points.map((point) => point.join(' ')),
    '',
  ].join('\n');
}

/** Concatenates `segments` and resolves to their samples at the target duration, pitch and gain. */
export async function resynthesizeSegments(segments, directory) {
  const source = concatenateSamples(segments.map(({samples}) => samples));
  writeWav(path.join(directory, 'source.wav'), source);
  for (const [className, points] of Object.entries(createTiers(segments))) {
    fs.writeFileSync(
      path.join(directory, `source.${className}`),
      formatObject(className, convertToSeconds(source.length), points),
    );
  }
  await runPraat('resynthesize.praat', directory);
  return readWav(path.join(directory, 'output.wav'));
}
