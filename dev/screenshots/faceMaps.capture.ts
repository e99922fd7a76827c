import type { PreviewPage } from '@/dev/browser/previewPage';
import { test } from '@/dev/screenshots/capture';

function openVisit(app: PreviewPage, time: string): Promise<void> {
  return app.press(new RegExp(`^${time}`));
}

async function openMap(app: PreviewPage, phase: 'before' | 'after'): Promise<void> {
  const labelStart = app.t('faceMaps.tileLabel', {
    phase: app.t(`common.phase.${phase}`),
    marks: '',
  });
  await app.press(new RegExp(`^${labelStart}`));
}

function selectMark(app: PreviewPage, number: number): Promise<void> {
  return app.press(new RegExp(`^${app.t('faceMaps.markLabel', { number })},`));
}

function toggleDose(app: PreviewPage): Promise<void> {
  return app.press(new RegExp(`^${app.t('faceMaps.dose')}`));
}

test('face map editor', async ({ app, capture }) => {
  const { t } = app;
  await app.open('demo');
  await openVisit(app, '11:30');
  await app.findText(t('faceMaps.productsUsed')).scrollIntoViewIfNeeded();
  await capture('face-map-tiles');

  await openMap(app, 'before');
  await capture('face-map-list');
  await selectMark(app, 5);
  await capture('face-map-chooser');

  await app.press(t('faceMaps.zoomIn'));
  await app.press(t('faceMaps.zoneLabel', { zone: t('faceMaps.zone.cheek-left') }));
  await app.press(t('faceMaps.zone.nasolabial-left'), 'menuitem');
  await capture('face-map-zoomed');
  await app.press(t('faceMaps.zoomOut'));

  await toggleDose(app);
  await capture('face-map-product-suggestions');
  await app.press(t('faceMaps.applySuggestion', { text: 'Toxin A' }));
  await app.fill(t('faceMaps.amount'), '1,2,3');
  await app.press(t('common.save'));
  await capture('face-map-invalid-amount');

  await app.press(t('common.close'));
  await capture('face-map-discard');
});

test('empty face map', async ({ app, capture }) => {
  await app.open('demo');
  await openVisit(app, '14:00');
  await capture('face-map-empty-tiles');
  await openMap(app, 'before');
  await capture('face-map-empty');
});

test('face map after a rotation', async ({ app, page, capture }) => {
  await app.open('demo');
  await openVisit(app, '11:30');
  await openMap(app, 'after');
  await selectMark(app, 1);
  const { width, height } = await page.evaluate(() => ({ width: innerWidth, height: innerHeight }));
  await page.setViewportSize({ width: height, height: width });
  await capture('face-map-rotated');
});

test('face map in read-only mode', async ({ app, capture }) => {
  await app.open('read-only');
  await openVisit(app, '11:30');
  await openMap(app, 'after');
  await selectMark(app, 1);
  await capture('face-map-read-only');
});
