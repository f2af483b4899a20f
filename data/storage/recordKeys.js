// A storage key is a record type, followed by the parts of the record's identity.

export const SCHEMA_VERSION = 1;

/** The keys read at launch. All other keys are read when a screen needs them. */
export const LAUNCH_KEYS = [
  'settings',
  'bookmarks',
  'progress',
  'readLog',
  'fullTextPosition',
];

export function getRecordType(key) {
  return key.split(':', 1)[0];
}

/** Returns the prefix of all keys of `recordType`, or of those in one section. */
export function getKeyPrefix(recordType, sectionId) {
  return sectionId ? `${recordType}:${sectionId}:` : `${recordType}:`;
}

export function getQuizAttemptsKey(sectionId) {
  return `quizAttempts:${sectionId}`;
}

export function getReflectionKey({sectionId, id}) {
  return `reflection:${sectionId}:${id}`;
}

/** A draft has the id of the reflection that it edits or will become. */
export function getDraftKey({sectionId, id}) {
  return `draft:${sectionId}:${id}`;
}

export function getSourceCheckKey({doi}) {
  return `sourceCheck:${doi.toLowerCase()}`;
}

export function getRecoveryKey({id}) {
  return `recovery:${id}`;
}

/** Returns the values of `records` whose key starts with `prefix`. */
export function selectByPrefix(records, prefix) {
  return Object.keys(records)
    .filter((key) => key.startsWith(prefix))
    .map((key) => records[key]);
}
