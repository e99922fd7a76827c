import { expect } from '@playwright/test';

import { test as previewTest, type PreviewOptions } from '@/dev/browser/previewPage';
import { findAccessibilityViolations, findLayoutFaults } from '@/dev/screenshots/audit';
import { emulateFontScale } from '@/dev/screenshots/fontScale';

export interface CaptureOptions extends PreviewOptions {
  fontScale: number;
}

/** Lets transitions, list layout and image decoding finish. */
const SETTLE_DELAY_MS = 350;

/**
 * Playwright's `test` with `capture(name)`, which writes screenshots/<project>/<name>.png and
 * audits the page. One test can capture several states in a row.
 */
export const test = previewTest.extend<{
  fontScale: number;
  capture: (name: string) => Promise<void>;
}>({
  fontScale: [1, { option: true }],
  capture: async ({ page, fontScale }, provideFixture, testInfo) => {
    if (fontScale !== 1) await emulateFontScale(page, fontScale);
    await provideFixture(async (name) => {
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.screenshot({ path: `screenshots/${testInfo.project.name}/${name}.png` });
      const findings = [
        ...(await findAccessibilityViolations(page)),
        ...(await findLayoutFaults(page)),
      ];
      expect.soft(findings, name).toEqual([]);
    });
  },
});
