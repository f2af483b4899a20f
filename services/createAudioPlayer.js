import TrackPlayer, {
  AppKilledPlaybackBehavior,
  Capability,
  Event,
  IOSCategory,
  IOSCategoryMode,
  State,
} from 'react-native-track-player';

import {REWIND_INTERVAL_SEC} from '../logic/playback/createPlaybackController';

const PROGRESS_INTERVAL_SEC = 0.25;

async function setUpPlayer() {
  try {
    await TrackPlayer.setupPlayer({
      autoHandleInterruptions: false,
      iosCategory: IOSCategory.Playback,
      iosCategoryMode: IOSCategoryMode.SpokenAudio,
    });
  } catch (error) {
    // The native player outlives a reload of the JavaScript bundle.
    if (error.code !== 'player_already_initialized') {
      throw error;
    }
  }
  await TrackPlayer.updateOptions({
    android: {
      alwaysPauseOnInterruption: true,
      appKilledPlaybackBehavior:
        AppKilledPlaybackBehavior.StopPlaybackAndRemoveNotification,
    },
    capabilities: [
      Capability.Play,
      Capability.Pause,
      Capability.SeekTo,
      Capability.JumpBackward,
      Capability.SkipToNext,
    ],
    compactCapabilities: [Capability.Play, Capability.Pause],
    backwardJumpInterval: REWIND_INTERVAL_SEC,
    progressUpdateEventInterval: PROGRESS_INTERVAL_SEC,
  });
}

/**
 * Adapts react-native-track-player to the playback controller, which sends one
 * command at a time. Events use the types of logic/playback/playbackReducer.js.
 */
export function createAudioPlayer() {
  const listeners = new Set();
  let isSetUp = false;
  let loadedQueueId = null;
  let activeIndex = 0;

  const emit = (event) => listeners.forEach((listener) => listener(event));
  const emitForQueue = (event) => emit({...event, queueId: loadedQueueId});

  const eventHandlers = {
    [Event.PlaybackState]({state}) {
      if (state === State.Playing) {
        emitForQueue({type: 'playbackStarted'});
      }
    },
    [Event.PlaybackActiveTrackChanged]({index}) {
      if (Number.isInteger(index)) {
        activeIndex = index;
        emitForQueue({type: 'trackChanged', index});
      }
    },
    [Event.PlaybackProgressUpdated]: ({track, position}) =>
      emitForQueue({
        type: 'positionChanged',
        index: track,
        positionSec: position,
      }),
    [Event.PlaybackQueueEnded]: () => emitForQueue({type: 'queueEnded'}),
    [Event.PlaybackError]: () =>
      emitForQueue({type: 'trackFailed', index: activeIndex}),
    [Event.PlaybackPlayWhenReadyChanged]({playWhenReady}) {
      if (!playWhenReady) {
        emit({type: 'playerPaused'});
      }
    },
    [Event.RemoteDuck]({paused, permanent}) {
      if (paused || permanent) {
        emit({type: 'pauseRequested'});
      }
    },
    [Event.RemotePause]: () => emit({type: 'pauseRequested'}),
    [Event.RemotePlay]: () => emit({type: 'resumeRequested'}),
    [Event.RemoteNext]: () => emit({type: 'nextRequested'}),
    [Event.RemoteJumpBackward]: () => emit({type: 'rewindRequested'}),
    [Event.RemoteSeek]: ({position}) =>
      emit({type: 'seekRequested', positionSec: position}),
  };

  Object.entries(eventHandlers).forEach(([event, handler]) =>
    TrackPlayer.addEventListener(event, handler),
  );
  // The listeners above serve the lock screen too. Android starts this task with
  // its media service, and needs it registered.
  TrackPlayer.registerPlaybackService(() => async () => {});

  async function stop() {
    if (loadedQueueId !== null) {
      loadedQueueId = null;
      await TrackPlayer.reset();
    }
  }

  async function loadQueue(tracks, queueId) {
    if (!isSetUp) {
      await setUpPlayer();
      isSetUp = true;
    }
    await stop();
    loadedQueueId = queueId;
    activeIndex = 0;
    // Only add() resolves bundled assets; load() and setQueue() do not.
    await TrackPlayer.add(
      tracks.map(({asset, title, artist, durationSec}) => ({
        url: asset,
        title,
        artist,
        duration: durationSec,
      })),
    );
  }

  return {
    loadQueue,
    stop,
    play: () => TrackPlayer.play(),
    isPaused: async () => !(await TrackPlayer.getPlayWhenReady()),
    pause: () => TrackPlayer.pause(),
    seekTo: (positionSec) => TrackPlayer.seekTo(positionSec),
    skipTo: (index, positionSec) => TrackPlayer.skip(index, positionSec),
    setRate: (rate) => TrackPlayer.setRate(rate),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
