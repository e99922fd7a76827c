import { unzipSync } from 'fflate';

import { loadBackupStatus } from '@/lib/backup/backupStatus';
import { createBackup, shareBackup } from '@/lib/backup/createBackup';
import { FREE_SPACE_MARGIN_BYTES } from '@/lib/freeSpace';
import { createClient, deleteClient } from '@/lib/clients/clients';
import { SCHEMA_VERSION } from '@/lib/database/migrate';
import { getPhotoDirectory } from '@/lib/storagePaths';
import {
  addPractice,
  createPractice,
  damageIndex,
  dumpPhotos,
  dumpRecords,
  editArchive,
  exportArchive,
  getFailure,
  listCachedFiles,
  listPhotoEntries,
  readManifest,
  restoreArchive,
  setFreeBytes,
} from '@/tests/support/backups';
import { buildClientValues, createJpegBytes } from '@/tests/support/records';
import { createWorkspace, enterReadOnlyMode } from '@/tests/support/workspace';

/** Runs `task` with the archive's path after each zip call. */
function runAfterZip({ archiver }, task) {
  const { zipDirectory } = archiver;
  archiver.zipDirectory = async (sourceDirectory, archivePath) => {
    await zipDirectory(sourceDirectory, archivePath);
    await task(archivePath);
  };
}

async function removeFirstPhotoFile(services) {
  const [name] = Object.keys(dumpPhotos(services));
  await services.fileSystem.remove(`${getPhotoDirectory(services.fileSystem)}/${name}`);
}

test('the archive holds the database, the manifest and the photos', async () => {
  const workspace = await createPractice();

  const archive = await exportArchive(workspace);

  const photoPaths = Object.keys(dumpPhotos(workspace.services)).map((name) => `photos/${name}`);
  expect(Object.keys(unzipSync(archive)).sort()).toEqual(
    ['db.sqlite', 'manifest.json', 'photos/', ...photoPaths].sort(),
  );
});

test('the manifest has the version, the time and the counts', async () => {
  expect(readManifest(await exportArchive(await createPractice()))).toEqual({
    schemaVersion: SCHEMA_VERSION,
    createdAt: '2027-01-12T07:00:00.000Z',
    clientCount: 3,
    photoCount: 3,
  });
});

test('the shared file is a zip named after the local date', async () => {
  const workspace = await createWorkspace({ now: '2027-02-01T00:30' });

  await shareBackup(workspace, await createBackup(workspace));

  expect(workspace.services.sharing.sharedFiles).toMatchObject([
    { name: 'glowfile-backup-2027-02-01.zip', mimeType: 'application/zip' },
  ]);
});

test('records the time and size of the backup', async () => {
  const workspace = await createPractice();

  const archive = await exportArchive(workspace);

  expect(await loadBackupStatus(workspace)).toMatchObject({
    lastBackupAt: '2027-01-12T07:00:00.000Z',
    lastBackupBytes: archive.length,
  });
});

test('works in read-only mode', async () => {
  const workspace = await createPractice();
  await enterReadOnlyMode(workspace);

  expect(readManifest(await exportArchive(workspace)).clientCount).toBe(3);
});

test('a second backup on the same day leaves the first in place', async () => {
  const workspace = await createPractice();

  await createBackup(workspace);
  await createBackup(workspace);

  expect(listCachedFiles(workspace.services)).toHaveLength(2);
});

test('a client added just before the backup is restored', async () => {
  const [source, target] = [await createWorkspace(), await createWorkspace()];

  const [, archive] = await Promise.all([
    createClient(source, buildClientValues()),
    exportArchive(source),
  ]);
  await restoreArchive(target, archive);

  expect((await dumpRecords(target)).tables.clients).toHaveLength(1);
});

test('a file without a row stays out of the archive', async () => {
  const workspace = await createPractice();
  const { fileSystem } = workspace.services;
  await fileSystem.writeBytes(`${getPhotoDirectory(fileSystem)}/orphan.jpg`, createJpegBytes());

  expect(listPhotoEntries(await exportArchive(workspace))).not.toContain('photos/orphan.jpg');
});

test('a missing photo is reported', async () => {
  const workspace = await createPractice();
  await removeFirstPhotoFile(workspace.services);

  expect(await createBackup(workspace)).toMatchObject({
    counts: { photoCount: 2 },
    missingPhotoCount: 1,
  });
});

