import {useRef} from 'react';

import {useBackgroundDispatch} from '../../components/messages';
import {fullTextPositionChanged} from '../../data/store/actions';
import {useStore} from '../../data/store/storeHooks';
import {useThrottledSave} from '../../data/store/useThrottledSave';

const START_POSITION = {sectionId: 1, scrollOffset: 0};

/**
 * Holds and saves `{sectionId, scrollOffset}` without rendering. The offset is in
 * blocks: 0 is the section's title and 1 its first paragraph.
 */
export function useFullTextPosition() {
  const store = useStore();
  const dispatch = useBackgroundDispatch();
  const throttle = useThrottledSave();
  const positionRef = useRef(
    store.getState().records.fullTextPosition ?? START_POSITION,
  );

  return {
    getPosition: () => positionRef.current,
    setPosition(position) {
      positionRef.current = position;
      throttle.schedule(() => dispatch(fullTextPositionChanged(position)));
    },
  };
}
