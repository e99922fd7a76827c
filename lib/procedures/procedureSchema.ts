import * as v from 'valibot';

import type { Procedure } from '@/lib/database/schema';
import type { Formats } from '@/lib/formats';
import { checkKey, durationSchema, nameSchema, priceSchema } from '@/lib/validation';
import { buildUniquenessKey, cleanLine } from '@/utils/text';

export type ProcedureValues = Pick<Procedure, 'name' | 'durationMin' | 'priceMinor' | 'repeatDays'>;
/** The text of each form field. */
export type ProcedureInput = Record<keyof ProcedureValues, string>;

const DEFAULT_DURATION_MIN = 60;
/** Empty, or an integer from 1 to 999. */
const REPEAT_DAYS_PATTERN = /^(0*[1-9]\d{0,2})?$/;

const repeatDaysSchema = v.pipe(
  v.string(),
  v.transform(cleanLine),
  v.regex(REPEAT_DAYS_PATTERN, checkKey('procedures.repeatInvalid')),
  v.transform((text) => (text === '' ? null : Number(text))),
);

/** `reservedNameKeys` holds the uniqueness keys that the name must not match. */
export function createProcedureSchema(
  reservedNameKeys: readonly string[],
): v.GenericSchema<ProcedureInput, ProcedureValues> {
  return v.object({
    name: v.pipe(
      nameSchema,
      v.check(
        (name) => !reservedNameKeys.includes(buildUniquenessKey(name)),
        checkKey('procedures.nameTaken'),
      ),
    ),
    durationMin: durationSchema,
    priceMinor: priceSchema,
    repeatDays: repeatDaysSchema,
  });
}

export function buildNewProcedureInput(name = ''): ProcedureInput {
  return { name, durationMin: String(DEFAULT_DURATION_MIN), priceMinor: '', repeatDays: '' };
}

export function toProcedureInput(procedure: Procedure, { formatAmount }: Formats): ProcedureInput {
  return {
    name: procedure.name,
    durationMin: String(procedure.durationMin),
    priceMinor: formatAmount(procedure.priceMinor),
    repeatDays: String(procedure.repeatDays ?? ''),
  };
}
