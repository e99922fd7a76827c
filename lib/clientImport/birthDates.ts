import type { DateOrder } from '@/lib/clientImport/sourceTable';
import { addLocalDays, isLocalDate, type LocalDate } from '@/utils/localDate';
import { cleanLine } from '@/utils/text';

export type BirthDateResult =
  | { kind: 'date'; date: LocalDate }
  /** `date` is the day and month in a leap year. */
  | { kind: 'withoutYear'; date: LocalDate }
  | { kind: 'ambiguous' }
  | { kind: 'invalid' };

interface DateParts {
  year: string | undefined;
  month: number;
  day: number;
}

/** Apple writes 1604 for a birthday without a year. */
const PLACEHOLDER_YEARS = ['1604', '0000'];
/** A date cell without a date format is saved as the number of days since this one. */
const SPREADSHEET_EPOCH = '1899-12-30';
/** Programs write earlier dates, such as 0001-01-01 and 1899-12-30, for an empty field. */
const EARLIEST_BIRTH_DATE = '1900-01-01';
const LEAP_YEAR = '2000';
const MONTH_COUNT = 12;

/** How each month's name starts in English, German, Polish and Ukrainian. */
const MONTH_PATTERNS = [
  /^(jan|jän|sty|січ)/,
  /^(feb|lut|лют)/,
  /^(mar|mär|mrz|бер)/,
  /^(apr|kwi|кві)/,
  /^(ma[yij]|тра)/,
  /^(jun|cze|чер)/,
  /^(jul|lip|лип)/,
  /^(aug|sie|сер)/,
  /^(sep|wrz|вер)/,
  /^(o[ck]t|pa[źz]|жов)/,
  /^(nov|lis|лис)/,
  /^(de[cz]|gru|гру)/,
];

const TIME_SUFFIX = /(?:t|,? )\d{1,2}:\d{2}.*$|t\d{4,6}(?:z|[+-]\d+)?$/;
const YEAR_WORD_SUFFIX = /(?<=\d) ?(?:r|roku|р|року)\.?$/;
const YEAR_FIRST = /^(\d{4})[-./ ](\d{1,2})[-./ ](\d{1,2})\.?$/;
const DAY_SERIAL = /^(\d{5})(?:[.,]0+)?$/;
const COMPACT = /^(?:(\d{4})|--)(\d{2})-?(\d{2})$/;
const YEAR_LAST = /^(\d{1,2}) ?([-./, ]) ?(\d{1,2})(?: ?\2 ?(\d{4}|\d{2})|\.)?$/;
const DAY_THEN_NAME = /^(\d{1,2})(?:st|nd|rd|th)?[-./ ]*(\p{L}+)[-.,/ ]*(\d{4}|\d{2})?$/u;
const NAME_THEN_DAY = /^(\p{L}+)[. ]+(\d{1,2})(?:st|nd|rd|th)?(?:[, ]+(\d{4}))?$/u;

function normalizeDateText(text: string): string {
  return cleanLine(text)
    .toLowerCase()
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(TIME_SUFFIX, '')
    .replace(YEAR_WORD_SUFFIX, '');
}

function findMonth(monthName = ''): number {
  return MONTH_PATTERNS.findIndex((pattern) => pattern.test(monthName)) + 1;
}

/** The forms whose day and month cannot be confused. */
function parseUnambiguousParts(text: string): DateParts | null {
  const serial = DAY_SERIAL.exec(text);
  if (serial) return parseUnambiguousParts(addLocalDays(SPREADSHEET_EPOCH, Number(serial[1])));

  const yearFirst = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (yearFirst) {
    return { year: yearFirst[1], month: Number(yearFirst[2]), day: Number(yearFirst[3]) };
  }
  const dayFirst = DAY_THEN_NAME.exec(text);
  if (dayFirst) {
    return { year: dayFirst[3], month: findMonth(dayFirst[2]), day: Number(dayFirst[1]) };
  }
  const nameFirst = NAME_THEN_DAY.exec(text);
  if (!nameFirst) return null;
  return { year: nameFirst[3], month: findMonth(nameFirst[1]), day: Number(nameFirst[2]) };
}

interface NumericDate {
  first: number;
  second: number;
  separator: string | undefined;
  year: string | undefined;
}

function parseNumericDate(text: string): NumericDate | null {
  const match = YEAR_LAST.exec(text);
  if (!match) return null;
  return { first: Number(match[1]), separator: match[2], second: Number(match[3]), year: match[4] };
}

function resolveParts({ year, month, day }: DateParts, today: LocalDate): BirthDateResult {
  const monthDay = [month, day].map((part) => String(part).padStart(2, '0')).join('-');
  if (year === undefined || PLACEHOLDER_YEARS.includes(year)) {
    const date = `${LEAP_YEAR}-${monthDay}`;
    return isLocalDate(date) ? { kind: 'withoutYear', date } : { kind: 'invalid' };
  }
  // A two-digit year is the latest one that is not in the future.
  const fullYears = year.length === 2 ? [`20${year}`, `19${year}`] : [year];
  const date = fullYears
    .map((fullYear) => `${fullYear}-${monthDay}`)
    .find((candidate) => candidate >= EARLIEST_BIRTH_DATE && candidate <= today);
  return date && isLocalDate(date) ? { kind: 'date', date } : { kind: 'invalid' };
}

export function parseBirthDate(
  cell: string,
  dateOrder: DateOrder | null,
  today: LocalDate,
): BirthDateResult {
  const text = normalizeDateText(cell);
  const parts = parseUnambiguousParts(text);
  if (parts) return resolveParts(parts, today);

  const numericDate = parseNumericDate(text);
  if (!numericDate) return { kind: 'invalid' };
  const { first, second, year } = numericDate;
  if (dateOrder === null && first !== second) return { kind: 'ambiguous' };
  const [month, day] = dateOrder === 'monthFirst' ? [first, second] : [second, first];
  return resolveParts({ year, month, day }, today);
}

interface DateOrderAnalysis {
  /** Null when only the user can tell. */
  dateOrder: DateOrder | null;
  /** A cell that reads differently in each order, when the column does not prove one order. */
  ambiguousCell: string | null;
}

/** Decides the order of day and month for a whole column. */
export function analyzeDateOrder(cells: string[]): DateOrderAnalysis {
  const dates = cells.flatMap((cell) => {
    const date = parseNumericDate(normalizeDateText(cell));
    return date && date.first !== date.second ? [{ ...date, cell }] : [];
  });
  const hasDayFirst = dates.some(
    ({ first, second }) => first > MONTH_COUNT && second <= MONTH_COUNT,
  );
  const hasMonthFirst = dates.some(
    ({ first, second }) => second > MONTH_COUNT && first <= MONTH_COUNT,
  );
  if (hasDayFirst !== hasMonthFirst) {
    return { dateOrder: hasDayFirst ? 'dayFirst' : 'monthFirst', ambiguousCell: null };
  }
  const example =
    dates.find(({ first, second }) => Math.max(first, second) <= MONTH_COUNT) ?? dates[0];
  // Every locale that writes dates with dots puts the day first.
  const isDotted = !hasMonthFirst && dates.every(({ separator }) => separator === '.');
  return { dateOrder: isDotted ? 'dayFirst' : null, ambiguousCell: example?.cell ?? null };
}
