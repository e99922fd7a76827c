import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';

/** A calendar date without a time zone: `2027-01-12`. */
export type LocalDate = string;
/** A wall-clock time: `11:30`. */
export type LocalTime = string;
/** A wall-clock date and time without a time zone: `2027-01-12T11:30`. */
export type LocalDateTime = string;
/** 0 is Sunday. */
export type WeekdayIndex = 0 | 1 | 2 | 3 | 4 | 5 | 6;

/** Both ends are inclusive. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

const MINUTES_PER_DAY = 24 * 60;
export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = MINUTES_PER_DAY * MS_PER_MINUTE;

export function toLocalDate(instant: Date): LocalDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

export function toLocalDateTime(instant: Date): LocalDateTime {
  return lightFormat(instant, "yyyy-MM-dd'T'HH:mm");
}

/** Interprets `value` in the device's current time zone. */
export function toInstant(value: LocalDate | LocalDateTime): Date {
  return parseISO(value);
}

export function isLocalDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(parseISO(text));
}

export function getDatePart(value: LocalDate | LocalDateTime): LocalDate {
  return value.slice(0, 10);
}

export function getYear(value: LocalDate | LocalDateTime): number {
  return Number(value.slice(0, 4));
}

export function isInSameYear(first: LocalDate | LocalDateTime, second: LocalDate): boolean {
  return getYear(first) === getYear(second);
}

export function getTimePart(dateTime: LocalDateTime): LocalTime {
  return dateTime.slice(11, 16);
}

export function joinDateAndTime(date: LocalDate, time: LocalTime): LocalDateTime {
  return `${date}T${time}`;
}

/** The first and last minute of `range`, for an inclusive comparison with `startAt`. */
export function getDateTimeBounds(range: DateRange): [LocalDateTime, LocalDateTime] {
  return [joinDateAndTime(range.from, '00:00'), joinDateAndTime(range.to, '23:59')];
}

export function getMinuteOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function toLocalTime(minuteOfDay: number): LocalTime {
  const parts = [Math.floor(minuteOfDay / 60), minuteOfDay % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseISO(date), dayCount));
}

export function addLocalWeeks(date: LocalDate, weekCount: number): LocalDate {
  return addLocalDays(date, weekCount * 7);
}

export function addLocalMonths(date: LocalDate, monthCount: number): LocalDate {
  return toLocalDate(addMonths(parseISO(date), monthCount));
}

/** Wall-clock arithmetic: daylight-saving transitions do not affect the result. */
export function addLocalMinutes(dateTime: LocalDateTime, minuteCount: number): LocalDateTime {
  const totalMinutes = getMinuteOfDay(getTimePart(dateTime)) + minuteCount;
  const dayOffset = Math.floor(totalMinutes / MINUTES_PER_DAY);
  return joinDateAndTime(
    addLocalDays(getDatePart(dateTime), dayOffset),
    toLocalTime(totalMinutes - dayOffset * MINUTES_PER_DAY),
  );
}

/** Negative when `to` precedes `from`. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from));
}

export function listDates(range: DateRange): LocalDate[] {
  const dayCount = countDaysBetween(range.from, range.to) + 1;
  return Array.from({ length: dayCount }, (_, dayIndex) => addLocalDays(range.from, dayIndex));
}

export function getWeekRange(date: LocalDate, firstWeekday: WeekdayIndex): DateRange {
  const from = toLocalDate(startOfWeek(parseISO(date), { weekStartsOn: firstWeekday }));
  return { from, to: addLocalDays(from, 6) };
}

export function getMonthRange(date: LocalDate): DateRange {
  return { from: `${date.slice(0, 7)}-01`, to: toLocalDate(endOfMonth(parseISO(date))) };
}

/** A birthday on 29 February falls on 28 February in common years. */
export function getBirthdayInYear(birthDate: LocalDate, year: number): LocalDate {
  const birthday = `${year}${birthDate.slice(4)}`;
  return isLocalDate(birthday) ? birthday : `${year}-02-28`;
}

export function getAge(birthDate: LocalDate, today: LocalDate): number {
  const year = getYear(today);
  const isBirthdayReached = today >= getBirthdayInYear(birthDate, year);
  return year - getYear(birthDate) - (isBirthdayReached ? 0 : 1);
}
