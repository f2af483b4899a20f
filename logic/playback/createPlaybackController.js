import {createObservable} from '../async/createObservable';
import {createTaskQueue} from '../async/createTaskQueue';
import {
  INITIAL_PLAYBACK_STATE,
  isAdvancing,
  reducePlayback,
} from './playbackReducer';

export const REWIND_INTERVAL_SEC = 10;

/** Runs the playback state machine and sends each state change to the player as commands. */
export function createPlaybackController({audioPlayer, keepAwake}) {
  const {getState, setState, subscribe} = createObservable(
    INITIAL_PLAYBACK_STATE,
  );
  const enqueue = createTaskQueue();
  let audioRate = 1;

  /** Commands run one at a time, and are dropped once their queue has been replaced. */
  function sendCommand(command) {
    const {queueId} = getState();
    enqueue(() => (queueId === getState().queueId ? command() : null)).catch(
      () => dispatch({type: 'playerFailed', queueId}),
    );
  }

  function sendPlayCommand() {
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

  return {
    getState,
    subscribe,
    seekTo,
    rewind,
    /** Forwards player and lock-screen events. Returns the function that disconnects. */
    connectPlayer: () =>
      audioPlayer.subscribe((event) =>
        event.type === 'rewindRequested' ? rewind() : dispatch(event),
      ),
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
