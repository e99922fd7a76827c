import { fireEvent, screen } from '@testing-library/react-native';

import { loadClient } from '@/lib/clients/clients';
import { launchApp, openSection, press, selectMenuItem, typeText } from '@/tests/support/app';
import { ANNA } from '@/tests/support/clients';
import { addClient } from '@/tests/support/records';
import { createWorkspace } from '@/tests/support/workspace';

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

async function openAnna(): Promise<void> {
  await openClients();
  await press(/^Anna Schneider/);
}

async function openAnnaForm(): Promise<void> {
  await openAnna();
  await press('Edit client');
}

test('opens the new client after saving', async () => {
  await openClients();
  await press('Add client');
  await typeText('Full name', 'Marta Nowak');
  await press('Save client');
  expect(await screen.findByRole('heading', { name: 'Marta Nowak' })).toBeOnTheScreen();
});

test('does not reopen the new client when the section is selected again', async () => {
  await openClients();
  await press('Add client');
  await typeText('Full name', 'Marta Nowak');
  await press('Save client');
  await press('Back');
  await openSection('Schedule');
  await openSection('Clients');
  expect(screen.queryByRole('heading', { name: 'Marta Nowak' })).toBeNull();
});

test('warns about a known phone and still saves', async () => {
  await openClients();
  await press('Add client');
  await typeText('Full name', 'Lena Schneider');
  await typeText('Phone', '0151 5550182');
  await screen.findByText('This phone number is already saved for Anna Schneider.');
  await press('Save client');
  expect(await screen.findByRole('heading', { name: 'Lena Schneider' })).toBeOnTheScreen();
});

test('points at a duplicate allergy and keeps its details', async () => {
  await openAnnaForm();
  await press('Add allergy');
  await typeText('Allergy 2', ' lidocaine ');
  fireEvent.changeText(screen.getAllByLabelText('Reaction or details')[1], 'rash');
  await press('Save client');
  expect(await screen.findByText('This allergy is already listed above.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('rash')).toBeOnTheScreen();
});

test('removes the chosen allergy only', async () => {
  await openAnnaForm();
  await press('Add allergy');
  await typeText('Allergy 2', 'Latex');
  await press('Remove allergy 1');
  await press('Save client');
  expect((await loadClient(workspace, clientId)).allergies).toMatchObject([
    { substance: 'Latex', details: null },
  ]);
});

test('saves a picked birth date', async () => {
  await openAnnaForm();
  await press(/^Date of birth:/);
  await typeText('YYYY-MM-DD', '1991-03-01');
  await press('Done');
  await press('Save client');
  expect((await loadClient(workspace, clientId)).birthDate).toBe('1991-03-01');
});

test('clears the birth date', async () => {
  await openAnnaForm();
  await press('Clear date of birth');
  await press('Save client');
  expect((await loadClient(workspace, clientId)).birthDate).toBeNull();
});

test('shows a changed skin type under Details', async () => {
  await openAnnaForm();
  await selectMenuItem('Skin type: Sensitive', 'Oily');
  await press('Save client');
  await press('Details', 'radio');
  expect(await screen.findByText('Oily')).toBeOnTheScreen();
});

test('asks before discarding an added allergy', async () => {
  await openAnnaForm();
  await press('Add allergy');
  await typeText('Allergy 2', 'Latex');
  await press('Close');
  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
