import {
  countOverdueVisits,
  countVisitsByDate,
  findOverlappingVisits,
  loadDayVisits,
  loadOverdueVisits,
  loadUpcomingVisit,
} from '@/lib/schedule/scheduleQueries';
import { loadVisitDetails } from '@/lib/visits/visitDetails';
import { listPlanSteps } from '@/tests/support/queryPlans';
import { addClient, addVisit } from '@/tests/support/records';
import { createWorkspace } from '@/tests/support/workspace';

const TODAY = '2027-01-12';

let workspace;

beforeEach(async () => {
  workspace = await createWorkspace();
});

async function listIds(visitsPromise) {
  return (await visitsPromise).map(({ id }) => id);
}

describe('loadDayVisits', () => {
  test('lists the visits from the first to the last minute of the day, in order', async () => {
    const lastId = await addVisit(workspace, { startAt: '2027-01-12T23:59' });
    const firstId = await addVisit(workspace, { startAt: '2027-01-12T00:00' });
    await addVisit(workspace, { startAt: '2027-01-11T23:59' });
    await addVisit(workspace, { startAt: '2027-01-13T00:00' });
    expect(await listIds(loadDayVisits(workspace, TODAY))).toEqual([firstId, lastId]);
  });

  test('flags only clients with an allergy or a contraindication', async () => {
    const inputs = [
      { allergies: [{ substance: 'Latex', details: '' }] },
      {},
      { contraindications: 'Pregnancy' },
    ];
    for (const input of inputs) {
      await addVisit(workspace, { clientId: await addClient(workspace, input) });
    }
    const visits = await loadDayVisits(workspace, TODAY);
    expect(visits.map(({ hasAlert }) => hasAlert)).toEqual([true, false, true]);
  });

  test('keeps a visit on its day and time in another time zone', async () => {
    await addVisit(workspace, { startAt: '2027-02-01T00:30', status: 'completed' });
    setTimeZone('America/New_York');
    expect(await loadDayVisits(workspace, '2027-02-01')).toMatchObject([
      { startAt: '2027-02-01T00:30' },
    ]);
  });
});

test('a visit that runs past midnight is counted once, on its first day', async () => {
  await addVisit(workspace, { startAt: '2027-01-31T23:30', durationMin: 90 });
  await addVisit(workspace, { startAt: '2027-01-31T10:00' });
  const counts = await countVisitsByDate(workspace, { from: '2027-01-31', to: '2027-02-01' });
  expect(counts).toEqual({ '2027-01-31': 2 });
});

describe('findOverlappingVisits', () => {
  const LATE_SLOT = { startAt: '2027-01-31T23:30', durationMin: 90 };

  test.each([
    ['2027-02-01T00:30', 1],
    ['2027-02-01T01:00', 0],
    ['2027-01-31T23:01', 1],
    ['2027-01-31T23:00', 0],
  ])('30 minutes from %s overlap %i visits of 23:30 to 01:00', async (startAt, expectedCount) => {
    await addVisit(workspace, LATE_SLOT);
    const overlaps = await findOverlappingVisits(workspace, { startAt, durationMin: 30 });
    expect(overlaps).toHaveLength(expectedCount);
  });

  test('finds the last minute of a visit of the maximum duration', async () => {
    const id = await addVisit(workspace, { startAt: '2027-01-12T08:00', durationMin: 600 });
    const slot = { startAt: '2027-01-12T17:59', durationMin: 5 };
    expect(await listIds(findOverlappingVisits(workspace, slot))).toEqual([id]);
  });

  test.each(['completed', 'cancelled'])('ignores a %s visit', async (status) => {
    await addVisit(workspace, { ...LATE_SLOT, status });
    expect(await findOverlappingVisits(workspace, LATE_SLOT)).toEqual([]);
  });

  test('ignores the visit that is being edited', async () => {
    const id = await addVisit(workspace, LATE_SLOT);
    expect(await findOverlappingVisits(workspace, LATE_SLOT, id)).toEqual([]);
  });
});

test.each([
  ['2027-01-12T10:00', '2027-01-12T10:00'],
  ['2027-01-12T10:59', '2027-01-12T10:00'],
  ['2027-01-12T11:00', '2027-01-20T09:00'],
  ['2027-01-21T00:00', undefined],
])('at %s the upcoming visit starts at %s', async (now, expectedStartAt) => {
  await addVisit(workspace, { startAt: '2027-01-12T10:00', durationMin: 60 });
  await addVisit(workspace, { startAt: '2027-01-13T10:00', status: 'cancelled' });
  await addVisit(workspace, { startAt: '2027-01-20T09:00' });
  expect((await loadUpcomingVisit(workspace, now))?.visit.startAt).toBe(expectedStartAt);
});

describe('overdue visits', () => {
  const FILTER = { today: TODAY, limit: 50, retainedVisitIds: [] };
  let olderId;
  let completedId;
  let newerId;

  beforeEach(async () => {
    olderId = await addVisit(workspace, { startAt: '2026-12-01T10:00' });
    completedId = await addVisit(workspace, { startAt: '2027-01-05T10:00', status: 'completed' });
    newerId = await addVisit(workspace, { startAt: '2027-01-11T23:00' });
    await addVisit(workspace, { startAt: '2027-01-12T00:00' });
  });

  test('are the planned visits of earlier days', async () => {
    expect(await countOverdueVisits(workspace, TODAY)).toBe(2);
  });

  test('are limited to the latest', async () => {
    expect(await listIds(loadOverdueVisits(workspace, { ...FILTER, limit: 1 }))).toEqual([newerId]);
  });

  test('are listed latest first, with the retained ones in position', async () => {
    const filter = { ...FILTER, retainedVisitIds: [completedId] };
    expect(await listIds(loadOverdueVisits(workspace, filter))).toEqual([
      newerId,
      completedId,
      olderId,
    ]);
  });
});

test.each([
  ['a day', () => loadDayVisits(workspace, TODAY)],
  ['the dots', () => countVisitsByDate(workspace, { from: TODAY, to: TODAY })],
  [
    'overlaps',
    () => findOverlappingVisits(workspace, { startAt: `${TODAY}T10:00`, durationMin: 5 }),
  ],
  ['the overdue count', () => countOverdueVisits(workspace, TODAY)],
  [
    'the overdue list',
    () => loadOverdueVisits(workspace, { today: TODAY, limit: 50, retainedVisitIds: [] }),
  ],
  [
    'the overdue list with retained visits',
    (id) => loadOverdueVisits(workspace, { today: TODAY, limit: 50, retainedVisitIds: [id] }),
  ],
  ['the upcoming visit', () => loadUpcomingVisit(workspace, `${TODAY}T08:00`)],
  ['a visit card', (id) => loadVisitDetails(workspace, id)],
])('reading %s scans no table', async (_description, read) => {
  const visitId = await addVisit(workspace);
  const steps = await listPlanSteps(workspace, () => read(visitId));
  expect(steps).toContainEqual(expect.stringMatching(/^SEARCH visits/));
  expect(steps).not.toContainEqual(expect.stringMatching(/^SCAN/));
});
