import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, AppState } from 'react-native';

import { clock } from '@/platform/native/clock';
import { device } from '@/platform/native/device';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageCode: 'uk', regionCode: 'PL', currencyCode: 'PLN' },
    { languageCode: null },
    { languageCode: 'en' },
  ],
  getCalendars: () => [{ uses24hourClock: true, firstWeekday: 2 }],
}));

function changeAppState(status) {
  AppState.addEventListener.mock.calls.at(-1)[1](status);
}

afterEach(() => jest.useRealTimers());

test('reads the languages, region and calendar of the device', () => {
  expect(device.getLocale()).toEqual({
    languageCodes: ['uk', 'en'],
    regionCode: 'PL',
    currencyCode: 'PLN',
    uses24HourClock: true,
    firstWeekday: 1,
  });
});

test('applies the appearance to native controls and the root view', async () => {
  const setColorScheme = jest
    .spyOn(Appearance, 'setColorScheme')
    .mockImplementation(() => undefined);

  await device.setAppearance('dark', '#0B1220');

  expect(setColorScheme).toHaveBeenCalledWith('dark');
  expect(setBackgroundColorAsync).toHaveBeenCalledWith('#0B1220');
});

test.each([
  ['subscribeToResume', 'active', 'background'],
  ['subscribeToSuspend', 'background', 'active'],
])('%s reports %s and ignores %s', (methodName, reportedStatus, ignoredStatus) => {
  const listener = jest.fn();
  device[methodName](listener);

  changeAppState(ignoredStatus);
  changeAppState(reportedStatus);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('the clock ticks at the start of each minute until it is unsubscribed', () => {
  jest.useFakeTimers({ now: new Date('2027-01-12T22:59:40Z') });
  const tickTimes = [];
  const unsubscribe = clock.subscribe(() => tickTimes.push(clock.getNow().toISOString()));

  jest.advanceTimersByTime(90_000);
  unsubscribe();
  jest.advanceTimersByTime(90_000);

  expect(tickTimes).toEqual(['2027-01-12T23:00:00.000Z', '2027-01-12T23:01:00.000Z']);
});
