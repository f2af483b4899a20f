import moment from 'moment';

import {getSection, getSource} from '../data/content/sectionAccessors';
import {createDefaultRecords} from '../data/storage/createDefaultRecords';
import {
  getQuizAttemptsKey,
  getReflectionKey,
  getSourceCheckKey,
  SCHEMA_VERSION,
} from '../data/storage/recordKeys';
import {SECTION_COUNT} from '../logic/content/structure';
import {toLocalDate, toStoredDateTime} from '../logic/dates/storedDates';

const NOTE_TEXTS = [
  'I took the new neighbour’s silence for coldness. It was months before I learned that she was only unsure of the language.',
  'Washed the breakfast bowls without the radio on. They took no longer, and I remember doing it.',
  'I still keep a list of the favours I have done. Today I noticed the list, which is a start.',
  'Grandmère disait : « on ne garde que ce qu’on donne ». 无所住, perhaps.',
];

const HISTORIES = {
  week: {dayCount: 5, noteCount: 3},
  day26: {dayCount: 25, noteCount: 6},
  day32: {dayCount: 31, noteCount: 7},
  complete: {dayCount: 34, noteCount: 8},
  year: {dayCount: 365, noteCount: 100, noteLength: 1000},
  decade: {dayCount: 3650, noteCount: 1000, noteLength: 5000},
};

const getSectionIdOfDay = (dayIndex) => (dayIndex % SECTION_COUNT) + 1;

function createNoteText(index, length) {
  const text = NOTE_TEXTS[index % NOTE_TEXTS.length];
  return length ? text.padEnd(length, ` ${NOTE_TEXTS.join(' ')}`) : text;
}

/** Returns the records of one read and one quiz a day, ending yesterday. */
function createHistory({dayCount, noteCount, noteLength}, currentTime) {
  const getTimeOfDay = (dayIndex) =>
    toStoredDateTime(moment(currentTime).subtract(dayCount - dayIndex, 'days'));
  const records = {readLog: []};

  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
    const sectionId = getSectionIdOfDay(dayIndex);
    const time = getTimeOfDay(dayIndex);
    const total = getSection(sectionId).quiz.length;
    const key = getQuizAttemptsKey(sectionId);
    records.readLog.push({sectionId, readAt: time});
    records[key] ??= [];
    records[key].push({
      id: `attempt-${dayIndex}`,
      sectionId,
      lang: 'en',
      score: total - (dayIndex % 3),
      total,
      takenAt: time,
    });
  }

  for (let index = 0; index < noteCount; index += 1) {
    const dayIndex = Math.floor((index * dayCount) / noteCount);
    const sectionId = getSectionIdOfDay(dayIndex);
    const time = getTimeOfDay(dayIndex);
    const reflection = {
      id: `reflection-${index}`,
      sectionId,
      questionId: `s${String(sectionId).padStart(2, '0')}-r1`,
      text: createNoteText(index, noteLength),
      createdAt: time,
      updatedAt: time,
    };
    records[getReflectionKey(reflection)] = reflection;
  }

  const yesterday = getTimeOfDay(dayCount - 1);
  const {doi, title, year} = getSource(getSection(2).caseIds[0]);
  const check = {
    doi: doi.toLowerCase(),
    title,
    year,
    isRetracted: false,
    checkedAt: yesterday,
    ok: true,
  };
  return {
    ...records,
    [getSourceCheckKey(check)]: check,
    progress: [
      {
        sectionId: getSectionIdOfDay(dayCount),
        scrollOffset: 0,
        lastOpenedAt: yesterday,
      },
    ],
    bookmarks: [3, 14, 32].map((sectionId, index) => ({
      id: `bookmark-${sectionId}`,
      sectionId,
      createdAt: getTimeOfDay(dayCount - 3 + index),
    })),
  };
}

/** Returns the stored records of the sample state `name`, with `settingsChanges` applied. */
export function createSampleRecords(name, currentTime, settingsChanges = {}) {
  const {settings} = createDefaultRecords({
    getLanguageTags: () => ['en'],
    getCurrentTime: () => currentTime,
  });
  const history = HISTORIES[name === 'damaged' ? 'week' : name];
  const startDate = toLocalDate(
    moment(currentTime).subtract(history?.dayCount ?? 0, 'days'),
  );
  return {
    schemaVersion:
      name === 'newerVersion' ? SCHEMA_VERSION + 1 : SCHEMA_VERSION,
    settings: {...settings, startDate, ...settingsChanges},
    ...(history && createHistory(history, currentTime)),
    ...(name === 'damaged' && {bookmarks: '[{"id":'}),
  };
}
