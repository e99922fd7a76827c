import { listContents, unzip, zip } from 'react-native-zip-archive';

import { archiver } from '@/platform/native/archiver';

jest.mock('react-native-zip-archive', () => ({
  BEST_SPEED: jest.requireActual('react-native-zip-archive').BEST_SPEED,
  listContents: jest.fn(),
  unzip: jest.fn(),
  zip: jest.fn(),
}));

test('zips a directory by its path at the fastest level', async () => {
  await archiver.zipDirectory('/documents/records', '/cache/backup.zip');

  expect(zip).toHaveBeenCalledWith('/documents/records', '/cache/backup.zip', 1);
});

test('lists entries with their uncompressed sizes', async () => {
  jest.mocked(listContents).mockResolvedValue([
    { path: 'photos/', size: 0, compressedSize: 0, isDirectory: true, isEncrypted: false },
    { path: 'db.sqlite', size: 4096, compressedSize: 90, isDirectory: false, isEncrypted: false },
  ]);

  expect(await archiver.listEntries('/cache/backup.zip')).toEqual([
    { path: 'photos/', sizeBytes: 0, isDirectory: true },
    { path: 'db.sqlite', sizeBytes: 4096, isDirectory: false },
  ]);
});

test('extracts only the given entries', async () => {
  await archiver.extractEntries('/cache/backup.zip', '/cache/output', ['db.sqlite', 'photos']);

  expect(unzip).toHaveBeenCalledWith('/cache/backup.zip', '/cache/output', {
    entries: ['db.sqlite', 'photos'],
  });
});
