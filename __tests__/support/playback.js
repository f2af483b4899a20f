import {act} from '@testing-library/react-native';

import {fakeTrackPlayer} from './fakeTrackPlayer';
import {advanceTime} from './renderApp';

/** Returns the names of the parts that became audible, in order. */
export function getPlayedParts() {
  return fakeTrackPlayer.state.playedTitles.map((title) =>
    title.split(' · ').pop(),
  );
}

export async function finishTrack() {
  act(fakeTrackPlayer.finishTrack);
  await advanceTime();
}

export async function reportProgress(positionSec) {
  act(() => fakeTrackPlayer.reportProgress(positionSec));
  await advanceTime(0);
}

export async function emitPlayerEvent(name, payload) {
  act(() => fakeTrackPlayer.emit(name, payload));
  await advanceTime();
}
