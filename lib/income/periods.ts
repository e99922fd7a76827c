import type { Formats } from '@/lib/formats';
import {
  addLocalDays,
  addLocalMonths,
  countDaysBetween,
  getMonthRange,
  getWeekRange,
  getYear,
  isInSameYear,
  type DateRange,
  type LocalDate,
  type WeekdayIndex,
} from '@/utils/localDate';

export const PERIOD_KINDS = ['day', 'week', 'month', 'custom'] as const;
export type PeriodKind = (typeof PERIOD_KINDS)[number];

/** `offset` counts periods from `range`, or from the one that contains today, following the clock. */
export type Period =
  | { kind: Exclude<PeriodKind, 'custom'>; offset: number }
  | { kind: 'custom'; offset: number; range: DateRange };

export function getYearRange(year: number): DateRange {
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

function isSameRange(first: DateRange, second: DateRange): boolean {
  return first.from === second.from && first.to === second.to;
}

/** The range between two dates in either order; it is never reversed. */
export function createOrderedRange(first: LocalDate, second: LocalDate): DateRange {
  return first <= second ? { from: first, to: second } : { from: second, to: first };
}

export function countDays({ from, to }: DateRange): number {
  return countDaysBetween(from, to) + 1;
}

/** The number of calendar months that `range` overlaps. */
export function countMonths({ from, to }: DateRange): number {
  const getMonthIndex = (date: LocalDate): number => getYear(date) * 12 + Number(date.slice(5, 7));
  return getMonthIndex(to) - getMonthIndex(from) + 1;
}

/** Moves `range` by `offset` times its length: in months if it covers whole months, else in days. */
export function shiftRange(range: DateRange, offset: number): DateRange {
  const { from, to } = range;
  const coversWholeMonths = from === getMonthRange(from).from && to === getMonthRange(to).to;
  if (coversWholeMonths) {
    const monthCount = offset * countMonths(range);
    return {
      from: addLocalMonths(from, monthCount),
      to: getMonthRange(addLocalMonths(to, monthCount)).to,
    };
  }
  const dayCount = offset * countDays(range);
  return { from: addLocalDays(from, dayCount), to: addLocalDays(to, dayCount) };
}

/**
 * The range that `range` is compared with: the preceding one of the same length. While `range` is
 * in progress, only as many days of it as have elapsed by `today`.
 */
export function getComparisonRange(range: DateRange, today: LocalDate): DateRange {
  const previousRange = shiftRange(range, -1);
  const isInProgress = range.from <= today && today < range.to;
  if (!isInProgress) return previousRange;
  const matchingDate = addLocalDays(previousRange.from, countDaysBetween(range.from, today));
  // The preceding month can have fewer days than have elapsed.
  return matchingDate < previousRange.to ? { ...previousRange, to: matchingDate } : previousRange;
}

export function getPeriodRange(
  period: Period,
  today: LocalDate,
  firstWeekday: WeekdayIndex,
): DateRange {
  switch (period.kind) {
    case 'day':
      return shiftRange({ from: today, to: today }, period.offset);
    case 'week':
      return shiftRange(getWeekRange(today, firstWeekday), period.offset);
    case 'month':
      return shiftRange(getMonthRange(today), period.offset);
    case 'custom':
      return shiftRange(period.range, period.offset);
  }
}

/** Names a whole year or month, and omits the year from dates in the year of `today`. */
export function formatDateRange(
  range: DateRange,
  today: LocalDate,
  { formatDate }: Formats,
): string {
  const { from, to } = range;
  if (isSameRange(range, getYearRange(getYear(from)))) return String(getYear(from));
  if (isSameRange(range, getMonthRange(from))) return formatDate(from, 'monthYear');

  const isInCurrentYear = isInSameYear(from, today) && isInSameYear(to, today);
  if (from === to) return formatDate(from, isInCurrentYear ? 'weekdayDayMonth' : 'medium');
  const style = isInCurrentYear ? 'dayMonth' : 'medium';
  // No-break spaces let a long range wrap only at the dash.
  return [from, to].map((date) => formatDate(date, style).replace(/ /g, '\u00A0')).join(' – ');
}
