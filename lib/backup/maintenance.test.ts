import { createBackup } from '@/lib/backup/createBackup';
import { removeBackupLeftovers } from '@/lib/backup/maintenance';
import {
  createPractice,
  exportArchive,
  listCachedFiles,
  stageArchive,
} from '@/tests/support/backups';
import { createWorkspace } from '@/tests/support/workspace';
import { toInstant } from '@/utils/localDate';

test.each([
  ['kept on the same day, for an app that is still reading it', '2027-01-12T20:00', true],
  ['removed a day later', '2027-01-13T08:00', false],
])('an archive is %s', async (_, launchTime, isKept) => {
  const workspace = await createWorkspace();
  const { clock, fileSystem } = workspace.services;
  const { archivePath } = await createBackup(workspace);
  clock.setNow(toInstant(launchTime));

  await removeBackupLeftovers(workspace);

  expect(await fileSystem.exists(archivePath)).toBe(isKept);
});

test('the staging of an interrupted restore is removed', async () => {
  const workspace = await createWorkspace();
  await stageArchive(workspace.services, await exportArchive(await createPractice()));

  await removeBackupLeftovers(workspace);

  expect(listCachedFiles(workspace.services)).toEqual([]);
});
