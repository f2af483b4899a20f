import {useEffect} from 'react';

import {getActiveTrack} from './useSectionPlayback';
import {useIsMotionReduced} from '../../components/presentation';
import {usePlaybackController} from '../../data/store/playbackContext';
import {getParagraphKey} from '../../logic/content/structure';
import {getSpokenParagraphIndex} from '../../logic/playback/playbackReducer';

/** Returns the key of the block being spoken in `sectionId`, or null. */
export function getSpokenBlockKey(state, sectionId) {
  const track = getActiveTrack(state, sectionId);
  return track && getParagraphKey(track.part, getSpokenParagraphIndex(state));
}

/**
 * Keeps the spoken paragraph in view. It stops following when the reader scrolls,
 * and follows again on play or once a newly spoken paragraph is on screen.
 */
export function useReadAlong({sectionId, blocks, position}) {
  const controller = usePlaybackController();
  const isMotionReduced = useIsMotionReduced();

  useEffect(() => {
    let previousKey = null;
    let previousStatus = null;
    return controller.subscribe(() => {
      const state = controller.getState();
      const key = getSpokenBlockKey(state, sectionId);
      const isStarting = state.status === 'loading';
      // Following again when the status changes allows for the height of the player bar.
      if (
        key !== null &&
        (key !== previousKey || state.status !== previousStatus)
      ) {
        const index = blocks.findIndex((block) => block.key === key);
        position.followBlock(index, {
          isForced: isStarting,
          isAnimated: !isMotionReduced,
        });
      }
      previousKey = key;
      previousStatus = state.status;
    });
  }, [controller, sectionId, blocks, position, isMotionReduced]);
}
