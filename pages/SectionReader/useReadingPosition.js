import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useEffectEvent, useMemo, useState} from 'react';
import {Animated} from 'react-native';

import {useBackgroundDispatch} from '../../components/messages';
import {sectionPositionChanged} from '../../data/store/actions';
import {useServices} from '../../data/store/servicesContext';
import {useStore} from '../../data/store/storeHooks';
import {useThrottledSave} from '../../data/store/useThrottledSave';
import {getRecordedDate, toStoredDateTime} from '../../logic/dates/storedDates';
import {getResumeOffset} from '../../logic/progress/readLog';
import {createScrollTracker} from '../../logic/reading/createScrollTracker';

/**
 * Restores, tracks and saves the position in a section, without rendering.
 * `onScrollEnd` is called when the reader's own scrolling reaches the end.
 */
export function useReadingPosition({
  sectionId,
  blocks,
  targetBlockKey,
  onScrollEnd,
}) {
  const store = useStore();
  const dispatch = useBackgroundDispatch();
  const {getCurrentTime} = useServices();
  const throttle = useThrottledSave();
  const [openedAt] = useState(() => toStoredDateTime(getCurrentTime()));
  const [scrollFraction] = useState(() => new Animated.Value(0));

  const [tracker] = useState(() => {
    const {progress, readLog} = store.getState().records;
    const targetIndex = blocks.findIndex(({key}) => key === targetBlockKey);
    const resumeOffset = getResumeOffset(
      progress.find((entry) => entry.sectionId === sectionId),
      readLog,
      getRecordedDate(openedAt),
    );
    return createScrollTracker({
      blockCount: blocks.length,
      initialOffset: targetIndex >= 0 ? targetIndex : resumeOffset,
    });
  });

  const savePosition = useCallback(
    () =>
      dispatch(
        sectionPositionChanged({
          sectionId,
          scrollOffset: tracker.getBlockOffset(),
          lastOpenedAt: openedAt,
        }),
      ),
    [dispatch, sectionId, tracker, openedAt],
  );

  // The first save is what moves the section from unread to started.
  const saveOpening = useEffectEvent(savePosition);
  useEffect(() => {
    saveOpening();
  }, []);
  useFocusEffect(useCallback(() => throttle.flush, [throttle]));

  return useMemo(() => {
    function handleScroll({nativeEvent}) {
      const {contentOffset, contentSize, layoutMeasurement} = nativeEvent;
      const scrollRange = Math.max(
        contentSize.height - layoutMeasurement.height,
        1,
      );
      scrollFraction.setValue(
        Math.min(Math.max(contentOffset.y / scrollRange, 0), 1),
      );

      const userScroll = tracker.handleScroll(nativeEvent);
      if (userScroll) {
        throttle.schedule(savePosition);
      }
      if (userScroll?.isAtEnd) {
        onScrollEnd();
      }
    }

    return {
      scrollFraction,
      isOpenedAtTop: tracker.initialOffset === 0,
      setBlockHeight: tracker.setBlockHeight,
      followBlock(index, options) {
        tracker.followBlock(index, options);
        throttle.schedule(savePosition);
      },
      scrollViewProps: {
        ref: tracker.setScrollView,
        scrollEventThrottle: 16,
        onScroll: handleScroll,
        onScrollBeginDrag: tracker.handleDragStart,
        onLayout: ({nativeEvent}) =>
          tracker.setViewportHeight(nativeEvent.layout.height),
        onContentSizeChange: (_width, height) =>
          tracker.setContentHeight(height),
      },
    };
  }, [tracker, throttle, savePosition, scrollFraction, onScrollEnd]);
}
