import {Asset} from 'expo-asset';

const CORRUPT_AUDIO_URL = 'data:audio/mpeg;base64,AAAA';

/** Plays the bundled files in an HTML audio element. The `corruptParts` fail to decode. */
export function createBrowserAudioPlayer(corruptParts = []) {
  const element = new Audio();
  const listeners = new Set();
  let tracks = [];
  let queueId = null;
  let index = 0;
  let pendingLoad = Promise.resolve();

  const emit = (event) =>
    listeners.forEach((listener) => listener({...event, index, queueId}));

  // A blob is seekable; Metro does not serve byte ranges.
  async function loadTrack(trackIndex, positionSec) {
    index = trackIndex;
    const {asset, part} = tracks[index];
    const response = await fetch(
      corruptParts.includes(part)
        ? CORRUPT_AUDIO_URL
        : Asset.fromModule(asset).uri,
    );
    const blob = await response.blob();
    URL.revokeObjectURL(element.src);
    element.src = URL.createObjectURL(blob);
    element.currentTime = positionSec;
  }

  function queueLoad(trackIndex, positionSec) {
    pendingLoad = pendingLoad.then(() => loadTrack(trackIndex, positionSec));
    return pendingLoad;
  }

  // A file that cannot be played is reported by the error event.
  const play = () => element.play().catch(() => {});

  element.onplaying = () => emit({type: 'playbackStarted'});
  element.onerror = () => emit({type: 'trackFailed'});
  element.ontimeupdate = () =>
    emit({type: 'positionChanged', positionSec: element.currentTime});
  element.onended = async () => {
    if (index + 1 === tracks.length) {
      emit({type: 'queueEnded'});
      return;
    }
    await queueLoad(index + 1, 0);
    emit({type: 'trackChanged'});
    play();
  };

  return {
    element,
    play,
    async loadQueue(nextTracks, nextQueueId) {
      element.pause();
      queueId = null;
      tracks = nextTracks;
      await queueLoad(0, 0);
      queueId = nextQueueId;
    },
    async stop() {
      queueId = null;
      element.pause();
    },
    pause: async () => element.pause(),
    async seekTo(positionSec) {
      element.currentTime = positionSec;
    },
    skipTo(trackIndex, positionSec) {
      element.pause();
      return queueLoad(trackIndex, positionSec);
    },
    async setRate(rate) {
      element.defaultPlaybackRate = rate;
      element.playbackRate = rate;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
