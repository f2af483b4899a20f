import {DEVICE} from './records';
import {BACKUP_KEY_PREFIXES} from '../../data/storage/backupFormat';
import {createStore} from '../../data/store/createStore';

/** Launches a store on `storage`, reading the launch records only. */
export async function openStore(storage) {
  const store = createStore({...DEVICE, storage});
  await store.open();
  return store;
}

/** Launches a store on `storage` and reads every record. */
export async function openLoadedStore(storage) {
  const store = await openStore(storage);
  await store.loadPrefixes(BACKUP_KEY_PREFIXES);
  return store;
}
