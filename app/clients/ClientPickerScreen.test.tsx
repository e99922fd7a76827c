import { screen } from '@testing-library/react-native';

import { launchApp, press, typeText } from '@/tests/support/app';
import { ANNA } from '@/tests/support/clients';
import { addClient } from '@/tests/support/records';
import { createWorkspace } from '@/tests/support/workspace';

let workspace;

beforeEach(async () => {
  workspace = await createWorkspace();
  await addClient(workspace, ANNA);
});

async function openPicker(): Promise<void> {
  await launchApp(workspace);
  await press('Add visit');
  await press(/^Client:/);
}

test('returns the picked client to the visit', async () => {
  await openPicker();
  await press(/^Anna Schneider/);
  expect(await screen.findByRole('button', { name: 'Client: Anna Schneider' })).toBeOnTheScreen();
});

test('creates a client from the typed name and returns to the visit', async () => {
  await openPicker();
  await typeText('Name, phone or e-mail', 'Barbara Lis');
  await press('New client: Barbara Lis');
  await press('Save client');
  expect(await screen.findByRole('button', { name: 'Client: Barbara Lis' })).toBeOnTheScreen();
});
