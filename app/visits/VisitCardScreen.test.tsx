import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';

import { MAX_TEXT_LENGTH } from '@/constants/limits';
import { loadVisit } from '@/lib/visits/visitDetails';
import {
  flushUpdates,
  launchApp,
  openSection,
  press,
  selectMenuItem,
  setWindowSize,
  TABLET,
  typeText,
} from '@/tests/support/app';
import { addClient, addVisit } from '@/tests/support/records';
import { createWorkspace, enterReadOnlyMode } from '@/tests/support/workspace';

let workspace;
let visitId;
let otherVisitId;

beforeEach(async () => {
  const preparedWorkspace = await createWorkspace();
  const clientId = await addClient(preparedWorkspace, { contraindications: 'Pregnancy' });
  visitId = await addVisit(preparedWorkspace, {
    clientId,
    priceMinor: 6000,
    reminderOffsetMin: 60,
  });
  otherVisitId = await addVisit(preparedWorkspace, { clientId, startAt: '2027-01-12T14:00' });
  workspace = await launchApp(preparedWorkspace);
  await press(/^10:00/);
});

async function loadNote() {
  return (await loadVisit(workspace, visitId)).noteAfter;
}

async function typeNote(text = 'Mild redness') {
  await press(/^Note after:/);
  await typeText('Note after', text);
}

function rejectVisitUpdates() {
  return workspace.database.orm.run(
    sql`create trigger reject_update before update on visits begin select raise(abort, 'I/O error'); end`,
  );
}

