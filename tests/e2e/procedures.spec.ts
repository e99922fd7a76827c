import { expect, test } from '@/tests/e2e/support/test';

test('a new procedure survives a reload', async ({ app }) => {
  await app.open();
  await app.openSection('Procedures');
  await app.press('Add procedure');
  await app.fill('Name', 'Algae mask');
  await app.fill('Price', '49.90');
  await app.press('Save procedure');
  await expect(app.find(/^Algae mask, /)).toBeVisible();

  await app.open();
  await app.openSection('Procedures');

  await expect(app.find(/^Algae mask, 60 min, .49\.90$/)).toBeVisible();
});

test('an archived procedure returns to the price list from the archive', async ({ app }) => {
  await app.open();
  await app.openSection('Procedures');
  await app.press('Actions for Chemical peel');
  await app.press('Archive', 'menuitem');

  await app.press('Archived procedures: 1');
  await app.press('Actions for Chemical peel');
  await app.press('Restore', 'menuitem');
  await app.press('Back to the price list');

  await expect(app.find(/^Chemical peel, /)).toBeVisible();
});

test('a procedure that is added in the picker can be booked at once', async ({ app }) => {
  await app.open('demo');
  await app.press('Add visit');
  await app.press(/^Procedure: /);

  await app.fill('Search procedures', 'Algae mask');
  await app.press('Add to price list');
  await app.fill('Price', '40');
  await app.press('Save procedure');
  await app.press(/^Algae mask, /);

  await expect(app.find('Procedure: Algae mask')).toBeVisible();
});
