import {
  addLocalDays,
  addLocalMinutes,
  getAge,
  getBirthdayInYear,
  getMonthRange,
  getWeekRange,
  isLocalDate,
  listDates,
} from '@/utils/localDate';

test('adds minutes across midnight and the end of a month', () => {
  expect(addLocalMinutes('2027-01-31T23:30', 90)).toBe('2027-02-01T01:00');
});

test('subtracts minutes across midnight', () => {
  expect(addLocalMinutes('2027-01-01T00:10', -20)).toBe('2026-12-31T23:50');
});

test('adds wall-clock minutes across a daylight-saving transition', () => {
  expect(addLocalMinutes('2027-03-28T01:30', 60)).toBe('2027-03-28T02:30');
});

test('steps over a day that starts at 01:00', () => {
  setTimeZone('America/Santiago');

  expect(listDates({ from: '2027-09-04', to: addLocalDays('2027-09-04', 2) })).toEqual([
    '2027-09-04',
    '2027-09-05',
    '2027-09-06',
  ]);
});

test.each([
  [1, { from: '2027-01-04', to: '2027-01-10' }],
  [0, { from: '2027-01-10', to: '2027-01-16' }],
])('starts the week of a Sunday on weekday %i', (firstWeekday, expectedRange) => {
  expect(getWeekRange('2027-01-10', firstWeekday)).toEqual(expectedRange);
});

test('ends February of a leap year on the 29th', () => {
  expect(getMonthRange('2028-02-10')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

test.each([
  [2027, '2027-02-28'],
  [2028, '2028-02-29'],
])('puts a 29 February birthday of %i on %s', (year, expectedDate) => {
  expect(getBirthdayInYear('1992-02-29', year)).toBe(expectedDate);
});

test.each([
  ['2027-02-27', 34],
  ['2027-02-28', 35],
])('on %s a person born on 1992-02-29 is %i', (today, expectedAge) => {
  expect(getAge('1992-02-29', today)).toBe(expectedAge);
});

test.each(['2027-02-29', '2027-13-01', '2027-1-1', '12.01.2027', ''])(
  'rejects %j as a date',
  (text) => {
    expect(isLocalDate(text)).toBe(false);
  },
);
