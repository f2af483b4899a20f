// The gcin-voice recordings of speaker 3, decoded and pitch-marked once into a cache.
import fs from 'node:fs';

import {CACHE_DIRECTORY, GCIN_VOICE_DIRECTORY} from '../paths.mjs';
import {mapConcurrently, runCommand} from '../processes.mjs';
import {SAMPLE_RATE, convertToSampleCount, readWav} from '../samples.mjs';
import {runPraat} from './praat.mjs';

// Silence at both ends lets Praat mark the first and last periods.
export const PADDING_SEC = 0.05;

const PULSES_PATH = `${CACHE_DIRECTORY}/pulses.txt`;
const pulsesByName = new Map();

const getSourcePath = (name) => `${GCIN_VOICE_DIRECTORY}/${name}/3.ogg`;
const getWavPath = (name) => `${CACHE_DIRECTORY}/${name}.wav`;

function decodeRecording(name) {
  return runCommand('sox', [
    ...['--no-dither', getSourcePath(name)],
    ...['--bits', 16, '--channels', 1, getWavPath(name)],
    ...['gain', -3],
    ...['rate', SAMPLE_RATE],
    ...['fade', 'h', 0.003, '-0', 0.01],
    ...['pad', PADDING_SEC, PADDING_SEC],
    ...['sinc', '-a', 50, '-t', 24, 76], // High-pass filter against 60 Hz mains hum
  ]);
}

async function createCache() {
  console.log(`Decoding the gcin-voice recordings into ${CACHE_DIRECTORY}`);
  fs.mkdirSync(CACHE_DIRECTORY, {recursive: true});
  const names = fs
    .readdirSync(GCIN_VOICE_DIRECTORY)
    .filter((name) => fs.existsSync(getSourcePath(name)));
  await mapConcurrently(names, decodeRecording);
  const pulseLines = await runPraat('findPulses.praat', CACHE_DIRECTORY);
  fs.writeFileSync(PULSES_PATH, pulseLines);
}

export async function loadCorpus() {
  if (!fs.existsSync(PULSES_PATH)) {
    await createCache();
  }
  for (const line of fs.readFileSync(PULSES_PATH, 'utf8').trim().split('\n')) {
    const [name, ...times] = line.split(' ');
    pulsesByName.set(name, times.map(Number).map(convertToSampleCount));
  }
}

export function listRecordingNames() {
  return [...pulsesByName.keys()].sort();
}

/** Returns `{samples, pulses}` with pulses as sample indexes, or undefined if `name` is not recorded. */
export function readRecording(name) {
  const pulses = pulsesByName.get(name);
  return pulses && {samples: readWav(getWavPath(name)), pulses};
}
