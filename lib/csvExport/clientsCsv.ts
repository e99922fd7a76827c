import { SORT_KEY_COLUMNS } from '@/lib/clients/clientList';
import { formatCsv } from '@/lib/csvExport/csvFormat';
import type { CsvFile } from '@/lib/csvExport/shareCsv';
import { escapeTextCell } from '@/lib/csvExport/textCells';
import { allergies, clients } from '@/lib/database/schema';
import { UserFacingError } from '@/lib/errors';
import { getI18n } from '@/lib/i18n';
import { loadSettings } from '@/lib/settings/settings';
import type { Workspace } from '@/lib/workspace';
import { groupByKey } from '@/utils/arrays';
import { toLocalDate } from '@/utils/localDate';

const FIELDS = [
  'fullName',
  'phone',
  'email',
  'birthDate',
  'skinType',
  'skinCondition',
  'contraindications',
  'notes',
] as const;

/** Each allergy has its own two columns, so that no character in it needs a list syntax. */
export async function buildClientsCsv(workspace: Workspace): Promise<CsvFile> {
  const { orm } = workspace.database;
  const { language } = await loadSettings(workspace);
  const { t } = getI18n(language);
  const clientRows = await orm
    .select()
    .from(clients)
    .orderBy(SORT_KEY_COLUMNS[language], clients.id);
  if (clientRows.length === 0) {
    throw new UserFacingError('The clients table has no row', 'csvExport.noClients');
  }

  const allergyRows = await orm
    .select()
    .from(allergies)
    .orderBy(allergies.clientId, allergies.orderIndex);
  const allergiesByClient = groupByKey(allergyRows, ({ clientId }) => clientId);
  const maxAllergyCount = [...allergiesByClient.values()].reduce(
    (count, { length }) => Math.max(count, length),
    1,
  );
  const allergyIndexes = Array.from({ length: maxAllergyCount }, (_, index) => index);

  const headers = [
    ...FIELDS.map((field) => t(`common.clientField.${field}`)),
    ...allergyIndexes.flatMap((index) => [
      t('csvExport.allergyHeader.singleAllergy', { number: index + 1 }),
      t('csvExport.allergyHeader.allergyDetails', { number: index + 1 }),
    ]),
  ];
  const rows = clientRows.map((client) => [
    ...FIELDS.map((field) => {
      // Excel reads an ISO date in every region.
      if (field === 'birthDate') return client.birthDate ?? '';
      if (field === 'skinType')
        return client.skinType ? t(`common.skinType.${client.skinType}`) : '';
      return escapeTextCell(client[field]);
    }),
    ...allergyIndexes.flatMap((index) => {
      const allergy = allergiesByClient.get(client.id)?.[index];
      return [allergy?.substance ?? null, allergy?.details ?? null].map(escapeTextCell);
    }),
  ]);

  const today = toLocalDate(workspace.services.clock.getNow());
  return { name: `glowfile-clients-${today}.csv`, text: formatCsv(headers, rows, language) };
}
