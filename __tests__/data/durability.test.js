import fc from 'fast-check';

import {bookmarkAdded, quizFinished} from '../../data/store/actions';
import {reduceRecords} from '../../data/store/reduceRecords';
import {createMemoryStorage} from '../../dev/standIns/createMemoryStorage';
import storageFixture from '../fixtures/storage-v1.json';
import {readerActions} from '../support/actionArbitraries';
import {openLoadedStore, openStore} from '../support/openStore';
import {createBookmark, createSettings} from '../support/records';

const PROPERTY_OPTIONS = {seed: 5176, numRuns: 400};

/** Wraps `storage` so that each call rejects if `shouldFail(callIndex)`. */
function injectFailures(storage, shouldFail) {
  let callIndex = -1;
  const wrapMethod = (name) => async (argument) => {
    callIndex += 1;
    if (shouldFail(callIndex)) {
      throw new Error(`Injected failure of ${name} at call ${callIndex}`);
    }
    return storage[name](argument);
  };
  return Object.fromEntries(
    ['getAllKeys', 'multiGet', 'multiSet', 'multiRemove'].map((name) => [
      name,
      wrapMethod(name),
    ]),
  );
}

/** Runs `actions` and checks each key after a relaunch against the values that it may have. */
async function expectConfirmedSavesKept(actions, shouldFail) {
  const storage = createMemoryStorage(storageFixture);
  let expectedRecords = (await openLoadedStore(storage)).getState().records;
  const store = await openStore(injectFailures(storage, shouldFail));
  // The editor loads a section's notes before it allows an edit.
  const canEdit = await store.loadPrefixes(['reflection:', 'draft:']).then(
    () => true,
    () => false,
  );

  for (const action of canEdit ? actions : []) {
    const previousRecords = expectedRecords;
    const nextRecords = reduceRecords(previousRecords, action);
    const isConfirmed = await store.dispatch(action).then(
      () => true,
      () => false,
    );
    const {status, damagedKeys, records} = (
      await openLoadedStore(storage)
    ).getState();

    expect({status, damagedKeys}).toEqual({status: 'ready', damagedKeys: []});
    for (const key of Object.keys({
      ...previousRecords,
      ...nextRecords,
      ...records,
    })) {
      expect(
        isConfirmed
          ? [nextRecords[key]]
          : [previousRecords[key], nextRecords[key]],
      ).toContainEqual(records[key]);
    }
    expectedRecords = records;
  }
  expect((await openLoadedStore(storage)).getState().records).toEqual(
    expectedRecords,
  );
}

test('after a kill at any storage call, every confirmed save is there', async () => {
  const property = fc.asyncProperty(
    readerActions,
    fc.nat(50),
    (actions, killIndex) =>
      expectConfirmedSavesKept(actions, (callIndex) => callIndex >= killIndex),
  );
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('after failures at any storage calls, every confirmed save is there', async () => {
  const property = fc.asyncProperty(
    readerActions,
    fc.array(fc.nat(50), {maxLength: 8}),
    (actions, failureIndexes) =>
      expectConfirmedSavesKept(actions, (callIndex) =>
        failureIndexes.includes(callIndex),
      ),
  );
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('concurrent writes to one key are all kept', async () => {
  const storage = createMemoryStorage();
  const store = await openStore(storage);
  await Promise.all(
    [1, 2, 3].map((sectionId) =>
      store.dispatch(bookmarkAdded(createBookmark(sectionId))),
    ),
  );
  expect(JSON.parse(storage.items.get('bookmarks'))).toHaveLength(3);
});

test('a key that cannot be read is not overwritten', async () => {
  const storage = createMemoryStorage(storageFixture);
  const store = await openStore(storage);
  storage.failures.read = true;
  const attempt = {...storageFixture['quizAttempts:1'][0], id: 'new'};
  await expect(store.dispatch(quizFinished(attempt))).rejects.toThrow(
    'read failure',
  );
  expect(JSON.parse(storage.items.get('quizAttempts:1'))).toEqual(
    storageFixture['quizAttempts:1'],
  );
});

test('one damaged entry does not cost the rest of its list', async () => {
  const store = await openStore(
    createMemoryStorage({
      bookmarks: [createBookmark(1), null, {sectionId: 40}],
    }),
  );
  expect(store.getState().records.bookmarks).toEqual([createBookmark(1)]);
});

test('one damaged setting does not cost the others', async () => {
  const store = await openStore(
    createMemoryStorage({
      settings: createSettings({lang: 'th', textSizeStep: 9}),
    }),
  );
  expect(store.getState().records.settings).toEqual(
    createSettings({lang: 'th'}),
  );
});

test('a damaged value is not overwritten before it has a recovery copy', async () => {
  const storage = createMemoryStorage({bookmarks: '[{"id":'});
  storage.failures.write = true;
  const store = await openStore(storage);
  storage.failures.write = false;
  await store.dispatch(bookmarkAdded(createBookmark(1)));
  expect(
    [...storage.items.values()].map((value) => JSON.parse(value).rawValue),
  ).toContain('[{"id":');
});
