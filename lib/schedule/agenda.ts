import type { VisitStatus } from '@/constants/enums';
import type { ScheduledVisit } from '@/lib/schedule/scheduleQueries';
import { getEndAt, roundUpToSlotStep, suggestStartTime } from '@/lib/visits/visitTimes';
import {
  addLocalMinutes,
  getDatePart,
  joinDateAndTime,
  type LocalDate,
  type LocalDateTime,
} from '@/utils/localDate';

export interface FreeGap {
  startAt: LocalDateTime;
  /** Null for the rest of the day. */
  endAt: LocalDateTime | null;
}

export type AgendaItem = { type: 'visit'; visit: ScheduledVisit } | { type: 'gap'; gap: FreeGap };

export interface Takings {
  completedMinor: number;
  /** Completed and planned visits together. */
  expectedMinor: number;
}

const MIN_GAP_MIN = 30;
/** The rest of the day is offered before this time, or before a later cancelled visit. */
const END_OF_WORKING_DAY = '20:00';

const NEXT_STATUSES: Record<VisitStatus, VisitStatus> = {
  planned: 'completed',
  completed: 'cancelled',
  cancelled: 'planned',
};

export function getNextStatus(status: VisitStatus): VisitStatus {
  return NEXT_STATUSES[status];
}

function getLater(first: LocalDateTime, second: LocalDateTime): LocalDateTime {
  return first > second ? first : second;
}

function hasRoomBefore(visit: ScheduledVisit, freeFrom: LocalDateTime): boolean {
  return addLocalMinutes(freeFrom, MIN_GAP_MIN) <= visit.startAt;
}

/** The gaps that can still be booked between and after one day's `visits`, which are in order. */
function findFreeGaps(visits: ScheduledVisit[], now: LocalDateTime): FreeGap[] {
  const firstVisit = visits.at(0);
  const lastVisit = visits.at(-1);
  if (!firstVisit || !lastVisit) return [];

  const gaps: FreeGap[] = [];
  let freeFrom = getLater(firstVisit.startAt, roundUpToSlotStep(now));
  for (const visit of visits.filter(({ status }) => status !== 'cancelled')) {
    if (hasRoomBefore(visit, freeFrom)) {
      gaps.push({ startAt: freeFrom, endAt: visit.startAt });
    }
    freeFrom = getLater(freeFrom, getEndAt(visit));
  }
  const workingDayEndAt = joinDateAndTime(getDatePart(lastVisit.startAt), END_OF_WORKING_DAY);
  if (freeFrom < workingDayEndAt || hasRoomBefore(lastVisit, freeFrom)) {
    gaps.push({ startAt: freeFrom, endAt: null });
  }
  return gaps;
}

/**
 * Merges one day's `visits` with its free gaps. A gap precedes only the visits that leave room for
 * it, cancelled or not, so a row keeps its position while its status is cycled.
 */
export function buildAgenda(visits: ScheduledVisit[], now: LocalDateTime): AgendaItem[] {
  const items: AgendaItem[] = visits.map((visit) => ({ type: 'visit', visit }));
  for (const gap of findFreeGaps(visits, now)) {
    const laterIndex = items.findIndex(
      (item) => item.type === 'visit' && hasRoomBefore(item.visit, gap.startAt),
    );
    items.splice(laterIndex === -1 ? items.length : laterIndex, 0, { type: 'gap', gap });
  }
  return items;
}

/** The start of the day's first free gap, if it has one. */
export function suggestStartAt(
  date: LocalDate,
  visits: ScheduledVisit[],
  now: LocalDateTime,
): LocalDateTime {
  const [firstGap] = findFreeGaps(visits, now);
  return firstGap?.startAt ?? joinDateAndTime(date, suggestStartTime(date, now));
}

/** The first planned visit that has not ended, which may be in progress. */
export function findNextVisit(
  visits: ScheduledVisit[],
  now: LocalDateTime,
): ScheduledVisit | undefined {
  return visits.find((visit) => visit.status === 'planned' && getEndAt(visit) > now);
}

function sumPrices(visits: ScheduledVisit[]): number {
  return visits.reduce((totalMinor, visit) => totalMinor + visit.priceMinor, 0);
}

export function calculateTakings(visits: ScheduledVisit[]): Takings {
  return {
    completedMinor: sumPrices(visits.filter((visit) => visit.status === 'completed')),
    expectedMinor: sumPrices(visits.filter((visit) => visit.status !== 'cancelled')),
  };
}
