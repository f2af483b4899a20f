import moment from 'moment';

export const DATE_FORMAT = 'YYYY-MM-DD';

// Stored values use the "en" locale explicitly: other moment locales change the digits.

/** Formats `time` as an ISO datetime with the device's UTC offset. */
export function toStoredDateTime(time) {
  return moment(time).locale('en').format('YYYY-MM-DDTHH:mm:ss.SSSZ');
}

/** Returns the calendar date of `storedDateTime` in the zone where it was recorded. */
export function getRecordedDate(storedDateTime) {
  return storedDateTime.slice(0, DATE_FORMAT.length);
}

/** Returns the `YYYY-MM-DD` date of `time` in the device's time zone. */
export function toLocalDate(time) {
  return getRecordedDate(toStoredDateTime(time));
}

/** Parses a `YYYY-MM-DD` date in UTC, where every day has 24 hours. */
export function parseDate(date) {
  return moment.utc(date, DATE_FORMAT, 'en', true);
}

export function countDaysBetween(startDate, endDate) {
  return parseDate(endDate).diff(parseDate(startDate), 'days');
}

export function getMillisecondsUntilMidnight(time) {
  return moment(time).add(1, 'day').startOf('day').diff(time);
}

/** Returns a copy of `records` in descending order of the datetime in `field`. */
export function sortNewestFirst(records, field) {
  return records
    .map((record) => ({record, time: Date.parse(record[field])}))
    .sort((first, second) => second.time - first.time)
    .map(({record}) => record);
}
