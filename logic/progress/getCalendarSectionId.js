import {SECTION_COUNT} from '../content/structure';
import {countDaysBetween} from '../dates/storedDates';

/** Returns the section (1 to 32) of `todayDate`, also when it precedes `startDate`. */
export function getCalendarSectionId(startDate, todayDate) {
  const remainder = countDaysBetween(startDate, todayDate) % SECTION_COUNT;
  return ((remainder + SECTION_COUNT) % SECTION_COUNT) + 1;
}
