import { loadClientOverview, loadHistoryPage } from '@/lib/clients/clientHistory';
import { addClient, addFaceMap, addVisit } from '@/tests/support/records';
import { createWorkspace } from '@/tests/support/workspace';

let workspace;
let clientId;

beforeEach(async () => {
  workspace = await createWorkspace();
  clientId = await addClient(workspace);
});

async function addMixedVisits(): Promise<void> {
  const visits = [
    { status: 'completed', startAt: '2026-12-15T10:00', priceMinor: 8000 },
    { status: 'planned', startAt: '2027-02-01T10:00', priceMinor: 12000 },
    { status: 'completed', startAt: '2026-11-03T10:00', priceMinor: 4990 },
    { status: 'cancelled', startAt: '2027-01-05T10:00', priceMinor: 3000 },
  ];
  for (const visit of visits) await addVisit(workspace, { clientId, ...visit });
  await addVisit(workspace, { clientId: await addClient(workspace), status: 'completed' });
}

describe('loadClientOverview', () => {
  test("totals the client's completed visits", async () => {
    await addMixedVisits();
    expect((await loadClientOverview(workspace, clientId)).totals).toEqual({
      visitCount: 4,
      completedCount: 2,
      paidMinor: 12990,
      lastVisitAt: '2026-12-15T10:00',
    });
  });

  test('has zero totals without visits', async () => {
    expect((await loadClientOverview(workspace, clientId)).totals).toEqual({
      visitCount: 0,
      completedCount: 0,
      paidMinor: 0,
      lastVisitAt: null,
    });
  });

  test('is null for a deleted client', async () => {
    expect(await loadClientOverview(workspace, 'missing')).toBeNull();
  });
});

describe('loadHistoryPage', () => {
  test("lists the client's visits of every status, newest first", async () => {
    await addMixedVisits();
    const { items } = await loadHistoryPage(workspace, clientId);
    expect(items.map(({ priceMinor }) => priceMinor)).toEqual([12000, 3000, 8000, 4990]);
  });

  test('gives each visit its own marks', async () => {
    const mark = { x: 0.3, y: 0.6, color: '#34C759' };
    const visitId = await addVisit(workspace, { clientId, startAt: '2027-01-05T10:00' });
    await addFaceMap(workspace, { visitId, marks: [mark] });
    await addVisit(workspace, { clientId, startAt: '2026-12-01T10:00' });
    const { items } = await loadHistoryPage(workspace, clientId);
    expect(items.map(({ marks }) => marks)).toEqual([[mark], []]);
  });
});
