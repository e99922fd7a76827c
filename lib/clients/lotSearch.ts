import { desc, eq, min, sql } from 'drizzle-orm';

import { LISTED_CLIENT_COLUMNS, type ListedClient } from '@/lib/clients/clientList';
import { clients, faceMaps, faceMarks, visits } from '@/lib/database/schema';
import { buildLotKey } from '@/lib/faceMaps/lotKey';
import type { Workspace } from '@/lib/workspace';
import type { LocalDateTime } from '@/utils/localDate';

export interface LotVisit {
  visitId: string;
  startAt: LocalDateTime;
  procedureName: string;
  /** As it was entered on a mark. */
  lotNumber: string;
  product: string | null;
  client: ListedClient;
}

/**
 * Every visit with a mark of exactly this lot, newest first. The status is ignored: for a recall,
 * a recorded lot counts even if the visit was never set to completed.
 */
export async function loadLotVisits(workspace: Workspace, lotNumber: string): Promise<LotVisit[]> {
  const lotKey = buildLotKey(lotNumber);
  if (lotKey === '') return [];
  return workspace.database.orm
    .select({
      visitId: visits.id,
      startAt: visits.startAt,
      procedureName: visits.procedureNameSnapshot,
      lotNumber: sql<string>`min(${faceMarks.lotNumber})`,
      product: min(faceMarks.product),
      client: LISTED_CLIENT_COLUMNS,
    })
    .from(faceMarks)
    .innerJoin(faceMaps, eq(faceMaps.id, faceMarks.faceMapId))
    .innerJoin(visits, eq(visits.id, faceMaps.visitId))
    .innerJoin(clients, eq(clients.id, visits.clientId))
    .where(eq(faceMarks.lotKey, lotKey))
    .groupBy(visits.id)
    .orderBy(desc(visits.startAt), visits.id);
}
