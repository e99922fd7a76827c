import { expect, test } from '@/tests/e2e/support/test';

test('the language and theme survive a reload', async ({ app }) => {
  await app.open();
  await app.openSection('Settings');
  await app.press('Dark', 'radio');
  await app.press('Language: English');
  await app.press('Deutsch', 'menuitem');
  await expect(app.find('Sprache: Deutsch')).toBeVisible();

  await app.open();
  await app.press('Einstellungen', 'tab');

  await expect(app.find('Dunkel', 'radio')).toBeChecked();
});
