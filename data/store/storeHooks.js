import {createContext, useContext, useEffect, useState} from 'react';
import {useSyncExternalStoreWithSelector} from 'use-sync-external-store/with-selector';

import {getKeyPrefix, selectByPrefix} from '../storage/recordKeys';

export const StoreContext = createContext(null);

function hasSameItems(first, second) {
  return (
    first.length === second.length &&
    first.every((item, index) => item === second[index])
  );
}

function subscribeToNothing() {
  return () => {};
}

export function useStore() {
  return useContext(StoreContext);
}

/** Re-renders only when the result of `select(state)` changes. */
export function useStoreState(select, isEqual) {
  const {subscribe, getState} = useStore();
  return useSyncExternalStoreWithSelector(
    subscribe,
    getState,
    null,
    select,
    isEqual,
  );
}

export function useRecord(key) {
  return useStoreState(({records}) => records[key]);
}

export function useSetting(field) {
  return useStoreState(({records}) => records.settings[field]);
}

/** The ids of the sections that were opened. Saving a position does not change the result. */
export function useOpenedSectionIds() {
  return useStoreState(
    ({records}) => records.progress.map(({sectionId}) => sectionId).sort(),
    hasSameItems,
  );
}

/**
 * Loads the records of `recordType`, optionally of one section only. `status` is
 * 'loading', 'ready' or 'failed'. While `isLive` is false, changes cause no render.
 */
export function useLazyRecords(recordType, {sectionId, isLive = true} = {}) {
  const store = useStore();
  const prefix = getKeyPrefix(recordType, sectionId);
  const [hasFailed, setHasFailed] = useState(false);
  const isLoaded = useStoreState(({loadedPrefixes}) =>
    loadedPrefixes.some((loadedPrefix) => prefix.startsWith(loadedPrefix)),
  );
  const values = useSyncExternalStoreWithSelector(
    isLive ? store.subscribe : subscribeToNothing,
    store.getState,
    null,
    ({records}) => selectByPrefix(records, prefix),
    hasSameItems,
  );

  useEffect(() => {
    if (!isLoaded && !hasFailed) {
      store.loadPrefixes([prefix]).catch(() => setHasFailed(true));
    }
  }, [store, prefix, isLoaded, hasFailed]);

  const pendingStatus = hasFailed ? 'failed' : 'loading';
  return {
    values,
    status: isLoaded ? 'ready' : pendingStatus,
    retry: () => setHasFailed(false),
  };
}

/** Loads reflections and their drafts; see `useLazyRecords`. */
export function useNotes(options) {
  const reflections = useLazyRecords('reflection', options);
  const drafts = useLazyRecords('draft', options);
  const statuses = [reflections.status, drafts.status];
  return {
    reflections: reflections.values,
    drafts: drafts.values,
    status: ['failed', 'loading', 'ready'].find((status) =>
      statuses.includes(status),
    ),
    retry() {
      reflections.retry();
      drafts.retry();
    },
  };
}
