import { startPreviewServer } from '@/dev/browser/previewServer';

/** Serves the exported preview to Playwright, unless PREVIEW_URL names a running one. */
export default async function setUpPreviewServer(): Promise<(() => void) | undefined> {
  if (process.env.PREVIEW_URL) return undefined;
  const { url, server } = await startPreviewServer();
  process.env.PREVIEW_URL = url;
  return () => void server.close();
}
