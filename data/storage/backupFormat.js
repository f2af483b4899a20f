import {
  parseJson,
  filterValidEntries,
  filterValidSettings,
  validateValue,
} from './parseRecord';
import {getKeyPrefix, selectByPrefix} from './recordKeys';
import * as validators from './recordValidators';

const BACKUP_FORMAT = 'dewlight-backup';
const BACKUP_VERSION = 1;
const MAX_BACKUP_BYTES = 100 * 1024 * 1024;

// Android cannot read a stored value over about 2 MB, and a character takes up to 3 bytes.
const MAX_ENTRY_LENGTH = 600_000;

const limitSize = (isValid) => (entry) =>
  isValid(entry) && JSON.stringify(entry).length <= MAX_ENTRY_LENGTH;

const LIST_VALIDATORS = {
  ...validators.LIST_VALIDATORS,
  reflections: limitSize(validators.isReflection),
  drafts: limitSize(validators.isDraft),
  sourceChecks: limitSize(validators.isSourceCheck),
  recoveries: limitSize(validators.isRecovery),
};

/** The key prefixes to load before a backup is written or merged. */
export const BACKUP_KEY_PREFIXES = [
  'quizAttempts',
  'reflection',
  'draft',
  'sourceCheck',
  // Last, because loading the others can create recovery records.
  'recovery',
].map((recordType) => getKeyPrefix(recordType));

/** A refused backup file. `reason` selects the message in `backup.errors`. */
export class BackupError extends Error {
  constructor(reason, message) {
    super(message);
    this.reason = reason;
  }
}

export function createBackup(records, exportedAt) {
  const selectAll = (recordType) =>
    selectByPrefix(records, getKeyPrefix(recordType));
  return {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt,
    settings: records.settings,
    bookmarks: records.bookmarks,
    progress: records.progress,
    fullTextPosition: records.fullTextPosition ?? null,
    readLog: records.readLog,
    quizAttempts: selectAll('quizAttempts').flat(),
    reflections: selectAll('reflection'),
    drafts: selectAll('draft'),
    sourceChecks: selectAll('sourceCheck'),
    recoveries: selectAll('recovery'),
  };
}

function parseEnvelope(fileText) {
  // trim() also removes a byte-order mark.
  const text = fileText.trim();
  const content = parseJson(text);
  if (content === undefined && (text === '' || /^\{\s*("|$)/.test(text))) {
    throw new BackupError('truncated', 'Backup text is incomplete JSON');
  }
  if (content?.format !== BACKUP_FORMAT) {
    throw new BackupError('foreign', `format is not "${BACKUP_FORMAT}"`);
  }
  if (content.version > BACKUP_VERSION) {
    throw new BackupError(
      'newerVersion',
      `version ${content.version} is greater than ${BACKUP_VERSION}`,
    );
  }
  if (
    content.version !== BACKUP_VERSION ||
    !validators.isDateTime(content.exportedAt)
  ) {
    throw new BackupError('truncated', 'version or exportedAt is invalid');
  }
  return content;
}

/** Returns the intact content of a backup file and the count of entries left out. */
export function parseBackup(fileText) {
  const content = parseEnvelope(fileText);
  const results = [
    ['settings', filterValidSettings(content.settings, {})],
    [
      'fullTextPosition',
      validateValue(
        content.fullTextPosition,
        (value) => value === null || validators.isPosition(value),
      ),
    ],
    ...Object.entries(LIST_VALIDATORS).map(([field, isValid]) => [
      field,
      filterValidEntries(content[field], isValid),
    ]),
  ];
  return {
    ...Object.fromEntries(results.map(([field, {value}]) => [field, value])),
    exportedAt: content.exportedAt,
    damagedCount: results.reduce(
      (count, [, result]) => count + result.damagedCount,
      0,
    ),
  };
}

/** Reads a picked `{size, readText}` file, checking its size before its content. */
export async function readBackupFile(file) {
  if (file.size > MAX_BACKUP_BYTES) {
    throw new BackupError(
      'tooLarge',
      `size ${file.size} is greater than ${MAX_BACKUP_BYTES} bytes`,
    );
  }
  return parseBackup(await file.readText());
}
