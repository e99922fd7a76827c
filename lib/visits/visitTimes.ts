import type { Visit } from '@/lib/database/schema';
import type { Formats } from '@/lib/formats';
import {
  addLocalDays,
  addLocalMinutes,
  getBirthdayInYear,
  getDatePart,
  getMinuteOfDay,
  getTimePart,
  getYear,
  isInSameYear,
  joinDateAndTime,
  type LocalDate,
  type LocalDateTime,
  type LocalTime,
} from '@/utils/localDate';

export type TimeSlot = Pick<Visit, 'startAt' | 'durationMin'>;

const SLOT_STEP_MIN = 15;
const DEFAULT_START_TIME = '09:00';
const LAST_START_TIME = '23:45';
/** For a procedure without a repeat interval. Whole weeks keep the client's weekday. */
const DEFAULT_REPEAT_DAYS = 28;

export function getEndAt({ startAt, durationMin }: TimeSlot): LocalDateTime {
  return addLocalMinutes(startAt, durationMin);
}

export function roundUpToSlotStep(dateTime: LocalDateTime): LocalDateTime {
  const minuteOfDay = getMinuteOfDay(getTimePart(dateTime));
  const roundedMinute = Math.ceil(minuteOfDay / SLOT_STEP_MIN) * SLOT_STEP_MIN;
  return addLocalMinutes(dateTime, roundedMinute - minuteOfDay);
}

/** The next quarter of an hour when `date` is today, else the morning. */
export function suggestStartTime(date: LocalDate, now: LocalDateTime): LocalTime {
  if (date !== getDatePart(now)) return DEFAULT_START_TIME;
  const startAt = roundUpToSlotStep(now);
  return getDatePart(startAt) === date ? getTimePart(startAt) : LAST_START_TIME;
}

/** The same time of day, `repeatDays` after `previousStartAt` but never before `now`. */
export function suggestRepeatStartAt(
  previousStartAt: LocalDateTime,
  repeatDays: number | null,
  now: LocalDateTime,
): LocalDateTime {
  const time = getTimePart(previousStartAt);
  const dueDate = addLocalDays(getDatePart(previousStartAt), repeatDays ?? DEFAULT_REPEAT_DAYS);
  const today = getDatePart(now);
  const earliestDate = time > getTimePart(now) ? today : addLocalDays(today, 1);
  return joinDateAndTime(dueDate > earliestDate ? dueDate : earliestDate, time);
}

export function isOnBirthday(startAt: LocalDateTime, birthDate: LocalDate | null): boolean {
  if (birthDate === null) return false;
  return getBirthdayInYear(birthDate, getYear(startAt)) === getDatePart(startAt);
}

/** Names the weekday in the current year, and the year in any other. */
export function formatVisitDate(
  { formatDate }: Formats,
  date: LocalDate | LocalDateTime,
  today: LocalDate,
): string {
  return formatDate(date, isInSameYear(date, today) ? 'weekdayDayMonth' : 'medium');
}

export function formatTimeSlot({ formatTime }: Formats, slot: TimeSlot): string {
  return `${formatTime(slot.startAt)} – ${formatTime(getEndAt(slot))}`;
}
