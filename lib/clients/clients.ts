import { eq } from 'drizzle-orm';

import { buildAllergyRows, buildClientColumns, insertClients } from '@/lib/clients/clientRows';
import type { ClientValues } from '@/lib/clients/clientSchema';
import { insertRows } from '@/lib/database/database';
import { allergies, clients, photos, type Allergy, type Client } from '@/lib/database/schema';
import { writeRecords } from '@/lib/database/writes';
import { createMissingRecordError } from '@/lib/errors';
import { removePhotoFiles } from '@/lib/photos/photoFiles';
import type { Workspace } from '@/lib/workspace';

export type ClientWithAllergies = Client & { allergies: Allergy[] };

export async function loadClient(
  workspace: Workspace,
  clientId: string,
): Promise<ClientWithAllergies | null> {
  const { orm } = workspace.database;
  const [client, allergyRows] = await Promise.all([
    orm.select().from(clients).where(eq(clients.id, clientId)).get(),
    orm
      .select()
      .from(allergies)
      .where(eq(allergies.clientId, clientId))
      .orderBy(allergies.orderIndex),
  ]);
  return client ? { ...client, allergies: allergyRows } : null;
}

/** Returns the new client's id. */
export function createClient(workspace: Workspace, values: ClientValues): Promise<string> {
  return writeRecords(workspace, { topics: ['clients'] }, async (transaction) => {
    const [clientId] = await insertClients(transaction, workspace.services, [values]);
    if (clientId === undefined) throw new Error('insertClients returned no id for one client');
    return clientId;
  });
}

export function updateClient(
  workspace: Workspace,
  clientId: string,
  values: ClientValues,
): Promise<void> {
  const { clock, device } = workspace.services;
  return writeRecords(workspace, { topics: ['clients'] }, async (transaction) => {
    const updatedRows = await transaction
      .update(clients)
      .set({ ...buildClientColumns(values), updatedAt: clock.getNow().toISOString() })
      .where(eq(clients.id, clientId))
      .returning({ id: clients.id });
    if (updatedRows.length === 0) throw createMissingRecordError('clients', clientId);

    const allergyRows = buildAllergyRows(clientId, values, device.generateUuid);
    await transaction.delete(allergies).where(eq(allergies.clientId, clientId));
    await insertRows(transaction, allergies, allergyRows);
  });
}

/** Deletes the client with their visits, face maps and photos. Files go only after the commit. */
export function deleteClient(workspace: Workspace, clientId: string): Promise<void> {
  return workspace.enqueuePhotoTask(async () => {
    const deletedPhotos = await writeRecords(
      workspace,
      { topics: ['clients', 'visits', 'faceMaps', 'photos'] },
      async (transaction) => {
        const photoRows = await transaction
          .delete(photos)
          .where(eq(photos.clientId, clientId))
          .returning({ filePath: photos.filePath });
        await transaction.delete(clients).where(eq(clients.id, clientId));
        return photoRows;
      },
    );
    await removePhotoFiles(
      workspace,
      deletedPhotos.map(({ filePath }) => filePath),
    );
  });
}
