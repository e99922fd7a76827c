import { defineConfig } from '@playwright/test';

import { BASE_CONFIG } from '@/dev/browser/baseConfig';

export default defineConfig(BASE_CONFIG, {
  testDir: 'tests/e2e',
  projects: [
    { name: 'phone', use: { viewport: { width: 390, height: 844 } } },
    { name: 'tablet', use: { viewport: { width: 1180, height: 820 } } },
  ],
});
