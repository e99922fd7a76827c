import { importClients, loadKnownClients } from '@/lib/clientImport/importClients';
import { readTable } from '@/lib/clientImport/readTable';
import { readClientListFixture, reviewTable } from '@/tests/support/clientLists';
import { addClient, buildClientValues } from '@/tests/support/records';
import {
  createTrialWorkspace,
  createWorkspace,
  dumpTables,
  enterReadOnlyMode,
} from '@/tests/support/workspace';

function buildClients(count) {
  return Array.from({ length: count }, (_, index) =>
    buildClientValues({ fullName: `Client ${index}` }),
  );
}

async function importFixture(workspace, fileName) {
  const table = readTable(readClientListFixture(fileName), 'UTF-8');
  const { newRows } = await reviewTable(table, {
    storedClients: await loadKnownClients(workspace),
  });
  await importClients(
    workspace,
    newRows.map(({ values }) => values),
  );
}

test('a second import of the same file adds nothing', async () => {
  const workspace = await createWorkspace();
  await importFixture(workspace, 'clients.csv');
  await importFixture(workspace, 'clients.csv');
  expect(await loadKnownClients(workspace)).toHaveLength(3);
});

test('progress rises to the number of clients', async () => {
  const onProgress = jest.fn();
  await importClients(await createWorkspace(), buildClients(600), onProgress);
  expect(onProgress.mock.calls).toEqual([[250], [500], [600]]);
});

test('a failure in a late row leaves the database unchanged', async () => {
  const workspace = await createWorkspace();
  const tablesBefore = await dumpTables(workspace);
  const invalidClient = { ...buildClientValues(), fullName: '' };
  await expect(importClients(workspace, [...buildClients(300), invalidClient])).rejects.toThrow();
  expect(await dumpTables(workspace)).toEqual(tablesBefore);
});

test('a trial imports up to its limit', async () => {
  const workspace = await createTrialWorkspace();
  await addClient(workspace);
  await importClients(workspace, buildClients(4));
  expect(await loadKnownClients(workspace)).toHaveLength(5);
});

test('a trial refuses an import above its limit', async () => {
  const workspace = await createTrialWorkspace();
  await addClient(workspace);
  await expect(importClients(workspace, buildClients(5))).rejects.toMatchObject({
    reason: 'clientLimit',
  });
});

test('read-only mode refuses an import', async () => {
  const workspace = await createWorkspace();
  await enterReadOnlyMode(workspace);
  await expect(importClients(workspace, buildClients(1))).rejects.toMatchObject({
    reason: 'readOnly',
  });
});
