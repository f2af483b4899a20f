import {DATE_FORMAT, parseDate} from './storedDates';

const DAYS_PER_WEEK = 7;

/** Returns the first day of the month that is `monthCount` months after `date`. */
export function getMonthStart(date, monthCount = 0) {
  return parseDate(date)
    .startOf('month')
    .add(monthCount, 'months')
    .format(DATE_FORMAT);
}

/**
 * Returns the weeks of a month as arrays of seven dates, with null for days of
 * adjacent months. `firstWeekday` is 0 for Sunday and 1 for Monday.
 */
export function createMonthWeeks(monthStart, firstWeekday) {
  const firstDay = parseDate(monthStart);
  const leadingCount =
    (firstDay.day() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const dayCount = firstDay.daysInMonth();
  const weekCount = Math.ceil((leadingCount + dayCount) / DAYS_PER_WEEK);

  return Array.from({length: weekCount}, (_week, weekIndex) =>
    Array.from({length: DAYS_PER_WEEK}, (_day, dayIndex) => {
      const day = weekIndex * DAYS_PER_WEEK + dayIndex - leadingCount + 1;
      return day >= 1 && day <= dayCount
        ? firstDay.clone().date(day).format(DATE_FORMAT)
        : null;
    }),
  );
}
