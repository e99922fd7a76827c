import type { ReminderOffsetMin } from '@/constants/enums';
import type { Procedure, Visit } from '@/lib/database/schema';
import type { Formats } from '@/lib/formats';
import type { VisitInput } from '@/lib/visits/visitSchema';
import { suggestStartTime } from '@/lib/visits/visitTimes';
import {
  getDatePart,
  getTimePart,
  type LocalDate,
  type LocalDateTime,
  type LocalTime,
} from '@/utils/localDate';

type ProcedureInput = Pick<VisitInput, 'procedureId' | 'duration' | 'price'>;

interface NewVisitDefaults {
  now: LocalDateTime;
  reminderOffsetMin: ReminderOffsetMin;
  procedure: Procedure | null;
  clientId?: string;
  date?: LocalDate;
  time?: LocalTime;
}

const EMPTY_PROCEDURE_INPUT: ProcedureInput = { procedureId: '', duration: '', price: '' };

/** The fields that choosing `procedure` fills in. */
export function buildProcedureInput(procedure: Procedure, formats: Formats): ProcedureInput {
  return {
    procedureId: procedure.id,
    duration: String(procedure.durationMin),
    price: formats.formatAmount(procedure.priceMinor),
  };
}

export function buildNewVisitInput(defaults: NewVisitDefaults, formats: Formats): VisitInput {
  const { now, procedure, reminderOffsetMin } = defaults;
  const date = defaults.date ?? getDatePart(now);
  return {
    ...(procedure ? buildProcedureInput(procedure, formats) : EMPTY_PROCEDURE_INPUT),
    clientId: defaults.clientId ?? '',
    date,
    time: defaults.time ?? suggestStartTime(date, now),
    reminderOffsetMin,
    noteBefore: '',
    noteAfter: '',
  };
}

export function buildExistingVisitInput(visit: Visit, formats: Formats): VisitInput {
  return {
    clientId: visit.clientId,
    procedureId: visit.procedureId,
    date: getDatePart(visit.startAt),
    time: getTimePart(visit.startAt),
    duration: String(visit.durationMin),
    price: formats.formatAmount(visit.priceMinor),
    reminderOffsetMin: visit.reminderOffsetMin ?? 0,
    noteBefore: visit.noteBefore ?? '',
    noteAfter: visit.noteAfter ?? '',
  };
}