test('a backup with a missing photo restores', async () => {
  const [source, target] = [await createPractice(), await createWorkspace()];
  await removeFirstPhotoFile(source.services);

  await restoreArchive(target, await exportArchive(source));

  expect(await dumpRecords(target)).toEqual(await dumpRecords(source));
});

test('a client deleted during the backup is in it whole', async () => {
  const [source, target] = [await createWorkspace(), await createWorkspace()];
  const [clientId] = await addPractice(source);
  const expectedRecords = await dumpRecords(source);

  const [archive] = await Promise.all([exportArchive(source), deleteClient(source, clientId)]);
  await restoreArchive(target, archive);

  expect(await dumpRecords(target)).toEqual(expectedRecords);
});

test('earlier changes count as backed up', async () => {
  const workspace = await createWorkspace();
  await createClient(workspace, buildClientValues());

  await createBackup(workspace);

  expect((await loadBackupStatus(workspace)).firstChangeSinceBackupAt).toBeNull();
});

test('a change after the snapshot does not count as backed up', async () => {
  const workspace = await createWorkspace();
  runAfterZip(workspace.services, () => createClient(workspace, buildClientValues()));

  const { createdAt } = await createBackup(workspace);

  expect((await loadBackupStatus(workspace)).firstChangeSinceBackupAt).toBe(createdAt);
});

test.each([
  ['is empty', () => new Uint8Array()],
  ['is truncated', (archive) => archive.slice(0, archive.length / 2)],
  ['lacks the manifest', (archive) => editArchive(archive, { 'manifest.json': null })],
  ['lacks the database', (archive) => editArchive(archive, { 'db.sqlite': null })],
  ['lacks a photo', (archive) => editArchive(archive, { [listPhotoEntries(archive)[0]]: null })],
  [
    'has a short photo',
    (archive) => editArchive(archive, { [listPhotoEntries(archive)[0]]: Uint8Array.of(0xff) }),
  ],
])('a written archive that %s fails the backup and leaves no trace', async (_, damageArchive) => {
  const workspace = await createPractice();
  const { fileSystem } = workspace.services;
  runAfterZip(workspace.services, async (archivePath) => {
    const archive = await fileSystem.readBytes(archivePath);
    await fileSystem.remove(archivePath);
    await fileSystem.writeBytes(archivePath, damageArchive(archive));
  });

  expect(await getFailure(createBackup(workspace))).toMatchObject({ kind: 'unexpected' });
  expect((await loadBackupStatus(workspace)).lastBackupAt).toBeNull();
  expect(listCachedFiles(workspace.services)).toEqual([]);
});

test('a database that a restore would refuse fails the backup and leaves no trace', async () => {
  const workspace = await createPractice();
  await damageIndex(workspace);

  expect(await getFailure(createBackup(workspace))).toMatchObject({ kind: 'damagedRecords' });
  expect((await loadBackupStatus(workspace)).lastBackupAt).toBeNull();
  expect(listCachedFiles(workspace.services)).toEqual([]);
});

test('too little free space is refused before anything is written', async () => {
  const workspace = await createPractice();
  await setFreeBytes(workspace.services.fileSystem, FREE_SPACE_MARGIN_BYTES);
  const zipDirectory = jest.spyOn(workspace.services.archiver, 'zipDirectory');

  const failure = await getFailure(createBackup(workspace));

  expect(failure).toEqual({ kind: 'storageFull', missingBytes: expect.any(Number) });
  expect(zipDirectory).not.toHaveBeenCalled();
});

test('earlier archives make room for a new one', async () => {
  const workspace = await createPractice();
  const { fileSystem } = workspace.services;
  const { archivePath } = await createBackup(workspace);
  await fileSystem.writeBytes(`${archivePath}.large`, new Uint8Array(5_000_000));
  await setFreeBytes(fileSystem, FREE_SPACE_MARGIN_BYTES);

  const backup = await createBackup(workspace);

  expect(listCachedFiles(workspace.services)).toEqual([expect.stringContaining(backup.fileName)]);
});

test('a disk that fills while zipping is named although iOS gives no cause', async () => {
  const workspace = await createPractice();
  runAfterZip(workspace.services, async () => {
    await setFreeBytes(workspace.services.fileSystem, 0);
    throw new Error('unable to zip');
  });

  expect(await getFailure(createBackup(workspace))).toEqual({
    kind: 'storageFull',
    missingBytes: null,
  });
});
