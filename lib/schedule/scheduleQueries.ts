import { and, between, count, desc, eq, gt, inArray, lt, ne, sql, type SQL } from 'drizzle-orm';

import { MAX_DURATION_MIN } from '@/constants/limits';
import type { Orm } from '@/lib/database/database';
import { allergies, clients, visits, type Visit } from '@/lib/database/schema';
import { loadVisitDetails, type VisitDetails } from '@/lib/visits/visitDetails';
import { getEndAt, type TimeSlot } from '@/lib/visits/visitTimes';
import type { Workspace } from '@/lib/workspace';
import {
  addLocalMinutes,
  getDateTimeBounds,
  joinDateAndTime,
  type DateRange,
  type LocalDate,
  type LocalDateTime,
} from '@/utils/localDate';

export interface ScheduledVisit extends Pick<
  Visit,
  'id' | 'startAt' | 'durationMin' | 'priceMinor' | 'status' | 'procedureNameSnapshot'
> {
  clientName: string;
  clientBirthDate: LocalDate | null;
  /** The client has an allergy or a contraindication. */
  hasAlert: boolean;
}

const SCHEDULED_VISIT_COLUMNS = {
  id: visits.id,
  startAt: visits.startAt,
  durationMin: visits.durationMin,
  priceMinor: visits.priceMinor,
  status: visits.status,
  procedureNameSnapshot: visits.procedureNameSnapshot,
  clientName: clients.fullName,
  clientBirthDate: clients.birthDate,
  hasAlert: sql`${clients.contraindications} is not null
    or exists (select 1 from ${allergies} where ${allergies.clientId} = ${clients.id})`.mapWith(
    Boolean,
  ),
};

/** Earliest first. Visits with the same start keep the order in which they were booked. */
function selectScheduledVisits(orm: Orm, condition: SQL | undefined): Promise<ScheduledVisit[]> {
  return orm
    .select(SCHEDULED_VISIT_COLUMNS)
    .from(visits)
    .innerJoin(clients, eq(clients.id, visits.clientId))
    .where(condition)
    .orderBy(visits.startAt, sql`${visits}.rowid`);
}

function buildRangeCondition(range: DateRange): SQL {
  return between(visits.startAt, ...getDateTimeBounds(range));
}

function buildOverdueCondition(today: LocalDate): SQL | undefined {
  return and(eq(visits.status, 'planned'), lt(visits.startAt, joinDateAndTime(today, '00:00')));
}

/** A visit that runs past midnight belongs to the day on which it starts. */
export function loadDayVisits(workspace: Workspace, date: LocalDate): Promise<ScheduledVisit[]> {
  const condition = buildRangeCondition({ from: date, to: date });
  return selectScheduledVisits(workspace.database.orm, condition);
}

/** Days without a visit are absent. */
export async function countVisitsByDate(
  workspace: Workspace,
  range: DateRange,
): Promise<Record<LocalDate, number>> {
  const date = sql<LocalDate>`substr(${visits.startAt}, 1, 10)`;
  const rows = await workspace.database.orm
    .select({ date, visitCount: count() })
    .from(visits)
    .where(buildRangeCondition(range))
    .groupBy(date);
  return Object.fromEntries(rows.map((row) => [row.date, row.visitCount]));
}

/** The planned visits that share a minute with `slot`, other than `excludedVisitId`. */
export async function findOverlappingVisits(
  workspace: Workspace,
  slot: TimeSlot,
  excludedVisitId?: string,
): Promise<ScheduledVisit[]> {
  const candidates = await selectScheduledVisits(
    workspace.database.orm,
    and(
      eq(visits.status, 'planned'),
      gt(visits.startAt, addLocalMinutes(slot.startAt, -MAX_DURATION_MIN)),
      lt(visits.startAt, getEndAt(slot)),
      excludedVisitId === undefined ? undefined : ne(visits.id, excludedVisitId),
    ),
  );
  return candidates.filter((candidate) => getEndAt(candidate) > slot.startAt);
}

/** The planned visit that is in progress at `now` failing that, the first one after it. */
export async function loadUpcomingVisit(
  workspace: Workspace,
  now: LocalDateTime,
): Promise<VisitDetails | null> {
  const [currentVisit] = await findOverlappingVisits(workspace, { startAt: now, durationMin: 1 });
  const upcomingVisit =
    currentVisit ??
    (await workspace.database.orm
      .select({ id: visits.id })
      .from(visits)
      .where(and(eq(visits.status, 'planned'), gt(visits.startAt, now)))
      .orderBy(visits.startAt)
      .limit(1)
      .get());
  return upcomingVisit ? loadVisitDetails(workspace, upcomingVisit.id) : null;
}

/** A visit is overdue when it is still planned after its day. */
export async function countOverdueVisits(workspace: Workspace, today: LocalDate): Promise<number> {
  return workspace.database.orm.$count(visits, buildOverdueCondition(today));
}

export interface OverdueFilter {
  today: LocalDate;
  limit: number;
  /** Listed whatever their status, so that a row stays in position while its chip is cycled. */
  retainedVisitIds: string[];
}

/** The latest `limit` overdue visits and the retained ones, latest first. */
export async function loadOverdueVisits(
  workspace: Workspace,
  { today, limit, retainedVisitIds }: OverdueFilter,
): Promise<ScheduledVisit[]> {
  const { orm } = workspace.database;
  const overdueRows = await orm
    .select({ id: visits.id })
    .from(visits)
    .where(buildOverdueCondition(today))
    .orderBy(desc(visits.startAt))
    .limit(limit);
  // One list of ids: with an OR of two, SQLite can choose to scan all visits in start order.
  const visitIds = [...overdueRows.map(({ id }) => id), ...retainedVisitIds];
  if (visitIds.length === 0) return [];
  const rows = await selectScheduledVisits(orm, inArray(visits.id, visitIds));
  return rows.reverse();
}
