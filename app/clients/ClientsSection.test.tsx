import { screen } from '@testing-library/react-native';

import {
  flushUpdates,
  launchApp,
  openSection,
  press,
  setWindowSize,
  TABLET,
  typeText,
} from '@/tests/support/app';
import { addCompletedVisit, ANNA } from '@/tests/support/clients';
import { addClient, addFaceMap } from '@/tests/support/records';
import { createWorkspace } from '@/tests/support/workspace';

const SEARCH_LABEL = 'Name, phone, e-mail or lot';

let workspace;
let clientId;

beforeEach(async () => {
  workspace = await createWorkspace();
  clientId = await addClient(workspace, ANNA);
});

async function openClients(): Promise<void> {
  workspace = await launchApp(workspace);
  await openSection('Clients');
}

test('marks a client who has an allergy', async () => {
  await openClients();
  expect(await screen.findByRole('button', { name: /^Anna.*Allergy$/ })).toBeOnTheScreen();
});

test('offers to add the searched name when nobody matches', async () => {
  await openClients();
  await typeText(SEARCH_LABEL, 'barbara lis');
  await press('New client');
  expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Barbara Lis');
});

test('searches all clients while a filter is selected', async () => {
  await openClients();
  await press('Due', 'radio');
  await screen.findByText('Nobody is due');
  await typeText(SEARCH_LABEL, 'anna');
  expect(await screen.findByText('Anna Schneider')).toBeOnTheScreen();
});

test('keeps the search text when the device rotates', async () => {
  await openClients();
  await typeText(SEARCH_LABEL, 'anna');
  setWindowSize(TABLET);
  await flushUpdates();
  expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('anna');
});

test('books a due client with the last procedure', async () => {
  await addCompletedVisit(workspace, clientId, { procedureName: 'Microneedling' });
  await openClients();
  await press('Due', 'radio');
  await press('Book Anna Schneider');
  expect(await screen.findByRole('button', { name: /^Procedure: Micron/ })).toBeOnTheScreen();
});

test('shows the age that a client turns on an upcoming birthday', async () => {
  await openClients();
  await press('Birthdays', 'radio');
  expect(await screen.findByText('Turns 35')).toBeOnTheScreen();
});

test('opens the visit that a lot number finds', async () => {
  const visitId = await addCompletedVisit(workspace, clientId, { noteAfter: 'No bruising' });
  await addFaceMap(workspace, { visitId, marks: [{ lotNumber: 'BX-2041' }] });
  await openClients();
  await typeText(SEARCH_LABEL, 'bx2041');
  await screen.findByText('Lot BX-2041 · 1 client');
  await press(/^Anna Schneider.*15 Dec 2026/);
  expect(await screen.findByText('No bruising')).toBeOnTheScreen();
});
