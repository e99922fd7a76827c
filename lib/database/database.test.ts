import { sql } from 'drizzle-orm';

import { insertRows } from '@/lib/database/database';
import { clients, settings, visits } from '@/lib/database/schema';
import { isStorageFullError } from '@/lib/errors';
import { addClient, addVisit } from '@/tests/support/records';
import { createWorkspace } from '@/tests/support/workspace';

async function failAfterChangingTheme(transaction) {
  await transaction.update(settings).set({ theme: 'dark' });
  throw new Error('task failed');
}

test('a failed transaction is rolled back', async () => {
  const { database } = await createWorkspace();

  await expect(database.runTransaction(failAfterChangingTheme)).rejects.toThrow('task failed');

  expect(await database.orm.select().from(settings)).toMatchObject([{ theme: 'light' }]);
});

test('a rollback keeps a write that overlapped it', async () => {
  const { database } = await createWorkspace();

  await Promise.allSettled([
    database.runTransaction(failAfterChangingTheme),
    database.runTransaction((transaction) => transaction.update(settings).set({ currency: 'PLN' })),
  ]);

  expect(await database.orm.select().from(settings)).toMatchObject([
    { theme: 'light', currency: 'PLN' },
  ]);
});

test('a read never sees an uncommitted write', async () => {
  const { database } = await createWorkspace();

  const [, read] = await Promise.allSettled([
    database.runTransaction(failAfterChangingTheme),
    database.orm.select().from(settings),
  ]);

  expect(read.value).toMatchObject([{ theme: 'light' }]);
});

test('a full database is reported as full storage', async () => {
  const workspace = await createWorkspace();
  await addClient(workspace);
  await workspace.database.orm.run(sql`pragma max_page_count = 1`);

  const error = await workspace.database
    .runTransaction((transaction) =>
      transaction.update(clients).set({ notes: 'x'.repeat(100_000) }),
    )
    .catch((caughtError) => caughtError);

  expect(isStorageFullError(error)).toBe(true);
});

test('deleting a client cascades to the visits', async () => {
  const workspace = await createWorkspace();
  await addVisit(workspace);

  await workspace.database.orm.delete(clients);

  expect(await workspace.database.orm.$count(visits)).toBe(0);
});

test.each([
  { priceMinor: -1 },
  { durationMin: 601 },
  { startAt: '2027-01-12 10:00' },
  { status: 'done' },
])('the schema rejects a visit with %j', async (columns) => {
  await expect(addVisit(await createWorkspace(), columns)).rejects.toThrow('Failed query');
});

test('insertRows accepts more values than one statement can bind', async () => {
  const workspace = await createWorkspace();
  await addVisit(workspace);
  const { orm } = workspace.database;
  const [visit] = await orm.select().from(visits);

  await insertRows(
    orm,
    visits,
    Array.from({ length: 3000 }, (_, index) => ({ ...visit, id: `visit-${index}` })),
  );

  expect(await orm.$count(visits)).toBe(3001);
});
