import {
  getAverageMinor,
  getChangePercent,
  loadCompletedVisitRange,
  loadIncomeReport,
} from '@/lib/income/incomeReport';
import { listPlanSteps } from '@/tests/support/queryPlans';
import { addVisit } from '@/tests/support/records';
import { createWorkspace } from '@/tests/support/workspace';

const JANUARY = { from: '2027-01-01', to: '2027-01-31' };
const FEBRUARY = { from: '2027-02-01', to: '2027-02-28' };

let workspace;

function addCompletedVisit(startAt, priceMinor, columns = {}) {
  return addVisit(workspace, { status: 'completed', startAt, priceMinor, ...columns });
}

function loadReport(range, today = '2027-06-01') {
  return loadIncomeReport(workspace, range, today);
}

async function loadTotalMinor(range) {
  return (await loadReport(range)).totalMinor;
}

beforeEach(async () => {
  setTimeZone('Europe/Warsaw');
  workspace = await createWorkspace();
});

describe('the total', () => {
  test('counts completed visits only', async () => {
    await addCompletedVisit('2027-01-11T10:00', 50_00);
    await addVisit(workspace, { status: 'planned', priceMinor: 80_00 });
    await addVisit(workspace, { status: 'cancelled', priceMinor: 30_00 });

    expect(await loadReport(JANUARY)).toMatchObject({
      totalMinor: 50_00,
      visitCount: 1,
    });
  });

  test('includes a visit at 23:45 in a range of one day', async () => {
    await addCompletedVisit('2027-05-10T23:45', 70_00);

    expect(await loadTotalMinor({ from: '2027-05-10', to: '2027-05-10' })).toBe(70_00);
  });

  test('includes the first and last minute of the range and no other', async () => {
    await addCompletedVisit('2026-12-31T23:59', 1);
    await addCompletedVisit('2027-01-01T00:00', 10);
    await addCompletedVisit('2027-01-31T23:59', 100);
    await addCompletedVisit('2027-02-01T00:00', 1000);

    expect(await loadTotalMinor(JANUARY)).toBe(110);
  });

  test('counts a visit that runs past midnight in the month in which it starts', async () => {
    await addCompletedVisit('2027-01-31T23:30', 70_00, { durationMin: 90 });

    expect([await loadTotalMinor(JANUARY), await loadTotalMinor(FEBRUARY)]).toEqual([70_00, 0]);
  });

  test('keeps a visit in its month after the device changes time zone', async () => {
    await addCompletedVisit('2027-02-01T00:30', 70_00);

    setTimeZone('America/New_York');

    expect([await loadTotalMinor(JANUARY), await loadTotalMinor(FEBRUARY)]).toEqual([0, 70_00]);
  });

  test('is never a silent zero for a reversed range', async () => {
    await expect(loadTotalMinor({ from: '2027-05-10', to: '2027-05-01' })).rejects.toThrow(
      'range.from=2027-05-10 is after range.to=2027-05-01',
    );
  });

  test('of the previous period covers the whole previous month', async () => {
    await addCompletedVisit('2027-01-01T09:00', 40_00);

    expect((await loadReport(FEBRUARY)).previousTotalMinor).toBe(40_00);
  });

  test('of the previous period stops at the day that a month in progress has reached', async () => {
    await addCompletedVisit('2027-01-10T23:45', 40_00);
    await addCompletedVisit('2027-01-11T09:00', 500_00);

    expect((await loadReport(FEBRUARY, '2027-02-10')).previousTotalMinor).toBe(40_00);
  });
});

describe('buckets', () => {
  test('of a short range are days, including those without income', async () => {
    await addCompletedVisit('2027-01-12T09:00', 50_00);
    await addCompletedVisit('2027-01-12T15:00', 25_50);

    const report = await loadReport({ from: '2027-01-11', to: '2027-01-12' });

    expect(report.buckets).toEqual([
      { date: '2027-01-11', totalMinor: 0 },
      { date: '2027-01-12', totalMinor: 75_50 },
    ]);
  });

  test('of a longer range are months, limited to the days in the range', async () => {
    await addCompletedVisit('2026-11-14T09:00', 10_00);
    await addCompletedVisit('2026-11-15T09:00', 20_00);

    const report = await loadReport({ from: '2026-11-15', to: '2027-01-12' });

    expect(report.buckets).toEqual([
      { date: '2026-11-01', totalMinor: 20_00 },
      { date: '2026-12-01', totalMinor: 0 },
      { date: '2027-01-01', totalMinor: 0 },
    ]);
  });

  test('of more than three years are years', async () => {
    await addCompletedVisit('2025-03-01T09:00', 10_00);
    await addCompletedVisit('2025-09-01T09:00', 20_00);

    const report = await loadReport({ from: '2023-06-01', to: '2027-01-12' });

    expect(report.buckets.map(({ totalMinor }) => totalMinor)).toEqual([0, 0, 30_00, 0, 0]);
  });
});

describe('the breakdown', () => {
  test('lists procedures from the highest total down', async () => {
    await addCompletedVisit('2027-01-11T09:00', 90_00, { procedureName: 'Chemical peel' });
    await addCompletedVisit('2027-01-11T10:00', 50_00, { procedureName: 'Facial massage' });
    await addCompletedVisit('2027-01-11T11:00', 50_00, { procedureName: 'Facial massage' });

    expect((await loadReport(JANUARY)).procedures).toMatchObject([
      { name: 'Facial massage', visitCount: 2, totalMinor: 100_00 },
      { name: 'Chemical peel', visitCount: 1, totalMinor: 90_00 },
    ]);
  });

  test('keeps a renamed procedure in one row, under its latest name in the range', async () => {
    await addCompletedVisit('2027-01-05T09:00', 60_00, { procedureNameSnapshot: 'Peel' });
    await addCompletedVisit('2027-01-20T09:00', 60_00, { procedureNameSnapshot: 'Acid peel' });
    await addCompletedVisit('2027-01-06T09:00', 60_00, { procedureNameSnapshot: 'Peel' });

    expect((await loadReport(JANUARY)).procedures).toMatchObject([
      { name: 'Acid peel', visitCount: 3 },
    ]);
  });
});

test('every statement of a report searches the index on status and start', async () => {
  const planSteps = await listPlanSteps(workspace, () => loadReport(JANUARY));

  expect(planSteps.filter((step) => step.includes(' visits'))).toEqual(
    Array(3).fill(expect.stringContaining('(status=? AND start_at>? AND start_at<?)')),
  );
});

describe('the range of completed visits', () => {
  test('runs from the first to the last', async () => {
    await addCompletedVisit('2024-03-05T09:00', 60_00);
    await addCompletedVisit('2027-01-11T09:00', 60_00);
    await addVisit(workspace, { status: 'planned', startAt: '2027-06-01T09:00' });

    expect(await loadCompletedVisitRange(workspace)).toEqual({
      from: '2024-03-05',
      to: '2027-01-11',
    });
  });

  test('is null without a completed visit', async () => {
    expect(await loadCompletedVisitRange(workspace)).toBeNull();
  });
});

test.each([
  [130_00, 100_00, 30],
  [50_00, 150_00, -67],
  [130_00, 0, null],
])('%i after %i is a change of %s percent', (totalMinor, previousTotalMinor, expectedPercent) => {
  expect(getChangePercent({ totalMinor, previousTotalMinor })).toBe(expectedPercent);
});

test('the average is a whole number of minor units', () => {
  expect(getAverageMinor({ totalMinor: 100_00, visitCount: 3 })).toBe(33_33);
});
