import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { AccessDeniedError } from '@/lib/access/access';
import { createBackup } from '@/lib/backup/createBackup';
import { importClients } from '@/lib/clientImport/importClients';
import { createClient, deleteClient, updateClient } from '@/lib/clients/clients';
import { saveFaceMaps } from '@/lib/faceMaps/faceMaps';
import { addPhotos } from '@/lib/photos/addPhotos';
import { deletePhoto, movePhoto, retagPhoto } from '@/lib/photos/photoWrites';
import {
  archiveProcedure,
  createProcedure,
  deleteProcedure,
  unarchiveProcedure,
  updateProcedure,
} from '@/lib/procedures/procedures';
import { loadSettings, updateAppearance, updatePracticeSettings } from '@/lib/settings/settings';
import {
  createVisit,
  deleteVisit,
  restoreVisitStatus,
  setVisitStatus,
  updateVisit,
  updateVisitNote,
} from '@/lib/visits/visits';
import { exportArchive, restoreArchive } from '@/tests/support/backups';
import {
  addClient,
  addFaceMap,
  addPhoto,
  addVisit,
  buildClientValues,
  createJpegBytes,
  findProcedure,
} from '@/tests/support/records';
import { createWorkspace, dumpTables, enterReadOnlyMode } from '@/tests/support/workspace';

const CLIENT_VALUES = buildClientValues({ fullName: 'Anna Schneider' });
const PROCEDURE_VALUES = { name: 'Gua sha', durationMin: 30, priceMinor: 4000, repeatDays: null };

let workspace;
let clientId;
let visitId;
let photoId;
let unusedProcedureId;
let archivedProcedureId;
let visitValues;
let archive;

beforeEach(async () => {
  workspace = await createWorkspace();
  clientId = await addClient(workspace);
  archive = await exportArchive(workspace);
  visitId = await addVisit(workspace, { clientId });
  await addFaceMap(workspace, { visitId });
  photoId = await addPhoto(workspace, { clientId, visitId });
  unusedProcedureId = await createProcedure(workspace, { ...PROCEDURE_VALUES, name: 'Unused' });
  archivedProcedureId = await createProcedure(workspace, { ...PROCEDURE_VALUES, name: 'Archived' });
  await archiveProcedure(workspace, archivedProcedureId);
  const procedureId = (await findProcedure(workspace)).id;
  visitValues = {
    clientId,
    procedureId,
    startAt: '2027-03-01T10:00',
    durationMin: 30,
    priceMinor: 1,
  };
});

async function addPickedPhoto() {
  const { photoPicker } = workspace.services;
  photoPicker.nextImages = [createJpegBytes()];
  const { uris } = await photoPicker.takePhoto();
  return addPhotos(workspace, { clientId, visitId, phase: 'after' }, uris);
}

/** One entry for each `writeRecords` call in lib/. */
const WRITES = {
  createClient: () => createClient(workspace, CLIENT_VALUES),
  updateClient: () => updateClient(workspace, clientId, CLIENT_VALUES),
  deleteClient: () => deleteClient(workspace, clientId),
  importClients: () => importClients(workspace, [CLIENT_VALUES]),
  createVisit: () => createVisit(workspace, visitValues),
  updateVisit: () => updateVisit(workspace, visitId, visitValues),
  setVisitStatus: () => setVisitStatus(workspace, visitId, 'completed'),
  restoreVisitStatus: () =>
    restoreVisitStatus(workspace, visitId, { status: 'cancelled', completedAt: null }),
  updateVisitNote: () => updateVisitNote(workspace, visitId, 'noteAfter', 'Mild redness'),
  deleteVisit: () => deleteVisit(workspace, visitId),
  saveFaceMaps: () => saveFaceMaps(workspace, visitId, { before: [], after: [] }),
  addPhotos: addPickedPhoto,
  retagPhoto: () => retagPhoto(workspace, photoId, 'before'),
  movePhoto: () => movePhoto(workspace, photoId, null),
  deletePhoto: () => deletePhoto(workspace, photoId),
  createProcedure: () => createProcedure(workspace, PROCEDURE_VALUES),
  updateProcedure: () => updateProcedure(workspace, unusedProcedureId, PROCEDURE_VALUES),
  archiveProcedure: () => archiveProcedure(workspace, unusedProcedureId),
  unarchiveProcedure: () => unarchiveProcedure(workspace, archivedProcedureId),
  deleteProcedure: () => deleteProcedure(workspace, unusedProcedureId),
  updatePracticeSettings: () => updatePracticeSettings(workspace, { currency: 'PLN' }),
  restoreBackup: () => restoreArchive(workspace, archive),
};

async function dumpStorage() {
  const entries = [...workspace.services.fileSystem.entries];
  const files = Object.fromEntries(entries.filter(([, content]) => content !== null));
  return { tables: await dumpTables(workspace), files };
}

describe.each(Object.keys(WRITES))('%s', (name) => {
  test('changes the storage in full mode', async () => {
    const storage = await dumpStorage();

    await WRITES[name]();

    expect(await dumpStorage()).not.toEqual(storage);
  });

  test('is refused in read-only mode, and changes no row and no file', async () => {
    await enterReadOnlyMode(workspace);
    const storage = await dumpStorage();

    await expect(WRITES[name]()).rejects.toEqual(new AccessDeniedError('readOnly'));

    expect(await dumpStorage()).toEqual(storage);
  });
});

test('the table has an entry for every writeRecords call in lib/', () => {
  const libDirectory = join(__dirname, '..');
  const callCount = readdirSync(libDirectory, { recursive: true })
    .filter((path) => path.endsWith('.ts') && !path.endsWith('.test.ts'))
    .flatMap(
      (path) => readFileSync(join(libDirectory, path), 'utf8').match(/writeRecords\(/g) ?? [],
    ).length;

  expect(Object.keys(WRITES)).toHaveLength(callCount);
});

describe('read-only mode permits', () => {
  test('another language and theme', async () => {
    await enterReadOnlyMode(workspace);

    await updateAppearance(workspace, { language: 'pl', theme: 'rose' });

    expect(await loadSettings(workspace)).toMatchObject({ language: 'pl', theme: 'rose' });
  });

  test('a backup', async () => {
    await enterReadOnlyMode(workspace);

    expect((await createBackup(workspace)).counts).toMatchObject({ clientCount: 1, visitCount: 1 });
  });
});
