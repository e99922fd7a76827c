import { AccessDeniedError } from '@/lib/access/access';
import { createClient, deleteClient, loadClient, updateClient } from '@/lib/clients/clients';
import { clients } from '@/lib/database/schema';
import { addClient, buildClientValues } from '@/tests/support/records';
import { createTrialWorkspace, createWorkspace, dumpTables } from '@/tests/support/workspace';

const VALUES = buildClientValues({ fullName: 'Anna Schneider' });

function addClients(workspace, clientCount) {
  return Promise.all(Array.from({ length: clientCount }, () => addClient(workspace)));
}

test('a trial refuses the sixth client and changes nothing', async () => {
  const workspace = await createTrialWorkspace();
  await addClients(workspace, 5);
  const tables = await dumpTables(workspace);

  await expect(createClient(workspace, VALUES)).rejects.toEqual(
    new AccessDeniedError('clientLimit'),
  );

  expect(await dumpTables(workspace)).toEqual(tables);
});

test('of two simultaneous saves of a fifth client, one succeeds', async () => {
  const workspace = await createTrialWorkspace();
  await addClients(workspace, 4);

  await Promise.allSettled([createClient(workspace, VALUES), createClient(workspace, VALUES)]);

  expect(await workspace.database.orm.$count(clients)).toBe(5);
});

test('deleting a client makes room for another', async () => {
  const workspace = await createTrialWorkspace();
  const [clientId] = await addClients(workspace, 5);

  await deleteClient(workspace, clientId);
  await createClient(workspace, VALUES);

  expect(await workspace.database.orm.$count(clients)).toBe(5);
});

test('clients above the limit, as after a restore, stay editable', async () => {
  const workspace = await createTrialWorkspace();
  const clientIds = await addClients(workspace, 8);

  await updateClient(workspace, clientIds[7], VALUES);

  expect((await loadClient(workspace, clientIds[7])).fullName).toBe('Anna Schneider');
});

test('a subscriber has no limit', async () => {
  const workspace = await createWorkspace();
  await addClients(workspace, 5);

  await createClient(workspace, VALUES);

  expect(await workspace.database.orm.$count(clients)).toBe(6);
});
