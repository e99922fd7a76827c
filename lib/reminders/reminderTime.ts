import { MS_PER_MINUTE, toInstant, type LocalDateTime } from '@/utils/localDate';

/** `offsetMin` of elapsed time before `startAt`, read in the device's current time zone. */
export function getReminderInstant(startAt: LocalDateTime, offsetMin: number): Date {
  return new Date(toInstant(startAt).getTime() - offsetMin * MS_PER_MINUTE);
}
