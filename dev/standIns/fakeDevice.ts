import { randomUUID } from 'node:crypto';

import type { Device, DeviceLocale } from '@/platform/device';
import { createEmitter } from '@/utils/emitter';

export interface FakeDevice extends Device {
  colorScheme: 'light' | 'dark';
  systemSettingsOpenCount: number;
  resume: () => void;
  suspend: () => void;
}

const DEFAULT_LOCALE: DeviceLocale = {
  languageCodes: ['en'],
  regionCode: 'IE',
  currencyCode: 'EUR',
  uses24HourClock: true,
  firstWeekday: 1,
};

export function createFakeDevice(locale: Partial<DeviceLocale> = {}): FakeDevice {
  const resumes = createEmitter();
  const suspends = createEmitter();
  const device: FakeDevice = {
    colorScheme: 'light',
    systemSettingsOpenCount: 0,
    resume: resumes.emit,
    suspend: suspends.emit,
    generateUuid: () => randomUUID(),
    getLocale: () => ({ ...DEFAULT_LOCALE, ...locale }),
    async openSystemSettings() {
      device.systemSettingsOpenCount += 1;
    },
    async setAppearance(colorScheme) {
      device.colorScheme = colorScheme;
    },
    subscribeToResume: resumes.subscribe,
    subscribeToSuspend: suspends.subscribe,
  };
  return device;
}
