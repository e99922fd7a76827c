import { and, like, notLike, or, sql, type SQL } from 'drizzle-orm';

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

/** Stored numbers that start like `phoneText` in another notation. */
function listNotationConditions(phoneText: string): (SQL | undefined)[] {
  const typedDigits = extractSignificantDigits(phoneText);
  const storedDigits = sql`ltrim(${clients.phoneDigits}, '0')`;
  if (isInternational(phoneText)) {
    const nationalConditions = COUNTRY_CODE_LENGTHS.filter((length) => length < typedDigits.length)
      .map((length) => like(storedDigits, `${typedDigits.slice(length)}%`))
      .map((condition) => and(condition, notLike(clients.phone, '+%')));
    return [like(storedDigits, `${typedDigits}%`), ...nationalConditions];
  }
  if (!extractDigits(phoneText).startsWith('0')) return [];
  return COUNTRY_CODE_LENGTHS.map((length) =>
    like(storedDigits, `${'_'.repeat(length)}${typedDigits}%`),
  );
}

function buildContainsCondition(digits: string): SQL {
  return sql`instr(${clients.phoneDigits}, ${digits}) > 0`;
}

/**
 * Matches a stored phone that contains the typed digits, or that starts with the same number in
 * the other notation: `0171 0` finds `+49 171 0…`, and `+49 171 0` finds `0171 0…`.
 */
export function buildPhoneCondition(phoneText: string): SQL | undefined {
  // Every notation contains these digits. Testing them first spares most rows the slower patterns.
  const commonDigits = extractSignificantDigits(phoneText).slice(MAX_COUNTRY_CODE_LENGTH);
  return and(
    buildContainsCondition(commonDigits),
    or(buildContainsCondition(extractDigits(phoneText)), ...listNotationConditions(phoneText)),
  );
}
