import {
  getEndAt,
  isOnBirthday,
  suggestRepeatStartAt,
  suggestStartTime,
} from '@/lib/visits/visitTimes';

test('a visit can end on the next day', () => {
  expect(getEndAt({ startAt: '2027-01-31T23:30', durationMin: 90 })).toBe('2027-02-01T01:00');
});

test.each([
  ['the next quarter of an hour today', '2027-01-12', '2027-01-12T11:10', '11:15'],
  ['the last quarter of an hour just before midnight', '2027-01-12', '2027-01-12T23:50', '23:45'],
  ['the morning on another day', '2027-01-13', '2027-01-12T11:10', '09:00'],
])('the suggested start is %s', (_description, date, now, expected) => {
  expect(suggestStartTime(date, now)).toBe(expected);
});

describe('suggestRepeatStartAt', () => {
  const now = '2027-01-12T12:00';

  test.each([
    ['adds the repeat interval', '2027-01-12T11:30', 21, '2027-02-02T11:30'],
    ['adds four weeks without an interval', '2027-01-12T11:30', null, '2027-02-09T11:30'],
    ['keeps the time across a clock change', '2027-03-20T10:00', 14, '2027-04-03T10:00'],
    ['is today when overdue and the time is ahead', '2026-06-01T15:00', 21, '2027-01-12T15:00'],
    [
      'is tomorrow when overdue and the time has passed',
      '2026-06-01T09:00',
      21,
      '2027-01-13T09:00',
    ],
  ])('%s', (_description, previousStartAt, repeatDays, expected) => {
    expect(suggestRepeatStartAt(previousStartAt, repeatDays, now)).toBe(expected);
  });
});

test.each([
  ['2027-01-12T10:00', '1990-01-12', true],
  ['2027-01-13T10:00', '1990-01-12', false],
  ['2027-02-28T10:00', '1992-02-29', true],
  ['2028-02-28T10:00', '1992-02-29', false],
  ['2028-02-29T10:00', '1992-02-29', true],
  ['2027-01-12T10:00', null, false],
])('isOnBirthday(%s, %s) is %s', (startAt, birthDate, expected) => {
  expect(isOnBirthday(startAt, birthDate)).toBe(expected);
});
