import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, AppState, Linking, type AppStateStatus } from 'react-native';

import type { Device, DeviceLocale } from '@/platform/device';
import type { Unsubscribe } from '@/utils/emitter';
import type { WeekdayIndex } from '@/utils/localDate';

/** expo-localization counts weekdays from 1, which is Sunday. */
const EXPO_MONDAY = 2;

function getLocale(): DeviceLocale {
  const locales = getLocales();
  const [calendar] = getCalendars();
  return {
    languageCodes: locales.flatMap((locale) => locale.languageCode ?? []),
    regionCode: locales[0].regionCode,
    currencyCode: locales[0].currencyCode,
    uses24HourClock: calendar.uses24hourClock ?? true,
    firstWeekday: ((calendar.firstWeekday ?? EXPO_MONDAY) - 1) as WeekdayIndex,
  };
}

function subscribeToAppState(
  listener: () => void,
  isMatch: (status: AppStateStatus) => boolean,
): Unsubscribe {
  const subscription = AppState.addEventListener('change', (status) => {
    if (isMatch(status)) listener();
  });
  return () => subscription.remove();
}

export const device: Device = {
  generateUuid: () => randomUUID(),
  getLocale,
  openSystemSettings: () => Linking.openSettings(),
  async setAppearance(colorScheme, backgroundColor) {
    Appearance.setColorScheme(colorScheme);
    await setBackgroundColorAsync(backgroundColor);
  },
  subscribeToResume: (listener) => subscribeToAppState(listener, (status) => status === 'active'),
  subscribeToSuspend: (listener) => subscribeToAppState(listener, (status) => status !== 'active'),
};
