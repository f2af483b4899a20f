import {SECTION_IDS} from '../../logic/content/structure';
import {
  getMillisecondsUntilMidnight,
  toStoredDateTime,
} from '../../logic/dates/storedDates';
import {computeStreak} from '../../logic/progress/computeStreak';
import {getCalendarSectionId} from '../../logic/progress/getCalendarSectionId';
import {getTodaySectionId} from '../../logic/progress/getTodaySectionId';
import {getBestAttempt} from '../../logic/quiz/scoring';
import {createReadLog} from '../support/records';

describe('computeStreak', () => {
  const toReadAt = (day) => `2026-03-${day}T12:00:00-04:00`;

  test.each([
    ['no reads', [], 0],
    ['a run ending today', ['18', '19', '20'], 3],
    ['a run ending yesterday', ['18', '19'], 2],
    ['a run ending two days ago', ['17', '18'], 0],
    ['a gap', ['16', '17', '19', '20'], 2],
    ['two reads on one date, out of order', ['20', '19', '20'], 2],
    ['a read dated after today', ['20', '21'], 1],
  ])('counts %s', (_, days, expected) => {
    expect(computeStreak(days.map(toReadAt), '2026-03-20')).toBe(expected);
  });

  test('counts across a 23-hour day', () => {
    expect(
      computeStreak(
        ['2026-03-08T00:30:00-05:00', '2026-03-09T00:10:00-04:00'],
        '2026-03-09',
      ),
    ).toBe(2);
  });

  test('keeps the dates recorded in Tokyo after a flight to Los Angeles', () => {
    // In Los Angeles both instants fall on Monday.
    expect(
      computeStreak(
        ['2026-03-09T23:00:00+09:00', '2026-03-10T07:00:00+09:00'],
        '2026-03-10',
      ),
    ).toBe(2);
  });
});

test.each([
  ['2026-03-01', 1],
  ['2026-03-09', 9],
  ['2026-04-01', 32],
  ['2026-04-02', 1],
  ['2026-02-28', 32],
  ['2026-01-28', 1],
])(
  'getCalendarSectionId from 2026-03-01 to %s is %i',
  (todayDate, expected) => {
    expect(getCalendarSectionId('2026-03-01', todayDate)).toBe(expected);
  },
);

test.each([
  ['the lowest unread section', [1, 2, 5], 3],
  ['section 1 after a full cycle', SECTION_IDS, 1],
  ['the lowest unread section of the second cycle', [...SECTION_IDS, 1, 4], 2],
  [
    'section 1 when it was read twice in the first cycle',
    [1, ...SECTION_IDS],
    1,
  ],
])('sequential mode gives %s', (_, sectionIds, expected) => {
  expect(
    getTodaySectionId({dailyMode: 'sequential'}, createReadLog(sectionIds)),
  ).toBe(expected);
});

test('a stored datetime carries the local date and offset', () => {
  expect(toStoredDateTime(new Date('2026-03-10T02:00:00Z'))).toBe(
    '2026-03-09T22:00:00.000-04:00',
  );
});

test('midnight is 23 hours away at the start of a 23-hour day', () => {
  expect(
    getMillisecondsUntilMidnight(new Date('2026-03-08T00:00:00-05:00')),
  ).toBe(23 * 3_600_000);
});

test('the best attempt has the highest ratio, not the highest score', () => {
  const attempts = [
    {score: 4, total: 5},
    {score: 3, total: 3},
  ];
  expect(getBestAttempt(attempts)).toBe(attempts[1]);
});
