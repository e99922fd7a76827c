import { expect, test } from '@/tests/e2e/support/test';

test('completing a visit adds it to an income report that is already open', async ({ app }) => {
  await app.open('trial-limit');
  await app.openSection('Income');
  await expect(app.findText('1 completed visit')).toBeVisible();

  await app.openSection('Schedule');
  await app.press(/^Planned: /);
  await app.openSection('Income');

  await expect(app.findText('2 completed visits')).toBeVisible();
});

test('a custom range is selected in the calendar', async ({ app }) => {
  await app.open('demo');
  await app.openSection('Income');

  await app.press('Custom', 'radio');
  await app.press(/ 9 January 2027$/, 'radio');
  await app.press(/ 5 January 2027$/, 'radio');
  await app.press('OK');

  await expect(app.find('Custom', 'radio')).toBeChecked();
  await expect(app.findText('5 Jan – 9 Jan')).toBeVisible();
});
