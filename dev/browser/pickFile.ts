import type { PreviewPage } from '@/dev/browser/previewPage';

/** Presses the button that opens the document picker, and picks a file with that content. */
export async function pickFile(
  app: PreviewPage,
  buttonName: string,
  file: { name: string; buffer: Buffer },
): Promise<void> {
  const pendingChooser = app.page.waitForEvent('filechooser');
  await app.press(buttonName);
  await (await pendingChooser).setFiles({ ...file, mimeType: 'application/octet-stream' });
}
