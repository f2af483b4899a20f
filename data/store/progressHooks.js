import {useMemo} from 'react';

import {
  useOpenedSectionIds,
  useRecord,
  useSetting,
  useStoreState,
} from './storeHooks';
import {getRecordedDate} from '../../logic/dates/storedDates';
import {getTodaySectionId} from '../../logic/progress/getTodaySectionId';
import {
  getReadDates,
  getSectionStates,
  isReadingUnfinished,
} from '../../logic/progress/readLog';

/** Maps each section id to 'unread', 'started' or 'read'. */
export function useSectionStates() {
  const readLog = useRecord('readLog');
  const openedSectionIds = useOpenedSectionIds();
  return useMemo(
    () => getSectionStates(readLog, openedSectionIds),
    [readLog, openedSectionIds],
  );
}

export function useTodaySectionId(todayDate) {
  const readLog = useRecord('readLog');
  const dailyMode = useSetting('dailyMode');
  const startDate = useSetting('startDate');
  return useMemo(
    () => getTodaySectionId({dailyMode, startDate}, readLog, todayDate),
    [dailyMode, startDate, readLog, todayDate],
  );
}

/** Returns the state of the latest reading of a section, which is 'started' again in a later cycle. */
export function useLatestReading(sectionId) {
  const readLog = useRecord('readLog');
  const lastOpenedDate = useStoreState(({records}) => {
    const progress = records.progress.find(
      (entry) => entry.sectionId === sectionId,
    );
    return progress && getRecordedDate(progress.lastOpenedAt);
  });
  const lastReadDate = getReadDates(readLog, sectionId).pop();
  const finishedState = lastReadDate ? 'read' : 'unread';
  return {
    state: isReadingUnfinished(lastOpenedDate, lastReadDate)
      ? 'started'
      : finishedState,
    lastReadDate,
  };
}
