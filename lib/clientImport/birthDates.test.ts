import { analyzeDateOrder, parseBirthDate } from '@/lib/clientImport/birthDates';

const TODAY = '2027-01-12';

test.each([
  ...['1988-04-23', '1988/4/23', '19880423', '32256', '1988-04-23T00:00:00Z', '1988-04-23 00:00'],
  ...['23.04.1988', '23. 4. 1988', '23/04/88', '23-04-1988', '23.04.1988 r.', '23.04.1988р.'],
  ...['23 April 1988', '23-Apr-88', 'April 23rd, 1988', '23 kwietnia 1988', '23 квітня 1988 р.'],
])('%s is 23 April 1988', (cell) => {
  expect(parseBirthDate(cell, 'dayFirst', TODAY)).toEqual({ kind: 'date', date: '1988-04-23' });
});

test.each([
  ['05.01.27', '2027-01-05'],
  ['13.01.27', '1927-01-13'],
])('the two-digit year of %s is the latest that is not in the future', (cell, date) => {
  expect(parseBirthDate(cell, 'dayFirst', TODAY)).toEqual({ kind: 'date', date });
});

test.each(['--02-29', '29.02.', '29 February', '1604-02-29'])('%s has no year', (cell) => {
  expect(parseBirthDate(cell, 'dayFirst', TODAY)).toEqual({
    kind: 'withoutYear',
    date: '2000-02-29',
  });
});

test.each([
  '30.02.1990',
  '2030-01-01',
  '0001-01-01',
  '30.12.1899',
  '1988',
  'spring',
  '12 Foo 1990',
])('%s is invalid', (cell) => {
  expect(parseBirthDate(cell, 'dayFirst', TODAY)).toEqual({ kind: 'invalid' });
});

test('a date that reads both ways is not guessed', () => {
  expect(parseBirthDate('01/02/1990', null, TODAY)).toEqual({ kind: 'ambiguous' });
});

test('a birth date does not depend on the time zone', () => {
  setTimeZone('America/Los_Angeles');
  expect(parseBirthDate('1991-03-01T00:00:00Z', null, TODAY)).toMatchObject({ date: '1991-03-01' });
});

test.each([
  ['one day above 12', ['01/02/1990', '23/04/1988'], 'dayFirst', null],
  ['one second number above 12', ['01/02/1990', '4/23/1988'], 'monthFirst', null],
  ['no proof', ['05/05/1980', '01/02/1990'], null, '01/02/1990'],
  ['proof of both orders', ['23/04/1988', '4/23/1988', '01/02/1990'], null, '01/02/1990'],
  ['dots and no proof', ['01.02.1990'], 'dayFirst', '01.02.1990'],
])('a column with %s', (_, cells, dateOrder, ambiguousCell) => {
  expect(analyzeDateOrder(cells)).toEqual({ dateOrder, ambiguousCell });
});
