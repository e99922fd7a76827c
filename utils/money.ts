import { CURRENCY_SYMBOLS } from '@/data/currencies';
import { cleanLine } from '@/utils/text';

const MINOR_PER_MAJOR = 100;
const CURRENCY_MARK = '(?:[€$₴£]|zł|kč|грн\\.?|eur|usd|uah|pln|gbp|chf|czk|cad|aud)';
const OUTER_CURRENCY_MARK = new RegExp(`^${CURRENCY_MARK} ?| ?${CURRENCY_MARK}$`, 'i');
/** German and Polish price lists write a whole amount as `50,-`. */
const WHOLE_AMOUNT_DASH = /[.,][-–]$/;
/** An integer part, plain or grouped in threes by one separator, then up to two decimals. */
const PRICE_PATTERN = /^(\d*|[1-9]\d{0,2}([ .,'’])\d{3}(?:\2\d{3})*)(?:([.,])(\d{0,2}))?$/;

/** Parses a typed price into minor units. Returns null when `text` is not a non-negative price. */
export function parsePriceMinor(text: string): number | null {
  const numberText = cleanLine(text)
    .replace(OUTER_CURRENCY_MARK, '')
    .replace(WHOLE_AMOUNT_DASH, '');
  const match = PRICE_PATTERN.exec(numberText);
  if (!match) return null;

  const [, integerPart = '', groupSeparator, decimalSeparator, fractionPart = ''] = match;
  if (integerPart === '' && fractionPart === '') return null;
  if (groupSeparator !== undefined && groupSeparator === decimalSeparator) return null;

  const priceMinor = Number(integerPart.replace(/\D/g, '') + fractionPart.padEnd(2, '0'));
  return Number.isSafeInteger(priceMinor) ? priceMinor : null;
}

export function toMinorUnits(majorUnits: number): number {
  return majorUnits * MINOR_PER_MAJOR;
}

export function getCurrencySymbol(currencyCode: string): string {
  return CURRENCY_SYMBOLS[currencyCode] ?? currencyCode;
}

/** Returns a formatter of minor units without a currency symbol. Whole amounts omit decimals. */
export function createAmountFormatter(localeTag: string): (amountMinor: number) => string {
  const wholeFormat = new Intl.NumberFormat(localeTag, { maximumFractionDigits: 0 });
  const fractionFormat = new Intl.NumberFormat(localeTag, {
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });
  return (amountMinor) => {
    if (!Number.isSafeInteger(amountMinor)) {
      throw new RangeError(`amountMinor must be an integer, received ${amountMinor}`);
    }
    const format = amountMinor % MINOR_PER_MAJOR === 0 ? wholeFormat : fractionFormat;
    return format.format(amountMinor / MINOR_PER_MAJOR);
  };
}
