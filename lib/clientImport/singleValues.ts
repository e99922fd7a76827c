import type { SkinType } from '@/constants/enums';
import { parseBirthDate } from '@/lib/clientImport/birthDates';
import {
  findSkinType,
  isRoundedNumber,
  normalizeEmail,
  normalizePhone,
} from '@/lib/clientImport/cellValues';
import type { DateOrder } from '@/lib/clientImport/sourceTable';
import type { RowWarning } from '@/lib/clientImport/warnings';
import { isEmail, isPhone } from '@/lib/clients/clientSchema';
import type { Formats } from '@/lib/formats';
import type { LocalDate } from '@/utils/localDate';
import { extractDigits } from '@/utils/text';

// A client has one phone, e-mail, birth date and skin type, while a row can offer several.

type Candidate<Value> =
  /** Candidates with an equal `key` are the same value. */
  | { isValid: true; value: Value; key: string }
  | { isValid: false; kind: RowWarning['kind']; text: string };

export function checkPhone(text: string): Candidate<string> {
  if (isRoundedNumber(text)) return { isValid: false, kind: 'roundedPhone', text };
  const value = normalizePhone(text);
  if (!isPhone(value)) return { isValid: false, kind: 'invalidValue', text };
  return { isValid: true, value, key: extractDigits(value) };
}

export function checkEmail(text: string): Candidate<string> {
  const value = normalizeEmail(text);
  if (!isEmail(value)) return { isValid: false, kind: 'invalidValue', text };
  return { isValid: true, value, key: value.toLowerCase() };
}

export function checkSkinType(text: string): Candidate<SkinType> {
  const value = findSkinType(text);
  if (!value) return { isValid: false, kind: 'invalidValue', text };
  return { isValid: true, value, key: value };
}

export function checkBirthDate(
  text: string,
  dateOrder: DateOrder | null,
  { today, formatDate }: { today: LocalDate; formatDate: Formats['formatDate'] },
): Candidate<LocalDate> {
  const result = parseBirthDate(text, dateOrder, today);
  switch (result.kind) {
    case 'date':
      return { isValid: true, value: result.date, key: result.date };
    case 'withoutYear':
      return {
        isValid: false,
        kind: 'birthdayWithoutYear',
        text: formatDate(result.date, 'dayMonthLong'),
      };
    case 'ambiguous':
      return { isValid: false, kind: 'ambiguousDate', text };
    case 'invalid':
      return { isValid: false, kind: 'invalidValue', text };
  }
}

/** Returns the first valid candidate, or `''`, and a warning for each other distinct one. */
export function selectValue<Value extends string>(
  field: RowWarning['field'],
  candidates: Candidate<Value>[],
): { value: Value | ''; warnings: RowWarning[] } {
  const validValues = new Map<string, Value>();
  const warnings: RowWarning[] = [];
  for (const candidate of candidates) {
    if (!candidate.isValid) {
      warnings.push({ kind: candidate.kind, field, value: candidate.text });
    } else if (!validValues.has(candidate.key)) {
      const { key, value } = candidate;
      if (validValues.size > 0) warnings.push({ kind: 'additionalValue', field, value });
      validValues.set(key, value);
    }
  }
  const [value = ''] = validValues.values();
  return { value, warnings };
}
