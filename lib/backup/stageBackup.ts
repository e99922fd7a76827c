import * as v from 'valibot';

import { loadAccessState } from '@/lib/access/access';
import {
  assertArchiveSize,
  parseArchiveLayout,
  type ArchiveLayout,
} from '@/lib/backup/archiveLayout';
import {
  DATABASE_ENTRY_NAME,
  getStagingDirectory,
  MANIFEST_ENTRY_NAME,
  PHOTOS_ENTRY_NAME,
} from '@/lib/backup/backupPaths';
import {
  assertFreeSpace,
  BackupFileError,
  detectDefect,
  detectFullDisk,
} from '@/lib/backup/failures';
import { findSizeMismatch, listFileSizes, type FileSizes } from '@/lib/backup/fileSizes';
import { countRecords, listPhotoNames, type RecordCounts } from '@/lib/backup/inventory';
import { instantSchema, parseManifest, type Manifest } from '@/lib/backup/manifest';
import { verifyAndMigrateDatabase } from '@/lib/backup/verifyDatabase';
import { createOrm } from '@/lib/database/database';
import type { SqlConnection } from '@/platform/database';
import type { PickedDocument } from '@/platform/documents';
import type { Services } from '@/platform/services';

export const STAGING_STEPS = ['copying', 'extracting', 'checking'] as const;
export type StagingStep = (typeof STAGING_STEPS)[number];

const trialClockSchema = v.object({ trialStartedAt: instantSchema, latestSeenAt: instantSchema });
export type TrialClock = v.InferOutput<typeof trialClockSchema>;

interface BackupContent {
  /** `photoCount` leaves out the missing photos. */
  counts: RecordCounts;
  missingPhotoCount: number;
  /** The staged photo files that have a row. */
  photoSizes: FileSizes;
  trialClock: TrialClock;
}

/** A backup that has passed every check. Restore it or pass it to `discardStagedBackup`. */
export interface StagedBackup extends BackupContent {
  directory: string;
  photoDirectory: string;
  /** Open on the migrated database. */
  connection: SqlConnection;
  createdAt: string;
  sizeBytes: number;
  databaseBytes: number;
}

/** Resolves to the size of the copy. */
async function copyDocument(
  { fileSystem }: Services,
  document: PickedDocument,
  archivePath: string,
): Promise<number> {
  assertArchiveSize(document.sizeBytes ?? 0);
  await assertFreeSpace(fileSystem, document.sizeBytes ?? 0);
  await fileSystem.copyFromUri(document.uri, archivePath);
  const sizeBytes = await fileSystem.getFileSize(archivePath);
  if (sizeBytes === 0) throw new BackupFileError('emptyFile', 'sizeBytes=0');
  return sizeBytes;
}

async function extractArchive(
  { archiver, fileSystem }: Services,
  archivePath: string,
  contentDirectory: string,
): Promise<{ layout: ArchiveLayout; manifest: Manifest }> {
  const layout = parseArchiveLayout(
    await detectDefect('unreadableArchive', () => archiver.listEntries(archivePath)),
  );
  await assertFreeSpace(fileSystem, layout.totalBytes);

  const outputDirectory = `${contentDirectory}-extracted`;
  const entryPaths = [MANIFEST_ENTRY_NAME, DATABASE_ENTRY_NAME, PHOTOS_ENTRY_NAME].map(
    (name) => layout.rootPrefix + name,
  );
  await detectDefect('corruptEntry', () =>
    archiver.extractEntries(archivePath, outputDirectory, entryPaths),
  );
  // The enclosing directory can have any name, and expo-sqlite needs a URL-safe path.
  await fileSystem.move(`${outputDirectory}/${layout.rootPrefix}`.slice(0, -1), contentDirectory);

  const manifest = await detectDefect('invalidManifest', async () =>
    parseManifest(await fileSystem.readText(`${contentDirectory}/${MANIFEST_ENTRY_NAME}`)),
  );
  if (layout.databaseBytes === 0) {
    throw new BackupFileError('damagedDatabase', `${DATABASE_ENTRY_NAME} is absent or empty`);
  }
  // iOS ignores an error while it closes an extracted file, which leaves the file short.
  const photoSizes = await listFileSizes(fileSystem, `${contentDirectory}/${PHOTOS_ENTRY_NAME}`);
  const shortName = findSizeMismatch(layout.photoSizes, photoSizes);
  if (shortName !== undefined) {
    throw new BackupFileError('corruptEntry', `photo name=${shortName} differs from its entry`);
  }
  return { layout, manifest };
}

