import { isNotNull } from 'drizzle-orm';

import { evaluateAccess, type AccessState } from '@/lib/access/access';
import { buildCurrentStatus } from '@/lib/backup/backupStatus';
import type { StagedBackup, TrialClock } from '@/lib/backup/stageBackup';
import type { Orm } from '@/lib/database/database';
import { deviceState, settings, visits } from '@/lib/database/schema';

/** The earlier start and the later maximum, so that a backup never extends a trial. */
function mergeTrialClocks(device: TrialClock, backup: TrialClock): TrialClock {
  const isEarlierStart = Date.parse(backup.trialStartedAt) < Date.parse(device.trialStartedAt);
  const isLaterMaximum = Date.parse(backup.latestSeenAt) > Date.parse(device.latestSeenAt);
  return {
    trialStartedAt: (isEarlierStart ? backup : device).trialStartedAt,
    latestSeenAt: (isLaterMaximum ? backup : device).latestSeenAt,
  };
}

export function isReadOnlyAfterRestore(
  device: AccessState,
  staged: StagedBackup,
  now: Date,
): boolean {
  const state = { ...mergeTrialClocks(device, staged.trialClock), entitlement: device.entitlement };
  return evaluateAccess(state, now).mode === 'readOnly';
}

/** Adapts a database that holds the records of `staged` to this device. */
export async function writeRestoredState(
  orm: Orm,
  device: TrialClock,
  staged: StagedBackup,
): Promise<void> {
  const { trialStartedAt, latestSeenAt } = mergeTrialClocks(device, staged.trialClock);
  await orm.update(settings).set({ trialStartedAt });
  await orm.update(deviceState).set({
    ...buildCurrentStatus(staged.createdAt, staged.sizeBytes),
    latestSeenAt,
    pendingPhotoClientId: null,
    pendingPhotoVisitId: null,
    pendingPhotoPhase: null,
  });
  // These ids name requests on the device that created the backup.
  await orm.update(visits).set({ notificationId: null }).where(isNotNull(visits.notificationId));
}
