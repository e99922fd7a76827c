import { readFileSync } from 'node:fs';

import { pickFile } from '@/dev/browser/pickFile';
import { expect, test } from '@/tests/e2e/support/test';

async function importFile(app, buffer) {
  await app.openSection('Settings');
  await app.press('Import clients');
  await pickFile(app, 'Choose file', { name: 'clients.csv', buffer });
}

test('a Windows-1251 list is imported after its encoding is chosen', async ({ app }) => {
  await app.open('empty');
  await importFile(app, readFileSync('tests/fixtures/clientLists/excel-uk-windows-1251.csv'));
  await app.press('Encoding: UTF-8');
  await app.press('Windows-1251 (Ukrainian)', 'menuitem');
  await app.press('Import 1 client');
  await app.press('Show clients');
  await expect(app.find(/^Євгенія Коваль/)).toBeVisible();
});

test('the review of 5,000 rows renders only the visible ones, and imports all', async ({ app }) => {
  const rows = Array.from({ length: 5000 }, (_, index) => `Client ${index},${500000000 + index}`);
  await app.open('demo');
  await importFile(app, Buffer.from(['Name,Phone', ...rows].join('\n')));
  await expect(app.find(/^Client 0,/, 'checkbox')).toBeVisible();
  expect(await app.page.getByRole('checkbox').count()).toBeLessThan(50);
  await app.press('Import 5,000 clients');
  await expect(app.findText('5,000 clients imported')).toBeVisible();
});

test('an exported client list has nothing new when it is imported again', async ({ app }) => {
  await app.open('demo');
  await app.openSection('Settings');
  const pendingDownload = app.page.waitForEvent('download');
  await app.press('Export clients');
  await importFile(app, readFileSync(await (await pendingDownload).path()));
  await expect(app.findText('No new clients in this file')).toBeVisible();
});
