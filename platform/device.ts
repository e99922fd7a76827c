import type { Unsubscribe } from '@/utils/emitter';
import type { WeekdayIndex } from '@/utils/localDate';

export interface Clock {
  getNow: () => Date;
  /** Calls `listener` at the start of each minute and when the app resumes. */
  subscribe: (listener: () => void) => Unsubscribe;
}

export interface DeviceLocale {
  /** ISO 639 codes in order of preference. */
  languageCodes: string[];
  regionCode: string | null;
  currencyCode: string | null;
  uses24HourClock: boolean;
  firstWeekday: WeekdayIndex;
}

export interface Device {
  generateUuid: () => string;
  getLocale: () => DeviceLocale;
  openSystemSettings: () => Promise<void>;
  /** Sets the appearance of native dialogs, menus, the keyboard and the root view. */
  setAppearance: (colorScheme: 'light' | 'dark', backgroundColor: string) => Promise<void>;
  subscribeToResume: (listener: () => void) => Unsubscribe;
  subscribeToSuspend: (listener: () => void) => Unsubscribe;
}
