import { and, between, eq } from 'drizzle-orm';

import { formatAmountCell, formatCsv } from '@/lib/csvExport/csvFormat';
import type { CsvFile } from '@/lib/csvExport/shareCsv';
import { escapeTextCell } from '@/lib/csvExport/textCells';
import { clients, visits } from '@/lib/database/schema';
import { UserFacingError } from '@/lib/errors';
import { getI18n } from '@/lib/i18n';
import { loadSettings } from '@/lib/settings/settings';
import type { Workspace } from '@/lib/workspace';
import { getDatePart, getDateTimeBounds, getTimePart, type DateRange } from '@/utils/localDate';

const COLUMNS = ['date', 'time', 'client', 'procedure', 'duration', 'price', 'currency'] as const;

/** The completed visits in `range`. It is meant for bookkeeping, so it has no treatment notes. */
export async function buildVisitsCsv(workspace: Workspace, range: DateRange): Promise<CsvFile> {
  const { language, currency } = await loadSettings(workspace);
  const { t } = getI18n(language);
  const visitRows = await workspace.database.orm
    .select({
      startAt: visits.startAt,
      clientName: clients.fullName,
      procedureName: visits.procedureNameSnapshot,
      durationMin: visits.durationMin,
      priceMinor: visits.priceMinor,
    })
    .from(visits)
    .innerJoin(clients, eq(clients.id, visits.clientId))
    .where(
      and(eq(visits.status, 'completed'), between(visits.startAt, ...getDateTimeBounds(range))),
    )
    .orderBy(visits.startAt);
  if (visitRows.length === 0) {
    throw new UserFacingError(
      `No completed visit between from=${range.from} and to=${range.to}`,
      'csvExport.noVisits',
    );
  }

  const headers = COLUMNS.map((column) => t(`csvExport.visitHeader.${column}`));
  const rows = visitRows.map((visit) => [
    getDatePart(visit.startAt),
    getTimePart(visit.startAt),
    escapeTextCell(visit.clientName),
    escapeTextCell(visit.procedureName),
    String(visit.durationMin),
    formatAmountCell(visit.priceMinor, language),
    currency,
  ]);
  return {
    name: `glowfile-visits-${range.from}_${range.to}.csv`,
    text: formatCsv(headers, rows, language),
  };
}
