import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {ScrollView} from 'react-native';

import {getSectionAudio} from '../../data/content/audioAccessors';
import {getSectionText} from '../../data/content/sectionAccessors';
import {stripTermLinks} from '../../logic/content/termLinks';
import {fakeTrackPlayer} from '../support/fakeTrackPlayer';
import {
  emitPlayerEvent,
  finishTrack,
  getPlayedParts,
  reportProgress,
} from '../support/playback';
import {dragReader, getEndOffset, layOutReader} from '../support/reader';
import {
  advanceTime,
  changeAppState,
  openSection,
  pressElements,
  pressText,
  renderApp,
} from '../support/renderApp';

const player = fakeTrackPlayer.state;

async function playSection(testId = 'reader.playAll', corruptTitles = []) {
  const services = await renderApp();
  player.corruptTitles = corruptTitles;
  await openSection(3);
  layOutReader();
  await pressElements(testId);
  return services;
}

const getParagraphStart = (partIndex, index) =>
  getSectionAudio(3, 'en')[partIndex].paragraphStartsSec[index];

describe('the queue', () => {
  test('a single part ends without starting the next', async () => {
    await playSection('reader.play.rendering');
    await finishTrack();
    expect(getPlayedParts()).toEqual(['Modern rendering']);
  });

  test('starting a single part replaces the queue', async () => {
    await playSection();
    await pressElements('reader.play.beginner');
    expect(player.queue.map(({title}) => title)).toEqual([
      expect.stringContaining('Beginner explanation'),
    ]);
  });

  test('ten fast taps leave only the last part playing', async () => {
    await playSection();
    const parts = ['rendering', 'beginner', 'scripture'];
    for (let index = 0; index < 10; index += 1) {
      fireEvent.press(screen.getByTestId(`reader.play.${parts[index % 3]}`));
      await advanceTime(40);
    }
    await advanceTime(2000);
    expect(player).toMatchObject({
      isPlaying: true,
      queue: [{title: expect.stringContaining('Modern rendering')}],
    });
  });

  test('Next part moves the queue forward', async () => {
    await playSection();
    await pressElements('player.next');
    expect(screen.getByTestId('player.part')).toHaveTextContent(
      'Modern rendering',
    );
    expect(player).toMatchObject({index: 1, isPlaying: true});
  });
});

describe('a corrupt file', () => {
  test('in the first part shows the message and skips to the next', async () => {
    await playSection('reader.playAll', ['Scripture']);
    expect(screen.getByText('Audio could not be played')).toBeOnTheScreen();
    expect(getPlayedParts()).toEqual(['Modern rendering']);
  });

  test('in the last part ends the queue with the message', async () => {
    await playSection('reader.playAll', ['Beginner']);
    await finishTrack();
    await finishTrack();
    expect(screen.getByText('Audio could not be played')).toBeOnTheScreen();
    expect(screen.queryByTestId('player')).toBeNull();
  });

  test('in every part ends the queue without looping', async () => {
    await playSection('reader.playAll', ['Scripture', 'Modern', 'Beginner']);
    expect(getPlayedParts()).toEqual([]);
    expect(screen.queryByTestId('player')).toBeNull();
  });
});

test('a player that fails to start can be tried again', async () => {
  await renderApp();
  player.isSetupFailing = true;
  await pressElements('home.today', 'reader.playAll');
  expect(screen.getByText('Audio could not be played')).toBeOnTheScreen();
  player.isSetupFailing = false;
  await pressElements('reader.playAll');
  expect(player.isPlaying).toBe(true);
});

