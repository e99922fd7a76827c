import * as v from 'valibot';

import { REMINDER_OFFSETS_MIN } from '@/constants/enums';
import { checkKey, durationSchema, optionalTextSchema, priceSchema } from '@/lib/validation';
import { isLocalDate, joinDateAndTime } from '@/utils/localDate';

export const visitSchema = v.pipe(
  v.object({
    clientId: v.pipe(v.string(), v.nonEmpty(checkKey('visits.clientRequired'))),
    procedureId: v.pipe(v.string(), v.nonEmpty(checkKey('visits.procedureRequired'))),
    date: v.pipe(v.string(), v.check(isLocalDate, checkKey('validation.dateInvalid'))),
    time: v.pipe(v.string(), v.isoTime(checkKey('validation.dateInvalid'))),
    duration: durationSchema,
    price: priceSchema,
    reminderOffsetMin: v.picklist(REMINDER_OFFSETS_MIN),
    noteBefore: optionalTextSchema,
    noteAfter: optionalTextSchema,
  }),
  v.transform(({ date, time, duration, price, reminderOffsetMin, ...columns }) => ({
    ...columns,
    startAt: joinDateAndTime(date, time),
    durationMin: duration,
    priceMinor: price,
    reminderOffsetMin: reminderOffsetMin === 0 ? null : reminderOffsetMin,
  })),
);

/** What the form holds. */
export type VisitInput = v.InferInput<typeof visitSchema>;
/** Validated, and named as the columns of `visits`. */
export type VisitValues = v.InferOutput<typeof visitSchema>;
