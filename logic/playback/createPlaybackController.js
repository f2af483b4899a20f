import {
  INITIAL_PLAYBACK_STATE,
  isAdvancing,
  reducePlayback,
} from './playbackReducer';
import {createObservable} from '../async/createObservable';
import {createTaskQueue} from '../async/createTaskQueue';

export const REWIND_INTERVAL_SEC = 10;

/** Runs the playback state machine and sends each state change to the player as commands. */
export function createPlaybackController({audioPlayer, keepAwake}) {
  const {getState, setState, subscribe} = createObservable(
    INITIAL_PLAYBACK_STATE,
  );
  const enqueue = createTaskQueue();
  let audioRate = 1;
  let playCommandCount = 0;

  /** Commands run one at a time, and are dropped once their queue has been replaced. */
  function sendCommand(command) {
    const {queueId} = getState();
    enqueue(() => (queueId === getState().queueId ? command() : null)).catch(
      () => dispatch({type: 'playerFailed', queueId}),
    );
  }

  function sendPlayCommand() {
    playCommandCount += 1;
    sendCommand(() => (isAdvancing(getState()) ? audioPlayer.play() : null));
  }

  function sendCommands(previous, next, event) {
    if (!next.isActive) {
      if (previous.isActive) {
        sendCommand(() => audioPlayer.stop());
      }
    } else if (next.queueId !== previous.queueId) {
      sendCommand(() => audioPlayer.loadQueue(next.queue, next.queueId));
      if (next.index > 0 || next.positionSec > 0) {
        sendCommand(() => audioPlayer.skipTo(next.index, next.positionSec));
      }
      sendCommand(() => audioPlayer.setRate(audioRate));
      sendPlayCommand();
    } else if (next.index !== previous.index && event.type !== 'trackChanged') {
      sendCommand(() => audioPlayer.skipTo(next.index, 0));
      sendPlayCommand();
    } else if (event.type === 'seekRequested') {
      sendCommand(() => audioPlayer.seekTo(next.positionSec));
    } else if (event.type === 'pauseRequested') {
      sendCommand(() => audioPlayer.pause());
    } else if (event.type === 'resumeRequested') {
      // Android requests audio focus again only when the player rebuffers.
      sendCommand(() => audioPlayer.seekTo(next.positionSec));
      sendPlayCommand();
    }
  }

  function dispatch(event) {
    const previous = getState();
    const next = reducePlayback(previous, event);
    if (next === previous) {
      return;
    }
    setState(next);
    sendCommands(previous, next, event);
    const isPlaying = next.status === 'playing';
    if (isPlaying !== (previous.status === 'playing')) {
      keepAwake.setEnabled(isPlaying);
    }
  }

  function seekTo(positionSec) {
    dispatch({type: 'seekRequested', positionSec});
  }

  function rewind() {
    seekTo(getState().positionSec - REWIND_INTERVAL_SEC);
  }

  /**
   * The system pauses the player itself when headphones disconnect. Our own commands
   * also pause it briefly, so the check runs after them, and not if a play command follows.
   */
  function confirmSystemPause() {
    const sentPlayCount = playCommandCount;
    sendCommand(async () => {
      const isPaused =
        isAdvancing(getState()) && (await audioPlayer.isPaused());
      if (isPaused && playCommandCount === sentPlayCount) {
        dispatch({type: 'pauseRequested'});
      }
    });
  }

  function handlePlayerEvent(event) {
    if (event.type === 'rewindRequested') {
      rewind();
    } else if (event.type === 'playerPaused') {
      confirmSystemPause();
    } else {
      dispatch(event);
    }
  }

  return {
    getState,
    subscribe,
    seekTo,
    rewind,
    /** Forwards player and lock-screen events. Returns the function that disconnects. */
    connectPlayer: () => audioPlayer.subscribe(handlePlayerEvent),
    /** `start` is an optional `{index, positionSec}` within `queue`. */
    playQueue: (sectionId, queue, start) =>
      dispatch({type: 'queueRequested', sectionId, queue, start}),
    pause: () => dispatch({type: 'pauseRequested'}),
    togglePause: () =>
      dispatch({
        type: isAdvancing(getState()) ? 'pauseRequested' : 'resumeRequested',
      }),
    skipToNext: () => dispatch({type: 'nextRequested'}),
    stop: () => dispatch({type: 'stopRequested'}),
    setRate(rate) {
      audioRate = rate;
      if (getState().isActive) {
        sendCommand(() => audioPlayer.setRate(rate));
      }
    },
  };
}
