import { TRIAL_CLIENT_LIMIT } from '@/constants/limits';
import { assertWriteAccess, loadAccess } from '@/lib/access/access';
import type { KnownClient } from '@/lib/clientImport/duplicates';
import { insertClients } from '@/lib/clients/clientRows';
import type { ClientValues } from '@/lib/clients/clientSchema';
import { allergies, clients } from '@/lib/database/schema';
import { writeRecords } from '@/lib/database/writes';
import type { Workspace } from '@/lib/workspace';
import { groupByKey, splitIntoChunks } from '@/utils/arrays';

const CLIENTS_PER_PROGRESS_STEP = 250;

export async function loadKnownClients({ database: { orm } }: Workspace): Promise<KnownClient[]> {
  const { id, fullName, phone, email, birthDate, contraindications } = clients;
  const clientRows = await orm
    .select({ id, fullName, phone, email, birthDate, contraindications })
    .from(clients);
  const allergyRows = await orm
    .select({ clientId: allergies.clientId, substance: allergies.substance })
    .from(allergies);
  const allergiesByClient = groupByKey(allergyRows, ({ clientId }) => clientId);
  return clientRows.map((row) => ({ ...row, allergies: allergiesByClient.get(row.id) ?? [] }));
}

/** How many more clients the trial permits: `Infinity` outside a trial. */
export async function loadTrialCapacity({ database, services }: Workspace): Promise<number> {
  const access = await loadAccess(database.orm, services.clock.getNow());
  if (access.mode !== 'trial') return Infinity;
  return Math.max(0, TRIAL_CLIENT_LIMIT - (await database.orm.$count(clients)));
}

/** Adds all of `valuesList` in one transaction, or none of it. */
export async function importClients(
  workspace: Workspace,
  valuesList: ClientValues[],
  onProgress?: (insertedCount: number) => void,
): Promise<void> {
  // `writeRecords` enforces the trial's limit too, but only after every row is inserted.
  await assertWriteAccess(workspace, valuesList.length);
  await writeRecords(workspace, { topics: ['clients'] }, async (transaction) => {
    let insertedCount = 0;
    for (const chunk of splitIntoChunks(valuesList, CLIENTS_PER_PROGRESS_STEP)) {
      await insertClients(transaction, workspace.services, chunk);
      insertedCount += chunk.length;
      onProgress?.(insertedCount);
    }
  });
}
