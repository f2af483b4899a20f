import {screen} from '@testing-library/react-native';

import {createMemoryStorage} from '../../dev/standIns/createMemoryStorage';
import backupFixture from '../fixtures/backup-v1.json';
import storageFixture from '../fixtures/storage-v1.json';
import {getStoredValue, pressElements, renderApp} from '../support/renderApp';

const BACKUP_TEXT = JSON.stringify(backupFixture, null, 2);

async function pickBackup(text, {records, size = text.length} = {}) {
  const services = await renderApp({records});
  services.fileTransfer.pickFile.mockResolvedValue({
    size,
    readText: async () => text,
  });
  await pressElements('home.settings', 'settings.importBackup');
  return services;
}

const FRESH_KEYS = ['schemaVersion', 'settings'];

test('Export shares every stored record in the version 1 format', async () => {
  const {fileTransfer} = await renderApp({records: storageFixture});
  await pressElements('home.settings', 'settings.exportBackup');
  const [{name, text}] = fileTransfer.shareFile.mock.lastCall;
  expect(name).toBe('dewlight-backup-2026-03-10.json');
  expect(JSON.parse(text)).toEqual({
    ...backupFixture,
    exportedAt: expect.stringMatching(/^2026-03-10/),
  });
});

test('Export shares no partial file when storage cannot be read', async () => {
  const {fileTransfer, storage} = await renderApp({records: storageFixture});
  storage.failures.read = true;
  await pressElements('home.settings', 'settings.exportBackup');
  expect(screen.getByText(/backup could not be made/)).toBeOnTheScreen();
  expect(fileTransfer.shareFile).not.toHaveBeenCalled();
});

test('Export includes a damaged value whose copy could not be stored', async () => {
  const storage = createMemoryStorage({bookmarks: '[{"id":'});
  storage.failures.write = true;
  const {fileTransfer} = await renderApp({storage});
  await pressElements('popup.close', 'home.settings', 'settings.exportBackup');
  expect(
    JSON.parse(fileTransfer.shareFile.mock.lastCall[0].text).recoveries,
  ).toMatchObject([{rawValue: '[{"id":'}]);
});

test('Import shows what it found before it changes anything', async () => {
  const {storage} = await pickBackup(BACKUP_TEXT);
  expect(screen.getByTestId('backup.count.readLog')).toHaveTextContent(
    'Readings2',
  );
  expect([...storage.items.keys()]).toEqual(FRESH_KEYS);
});

test('the version 1 backup opens whole on a fresh install', async () => {
  const {storage} = await pickBackup(BACKUP_TEXT);
  await pressElements('popup.confirm');
  expect(storage.items).toEqual(createMemoryStorage(storageFixture).items);
  expect(screen.getByText('Backup imported')).toBeOnTheScreen();
});

test('Import keeps records that no screen has loaded yet', async () => {
  const services = await pickBackup(BACKUP_TEXT, {
    records: {
      'quizAttempts:1': [{...backupFixture.quizAttempts[0], id: 'local'}],
    },
  });
  await pressElements('popup.confirm');
  expect(getStoredValue(services, 'quizAttempts:1')).toHaveLength(2);
});

test('Import says how many damaged entries it leaves out', async () => {
  await pickBackup(
    JSON.stringify({...backupFixture, bookmarks: [{sectionId: 99}]}),
  );
  expect(
    screen.getByText('1 damaged entry in the file will be left out.'),
  ).toBeOnTheScreen();
});

test.each([
  ['truncated', BACKUP_TEXT.slice(0, 400), undefined, /incomplete or damaged/],
  ['foreign', '{"name": "shopping list"}', undefined, /not a Dewlight backup/],
  [
    'newer',
    JSON.stringify({...backupFixture, version: 2}),
    undefined,
    /newer version/,
  ],
  ['oversized', BACKUP_TEXT, 100 * 1024 * 1024 + 1, /larger than 100 MB/],
])('a %s file is refused with its cause', async (_, text, size, message) => {
  const {storage} = await pickBackup(text, {size});
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect([...storage.items.keys()]).toEqual(FRESH_KEYS);
});

test('cancelling the picker shows nothing', async () => {
  const {fileTransfer} = await renderApp();
  fileTransfer.pickFile.mockResolvedValue(null);
  await pressElements('home.settings', 'settings.importBackup');
  expect(screen.queryByTestId('popup')).toBeNull();
});
