import {SECTION_COUNT} from '../../logic/content/structure';
import {getRecordedDate, parseDate} from '../../logic/dates/storedDates';
import {LANGUAGE_CODES} from '../../logic/localization/languages';
import {AUDIO_RATES} from '../../logic/playback/playbackReducer';
import {TEXT_SIZE_STEPS} from '../../logic/reading/textSize';
import {isBlank} from '../../logic/reflections/reflectionText';

export const APPEARANCES = ['system', 'light', 'dark'];
export const DAILY_MODES = ['sequential', 'calendar'];

const DATE_TIME_PATTERN =
  /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|[+-][01]\d:[0-5]\d)$/;

const isString = (value) => typeof value === 'string';
const isBoolean = (value) => typeof value === 'boolean';
const isId = (value) => isString(value) && /^[\w-]{1,64}$/.test(value);
const isCount = (value) => Number.isInteger(value) && value >= 0;
const isOffset = (value) => Number.isFinite(value) && value >= 0;
const isText = (value) => isString(value) && !isBlank(value);
const isDate = (value) => isString(value) && parseDate(value).isValid();
const isExistingDay = (dateTime) =>
  new Date(getRecordedDate(dateTime)).getUTCDate() ===
  Number(dateTime.slice(8, 10));
const isOneOf = (options) => (value) => options.includes(value);
const isNullOr = (isValid) => (value) => value === null || isValid(value);
const isSectionId = (value) =>
  Number.isInteger(value) && value >= 1 && value <= SECTION_COUNT;

// The pattern is enough up to day 28, which keeps a long read log quick to validate.
export const isDateTime = (value) =>
  isString(value) &&
  DATE_TIME_PATTERN.test(value) &&
  (value.slice(8, 10) <= '28' || isExistingDay(value));

const SETTINGS_VALIDATORS = {
  lang: isOneOf(LANGUAGE_CODES),
  textSizeStep: isOneOf(TEXT_SIZE_STEPS),
  audioRate: isOneOf(AUDIO_RATES),
  dailyMode: isOneOf(DAILY_MODES),
  startDate: isDate,
  appearance: isOneOf(APPEARANCES),
  parallelLang: isNullOr(isOneOf(LANGUAGE_CODES)),
  isPinyinShown: isBoolean,
  isStreakHidden: isBoolean,
};

export const SETTINGS_FIELDS = Object.keys(SETTINGS_VALIDATORS);

/** Returns the fields of `settings` that have a valid value. */
export function pickValidSettings(settings) {
  return Object.fromEntries(
    SETTINGS_FIELDS.filter((field) =>
      SETTINGS_VALIDATORS[field](settings?.[field]),
    ).map((field) => [field, settings[field]]),
  );
}

const isBookmark = (value) =>
  isId(value?.id) &&
  isSectionId(value.sectionId) &&
  isDateTime(value.createdAt);

export const isPosition = (value) =>
  isSectionId(value?.sectionId) && isOffset(value.scrollOffset);

const isProgress = (value) =>
  isPosition(value) && isDateTime(value.lastOpenedAt);

const isReadEntry = (value) =>
  isSectionId(value?.sectionId) && isDateTime(value.readAt);

const isQuizAttempt = (value) =>
  isId(value?.id) &&
  isSectionId(value.sectionId) &&
  LANGUAGE_CODES.includes(value.lang) &&
  isCount(value.score) &&
  isCount(value.total) &&
  value.total > 0 &&
  value.score <= value.total &&
  isDateTime(value.takenAt);

export const isDraft = (value) =>
  isId(value?.id) &&
  isSectionId(value.sectionId) &&
  isId(value.questionId) &&
  isText(value.text) &&
  isDateTime(value.updatedAt);

export const isReflection = (value) =>
  isDraft(value) && isDateTime(value.createdAt);

export const isSourceCheck = (value) =>
  isText(value?.doi) &&
  isNullOr(isString)(value.title) &&
  isNullOr(Number.isInteger)(value.year) &&
  isBoolean(value.isRetracted) &&
  isDateTime(value.checkedAt) &&
  isBoolean(value.ok);

export const isRecovery = (value) =>
  isId(value?.id) && isString(value.key) && isString(value.rawValue);

/** The validator of each entry of a list record, by the name of the list. */
export const LIST_VALIDATORS = {
  bookmarks: isBookmark,
  progress: isProgress,
  readLog: isReadEntry,
  quizAttempts: isQuizAttempt,
};
