import type { AccessState } from '@/lib/access/access';
import {
  DATABASE_ENTRY_NAME,
  getRecoveryDirectory,
  PHOTOS_ENTRY_NAME,
} from '@/lib/backup/backupPaths';
import { assertFreeSpace } from '@/lib/backup/failures';
import {
  finishPendingRecovery,
  getPendingRecoveryDirectory,
  INCOMING_DIRECTORY_NAME,
} from '@/lib/backup/pendingRecovery';
import type { RestoreImpact } from '@/lib/backup/restoreBackup';
import { isReadOnlyAfterRestore, writeRestoredState } from '@/lib/backup/restoredState';
import { discardStagedBackup, type StagedBackup } from '@/lib/backup/stageBackup';
import { createOrm } from '@/lib/database/database';
import { entitlementCache } from '@/lib/database/schema';
import type { Services } from '@/platform/services';

/** The device's own state is unreadable, so it counts as a first launch until the store answers. */
function buildFirstLaunchState(now: Date): AccessState {
  return {
    trialStartedAt: now.toISOString(),
    latestSeenAt: now.toISOString(),
    entitlement: { active: false, plan: null, expiresAt: null },
  };
}

export function getRecoveryImpact({ clock }: Services, staged: StagedBackup): RestoreImpact {
  const now = clock.getNow();
  return {
    deviceCounts: null,
    isReadOnlyAfterwards: isReadOnlyAfterRestore(buildFirstLaunchState(now), staged, now),
  };
}

async function writeIncomingFiles(
  { clock, fileSystem }: Services,
  staged: StagedBackup,
  incomingDirectory: string,
): Promise<void> {
  const photoDirectory = `${incomingDirectory}/${PHOTOS_ENTRY_NAME}`;
  await fileSystem.makeDirectory(photoDirectory);
  for (const name of staged.photoSizes.keys()) {
    await fileSystem.move(`${staged.photoDirectory}/${name}`, `${photoDirectory}/${name}`);
  }
  const orm = createOrm(staged.connection.executeQuery);
  const state = buildFirstLaunchState(clock.getNow());
  await writeRestoredState(orm, state, staged);
  await orm.update(entitlementCache).set({ ...state.entitlement, lastCheckedAt: null });
  await staged.connection.writeSnapshot(`${incomingDirectory}/${DATABASE_ENTRY_NAME}`);
}

/**
 * Restores `staged` on a device whose database does not open, and discards `staged` in any case.
 * The last rename is the only commit point; the next `openWorkspace` completes the exchange.
 */
export async function recoverFromBackup(services: Services, staged: StagedBackup): Promise<void> {
  const { fileSystem } = services;
  const draftDirectory = `${staged.directory}/recovery`;
  try {
    await assertFreeSpace(fileSystem, staged.databaseBytes);
    await writeIncomingFiles(services, staged, `${draftDirectory}/${INCOMING_DIRECTORY_NAME}`);
    // An earlier recovery is still pending if completing it is what failed at launch.
    await finishPendingRecovery(services);
    await fileSystem.excludeFromCloudBackup(getRecoveryDirectory(fileSystem));
    await fileSystem.move(draftDirectory, getPendingRecoveryDirectory(fileSystem));
  } finally {
    await discardStagedBackup(services, staged);
  }
}
