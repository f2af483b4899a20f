import {DeviceEventEmitter} from 'react-native';

// A fake of the native module of react-native-track-player 4.1.2, with its traps:
// reset() clears the queue late, the queue does not advance after an error, the
// queue-ended event follows only a natural end, and commands fail before setup.

const RESET_DELAY_MS = 300;

const EVENT_NAMES = [
  'playback-state',
  'playback-active-track-changed',
  'playback-progress-updated',
  'playback-queue-ended',
  'playback-error',
  'playback-play-when-ready-changed',
  'remote-duck',
  'remote-pause',
  'remote-play',
  'remote-next',
  'remote-jump-backward',
  'remote-seek',
];

const state = {};

function restart() {
  Object.assign(state, {
    isSetUp: false,
    isSetupFailing: false,
    queue: [],
    index: 0,
    positionSec: 0,
    rate: 1,
    isPlaying: false,
    /** Parts of the titles of tracks that cannot be decoded. */
    corruptTitles: [],
    /** The title of each track that became audible, in order. */
    playedTitles: [],
  });
}

function emit(name, payload) {
  DeviceEventEmitter.emit(name, payload);
}

function startTrack() {
  const {title} = state.queue[state.index];
  state.isPlaying = !state.corruptTitles.some((text) => title.includes(text));
  if (state.isPlaying) {
    state.playedTitles.push(title);
    emit('playback-state', {state: 'playing'});
  } else {
    emit('playback-state', {state: 'error'});
    emit('playback-error', {
      code: 'android-parsing-container-unsupported',
      message: 'Source error',
    });
  }
}

function selectTrack(index, positionSec = 0) {
  Object.assign(state, {index, positionSec, isPlaying: false});
  emit('playback-active-track-changed', {index});
}

function requireSetup(command) {
  return async (...parameters) => {
    if (!state.isSetUp) {
      throw new Error('The player is not initialized. Call setupPlayer first.');
    }
    return command(...parameters);
  };
}

const nativeModule = {
  addListener() {},
  removeListeners() {},
  async setupPlayer() {
    if (state.isSetupFailing) {
      throw new Error(
        'On Android the app must be in the foreground when setting up the player.',
      );
    }
    state.isSetUp = true;
  },
  updateOptions: requireSetup(() => {}),
  add: requireSetup((tracks) => {
    const wasEmpty = state.queue.length === 0;
    state.queue.push(...tracks);
    if (wasEmpty) {
      selectTrack(0);
    }
  }),
  reset: requireSetup(async () => {
    state.isPlaying = false;
    emit('playback-play-when-ready-changed', {playWhenReady: false});
    await new Promise((resolve) => setTimeout(resolve, RESET_DELAY_MS));
    state.queue = [];
    emit('playback-active-track-changed', {});
  }),
  play: requireSetup(() => !state.isPlaying && startTrack()),
  pause: requireSetup(() => {
    state.isPlaying = false;
    emit('playback-play-when-ready-changed', {playWhenReady: false});
    emit('playback-state', {state: 'paused'});
  }),
  getPlayWhenReady: requireSetup(() => state.isPlaying),
  skip: requireSetup(selectTrack),
  seekTo: requireSetup((positionSec) => {
    state.positionSec = positionSec;
  }),
  setRate: requireSetup((rate) => {
    state.rate = rate;
  }),
};

/** Plays the current track to its natural end. */
function finishTrack() {
  if (state.index + 1 < state.queue.length) {
    selectTrack(state.index + 1);
    startTrack();
  } else {
    state.isPlaying = false;
    emit('playback-queue-ended', {track: state.index});
  }
}

function reportProgress(positionSec) {
  state.positionSec = positionSec;
  emit('playback-progress-updated', {
    track: state.index,
    position: positionSec,
  });
}

export const fakeTrackPlayer = {
  EVENT_NAMES,
  nativeModule,
  state,
  restart,
  emit,
  finishTrack,
  reportProgress,
};
