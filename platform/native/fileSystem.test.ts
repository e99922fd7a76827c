import * as RNFS from '@dr.pogodin/react-native-fs';

import { fileSystem } from '@/platform/native/fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  CachesDirectoryPath: '/cache',
  copyFile: jest.fn(),
  exists: jest.fn(),
  getFSInfo: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readDir: jest.fn(),
  readFile: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

test('excludes a directory from iCloud through mkdir', async () => {
  await fileSystem.excludeFromCloudBackup('/documents/records');

  expect(RNFS.mkdir).toHaveBeenCalledWith('/documents/records', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('lists names, kinds and sizes', async () => {
  RNFS.readDir.mockResolvedValue([{ name: 'a.jpg', size: 12, isDirectory: () => false }]);

  expect(await fileSystem.listDirectory('/photos')).toEqual([
    { name: 'a.jpg', isDirectory: false, sizeBytes: 12 },
  ]);
});

test('reads the size of a file', async () => {
  RNFS.stat.mockResolvedValue({ size: 5_000_000_000 });

  expect(await fileSystem.getFileSize('/cache/backup.zip')).toBe(5_000_000_000);
});

test('reports the free space of internal storage', async () => {
  RNFS.getFSInfo.mockResolvedValue({ freeSpace: 7, freeSpaceEx: 99 });

  expect(await fileSystem.getFreeBytes()).toBe(7);
});

test('moves by plain paths', async () => {
  await fileSystem.move('/cache/a 1', '/documents/b');

  expect(RNFS.moveFile).toHaveBeenCalledWith('/cache/a 1', '/documents/b');
});

test('does not unlink an absent path', async () => {
  RNFS.exists.mockResolvedValue(false);

  await fileSystem.remove('/cache/absent');

  expect(RNFS.unlink).not.toHaveBeenCalled();
});

test('rejects when a path survives unlink, which Android does not report', async () => {
  RNFS.exists.mockResolvedValue(true);

  await expect(fileSystem.remove('/cache/locked')).rejects.toThrow('/cache/locked');
});

test('decodes bytes from base64', async () => {
  RNFS.readFile.mockResolvedValue('AP+A');

  expect([...(await fileSystem.readBytes('/cache/a.csv'))]).toEqual([0, 255, 128]);
  expect(RNFS.readFile).toHaveBeenCalledWith('/cache/a.csv', 'base64');
});

test('writes text as UTF-8', async () => {
  await fileSystem.writeText('/cache/a.csv', 'Ірина');

  expect(RNFS.writeFile).toHaveBeenCalledWith('/cache/a.csv', 'Ірина', 'utf8');
});

test.each([
  ['decodes a file URI', 'file:///cache/kopia%20100%25.zip', '/cache/kopia 100%.zip'],
  ['leaves a content URI encoded', 'content://documents/a%3Ab', 'content://documents/a%3Ab'],
])('copying %s', async (_, uri, expectedSource) => {
  await fileSystem.copyFromUri(uri, '/cache/backup.zip');

  expect(RNFS.copyFile).toHaveBeenCalledWith(expectedSource, '/cache/backup.zip');
});

test('releasing a file URI removes the picker’s copy', async () => {
  RNFS.exists.mockResolvedValueOnce(true).mockResolvedValueOnce(false);

  await fileSystem.releaseUri('file:///cache/my%20backup.zip');

  expect(RNFS.unlink).toHaveBeenCalledWith('/cache/my backup.zip');
});

test('releasing a content URI leaves the user’s document alone', async () => {
  RNFS.exists.mockResolvedValue(true);

  await fileSystem.releaseUri('content://documents/backup');

  expect(RNFS.unlink).not.toHaveBeenCalled();
});

test('percent-encodes a path as a URI', () => {
  expect(fileSystem.toUri('/my documents/#1.jpg')).toBe('file:///my%20documents/%231.jpg');
});
