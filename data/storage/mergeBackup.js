import uuid from 'react-native-uuid';

import {
  getDraftKey,
  getKeyPrefix,
  getQuizAttemptsKey,
  getRecoveryKey,
  getReflectionKey,
  getSourceCheckKey,
  selectByPrefix,
} from './recordKeys';
import {getReadEntryKey} from '../../logic/progress/readLog';

const getId = ({id}) => id;
const getSectionId = ({sectionId}) => sectionId;
const getNoteContent = ({questionId, text}) => `${questionId}:${text}`;

export function hasReadingHistory(records) {
  return records.readLog.length > 0;
}

/** Appends the `entries` whose key is not in `list`. Returns `list` itself if there are none. */
function appendMissing(list, entries, getKey) {
  const keys = new Set(list.map(getKey));
  const additions = [];
  for (const entry of entries) {
    if (!keys.has(getKey(entry))) {
      keys.add(getKey(entry));
      additions.push(entry);
    }
  }
  return additions.length > 0 ? [...list, ...additions] : list;
}

function mergeReadLog(readLog, entries) {
  const merged = appendMissing(readLog, entries, getReadEntryKey);
  // The reading cycle is derived from the order, so two histories are interleaved.
  return readLog.length > 0 && merged !== readLog
    ? merged.sort(
        (first, second) => Date.parse(first.readAt) - Date.parse(second.readAt),
      )
    : merged;
}

function mergeQuizAttempts(records, attempts) {
  const sectionIds = [...new Set(attempts.map(getSectionId))];
  return Object.fromEntries(
    sectionIds.map((sectionId) => {
      const key = getQuizAttemptsKey(sectionId);
      const entries = attempts.filter((entry) => entry.sectionId === sectionId);
      return [key, appendMissing(records[key] ?? [], entries, getId)];
    }),
  );
}

/** Returns the new `notes` by key. One for which `isIdTaken` holds gets a new id. */
function mergeNotes(notes, existingNotes, getKey, isIdTaken) {
  const existingContents = new Set(existingNotes.map(getNoteContent));
  const additions = {};
  for (const note of notes) {
    if (!existingContents.has(getNoteContent(note))) {
      const needsNewId = isIdTaken(note) || getKey(note) in additions;
      const addition = needsNewId ? {...note, id: uuid.v4()} : note;
      additions[getKey(addition)] = addition;
    }
  }
  return additions;
}

function indexByKey(entries, getKey) {
  return Object.fromEntries(entries.map((entry) => [getKey(entry), entry]));
}

function mergeSettingsAndPositions(records, backup) {
  const fullTextPosition = backup.fullTextPosition ?? records.fullTextPosition;
  return {
    settings: {...records.settings, ...backup.settings},
    progress: appendMissing(
      [],
      [...backup.progress, ...records.progress],
      getSectionId,
    ),
    ...(fullTextPosition && {fullTextPosition}),
  };
}

/** Returns `records` with the content of a parsed `backup` added. Nothing is removed. */
export function mergeBackup(records, backup) {
  const reflections = selectByPrefix(records, getKeyPrefix('reflection'));
  const drafts = selectByPrefix(records, getKeyPrefix('draft'));
  const hasReflection = (note) => getReflectionKey(note) in records;
  return {
    ...indexByKey(backup.sourceChecks, getSourceCheckKey),
    ...indexByKey(backup.recoveries, getRecoveryKey),
    ...records,
    ...(!hasReadingHistory(records) &&
      mergeSettingsAndPositions(records, backup)),
    bookmarks: appendMissing(records.bookmarks, backup.bookmarks, getSectionId),
    readLog: mergeReadLog(records.readLog, backup.readLog),
    ...mergeQuizAttempts(records, backup.quizAttempts),
    ...mergeNotes(
      backup.reflections,
      reflections,
      getReflectionKey,
      hasReflection,
    ),
    // A draft that shared an id with a reflection here would replace that reflection when saved.
    ...mergeNotes(
      backup.drafts,
      [...reflections, ...drafts],
      getDraftKey,
      (draft) => hasReflection(draft) || getDraftKey(draft) in records,
    ),
  };
}
