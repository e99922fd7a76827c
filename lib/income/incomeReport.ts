import { and, asc, between, count, desc, eq, max, min, sql, type SQL } from 'drizzle-orm';

import type { Orm } from '@/lib/database/database';
import { visits } from '@/lib/database/schema';
import {
  BUCKET_KEY_LENGTHS,
  listBucketDates,
  selectGranularity,
  type Granularity,
  type IncomeBucket,
} from '@/lib/income/buckets';
import { getComparisonRange } from '@/lib/income/periods';
import type { Workspace } from '@/lib/workspace';
import { getDatePart, getDateTimeBounds, type DateRange, type LocalDate } from '@/utils/localDate';

export interface ProcedureIncome {
  procedureId: string;
  /** The name snapshot of the latest visit, so that a rename leaves earlier periods unchanged. */
  name: string;
  visitCount: number;
  totalMinor: number;
}

export interface IncomeReport {
  range: DateRange;
  totalMinor: number;
  visitCount: number;
  /** See `getComparisonRange`. */
  previousRange: DateRange;
  previousTotalMinor: number;
  granularity: Granularity;
  /** One for each day, month or year of `range`, including those without income. */
  buckets: IncomeBucket[];
  /** Highest total first. */
  procedures: ProcedureIncome[];
}

const PRICE_SUM = sql<number>`coalesce(sum(${visits.priceMinor}), 0)`;
const IS_COMPLETED = eq(visits.status, 'completed');

function buildRangeFilter(range: DateRange): SQL | undefined {
  return and(IS_COMPLETED, between(visits.startAt, ...getDateTimeBounds(range)));
}

async function loadTotalMinor(orm: Orm, range: DateRange): Promise<number> {
  const [row] = await orm
    .select({ totalMinor: PRICE_SUM })
    .from(visits)
    .where(buildRangeFilter(range));
  return row?.totalMinor ?? 0;
}

async function loadBuckets(
  orm: Orm,
  range: DateRange,
  granularity: Granularity,
): Promise<IncomeBucket[]> {
  const keyLength = BUCKET_KEY_LENGTHS[granularity];
  const key = sql<string>`substr(${visits.startAt}, 1, ${keyLength})`.as('bucket_key');
  const rows = await orm
    .select({ key, totalMinor: PRICE_SUM })
    .from(visits)
    .where(buildRangeFilter(range))
    .groupBy((fields) => fields.key);
  const totalsByKey = new Map(rows.map((row) => [row.key, row.totalMinor]));
  return listBucketDates(range, granularity).map((date) => ({
    date,
    totalMinor: totalsByKey.get(date.slice(0, keyLength)) ?? 0,
  }));
}

function loadProcedureIncomes(orm: Orm, range: DateRange): Promise<ProcedureIncome[]> {
  return orm
    .select({
      procedureId: visits.procedureId,
      // SQLite reads a bare column from the row that supplies the query's max().
      latestStartAt: max(visits.startAt),
      name: visits.procedureNameSnapshot,
      visitCount: count(),
      totalMinor: PRICE_SUM,
    })
    .from(visits)
    .where(buildRangeFilter(range))
    .groupBy(visits.procedureId)
    .orderBy(desc(PRICE_SUM), asc(visits.procedureNameSnapshot));
}

/** Sums completed visits by the local day on which they start. */
export async function loadIncomeReport(
  workspace: Workspace,
  range: DateRange,
  today: LocalDate,
): Promise<IncomeReport> {
  if (range.from > range.to) {
    throw new RangeError(`range.from=${range.from} is after range.to=${range.to}`);
  }
  const { orm } = workspace.database;
  const granularity = selectGranularity(range);
  const previousRange = getComparisonRange(range, today);
  const [procedures, buckets, previousTotalMinor] = await Promise.all([
    loadProcedureIncomes(orm, range),
    loadBuckets(orm, range, granularity),
    loadTotalMinor(orm, previousRange),
  ]);
  return {
    range,
    totalMinor: procedures.reduce((sum, { totalMinor }) => sum + totalMinor, 0),
    visitCount: procedures.reduce((sum, { visitCount }) => sum + visitCount, 0),
    previousRange,
    previousTotalMinor,
    granularity,
    buckets,
    procedures,
  };
}

/** From the first completed visit to the last, or null when there is none. */
export async function loadCompletedVisitRange(workspace: Workspace): Promise<DateRange | null> {
  const { orm } = workspace.database;
  // SQLite answers min() or max() from the index only when it is the sole aggregate of a query.
  const [[first], [last]] = await Promise.all([
    orm
      .select({ startAt: min(visits.startAt) })
      .from(visits)
      .where(IS_COMPLETED),
    orm
      .select({ startAt: max(visits.startAt) })
      .from(visits)
      .where(IS_COMPLETED),
  ]);
  if (!first?.startAt || !last?.startAt) return null;
  return { from: getDatePart(first.startAt), to: getDatePart(last.startAt) };
}

/** A whole percentage, or null when the previous period had no income to compare with. */
export function getChangePercent({
  totalMinor,
  previousTotalMinor,
}: Pick<IncomeReport, 'totalMinor' | 'previousTotalMinor'>): number | null {
  if (previousTotalMinor === 0) return null;
  return Math.round(((totalMinor - previousTotalMinor) / previousTotalMinor) * 100);
}

export function getAverageMinor({
  totalMinor,
  visitCount,
}: Pick<IncomeReport, 'totalMinor' | 'visitCount'>): number | null {
  return visitCount === 0 ? null : Math.round(totalMinor / visitCount);
}
