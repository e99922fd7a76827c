import type { ClientValues } from '@/lib/clients/clientSchema';
import { insertRows, type Orm } from '@/lib/database/database';
import { allergies, clients, type Allergy, type Client } from '@/lib/database/schema';
import type { Services } from '@/platform/services';
import { buildSortKey } from '@/utils/sortKey';
import { buildSearchKey, extractDigits } from '@/utils/text';

/** The columns that `values` determines, with the derived search and sort keys. */
export function buildClientColumns(
  values: ClientValues,
): Omit<Client, 'id' | 'createdAt' | 'updatedAt'> {
  const { allergies: _allergies, ...fields } = values;
  return {
    ...fields,
    searchKey: buildSearchKey(`${values.fullName} ${values.email ?? ''}`),
    phoneDigits: values.phone && extractDigits(values.phone),
    sortKeyEn: buildSortKey(values.fullName, 'en'),
    sortKeyPl: buildSortKey(values.fullName, 'pl'),
    sortKeyUk: buildSortKey(values.fullName, 'uk'),
  };
}

export function buildAllergyRows(
  clientId: string,
  values: ClientValues,
  generateUuid: () => string,
): Allergy[] {
  return values.allergies.map((allergy, orderIndex) => ({
    ...allergy,
    id: generateUuid(),
    clientId,
    orderIndex,
  }));
}

/** Inserts clients with their allergies and returns their ids in the same order. */
export async function insertClients(
  transaction: Orm,
  { clock, device }: Pick<Services, 'clock' | 'device'>,
  valuesList: ClientValues[],
): Promise<string[]> {
  const now = clock.getNow().toISOString();
  const entries = valuesList.map((values) => ({ id: device.generateUuid(), values }));
  await insertRows(
    transaction,
    clients,
    entries.map(({ id, values }) => ({
      ...buildClientColumns(values),
      id,
      createdAt: now,
      updatedAt: now,
    })),
  );
  await insertRows(
    transaction,
    allergies,
    entries.flatMap(({ id, values }) => buildAllergyRows(id, values, device.generateUuid)),
  );
  return entries.map(({ id }) => id);
}
