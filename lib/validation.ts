import * as v from 'valibot';

import {
  MAX_DURATION_MIN,
  MAX_NAME_LENGTH,
  MAX_PRICE_MINOR,
  MAX_TEXT_LENGTH,
  MIN_DURATION_MIN,
} from '@/constants/limits';
import type { MessageKey } from '@/lib/i18n';
import { parsePriceMinor } from '@/utils/money';
import { cleanLine, cleanText } from '@/utils/text';

// Field rules shared by several forms. Each takes typed text and outputs the stored value.

/** An issue's message is a translation key; this function has the compiler check it. */
export function checkKey(messageKey: MessageKey): string {
  return messageKey;
}

export function convertEmptyToNull<Text extends string>(text: Text | ''): Text | null {
  return text === '' ? null : text;
}

export const nameSchema = v.pipe(
  v.string(),
  v.transform(cleanLine),
  v.nonEmpty(checkKey('validation.nameRequired')),
  v.maxLength(MAX_NAME_LENGTH, checkKey('validation.nameTooLong')),
);

export const optionalTextSchema = v.pipe(
  v.string(),
  v.transform(cleanText),
  v.maxLength(MAX_TEXT_LENGTH, checkKey('validation.textTooLong')),
  v.transform(convertEmptyToNull<string>),
);

export const priceSchema = v.pipe(
  v.string(),
  v.transform(parsePriceMinor),
  v.number(checkKey('validation.priceInvalid')),
  v.maxValue(MAX_PRICE_MINOR, checkKey('validation.priceTooHigh')),
);

export const durationSchema = v.pipe(
  v.string(),
  v.transform(cleanLine),
  v.regex(/^\d+ ?(min\.?|хв\.?)?$/i, checkKey('validation.durationInvalid')),
  v.transform((text) => parseInt(text, 10)),
  v.minValue(MIN_DURATION_MIN, checkKey('validation.durationInvalid')),
  v.maxValue(MAX_DURATION_MIN, checkKey('validation.durationInvalid')),
);
