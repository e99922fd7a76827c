import {
  dismissBackupPrompt,
  isBackupPromptDue,
  loadBackupStatus,
} from '@/lib/backup/backupStatus';
import { createBackup } from '@/lib/backup/createBackup';
import { createClient } from '@/lib/clients/clients';
import { buildClientValues } from '@/tests/support/records';
import { createWorkspace, enterReadOnlyMode } from '@/tests/support/workspace';
import { toInstant } from '@/utils/localDate';

async function createChangedWorkspace(now = '2027-01-01T08:00') {
  const workspace = await createWorkspace({ now });
  await createClient(workspace, buildClientValues());
  return workspace;
}

async function isPromptDueAt(workspace, now) {
  return isBackupPromptDue(await loadBackupStatus(workspace), toInstant(now));
}

test('no prompt is due without changes', async () => {
  expect(await isPromptDueAt(await createWorkspace(), '2027-06-01T08:00')).toBe(false);
});

test.each([
  ['2027-01-15T07:59', false],
  ['2027-01-15T08:00', true],
])('after a change on 1 January at 08:00, the prompt at %s is due: %s', async (now, expected) => {
  expect(await isPromptDueAt(await createChangedWorkspace(), now)).toBe(expected);
});

test('later changes do not postpone the prompt', async () => {
  const workspace = await createChangedWorkspace();
  workspace.services.clock.setNow(toInstant('2027-01-14T08:00'));
  await createClient(workspace, buildClientValues());

  expect(await isPromptDueAt(workspace, '2027-01-15T08:00')).toBe(true);
});

test('a backup ends the prompt', async () => {
  const workspace = await createChangedWorkspace();

  await createBackup(workspace);

  expect(await isPromptDueAt(workspace, '2027-03-01T08:00')).toBe(false);
});

test.each([
  ['2027-01-30T07:59', false],
  ['2027-01-30T08:00', true],
])(
  'after a dismissal in read-only mode on 16 January, the prompt at %s is due: %s',
  async (now, expected) => {
    const workspace = await createChangedWorkspace();
    await enterReadOnlyMode(workspace);

    await dismissBackupPrompt(workspace);

    expect(await isPromptDueAt(workspace, now)).toBe(expected);
  },
);

test('a change made while the clock was set years ahead does not mute the prompt', async () => {
  const workspace = await createChangedWorkspace('2035-01-01T08:00');

  expect(await isPromptDueAt(workspace, '2027-02-01T08:00')).toBe(true);
});
