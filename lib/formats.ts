import type { Language } from '@/constants/enums';
import { getI18n } from '@/lib/i18n';
import type { DeviceLocale } from '@/platform/device';
import {
  getDatePart,
  type LocalDate,
  type LocalDateTime,
  type LocalTime,
  type WeekdayIndex,
} from '@/utils/localDate';
import { createAmountFormatter, getCurrencySymbol } from '@/utils/money';

/** Examples are for en-GB. */
const DATE_STYLES = {
  /** Tue */
  weekdayShort: { weekday: 'short' },
  /** Tuesday */
  weekday: { weekday: 'long' },
  /** Jan */
  monthShort: { month: 'short' },
  /** January */
  month: { month: 'long' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  /** 12 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** 12 January */
  dayMonthLong: { day: 'numeric', month: 'long' },
  /** Tue 12 Jan */
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 12 Jan 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 12 January 2027 */
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  /** Tuesday 12 January 2027 */
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

const MONTH_FIRST_REGIONS = ['US', 'CA', 'PH', 'PR', 'GU', 'AS', 'VI', 'MP', 'FM', 'MH'];
const NO_BREAK_SPACE = '\u00A0';
const BYTES_PER_MEGABYTE = 1_000_000;

export interface Formats {
  localeTag: string;
  firstWeekday: WeekdayIndex;
  uses24HourClock: boolean;
  currencySymbol: string;
  formatDate: (date: LocalDate | LocalDateTime, style: DateStyle) => string;
  formatTime: (time: LocalTime | LocalDateTime) => string;
  formatNumber: (value: number) => string;
  /** Without a currency symbol, as a price field shows it. */
  formatAmount: (amountMinor: number) => string;
  formatMoney: (amountMinor: number) => string;
  formatFileSize: (sizeBytes: number) => string;
}

function selectLocaleTag(language: Language, { regionCode }: DeviceLocale): string {
  if (language !== 'en') return language;
  return MONTH_FIRST_REGIONS.includes(regionCode ?? '') ? 'en-US' : 'en-GB';
}

function createDateFormatter(localeTag: string): Formats['formatDate'] {
  const dateFormats = new Map<DateStyle, Intl.DateTimeFormat>();
  return (date, style) => {
    // Parsing and formatting both use UTC, so the device's time zone cannot shift the date.
    const dateFormat =
      dateFormats.get(style) ??
      new Intl.DateTimeFormat(localeTag, { ...DATE_STYLES[style], timeZone: 'UTC' });
    dateFormats.set(style, dateFormat);
    return dateFormat.format(new Date(`${getDatePart(date)}T12:00:00Z`));
  };
}

function format12HourTime(time: LocalTime): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)}${NO_BREAK_SPACE}${hour < 12 ? 'AM' : 'PM'}`;
}

/** English follows the device's region; the other languages use 24 hours and Monday. */
export function createFormats(
  { language, currency }: { language: Language; currency: string },
  deviceLocale: DeviceLocale,
): Formats {
  const localeTag = selectLocaleTag(language, deviceLocale);
  const isEnglish = language === 'en';
  const uses24HourClock = !isEnglish || deviceLocale.uses24HourClock;
  const currencySymbol = getCurrencySymbol(currency);
  const isSymbolFirst = isEnglish && currencySymbol.length === 1;
  const formatAmount = createAmountFormatter(localeTag);
  const numberFormat = new Intl.NumberFormat(localeTag, { maximumFractionDigits: 3 });

  return {
    localeTag,
    firstWeekday: isEnglish ? deviceLocale.firstWeekday : 1,
    uses24HourClock,
    currencySymbol,
    formatDate: createDateFormatter(localeTag),
    formatTime: (time) => (uses24HourClock ? time.slice(-5) : format12HourTime(time.slice(-5))),
    formatNumber: (value) => numberFormat.format(value),
    formatAmount,
    formatMoney: (amountMinor) =>
      isSymbolFirst
        ? currencySymbol + formatAmount(amountMinor)
        : formatAmount(amountMinor) + NO_BREAK_SPACE + currencySymbol,
    formatFileSize(sizeBytes) {
      const megabytes = Math.ceil((sizeBytes * 10) / BYTES_PER_MEGABYTE) / 10;
      return getI18n(language).t('common.megabytes', { size: numberFormat.format(megabytes) });
    },
  };
}
