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
/** The rest of the day is offered for booking only before this time. */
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

/**
 * Inserts the free gaps that can still be booked between and after one day's `visits`, which are
 * in order of start. A cancelled visit occupies no time.
 */
export function buildAgenda(visits: ScheduledVisit[], now: LocalDateTime): AgendaItem[] {
  const [firstVisit] = visits;
  if (!firstVisit) return [];

  const items: AgendaItem[] = [];
  let freeFrom = getLater(firstVisit.startAt, roundUpToSlotStep(now));
  for (const visit of visits) {
    if (visit.status !== 'cancelled') {
      if (addLocalMinutes(freeFrom, MIN_GAP_MIN) <= visit.startAt) {
        items.push({ type: 'gap', gap: { startAt: freeFrom, endAt: visit.startAt } });
      }
      freeFrom = getLater(freeFrom, getEndAt(visit));
    }
    items.push({ type: 'visit', visit });
  }
  if (freeFrom < joinDateAndTime(getDatePart(firstVisit.startAt), END_OF_WORKING_DAY)) {
    items.push({ type: 'gap', gap: { startAt: freeFrom, endAt: null } });
  }
  return items;
}

/** The start of the day's first free gap, if it has one. */
export function suggestStartAt(
  date: LocalDate,
  visits: ScheduledVisit[],
  now: LocalDateTime,
): LocalDateTime {
  const firstGapItem = buildAgenda(visits, now).find((item) => item.type === 'gap');
  return firstGapItem?.gap.startAt ?? joinDateAndTime(date, suggestStartTime(date, now));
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
