import { defineConfig } from '@playwright/test';

import { BASE_CONFIG } from '@/dev/browser/baseConfig';
import type { CaptureOptions } from '@/dev/screenshots/capture';

const LOCALES = { en: 'en-IE', uk: 'uk-UA', pl: 'pl-PL', de: 'de-DE' };

const VARIANTS: (CaptureOptions & { width: number; height: number })[] = [
  { width: 390, height: 844, language: 'en', theme: 'light', fontScale: 1 },
  { width: 360, height: 740, language: 'uk', theme: 'rose', fontScale: 1.3 },
  { width: 360, height: 740, language: 'de', theme: 'dark', fontScale: 1.3 },
  { width: 820, height: 1180, language: 'pl', theme: 'light', fontScale: 1 },
  { width: 1180, height: 820, language: 'de', theme: 'light', fontScale: 1 },
];

export default defineConfig<CaptureOptions>(BASE_CONFIG, {
  testMatch: '*.capture.ts',
  projects: VARIANTS.map(({ width, height, ...options }) => ({
    name: `${width}-${options.language}-${options.theme}`,
    use: { ...options, viewport: { width, height }, locale: LOCALES[options.language] },
  })),
});
