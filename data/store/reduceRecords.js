import {getReadEntryKey, hasReadEntry} from '../../logic/progress/readLog';
import {isBlank} from '../../logic/reflections/reflectionText';
import {mergeBackup} from '../storage/mergeBackup';
import {
  getDraftKey,
  getQuizAttemptsKey,
  getReflectionKey,
  getSourceCheckKey,
} from '../storage/recordKeys';

function omitKeys(records, ...keys) {
  const remainingRecords = {...records};
  keys.forEach((key) => delete remainingRecords[key]);
  return remainingRecords;
}

function omitSection(list, sectionId) {
  return list.filter((entry) => entry.sectionId !== sectionId);
}

function replaceSectionEntry(list, entry) {
  return [...omitSection(list, entry.sectionId), entry];
}

function appendReadEntry(records, entry) {
  return hasReadEntry(records.readLog, entry)
    ? records
    : {...records, readLog: [...records.readLog, entry]};
}

function appendQuizAttempt(records, attempt) {
  const key = getQuizAttemptsKey(attempt.sectionId);
  const attempts = records[key] ?? [];
  return attempts.some(({id}) => id === attempt.id)
    ? records
    : {...records, [key]: [...attempts, attempt]};
}

/** A draft exists only while it has text that differs from its saved reflection. */
function updateDraft(records, draft) {
  const savedText = records[getReflectionKey(draft)]?.text;
  return isBlank(draft.text) || draft.text === savedText
    ? omitKeys(records, getDraftKey(draft))
    : {...records, [getDraftKey(draft)]: draft};
}

/** The reducer. `records` maps each storage key to its value. */
export function reduceRecords(records, action) {
  switch (action.type) {
    case 'settingsChanged':
      return {...records, settings: {...records.settings, ...action.changes}};
    case 'bookmarkAdded':
      return {
        ...records,
        bookmarks: replaceSectionEntry(records.bookmarks, action.bookmark),
      };
    case 'bookmarkRemoved':
      return {
        ...records,
        bookmarks: omitSection(records.bookmarks, action.sectionId),
      };
    case 'sectionPositionChanged':
      return {
        ...records,
        progress: replaceSectionEntry(records.progress, action.progress),
      };
    case 'fullTextPositionChanged':
      return {...records, fullTextPosition: action.position};
    case 'sectionRead':
      return appendReadEntry(records, action.entry);
    case 'sectionReadUndone': {
      const key = getReadEntryKey(action.entry);
      const readLog = records.readLog.filter(
        (entry) => getReadEntryKey(entry) !== key,
      );
      return {...records, readLog};
    }
    case 'progressReset':
      return {
        ...omitKeys(records, 'fullTextPosition'),
        progress: [],
        readLog: [],
      };
    case 'quizFinished':
      return appendQuizAttempt(records, action.attempt);
    case 'draftChanged':
      return updateDraft(records, action.draft);
    case 'reflectionSaved':
      return {
        ...omitKeys(records, getDraftKey(action.reflection)),
        [getReflectionKey(action.reflection)]: action.reflection,
      };
    case 'reflectionDeleted':
      return omitKeys(
        records,
        getDraftKey(action.reflection),
        getReflectionKey(action.reflection),
      );
    case 'sourceChecked':
      return {...records, [getSourceCheckKey(action.check)]: action.check};
    case 'backupImported':
      return mergeBackup(records, action.backup);
    default:
      throw new Error(`Unknown action type: ${action.type}`);
  }
}