async function verifyContent(
  connection: SqlConnection,
  manifest: Manifest,
  archivedSizes: FileSizes,
): Promise<BackupContent> {
  await verifyAndMigrateDatabase(connection, manifest.schemaVersion);
  const orm = createOrm(connection.executeQuery);
  const trialClock = v.parse(trialClockSchema, await loadAccessState(orm));
  const counts = await countRecords(orm);

  const declaredMissingNames = new Set(manifest.missingPhotos);
  const photoSizes = new Map<string, number>();
  for (const name of await listPhotoNames(orm)) {
    const sizeBytes = archivedSizes.get(name);
    if (declaredMissingNames.has(name)) continue;
    if (sizeBytes === undefined) throw new BackupFileError('missingPhoto', `name=${name}`);
    photoSizes.set(name, sizeBytes);
  }
  if (counts.clientCount !== manifest.clientCount || photoSizes.size !== manifest.photoCount) {
    throw new BackupFileError(
      'countMismatch',
      `clientCount=${counts.clientCount} and photoCount=${photoSizes.size}, ` +
        `expected ${manifest.clientCount} and ${manifest.photoCount}`,
    );
  }
  return {
    counts: { ...counts, photoCount: photoSizes.size },
    missingPhotoCount: counts.photoCount - photoSizes.size,
    photoSizes,
    trialClock,
  };
}

/** Never rejects, so that it cannot replace an outcome; the next launch removes what remains. */
export async function discardStagedBackup(
  { fileSystem }: Services,
  { connection, directory }: { connection?: SqlConnection; directory: string },
): Promise<void> {
  await Promise.allSettled([connection?.close()]);
  await Promise.allSettled([fileSystem.remove(directory)]);
}

/**
 * Extracts `document` into a staging directory and checks it whole. It needs no workspace and
 * changes no records. `classifyFailure` names the cause of a rejection.
 */
export async function stageBackup(
  services: Services,
  document: PickedDocument,
  onStep: (step: StagingStep) => void = () => undefined,
): Promise<StagedBackup> {
  const { databaseDriver, device, fileSystem } = services;
  const directory = `${getStagingDirectory(fileSystem)}/${device.generateUuid()}`;
  const archivePath = `${directory}/backup.zip`;
  const contentDirectory = `${directory}/content`;
  let connection: SqlConnection | undefined;

  async function runSteps(): Promise<StagedBackup> {
    onStep('copying');
    await fileSystem.makeDirectory(directory);
    const sizeBytes = await copyDocument(services, document, archivePath);

    onStep('extracting');
    const { layout, manifest } = await extractArchive(services, archivePath, contentDirectory);

    onStep('checking');
    const staged = await detectDefect('damagedDatabase', async () => {
      connection = await databaseDriver.openFile(`${contentDirectory}/${DATABASE_ENTRY_NAME}`);
      return { connection, ...(await verifyContent(connection, manifest, layout.photoSizes)) };
    });
    await fileSystem.remove(archivePath);
    return {
      ...staged,
      directory,
      photoDirectory: `${contentDirectory}/${PHOTOS_ENTRY_NAME}`,
      createdAt: manifest.createdAt,
      sizeBytes,
      databaseBytes: layout.databaseBytes,
    };
  }

  try {
    return await detectFullDisk(fileSystem, runSteps);
  } catch (error) {
    await discardStagedBackup(services, { connection, directory });
    throw error;
  } finally {
    // The picker's copy is in the cache directory, which the system clears if this fails.
    await Promise.allSettled([fileSystem.releaseUri(document.uri)]);
  }
}
