import {SECTION_IDS} from '../content/structure';
import {getRecordedDate} from '../dates/storedDates';

/** Returns the identity of a log entry: a section has one entry per calendar date. */
export function getReadEntryKey({sectionId, readAt}) {
  return `${sectionId}:${getRecordedDate(readAt)}`;
}

/** Returns whether `readLog` has the section of `entry` on the date of `entry`. */
export function hasReadEntry(readLog, entry) {
  const key = getReadEntryKey(entry);
  return readLog.some((other) => getReadEntryKey(other) === key);
}

/** Returns the dates on which `sectionId` was read, oldest first. */
export function getReadDates(readLog, sectionId) {
  return readLog
    .filter((entry) => entry.sectionId === sectionId)
    .map(({readAt}) => getRecordedDate(readAt))
    .sort();
}

/** Maps each section id to 'unread', 'started' or 'read'. */
export function getSectionStates(readLog, openedSectionIds) {
  const states = new Map(SECTION_IDS.map((id) => [id, 'unread']));
  openedSectionIds.forEach((id) => states.set(id, 'started'));
  readLog.forEach(({sectionId}) => states.set(sectionId, 'read'));
  return states;
}

/** Returns whether a section is being read: opened, and not finished on or after that date. */
export function isReadingUnfinished(lastOpenedDate, lastReadDate) {
  return (
    lastOpenedDate !== undefined &&
    (lastReadDate === undefined || lastOpenedDate > lastReadDate)
  );
}

/**
 * Returns the block offset at which a section opens. A section that was finished
 * on an earlier date and not opened since is a new reading, and opens at the top.
 */
export function getResumeOffset(progress, readLog, todayDate) {
  if (!progress) {
    return 0;
  }
  const lastReadDate = getReadDates(readLog, progress.sectionId).pop();
  const isResumed =
    lastReadDate === todayDate ||
    isReadingUnfinished(getRecordedDate(progress.lastOpenedAt), lastReadDate);
  return isResumed ? progress.scrollOffset : 0;
}