test.each(['Pregnancy', '10:00', '45 min', '€60', 'Reminder 1 h before'])(
  'the card shows %s',
  (text) => {
    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

test('one tap sets any status', async () => {
  await press('Cancelled', 'radio');
  expect((await loadVisit(workspace, visitId)).status).toBe('cancelled');
});

test('the name opens the record of the client', async () => {
  await press(/Marta Nowak/, 'link');
  expect(screen.getByRole('radio', { name: 'History' })).toBeOnTheScreen();
});

describe('a typed note is saved', () => {
  test.each([
    ['with Done', () => press('Done')],
    ['on blur', () => fireEvent(screen.getByLabelText('Note after'), 'blur')],
    ['when the card is closed', () => press('Back')],
    ['when another section opens', () => openSection('Income')],
    ['when the app is suspended', () => act(() => workspace.services.device.suspend())],
    ['before a photo is added', () => fireEvent(screen.getByText('Add photo'), 'touchStart')],
  ])('%s', async (_description, performAction) => {
    await typeNote();
    await performAction();
    await flushUpdates();
    expect(await loadNote()).toBe('Mild redness');
  });

  test('after a pause in typing', async () => {
    await typeNote();
    await waitFor(async () => expect(await loadNote()).toBe('Mild redness'));
  });

  test('to its own visit when another is opened beside the list', async () => {
    setWindowSize(TABLET);
    await typeNote();
    await press(/^14:00/);
    expect(await loadNote()).toBe('Mild redness');
    expect(screen.getByRole('button', { name: 'Note after: Add a note' })).toBeOnTheScreen();
  });

  test('when another day closes the card beside the list', async () => {
    setWindowSize(TABLET);
    await typeNote();
    await press(/ 13 January/, 'radio');
    expect(await loadNote()).toBe('Mild redness');
    expect(screen.queryByRole('button', { name: 'Book again' })).toBeNull();
  });

  test('before the form reads the visit', async () => {
    await typeNote();
    await press('Edit');
    expect(screen.getByLabelText('Note after')).toHaveDisplayValue('Mild redness');
  });
});

test('a note that is being typed survives a rotation', async () => {
  await typeNote();
  setWindowSize(TABLET);
  await flushUpdates();
  expect(screen.getByLabelText('Note after')).toHaveDisplayValue('Mild redness');
});

describe('a note that cannot be saved', () => {
  test('keeps the card open, with its text', async () => {
    await rejectVisitUpdates();
    await typeNote();
    await press('Back');
    expect(screen.getByLabelText('Note after')).toHaveDisplayValue('Mild redness');
    expect(screen.getByText('This note is not saved yet.')).toBeOnTheScreen();
  });

  test('is discarded only after a confirmation', async () => {
    await rejectVisitUpdates();
    await typeNote();
    await press('Done');
    await press('Back');
    await press('Discard');
    expect(screen.getByRole('button', { name: 'Today' })).toBeOnTheScreen();
  });

  test('states the limit that it exceeds', async () => {
    await typeNote('a'.repeat(MAX_TEXT_LENGTH + 1));
    await press('Save');
    expect(screen.getByText('Use at most 10,000 characters.')).toBeOnTheScreen();
    expect(await loadNote()).toBeNull();
  });

  test('survives a failed reload of the card', async () => {
    const longNote = 'a'.repeat(MAX_TEXT_LENGTH + 1);
    await typeNote(longNote);
    await workspace.database.orm.run(sql`drop table allergies`);
    await press('Completed', 'radio');
    expect(screen.getByText(/may be out of date/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note after')).toHaveDisplayValue(longNote);
  });

  test('survives the reminder of another visit that is tapped above the Paywall', async () => {
    await typeNote();
    await act(() => enterReadOnlyMode(workspace));
    await press('Done');
    act(() => workspace.services.notifications.tap(`visit-${otherVisitId}`));
    await flushUpdates();
    expect(screen.getByRole('button', { name: 'Note after: Add a note' })).toBeOnTheScreen();
    await press('Back');
    expect(screen.getByLabelText('Note after')).toHaveDisplayValue('Mild redness');
  });

  test('asks before a new client replaces its card', async () => {
    setWindowSize(TABLET);
    await openSection('Clients');
    await press(/^Marta Nowak/);
    await press(/^Chemical peel.*€60/);
    await typeNote('a'.repeat(MAX_TEXT_LENGTH + 1));
    await press('Add client');
    await typeText('Full name', 'Lea Brandt');
    await press('Save client');
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('asks before another day closes its card', async () => {
    setWindowSize(TABLET);
    await typeNote('a'.repeat(MAX_TEXT_LENGTH + 1));
    await press(/ 13 January/, 'radio');
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('survives the Paywall and saves after a purchase', async () => {
    await typeNote();
    await act(() => enterReadOnlyMode(workspace));
    await press('Done');
    await press('Subscribe');
    await press('Continue');
    await press('Save');
    expect(await loadNote()).toBe('Mild redness');
  });
});

test.each([/^Note after:/, 'Edit', 'Book again'])(
  '%s opens the Paywall in read-only mode',
  async (name) => {
    await act(() => enterReadOnlyMode(workspace));
    await press(name);
    expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
  },
);

describe('deleting', () => {
  test('says that the photos stay', async () => {
    await selectMenuItem('More actions', 'Delete visit');
    expect(screen.getByText(/Its photos stay in the client’s record/)).toBeOnTheScreen();
  });

  test('a completed visit states the income that goes with it', async () => {
    await press('Completed', 'radio');
    await selectMenuItem('More actions', 'Delete visit');
    expect(screen.getByText(/Your income will be €60 lower/)).toBeOnTheScreen();
  });

  test('returns to a day without the visit', async () => {
    await selectMenuItem('More actions', 'Delete visit');
    await press('Delete');
    expect(screen.getByText('Tuesday · 1 visit')).toBeOnTheScreen();
  });

  test('the client in another section leaves a message on the open card', async () => {
    await openSection('Clients');
    await press(/^Marta Nowak/);
    await selectMenuItem('More actions', 'Delete client');
    await press('Delete');
    await openSection('Schedule');
    expect(await screen.findByText('This visit has been deleted')).toBeOnTheScreen();
  });
});
