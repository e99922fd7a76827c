import { eq } from 'drizzle-orm';

import { assertWriteAccess, loadAccessState } from '@/lib/access/access';
import { assertFreeSpace } from '@/lib/backup/failures';
import { listFileSizes } from '@/lib/backup/fileSizes';
import { countRecords, measureDatabaseBytes, type RecordCounts } from '@/lib/backup/inventory';
import { isReadOnlyAfterRestore, writeRestoredState } from '@/lib/backup/restoredState';
import { discardStagedBackup, type StagedBackup } from '@/lib/backup/stageBackup';
import { replaceRecordTables } from '@/lib/backup/tables';
import { photos } from '@/lib/database/schema';
import { writeRecords } from '@/lib/database/writes';
import {
  preparePhotoDirectory,
  removeOrphanPhotoFiles,
  removePhotoFiles,
} from '@/lib/photos/photoFiles';
import { buildPhotoFilePath, getPhotoDirectory } from '@/lib/storagePaths';
import { CHANGE_TOPICS, type Workspace } from '@/lib/workspace';
import type { Services } from '@/platform/services';

/** What the confirmation says about this device. */
export interface RestoreImpact {
  /** Null when the device's database cannot be read. */
  deviceCounts: RecordCounts | null;
  isReadOnlyAfterwards: boolean;
}

export async function loadRestoreImpact(
  { database, services }: Workspace,
  staged: StagedBackup,
): Promise<RestoreImpact> {
  const accessState = await loadAccessState(database.orm);
  return {
    deviceCounts: await countRecords(database.orm),
    isReadOnlyAfterwards: isReadOnlyAfterRestore(accessState, staged, services.clock.getNow()),
  };
}

/** Photos that the backup lists as missing still have their rows, so they count as present. */
export function hasFewerRecords(staged: StagedBackup, deviceCounts: RecordCounts): boolean {
  const { clientCount, visitCount, photoCount } = staged.counts;
  return (
    clientCount < deviceCounts.clientCount ||
    visitCount < deviceCounts.visitCount ||
    photoCount + staged.missingPhotoCount < deviceCounts.photoCount
  );
}

/** Room for the restored rows, and for the rollback journal of the replaced ones. */
async function assertTransactionSpace(workspace: Workspace, staged: StagedBackup): Promise<void> {
  const deviceBytes = await measureDatabaseBytes(workspace.database);
  await assertFreeSpace(workspace.services.fileSystem, deviceBytes + staged.databaseBytes);
}

/**
 * Maps the name of each staged photo that the device lacks to its name there. Names are immutable,
 * so an existing name is the same photo, unless the sizes show that one copy is damaged. The staged
 * copy then gets a new name, because no current file may change before the commit.
 */
async function planPhotoNames(
  { device, fileSystem }: Services,
  staged: StagedBackup,
): Promise<Map<string, string>> {
  const existingSizes = await listFileSizes(fileSystem, getPhotoDirectory(fileSystem));
  const targetNames = new Map<string, string>();
  for (const [name, sizeBytes] of staged.photoSizes) {
    if (existingSizes.get(name) === sizeBytes) continue;
    targetNames.set(name, existingSizes.has(name) ? `${device.generateUuid()}.jpg` : name);
  }
  return targetNames;
}

function commitRecords(
  workspace: Workspace,
  staged: StagedBackup,
  targetNames: Map<string, string>,
): Promise<void> {
  const options = { topics: CHANGE_TOPICS, ignoresClientLimit: true };
  return writeRecords(workspace, options, async (transaction, executeQuery) => {
    const deviceClock = await loadAccessState(transaction);
    await replaceRecordTables(staged.connection.executeQuery, executeQuery);
    await writeRestoredState(transaction, deviceClock, staged);
    for (const [stagedName, targetName] of targetNames) {
      if (targetName === stagedName) continue;
      await transaction
        .update(photos)
        .set({ filePath: buildPhotoFilePath(targetName) })
        .where(eq(photos.filePath, buildPhotoFilePath(stagedName)));
    }
  });
}

async function replaceRecords(workspace: Workspace, staged: StagedBackup): Promise<void> {
  const { fileSystem } = workspace.services;
  await assertWriteAccess(workspace);
  await assertTransactionSpace(workspace, staged);
  await preparePhotoDirectory(fileSystem);
  const targetNames = await planPhotoNames(workspace.services, staged);
  try {
    for (const [stagedName, targetName] of targetNames) {
      await fileSystem.move(
        `${staged.photoDirectory}/${stagedName}`,
        `${getPhotoDirectory(fileSystem)}/${targetName}`,
      );
    }
    await commitRecords(workspace, staged, targetNames);
  } catch (error) {
    await removePhotoFiles(workspace, [...targetNames.values()].map(buildPhotoFilePath));
    throw error;
  }
  // The restore is committed, so a failure here is not its outcome; the next launch sweeps again.
  await Promise.allSettled([removeOrphanPhotoFiles(workspace)]);
}

/**
 * Replaces the device's records with those of `staged`, and discards `staged` in any case. The
 * transaction is the only commit point: a rejection means that the records are unchanged.
 */
export async function restoreBackup(workspace: Workspace, staged: StagedBackup): Promise<void> {
  try {
    await workspace.enqueuePhotoTask(() => replaceRecords(workspace, staged));
  } finally {
    await discardStagedBackup(workspace.services, staged);
  }
}
