import { loadClientOverview, loadHistoryPage } from '@/lib/clients/clientHistory';
import { loadClientPage } from '@/lib/clients/clientList';
import { loadDuePage } from '@/lib/clients/dueClients';
import { loadLotVisits } from '@/lib/clients/lotSearch';
import { listPlanSteps } from '@/tests/support/queryPlans';
import { addClient, addVisit } from '@/tests/support/records';
import { createWorkspace } from '@/tests/support/workspace';

let workspace;
let clientId;

beforeAll(async () => {
  workspace = await createWorkspace();
  clientId = await addClient(workspace);
  await addVisit(workspace, { clientId });
});

test.each(['en', 'uk', 'pl', 'de'])(
  'a page of clients in %s needs no sorting',
  async (language) => {
    const steps = await listPlanSteps(workspace, () =>
      loadClientPage(workspace, { searchText: 'a', language }),
    );
    expect(steps[0]).toMatch(/INDEX clients_sort_/);
    expect(steps).not.toContainEqual(expect.stringContaining('TEMP B-TREE'));
  },
);

test.each([
  ['the overview', () => loadClientOverview(workspace, clientId)],
  ['the history', () => loadHistoryPage(workspace, clientId)],
  ['a lot search', () => loadLotVisits(workspace, 'BX-2041')],
])('%s scans no table', async (_description, read) => {
  const steps = await listPlanSteps(workspace, read);
  expect(steps).toContainEqual(expect.stringMatching(/^SEARCH visits/));
  expect(steps).not.toContainEqual(expect.stringMatching(/^SCAN/));
});

test('the Due list reads visits by client or by procedure and date, not by status', async () => {
  const steps = await listPlanSteps(workspace, () => loadDuePage(workspace, '2027-01-12'));
  expect(steps.filter((step) => /^\w+ visits /.test(step))).toEqual([
    expect.stringContaining('(procedure_id=? AND start_at>? AND start_at<?)'),
    ...Array(4).fill(expect.stringContaining('(client_id=?')),
  ]);
});
