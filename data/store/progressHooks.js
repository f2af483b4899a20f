import {useMemo} from 'react';

import {useOpenedSectionIds, useRecord, useSetting} from './storeHooks';
import {getTodaySectionId} from '../../logic/progress/getTodaySectionId';
import {getSectionStates} from '../../logic/progress/readLog';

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
