import { deviceState } from '@/lib/database/schema';
import { writeUnrestricted } from '@/lib/database/writes';
import type { Workspace } from '@/lib/workspace';
import { MS_PER_DAY } from '@/utils/localDate';

const BACKUP_PROMPT_DAYS = 14;

export type BackupStatus = Pick<
  typeof deviceState.$inferSelect,
  'lastBackupAt' | 'lastBackupBytes' | 'firstChangeSinceBackupAt' | 'backupPromptDismissedAt'
>;

export async function loadBackupStatus({ database }: Workspace): Promise<BackupStatus> {
  const [status] = await database.orm
    .select({
      lastBackupAt: deviceState.lastBackupAt,
      lastBackupBytes: deviceState.lastBackupBytes,
      firstChangeSinceBackupAt: deviceState.firstChangeSinceBackupAt,
      backupPromptDismissedAt: deviceState.backupPromptDismissedAt,
    })
    .from(deviceState);
  if (!status) throw new Error('The device_state table has no row');
  return status;
}

/** The distance is absolute, so that an instant from a clock set ahead cannot mute the prompt. */
function hasPromptIntervalPassed(instant: string, now: Date): boolean {
  return Math.abs(now.getTime() - Date.parse(instant)) >= BACKUP_PROMPT_DAYS * MS_PER_DAY;
}

export function isBackupOverdue({ firstChangeSinceBackupAt }: BackupStatus, now: Date): boolean {
  return (
    firstChangeSinceBackupAt !== null && hasPromptIntervalPassed(firstChangeSinceBackupAt, now)
  );
}

export function isBackupPromptDue(status: BackupStatus, now: Date): boolean {
  const dismissedAt = status.backupPromptDismissedAt;
  return (
    isBackupOverdue(status, now) &&
    (dismissedAt === null || hasPromptIntervalPassed(dismissedAt, now))
  );
}

/** Hides the prompt for another `BACKUP_PROMPT_DAYS`. Works in read-only mode too. */
export async function dismissBackupPrompt(workspace: Workspace): Promise<void> {
  const backupPromptDismissedAt = workspace.services.clock.getNow().toISOString();
  await writeUnrestricted(workspace, { topics: ['backup'] }, async (transaction) => {
    await transaction.update(deviceState).set({ backupPromptDismissedAt });
  });
}

/** The status of a device whose records equal those of the given backup. */
export function buildCurrentStatus(createdAt: string, sizeBytes: number): BackupStatus {
  return {
    lastBackupAt: createdAt,
    lastBackupBytes: sizeBytes,
    firstChangeSinceBackupAt: null,
    backupPromptDismissedAt: null,
  };
}
