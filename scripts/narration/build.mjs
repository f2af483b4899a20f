// Synthesizes each audio file that is missing or whose inputs changed. See docs/narration.md.
import fs from 'node:fs';

import {readJson} from './files.mjs';
import {createEntry, readManifest, writeManifest} from './manifest.mjs';
import {AUDIO_DIRECTORY, RECORDINGS_PATH} from './paths.mjs';
import {createPlan} from './plans.mjs';
import {mapConcurrently, runMain} from './processes.mjs';
import {readRecordingTiming} from './recordings.mjs';
import {prepareVoices, renderPlan} from './render.mjs';
import {readTracks} from './tracks.mjs';

function isUpToDate({track, inputHash}, manifest) {
  return (
    fs.existsSync(track.file) &&
    manifest.get(track.file)?.inputHash === inputHash
  );
}

async function buildNarration() {
  const tracks = readTracks();
  const recordings = readJson(RECORDINGS_PATH);
  const manifest = readManifest();
  const saveManifest = () =>
    writeManifest(tracks.flatMap((track) => manifest.get(track.file) ?? []));

  for (const [file, recording] of Object.entries(recordings)) {
    const track = tracks.find((candidate) => candidate.file === file);
    if (!track) {
      throw new Error(`${RECORDINGS_PATH}: no track has the file ${file}.`);
    }
    const timing = await readRecordingTiming(track, recording);
    manifest.set(file, createEntry(track, timing));
  }

  const stalePlans = tracks
    .filter((track) => !recordings[track.file])
    .map(createPlan)
    .filter((plan) => !isUpToDate(plan, manifest));
  console.log(`${stalePlans.length} of ${tracks.length} files to synthesize`);

  await prepareVoices(stalePlans);
  fs.mkdirSync(AUDIO_DIRECTORY, {recursive: true});
  let completedCount = 0;
  await mapConcurrently(stalePlans, async (plan) => {
    const {track, inputHash} = plan;
    const timing = await renderPlan(plan);
    manifest.set(track.file, createEntry(track, timing, inputHash));
    // Saving after each file lets an interrupted build resume.
    await saveManifest();
    completedCount += 1;
    console.log(
      `[${completedCount}/${stalePlans.length}] ${track.file} (${timing.durationSec} s)`,
    );
  });
  await saveManifest();
}

await runMain(buildNarration);
