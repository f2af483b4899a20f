import {
  getDraftKey,
  getRecordType,
  getRecoveryKey,
  getReflectionKey,
  getSourceCheckKey,
  SCHEMA_VERSION,
} from './recordKeys';
import * as validators from './recordValidators';

/** Returns the value of `text`, or undefined when it is not JSON. */
export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Returns the valid entries of `list` and the number of invalid ones. */
export function filterValidEntries(list, isValid) {
  if (!Array.isArray(list)) {
    return {value: [], damagedCount: 1};
  }
  const value = list.filter(isValid);
  return {value, damagedCount: list.length - value.length};
}

export function validateValue(value, isValid) {
  return isValid(value)
    ? {value, damagedCount: 0}
    : {value: undefined, damagedCount: 1};
}

/** Replaces each invalid field of `settings` with the one in `fallbackSettings`. */
export function filterValidSettings(settings, fallbackSettings) {
  const validSettings = validators.pickValidSettings(settings);
  return {
    value: {...fallbackSettings, ...validSettings},
    damagedCount:
      validators.SETTINGS_FIELDS.length - Object.keys(validSettings).length,
  };
}

const KEYED_RECORD_TYPES = {
  fullTextPosition: {
    isValid: validators.isPosition,
    getKey: () => 'fullTextPosition',
  },
  reflection: {isValid: validators.isReflection, getKey: getReflectionKey},
  draft: {isValid: validators.isDraft, getKey: getDraftKey},
  sourceCheck: {isValid: validators.isSourceCheck, getKey: getSourceCheckKey},
  recovery: {isValid: validators.isRecovery, getKey: getRecoveryKey},
};

/**
 * Parses the stored `rawValue` of `key`. `value` is whatever is intact (undefined
 * when nothing is), and `damagedCount` is the number of entries or fields dropped.
 */
export function parseRecord(key, rawValue, defaultSettings) {
  const recordType = getRecordType(key);
  const value = parseJson(rawValue);
  if (recordType === 'schemaVersion') {
    return Number.isInteger(value) && value >= 1
      ? {value, damagedCount: 0}
      : {value: SCHEMA_VERSION, damagedCount: 1};
  }
  if (recordType === 'settings') {
    return filterValidSettings(value, defaultSettings);
  }
  if (recordType in validators.LIST_VALIDATORS) {
    return filterValidEntries(value, validators.LIST_VALIDATORS[recordType]);
  }
  const {isValid, getKey} = KEYED_RECORD_TYPES[recordType];
  return validateValue(value, () => isValid(value) && getKey(value) === key);
}
