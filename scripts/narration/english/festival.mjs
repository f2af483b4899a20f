import fs from 'node:fs';
import path from 'node:path';

import {runInTemporaryDirectory} from '../files.mjs';
import {SCRIPT_DIRECTORY} from '../paths.mjs';
import {runCommand} from '../processes.mjs';
import {
  SAMPLE_RATE,
  concatenateSamples,
  createSilence,
  readWav,
} from '../samples.mjs';
import {splitWords} from './text.mjs';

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

async function readResampled(wavPath, playbackSpeed) {
  const outputPath = `${wavPath}.resampled.wav`;
  await runCommand('sox', [
    ...['--no-dither', wavPath, outputPath],
    ...['speed', playbackSpeed],
    ...['rate', SAMPLE_RATE],
  ]);
  return readWav(outputPath);
}

async function joinSentences(sentences, {playbackSpeed, sentencePauseSec}) {
  const chunks = [];
  for (const {wavPath} of sentences) {
    chunks.push(createSilence(sentencePauseSec));
    chunks.push(await readResampled(wavPath, playbackSpeed));
  }
  return concatenateSamples(chunks.slice(1));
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
        .map(
          ({text, wavPath}) =>
            `(utt.save.wave (SynthText "${text}") "${wavPath}" 'riff)`,
        ),
    ],
    directory,
  );

  const paragraphSamples = [];
  for (const sentences of paragraphs) {
    paragraphSamples.push(await joinSentences(sentences, settings));
  }
  return paragraphSamples;
}
