import moment from 'moment';

import {formatChineseOrdinal} from '../../logic/content/formatChineseOrdinal';
import {createMonthWeeks} from '../../logic/dates/calendarMonth';
import {formatDisplayDate} from '../../logic/dates/formatDisplayDate';
import {createTranslator} from '../../logic/localization/createTranslator';
import {formatAudioRate} from '../../logic/localization/formatNumber';
import {LANGUAGE_CODES} from '../../logic/localization/languages';
import {loadTranslations} from '../../logic/localization/loadTranslations';
import {resolveLanguage} from '../../logic/localization/resolveLanguage';

test.each([
  [['zh-TW'], 'zh-Hant'],
  [['zh-HK'], 'zh-Hant'],
  [['zh-Hant-CN'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh'], 'zh-Hans'],
  [['pt-PT'], 'pt'],
  [['it-IT', 'fr-FR'], 'fr'],
  [['it-IT'], 'en'],
  [[], 'en'],
])('resolveLanguage(%j) is %s', (languageTags, expected) => {
  expect(resolveLanguage(languageTags)).toBe(expected);
});

test.each([
  ['en', 'March 9, 2026'],
  ['zh-Hans', '2026年3月9日'],
  ['zh-Hant', '2026年3月9日'],
  ['ja', '2026年3月9日'],
  ['ko', '2026년 3월 9일'],
  ['vi', '9 tháng 3 năm 2026'],
  ['th', '9 มีนาคม 2026'],
  ['hi', '9 मार्च 2026'],
  ['de', '9. März 2026'],
  ['fr', '9 mars 2026'],
  ['es', '9 de marzo de 2026'],
  ['pt', '9 de março de 2026'],
])('a date in %s reads %s', (lang, expected) => {
  expect(formatDisplayDate('2026-03-09', lang)).toBe(expected);
});

test('formatting a date leaves the global moment locale unchanged', () => {
  formatDisplayDate('2026-03-09', 'hi');
  expect(moment.locale()).toBe('en');
});

test.each(LANGUAGE_CODES)('plurals in %s follow the CLDR rules', (lang) => {
  const forms = loadTranslations(lang).journal.daysRead;
  const pluralRules = new Intl.PluralRules(lang);
  for (const count of [0, 1, 2, 21, 3650]) {
    const expected = (forms[pluralRules.select(count)] ?? forms.other).replace(
      '%{number}',
      count.toLocaleString(lang),
    );
    expect(createTranslator(lang)('journal.daysRead', {count})).toBe(expected);
  }
});

test('the audio rate uses the decimal mark of the language', () => {
  expect(formatAudioRate(0.75, 'de')).toBe('0,75×');
});

test('a month starts on the first weekday of the language', () => {
  expect(createMonthWeeks('2026-03-01', 1)[0]).toEqual([
    ...Array(6).fill(null),
    '2026-03-01',
  ]);
});

test.each([
  [1, '第一'],
  [10, '第十'],
  [14, '第十四'],
  [20, '第二十'],
  [32, '第三十二'],
])('ordinal %i is %s', (number, expected) => {
  expect(formatChineseOrdinal(number)).toBe(expected);
});
