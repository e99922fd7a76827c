import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

import { getLaunchOptions } from '@/dev/browser/chromium';

export const BASE_CONFIG = {
  globalSetup: path.join(__dirname, 'globalSetup.ts'),
  outputDir: path.join(__dirname, '../../test-results'),
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: getLaunchOptions(),
    actionTimeout: 15_000,
    locale: 'en-IE',
    timezoneId: 'Europe/Warsaw',
  },
} satisfies PlaywrightTestConfig;
