import { isDeepStrictEqual } from 'node:util';

import { getRecoveryDirectory } from '@/lib/backup/backupPaths';
import { loadBackupStatus } from '@/lib/backup/backupStatus';
import { createBackup } from '@/lib/backup/createBackup';
import { recoverFromBackup } from '@/lib/backup/recoverFromBackup';
import { restoreBackup } from '@/lib/backup/restoreBackup';
import { stageBackup } from '@/lib/backup/stageBackup';
import { deleteClient } from '@/lib/clients/clients';
import { addPhotos } from '@/lib/photos/addPhotos';
import { getRecordsDirectory } from '@/lib/storagePaths';
import { closeWorkspace, openWorkspace } from '@/lib/workspace';
import {
  addPractice,
  createPractice,
  dumpFiles,
  dumpRecords,
  exportArchive,
  listCachedFiles,
  pickArchive,
} from '@/tests/support/backups';
import { relaunch, runWithEachFault } from '@/tests/support/faults';
import { createJpegBytes } from '@/tests/support/records';
import { createWorkspace } from '@/tests/support/workspace';

async function createDevice() {
  const workspace = await createWorkspace();
  const [clientId] = await addPractice(workspace, ['Anna Schneider', 'Lea Brandt']);
  const oldRecords = await dumpRecords(workspace);
  await closeWorkspace(workspace);
  return { services: workspace.services, clientId, oldRecords };
}

function classifyRecords(records, oldRecords, isNew) {
  if (isDeepStrictEqual(records, oldRecords)) return 'old';
  return isNew(records) ? 'new' : 'mixed';
}

/** Fails for mixed data, and for an operation whose reported outcome contradicts the data. */
function expectAtomicRuns(runs) {
  const allowedStates = { resolved: ['new'], rejected: ['old'], killed: ['old', 'new'] };
  expect(runs.filter(({ outcome, state }) => !allowedStates[outcome].includes(state))).toEqual([]);
  // Faults fell on both sides of the commit point.
  expect(new Set(runs.map(({ state }) => state))).toEqual(new Set(['old', 'new']));
}

describe.each(['fail', 'kill'])('with a %s at each call in turn', (mode) => {
  test('a backup changes no record, and counts only once its archive is complete', async () => {
    const runs = await runWithEachFault(mode, {
      createDevice,
      async prepare(services) {
        const workspace = await openWorkspace(services);
        return () => createBackup(workspace);
      },
      async inspect({ services, oldRecords }) {
        const workspace = await relaunch(services);
        const { lastBackupAt } = await loadBackupStatus(workspace);
        const hasArchive = listCachedFiles(services).some((path) => path.endsWith('.zip'));
        if (!isDeepStrictEqual(await dumpRecords(workspace), oldRecords)) return { state: 'mixed' };
        if (lastBackupAt === null) return { state: 'old' };
        return { state: hasArchive ? 'new' : 'mixed' };
      },
    });

    expectAtomicRuns(runs);
  });

  test('a backup leaves no temporary file after the next launch', async () => {
    const runs = await runWithEachFault(mode, {
      createDevice,
      async prepare(services) {
        const workspace = await openWorkspace(services);
        return () => createBackup(workspace);
      },
      async inspect({ services }) {
        await relaunch(services);
        const { fileSystem } = services;
        const recordFiles = Object.keys(dumpFiles(fileSystem, getRecordsDirectory(fileSystem)));
        const paths = [...recordFiles, ...listCachedFiles(services)];
        return { leftovers: paths.filter((path) => !/^(photos|backups)\//.test(path)) };
      },
    });

    expect(runs).not.toEqual([]);
    expect(runs.filter(({ leftovers }) => leftovers.length > 0)).toEqual([]);
  });

  test('a restore leaves the data wholly old or wholly new', async () => {
    const source = await createPractice();
    const [archive, newRecords] = [await exportArchive(source), await dumpRecords(source)];

    const runs = await runWithEachFault(mode, {
      createDevice,
      async prepare(services, device) {
        const workspace = await openWorkspace(services);
        const document = await pickArchive(device.services, archive);
        return async () => restoreBackup(workspace, await stageBackup(services, document));
      },
      async inspect({ services, oldRecords }) {
        const records = await dumpRecords(await relaunch(services));
        const isNew = () => isDeepStrictEqual(records, newRecords);
        return { state: classifyRecords(records, oldRecords, isNew) };
      },
    });

    expectAtomicRuns(runs);
  });

  test('a recovery leaves the old data in place, or the new with the old set aside', async () => {
    const source = await createPractice();
    const [archive, newRecords] = [await exportArchive(source), await dumpRecords(source)];

    // The database is intact, as after a passing fault, so that the test can read either side.
    const runs = await runWithEachFault(mode, {
      createDevice,
      async prepare(services, device) {
        const document = await pickArchive(device.services, archive);
        return async () => {
          await recoverFromBackup(services, await stageBackup(services, document));
          // A failed launch shows the recovery screen again, which is not the recovery's outcome.
          await Promise.allSettled([openWorkspace(services)]);
        };
      },
      async inspect({ services, oldRecords }) {
        const records = await dumpRecords(await relaunch(services));
        const { fileSystem } = services;
        const keptFiles = Object.fromEntries(
          Object.entries(dumpFiles(fileSystem, getRecoveryDirectory(fileSystem))).map(
            ([path, content]) => [path.split('/').at(-1), content],
          ),
        );
        const { 'glowfile.db': keptDatabase, ...keptPhotos } = keptFiles;
        const isNew = () =>
          isDeepStrictEqual(records, newRecords) &&
          keptDatabase !== undefined &&
          isDeepStrictEqual(keptPhotos, oldRecords.photos);
        return { state: classifyRecords(records, oldRecords, isNew) };
      },
    });

    expectAtomicRuns(runs);
  });

  test('adding a photo leaves both its row and its file, or neither', async () => {
    const imageBytes = createJpegBytes('added');

    const runs = await runWithEachFault(mode, {
      createDevice,
      async prepare(services, { clientId, services: { photoPicker } }) {
        const workspace = await openWorkspace(services);
        photoPicker.nextImages = [imageBytes];
        const { uris } = await photoPicker.takePhoto();
        return async () => {
          const destination = { clientId, visitId: null, phase: 'other' };
          const { errors } = await addPhotos(workspace, destination, uris);
          if (errors.length > 0) throw errors[0];
        };
      },
      async inspect({ services, oldRecords }) {
        const isNew = ({ tables, photos }) =>
          tables.photos.length === 3 &&
          Object.keys(photos).length === 3 &&
          Object.values(photos).includes(Buffer.from(imageBytes).toString('hex'));
        const records = await dumpRecords(await relaunch(services));
        return { state: classifyRecords(records, oldRecords, isNew) };
      },
    });

    expectAtomicRuns(runs);
  });

  test('deleting a client removes all of her rows and photos, or none', async () => {
    const runs = await runWithEachFault(mode, {
      createDevice,
      async prepare(services, { clientId }) {
        const workspace = await openWorkspace(services);
        return () => deleteClient(workspace, clientId);
      },
      async inspect({ services, oldRecords }) {
        const tableNames = ['clients', 'allergies', 'visits', 'face_maps', 'face_marks', 'photos'];
        const isNew = ({ tables, photos }) =>
          tableNames.every((name) => tables[name].length === 1) && Object.keys(photos).length === 1;
        const records = await dumpRecords(await relaunch(services));
        return { state: classifyRecords(records, oldRecords, isNew) };
      },
    });

    expectAtomicRuns(runs);
  });
});
