import * as v from 'valibot';

import { AMOUNT_UNITS } from '@/constants/enums';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { checkKey, convertEmptyToNull, optionalTextSchema } from '@/lib/validation';
import { cleanLine } from '@/utils/text';

export const THOUSANDTHS_PER_UNIT = 1000;

/** Up to three digits on each side of a decimal point or comma. */
const AMOUNT_PATTERN = /^(\d{0,3})(?:[.,](\d{0,3}))?$/;

/** Returns null for empty text, and NaN for text that is not an amount. */
function parseAmountThousandths(text: string): number | null {
  if (text === '') return null;
  const match = AMOUNT_PATTERN.exec(text);
  if (!match) return NaN;
  const [, wholeDigits = '', fractionDigits = ''] = match;
  return Number(wholeDigits + fractionDigits.padEnd(3, '0'));
}

const amountMessage = checkKey('faceMaps.amountInvalid');
const amountSchema = v.pipe(
  v.string(),
  v.transform(cleanLine),
  v.transform(parseAmountThousandths),
  v.nullable(v.pipe(v.number(amountMessage), v.minValue(1, amountMessage))),
);

const optionalLineSchema = v.pipe(
  v.string(),
  v.transform(cleanLine),
  v.maxLength(MAX_NAME_LENGTH, checkKey('validation.nameTooLong')),
  v.transform(convertEmptyToNull<string>),
);

export const markSchema = v.pipe(
  v.object({
    x: v.number(),
    y: v.number(),
    zone: v.string(),
    color: v.string(),
    note: optionalTextSchema,
    product: optionalLineSchema,
    amount: amountSchema,
    amountUnit: v.picklist(AMOUNT_UNITS),
    lotNumber: optionalLineSchema,
  }),
  v.transform(({ amount, amountUnit, ...mark }) => ({
    ...mark,
    amountThousandths: amount,
    amountUnit: amount === null ? null : amountUnit,
  })),
);

/** A mark with its fields as typed. */
export type MarkInput = v.InferInput<typeof markSchema>;
/** A mark as it is stored. */
export type MarkValues = v.InferOutput<typeof markSchema>;
