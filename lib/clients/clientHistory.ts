import { count, desc, eq, sql } from 'drizzle-orm';

import type { VisitStatus } from '@/constants/enums';
import { loadClient, type ClientWithAllergies } from '@/lib/clients/clients';
import { buildPage, PAGE_SIZE, type Page } from '@/lib/clients/paging';
import { visits } from '@/lib/database/schema';
import { loadThumbnailMarks, type ThumbnailMark } from '@/lib/faceMaps/thumbnailMarks';
import type { Workspace } from '@/lib/workspace';
import type { LocalDateTime } from '@/utils/localDate';

interface VisitTotals {
  /** Visits of every status. The other values count completed visits only. */
  visitCount: number;
  completedCount: number;
  paidMinor: number;
  lastVisitAt: LocalDateTime | null;
}

export interface ClientOverview {
  client: ClientWithAllergies;
  totals: VisitTotals;
}

export interface HistoryVisit {
  id: string;
  procedureName: string;
  startAt: LocalDateTime;
  priceMinor: number;
  status: VisitStatus;
  marks: ThumbnailMark[];
}

export async function loadClientOverview(
  workspace: Workspace,
  clientId: string,
): Promise<ClientOverview | null> {
  const onlyCompleted = sql`filter (where ${eq(visits.status, 'completed')})`;
  const [client, totals] = await Promise.all([
    loadClient(workspace, clientId),
    workspace.database.orm
      .select({
        visitCount: count(),
        completedCount: sql<number>`count(*) ${onlyCompleted}`,
        paidMinor: sql<number>`coalesce(sum(${visits.priceMinor}) ${onlyCompleted}, 0)`,
        lastVisitAt: sql<LocalDateTime | null>`max(${visits.startAt}) ${onlyCompleted}`,
      })
      .from(visits)
      .where(eq(visits.clientId, clientId))
      .get(),
  ]);
  return client && totals ? { client, totals } : null;
}

/** The client's visits of every status, newest first, with the marks of their thumbnails. */
export async function loadHistoryPage(
  workspace: Workspace,
  clientId: string,
  offset = 0,
): Promise<Page<HistoryVisit>> {
  const { orm } = workspace.database;
  const rows = await orm
    .select({
      id: visits.id,
      procedureName: visits.procedureNameSnapshot,
      startAt: visits.startAt,
      priceMinor: visits.priceMinor,
      status: visits.status,
    })
    .from(visits)
    .where(eq(visits.clientId, clientId))
    .orderBy(desc(visits.startAt), visits.id)
    .limit(PAGE_SIZE)
    .offset(offset);
  const marksByVisitId = await loadThumbnailMarks(
    orm,
    rows.map(({ id }) => id),
  );
  return buildPage(
    rows.map((visit) => ({ ...visit, marks: marksByVisitId.get(visit.id) ?? [] })),
    offset,
  );
}
