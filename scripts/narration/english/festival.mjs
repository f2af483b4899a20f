import fs from 'node:fs';
import path from 'node:path';

import {runInTemporaryDirectory} from '../files.mjs';
import {SCRIPT_DIRECTORY} from '../paths.mjs';
import {runCommand} from '../processes.mjs';
import {
  SAMPLE_RATE,
  concatenateSamples,
  convertToSampleCount,
  createSilence,
  readWav,
} from '../samples.mjs';
import {splitWords} from './text.mjs';

const SILENCE_AMPLITUDE = 0.004;
const TRIM_MARGIN_SEC = 0.03;

async function runFestival(expressions, directory) {
  const scriptPath = path.join(directory, 'script.scm');
  const lines = ['(voice_cmu_us_slt_arctic_hts)', ...expressions];
  fs.writeFileSync(scriptPath, lines.join('\n'));
  const {stdout} = await runCommand('festival', ['--batch', scriptPath]);
  return stdout;
}

/** Throws on a word that is in no lexicon, because Festival would guess it from its spelling. */
export async function prepareEnglishVoice(plans) {
  const words = new Set(
    plans.flatMap(({analysis: {paragraphs, lexicon}}) =>
      splitWords(paragraphs.flat().join(' ')).filter(
        (word) => !Object.hasOwn(lexicon, word),
      ),
    ),
  );
  // Festival removes the apostrophe of a contraction before the lookup.
  const expressions = [...words].map(
    (word) =>
      `(if (not (lex.lookup_all "${word.replace("'", '')}")) (format t " ${word}"))`,
  );
  const unknownWords = await runInTemporaryDirectory((directory) =>
    runFestival(expressions, directory),
  );
  if (unknownWords) {
    throw new Error(
      `No pronunciation for:${unknownWords}. Add each word to sanskritLexicon.json or generalLexicon.json in ${SCRIPT_DIRECTORY}/english.`,
    );
  }
}

function trimSilence(samples) {
  const isAudible = (sample) => Math.abs(sample) > SILENCE_AMPLITUDE;
  const margin = convertToSampleCount(TRIM_MARGIN_SEC);
  return samples.subarray(
    Math.max(0, samples.findIndex(isAudible) - margin),
    samples.findLastIndex(isAudible) + margin,
  );
}

/** Resolves to the samples of each paragraph. Temporary files go in `directory`. */
export async function synthesizeEnglish(analysis, settings, directory) {
  const paragraphs = analysis.paragraphs.map((sentences, paragraphIndex) =>
    sentences.map((text, sentenceIndex) => ({
      text,
      wavPath: path.join(directory, `${paragraphIndex}-${sentenceIndex}.wav`),
    })),
  );

  await runFestival(
    [
      `(set! hts_engine_params (append hts_engine_params '(("-r" ${settings.speechRate}))))`,
      ...Object.entries(analysis.lexicon).map(
        ([word, phones]) =>
          `(lex.add.entry (list "${word.replace("'", '')}" nil (lex.syllabify.phstress '(${phones}))))`,
      ),
      ...paragraphs
        .flat()
        .flatMap(({text, wavPath}) => [
          `(set! utterance (SynthText "${text}"))`,
          `(utt.wave.resample utterance ${SAMPLE_RATE})`,
          `(utt.save.wave utterance "${wavPath}" 'riff)`,
        ]),
    ],
    directory,
  );

  const pause = createSilence(settings.sentencePauseSec);
  return paragraphs.map((sentences) =>
    concatenateSamples(
      sentences
        .flatMap(({wavPath}) => [pause, trimSilence(readWav(wavPath))])
        .slice(1),
    ),
  );
}
