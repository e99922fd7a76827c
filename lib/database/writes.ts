import { isNull } from 'drizzle-orm';

import { AccessDeniedError, exceedsTrialLimit, loadAccess } from '@/lib/access/access';
import type { TransactionTask } from '@/lib/database/database';
import { clients, deviceState } from '@/lib/database/schema';
import type { ChangeTopic, Workspace } from '@/lib/workspace';

interface WriteOptions {
  /** Everything that the write can change, cascades included. Dependent queries reload. */
  topics: readonly ChangeTopic[];
  /** For a restore, which may bring more clients than a trial can create. */
  ignoresClientLimit?: boolean;
}

/**
 * The single path for changes to the practitioner's records. It runs `task` in a transaction and
 * throws `AccessDeniedError`, with nothing changed, in read-only mode or above the trial's limit.
 */
export async function writeRecords<Result>(
  workspace: Workspace,
  { topics, ignoresClientLimit = false }: WriteOptions,
  task: TransactionTask<Result>,
): Promise<Result> {
  return writeUnrestricted(workspace, { topics }, async (transaction, executeQuery) => {
    const now = workspace.services.clock.getNow();
    const access = await loadAccess(transaction, now);
    if (access.mode === 'readOnly') throw new AccessDeniedError('readOnly');

    // Precedes `task`, so that a restore can clear the value.
    await transaction
      .update(deviceState)
      .set({ firstChangeSinceBackupAt: now.toISOString() })
      .where(isNull(deviceState.firstChangeSinceBackupAt));

    if (access.mode === 'full' || ignoresClientLimit) return task(transaction, executeQuery);

    const previousClientCount = await transaction.$count(clients);
    const result = await task(transaction, executeQuery);
    const addedClientCount = (await transaction.$count(clients)) - previousClientCount;
    if (exceedsTrialLimit(previousClientCount, addedClientCount)) {
      throw new AccessDeniedError('clientLimit');
    }
    return result;
  });
}

/** For what read-only mode permits: language, theme, the entitlement cache and device state. */
export async function writeUnrestricted<Result>(
  workspace: Workspace,
  { topics }: Pick<WriteOptions, 'topics'>,
  task: TransactionTask<Result>,
): Promise<Result> {
  const result = await workspace.database.runTransaction(task);
  workspace.changes.emit(topics);
  return result;
}