describe('pausing', () => {
  test('losing audio focus pauses, and regaining it does not resume', async () => {
    await playSection();
    await emitPlayerEvent('remote-duck', {paused: true, permanent: false});
    await emitPlayerEvent('remote-duck', {paused: false, permanent: false});
    expect(player.isPlaying).toBe(false);
  });

  test.each([
    ['going back', ['header.back']],
    ['changing section', ['reader.next']],
    [
      'opening another screen and returning',
      ['reader.textSize', 'header.back'],
    ],
  ])('%s pauses', async (_, testIds) => {
    await playSection();
    await pressElements(...testIds);
    expect(player.isPlaying).toBe(false);
  });

  test('disconnecting headphones, which pauses the native player, shows Resume', async () => {
    await playSection();
    await act(fakeTrackPlayer.nativeModule.pause);
    await advanceTime();
    expect(screen.getByTestId('player.toggle')).toHaveAccessibleName('Resume');
  });

  test('the Term Sheet does not pause', async () => {
    await playSection();
    await pressElements('reader.term.nirvana');
    expect(player.isPlaying).toBe(true);
  });

  test('locking the screen does not pause', async () => {
    await playSection();
    await changeAppState('background');
    expect(player.isPlaying).toBe(true);
  });

  test('a language change stops', async () => {
    await playSection();
    await pressElements(
      'reader.textSize',
      'settings.language',
      'language.zh-Hans',
      'header.back',
      'header.back',
    );
    expect(player.queue).toEqual([]);
    expect(screen.queryByTestId('player')).toBeNull();
  });

  test('the screen stays awake only while playing', async () => {
    const {keepAwake} = await playSection();
    expect(keepAwake.isEnabled).toBe(true);
    await pressElements('player.toggle');
    expect(keepAwake.isEnabled).toBe(false);
  });
});

describe('controls', () => {
  test('the speed applies at once', async () => {
    await playSection();
    await pressElements('player.rate');
    expect(player.rate).toBe(1.25);
  });

  test.each([
    [25, 15],
    [4, 0],
  ])(
    'back 10 seconds from %i s seeks to %i s',
    async (positionSec, expectedSec) => {
      await playSection();
      await reportProgress(positionSec);
      await pressElements('player.rewind');
      expect(player.positionSec).toBe(expectedSec);
    },
  );

  test('the slider seeks', async () => {
    await playSection();
    fireEvent(screen.getByTestId('player.seek'), 'slidingComplete', 12);
    await advanceTime();
    expect(player.positionSec).toBe(12);
  });

  test('a screen reader seeks without a drag', async () => {
    await playSection();
    fireEvent(screen.getByTestId('player.seek'), 'valueChange', 12);
    await advanceTime();
    expect(player.positionSec).toBe(12);
  });

  test('the lock screen resumes', async () => {
    await playSection();
    await emitPlayerEvent('remote-pause');
    expect(player.isPlaying).toBe(false);
    await emitPlayerEvent('remote-play');
    expect(player.isPlaying).toBe(true);
  });
});

describe('read-along', () => {
  const pressParagraph = (part, index) =>
    pressText(stripTermLinks(getSectionText(3, 'en')[part][index]));

  test('highlights the paragraph being spoken', async () => {
    await playSection();
    await reportProgress(getParagraphStart(0, 1) + 1);
    expect(
      within(screen.getByTestId('reader.block.scripture.1')).getByTestId(
        'reader.spokenParagraph',
      ),
    ).toBeOnTheScreen();
  });

  test('tapping a paragraph seeks to it', async () => {
    await playSection();
    await pressParagraph('scripture', 1);
    expect(player.positionSec).toBe(getParagraphStart(0, 1));
  });

  test('tapping a paragraph of another part plays from there', async () => {
    await playSection();
    await pressParagraph('beginner', 2);
    expect(player).toMatchObject({
      index: 2,
      positionSec: getParagraphStart(2, 2),
      isPlaying: true,
    });
  });

  test('scrolls to a paragraph that is out of view', async () => {
    await playSection('reader.play.beginner');
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledTimes(1);
  });

  test('stops following once the reader scrolls away', async () => {
    await playSection();
    await dragReader(getEndOffset() - 50);
    await reportProgress(getParagraphStart(0, 1) + 1);
    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  });
});
