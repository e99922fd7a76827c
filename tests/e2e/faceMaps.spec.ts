import { expect, test } from '@/tests/e2e/support/test';

const FOREHEAD = { x: 0.45, y: 0.25 };
const LEFT_CHEEK = { x: 0.66, y: 0.52 };

test.use({ hasTouch: true });

test.beforeEach(async ({ app }) => {
  await app.open('demo');
  await app.press(/^14:00.*Zofia/);
  await app.press(/^Face map, Before/);
  await app.find('Zoom in').waitFor();
});

/** The face outline's box on the page. It is measured from the drawing, not from the app's mapping. */
function measureFace(page) {
  return page
    .getByTestId('face-chart')
    .locator('path[d^="M300 634"]')
    .last()
    .evaluate((path) => path.getBoundingClientRect().toJSON());
}

/** The outline spans x = 132 to 468 and y = 142 to 634 of the 600 × 800 chart. */
async function toPagePoint(page, { x, y }) {
  const face = await measureFace(page);
  const scale = face.width / 336;
  return { x: face.x + (x * 600 - 132) * scale, y: face.y + (y * 800 - 142) * scale };
}

async function expectMarkAt(page, number, chartPoint) {
  async function measureDistance() {
    const expected = await toPagePoint(page, chartPoint);
    const { x, y, width, height } = await page.getByTestId(`chart-mark-${number}`).boundingBox();
    return Math.hypot(x + width / 2 - expected.x, y + height / 2 - expected.y);
  }
  await expect.poll(measureDistance).toBeLessThan(1.5);
}

async function tapChart(page, chartPoint) {
  const { x, y } = await toPagePoint(page, chartPoint);
  await page.touchscreen.tap(x, y);
}

/** Moves each finger from its first page point to its second. */
async function moveFingers(page, ...strokes) {
  const stepCount = 10;
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= stepCount; step += 1) {
    const touchPoints = strokes.map(([start, end], id) => ({
      id,
      x: start.x + ((end.x - start.x) * step) / stepCount,
      y: start.y + ((end.y - start.y) * step) / stepCount,
    }));
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function dragOnChart(page, startPoint, endPoint) {
  await moveFingers(page, [await toPagePoint(page, startPoint), await toPagePoint(page, endPoint)]);
}

async function expectZoomAfter(page, zoomChart) {
  const { width } = await measureFace(page);
  await zoomChart();
  await expect.poll(async () => (await measureFace(page)).width).toBeGreaterThan(width * 1.4);
}

async function saveAndReopen(app) {
  await app.press('Save');
  await app.press('Face map, Before: 1 mark');
}

test('one tap places a mark under the finger, and it reopens there', async ({ app, page }) => {
  await tapChart(page, LEFT_CHEEK);
  await expect(app.find('Zone: Left cheek')).toBeVisible();
  await expectMarkAt(page, 1, LEFT_CHEEK);

  await saveAndReopen(app);
  await expectMarkAt(page, 1, LEFT_CHEEK);
});

test('a dragged mark reopens where it was dropped', async ({ app, page }) => {
  await tapChart(page, FOREHEAD);
  await expectMarkAt(page, 1, FOREHEAD);
  await dragOnChart(page, FOREHEAD, LEFT_CHEEK);
  await expect(app.find('Zone: Left cheek')).toBeVisible();

  await saveAndReopen(app);
  await expectMarkAt(page, 1, LEFT_CHEEK);
});

test('a mark that is placed and dragged on a zoomed, panned chart reopens there', async ({
  app,
  page,
}) => {
  const nose = { x: 0.5, y: 0.5 };
  await expectZoomAfter(page, () => app.press('Zoom in'));
  const faceBeforePan = await measureFace(page);
  await dragOnChart(page, nose, { x: 0.45, y: 0.45 });
  await expect.poll(async () => (await measureFace(page)).y).toBeLessThan(faceBeforePan.y - 10);

  await tapChart(page, nose);
  await expectMarkAt(page, 1, nose);
  await dragOnChart(page, nose, LEFT_CHEEK);
  await expect(app.find('Zone: Left cheek')).toBeVisible();

  await saveAndReopen(app);
  await expectMarkAt(page, 1, LEFT_CHEEK);
});

test('a pinch that starts on a mark zooms, and neither moves nor adds a mark', async ({
  app,
  page,
}) => {
  await tapChart(page, FOREHEAD);
  await expectMarkAt(page, 1, FOREHEAD);
  const { x, y } = await toPagePoint(page, FOREHEAD);
  await expectZoomAfter(page, () =>
    moveFingers(
      page,
      [
        { x, y },
        { x: x - 70, y },
      ],
      [
        { x: x + 80, y },
        { x: x + 150, y },
      ],
    ),
  );

  await saveAndReopen(app);
  await expectMarkAt(page, 1, FOREHEAD);
});

test('a mark keeps its position through a rotation', async ({ page, viewport }) => {
  await tapChart(page, LEFT_CHEEK);
  await expectMarkAt(page, 1, LEFT_CHEEK);
  const { width } = await measureFace(page);

  await page.setViewportSize({ width: viewport.height, height: viewport.width });
  await expect.poll(async () => (await measureFace(page)).width).not.toBe(width);
  await expectMarkAt(page, 1, LEFT_CHEEK);
});

test('the selected mark stays visible when the product fields unfold', async ({ app, page }) => {
  await tapChart(page, { x: 0.5, y: 0.93 });
  await app.press('Product and amount');
  await expect(app.find('Amount', 'textbox')).toBeVisible();

  await expect(page.getByTestId('chart-mark-1')).toBeInViewport({ ratio: 0.99 });
});

test('Save brings an invalid amount into view on a phone in landscape', async ({ app, page }) => {
  await page.setViewportSize({ width: 740, height: 360 });
  await app.press('Add mark');
  await app.press('Chin', 'menuitem');
  await app.press('Product and amount');
  await app.fill('Amount', '1,2,3');
  await app.press('Show all marks');
  await app.press('Save');

  await expect(app.findText(/^Enter 0.001 to 999/)).toBeInViewport({ ratio: 0.99 });
});
