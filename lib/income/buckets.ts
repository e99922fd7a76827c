import type { Formats } from '@/lib/formats';
import { countDays, countMonths, getYearRange } from '@/lib/income/periods';
import {
  addLocalMonths,
  getMonthRange,
  getYear,
  listDates,
  type DateRange,
  type LocalDate,
} from '@/utils/localDate';

export type Granularity = 'day' | 'month' | 'year';

/** One bar of the chart. `date` is the first day of its day, month or year. */
export interface IncomeBucket {
  date: LocalDate;
  totalMinor: number;
}

/** The length of the ISO date prefix that identifies a bucket. */
export const BUCKET_KEY_LENGTHS: Record<Granularity, number> = { day: 10, month: 7, year: 4 };

// Above these counts, bars would be narrower than about 6 dp on a 360 dp screen.
const MAX_DAY_BUCKET_COUNT = 45;
const MAX_MONTH_BUCKET_COUNT = 36;

export function selectGranularity(range: DateRange): Granularity {
  if (countDays(range) <= MAX_DAY_BUCKET_COUNT) return 'day';
  return countMonths(range) <= MAX_MONTH_BUCKET_COUNT ? 'month' : 'year';
}

export function listBucketDates(range: DateRange, granularity: Granularity): LocalDate[] {
  switch (granularity) {
    case 'day':
      return listDates(range);
    case 'month':
      return Array.from({ length: countMonths(range) }, (_, monthIndex) =>
        addLocalMonths(getMonthRange(range.from).from, monthIndex),
      );
    case 'year':
      return Array.from(
        { length: getYear(range.to) - getYear(range.from) + 1 },
        (_, yearIndex) => getYearRange(getYear(range.from) + yearIndex).from,
      );
  }
}

/** The earliest bucket with the highest total, or null when every total is zero. */
export function findPeakBucket(buckets: IncomeBucket[]): IncomeBucket | null {
  const peakMinor = Math.max(...buckets.map(({ totalMinor }) => totalMinor));
  return buckets.find(({ totalMinor }) => totalMinor > 0 && totalMinor === peakMinor) ?? null;
}

export function formatBucketDate(
  date: LocalDate,
  granularity: Granularity,
  { formatDate }: Formats,
): string {
  if (granularity === 'year') return String(getYear(date));
  return formatDate(date, granularity === 'day' ? 'weekdayDayMonth' : 'monthYear');
}
