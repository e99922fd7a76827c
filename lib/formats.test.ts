import { createFakeDevice } from '@/dev/standIns/fakeDevice';
import { createFormats } from '@/lib/formats';

const US_LOCALE = { regionCode: 'US', uses24HourClock: false, firstWeekday: 0 };

function buildFormats(language, locale = {}, currency = 'EUR') {
  return createFormats({ language, currency }, createFakeDevice(locale).getLocale());
}

test.each([
  ['en', '1 March 1991'],
  ['de', '1. März 1991'],
  ['pl', '1 marca 1991'],
])('formats a long date in %s', (language, expectedText) => {
  expect(buildFormats(language).formatDate('1991-03-01', 'long')).toBe(expectedText);
});

test.each(['America/Los_Angeles', 'Pacific/Auckland'])('shows the stored day in %s', (timeZone) => {
  setTimeZone(timeZone);

  expect(buildFormats('en').formatDate('1991-03-01', 'long')).toBe('1 March 1991');
});

test('English takes the date order of the region', () => {
  expect(buildFormats('en', US_LOCALE).formatDate('2027-01-12', 'medium')).toBe('Jan 12, 2027');
});

test.each([
  ['00:05', '12:05\u00A0AM'],
  ['2027-01-12T12:00', '12:00\u00A0PM'],
  ['15:30', '3:30\u00A0PM'],
])('English shows %s on the 12-hour clock of the region', (time, expectedText) => {
  expect(buildFormats('en', US_LOCALE).formatTime(time)).toBe(expectedText);
});

test('German uses 24 hours and Monday in any region', () => {
  expect(buildFormats('de', US_LOCALE)).toMatchObject({ uses24HourClock: true, firstWeekday: 1 });
});

test.each([
  ['en', 'EUR', '€1,250.50'],
  ['en', 'PLN', '1,250.50\u00A0zł'],
  ['de', 'EUR', '1.250,50\u00A0€'],
  ['uk', 'UAH', '1\u00A0250,50\u00A0₴'],
  ['de', 'SEK', '1.250,50\u00A0SEK'],
])('formats money in %s and %s', (language, currency, expectedText) => {
  expect(buildFormats(language, {}, currency).formatMoney(125050)).toBe(expectedText);
});
