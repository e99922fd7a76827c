import { settings, type Settings } from '@/lib/database/schema';
import { writeRecords, writeUnrestricted } from '@/lib/database/writes';
import type { Workspace } from '@/lib/workspace';

export async function loadSettings(workspace: Workspace): Promise<Settings> {
  const [row] = await workspace.database.orm.select().from(settings);
  if (!row) throw new Error('The settings table has no row');
  return row;
}

/** Works in read-only mode too. */
export async function updateAppearance(
  workspace: Workspace,
  changes: Partial<Pick<Settings, 'language' | 'theme'>>,
): Promise<void> {
  await writeUnrestricted(workspace, { topics: ['settings'] }, async (transaction) => {
    await transaction.update(settings).set(changes);
  });
}

export async function updatePracticeSettings(
  workspace: Workspace,
  changes: Partial<Pick<Settings, 'currency' | 'defaultReminderMin'>>,
): Promise<void> {
  await writeRecords(workspace, { topics: ['settings'] }, async (transaction) => {
    await transaction.update(settings).set(changes);
  });
}
