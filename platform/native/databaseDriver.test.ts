import * as RNFS from '@dr.pogodin/react-native-fs';
import { openDatabaseAsync } from 'expo-sqlite';

import { databaseDriver } from '@/platform/native/databaseDriver';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

test('opens the main database on a connection of its own', async () => {
  await databaseDriver.openMain();

  expect(openDatabaseAsync).toHaveBeenCalledWith('glowfile.db', { useNewConnection: true });
});

test('excludes the database directory from iCloud', async () => {
  await databaseDriver.openMain();

  expect(RNFS.mkdir).toHaveBeenCalledWith('/documents/SQLite', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('opens a staged file by name and directory', async () => {
  await databaseDriver.openFile('/cache/restore/db.sqlite');

  expect(openDatabaseAsync).toHaveBeenCalledWith(
    'db.sqlite',
    { useNewConnection: true },
    '/cache/restore',
  );
});

test('moves the main database aside with the journal files that exist', async () => {
  RNFS.exists.mockImplementation(async (path) => /\.db(-journal)?$/.test(path));

  await databaseDriver.moveMainAside('/documents/recovery');

  expect(RNFS.moveFile.mock.calls).toEqual([
    ['/documents/SQLite/glowfile.db', '/documents/recovery/glowfile.db'],
    ['/documents/SQLite/glowfile.db-journal', '/documents/recovery/glowfile.db-journal'],
  ]);
});

test('installs a file as the main database by renaming it', async () => {
  await databaseDriver.installMain('/documents/recovery/db.sqlite');

  expect(RNFS.moveFile).toHaveBeenCalledWith(
    '/documents/recovery/db.sqlite',
    '/documents/SQLite/glowfile.db',
  );
});
