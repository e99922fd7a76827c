import type { PreviewPage } from '@/dev/browser/previewPage';
import { expect, test } from '@/tests/e2e/support/test';

const ANNA_ROW = /^11:30.*, Anna Schneider/;

/** Drags across the week strip, from its middle by `distance` pixels. */
async function swipeWeek(app: PreviewPage, distance: number): Promise<void> {
  const box = await app.find('Week', 'radiogroup').boundingBox();
  if (!box) throw new Error('The week strip is not visible');
  const x = box.x + box.width / 2;
  const y = box.y + box.height / 2;
  await app.page.mouse.move(x, y);
  await app.page.mouse.down();
  await app.page.mouse.move(x + distance, y, { steps: 8 });
  await app.page.mouse.up();
}

test.beforeEach(({ app }) => app.open('demo'));

test('an existing client is booked into a free gap in 6 taps', async ({ app }) => {
  await app.press('Free 12:15 – 14:00');
  await app.press(/^Client:/);
  await app.press(/^Anna Schneider/);
  await app.press(/^Procedure:/);
  await app.press(/^Chemical peel/);
  await app.press('Save visit');

  await expect(app.find(/^12:15 – 13:00, Anna Schneider, Chemical peel/)).toBeInViewport();
});

test('a visit is rebooked in 2 taps', async ({ app }) => {
  await app.press(ANNA_ROW);

  await app.press('Book again');
  await app.press('Save visit');

  await expect(app.findText(/Booked for Tue,? 26 Jan, 11:30/)).toBeVisible();
  await app.press('Show');
  await expect(app.find(/26 January 2027, 1 visit/, 'radio')).toBeChecked();
  await expect(app.find(ANNA_ROW)).toBeVisible();
});

test('a visit is completed in 1 tap', async ({ app }) => {
  await app.press('Planned: Anna Schneider');

  await expect(app.find('Completed: Anna Schneider')).toBeVisible();
});

test('the allergies of a booked client are shown in 1 tap', async ({ app }) => {
  await app.press(/^10:15.*, Marta Nowak/);

  await expect(app.findText('Salicylic acid')).toBeInViewport();
});

test('a swipe shows the same weekday of the next week', async ({ app }) => {
  await swipeWeek(app, -120);

  await expect(app.find(/19 January/, 'radio')).toBeChecked();
  await expect(app.find(/18 January/, 'radio')).toBeInViewport({ ratio: 1 });
});

test('the list scrolls to a visit that is booked late in a full day', async ({ app }) => {
  await app.page.setViewportSize({ width: app.isWide ? 1180 : 390, height: 600 });
  await app.press(/^Free from/);
  await app.press(/^Client:/);
  await app.press(/^Anna Schneider/);
  await app.press(/^Procedure:/);
  await app.press(/^Chemical peel/);
  await app.press(/^Start:/);
  await app.fill('HH:MM', '21:00');
  await app.press('Done');
  await app.press('Save visit');

  await expect(app.find(/^21:00/)).toBeInViewport({ ratio: 1 });
});

test('a note is kept when the card is left while typing', async ({ app }) => {
  await app.press(ANNA_ROW);
  await app.press(/^Note after:/);
  await expect(app.find('Note after', 'textbox')).toBeFocused();
  await app.page.keyboard.type('Mild redness');
  if (!app.isWide) await app.press('Back');
  await app.press(/^09:00/);
  if (!app.isWide) await app.press('Back');
  await app.press(ANNA_ROW);

  await expect(app.find('Note after: Mild redness')).toBeVisible();
});
