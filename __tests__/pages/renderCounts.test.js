import {screen} from '@testing-library/react-native';

import {getSectionAudio} from '../../data/content/audioAccessors';
import * as termLinks from '../../logic/content/termLinks';
import * as combineNotes from '../../logic/reflections/combineNotes';
import {reportProgress} from '../support/playback';
import {dragReader, layOutReader} from '../support/reader';
import {
  advanceTime,
  openSection,
  pressElements,
  renderApp,
  typeText,
} from '../support/renderApp';

// Every paragraph render parses its links once, so the calls count the renders.
const parseTermLinks = jest.spyOn(termLinks, 'parseTermLinks');
const combineNotesSpy = jest.spyOn(combineNotes, 'combineNotes');

async function openReader(...testIds) {
  const services = await renderApp();
  await openSection(3);
  layOutReader();
  await pressElements(...testIds);
  expect(parseTermLinks).toHaveBeenCalled();
  jest.clearAllMocks();
  return jest.spyOn(services.storage, 'multiSet');
}

async function repeatForThreeSeconds(performStep) {
  for (let index = 1; index <= 30; index += 1) {
    await performStep(index);
    await advanceTime(100);
  }
}

const scrollSlowly = () =>
  repeatForThreeSeconds((index) => dragReader(index * 10));
const typeSlowly = () =>
  repeatForThreeSeconds((index) =>
    typeText('reflection.input', 'a'.repeat(index)),
  );

test('scrolling renders no paragraph', async () => {
  await openReader();
  await scrollSlowly();
  expect(parseTermLinks).not.toHaveBeenCalled();
});

test('scrolling writes once a second', async () => {
  const multiSet = await openReader();
  await scrollSlowly();
  expect(multiSet).toHaveBeenCalledTimes(3);
});

test('typing a reflection renders nothing in the reader', async () => {
  await openReader('reader.write.s03-r1');
  await typeSlowly();
  expect(parseTermLinks).not.toHaveBeenCalled();
  expect(combineNotesSpy).not.toHaveBeenCalled();
});

test('typing a reflection writes once a second', async () => {
  const multiSet = await openReader('reader.write.s03-r1');
  await typeSlowly();
  expect(multiSet).toHaveBeenCalledTimes(3);
});

test('a progress tick updates the player bar and no paragraph', async () => {
  await openReader('reader.playAll');
  await reportProgress(1);
  expect(screen.getByTestId('player.time')).toHaveTextContent(/0:01/);
  expect(parseTermLinks).not.toHaveBeenCalled();
});

test('moving to the next paragraph renders only the two that changed', async () => {
  await openReader('reader.playAll');
  await reportProgress(getSectionAudio(3, 'en')[0].paragraphStartsSec[1]);
  expect(parseTermLinks).toHaveBeenCalledTimes(2);
});
