import { expect, test, type PreviewPage } from '@/tests/e2e/support/test';

/** Scrolls the list under the control `rowName` by `distance`, in steps that let pages load. */
async function scrollList(app: PreviewPage, rowName: RegExp, distance: number): Promise<void> {
  const stepDistance = 500;
  await app.find(rowName).hover();
  for (let offset = 0; offset < distance; offset += stepDistance) {
    await app.page.mouse.wheel(0, stepDistance);
    await app.page.waitForTimeout(100);
  }
}

test('a new client with an allergy is there after a reload', async ({ app }) => {
  await app.open();
  await app.openSection('Clients');
  await app.press('Add first client');
  await app.fill('Full name', 'Marta Nowak');
  await app.press('Add allergy');
  await app.fill('Allergy 1', 'Lidocaine');
  await app.press('Save client');
  await expect(app.find('Allergies and contraindications', 'group')).toContainText('Lidocaine');

  await app.open();
  await app.openSection('Clients');
  await expect(app.find('Marta Nowak, Allergy')).toBeVisible();
});

test('a due client is booked in two taps and leaves the Due list', async ({ app }) => {
  await app.open('demo');
  await app.openSection('Clients');
  await app.press('Due', 'radio');
  await app.press('Book Sophie Keller');
  await app.press('Save visit');
  await expect(app.find(/^Book /)).toBeVisible();
  await expect(app.find('Book Sophie Keller')).toBeHidden();
});

test('a lot number lists everyone treated with it', async ({ app }) => {
  await app.open('demo');
  await app.openSection('Clients');
  await app.fill('Name, phone, e-mail or lot', 'bx 2041');
  await expect(app.findText('Lot BX-2041 · 3 clients')).toBeVisible();
  await expect(app.page.getByRole('button', { name: /Toxin A$/ })).toHaveCount(3);
});

test('a new client replaces the record that was open', async ({ app }) => {
  test.skip(!app.isWide, 'The list and a record are side by side only in the wide layout');
  await app.open('demo');
  await app.openSection('Clients');
  await app.press(/^Anna Schneider/);
  await app.press(/^Chemical peel/);
  await app.press('Add client');
  await app.fill('Full name', 'Barbara Lis');
  await app.press('Save client');
  await expect(app.find('Barbara Lis', 'heading')).toBeVisible();
  await expect(app.find('Back')).toBeHidden();
});

test('the list scrolls past its first page with a bounded number of rows', async ({ app }) => {
  await app.open('usual');
  await app.openSection('Clients');
  await scrollList(app, /^Aaliyah/, 10_000);
  const rows = app.page.getByRole('button', { name: /^\p{L}+ \p{L}+, \+48/u });
  await expect(rows.filter({ hasNotText: /Anna|Clara/ }).first()).toBeAttached();
  expect(await rows.count()).toBeLessThan(40);
});

test('the tabs stay in place when switching from History to Photos', async ({ app }) => {
  await app.page.setViewportSize({ width: 360, height: 480 });
  await app.open('demo');
  await app.openSection('Clients');
  await app.press(/^Anna Schneider/);
  await app.find(/^Mesotherapy/).scrollIntoViewIfNeeded();
  const photosTab = app.find('Photos', 'radio');
  const expectedBox = await photosTab.boundingBox();
  await photosTab.click();
  await expect(photosTab).toBeChecked();
  await expect.poll(() => photosTab.boundingBox()).toEqual(expectedBox);
});
