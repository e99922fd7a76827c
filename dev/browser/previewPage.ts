import { expect, test as baseTest, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Language } from '@/constants/enums';
import type { ThemeName } from '@/constants/palettes';
import { WIDE_LAYOUT_MIN_WIDTH } from '@/constants/tokens';
import type { ScenarioName } from '@/dev/scenarios/seedScenario';
import { getI18n } from '@/lib/i18n';

/** A Tuesday, between the demo practice's second and third visits. */
export const PREVIEW_NOW = '2027-01-12T11:10';

type Role = Parameters<Page['getByRole']>[0];

/** Drives the preview in the language of the browser context. */
export interface PreviewPage {
  page: Page;
  t: TFunction;
  isWide: boolean;
  /** Without `scenario`, a real first launch. The clock starts at `PREVIEW_NOW`. */
  open: (scenario?: ScenarioName) => Promise<void>;
  /** The visible control with that accessible name; a string must match whole. */
  find: (name: string | RegExp, role?: Role) => Locator;
  press: (name: string | RegExp, role?: Role) => Promise<void>;
  fill: (label: string, text: string) => Promise<void>;
  findText: (text: string | RegExp) => Locator;
  openSection: (
    name: 'Schedule' | 'Clients' | 'Procedures' | 'Income' | 'Settings',
  ) => Promise<void>;
}

export function createPreviewPage(
  page: Page,
  language: Language = 'en',
  theme: ThemeName = 'light',
): PreviewPage {
  const { t } = getI18n(language);
  const find: PreviewPage['find'] = (name, role = 'button') =>
    page.getByRole(role, { name, exact: true }).first();
  return {
    page,
    t,
    isWide: (page.viewportSize()?.width ?? 0) >= WIDE_LAYOUT_MIN_WIDTH,
    async open(scenario) {
      const parameters = new URLSearchParams({
        ...(scenario && { scenario, theme }),
        now: PREVIEW_NOW,
        controls: 'off',
      });
      await page.goto(`${process.env.PREVIEW_URL}/?${parameters}`);
      await page.locator('[role=tab], [role=heading]').first().waitFor({ timeout: 60_000 });
    },
    find,
    press: (name, role) => find(name, role).click(),
    fill: (label, text) =>
      page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text),
    findText: (text) => page.getByText(text).filter({ visible: true }).first(),
    openSection: (name) => find(t(`sections.${name}`), 'tab').click(),
  };
}

/** Collects console errors, uncaught exceptions and requests that leave the preview's origin. */
export async function watchForProblems(page: Page): Promise<string[]> {
  const problems: string[] = [];
  const { origin } = new URL(process.env.PREVIEW_URL ?? '');
  page.on(
    'console',
    (message) => message.type() === 'error' && problems.push(`console: ${message.text()}`),
  );
  page.on('pageerror', (error) => problems.push(`exception: ${error.stack}`));
  page.context().on('request', (request) => {
    const url = new URL(request.url());
    if (url.protocol !== 'data:' && url.origin !== origin) problems.push(`request: ${url}`);
  });
  // Keeps a dev server's hot reloading from restarting the page during a test.
  await page.routeWebSocket(/./, (socket) => {
    if (new URL(socket.url()).host !== new URL(origin).host)
      problems.push(`socket: ${socket.url()}`);
  });
  return problems;
}

export interface PreviewOptions {
  language: Language;
  theme: ThemeName;
}

/** Playwright's `test` with an `app` fixture, which fails the test on any watched problem. */
export const test = baseTest.extend<PreviewOptions & { app: PreviewPage }>({
  language: ['en', { option: true }],
  theme: ['light', { option: true }],
  app: async ({ page, language, theme }, provideFixture) => {
    const problems = await watchForProblems(page);
    await provideFixture(createPreviewPage(page, language, theme));
    expect(problems).toEqual([]);
  },
});
