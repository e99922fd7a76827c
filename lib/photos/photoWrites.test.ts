import { AccessDeniedError } from '@/lib/access/access';
import { deletePhoto, movePhoto, retagPhoto } from '@/lib/photos/photoWrites';
import { listPhotoFileNames, listPhotoRows } from '@/tests/support/photos';
import { addClient, addPhoto, addVisit } from '@/tests/support/records';
import { createWorkspace, dumpTables, enterReadOnlyMode } from '@/tests/support/workspace';

const WRITES = [
  ['retagPhoto', (workspace, photoId) => retagPhoto(workspace, photoId, 'after')],
  ['movePhoto', (workspace, photoId) => movePhoto(workspace, photoId, null)],
  ['deletePhoto', deletePhoto],
];

let workspace;
let clientId;
let visitId;
let photoId;

beforeEach(async () => {
  workspace = await createWorkspace();
  clientId = await addClient(workspace);
  visitId = await addVisit(workspace, { clientId });
  photoId = await addPhoto(workspace, { clientId, visitId, phase: 'before' });
});

test('retagging changes only that photo', async () => {
  await addPhoto(workspace, { clientId, visitId, phase: 'before' });

  await retagPhoto(workspace, photoId, 'after');

  expect(await listPhotoRows(workspace)).toMatchObject([{ phase: 'after' }, { phase: 'before' }]);
});

test('a photo moves to another visit of its client and keeps its tag', async () => {
  const laterVisitId = await addVisit(workspace, { clientId, startAt: '2027-02-01T10:00' });

  await movePhoto(workspace, photoId, laterVisitId);

  expect(await listPhotoRows(workspace)).toMatchObject([
    { visitId: laterVisitId, phase: 'before' },
  ]);
});

test('a photo can leave its visit and stay with the client', async () => {
  await movePhoto(workspace, photoId, null);

  expect(await listPhotoRows(workspace)).toMatchObject([{ clientId, visitId: null }]);
});

test("a photo cannot move to another client's visit", async () => {
  const foreignVisitId = await addVisit(workspace);

  await expect(movePhoto(workspace, photoId, foreignVisitId)).rejects.toThrow(foreignVisitId);
  expect(await listPhotoRows(workspace)).toMatchObject([{ visitId }]);
});

test('deleting removes the row and the file of that photo only', async () => {
  const keptId = await addPhoto(workspace, { clientId });

  await deletePhoto(workspace, photoId);

  expect(await listPhotoRows(workspace)).toMatchObject([{ id: keptId }]);
  expect(listPhotoFileNames(workspace)).toEqual([`${keptId}.jpg`]);
});

test('deleting succeeds when the file cannot be removed', async () => {
  jest.spyOn(workspace.services.fileSystem, 'remove').mockRejectedValue(new Error('EBUSY'));

  await deletePhoto(workspace, photoId);

  expect(await listPhotoRows(workspace)).toEqual([]);
});

test.each(WRITES)('%s changes nothing in read-only mode', async (_name, write) => {
  await enterReadOnlyMode(workspace);
  const tables = await dumpTables(workspace);

  await expect(write(workspace, photoId)).rejects.toThrow(AccessDeniedError);
  expect(await dumpTables(workspace)).toEqual(tables);
  expect(listPhotoFileNames(workspace)).toEqual([`${photoId}.jpg`]);
});

test.each(WRITES)('%s reports a deleted photo', async (_name, write) => {
  await expect(write(workspace, 'deleted')).rejects.toMatchObject({
    messageKey: 'errors.recordMissing',
  });
});
