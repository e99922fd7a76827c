import fc from 'fast-check';

import { createFakeDevice } from '@/dev/standIns/fakeDevice';
import { createFormats } from '@/lib/formats';
import {
  createOrderedRange,
  formatDateRange,
  getComparisonRange,
  getPeriodRange,
  shiftRange,
} from '@/lib/income/periods';
import { addLocalDays } from '@/utils/localDate';

const TODAY = '2027-01-12';
const dateArbitrary = fc.nat(1500).map((dayCount) => addLocalDays('2025-01-01', dayCount));

test.each([
  ['day', 0, '2027-01-12', '2027-01-12'],
  ['day', -12, '2026-12-31', '2026-12-31'],
  ['week', 0, '2027-01-11', '2027-01-17'],
  ['week', -2, '2026-12-28', '2027-01-03'],
  ['month', 0, '2027-01-01', '2027-01-31'],
  ['month', 1, '2027-02-01', '2027-02-28'],
  ['month', 13, '2028-02-01', '2028-02-29'],
])('the %s at offset %i runs from %s to %s', (kind, offset, from, to) => {
  expect(getPeriodRange({ kind, offset }, TODAY, 1)).toEqual({ from, to });
});

test('a week starts on the given first weekday', () => {
  expect(getPeriodRange({ kind: 'week', offset: 0 }, TODAY, 0).from).toBe('2027-01-10');
});

test.each([
  ['days', '2027-05-10', '2027-05-19', '2027-04-30', '2027-05-09'],
  ['a short month', '2027-02-01', '2027-02-28', '2027-01-01', '2027-01-31'],
  ['a quarter', '2027-04-01', '2027-06-30', '2027-01-01', '2027-03-31'],
  ['a leap year', '2028-01-01', '2028-12-31', '2027-01-01', '2027-12-31'],
])('a custom range of %s moves back by its length', (_name, from, to, previousFrom, previousTo) => {
  expect(getPeriodRange({ kind: 'custom', offset: -1, range: { from, to } }, TODAY, 1)).toEqual({
    from: previousFrom,
    to: previousTo,
  });
});

test('the previous range ends on the day before the range starts', () => {
  fc.assert(
    fc.property(dateArbitrary, dateArbitrary, (first, second) => {
      const range = createOrderedRange(first, second);

      expect(shiftRange(range, -1).to).toBe(addLocalDays(range.from, -1));
    }),
    { seed: 1 },
  );
});

test('two dates in reverse order give a forward range', () => {
  expect(createOrderedRange('2027-05-10', '2027-05-01')).toEqual({
    from: '2027-05-01',
    to: '2027-05-10',
  });
});

test.each([
  ['2027-01-12', '2027-01-12', /^Tue,? 12 Jan$/],
  ['2026-12-31', '2026-12-31', /^31 Dec 2026$/],
  ['2027-01-04', '2027-01-10', /^4 Jan – 10 Jan$/],
  ['2026-12-28', '2027-01-03', /^28 Dec 2026 – 3 Jan 2027$/],
  ['2027-02-01', '2027-02-28', /^February 2027$/],
  ['2026-01-01', '2026-12-31', /^2026$/],
])('the range from %s to %s reads %s', (from, to, expectedPattern) => {
  const formats = createFormats(
    { language: 'en', currency: 'EUR' },
    createFakeDevice().getLocale(),
  );

  expect(formatDateRange({ from, to }, TODAY, formats).replace(/\s/g, ' ')).toMatch(
    expectedPattern,
  );
});

test.each([
  ['2027-02-20', '2027-02-28'],
  ['2027-03-01', '2027-02-01'],
  ['2027-03-12', '2027-02-12'],
  ['2027-03-30', '2027-02-28'],
  ['2027-04-05', '2027-02-28'],
])('on %s, March is compared with February up to %s', (today, expectedDate) => {
  const march = { from: '2027-03-01', to: '2027-03-31' };

  expect(getComparisonRange(march, today)).toEqual({ from: '2027-02-01', to: expectedDate });
});
