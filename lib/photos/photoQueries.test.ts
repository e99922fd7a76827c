import {
  listClientPhotoGroups,
  listVisitOptions,
  listVisitPhotos,
} from '@/lib/photos/photoQueries';
import { listPlanSteps } from '@/tests/support/queryPlans';
import { addClient, addPhoto, addVisit } from '@/tests/support/records';
import { createWorkspace } from '@/tests/support/workspace';

let workspace;
let clientId;
let visitId;

beforeEach(async () => {
  workspace = await createWorkspace();
  clientId = await addClient(workspace);
  visitId = await addVisit(workspace, { clientId, procedureName: 'Chemical peel' });
});

test("a visit's photos are ordered by tag, then as they were added", async () => {
  const ids = [];
  for (const phase of ['other', 'after', 'before', 'after', 'before']) {
    ids.push(await addPhoto(workspace, { clientId, visitId, phase }));
  }

  const photos = await listVisitPhotos(workspace, visitId);

  expect(photos.map((photo) => ids.indexOf(photo.id))).toEqual([2, 4, 1, 3, 0]);
});

test('a photo takes the date and procedure of its visit, whenever it was added', async () => {
  await addPhoto(workspace, { clientId, visitId, takenAt: '2027-03-01T09:00:00.000Z' });

  expect(await listVisitPhotos(workspace, visitId)).toMatchObject([
    { dateTime: '2027-01-12T10:00', procedureName: 'Chemical peel' },
  ]);
});

test('groups are newest first, with photos without a visit between the visits', async () => {
  const olderVisitId = await addVisit(workspace, { clientId, startAt: '2026-11-02T10:00' });
  await addPhoto(workspace, { clientId, visitId: olderVisitId });
  await addPhoto(workspace, { clientId, visitId });
  await addPhoto(workspace, { clientId, takenAt: '2026-12-01T09:00:00.000Z' });

  const groups = await listClientPhotoGroups(workspace, clientId);

  expect(groups.map((group) => group.visitId)).toEqual([visitId, null, olderVisitId]);
});

test('photos without a visit are grouped by local day', async () => {
  for (const time of ['09:00', '22:30', '23:30']) {
    await addPhoto(workspace, { clientId, takenAt: `2026-12-01T${time}:00.000Z` });
  }

  const groups = await listClientPhotoGroups(workspace, clientId);

  expect(groups.map((group) => [group.key, group.photos.length])).toEqual([
    ['2026-12-02', 1],
    ['2026-12-01', 2],
  ]);
});

test("another client's photos are not listed", async () => {
  await addPhoto(workspace, { clientId: await addClient(workspace) });

  expect(await listClientPhotoGroups(workspace, clientId)).toEqual([]);
});

test("only the client's own visits are offered as destinations, newest first", async () => {
  const laterVisitId = await addVisit(workspace, { clientId, startAt: '2027-02-01T10:00' });
  await addVisit(workspace);

  expect(await listVisitOptions(workspace, clientId)).toMatchObject([
    { id: laterVisitId },
    { id: visitId },
  ]);
});

test.each([
  ['listVisitPhotos', listVisitPhotos],
  ['listClientPhotoGroups', listClientPhotoGroups],
  ['listVisitOptions', listVisitOptions],
])('%s scans no table', async (_name, listRecords) => {
  const steps = await listPlanSteps(workspace, () => listRecords(workspace, 'any-id'));

  expect(steps).toContainEqual(expect.stringContaining('SEARCH'));
  expect(steps).not.toContainEqual(expect.stringContaining('SCAN'));
});
