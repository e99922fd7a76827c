import { CURRENCY_SYMBOLS } from '@/data/currencies';
import { formatCurrencyOption, listCurrencyCodes } from '@/lib/settings/currencyOptions';

const BUILT_IN_CODES = Object.keys(CURRENCY_SYMBOLS);

test('lists a built-in currency once', () => {
  expect(listCurrencyCodes('PLN', 'EUR')).toEqual(BUILT_IN_CODES);
});

test('keeps a selected currency that is not built in', () => {
  expect(listCurrencyCodes('SEK', null)).toEqual(['SEK', ...BUILT_IN_CODES]);
});

test('keeps the device’s currency after another is selected', () => {
  expect(listCurrencyCodes('EUR', 'SEK')).toEqual(['SEK', ...BUILT_IN_CODES]);
});

test.each([
  ['UAH', 'UAH (₴)'],
  ['SEK', 'SEK'],
])('shows %s as "%s"', (currencyCode, expectedText) => {
  expect(formatCurrencyOption(currencyCode)).toBe(expectedText);
});
