import { fireEvent, screen } from '@testing-library/react-native';

import { loadClient } from '@/lib/clients/clients';
import {
  flushUpdates,
  launchApp,
  openSection,
  PHONE,
  press,
  selectMenuItem,
  setWindowSize,
  TABLET,
  typeText,
} from '@/tests/support/app';
import { addClient, addFaceMap, addVisit } from '@/tests/support/records';
import { createWorkspace, enterReadOnlyMode } from '@/tests/support/workspace';

// Jest has no layout, and with rows of zero height FlashList mounts all of them. These are the
// sizes of FlashList's own jestSetup, whose other mock does not work in this version.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

const SEARCH_LABEL = 'Name, phone, e-mail or lot';
const ANNA = {
  fullName: 'Anna Schneider',
  phone: '+49 151 5550 182',
  birthDate: '1992-01-20',
  skinType: 'sensitive',
  contraindications: 'Isotretinoin',
  allergies: [{ substance: 'Lidocaine', details: 'swelling' }],
};

let workspace;
let clientId;

beforeEach(async () => {
  workspace = await createWorkspace();
  clientId = await addClient(workspace, ANNA);
});

async function openClients(size = PHONE): Promise<void> {
  workspace = await launchApp(workspace, size);
  await openSection('Clients');
}

async function openAnna(): Promise<void> {
  await openClients();
  await press(/^Anna Schneider/);
}

function addCompletedVisit(columns = {}): Promise<string> {
  return addVisit(workspace, {
    clientId,
    procedureName: 'Chemical peel',
    status: 'completed',
    startAt: '2026-12-15T10:00',
    priceMinor: 8000,
    ...columns,
  });
}

describe('the list', () => {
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
    await addCompletedVisit({ procedureName: 'Microneedling' });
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
    const visitId = await addCompletedVisit({ noteAfter: 'No bruising' });
    await addFaceMap(workspace, { visitId, marks: [{ lotNumber: 'BX-2041' }] });
    await openClients();
    await typeText(SEARCH_LABEL, 'bx2041');
    await screen.findByText('Lot BX-2041 · 1 client');
    await press(/^Anna Schneider.*15 Dec 2026/);
    expect(await screen.findByText('No bruising')).toBeOnTheScreen();
  });
});

describe('Client detail', () => {
  test('shows the allergies and contraindications', async () => {
    await openAnna();
    expect(await screen.findByLabelText('Allergies and contraindications')).toHaveTextContent(
      /Lidocaine – swelling.*Isotretinoin/,
    );
  });

  test('shows the age, the total paid and the last visit', async () => {
    await addCompletedVisit();
    await addCompletedVisit({ startAt: '2026-11-03T10:00', priceMinor: 4990 });
    await openAnna();
    expect(await screen.findByText(/34 years/)).toBeOnTheScreen();
    expect(screen.getByText('€129.90')).toBeOnTheScreen();
    expect(screen.getByText('15 Dec 2026')).toBeOnTheScreen();
  });

  test('mounts a bounded number of rows for a history of 200 visits', async () => {
    for (let index = 0; index < 200; index += 1) await addCompletedVisit();
    await openAnna();
    const rows = await screen.findAllByRole('button', { name: /^Chemical peel/ });
    expect(rows.length).toBeLessThan(25);
  });

  test('names the client, the visits and the income before deleting', async () => {
    await addCompletedVisit();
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
});

describe('Client edit', () => {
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
});

describe('the picker', () => {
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
});
