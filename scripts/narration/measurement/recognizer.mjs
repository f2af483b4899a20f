import path from 'node:path';

import {runFfmpeg} from '../ffmpeg.mjs';
import {runInTemporaryDirectory} from '../files.mjs';
import {runCommand} from '../processes.mjs';

const MODEL_SAMPLE_RATE = 16000;

/** Resolves to the text that pocketsphinx recognizes with its default US English model. */
export function transcribeFile(filePath) {
  return runInTemporaryDirectory(async (directory) => {
    const wavPath = path.join(directory, 'input.wav');
    const options = [['-ar', MODEL_SAMPLE_RATE], ['-ac', 1], ['-bitexact']];
    await runFfmpeg(filePath, options, wavPath);
    const {stdout} = await runCommand('pocketsphinx_continuous', [
      '-infile',
      wavPath,
    ]);
    return stdout;
  });
}
