import { eq } from 'drizzle-orm';

import { loadDuePage } from '@/lib/clients/dueClients';
import { PAGE_SIZE } from '@/lib/clients/paging';
import { procedures } from '@/lib/database/schema';
import { addClient, addVisit } from '@/tests/support/records';
import { createWorkspace } from '@/tests/support/workspace';
import { addLocalDays } from '@/utils/localDate';

const TODAY = '2027-01-12';
/** Its seeded repeat interval is 21 days. */
const PEEL = 'Chemical peel';

let workspace;

beforeEach(async () => {
  workspace = await createWorkspace();
});

async function addClientWithPeel(startAt: string, fullName = 'Marta'): Promise<string> {
  const clientId = await addClient(workspace, { fullName });
  await addVisit(workspace, { clientId, procedureName: PEEL, startAt, status: 'completed' });
  return clientId;
}

async function listDueClients() {
  return (await loadDuePage(workspace, TODAY)).items;
}

test('a client is due on the day that the interval ends', async () => {
  await addClientWithPeel('2026-12-22T23:30');
  expect(await listDueClients()).toMatchObject([
    { fullName: 'Marta', dueDate: TODAY, procedure: { name: PEEL, archived: false } },
  ]);
});

test('a client is not due a day earlier', async () => {
  await addClientWithPeel('2026-12-23T00:00');
  expect(await listDueClients()).toEqual([]);
});

test('the most recently due client comes first', async () => {
  await addClientWithPeel('2026-10-01T10:00', 'Anna');
  await addClientWithPeel('2026-12-01T10:00', 'Bea');
  await addClientWithPeel('2026-11-01T10:00', 'Clara');
  expect((await listDueClients()).map(({ fullName }) => fullName)).toEqual([
    'Bea',
    'Clara',
    'Anna',
  ]);
});

test.each([
  ['a future planned visit', { status: 'planned', startAt: '2027-03-01T10:00' }],
  ['a planned visit earlier today', { status: 'planned', startAt: '2027-01-12T07:00' }],
  ['a recent completed visit', { status: 'completed', startAt: '2027-01-10T10:00' }],
  [
    'a later procedure without an interval',
    { status: 'completed', startAt: '2026-11-05T10:00', procedureName: 'Skin consultation' },
  ],
])('a client with %s is not due', async (_description, visit) => {
  const clientId = await addClientWithPeel('2026-11-01T10:00');
  await addVisit(workspace, { clientId, ...visit });
  expect(await listDueClients()).toEqual([]);
});

test.each([
  ['a future cancelled visit', { status: 'cancelled', startAt: '2027-03-01T10:00' }],
  ['a past visit that is still planned', { status: 'planned', startAt: '2027-01-11T10:00' }],
])('a client with %s stays due', async (_description, visit) => {
  const clientId = await addClientWithPeel('2026-11-01T10:00');
  await addVisit(workspace, { clientId, ...visit });
  expect(await listDueClients()).toMatchObject([{ id: clientId, dueDate: '2026-11-22' }]);
});

test('a client stays due after the procedure is archived', async () => {
  await addClientWithPeel('2026-11-01T10:00');
  await workspace.database.orm
    .update(procedures)
    .set({ archived: true })
    .where(eq(procedures.name, PEEL));
  expect(await listDueClients()).toMatchObject([{ procedure: { archived: true } }]);
});

test('pages continue in order from recent due dates to earlier ones', async () => {
  const expectedDates = Array.from({ length: 3.5 * PAGE_SIZE }, (_, dayCount) =>
    addLocalDays(TODAY, -dayCount),
  );
  for (const dueDate of expectedDates)
    await addClientWithPeel(`${addLocalDays(dueDate, -21)}T10:00`);

  const pages = await Promise.all(
    [0, 1, 2, 3].map((pageIndex) => loadDuePage(workspace, TODAY, pageIndex * PAGE_SIZE)),
  );

  expect(pages.flatMap(({ items }) => items.map(({ dueDate }) => dueDate))).toEqual(expectedDates);
});
