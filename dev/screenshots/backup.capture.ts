import type { Page } from '@playwright/test';

import { downloadBackup } from '@/dev/browser/backupFiles';
import { pickFile } from '@/dev/browser/pickFile';
import { test } from '@/dev/screenshots/capture';

type ServiceName = 'archiver' | 'databaseDriver' | 'fileSystem' | 'sharing';

/** Makes the next call of a service's method wait for `resumeCall`, or reject with `message`. */
function interceptNextCall(
  page: Page,
  serviceName: ServiceName,
  methodName: string,
  message?: string,
): Promise<void> {
  return page.evaluate(
    (options) => {
      const service = window.glowfile[options.serviceName];
      const method = Reflect.get(service, options.methodName);
      Reflect.set(service, options.methodName, async (...callArguments: unknown[]) => {
        Reflect.set(service, options.methodName, method);
        if (options.message !== undefined) throw new Error(options.message);
        await new Promise((resolve) => window.addEventListener('resume-call', resolve));
        return method(...callArguments);
      });
    },
    { serviceName, methodName, message },
  );
}

async function resumeCall(page: Page): Promise<void> {
  await page.evaluate(() => window.dispatchEvent(new Event('resume-call')));
}

async function setCapacity(page: Page, capacityBytes: number): Promise<void> {
  await page.evaluate(
    (bytes) => Object.assign(window.glowfile.fileSystem, { capacityBytes: bytes }).capacityBytes,
    capacityBytes,
  );
}

async function removeOnePhotoFile(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const { fileSystem } = window.glowfile;
    await fileSystem.remove([...fileSystem.entries.keys()].find((path) => path.endsWith('.jpg'))!);
  });
}

test('backup', async ({ app, page, capture }) => {
  const { t } = app;
  await app.open('backup-due');
  await app.findText(t('backup.prompt')).waitFor();
  await capture('backup-prompt');
  await app.openSection('Settings');
  await capture('backup-card-overdue');

  await setCapacity(page, 1_000_000);
  await app.press(t('backup.create'));
  await app.findText(t('backup.storageTitle')).waitFor();
  await capture('backup-storage-full');

  await setCapacity(page, 1_000_000_000);
  await interceptNextCall(page, 'archiver', 'zipDirectory', 'unable to zip');
  await app.press(t('common.retry'));
  await app.findText(t('backup.failedTitle')).waitFor();
  await capture('backup-failed');

  await interceptNextCall(page, 'databaseDriver', 'openFile', 'database disk image is malformed');
  await app.press(t('common.retry'));
  await app.findText(t('backup.damagedText')).waitFor();
  await capture('backup-damaged-records');

  await interceptNextCall(page, 'archiver', 'zipDirectory');
  await app.press(t('common.retry'));
  await app.find(t('backup.step.archiving'), 'progressbar').waitFor();
  await capture('backup-progress');
  await resumeCall(page);
  await app.findText(t('backup.createdText')).waitFor();
  await capture('backup-created');
  await app.press(t('common.done'));
  await capture('backup-card');

  await removeOnePhotoFile(page);
  await interceptNextCall(page, 'sharing', 'shareFile', 'No activity found');
  await app.press(t('backup.create'));
  await app.findText(t('backup.shareFailedTitle')).waitFor();
  await capture('backup-share-failed');
  await app.press(t('common.ok'));
  await capture('backup-missing-photo');
});

test('restore', async ({ app, page, capture }) => {
  const { t } = app;
  await app.open('trial-limit');
  await app.openSection('Settings');
  const file = await downloadBackup(app, t('backup.create'));
  await app.open('demo');
  await app.openSection('Settings');

  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    app.press(t('restore.fromFile')),
  ]);
  await capture('restore-choose');
  await chooser.setFiles({
    name: file.name,
    mimeType: 'application/zip',
    buffer: file.buffer.subarray(0, 500),
  });
  await app.findText(t('restore.badFileTitle')).waitFor();
  await capture('restore-bad-file');

  await interceptNextCall(page, 'fileSystem', 'copyFromUri', 'ENOSPC');
  await pickFile(app, t('restore.chooseAnother'), file);
  await app.findText(t('backup.storageTitle')).waitFor();
  await capture('restore-storage-full');

  await interceptNextCall(page, 'fileSystem', 'copyFromUri', 'Permission denied');
  await pickFile(app, t('common.retry'), file);
  await app.findText(t('restore.failedTitle')).waitFor();
  await capture('restore-failed');

  await interceptNextCall(page, 'archiver', 'extractEntries');
  await pickFile(app, t('common.retry'), file);
  await app.find(t('restore.step.extracting'), 'progressbar').waitFor();
  await capture('restore-checking');
  await resumeCall(page);
  await app.find(t('restore.replace')).waitFor();
  await capture('restore-confirmation');

  await interceptNextCall(page, 'fileSystem', 'getFreeBytes');
  await app.press(t('restore.replace'));
  await capture('restore-progress');
  await resumeCall(page);
  await app.findText(t('restore.doneTitle')).waitFor();
  await capture('restore-done');
});

test('recovery', async ({ app, page, capture }) => {
  const { t } = app;
  await app.open('demo');
  await app.openSection('Settings');
  const file = await downloadBackup(app, t('backup.create'));
  await app.open('damaged-database');
  await capture('recovery');

  await pickFile(app, t('restore.fromFile'), file);
  await app.findText(t('restore.readOnly')).waitFor();
  await capture('recovery-confirmation');
  await app.press(t('common.close'));

  await interceptNextCall(page, 'databaseDriver', 'openMain', 'database or disk is full');
  await app.press(t('common.retry'));
  await app.findText(t('backup.storageTitle')).waitFor();
  await capture('recovery-storage-full');

  await page.evaluate(async () => {
    const connection = await window.glowfile.databaseDriver.openMain();
    await connection.executeQuery('pragma user_version = 9999');
    await connection.close();
  });
  await app.press(t('common.retry'));
  await app.findText(t('recovery.newerTitle')).waitFor();
  await capture('recovery-newer-version');
});
