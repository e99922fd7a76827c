import { screen } from '@testing-library/react-native';

import { launchApp, openSection, press, selectMenuItem } from '@/tests/support/app';
import { addCompletedVisit, ANNA } from '@/tests/support/clients';
import { addClient, addVisit } from '@/tests/support/records';
import { createWorkspace, enterReadOnlyMode } from '@/tests/support/workspace';

// Jest has no layout, and with rows of zero height FlashList mounts all of them. These are the
// sizes of FlashList's own jestSetup, whose other mock does not work in this version.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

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

test('shows the allergies and contraindications', async () => {
  await openAnna();
  expect(await screen.findByLabelText('Allergies and contraindications')).toHaveTextContent(
    /Lidocaine – swelling.*Isotretinoin/,
  );
});

test('shows the age, the total paid and the last visit', async () => {
  await addCompletedVisit(workspace, clientId);
  await addCompletedVisit(workspace, clientId, { startAt: '2026-11-03T10:00', priceMinor: 4990 });
  await openAnna();
  expect(await screen.findByText(/34 years/)).toBeOnTheScreen();
  expect(screen.getByText('€129.90')).toBeOnTheScreen();
  expect(screen.getByText('15 Dec 2026')).toBeOnTheScreen();
});

test('mounts a bounded number of rows for a history of 200 visits', async () => {
  for (let index = 0; index < 200; index += 1) await addCompletedVisit(workspace, clientId);
  await openAnna();
  const rows = await screen.findAllByRole('button', { name: /^Chemical peel/ });
  expect(rows.length).toBeLessThan(25);
});

test('names the client, the visits and the income before deleting', async () => {
  await addCompletedVisit(workspace, clientId);
  await addVisit(workspace, { clientId, startAt: '2027-02-01T10:00' });
  await openAnna();
  await selectMenuItem('More actions', 'Delete client');
  expect(await screen.findByText(/^Anna Schneider will .* 2 visits .* €80 /)).toBeOnTheScreen();
});

test('returns to the list after deleting', async () => {
  await openAnna();
  await selectMenuItem('More actions', 'Delete client');
  await press('Delete');
  expect(await screen.findByText('No clients yet')).toBeOnTheScreen();
});

test('says so when its client was deleted in another section', async () => {
  await addVisit(workspace, { clientId });
  await launchApp(workspace);
  await press(/^10:00.*Anna Schneider/);
  await press(/^Anna Schneider/, 'link');
  await openSection('Clients');
  await press(/^Anna Schneider/);
  await selectMenuItem('More actions', 'Delete client');
  await press('Delete');
  await openSection('Schedule');
  expect(await screen.findByText('This client has been deleted')).toBeOnTheScreen();
});

test('shows the Paywall for Delete in read-only mode', async () => {
  await enterReadOnlyMode(workspace);
  await openAnna();
  await selectMenuItem('More actions', 'Delete client');
  expect(await screen.findByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
});
