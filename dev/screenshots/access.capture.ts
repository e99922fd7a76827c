import type { Page } from '@playwright/test';

import type { FakeBilling } from '@/dev/fakeBilling';
import { test } from '@/dev/screenshots/capture';

const LONG_DELAY_MS = 60_000;

function setStore(page: Page, behavior: FakeBilling['behavior'], delayMs = 0): Promise<void> {
  return page.evaluate((settings) => void Object.assign(window.glowfile.billing, settings), {
    behavior,
    delayMs,
  });
}

test('trial', async ({ app, page, capture }) => {
  const { t } = app;
  await app.open('trial-limit');
  await app.find(t('access.trialDaysLeft', { count: 9 })).waitFor();
  await capture('access-trial-schedule');

  await app.openSection('Settings');
  await app.find(t('access.subscribe')).scrollIntoViewIfNeeded();
  await capture('access-trial-settings');

  await app.press(t('access.subscribe'));
  await capture('paywall-user-request');
  await app.press(t('common.close'));

  await app.openSection('Clients');
  await app.press(t('clients.add'));
  await capture('paywall-client-limit');

  await setStore(page, 'cancel');
  await app.press(t('access.subscribe'));
  await capture('paywall-cancelled');

  await setStore(page, 'refuse');
  await app.press(t('access.subscribe'));
  await capture('paywall-refused');

  await app.press(t('access.restore'));
  await capture('paywall-nothing-to-restore');

  await setStore(page, 'succeed');
  await app.press(t('access.subscribe'));
  await capture('paywall-subscribed');

  await app.press(t('access.continue'));
  await app.openSection('Settings');
  await app.findText(t('access.manageInStore')).scrollIntoViewIfNeeded();
  await capture('access-subscribed-settings');
});

test('read-only', async ({ app, page, capture }) => {
  const { t } = app;
  await app.open('read-only');
  await app.find(t('access.readOnly')).waitFor();
  await capture('access-read-only-schedule');

  await setStore(page, 'succeed', LONG_DELAY_MS);
  await app.press(t('access.readOnly'));
  await capture('paywall-loading');
  await app.press(t('common.close'));

  await app.openSection('Settings');
  await app.find(t('access.subscribe')).scrollIntoViewIfNeeded();
  await capture('access-read-only-settings');

  await setStore(page, 'fail');
  await app.press(t('access.subscribe'));
  await app.find(t('common.retry')).waitFor({ timeout: 15_000 });
  await capture('paywall-unreachable');

  await setStore(page, 'succeed');
  await app.press(t('common.retry'));
  await capture('paywall-read-only');

  await setStore(page, 'succeed', LONG_DELAY_MS);
  await app.press(t('access.subscribe'));
  await capture('paywall-purchasing');

  await app.findText(t('access.outcome.timedOut')).waitFor({ timeout: 15_000 });
  await capture('paywall-timed-out');
});

test('reminders', async ({ app, page, capture }) => {
  await app.open('demo');
  await page.waitForFunction(() => window.glowfile.notifications.pendingRequests.size > 0);
  await app.openSection('Settings');
  for (const permission of ['denied', 'undetermined'] as const) {
    await page.evaluate((value) => {
      window.glowfile.notifications.permission = value;
      window.glowfile.device.resume();
    }, permission);
    await app.findText(app.t('reminders.blockedTitle')).scrollIntoViewIfNeeded();
    await capture(`reminders-permission-${permission}`);
  }

  await app.openSection('Schedule');
  await page.evaluate(() => window.glowfile.notifications.tap('visit-deleted'));
  await capture('reminders-deleted-visit');
});
