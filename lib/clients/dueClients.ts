import { and, desc, eq, gte, inArray, lt, lte, notExists, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { LISTED_CLIENT_COLUMNS, type ListedClient } from '@/lib/clients/clientList';
import { buildPage, PAGE_SIZE, type Page } from '@/lib/clients/paging';
import type { Orm } from '@/lib/database/database';
import { clients, procedures, visits } from '@/lib/database/schema';
import type { Workspace } from '@/lib/workspace';
import { addLocalDays, type DateRange, type LocalDate } from '@/utils/localDate';

export interface DueClient extends ListedClient {
  dueDate: LocalDate;
  procedure: { id: string; name: string; archived: boolean };
}

/** The first pages of a busy practice fall due within this many days before today. */
const RECENT_DAYS = 45;

/** Matches clients with a visit whose repeat interval ends between `from` and `to`. */
function buildRecentCondition(orm: Orm, { from, to }: DateRange): SQL {
  const subtractInterval = (date: LocalDate): SQL =>
    sql`date(${date}, -${procedures.repeatDays} || ' days')`;
  // CROSS JOIN fixes the loop order: one index range of visits for each procedure.
  const candidateIds = orm
    .select({ clientId: visits.clientId })
    .from(procedures)
    .crossJoin(visits)
    .where(
      and(
        eq(visits.procedureId, procedures.id),
        gte(visits.startAt, subtractInterval(from)),
        lt(visits.startAt, subtractInterval(addLocalDays(to, 1))),
      ),
    );
  return inArray(clients.id, candidateIds);
}

function selectDueClients(
  orm: Orm,
  today: LocalDate,
  offset: number,
  earliestDueDate?: LocalDate,
): Promise<DueClient[]> {
  const lastVisit = alias(visits, 'last_visit');
  const lastVisitRowId = orm
    .select({ rowId: sql`rowid` })
    .from(visits)
    .where(and(eq(visits.clientId, clients.id), eq(visits.status, 'completed')))
    .orderBy(desc(visits.startAt))
    .limit(1);
  const upcomingVisits = orm
    .select({ startAt: visits.startAt })
    .from(visits)
    .where(
      and(
        eq(visits.clientId, clients.id),
        eq(visits.status, 'planned'),
        gte(visits.startAt, today),
      ),
    );
  // NULL for a procedure without an interval, which excludes the client.
  const dueDate = sql<LocalDate>`date(${lastVisit.startAt}, ${procedures.repeatDays} || ' days')`;

  const recentCondition =
    earliestDueDate === undefined
      ? undefined
      : and(
          buildRecentCondition(orm, { from: earliestDueDate, to: today }),
          gte(dueDate, earliestDueDate),
        );

  return orm
    .select({
      ...LISTED_CLIENT_COLUMNS,
      dueDate,
      procedure: { id: procedures.id, name: procedures.name, archived: procedures.archived },
    })
    .from(clients)
    .innerJoin(lastVisit, eq(sql`${lastVisit}.rowid`, lastVisitRowId))
    .innerJoin(procedures, eq(procedures.id, lastVisit.procedureId))
    .where(and(lte(dueDate, today), notExists(upcomingVisits), recentCondition))
    .orderBy(desc(dueDate), clients.id)
    .limit(PAGE_SIZE)
    .offset(offset);
}

/**
 * Clients whose last completed procedure has reached its repeat interval and who have no planned
 * visit from today on, most recently due first. A page that recent dates fill needs no pass over
 * all clients.
 */
export async function loadDuePage(
  workspace: Workspace,
  today: LocalDate,
  offset = 0,
): Promise<Page<DueClient>> {
  const { orm } = workspace.database;
  const recentRows = await selectDueClients(orm, today, offset, addLocalDays(today, -RECENT_DAYS));
  const isPageFull = recentRows.length === PAGE_SIZE;
  return buildPage(isPageFull ? recentRows : await selectDueClients(orm, today, offset), offset);
}
