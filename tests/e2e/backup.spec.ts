import { unzipSync } from 'fflate';
import initSqlJs from 'sql.js';

import { downloadBackup } from '@/dev/browser/backupFiles';
import { pickFile } from '@/dev/browser/pickFile';
import { createPreviewPage, expect, test, watchForProblems } from '@/tests/e2e/support/test';

const DEVICE_TABLES = ['device_state', 'entitlement_cache'];

/** Every photo's bytes and every record table of a backup file. */
async function readBackup({ buffer }) {
  const { 'db.sqlite': databaseBytes, 'manifest.json': _manifest, ...photos } = unzipSync(buffer);
  const database = new (await initSqlJs()).Database(databaseBytes);
  // Each device writes its own notification ids.
  database.exec('update visits set notification_id = null');
  const tables = database
    .exec("select name from sqlite_schema where type = 'table' order by name")[0]
    .values.flat()
    .filter((name) => !DEVICE_TABLES.includes(name))
    .map((name) => [name, database.exec(`select * from "${name}" order by 1`)]);
  const photoEntries = Object.entries(photos).map(([path, bytes]) => [
    path,
    Buffer.from(bytes).toString('base64'),
  ]);
  return { tables, photos: Object.fromEntries(photoEntries) };
}

async function downloadDemoBackup(app) {
  await app.open('demo');
  await app.openSection('Settings');
  return downloadBackup(app, 'Create backup');
}

test('a downloaded backup restores identically in a fresh browser context', async ({
  app,
  browser,
}) => {
  const file = await downloadDemoBackup(app);
  const page = await (await browser.newContext()).newPage();
  const problems = await watchForProblems(page);
  const newDevice = createPreviewPage(page);
  await newDevice.open();
  await newDevice.openSection('Settings');

  await pickFile(newDevice, 'Restore from file', file);
  await newDevice.press('Restore');
  await expect(newDevice.findText('Backup restored')).toBeVisible();
  await newDevice.open();
  await newDevice.openSection('Settings');
  const restoredFile = await downloadBackup(newDevice, 'Create backup');

  const expectedContent = await readBackup(file);
  expect(file.name).toBe('glowfile-backup-2027-01-12.zip');
  expect(Object.keys(expectedContent.photos).length).toBeGreaterThan(1);
  expect(await readBackup(restoredFile)).toEqual(expectedContent);
  expect(problems).toEqual([]);
});

test('a truncated download is refused with its cause', async ({ app }) => {
  const { name, buffer } = await downloadDemoBackup(app);
  await app.press('Done');

  await pickFile(app, 'Restore from file', {
    name,
    buffer: buffer.subarray(0, buffer.length / 2),
  });

  await expect(app.findText('Backup file is damaged or from a newer version')).toBeVisible();
  await expect(app.findText(/not downloaded completely/)).toBeVisible();
});

test('a damaged database is replaced from the recovery screen', async ({ app }) => {
  const file = await downloadDemoBackup(app);
  await app.open('damaged-database');

  await pickFile(app, 'Restore from file', file);
  await app.press('Restore');
  await app.press('Done');

  await expect(app.findText('Anna Schneider')).toBeVisible();
});
