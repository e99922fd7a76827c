import { AccessDeniedError, loadAccess, loadAccessState } from '@/lib/access/access';
import { loadRestoreImpact } from '@/lib/backup/restoreBackup';
import { clients, deviceState, visits } from '@/lib/database/schema';
import { reconcileReminders } from '@/lib/reminders/reconcileReminders';
import {
  createPractice,
  dumpRecords,
  exportArchive,
  restoreArchive,
  stageArchive,
} from '@/tests/support/backups';
import { addClient, addVisit } from '@/tests/support/records';
import {
  createTrialWorkspace,
  createWorkspace,
  enterReadOnlyMode,
} from '@/tests/support/workspace';

const buildNames = (count) => Array.from({ length: count }, (_, index) => `Client ${index}`);

function loadCurrentAccess({ database, services }) {
  return loadAccess(database.orm, services.clock.getNow());
}

describe('access', () => {
  test('an active entitlement in the backup grants nothing', async () => {
    const workspace = await createTrialWorkspace();

    await restoreArchive(workspace, await exportArchive(await createWorkspace()));

    expect((await loadCurrentAccess(workspace)).mode).toBe('trial');
  });

  test('the device keeps its subscription', async () => {
    const workspace = await createWorkspace();

    await restoreArchive(
      workspace,
      await exportArchive(await createTrialWorkspace({ now: '2026-01-12T08:00' })),
    );

    expect((await loadCurrentAccess(workspace)).mode).toBe('full');
  });

  test.each([
    ['backup', '2027-01-02T08:00', '2027-01-12T08:00'],
    ['device', '2027-01-12T08:00', '2027-01-02T08:00'],
  ])(
    'the trial keeps the earlier start, of the %s, and the later maximum',
    async (_, backupNow, deviceNow) => {
      const workspace = await createTrialWorkspace({ now: deviceNow });

      await restoreArchive(
        workspace,
        await exportArchive(await createTrialWorkspace({ now: backupNow })),
      );

      expect(await loadAccessState(workspace.database.orm)).toMatchObject({
        trialStartedAt: '2027-01-02T07:00:00.000Z',
        latestSeenAt: '2027-01-12T07:00:00.000Z',
      });
    },
  );

  test('a trial accepts more than five clients', async () => {
    const workspace = await createTrialWorkspace();

    await restoreArchive(workspace, await exportArchive(await createPractice(buildNames(8))));

    expect(await workspace.database.orm.$count(clients)).toBe(8);
  });

  test('read-only mode refuses a restore and changes nothing', async () => {
    const workspace = await createPractice(['Lea Brandt']);
    await enterReadOnlyMode(workspace);
    const expectedRecords = await dumpRecords(workspace);

    const restorePromise = restoreArchive(workspace, await exportArchive(await createPractice()));

    await expect(restorePromise).rejects.toThrow(AccessDeniedError);
    expect(await dumpRecords(workspace)).toEqual(expectedRecords);
  });

  test.each([
    ['a trial', createTrialWorkspace, true],
    ['a subscription', createWorkspace, false],
  ])(
    'a year-old backup over %s predicts read-only mode correctly',
    async (_, createTarget, expected) => {
      const workspace = await createTarget();
      const archive = await exportArchive(await createWorkspace({ now: '2026-01-12T08:00' }));

      const impact = await loadRestoreImpact(
        workspace,
        await stageArchive(workspace.services, archive),
      );

      expect(impact.isReadOnlyAfterwards).toBe(expected);
    },
  );
});

describe('device state', () => {
  test('notification ids of the other device are not carried over', async () => {
    const [source, target] = [await createWorkspace(), await createWorkspace()];
    await addVisit(source, { reminderOffsetMin: 60, notificationId: 'other-device' });

    await restoreArchive(target, await exportArchive(source));

    expect(await target.database.orm.select().from(visits)).toMatchObject([
      { reminderOffsetMin: 60, notificationId: null },
    ]);
  });

  test('a pending photo pick is dropped, since its client is gone', async () => {
    const workspace = await createWorkspace();
    await workspace.database.orm
      .update(deviceState)
      .set({ pendingPhotoClientId: await addClient(workspace) });

    await restoreArchive(workspace, await exportArchive(await createWorkspace()));

    expect(await workspace.database.orm.select().from(deviceState)).toMatchObject([
      { pendingPhotoClientId: null },
    ]);
  });

  test('one planned and one cancelled visit over three reminders leave one reminder', async () => {
    const [source, target] = [await createWorkspace(), await createWorkspace()];
    const futureVisit = { startAt: '2027-01-20T10:00', reminderOffsetMin: 60 };
    await addVisit(source, futureVisit);
    await addVisit(source, { ...futureVisit, status: 'cancelled' });
    const { notifications } = target.services;
    notifications.permission = 'granted';
    for (let index = 0; index < 3; index += 1) await addVisit(target, futureVisit);
    await reconcileReminders(target);
    expect(notifications.pendingRequests.size).toBe(3);

    await restoreArchive(target, await exportArchive(source));
    await reconcileReminders(target);

    expect(notifications.pendingRequests.size).toBe(1);
  });
});
