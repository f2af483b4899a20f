// Audio is held as mono Float32Array samples and exchanged with other programs as 16-bit WAV.
import {Buffer} from 'node:buffer';
import fs from 'node:fs';

export const SAMPLE_RATE = 24000;

const BYTES_PER_SAMPLE = 2;
const FULL_SCALE = 32767;
const WAV_HEADER_BYTES = 44;
const CHUNK_HEADER_BYTES = 8;

export function convertToSampleCount(seconds) {
  return Math.round(seconds * SAMPLE_RATE);
}

export function convertToSeconds(sampleCount) {
  return sampleCount / SAMPLE_RATE;
}

export function createSilence(seconds) {
  return new Float32Array(convertToSampleCount(seconds));
}

export function concatenateSamples(chunks) {
  const sampleCount = chunks.reduce((sum, chunk) => sum + chunk.length, 0);
  const samples = new Float32Array(sampleCount);
  let offset = 0;
  for (const chunk of chunks) {
    samples.set(chunk, offset);
    offset += chunk.length;
  }
  return samples;
}

export function computeRms(samples) {
  const energy = samples.reduce((sum, sample) => sum + sample ** 2, 0);
  return Math.sqrt(energy / samples.length);
}

/** Returns a copy of `samples` with a linear fade at each end. */
export function applyFades(samples, {fadeInSec = 0, fadeOutSec = 0}) {
  const fadeInLength = convertToSampleCount(fadeInSec);
  const fadeOutLength = convertToSampleCount(fadeOutSec);
  return samples.map((sample, index) => {
    const fadeInGain = (index + 1) / (fadeInLength + 1);
    const fadeOutGain = (samples.length - index) / (fadeOutLength + 1);
    return sample * Math.min(1, fadeInGain, fadeOutGain);
  });
}

/** Reads a 16-bit mono WAV file at SAMPLE_RATE whose last chunk is the data chunk. */
export function readWav(filePath) {
  const buffer = fs.readFileSync(filePath);
  const data = buffer.subarray(buffer.indexOf('data') + CHUNK_HEADER_BYTES);
  return new Float32Array(data.length / BYTES_PER_SAMPLE).map(
    (_, index) => data.readInt16LE(index * BYTES_PER_SAMPLE) / FULL_SCALE,
  );
}

export function writeWav(filePath, samples) {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const buffer = Buffer.alloc(WAV_HEADER_BYTES + dataBytes);
  buffer.write('RIFF', 0);
  buffer.writeUInt32LE(buffer.length - CHUNK_HEADER_BYTES, 4);
  buffer.write('WAVEfmt ', 8);
  buffer.writeUInt32LE(16, 16); // Format chunk size
  buffer.writeUInt16LE(1, 20); // PCM
  buffer.writeUInt16LE(1, 22); // Channel count
  buffer.writeUInt32LE(SAMPLE_RATE, 24);
  buffer.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  buffer.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  buffer.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  buffer.write('data', 36);
  buffer.writeUInt32LE(dataBytes, 40);
  samples.forEach((sample, index) => {
    const clipped = Math.max(-1, Math.min(1, sample));
    const offset = WAV_HEADER_BYTES + index * BYTES_PER_SAMPLE;
    buffer.writeInt16LE(Math.round(clipped * FULL_SCALE), offset);
  });
  fs.writeFileSync(filePath, buffer);
}
