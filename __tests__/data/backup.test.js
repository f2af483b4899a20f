import fc from 'fast-check';

import {createBackup, parseBackup} from '../../data/storage/backupFormat';
import {createDefaultRecords} from '../../data/storage/createDefaultRecords';
import {mergeBackup} from '../../data/storage/mergeBackup';
import {selectByPrefix} from '../../data/storage/recordKeys';
import {backupImported} from '../../data/store/actions';
import {reduceRecords} from '../../data/store/reduceRecords';
import {createMemoryStorage} from '../../dev/standIns/createMemoryStorage';
import backupFixture from '../fixtures/backup-v1.json';
import {readerActions} from '../support/actionArbitraries';
import {openLoadedStore} from '../support/openStore';
import {
  createBookmark,
  createReadLog,
  DEVICE,
  indexReflections,
  NOW,
} from '../support/records';

const PROPERTY_OPTIONS = {seed: 5176, numRuns: 300};
const FRESH_RECORDS = createDefaultRecords(DEVICE);
const BACKUP_TEXT = JSON.stringify(backupFixture, null, 2);
const BACKUP = parseBackup(BACKUP_TEXT);

const anyRecords = readerActions.map((actions) =>
  actions.reduce(reduceRecords, FRESH_RECORDS),
);
const exportAndParse = (records) =>
  parseBackup(JSON.stringify(createBackup(records, NOW)));
const mergeInto = (records) =>
  mergeBackup({...FRESH_RECORDS, ...records}, BACKUP);

test('export then import restores any state on a fresh install', async () => {
  const property = fc.asyncProperty(anyRecords, async (records) => {
    const storage = createMemoryStorage();
    await (
      await openLoadedStore(storage)
    ).dispatch(backupImported(exportAndParse(records)));
    expect((await openLoadedStore(storage)).getState().records).toEqual({
      schemaVersion: 1,
      ...records,
    });
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('importing twice changes nothing', () => {
  const property = fc.property(
    anyRecords,
    anyRecords.map(exportAndParse),
    (records, backup) => {
      const mergedRecords = mergeBackup(records, backup);
      expect(mergeBackup(mergedRecords, backup)).toEqual(mergedRecords);
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('importing deletes nothing', () => {
  const property = fc.property(
    anyRecords,
    anyRecords.map(exportAndParse),
    (records, backup) => {
      const before = createBackup(records, NOW);
      const after = createBackup(mergeBackup(records, backup), NOW);
      for (const field of [
        'bookmarks',
        'readLog',
        'quizAttempts',
        'reflections',
        'drafts',
      ]) {
        expect(after[field]).toEqual(expect.arrayContaining(before[field]));
      }
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

describe('merging', () => {
  const [reflection] = BACKUP.reflections;
  const getReflectionTexts = (records) =>
    selectByPrefix(records, 'reflection:').map(({text}) => text);

  test('joins log entries by section and date, in time order', () => {
    const {readLog} = mergeInto({
      readLog: [
        ...createReadLog([1], '2026-03-01'),
        ...createReadLog([3], '2026-03-05'),
      ],
    });
    expect(readLog.map(({sectionId}) => sectionId)).toEqual([1, 2, 3]);
  });

  test('joins bookmarks by section', () => {
    expect(mergeInto({bookmarks: [createBookmark(14)]}).bookmarks).toEqual([
      createBookmark(14),
    ]);
  });

  test('skips a reflection whose question already has its text', () => {
    expect(
      getReflectionTexts(
        mergeInto(indexReflections({...reflection, id: 'local'})),
      ),
    ).toEqual([reflection.text]);
  });

  test('keeps both versions of a reflection edited on each phone', () => {
    const records = mergeInto(
      indexReflections({...reflection, text: 'Edited here'}),
    );
    expect(getReflectionTexts(records)).toEqual([
      'Edited here',
      reflection.text,
    ]);
  });

  test('does not attach an old draft to the reflection that it became', () => {
    const [draft] = BACKUP.drafts;
    const records = mergeInto(
      indexReflections({
        ...draft,
        text: 'The finished thought',
        createdAt: NOW,
      }),
    );
    expect(selectByPrefix(records, 'draft:')).toEqual([
      {...draft, id: expect.not.stringMatching(draft.id)},
    ]);
  });

  test('keeps the settings and positions of a device with a reading history', () => {
    expect(mergeInto({readLog: createReadLog([9])})).toMatchObject({
      settings: FRESH_RECORDS.settings,
      progress: [],
    });
  });
});

describe('parsing', () => {
  const reverseKeys = (_, value) =>
    value?.constructor === Object
      ? Object.fromEntries(Object.entries(value).reverse())
      : value;

  test.each([
    ['a byte-order mark', `\ufeff${BACKUP_TEXT}`],
    ['CRLF line endings', `${BACKUP_TEXT}\n`.replaceAll('\n', '\r\n')],
    ['tab indentation', JSON.stringify(backupFixture, null, '\t')],
    ['another key order', JSON.stringify(backupFixture, reverseKeys)],
  ])('a file with %s reads the same', (_, text) => {
    expect(parseBackup(text)).toEqual(BACKUP);
  });

  test.each([
    ['a date that does not exist', {createdAt: '2026-02-31T08:00:00Z'}],
    ['an hour that does not exist', {updatedAt: '2026-02-01T29:00:00Z'}],
    ['text too large for one stored value', {text: 'a'.repeat(3_000_000)}],
  ])('a reflection with %s is counted as damaged', (_, changes) => {
    const text = JSON.stringify({
      ...backupFixture,
      reflections: [{...backupFixture.reflections[0], ...changes}],
    });
    expect(parseBackup(text)).toMatchObject({reflections: [], damagedCount: 1});
  });

  test('a file cut at any length is reported as truncated', () => {
    for (let length = 0; length < BACKUP_TEXT.length; length += 1) {
      expect(() => parseBackup(BACKUP_TEXT.slice(0, length))).toThrow(
        expect.objectContaining({reason: 'truncated'}),
      );
    }
  });

  test.each(['null', '[]', '42', 'Dear diary', '{\\rtf1 text}', '\u0089PNG'])(
    '%j is reported as foreign',
    (text) => {
      expect(() => parseBackup(text)).toThrow(
        expect.objectContaining({reason: 'foreign'}),
      );
    },
  );
});
