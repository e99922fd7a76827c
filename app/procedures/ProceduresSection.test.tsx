import { screen } from '@testing-library/react-native';

import { procedures } from '@/lib/database/schema';
import { archiveProcedure, createProcedure } from '@/lib/procedures/procedures';
import { launchApp, openSection, press, selectMenuItem, typeText } from '@/tests/support/app';
import { addVisit, findProcedure } from '@/tests/support/records';
import { createWorkspace, enterReadOnlyMode } from '@/tests/support/workspace';

const PEEL_ROW = /^Chemical peel, /;
const PEEL_MENU = 'Actions for Chemical peel';

async function openProcedures(prepareRecords?) {
  const preparedWorkspace = await createWorkspace();
  await prepareRecords?.(preparedWorkspace);
  const workspace = await launchApp(preparedWorkspace);
  await openSection('Procedures');
  return workspace;
}

async function archivePeel(workspace) {
  await archiveProcedure(workspace, (await findProcedure(workspace)).id);
}

function queryRow(name) {
  return screen.queryByRole('button', { name });
}

test('a new procedure appears in the list', async () => {
  await openProcedures();

  await press('Add procedure');
  await typeText('Name', 'Algae mask');
  await typeText('Price', '49,90');
  await typeText('Repeat after', '14');
  await press('Save procedure');

  expect(queryRow('Algae mask, 60 min, every 14 days, €49.90')).toBeOnTheScreen();
});

test('a duplicate name shows an error in the form', async () => {
  await openProcedures();

  await press('Add procedure');
  await typeText('Name', ' chemical PEEL ');
  await typeText('Price', '50');
  await press('Save procedure');

  expect(screen.getByText('Another procedure already has this name.')).toBeOnTheScreen();
});

test('a search lists only the matching procedures', async () => {
  await openProcedures();

  await typeText('Search procedures', 'peel');

  expect(screen.getAllByRole('button', { name: /^Actions for / })).toHaveLength(1);
});

test('a search without results starts a procedure with the searched name', async () => {
  await openProcedures();

  await typeText('Search procedures', 'Algae mask');
  await press('Add to price list');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Algae mask');
});

test('an empty price list offers to add a procedure', async () => {
  await openProcedures(({ database }) => database.orm.delete(procedures));

  expect(await screen.findByText('Your price list is empty')).toBeOnTheScreen();
  expect(queryRow('Add procedure')).toBeOnTheScreen();
});

test('archiving removes a procedure from the list', async () => {
  await openProcedures();

  await selectMenuItem(PEEL_MENU, 'Archive');

  expect(queryRow(PEEL_ROW)).toBeNull();
});

test('Undo returns an archived procedure to the list', async () => {
  await openProcedures();
  await selectMenuItem(PEEL_MENU, 'Archive');

  await press('Undo');

  expect(queryRow(PEEL_ROW)).toBeOnTheScreen();
});

test('the archive restores a procedure', async () => {
  const workspace = await openProcedures(archivePeel);

  await press('Archived procedures: 1');
  await selectMenuItem(PEEL_MENU, 'Restore');

  expect(await findProcedure(workspace)).toMatchObject({ archived: false });
});

test('restoring a procedure whose name is in use says to rename one', async () => {
  await openProcedures(async (workspace) => {
    await archivePeel(workspace);
    const values = { name: 'chemical peel', durationMin: 30, priceMinor: 0, repeatDays: null };
    await createProcedure(workspace, values);
  });

  await press('Archived procedures: 1');
  await selectMenuItem(PEEL_MENU, 'Restore');

  expect(screen.getByText(/Rename one of the two first/)).toBeOnTheScreen();
});

test('an unused procedure is deleted after confirmation', async () => {
  const workspace = await openProcedures();

  await selectMenuItem(PEEL_MENU, 'Delete');
  await press('Delete');

  expect(await findProcedure(workspace)).toBeUndefined();
});

test('deleting a procedure that a visit uses offers to archive it', async () => {
  const workspace = await openProcedures(addVisit);

  await selectMenuItem(PEEL_MENU, 'Delete');
  await press('Archive');

  expect(await findProcedure(workspace)).toMatchObject({ archived: true });
});

test('editing opens the Paywall in read-only mode', async () => {
  await openProcedures(enterReadOnlyMode);

  await press(PEEL_ROW);

  expect(await screen.findByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
});

test('the picker omits an archived procedure', async () => {
  await openProcedures(archivePeel);
  await openSection('Schedule');
  await press('Add visit');

  await press(/^Procedure: /);

  expect(await screen.findByRole('button', { name: /^Classic facial, / })).toBeOnTheScreen();
  expect(queryRow(PEEL_ROW)).toBeNull();
});
