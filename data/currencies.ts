/** Symbols by ISO 4217 code, in menu order. Any other currency is shown as its code. */
export const CURRENCY_SYMBOLS: Record<string, string> = {
  EUR: '€',
  USD: '$',
  UAH: '₴',
  PLN: 'zł',
  GBP: '£',
  CHF: 'CHF',
  CZK: 'Kč',
  CAD: '$',
  AUD: '$',
};
