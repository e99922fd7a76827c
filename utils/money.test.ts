import fc from 'fast-check';

import { LANGUAGES } from '@/constants/enums';
import { MAX_PRICE_MINOR } from '@/constants/limits';
import { CURRENCY_SYMBOLS } from '@/data/currencies';
import { createFakeDevice } from '@/dev/standIns/fakeDevice';
import { createFormats } from '@/lib/formats';
import { createAmountFormatter, parsePriceMinor } from '@/utils/money';

test.each([
  ['49,90', 4990],
  ['49.90', 4990],
  ['49,9', 4990],
  ['1 250,50', 125050],
  ['1.250,50', 125050],
  ['1,250.50', 125050],
  ['1’250.50', 125050],
  ['19.99', 1999],
  ['0', 0],
  [',50', 50],
  ['50.', 5000],
  ['50,-', 5000],
  ['1.250', 125000],
  ['1,250', 125000],
  ['1,234,567', 123456700],
  [' €50 ', 5000],
  ['150 zł', 15000],
  ['1\u00A0200 грн', 120000],
])('parses %j as %i minor units', (text, expectedMinor) => {
  expect(parsePriceMinor(text)).toBe(expectedMinor);
});

test.each([
  '-5',
  '1e3',
  '12,3456',
  '',
  ' ',
  '.',
  '0,125',
  '1.250.50',
  '1,25,000',
  '1 2',
  'free',
  '9'.repeat(30),
])('rejects %j', (text) => {
  expect(parsePriceMinor(text)).toBeNull();
});

test.each(LANGUAGES)('parses every price back from its %s formatting', (language) => {
  const locale = createFakeDevice().getLocale();
  const formatsList = Object.keys(CURRENCY_SYMBOLS).map((currency) =>
    createFormats({ language, currency }, locale),
  );
  fc.assert(
    fc.property(fc.nat(MAX_PRICE_MINOR), fc.constantFrom(...formatsList), (priceMinor, formats) => {
      expect(parsePriceMinor(formats.formatAmount(priceMinor))).toBe(priceMinor);
      expect(parsePriceMinor(formats.formatMoney(priceMinor))).toBe(priceMinor);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('refuses to format a fraction of a minor unit', () => {
  expect(() => createAmountFormatter('en')(10.5)).toThrow('amountMinor must be an integer');
});
