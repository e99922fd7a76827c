import type { Formats } from '@/lib/formats';
import type { Granularity } from '@/lib/income/buckets';
import { getYear, type LocalDate } from '@/utils/localDate';

/** Spans `bucketCount` adjacent bars and names the first of them. */
interface AxisLabel {
  date: LocalDate;
  bucketCount: number;
  /** The label, then the enclosing month or year where that changes. Empty if nothing fits. */
  lines: string[];
}

/** Fits a 360 dp screen, and gives each day of a week its own label. */
const MAX_LABEL_COUNT = 7;

function formatTick(date: LocalDate, granularity: Granularity, { formatDate }: Formats): string {
  if (granularity === 'day') return String(Number(date.slice(8)));
  return granularity === 'month' ? formatDate(date, 'monthShort') : String(getYear(date));
}

function formatEnclosingUnit(
  date: LocalDate,
  granularity: Granularity,
  { formatDate }: Formats,
): string | null {
  if (granularity === 'day') return formatDate(date, 'monthShort');
  return granularity === 'month' ? String(getYear(date)) : null;
}

export function buildAxisLabels(
  dates: LocalDate[],
  granularity: Granularity,
  formats: Formats,
): AxisLabel[] {
  if (granularity === 'day' && dates.length <= MAX_LABEL_COUNT) {
    return dates.map((date) => ({
      date,
      bucketCount: 1,
      lines: [formats.formatDate(date, 'weekdayShort')],
    }));
  }

  const step = Math.ceil(dates.length / MAX_LABEL_COUNT);
  const labeledDates = dates.filter((_, dateIndex) => dateIndex % step === 0);
  const units = labeledDates.map((date) => formatEnclosingUnit(date, granularity, formats));
  const hasSeveralUnits = new Set(units).size > 1;

  return labeledDates.map((date, labelIndex) => {
    const bucketCount = Math.min(step, dates.length - labelIndex * step);
    if (bucketCount < step) return { date, bucketCount, lines: [] };
    const tick = formatTick(date, granularity, formats);
    const unit = units[labelIndex];
    const isUnitShown = hasSeveralUnits && unit && unit !== units[labelIndex - 1];
    return { date, bucketCount, lines: isUnitShown ? [tick, unit] : [tick] };
  });
}
