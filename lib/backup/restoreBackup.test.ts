import fc from 'fast-check';

import { createMemoryFileSystem } from '@/dev/standIns/memoryFileSystem';
import { loadBackupStatus } from '@/lib/backup/backupStatus';
import { restoreBackup } from '@/lib/backup/restoreBackup';
import { faceMarks, photos } from '@/lib/database/schema';
import { getRecordsDirectory, resolvePhotoPath } from '@/lib/storagePaths';
import { CHANGE_TOPICS } from '@/lib/workspace';
import {
  addPractice,
  createPractice,
  dumpPhotos,
  dumpRecords,
  exportArchive,
  getFailure,
  listCachedFiles,
  restoreArchive,
  setFreeBytes,
  stageArchive,
} from '@/tests/support/backups';
import { relaunch } from '@/tests/support/faults';
import { addFaceMap, addVisit } from '@/tests/support/records';
import { createWorkspace } from '@/tests/support/workspace';

async function readPhotoFiles({ database, services: { fileSystem } }) {
  const rows = await database.orm.select().from(photos).orderBy(photos.id);
  return Promise.all(
    rows.map((row) => fileSystem.readBytes(resolvePhotoPath(fileSystem, row.filePath))),
  );
}

describe('records', () => {
  test('replace every table and photo of the device', async () => {
    const source = await createPractice(undefined, { locale: { languageCodes: ['uk'] } });
    const target = await createPractice(['Lea Brandt']);

    await restoreArchive(target, await exportArchive(source));

    expect(await dumpRecords(target)).toEqual(await dumpRecords(source));
  });

  test('return to an earlier state of the same device', async () => {
    const workspace = await createPractice();
    const [archive, expectedRecords] = [
      await exportArchive(workspace),
      await dumpRecords(workspace),
    ];
    await addPractice(workspace, ['Lea Brandt']);

    await restoreArchive(workspace, archive);

    expect(await dumpRecords(workspace)).toEqual(expectedRecords);
  });

  test('keep any text and any coordinate exactly', async () => {
    const markArbitrary = fc.record({
      x: fc.double({ min: 0, max: 1, noNaN: true }),
      note: fc.string({ unit: 'grapheme' }).filter((text) => !text.includes('\0')),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(markArbitrary), async (marks) => {
        const [source, target] = [await createWorkspace(), await createWorkspace()];
        await addFaceMap(source, { visitId: await addVisit(source), marks });

        await restoreArchive(target, await exportArchive(source));

        expect(await dumpRecords(target)).toEqual(await dumpRecords(source));
      }),
      { seed: 5, numRuns: 10 },
    );
  });

  test('of a long table are copied in bounded batches', async () => {
    const [source, target] = [await createWorkspace(), await createWorkspace()];
    await addFaceMap(source, { visitId: await addVisit(source), marks: Array(3000).fill({}) });

    await restoreArchive(target, await exportArchive(source));

    const { statements } = target.services.databaseDriver;
    expect(await target.database.orm.$count(faceMarks)).toBe(3000);
    expect(Math.max(...statements.map(({ parameters }) => parameters.length))).toBeLessThanOrEqual(
      8000,
    );
  });

  test('are announced on every topic', async () => {
    const workspace = await createWorkspace();
    const listener = jest.fn();
    workspace.changes.subscribe(listener);

    await restoreArchive(workspace, await exportArchive(await createPractice()));

    expect(listener.mock.calls).toEqual([[CHANGE_TOPICS]]);
  });

  test('count as backed up at the date of the backup', async () => {
    const archive = await exportArchive(await createWorkspace({ now: '2027-01-05T08:00' }));
    const workspace = await createWorkspace();

    await restoreArchive(workspace, archive);

    expect(await loadBackupStatus(workspace)).toMatchObject({
      lastBackupAt: '2027-01-05T07:00:00.000Z',
      lastBackupBytes: archive.length,
      firstChangeSinceBackupAt: null,
    });
  });
});

describe('files', () => {
  test('a damaged photo on the device is replaced by the backup’s copy', async () => {
    const workspace = await createPractice();
    const { fileSystem } = workspace.services;
    const [archive, expectedFiles] = [
      await exportArchive(workspace),
      await readPhotoFiles(workspace),
    ];
    const [{ filePath }] = await workspace.database.orm.select().from(photos);
    await fileSystem.remove(resolvePhotoPath(fileSystem, filePath));
    await fileSystem.writeBytes(resolvePhotoPath(fileSystem, filePath), new Uint8Array());

    await restoreArchive(workspace, archive);

    expect(await readPhotoFiles(workspace)).toEqual(expectedFiles);
  });

  test('staging is removed after a restore', async () => {
    const workspace = await createWorkspace();

    await restoreArchive(workspace, await exportArchive(await createPractice()));

    expect(listCachedFiles(workspace.services)).toEqual([]);
  });

  test('restored photos are excluded from cloud backup', async () => {
    const workspace = await createWorkspace();
    const { fileSystem } = workspace.services;

    await restoreArchive(workspace, await exportArchive(await createPractice()));

    expect(fileSystem.cloudExcludedPaths).toContain(getRecordsDirectory(fileSystem));
  });

  test('a full disk at the second photo removes the first again', async () => {
    const workspace = await createPractice(['Lea Brandt']);
    const { fileSystem } = workspace.services;
    const expectedPhotos = dumpPhotos(workspace.services);
    const staged = await stageArchive(
      workspace.services,
      await exportArchive(await createPractice()),
    );
    const { move } = fileSystem;
    jest
      .spyOn(fileSystem, 'move')
      .mockImplementationOnce(move)
      .mockRejectedValueOnce(new Error('ENOSPC'));

    const failure = await getFailure(restoreBackup(workspace, staged));

    expect(failure).toEqual({ kind: 'storageFull', missingBytes: null });
    expect(dumpPhotos(workspace.services)).toEqual(expectedPhotos);
  });

  test('too little space for the transaction is refused', async () => {
    const workspace = await createWorkspace();
    const staged = await stageArchive(
      workspace.services,
      await exportArchive(await createPractice()),
    );
    await setFreeBytes(workspace.services.fileSystem, 0);

    expect(await getFailure(restoreBackup(workspace, staged))).toEqual({
      kind: 'storageFull',
      missingBytes: expect.any(Number),
    });
  });

  test('every photo opens after the document directory’s path changes', async () => {
    const workspace = await createWorkspace();
    await restoreArchive(workspace, await exportArchive(await createPractice()));
    const expectedFiles = await readPhotoFiles(workspace);
    const entries = new Map(
      [...workspace.services.fileSystem.entries].map(([path, content]) => [
        path.replace('/container', '/moved'),
        content,
      ]),
    );
    const fileSystem = createMemoryFileSystem({ entries, containerPath: '/moved' });

    const movedWorkspace = await relaunch({ ...workspace.services, fileSystem });

    expect(await readPhotoFiles(movedWorkspace)).toEqual(expectedFiles);
  });
});
