import { eq } from 'drizzle-orm';

import { faceMaps, faceMarks, procedures } from '@/lib/database/schema';
import { loadVisit } from '@/lib/visits/visitDetails';
import {
  createVisit,
  deleteVisit,
  restoreVisitStatus,
  setVisitStatus,
  updateVisit,
  updateVisitNote,
} from '@/lib/visits/visits';
import { listPhotoFileNames, listPhotoRows } from '@/tests/support/photos';
import { addClient, addFaceMap, addPhoto, findProcedure } from '@/tests/support/records';
import { createWorkspace } from '@/tests/support/workspace';
import { toInstant } from '@/utils/localDate';

const MISSING_RECORD = { messageKey: 'errors.recordMissing' };

let workspace;
let values;
let visitId;

beforeEach(async () => {
  workspace = await createWorkspace({ now: '2027-01-12T08:00' });
  values = {
    clientId: await addClient(workspace),
    procedureId: (await findProcedure(workspace, 'Chemical peel')).id,
    startAt: '2027-01-12T10:00',
    durationMin: 45,
    priceMinor: 6000,
    reminderOffsetMin: 60,
    noteBefore: null,
    noteAfter: null,
  };
  visitId = await createVisit(workspace, values);
});

function changeProcedure(columns) {
  return workspace.database.orm
    .update(procedures)
    .set(columns)
    .where(eq(procedures.id, values.procedureId));
}

describe('createVisit', () => {
  test('stores a planned visit with the name of its procedure', async () => {
    expect(await loadVisit(workspace, visitId)).toMatchObject({
      ...values,
      status: 'planned',
      procedureNameSnapshot: 'Chemical peel',
    });
  });

  test.each(['clientId', 'procedureId'])('rejects a %s without a row', async (column) => {
    const result = createVisit(workspace, { ...values, [column]: 'missing' });
    await expect(result).rejects.toMatchObject(MISSING_RECORD);
  });
});

describe('updateVisit', () => {
  test('keeps the name snapshot of a renamed procedure', async () => {
    await changeProcedure({ name: 'Acid peel' });
    await updateVisit(workspace, visitId, { ...values, durationMin: 60 });
    expect((await loadVisit(workspace, visitId)).procedureNameSnapshot).toBe('Chemical peel');
  });

  test('takes the name of another procedure', async () => {
    const { id: procedureId } = await findProcedure(workspace, 'Mesotherapy');
    await updateVisit(workspace, visitId, { ...values, procedureId });
    expect((await loadVisit(workspace, visitId)).procedureNameSnapshot).toBe('Mesotherapy');
  });

  test('accepts a visit whose procedure is archived', async () => {
    await changeProcedure({ archived: true });
    await updateVisit(workspace, visitId, { ...values, priceMinor: 7000 });
    expect((await loadVisit(workspace, visitId)).priceMinor).toBe(7000);
  });

  test('keeps the status', async () => {
    await setVisitStatus(workspace, visitId, 'completed');
    await updateVisit(workspace, visitId, values);
    expect((await loadVisit(workspace, visitId)).status).toBe('completed');
  });

  test('moves only the photos of the visit to its new client', async () => {
    const visitPhotoId = await addPhoto(workspace, { clientId: values.clientId, visitId });
    const clientPhotoId = await addPhoto(workspace, { clientId: values.clientId });
    const clientId = await addClient(workspace, { fullName: 'Lea Brandt' });

    await updateVisit(workspace, visitId, { ...values, clientId });

    expect(await listPhotoRows(workspace)).toMatchObject([
      { id: visitPhotoId, clientId, visitId },
      { id: clientPhotoId, clientId: values.clientId },
    ]);
  });

  test('rejects a deleted visit', async () => {
    await expect(updateVisit(workspace, 'missing', values)).rejects.toMatchObject(MISSING_RECORD);
  });
});

describe('setVisitStatus', () => {
  const completedAt = toInstant('2027-01-12T08:00').toISOString();

  beforeEach(async () => {
    await setVisitStatus(workspace, visitId, 'completed');
    workspace.services.clock.setNow(toInstant('2027-01-12T09:00'));
  });

  test('records when the visit was completed', async () => {
    expect((await loadVisit(workspace, visitId)).completedAt).toBe(completedAt);
  });

  test('keeps that time when the visit is completed again', async () => {
    await setVisitStatus(workspace, visitId, 'completed');
    expect((await loadVisit(workspace, visitId)).completedAt).toBe(completedAt);
  });

  test.each(['planned', 'cancelled'])('clears that time for the status %s', async (status) => {
    await setVisitStatus(workspace, visitId, status);
    expect(await loadVisit(workspace, visitId)).toMatchObject({ status, completedAt: null });
  });

  test('is undone exactly by restoreVisitStatus', async () => {
    const previousColumns = await setVisitStatus(workspace, visitId, 'cancelled');
    await restoreVisitStatus(workspace, visitId, previousColumns);
    expect(await loadVisit(workspace, visitId)).toMatchObject({ status: 'completed', completedAt });
  });
});

describe('updateVisitNote', () => {
  test('changes only the given note', async () => {
    await updateVisitNote(workspace, visitId, 'noteBefore', 'Dry skin');
    await updateVisitNote(workspace, visitId, 'noteAfter', 'Redness');
    expect(await loadVisit(workspace, visitId)).toMatchObject({
      noteBefore: 'Dry skin',
      noteAfter: 'Redness',
    });
  });

  test('stores SQL syntax as text', async () => {
    const note = "'); drop table visits; -- 100%";
    await updateVisitNote(workspace, visitId, 'noteAfter', note);
    expect((await loadVisit(workspace, visitId)).noteAfter).toBe(note);
  });
});

describe('deleteVisit', () => {
  test('removes the face maps and their marks', async () => {
    await addFaceMap(workspace, { visitId });
    await deleteVisit(workspace, visitId);
    expect(await workspace.database.orm.$count(faceMaps)).toBe(0);
    expect(await workspace.database.orm.$count(faceMarks)).toBe(0);
  });

  test('keeps the photos on the client', async () => {
    const id = await addPhoto(workspace, { clientId: values.clientId, visitId, phase: 'after' });
    await deleteVisit(workspace, visitId);
    expect(await listPhotoRows(workspace)).toMatchObject([
      { id, clientId: values.clientId, visitId: null },
    ]);
    expect(listPhotoFileNames(workspace)).toEqual([`${id}.jpg`]);
  });
});
