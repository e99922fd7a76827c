import type { Locator } from '@playwright/test';
import sharp from 'sharp';

import type { PreviewPage } from '@/dev/browser/previewPage';
import { REGULAR_CLIENT_NAME } from '@/dev/scenarios/generatedPractice';
import { expect, test } from '@/tests/e2e/support/test';

const MAX_MOUNTED_PHOTO_COUNT = 36;
const CAMERA_MAKE = 'TestCamera';
/** The tag of the GPS directory, in little-endian order. */
const GPS_TAG = Buffer.from([0x25, 0x88]);

test.use({ hasTouch: true });

/** Blue with a red left quarter. Orientation 6 turns it clockwise, which puts the red on top. */
function createCameraJpeg(width: number, height: number) {
  const redBand = { create: { width: width / 4, height, channels: 3, background: 'red' } } as const;
  return sharp({ create: { width, height, channels: 3, background: 'blue' } })
    .composite([{ input: redBand, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExif({
      IFD0: { Make: CAMERA_MAKE },
      IFD3: {
        GPSLatitudeRef: 'N',
        GPSLatitude: '52/1 13/1 47/1',
        GPSLongitudeRef: 'E',
        GPSLongitude: '21/1 0/1 44/1',
      },
    })
    .jpeg()
    .toBuffer();
}

function listPhotoPaths({ page }: PreviewPage) {
  return page.evaluate(() =>
    [...window.glowfile.fileSystem.entries.keys()].filter((path) => path.endsWith('.jpg')),
  );
}

/** Adds `buffer` to a visit without photos, and returns the file that the app stored. */
async function addAndReadBack(app: PreviewPage, buffer: Buffer) {
  await app.open('trial-limit');
  await app.press(/^09:00.*Anna Schneider/);
  await app.press('Add photo');
  const pendingChooser = app.page.waitForEvent('filechooser');
  await app.press('After photo: Gallery');
  await (await pendingChooser).setFiles({ name: 'IMG.jpg', mimeType: 'image/jpeg', buffer });
  await app.findText('1 photo added.').waitFor({ timeout: 60_000 });

  const paths = await listPhotoPaths(app);
  expect(paths).toEqual([
    expect.stringMatching(/\/Documents\/records\/photos\/[\da-f-]{36}\.jpg$/),
  ]);
  const bytes = await app.page.evaluate(
    async (path) => [...(await window.glowfile.fileSystem.readBytes(path))],
    paths[0]!,
  );
  return Buffer.from(bytes);
}

async function getDominantChannel(jpeg: Buffer, left: number, top: number) {
  const pixel = await sharp(jpeg).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return ['red', 'green', 'blue'][pixel.indexOf(Math.max(...pixel))];
}

async function openDemoVisit(app: PreviewPage) {
  await app.open('demo');
  await app.press(/^11:30.*Anna Schneider/);
}

/** Moves each finger in a straight line. Coordinates are fractions of the size of `target`. */
async function moveFingers(target: Locator, paths: { from: number[]; to: number[] }[]) {
  const stepCount = 12;
  const box = (await target.boundingBox())!;
  const session = await target.page().context().newCDPSession(target.page());
  for (let step = 0; step <= stepCount; step += 1) {
    const touchPoints = paths.map(({ from, to }, id) => {
      const [x, y] = from.map((start, axis) => start + ((to[axis]! - start) * step) / stepCount);
      return { id, x: box.x + x! * box.width, y: box.y + y! * box.height };
    });
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

const SWIPE_LEFT = [{ from: [0.85, 0.5], to: [0.15, 0.5] }];
const PINCH_OUT = [
  { from: [0.4, 0.5], to: [0.1, 0.5] },
  { from: [0.6, 0.5], to: [0.9, 0.5] },
];

/** The rendered width of the first image inside `frame`, over the width of `frame`. */
async function getZoomScale(frame: Locator) {
  const imageBox = await frame.locator('img').first().boundingBox();
  return imageBox!.width / (await frame.boundingBox())!.width;
}

test('a 4000 × 3000 photo is stored upright, at 2048 px and without its location', async ({
  app,
}) => {
  const source = await createCameraJpeg(4000, 3000);
  const sourceMetadata = await sharp(source).metadata();
  expect(sourceMetadata).toMatchObject({ width: 4000, height: 3000, orientation: 6 });
  expect(sourceMetadata.exif?.includes(GPS_TAG)).toBe(true);

  const stored = await addAndReadBack(app, source);

  const metadata = await sharp(stored).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width: 1536, height: 2048 });
  expect([metadata.exif, metadata.xmp]).toEqual([undefined, undefined]);
  expect(stored.includes(CAMERA_MAKE)).toBe(false);
  expect(await getDominantChannel(stored, 1400, 100)).toBe('red');
  expect(await getDominantChannel(stored, 100, 1900)).toBe('blue');
});

test('a small photo is not upscaled', async ({ app }) => {
  const stored = await addAndReadBack(app, await createCameraJpeg(800, 600));

  expect(await sharp(stored).metadata()).toMatchObject({ width: 600, height: 800 });
});

test('a swipe shows the next photo', async ({ app }) => {
  await openDemoVisit(app);
  await app.press(/^Before photo,/);

  await moveFingers(app.find(/^Before photo,/, 'img'), SWIPE_LEFT);

  await expect(app.findText('Photo 2 of 2')).toBeVisible();
  const nextImage = app
    .find(/^After photo,/, 'img')
    .locator('img')
    .last();
  await expect.poll(async () => (await nextImage.boundingBox())?.x).toBe(0);
});

test('after a pinch, a swipe pans the photo instead of leaving it', async ({ app }) => {
  await openDemoVisit(app);
  await app.press(/^Before photo,/);
  const frame = app.find(/^Before photo,/, 'img');
  await moveFingers(frame, PINCH_OUT);
  await expect.poll(() => getZoomScale(frame)).toBeGreaterThan(2);
  const startX = (await frame.locator('img').first().boundingBox())!.x;

  await moveFingers(frame, SWIPE_LEFT);

  await expect
    .poll(async () => (await frame.locator('img').first().boundingBox())?.x)
    .toBeLessThan(startX - 100);
  await expect(app.findText('Photo 1 of 2')).toBeVisible();
});

test('a double tap zooms in, and the button zooms out', async ({ app }) => {
  await openDemoVisit(app);
  await app.press(/^Before photo,/);
  const frame = app.find(/^Before photo,/, 'img');

  await frame.dblclick();
  await expect.poll(() => getZoomScale(frame)).toBeCloseTo(2.5);

  await app.press('Zoom out');
  await expect.poll(() => getZoomScale(frame)).toBeCloseTo(1);
});

test('Compare is one tap from the visit, and both photos zoom together', async ({ app }) => {
  await openDemoVisit(app);
  await app.press('Compare');

  await app.find(/^Before photo,/, 'img').dblclick();

  await expect.poll(() => getZoomScale(app.find(/^After photo,/, 'img'))).toBeCloseTo(2.5);
});

test("the slider's divider follows the finger", async ({ app }) => {
  await openDemoVisit(app);
  await app.press('Compare');
  await app.press('Slider', 'radio');
  const slider = app.find('Divider between the photos', 'slider');

  await moveFingers(slider, [{ from: [0.5, 0.5], to: [0.2, 0.5] }]);

  await expect(slider).toHaveAttribute('aria-valuenow', '20');
});

test('the Photos tab mounts only the photos near the screen', async ({ app }) => {
  const tiles = app.page.getByRole('button', { name: /^(Before|After) photo,/ });
  await app.open('usual');
  await app.openSection('Clients');
  await app.press(new RegExp(`^${REGULAR_CLIENT_NAME}`));
  await app.press('Photos', 'radio');
  await expect(app.findText('50 photos')).toBeVisible();
  expect(await tiles.count()).toBeLessThan(MAX_MOUNTED_PHOTO_COUNT);

  await tiles.first().hover();
  await app.page.mouse.wheel(0, 10_000);

  const oldestPhoto = app.find(/^Before photo, 17 Jan 2026,/);
  await expect(oldestPhoto).toBeInViewport();
  expect(await tiles.count()).toBeLessThan(MAX_MOUNTED_PHOTO_COUNT);
});
