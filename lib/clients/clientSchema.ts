import * as v from 'valibot';

import { SKIN_TYPES } from '@/constants/enums';
import {
  MAX_EMAIL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PHONE_DIGITS,
  MIN_PHONE_DIGITS,
} from '@/constants/limits';
import { checkKey, convertEmptyToNull, nameSchema, optionalTextSchema } from '@/lib/validation';
import { isLocalDate, type LocalDate } from '@/utils/localDate';
import { buildUniquenessKey, cleanLine, cleanPhone, extractDigits } from '@/utils/text';

/** The client form's values. An empty string means that the field is not set. */
export interface ClientInput {
  fullName: string;
  phone: string;
  email: string;
  birthDate: string;
  skinType: (typeof SKIN_TYPES)[number] | '';
  skinCondition: string;
  contraindications: string;
  notes: string;
  allergies: { substance: string; details: string }[];
}

/** A validated client, ready to store. */
export interface ClientValues {
  fullName: string;
  phone: string | null;
  email: string | null;
  birthDate: LocalDate | null;
  skinType: (typeof SKIN_TYPES)[number] | null;
  skinCondition: string | null;
  contraindications: string | null;
  notes: string | null;
  allergies: { substance: string; details: string | null }[];
}

export const EMPTY_CLIENT_INPUT: ClientInput = {
  fullName: '',
  phone: '',
  email: '',
  birthDate: '',
  skinType: '',
  skinCondition: '',
  contraindications: '',
  notes: '',
  allergies: [],
};

export function isPhone(text: string): boolean {
  const digitCount = extractDigits(text).length;
  return (
    /^[\d +()-]+$/.test(text) && digitCount >= MIN_PHONE_DIGITS && digitCount <= MAX_PHONE_DIGITS
  );
}

export function isEmail(text: string): boolean {
  return text.length <= MAX_EMAIL_LENGTH && /^[^\s@,;<>]+@([\p{L}\d-]+\.)+\p{L}{2,}$/u.test(text);
}

const phoneSchema = v.pipe(
  v.string(),
  v.transform(cleanPhone),
  v.check((text) => text === '' || isPhone(text), checkKey('validation.phoneInvalid')),
  v.transform(convertEmptyToNull<string>),
);

const emailSchema = v.pipe(
  v.string(),
  v.transform(cleanLine),
  v.check((text) => text === '' || isEmail(text), checkKey('validation.emailInvalid')),
  v.transform(convertEmptyToNull<string>),
);

const allergySchema = v.pipe(
  v.object({
    substance: v.pipe(
      v.string(),
      v.transform(cleanLine),
      v.maxLength(MAX_NAME_LENGTH, checkKey('validation.nameTooLong')),
    ),
    details: optionalTextSchema,
  }),
  v.forward(
    v.check(
      ({ substance, details }) => substance !== '' || details === null,
      checkKey('validation.substanceRequired'),
    ),
    ['substance'],
  ),
);

const allergyListSchema = v.pipe(
  v.array(allergySchema),
  v.rawCheck(({ dataset, addIssue }) => {
    if (!dataset.typed) return;
    const keys = dataset.value.map(({ substance }) => buildUniquenessKey(substance));
    dataset.value.forEach((allergy, index, input) => {
      const key = buildUniquenessKey(allergy.substance);
      if (key === '' || keys.indexOf(key) === index) return;
      addIssue({
        message: checkKey('validation.allergyDuplicate'),
        path: [
          { type: 'array', origin: 'value', input, key: index, value: allergy },
          {
            type: 'object',
            origin: 'value',
            input: allergy,
            key: 'substance',
            value: allergy.substance,
          },
        ],
      });
    });
  }),
  v.transform((allergies) => allergies.filter(({ substance }) => substance !== '')),
);

/** The rules for a client, shared by the form and the import. */
export function createClientSchema(today: LocalDate): v.GenericSchema<ClientInput, ClientValues> {
  return v.object({
    fullName: nameSchema,
    phone: phoneSchema,
    email: emailSchema,
    birthDate: v.pipe(
      v.string(),
      v.check((date) => date === '' || isLocalDate(date), checkKey('validation.dateInvalid')),
      v.check((date) => date <= today, checkKey('validation.birthDateInFuture')),
      v.transform(convertEmptyToNull<string>),
    ),
    skinType: v.pipe(
      v.picklist([...SKIN_TYPES, '']),
      v.transform(convertEmptyToNull<(typeof SKIN_TYPES)[number]>),
    ),
    skinCondition: optionalTextSchema,
    contraindications: optionalTextSchema,
    notes: optionalTextSchema,
    allergies: allergyListSchema,
  });
}
