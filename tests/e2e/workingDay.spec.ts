import { expect, test } from '@/tests/e2e/support/test';

async function addClient(app, fullName) {
  await app.openSection('Clients');
  await app.press('Add first client');
  await app.fill('Full name', fullName);
  await app.press('Add allergy');
  await app.fill('Allergy 1', 'Lidocaine');
  await app.press('Save client');
  await app.find('New visit').waitFor();
}

test('a first working day is all there after a reload', async ({ app, page }) => {
  await app.open();
  await addClient(app, 'Nina Example');
  await app.openSection('Schedule');
  await app.press('Add visit');
  await app.press(/^Client: /);
  await app.press(/^Nina Example/);
  await app.press(/^Procedure: /);
  await app.press(/^Chemical peel/);
  await app.press('Save visit');
  await app.press('Planned: Nina Example');
  await app.find('Completed: Nina Example').waitFor();

  await page.reload();

  await app.press(/^\d.*, Nina Example/);
  await expect(app.findText('Lidocaine')).toBeVisible();
  await expect(app.find('Completed', 'radio')).toBeChecked();
  await app.openSection('Income');
  await expect(app.findText('1 completed visit')).toBeVisible();
  await expect(app.findText('€90')).toBeVisible();
});

test('a scenario leaves the records outside it unchanged', async ({ app }) => {
  await app.open();
  await addClient(app, 'Nina Example');

  await app.open('demo');
  await app.open();

  await app.openSection('Clients');
  await expect(app.find(/^Nina Example/)).toBeVisible();
  await expect(app.find(/^Anna Schneider/)).toBeHidden();
});

test('a second tab says that the preview is already open', async ({ app, page, context }) => {
  await app.open();

  const secondPage = await context.newPage();
  await secondPage.goto(page.url());

  await expect(secondPage.getByText('open in another tab')).toBeVisible();
});
