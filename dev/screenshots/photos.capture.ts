import sharp from 'sharp';

import type { PreviewPage } from '@/dev/browser/previewPage';
import { test } from '@/dev/screenshots/capture';

async function openPhotosTab(app: PreviewPage, clientName: RegExp): Promise<void> {
  await app.openSection('Clients');
  await app.press(clientName);
  await app.press(app.t('clients.detail.tab.photos'), 'radio');
}

/** Scrolls the screen's list, whose first rows can be below the header on a small phone. */
async function scrollDown(app: PreviewPage, distance: number): Promise<void> {
  await app.find(app.t('clients.detail.tab.photos'), 'radio').hover();
  await app.page.mouse.wheel(0, distance);
}

function matchPhoto(app: PreviewPage, phase: 'before' | 'after'): RegExp {
  return new RegExp(`^${app.t(`photos.taggedPhoto.${phase}`)},`);
}

function getSourceLabel(app: PreviewPage, source: 'camera' | 'gallery'): string {
  return `${app.t('photos.taggedPhoto.other')}: ${app.t(`photos.source.${source}`)}`;
}

async function pickFromGallery(app: PreviewPage, buffers: Buffer[]): Promise<void> {
  const pendingChooser = app.page.waitForEvent('filechooser');
  await app.press(getSourceLabel(app, 'gallery'));
  await (
    await pendingChooser
  ).setFiles(
    buffers.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
}

test('photos of a visit', async ({ app, capture }) => {
  const { t } = app;
  await app.open('demo');
  await app.press(/^11:30.*Anna Schneider/);
  await app.find(t('photos.add')).scrollIntoViewIfNeeded();
  await capture('photos-strip');

  await app.press(t('photos.add'));
  await capture('photos-add-to-visit');
});

test('photo viewer and comparison', async ({ app, capture }) => {
  const { t } = app;
  await app.open('demo');
  await openPhotosTab(app, /^Anna Schneider/);
  await scrollDown(app, 380);
  await capture('photos-tab');

  await app.press(t('photos.compare.title'));
  await capture('photos-compare-side-by-side');

  await app.press(t('photos.compare.slider'), 'radio');
  await capture('photos-compare-slider');

  await app.press(new RegExp(`: ${t('photos.compare.change')}$`));
  await capture('photos-compare-chooser');

  await app.press(t('common.close'));
  await app.press(t('common.close'));
  await app.press(matchPhoto(app, 'before'));
  await capture('photos-viewer');

  await app.press(t('photos.zoomIn'));
  await capture('photos-viewer-zoomed');

  await app.press(t('common.delete'));
  await capture('photos-viewer-delete');

  await app.press(t('common.cancel'));
  await app.press(t('photos.viewer.move'));
  await capture('photos-viewer-move');

  await app.press(new RegExp(`^${t('photos.noVisit')}`), 'radio');
  await capture('photos-viewer-moved');
});

test('adding photos', async ({ app, capture }) => {
  const { t, page } = app;
  const jpeg = await sharp({
    create: { width: 400, height: 300, channels: 3, background: '#E3B293' },
  })
    .jpeg()
    .toBuffer();
  await app.open('demo');
  await openPhotosTab(app, /^Agata Kamińska/);
  await scrollDown(app, 380);
  await capture('photos-empty');

  await app.press(t('photos.add'));
  await capture('photos-add-to-client');

  await page.evaluate(() => (window.glowfile.photoPicker.isPermissionDenied = true));
  await app.press(getSourceLabel(app, 'camera'));
  await capture('photos-permission-denied');

  await app.press(t('common.cancel'));
  await app.press(t('photos.add'));
  await pickFromGallery(app, [jpeg, Buffer.from('not an image')]);
  await app.find(t('common.ok')).waitFor();
  await capture('photos-unreadable');

  await app.press(t('common.ok'));
  await page.evaluate(() => {
    // The first image is encoded and the second never is, which holds the progress at one third.
    const { imageProcessor } = window.glowfile;
    const { encodeJpeg } = imageProcessor;
    imageProcessor.encodeJpeg = (...encodeArguments) => {
      imageProcessor.encodeJpeg = () => new Promise(() => {});
      return encodeJpeg(...encodeArguments);
    };
  });
  await app.press(t('photos.add'));
  await pickFromGallery(app, [jpeg, jpeg, jpeg]);
  await app.findText(t('photos.saving', { number: 2, total: 3 })).waitFor();
  await capture('photos-progress');

  await app.open('demo');
  await app.find(t('common.ok')).waitFor();
  await capture('photos-interrupted');
});

test('photos whose files are missing', async ({ app, capture }) => {
  await app.open('demo');
  await app.page.evaluate(() => {
    const { fileSystem } = window.glowfile;
    return fileSystem.remove(`${fileSystem.documentDirectory}/records/photos`);
  });
  await openPhotosTab(app, /^Anna Schneider/);
  await scrollDown(app, 380);
  await capture('photos-tab-missing-files');

  await app.press(matchPhoto(app, 'before'));
  await capture('photos-viewer-missing-file');

  await app.press(app.t('photos.compare.title'));
  await capture('photos-compare-missing-files');
});
