import { and, desc, eq, gte, lte, notExists, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { LISTED_CLIENT_COLUMNS, type ListedClient } from '@/lib/clients/clientList';
import { buildPage, PAGE_SIZE, type Page } from '@/lib/clients/paging';
import { clients, procedures, visits } from '@/lib/database/schema';
import type { Workspace } from '@/lib/workspace';
import type { LocalDate } from '@/utils/localDate';

export interface DueClient extends ListedClient {
  dueDate: LocalDate;
  procedure: { id: string; name: string; archived: boolean };
}

/**
 * Clients whose last completed procedure has reached its repeat interval and who have no planned
 * visit from today on, most recently due first.
 */
export async function loadDuePage(
  workspace: Workspace,
  today: LocalDate,
  offset = 0,
): Promise<Page<DueClient>> {
  const { orm } = workspace.database;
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

  const rows = await orm
    .select({
      ...LISTED_CLIENT_COLUMNS,
      dueDate,
      procedure: { id: procedures.id, name: procedures.name, archived: procedures.archived },
    })
    .from(clients)
    .innerJoin(lastVisit, eq(sql`${lastVisit}.rowid`, lastVisitRowId))
    .innerJoin(procedures, eq(procedures.id, lastVisit.procedureId))
    .where(and(lte(dueDate, today), notExists(upcomingVisits)))
    .orderBy(desc(dueDate), clients.id)
    .limit(PAGE_SIZE)
    .offset(offset);
  return buildPage(rows, offset);
}
