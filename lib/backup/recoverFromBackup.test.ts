import { createNodeServices } from '@/dev/standIns/nodeServices';
import { loadAccess } from '@/lib/access/access';
import { getRecoveryDirectory } from '@/lib/backup/backupPaths';
import { getRecoveryImpact, recoverFromBackup } from '@/lib/backup/recoverFromBackup';
import { getRecordsDirectory } from '@/lib/storagePaths';
import { closeWorkspace } from '@/lib/workspace';
import {
  createPractice,
  dumpFiles,
  dumpPhotos,
  dumpRecords,
  encodeText,
  exportArchive,
  stageArchive,
} from '@/tests/support/backups';
import { relaunch } from '@/tests/support/faults';

const DAMAGED_BYTES = encodeText('damaged'.repeat(1000));

async function createDamagedDevice() {
  const workspace = await createPractice(['Lea Brandt']);
  await closeWorkspace(workspace);
  workspace.services.databaseDriver.replaceMain(DAMAGED_BYTES);
  return workspace.services;
}

async function recoverFrom(services, source) {
  await recoverFromBackup(services, await stageArchive(services, await exportArchive(source)));
}

test('the next launch opens the records of the backup', async () => {
  const [services, source] = [await createDamagedDevice(), await createPractice()];

  await recoverFrom(services, source);

  expect(await dumpRecords(await relaunch(services))).toEqual(await dumpRecords(source));
});

test('the damaged database is kept together with its photos', async () => {
  const services = await createDamagedDevice();
  const { fileSystem } = services;
  const [[photoName, photoContent]] = Object.entries(dumpPhotos(services));

  await recoverFrom(services, await createPractice());
  await relaunch(services);

  const [{ name }] = await fileSystem.listDirectory(getRecoveryDirectory(fileSystem));
  expect(dumpFiles(fileSystem, `${getRecoveryDirectory(fileSystem)}/${name}`)).toEqual({
    'glowfile.db': Buffer.from(DAMAGED_BYTES).toString('hex'),
    [`photos/${photoName}`]: photoContent,
  });
});

test('a bad file leaves the damaged database in place', async () => {
  const services = await createDamagedDevice();

  await expect(stageArchive(services, encodeText('not a zip file'))).rejects.toThrow();

  expect(services.databaseDriver.exportMain()).toEqual(DAMAGED_BYTES);
});

test('both the kept and the restored files are excluded from cloud backup', async () => {
  const services = await createNodeServices();
  const { fileSystem } = services;

  await recoverFrom(services, await createPractice());
  await relaunch(services);

  expect(fileSystem.cloudExcludedPaths).toEqual(
    new Set([getRecoveryDirectory(fileSystem), getRecordsDirectory(fileSystem)]),
  );
});

test('a second recovery before the next launch takes precedence', async () => {
  const [services, source] = [
    await createDamagedDevice(),
    await createPractice(['Anna Schneider']),
  ];

  await recoverFrom(services, await createPractice());
  await recoverFrom(services, source);

  expect(await dumpRecords(await relaunch(services))).toEqual(await dumpRecords(source));
});

test('a backup grants neither its subscription nor a new trial', async () => {
  const services = await createDamagedDevice();

  await recoverFrom(services, await createPractice(undefined, { now: '2026-12-01T08:00' }));

  const { database } = await relaunch(services);
  expect(await loadAccess(database.orm, services.clock.getNow())).toEqual({ mode: 'readOnly' });
});

test('the confirmation predicts read-only mode for an ended trial', async () => {
  const services = await createDamagedDevice();
  const archive = await exportArchive(await createPractice(undefined, { now: '2026-12-01T08:00' }));

  expect(getRecoveryImpact(services, await stageArchive(services, archive))).toEqual({
    deviceCounts: null,
    isReadOnlyAfterwards: true,
  });
});
