import { loadAccess } from '@/lib/access/access';
import { recordCurrentTime } from '@/lib/access/trialClock';
import { deviceState } from '@/lib/database/schema';
import { createTrialWorkspace } from '@/tests/support/workspace';
import { toInstant } from '@/utils/localDate';

async function recordTime(workspace, now) {
  workspace.services.clock.setNow(toInstant(now));
  await recordCurrentTime(workspace);
}

test('setting the clock back returns no trial days', async () => {
  const workspace = await createTrialWorkspace({ now: '2027-01-12T08:00' });

  await recordTime(workspace, '2027-01-22T08:00');
  await recordTime(workspace, '2027-01-13T08:00');

  const access = await loadAccess(workspace.database.orm, workspace.services.clock.getNow());
  expect(access).toEqual({ mode: 'trial', remainingDays: 4 });
});

test('recording the time is not a change that needs a backup', async () => {
  const workspace = await createTrialWorkspace();

  await recordTime(workspace, '2027-01-13T08:00');

  const [state] = await workspace.database.orm.select().from(deviceState);
  expect(state.firstChangeSinceBackupAt).toBeNull();
});

test('recording the time reloads only the access queries', async () => {
  const workspace = await createTrialWorkspace();
  const listener = jest.fn();
  workspace.changes.subscribe(listener);

  await recordTime(workspace, '2027-01-13T08:00');

  expect(listener.mock.calls).toEqual([[['access']]]);
});
