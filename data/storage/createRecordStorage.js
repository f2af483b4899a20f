import {parseRecord} from './parseRecord';
import {getRecoveryKey} from './recordKeys';

/** Reads and writes validated JSON records on an AsyncStorage-compatible `storage`. */
export function createRecordStorage(storage, defaultSettings) {
  async function writeRecords(records) {
    const entries = Object.entries(records);
    if (entries.length > 0) {
      await storage.multiSet(
        entries.map(([key, value]) => [key, JSON.stringify(value)]),
      );
    }
  }

  async function removeRecords(keys) {
    if (keys.length > 0) {
      await storage.multiRemove(keys);
    }
  }

  /** Stores the `recovery` copy of a damaged value, and only then replaces it with its intact part. */
  async function repairRecord({key, value}, recovery) {
    await writeRecords({[getRecoveryKey(recovery)]: recovery});
    await (value === undefined
      ? removeRecords([key])
      : writeRecords({[key]: value}));
  }

  /** Returns `{key, rawValue, value, damagedCount}` for each of `keys` that is stored. */
  async function readRecords(keys) {
    const entries = keys.length > 0 ? await storage.multiGet(keys) : [];
    return entries
      .filter(([, rawValue]) => rawValue !== null)
      .map(([key, rawValue]) => ({
        key,
        rawValue,
        ...parseRecord(key, rawValue, defaultSettings),
      }));
  }

  async function findKeys(prefix) {
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix));
  }

  return {findKeys, readRecords, repairRecord, writeRecords, removeRecords};
}
