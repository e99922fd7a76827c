import type { Device } from '@/platform/device';
import { device } from '@/platform/native/device';
import { createEmitter, type Emitter } from '@/utils/emitter';

export interface BrowserDevice extends Device {
  /** Emits when the app asks for the system settings, which the dev controls stand in for. */
  settingsRequests: Emitter;
  /** Tells the app that it has returned to the foreground. */
  resume: () => void;
}

/** A browser reports a region but no currency. */
const REGION_CURRENCIES: Record<string, string> = { US: 'USD', GB: 'GBP', UA: 'UAH', PL: 'PLN' };

export function createBrowserDevice(): BrowserDevice {
  const settingsRequests = createEmitter();
  const resumes = createEmitter();
  device.subscribeToResume(resumes.emit);
  return {
    ...device,
    settingsRequests,
    resume: resumes.emit,
    subscribeToResume: resumes.subscribe,
    getLocale() {
      const locale = device.getLocale();
      const currencyCode = locale.regionCode && (REGION_CURRENCIES[locale.regionCode] ?? 'EUR');
      // expo-localization reports no hour cycle in Chromium.
      const timeFormat = new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' });
      return { ...locale, currencyCode, uses24HourClock: !timeFormat.resolvedOptions().hour12 };
    },
    openSystemSettings: async () => settingsRequests.emit(),
    async setAppearance(colorScheme, backgroundColor) {
      Object.assign(document.documentElement.style, { colorScheme, backgroundColor });
    },
  };
}
