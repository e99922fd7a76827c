import { act, screen } from '@testing-library/react-native';

import { visits } from '@/lib/database/schema';
import {
  flushUpdates,
  launchApp,
  openSection,
  press,
  selectMenuItem,
  typeText,
} from '@/tests/support/app';
import { addClient, addVisit } from '@/tests/support/records';
import {
  addRemindedVisit,
  createNotifyingWorkspace,
  listPendingReminders,
} from '@/tests/support/reminders';
import { createWorkspace } from '@/tests/support/workspace';

const BANNER_TITLE = 'Reminders are off';

async function launchWithReminder(permission = 'granted') {
  const workspace = await createWorkspace();
  workspace.services.notifications.permission = permission;
  const visitId = await addRemindedVisit(workspace, { noteBefore: 'Patch test first' });
  return { ...(await launchApp(workspace)), identifier: `visit-${visitId}` };
}

/** Launches with a cancelled visit, which `replanVisit` saves as planned. */
async function launchWithCancelledVisit(reminderOffsetMin = 60) {
  const workspace = await createWorkspace();
  await addVisit(workspace, { status: 'cancelled', reminderOffsetMin });
  return launchApp(workspace);
}

function replanVisit() {
  return press('Cancelled: Marta Nowak');
}

async function emitEvent(emit) {
  act(() => emit());
  await flushUpdates();
}

describe('the pending reminders', () => {
  test('are scheduled at launch', async () => {
    const workspace = await launchWithReminder();

    expect(listPendingReminders(workspace)).toMatchObject([{ triggerAt: '2027-01-12T09:00' }]);
  });

  test('follow a new name', async () => {
    const workspace = await launchWithReminder();
    await openSection('Clients');
    await press(/^Marta Nowak/);
    await press('Edit client');
    await typeText('Full name', 'Marta Lis');

    await press('Save client');

    expect(listPendingReminders(workspace)[0].text).toMatch(/^Visit: Marta Lis –/);
  });

  test('follow a new language', async () => {
    const workspace = await launchWithReminder();
    await openSection('Settings');

    await selectMenuItem(/^Language/, 'Deutsch');

    expect(listPendingReminders(workspace)[0].text).toMatch(/^Termin: Marta Nowak –/);
  });

  test('keep their wall-clock time when the time zone changes with the app open', async () => {
    const workspace = await launchWithReminder();
    const { clock } = workspace.services;

    setTimeZone('America/New_York');
    await emitEvent(() => clock.setNow(clock.getNow()));

    expect(listPendingReminders(workspace)).toMatchObject([{ triggerAt: '2027-01-12T09:00' }]);
  });
});

describe('permission', () => {
  test('is not requested at launch', async () => {
    const { services } = await launchWithReminder('undetermined');

    expect(services.notifications.permission).toBe('undetermined');
  });

  test('is not requested by a save that needs no reminder', async () => {
    const { services } = await launchWithCancelledVisit(null);

    await replanVisit();

    expect(services.notifications.permission).toBe('undetermined');
  });

  test('is requested by the first save that needs a reminder, which is then scheduled', async () => {
    const workspace = await launchWithCancelledVisit();

    await replanVisit();

    expect(listPendingReminders(workspace)).toHaveLength(1);
  });

  test('that is refused leaves the visit saved, and says so', async () => {
    const { services, database } = await launchWithCancelledVisit();
    services.notifications.promptAnswer = 'denied';

    await replanVisit();

    expect(await screen.findByText(/Reminders need notifications/)).toBeOnTheScreen();
    expect(await database.orm.select().from(visits)).toMatchObject([{ status: 'planned' }]);
  });
});

describe('the banner in Settings', () => {
  test('opens the system settings while permission is denied', async () => {
    const { services } = await launchWithReminder('denied');
    await openSection('Settings');

    await press('Open settings');

    expect(services.device.systemSettingsOpenCount).toBe(1);
  });

  test('clears on return with permission, and the reminders are scheduled', async () => {
    const workspace = await launchWithReminder('denied');
    await openSection('Settings');
    await screen.findByText(BANNER_TITLE);

    workspace.services.notifications.permission = 'granted';
    await emitEvent(workspace.services.device.resume);

    expect(screen.queryByText(BANNER_TITLE)).toBeNull();
    expect(listPendingReminders(workspace)).toHaveLength(1);
  });

  test('offers the prompt while the system can still show it', async () => {
    const workspace = await launchWithReminder('undetermined');
    await openSection('Settings');

    await press('Allow notifications');

    expect(screen.queryByText(BANNER_TITLE)).toBeNull();
    expect(listPendingReminders(workspace)).toHaveLength(1);
  });
});

describe('a scheduling failure', () => {
  async function replanWithFailure() {
    const workspace = await launchWithCancelledVisit();
    const { notifications } = workspace.services;
    notifications.permission = 'granted';
    jest.spyOn(notifications, 'schedule').mockRejectedValueOnce(new Error('Alarm limit'));
    await replanVisit();
    return workspace;
  }

  test('is shown and does not fail the save', async () => {
    const { database } = await replanWithFailure();

    expect(await screen.findByText(/their reminders could not be set/)).toBeOnTheScreen();
    expect(await database.orm.select().from(visits)).toMatchObject([{ status: 'planned' }]);
  });

  test('can be retried', async () => {
    const workspace = await replanWithFailure();

    await press('Try again');

    expect(listPendingReminders(workspace)).toHaveLength(1);
  });
});

describe('a tap on a reminder', () => {
  async function tapAboveEditedForm() {
    const { services, identifier } = await launchWithReminder();
    await openSection('Clients');
    await press('Add client');
    await typeText('Full name', 'Olena Koval');
    await emitEvent(() => services.notifications.tap(identifier));
  }

  test('opens its Visit card from another section', async () => {
    const { services, identifier } = await launchWithReminder();
    await openSection('Income');

    await emitEvent(() => services.notifications.tap(identifier));

    expect(await screen.findByText('Patch test first')).toBeOnTheScreen();
  });

  test('opens its Visit card from a cold start', async () => {
    const workspace = await createNotifyingWorkspace();
    const clientId = await addClient(workspace);
    const visitId = await addRemindedVisit(workspace, { clientId, noteBefore: 'Patch test first' });
    workspace.services.notifications.tap(`visit-${visitId}`);

    await launchApp(workspace);

    expect(await screen.findByText('Patch test first')).toBeOnTheScreen();
  });

  test('keeps the card of another visit below its own', async () => {
    const workspace = await launchWithReminder();
    const otherVisitId = await addVisit(workspace, { noteBefore: 'Bring a hat' });
    await emitEvent(() => workspace.services.notifications.tap(workspace.identifier));
    await emitEvent(() => workspace.services.notifications.tap(`visit-${otherVisitId}`));
    await screen.findByText('Bring a hat');

    await press('Back');

    expect(await screen.findByText('Patch test first')).toBeOnTheScreen();
  });

  test('gives a message for a deleted visit', async () => {
    const { services, database, identifier } = await launchWithReminder();
    await database.orm.delete(visits);

    await emitEvent(() => services.notifications.tap(identifier));

    expect(await screen.findByText(/this reminder has been deleted/)).toBeOnTheScreen();
  });

  test('leaves an edited form open when the user keeps editing', async () => {
    await tapAboveEditedForm();

    await press('Keep editing');

    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Olena Koval');
  });

  test('opens its Visit card when the user discards the form', async () => {
    await tapAboveEditedForm();

    await press('Discard');

    expect(await screen.findByText('Patch test first')).toBeOnTheScreen();
  });
});
