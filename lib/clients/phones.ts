import { and, like, not, or, sql, type SQL } from 'drizzle-orm';

import { clients } from '@/lib/database/schema';
import { cleanPhone, extractDigits } from '@/utils/text';

const COUNTRY_CODE_LENGTHS = [1, 2, 3];
const MAX_COUNTRY_CODE_LENGTH = Math.max(...COUNTRY_CODE_LENGTHS);
/** A number with this many digits can include a country code even without a leading "+". */
const MIN_INTERNATIONAL_DIGITS = 11;

/** True for a whole or partly typed phone number. */
export function isPhoneText(text: string): boolean {
  return /^[\d +()-]+$/.test(cleanPhone(text));
}

/** The digits without the trunk prefix 0 or the international prefix 00. */
export function extractSignificantDigits(phone: string): string {
  return extractDigits(phone).replace(/^0+/, '');
}

function isInternational(phone: string): boolean {
  return /^\(?(\+|00)/.test(phone) || extractDigits(phone).length >= MIN_INTERNATIONAL_DIGITS;
}

/** True when the numbers differ at most in formatting, prefix and the presence of a country code. */
export function isSamePhone(firstPhone: string, secondPhone: string): boolean {
  const first = extractSignificantDigits(firstPhone);
  const second = extractSignificantDigits(secondPhone);
  return (
    (first.endsWith(second) || second.endsWith(first)) &&
    Math.abs(first.length - second.length) <= MAX_COUNTRY_CODE_LENGTH
  );
}

/**
 * Matches a stored phone that contains the typed digits, or that starts with the same number in
 * the other notation: `0171 0` finds `+49 171 0…`, and `+49 171 0` finds `0171 0…`.
 */
export function buildPhoneCondition(phoneText: string): SQL | undefined {
  const digits = extractDigits(phoneText);
  const typedDigits = extractSignificantDigits(phoneText);
  const storedDigits = sql`ltrim(${clients.phoneDigits}, '0')`;
  const isStoredNational = not(like(clients.phone, '+%'));
  const conditions: (SQL | undefined)[] = [sql`instr(${clients.phoneDigits}, ${digits}) > 0`];

  if (isInternational(phoneText)) {
    conditions.push(typedDigits === '' ? undefined : like(storedDigits, `${typedDigits}%`));
    for (const codeLength of COUNTRY_CODE_LENGTHS.filter((length) => length < typedDigits.length)) {
      conditions.push(
        and(like(storedDigits, `${typedDigits.slice(codeLength)}%`), isStoredNational),
      );
    }
  }
  if (digits.startsWith('0') && typedDigits !== '') {
    for (const codeLength of COUNTRY_CODE_LENGTHS) {
      conditions.push(like(storedDigits, `${'_'.repeat(codeLength)}${typedDigits}%`));
    }
  }
  return or(...conditions);
}
