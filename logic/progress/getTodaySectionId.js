import {getCalendarSectionId} from './getCalendarSectionId';
import {SECTION_COUNT, SECTION_IDS} from '../content/structure';

/** Returns the lowest section not read in the current cycle through all 32. */
function getSequentialSectionId(readLog) {
  const cycleSectionIds = new Set();
  for (const {sectionId} of readLog) {
    cycleSectionIds.add(sectionId);
    if (cycleSectionIds.size === SECTION_COUNT) {
      cycleSectionIds.clear();
    }
  }
  return SECTION_IDS.find((sectionId) => !cycleSectionIds.has(sectionId));
}

export function getTodaySectionId({dailyMode, startDate}, readLog, todayDate) {
  return dailyMode === 'calendar'
    ? getCalendarSectionId(startDate, todayDate)
    : getSequentialSectionId(readLog);
}
