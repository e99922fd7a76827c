export { expect } from '@playwright/test';

export { createPreviewPage, PREVIEW_NOW, test, watchForProblems } from '@/dev/browser/previewPage';
