import { eq } from 'drizzle-orm';

import { deleteClient, updateClient } from '@/lib/clients/clients';
import { deviceState, visits } from '@/lib/database/schema';
import { reconcileReminders } from '@/lib/reminders/reconcileReminders';
import { setVisitStatus } from '@/lib/visits/visits';
import { deferNextReply } from '@/tests/support/deferred';
import { listPlanSteps } from '@/tests/support/queryPlans';
import { addClient, buildClientValues } from '@/tests/support/records';
import {
  addRemindedVisit,
  createNotifyingWorkspace,
  listPendingReminders,
} from '@/tests/support/reminders';
import { enterReadOnlyMode } from '@/tests/support/workspace';
import { addLocalDays, toInstant } from '@/utils/localDate';

let workspace;
let notifications;

beforeEach(async () => {
  workspace = await createNotifyingWorkspace();
  notifications = workspace.services.notifications;
});

async function loadNotificationId(visitId) {
  const [visit] = await workspace.database.orm.select().from(visits).where(eq(visits.id, visitId));
  return visit.notificationId;
}

function listTriggerDates() {
  return listPendingReminders(workspace).map(({ triggerAt }) => triggerAt.slice(0, 10));
}

async function addDailyVisits(visitCount) {
  for (let dayIndex = 0; dayIndex < visitCount; dayIndex += 1) {
    await addRemindedVisit(workspace, { startAt: `${addLocalDays('2027-02-01', dayIndex)}T10:00` });
  }
}

describe('the pending requests', () => {
  test('are the earliest 60 of 100', async () => {
    await addDailyVisits(100);

    await reconcileReminders(workspace);

    expect(listTriggerDates()).toHaveLength(60);
    expect(listTriggerDates().at(-1)).toBe('2027-04-01');
  });

  test('gain the later reminders as the earlier ones are delivered', async () => {
    await addDailyVisits(100);
    await reconcileReminders(workspace);
    workspace.services.clock.setNow(toInstant('2027-03-12T12:00'));
    notifications.deliverDue();

    await reconcileReminders(workspace);

    expect(listTriggerDates()).toHaveLength(60);
    expect(listTriggerDates().at(-1)).toBe('2027-05-11');
  });

  test('change only where they differ', async () => {
    const clientId = await addClient(workspace);
    const visitId = await addRemindedVisit(workspace, { clientId });
    await addDailyVisits(3);
    await reconcileReminders(workspace);
    await updateClient(workspace, clientId, buildClientValues({ fullName: 'Marta Lis' }));
    const schedule = jest.spyOn(notifications, 'schedule');
    const cancel = jest.spyOn(notifications, 'cancel');

    await reconcileReminders(workspace);

    expect(cancel.mock.calls).toEqual([[`visit-${visitId}`]]);
    expect(schedule.mock.calls).toMatchObject([[{ text: expect.stringContaining('Marta Lis') }]]);
  });

  test('lose the reminders of a deleted client', async () => {
    const clientId = await addClient(workspace);
    await addRemindedVisit(workspace, { clientId });
    await reconcileReminders(workspace);

    await deleteClient(workspace, clientId);
    await reconcileReminders(workspace);

    expect(listPendingReminders(workspace)).toEqual([]);
  });

  test('still serve existing visits in read-only mode', async () => {
    await addDailyVisits(2);
    await enterReadOnlyMode(workspace);

    await reconcileReminders(workspace);

    expect(listTriggerDates()).toEqual(['2027-02-01', '2027-02-02']);
  });

  test('follow the real clock after it was set to 2035 and back', async () => {
    await addDailyVisits(1);
    await workspace.database.orm.update(deviceState).set({ latestSeenAt: '2035-01-01T00:00:00Z' });

    await reconcileReminders(workspace);

    expect(listTriggerDates()).toEqual(['2027-02-01']);
  });

  test.each([
    ['2027-01-12T09:00:59.999', 1],
    ['2027-01-12T09:01:00.000', 0],
  ])('keep an undelivered 09:00 reminder for a minute: at %s, %i', async (now, pendingCount) => {
    await addRemindedVisit(workspace);
    await reconcileReminders(workspace);
    workspace.services.clock.setNow(toInstant(now));

    await reconcileReminders(workspace);

    expect(listPendingReminders(workspace)).toHaveLength(pendingCount);
  });
});

describe('notification_id', () => {
  test('names the pending request', async () => {
    const visitId = await addRemindedVisit(workspace);

    await reconcileReminders(workspace);

    expect(await loadNotificationId(visitId)).toBe(listPendingReminders(workspace)[0].identifier);
  });

  test('is cleared with its request', async () => {
    const visitId = await addRemindedVisit(workspace);
    await reconcileReminders(workspace);

    await setVisitStatus(workspace, visitId, 'completed');
    await reconcileReminders(workspace);

    expect(await loadNotificationId(visitId)).toBeNull();
  });

  test('from another device is cleared when nothing is pending here', async () => {
    notifications.permission = 'denied';
    const visitId = await addRemindedVisit(workspace, { notificationId: 'other-device' });

    await reconcileReminders(workspace);

    expect(await loadNotificationId(visitId)).toBeNull();
  });

  test('is not a change that needs a backup', async () => {
    await addRemindedVisit(workspace);

    await reconcileReminders(workspace);

    const [state] = await workspace.database.orm.select().from(deviceState);
    expect(state.firstChangeSinceBackupAt).toBeNull();
  });
});

test('a call that overlaps a slow one leaves the latest state', async () => {
  const visitId = await addRemindedVisit(workspace);
  const { schedule } = notifications;
  const resolveSchedule = deferNextReply(notifications, 'schedule');
  const slowCall = reconcileReminders(workspace);
  await new Promise((resolve) => setTimeout(resolve, 0));

  await setVisitStatus(workspace, visitId, 'cancelled');
  const overlappingCall = reconcileReminders(workspace);
  await new Promise((resolve) => setTimeout(resolve, 0));
  resolveSchedule(schedule(notifications.schedule.mock.calls[0][0]));
  await Promise.all([slowCall, overlappingCall]);

  expect(listPendingReminders(workspace)).toEqual([]);
});

test('one rejected request does not stop the others', async () => {
  await addDailyVisits(3);
  jest.spyOn(notifications, 'schedule').mockRejectedValueOnce(new Error('Alarm limit'));

  await expect(reconcileReminders(workspace)).rejects.toThrow('failureCount=1');

  expect(listTriggerDates()).toEqual(['2027-02-02', '2027-02-03']);
});

test('no statement scans the visits', async () => {
  const visitId = await addRemindedVisit(workspace);
  await addDailyVisits(2);

  const planSteps = await listPlanSteps(workspace, async () => {
    await reconcileReminders(workspace);
    await setVisitStatus(workspace, visitId, 'cancelled');
    await reconcileReminders(workspace);
  });

  expect(planSteps).toContainEqual(expect.stringContaining('visits_reminder_start'));
  expect(planSteps.filter((step) => step.startsWith('SCAN visits'))).toEqual([]);
});
