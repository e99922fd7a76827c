import { readFile } from 'node:fs/promises';

import type { PreviewPage } from '@/dev/browser/previewPage';

interface BackupFile {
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
