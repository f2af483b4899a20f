import {loadCorpus} from './corpus.mjs';
import {resynthesizeSegments} from './praat.mjs';
import {planProsody} from './prosody.mjs';
import {createPhraseSegments, createSilentSegment} from './segments.mjs';

const EDGE_SILENCE_SEC = 0.02;

export function prepareMandarinVoice() {
  return loadCorpus();
}

function createParagraphSegments(phrases, settings) {
  const segments = planProsody(phrases).flatMap(({targets, pauseSec}) => [
    ...createPhraseSegments(targets, settings),
    createSilentSegment(pauseSec),
  ]);
  // The paragraph pause replaces the pause after the last phrase.
  const edgeSilence = createSilentSegment(EDGE_SILENCE_SEC);
  return [edgeSilence, ...segments.slice(0, -1), edgeSilence];
}

/** Resolves to the samples of each paragraph. Temporary files go in `directory`. */
export async function synthesizeMandarin(analysis, settings, directory) {
  const paragraphs = [];
  for (const phrases of analysis) {
    const segments = createParagraphSegments(phrases, settings);
    paragraphs.push(await resynthesizeSegments(segments, directory));
  }
  return paragraphs;
}
