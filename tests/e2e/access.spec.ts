import { expect, test } from '@/tests/e2e/support/test';

test('a purchase lifts the trial limit and survives a reload', async ({ app, page }) => {
  await app.open('trial-limit');
  await app.openSection('Clients');
  await app.press('Add client');
  await expect(app.findText('The free trial holds 5 clients.')).toBeVisible();

  await app.press('Subscribe');
  await app.press('Continue');
  await page.reload();
  await app.openSection('Clients');
  await app.press('Add client');

  await expect(app.find('Save client')).toBeVisible();
});

test('read-only mode shows the Paywall in place of a status change', async ({ app }) => {
  await app.open('read-only');

  await app.press('Planned: Anna Schneider');
  await expect(app.findText('Glowfile is read-only for now.')).toBeVisible();
  await app.press('Close');

  await expect(app.find('Planned: Anna Schneider')).toBeVisible();
});

test.describe('the dev controls', () => {
  test.beforeEach(({ page }) =>
    page.goto(`${process.env.PREVIEW_URL}/?scenario=demo&now=2027-01-12T11:10`),
  );

  test('deliver a reminder whose banner opens the Visit card', async ({ app }) => {
    await app.press('Dev controls');
    await app.press(/^Next reminder/);

    await app.press(/^Visit: Zofia Wójcik – Microneedling at 14:00$/);

    await expect(app.find('Zofia Wójcik', 'heading')).toBeVisible();
  });

  test('stand in for the system settings', async ({ app }) => {
    await app.press('Dev controls');
    await app.find('Notifications', 'combobox').selectOption('Denied');
    await app.press('Dev controls');
    await app.openSection('Settings');

    await app.press('Open settings');
    await app.find('Notifications', 'combobox').selectOption('Allowed');

    await expect(app.findText('Reminders are off')).toBeHidden();
  });

  test('lie below the app', async ({ app }) => {
    await app.press('Dev controls');

    const addButtonBox = await app.find('Add visit').boundingBox();
    const controlsBox = await app.find('Dev controls', 'complementary').boundingBox();

    expect(addButtonBox.y + addButtonBox.height).toBeLessThan(controlsBox.y);
  });
});
