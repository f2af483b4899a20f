import {runCommand} from './processes.mjs';

const SILENCE_THRESHOLD_DB = -45;
const MIN_SILENCE_SEC = 0.2;

/** Runs ffmpeg with options in command-line order, each `[name, value]`, and resolves to its log. */
export async function runFfmpeg(inputPath, outputOptions, outputPath) {
  const {stderr} = await runCommand('ffmpeg', [
    ...['-nostdin', '-nostats', '-y', '-i', inputPath],
    ...outputOptions.flat(),
    outputPath,
  ]);
  return stderr;
}

function runAnalysisFilter(filePath, filter) {
  const options = [
    ['-af', filter],
    ['-f', 'null'],
  ];
  return runFfmpeg(filePath, options, '-');
}

/** Resolves to the EBU R 128 integrated loudness. */
export async function measureLoudnessLufs(filePath) {
  const log = await runAnalysisFilter(filePath, 'ebur128=framelog=verbose');
  return Number([...log.matchAll(/I:\s+(\S+) LUFS/g)].at(-1)[1]);
}

export async function measureLongestSilenceSec(filePath) {
  const log = await runAnalysisFilter(
    filePath,
    `silencedetect=noise=${SILENCE_THRESHOLD_DB}dB:duration=${MIN_SILENCE_SEC}`,
  );
  const matches = [...log.matchAll(/silence_duration: (\S+)/g)];
  return Math.max(0, ...matches.map((match) => Number(match[1])));
}

export async function measureDurationSec(filePath) {
  const {stdout} = await runCommand('ffprobe', [
    ...['-show_entries', 'format=duration'],
    ...['-print_format', 'json'],
    filePath,
  ]);
  return Number(JSON.parse(stdout).format.duration);
}

/** Encodes at a constant bit rate, which players need to seek an MP3 file accurately. */
export async function encodeMp3(wavPath, mp3Path, encoding) {
  const {bitRate, lowPassHz, loudnessLufs, peakLimit} = encoding;
  const gainDb = loudnessLufs - (await measureLoudnessLufs(wavPath));
  const limiter = `alimiter=limit=${peakLimit}:level=false:latency=true`;
  const options = [
    ['-af', `volume=${gainDb}dB,${limiter}`],
    ['-codec:a', 'libmp3lame'],
    ['-b:a', bitRate],
    ['-cutoff', lowPassHz],
    ['-bitexact'],
  ];
  await runFfmpeg(wavPath, options, mp3Path);
}
