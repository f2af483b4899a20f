import {getRecordedDate, parseDate} from '../dates/storedDates';

const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;

/**
 * Counts consecutive dates with a read, back from `todayDate`, or from the day
 * before while nothing has been read on `todayDate`.
 */
export function computeStreak(readAtValues, todayDate) {
  // Date.parse reads a date-only string as UTC midnight. It replaces one moment
  // object per entry, which would dominate the launch time of a long log.
  const readDays = new Set(
    readAtValues.map((readAt) => Date.parse(getRecordedDate(readAt))),
  );
  const today = parseDate(todayDate).valueOf();
  const lastDay = readDays.has(today) ? today : today - MILLISECONDS_PER_DAY;

  let dayCount = 0;
  while (readDays.has(lastDay - dayCount * MILLISECONDS_PER_DAY)) {
    dayCount += 1;
  }
  return dayCount;
}
