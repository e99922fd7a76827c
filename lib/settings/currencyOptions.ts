import { CURRENCY_SYMBOLS } from '@/data/currencies';
import { getCurrencySymbol } from '@/utils/money';

/**
 * The built-in currencies, preceded by the selected and the device's currency when they are not
 * among them, so that the user can always return to her own.
 */
export function listCurrencyCodes(selectedCode: string, deviceCode: string | null): string[] {
  const builtInCodes = Object.keys(CURRENCY_SYMBOLS);
  const otherCodes = new Set([selectedCode, deviceCode ?? selectedCode]);
  return [...[...otherCodes].filter((code) => !builtInCodes.includes(code)), ...builtInCodes];
}

/** `EUR (€)`, or the code alone for a currency without a symbol. */
export function formatCurrencyOption(currencyCode: string): string {
  const symbol = getCurrencySymbol(currencyCode);
  return symbol === currencyCode ? currencyCode : `${currencyCode} (${symbol})`;
}
