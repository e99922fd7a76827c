import { readFile } from 'node:fs/promises';

import type { PreviewPage } from '@/dev/browser/previewPage';

export interface BackupFile {
  name: string;
  buffer: Buffer;
}

/** Presses `buttonName` and returns the file that the preview downloads in place of sharing it. */
export async function downloadBackup(
  app: PreviewPage,
  buttonName: string | RegExp,
): Promise<BackupFile> {
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.press(buttonName)]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

/** Presses `buttonName` and answers the file picker with `file`. */
export async function pickBackup(
  app: PreviewPage,
  buttonName: string,
  file: BackupFile,
): Promise<void> {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.press(buttonName),
  ]);
  await chooser.setFiles({ ...file, mimeType: 'application/zip' });
}
