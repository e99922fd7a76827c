import { loadLotVisits } from '@/lib/clients/lotSearch';
import { addClient, addFaceMap, addVisit } from '@/tests/support/records';
import { createWorkspace } from '@/tests/support/workspace';

const MARK = { lotNumber: 'BX-2041', product: 'Toxin A' };

let workspace;

beforeEach(async () => {
  workspace = await createWorkspace();
});

async function addTreatedVisit(marks, { fullName = 'Marta', startAt = '2027-01-05T10:00' } = {}) {
  const clientId = await addClient(workspace, { fullName });
  const visitId = await addVisit(workspace, { clientId, startAt });
  await addFaceMap(workspace, { visitId, marks });
  return visitId;
}

test('lists everyone treated with the lot, newest visit first', async () => {
  await addTreatedVisit([MARK], { fullName: 'Anna', startAt: '2026-12-01T10:00' });
  await addTreatedVisit([MARK], { fullName: 'Bea', startAt: '2027-01-05T10:00' });
  await addTreatedVisit([{ lotNumber: 'BX-20410' }], { fullName: 'Clara' });
  expect(await loadLotVisits(workspace, 'BX-2041')).toMatchObject([
    { ...MARK, startAt: '2027-01-05T10:00', client: { fullName: 'Bea' } },
    { ...MARK, startAt: '2026-12-01T10:00', client: { fullName: 'Anna' } },
  ]);
});

test('ignores case, spaces and punctuation', async () => {
  const visitId = await addTreatedVisit([MARK]);
  expect(await loadLotVisits(workspace, ' bx 20.41')).toMatchObject([{ visitId }]);
});

test('lists a visit once for several marks on both maps', async () => {
  const visitId = await addTreatedVisit([MARK, MARK]);
  await addFaceMap(workspace, { visitId, phase: 'after', marks: [MARK] });
  expect(await loadLotVisits(workspace, 'BX-2041')).toHaveLength(1);
});

test('finds nothing for a text without letters or digits', async () => {
  await addTreatedVisit([{ lotNumber: '-' }]);
  expect(await loadLotVisits(workspace, '')).toEqual([]);
});
