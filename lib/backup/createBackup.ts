import {
  DATABASE_ENTRY_NAME,
  getArchivesDirectory,
  getDraftDirectory,
  MANIFEST_ENTRY_NAME,
} from '@/lib/backup/backupPaths';
import { buildCurrentStatus } from '@/lib/backup/backupStatus';
import { assertFreeSpace, detectFullDisk } from '@/lib/backup/failures';
import { listFileSizes, sumFileSizes, type FileSizes } from '@/lib/backup/fileSizes';
import {
  countRecords,
  listPhotoNames,
  measureDatabaseBytes,
  type RecordCounts,
} from '@/lib/backup/inventory';
import { buildArchiveDirectory, removeDraftFiles } from '@/lib/backup/maintenance';
import type { Manifest } from '@/lib/backup/manifest';
import { verifyArchive } from '@/lib/backup/verifyArchive';
import { verifySnapshot } from '@/lib/backup/verifyDatabase';
import { createOrm } from '@/lib/database/database';
import { SCHEMA_VERSION } from '@/lib/database/migrate';
import { deviceState } from '@/lib/database/schema';
import { writeUnrestricted } from '@/lib/database/writes';
import { getMissingBytes } from '@/lib/freeSpace';
import { preparePhotoDirectory, removeOrphanPhotoFiles } from '@/lib/photos/photoFiles';
import { getPhotoDirectory, getRecordsDirectory } from '@/lib/storagePaths';
import type { ChangeTopic, Workspace } from '@/lib/workspace';
import type { ShareAnchor } from '@/platform/documents';
import { toLocalDate } from '@/utils/localDate';

export const BACKUP_STEPS = ['collecting', 'archiving', 'verifying'] as const;
export type BackupStep = (typeof BACKUP_STEPS)[number];

export interface Backup {
  archivePath: string;
  fileName: string;
  createdAt: string;
  sizeBytes: number;
  /** `photoCount` leaves out the missing photos. */
  counts: RecordCounts;
  missingPhotoCount: number;
}

const DEVICE_TOPICS: readonly ChangeTopic[] = ['access', 'backup'];
/** The snapshot, its entry in the archive, and the copy that verification extracts. */
const DATABASE_COPY_COUNT = 3;

async function reserveSpace({ database, services }: Workspace, photos: FileSizes): Promise<void> {
  const { fileSystem } = services;
  const databaseBytes = await measureDatabaseBytes(database);
  const requiredBytes = DATABASE_COPY_COUNT * databaseBytes + sumFileSizes(photos);
  if ((await getMissingBytes(fileSystem, requiredBytes)) === 0) return;
  // Earlier archives must not be what prevents a current one.
  await fileSystem.remove(getArchivesDirectory(fileSystem));
  await assertFreeSpace(fileSystem, requiredBytes);
}

/** Counts and snapshot come from one turn of the database queue, so they agree. */
function writeSnapshot(
  { database }: Workspace,
  snapshotPath: string,
): Promise<{ counts: RecordCounts; photoNames: string[] }> {
  return database.runExclusive(async (connection) => {
    await connection.writeSnapshot(snapshotPath);
    const orm = createOrm(connection.executeQuery);
    return { counts: await countRecords(orm), photoNames: await listPhotoNames(orm) };
  });
}

async function writeArchive(
  workspace: Workspace,
  onStep: (step: BackupStep) => void,
): Promise<Backup> {
  const { services } = workspace;
  const { archiver, clock, databaseDriver, fileSystem } = services;
  const recordsDirectory = getRecordsDirectory(fileSystem);

  onStep('collecting');
  await removeDraftFiles(fileSystem);
  await preparePhotoDirectory(fileSystem);
  await removeOrphanPhotoFiles(workspace);
  const fileSizes = await listFileSizes(fileSystem, getPhotoDirectory(fileSystem));
  await reserveSpace(workspace, fileSizes);

  const now = clock.getNow();
  const snapshotPath = `${recordsDirectory}/${DATABASE_ENTRY_NAME}`;
  const { counts, photoNames } = await writeSnapshot(workspace, snapshotPath);
  await verifySnapshot(databaseDriver, snapshotPath);
  const rowNames = new Set(photoNames);
  const photoSizes = new Map([...fileSizes].filter(([name]) => rowNames.has(name)));
  const missingPhotos = photoNames.filter((name) => !fileSizes.has(name));
  const manifest: Manifest = {
    schemaVersion: SCHEMA_VERSION,
    createdAt: now.toISOString(),
    clientCount: counts.clientCount,
    photoCount: photoSizes.size,
    ...(missingPhotos.length > 0 && { missingPhotos }),
  };
  await fileSystem.writeText(
    `${recordsDirectory}/${MANIFEST_ENTRY_NAME}`,
    JSON.stringify(manifest, null, 2),
  );

  onStep('archiving');
  const fileName = `glowfile-backup-${toLocalDate(now)}.zip`;
  const outputDirectory = `${getDraftDirectory(fileSystem)}/output`;
  const draftPath = `${outputDirectory}/${fileName}`;
  await fileSystem.makeDirectory(outputDirectory);
  await archiver.zipDirectory(recordsDirectory, draftPath);

  onStep('verifying');
  const databaseBytes = await fileSystem.getFileSize(snapshotPath);
  await verifyArchive(services, draftPath, { databaseBytes, photoSizes });
  const sizeBytes = await fileSystem.getFileSize(draftPath);
  const archiveDirectory = buildArchiveDirectory(services);
  await fileSystem.makeDirectory(getArchivesDirectory(fileSystem));
  await fileSystem.move(outputDirectory, archiveDirectory);

  return {
    archivePath: `${archiveDirectory}/${fileName}`,
    fileName,
    createdAt: manifest.createdAt,
    sizeBytes,
    counts: { ...counts, photoCount: manifest.photoCount },
    missingPhotoCount: missingPhotos.length,
  };
}

/**
 * Writes and verifies an archive, then records it as the last backup. Works in read-only mode too.
 * Photo operations wait meanwhile; other writes proceed and count as changes since this backup.
 */
export function createBackup(
  workspace: Workspace,
  onStep: (step: BackupStep) => void = () => undefined,
): Promise<Backup> {
  const { fileSystem } = workspace.services;
  return workspace.enqueuePhotoTask(async () => {
    let hasLaterChanges = false;
    const unsubscribe = workspace.changes.subscribe((topics) => {
      hasLaterChanges ||= topics.some((topic) => !DEVICE_TOPICS.includes(topic));
    });
    try {
      const backup = await detectFullDisk(fileSystem, () => writeArchive(workspace, onStep));
      await writeUnrestricted(workspace, { topics: ['backup'] }, async (transaction) => {
        await transaction.update(deviceState).set({
          ...buildCurrentStatus(backup.createdAt, backup.sizeBytes),
          firstChangeSinceBackupAt: hasLaterChanges ? backup.createdAt : null,
        });
      });
      return backup;
    } finally {
      unsubscribe();
      // A failed removal must not replace the outcome; the next backup or launch repeats it.
      await Promise.allSettled([removeDraftFiles(fileSystem)]);
    }
  });
}

export function shareBackup(
  { services }: Workspace,
  backup: Backup,
  anchor?: ShareAnchor,
): Promise<void> {
  return services.sharing.shareFile(backup.archivePath, { mimeType: 'application/zip', anchor });
}
