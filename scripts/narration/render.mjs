import fs from 'node:fs';
import path from 'node:path';

import {prepareEnglishVoice, synthesizeEnglish} from './english/festival.mjs';
import {encodeMp3} from './ffmpeg.mjs';
import {runInTemporaryDirectory} from './files.mjs';
import {prepareMandarinVoice, synthesizeMandarin} from './mandarin/voice.mjs';
import {
  concatenateSamples,
  convertToSeconds,
  createSilence,
  writeWav,
} from './samples.mjs';
import {assertPackagesInstalled} from './systemPackages.mjs';

const VOICES = {
  en: {
    packageNames: [
      'festival',
      'festvox-us-slt-hts',
      'festlex-cmu',
      'sox',
      'ffmpeg',
    ],
    prepare: prepareEnglishVoice,
    synthesize: synthesizeEnglish,
  },
  'zh-Hans': {
    packageNames: ['gcin-voice', 'praat', 'sox', 'ffmpeg'],
    prepare: prepareMandarinVoice,
    synthesize: synthesizeMandarin,
  },
};

/** Checks and initializes the voices that `plans` use. Call it before `renderPlan`. */
export async function prepareVoices(plans) {
  const langs = [...new Set(plans.map((plan) => plan.track.lang))];
  assertPackagesInstalled(langs.flatMap((lang) => VOICES[lang].packageNames));
  for (const lang of langs) {
    await VOICES[lang].prepare(
      plans.filter((plan) => plan.track.lang === lang),
    );
  }
}

function joinParagraphs(paragraphs, settings) {
  const chunks = [];
  const paragraphStartsSec = [];
  let sampleCount = 0;
  paragraphs.forEach((paragraph, index) => {
    // A paragraph starts with leading silence, so a seek to it cuts off no speech.
    const pauseSec =
      index === paragraphs.length - 1
        ? settings.trailingSilenceSec
        : settings.paragraphPauseSec - settings.leadingSilenceSec;
    const chunk = concatenateSamples([
      createSilence(settings.leadingSilenceSec),
      paragraph,
      createSilence(pauseSec),
    ]);
    paragraphStartsSec.push(Number(convertToSeconds(sampleCount).toFixed(2)));
    chunks.push(chunk);
    sampleCount += chunk.length;
  });
  return {samples: concatenateSamples(chunks), paragraphStartsSec};
}

/** Writes the MP3 file of `plan.track` and resolves to its timing. */
export function renderPlan({track, analysis, settings}) {
  return runInTemporaryDirectory(async (directory) => {
    const {synthesize} = VOICES[track.lang];
    const paragraphs = await synthesize(analysis, settings, directory);
    const {samples, paragraphStartsSec} = joinParagraphs(paragraphs, settings);

    const wavPath = path.join(directory, 'track.wav');
    const mp3Path = path.join(directory, 'track.mp3');
    writeWav(wavPath, samples);
    await encodeMp3(wavPath, mp3Path, settings.encoding);
    fs.copyFileSync(mp3Path, track.file);

    const durationSec = Math.round(convertToSeconds(samples.length));
    return {durationSec, paragraphStartsSec};
  });
}
