import uuid from 'react-native-uuid';

import {reduceRecords} from './reduceRecords';
import {createObservable} from '../../logic/async/createObservable';
import {createTaskQueue} from '../../logic/async/createTaskQueue';
import {createDefaultRecords} from '../storage/createDefaultRecords';
import {createRecordStorage} from '../storage/createRecordStorage';
import {
  getKeyPrefix,
  getRecoveryKey,
  LAUNCH_KEYS,
  SCHEMA_VERSION,
  selectByPrefix,
} from '../storage/recordKeys';

function diffRecords(previous, next) {
  return {
    changedRecords: Object.fromEntries(
      Object.entries(next).filter(([key, value]) => value !== previous[key]),
    ),
    removedKeys: Object.keys(previous).filter((key) => !(key in next)),
  };
}

/**
 * Holds the reader's records. The state shows only what storage has confirmed,
 * operations run one at a time, and no key is written before it has been read.
 *
 * `status` is 'loading', 'ready', 'readFailed' or 'newerVersion'.
 */
export function createStore(services) {
  const defaultRecords = createDefaultRecords(services);
  const storage = createRecordStorage(
    services.storage,
    defaultRecords.settings,
  );
  const enqueue = createTaskQueue();
  const writableKeys = new Set();
  const {getState, setState, subscribe} = createObservable({
    status: 'loading',
    records: defaultRecords,
    loadedPrefixes: [],
    damagedKeys: [],
  });

  function updateState(changes) {
    setState({...getState(), ...changes});
  }

  /** Returns the entry of the recovery copy, which a backup includes even if it could not be stored. */
  async function repairRecord(result) {
    const {key, rawValue} = result;
    const recovery = selectByPrefix(
      getState().records,
      getKeyPrefix('recovery'),
    ).find((other) => other.key === key && other.rawValue === rawValue) ?? {
      id: uuid.v4(),
      key,
      rawValue,
    };
    await storage
      .repairRecord(result, recovery)
      .catch(() => writableKeys.delete(key));
    return [getRecoveryKey(recovery), recovery];
  }

  /** Reads the `keys` not read before. A damaged key is writable only once it is repaired. */
  async function loadKeys(keys) {
    const unreadKeys = keys.filter((key) => !writableKeys.has(key));
    if (unreadKeys.length === 0) {
      return [];
    }
    const results = await storage.readRecords(unreadKeys);
    const damagedResults = results.filter((result) => result.damagedCount > 0);
    unreadKeys.forEach((key) => writableKeys.add(key));
    const recoveryEntries = [];
    for (const result of damagedResults) {
      recoveryEntries.push(await repairRecord(result));
    }

    const {records, damagedKeys} = getState();
    const intactEntries = results
      .filter(({value}) => value !== undefined)
      .map(({key, value}) => [key, value]);
    updateState({
      records: {
        ...records,
        ...Object.fromEntries([...intactEntries, ...recoveryEntries]),
      },
      damagedKeys: [...damagedKeys, ...damagedResults.map(({key}) => key)],
    });
    return results.map(({key}) => key);
  }

  async function loadLaunchRecords() {
    await loadKeys(['schemaVersion']);
    const {schemaVersion} = getState().records;
    if (schemaVersion > SCHEMA_VERSION) {
      return 'newerVersion';
    }
    const storedKeys = await loadKeys(LAUNCH_KEYS);
    const missingRecords = {
      ...(schemaVersion === undefined && {schemaVersion: SCHEMA_VERSION}),
      ...(!storedKeys.includes('settings') && {
        settings: defaultRecords.settings,
      }),
    };
    // Reading works without these defaults stored; the next launch writes them again.
    await storage.writeRecords(missingRecords).catch(() => {});
    return 'ready';
  }

  function getChanges(action) {
    const {records} = getState();
    return diffRecords(records, reduceRecords(records, action));
  }

  async function commitAction(action) {
    if (getState().status !== 'ready') {
      throw new Error(`Cannot write while status is "${getState().status}"`);
    }
    let changes = getChanges(action);
    const getTouchedKeys = () => [
      ...Object.keys(changes.changedRecords),
      ...changes.removedKeys,
    ];
    if ((await loadKeys(getTouchedKeys())).length > 0) {
      changes = getChanges(action);
    }
    const unrepairedKey = (await loadKeys(getTouchedKeys())).find(
      (key) => !writableKeys.has(key),
    );
    if (unrepairedKey) {
      throw new Error(
        `Key "${unrepairedKey}" is damaged and has no recovery copy`,
      );
    }

    // Writes precede removals, so a kill between them leaves a copy too many, not too few.
    const {changedRecords, removedKeys} = changes;
    await storage.writeRecords(changedRecords);
    const records = {...getState().records, ...changedRecords};
    try {
      await storage.removeRecords(removedKeys);
      removedKeys.forEach((key) => delete records[key]);
    } finally {
      updateState({records});
    }
  }

  async function loadPrefix(prefix) {
    await loadKeys(await storage.findKeys(prefix));
    const {loadedPrefixes} = getState();
    if (!loadedPrefixes.includes(prefix)) {
      updateState({loadedPrefixes: [...loadedPrefixes, prefix]});
    }
  }

  return {
    getState,
    subscribe,
    /** Reads the launch records and sets `status`. */
    open: () =>
      enqueue(async () => {
        const status = await loadLaunchRecords().catch(() => 'readFailed');
        updateState({status});
      }),
    /** Reads every record whose key starts with one of `prefixes`. */
    loadPrefixes: (prefixes) =>
      enqueue(async () => {
        for (const prefix of prefixes) {
          await loadPrefix(prefix);
        }
      }),
    /** Applies `action`. Resolves once the change is stored, and rejects if it is not. */
    dispatch: (action) => enqueue(() => commitAction(action)),
    acknowledgeDamage: () => updateState({damagedKeys: []}),
  };
}
