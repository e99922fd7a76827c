import { parseArchiveLayout } from '@/lib/backup/archiveLayout';
import {
  DATABASE_ENTRY_NAME,
  getDraftDirectory,
  MANIFEST_ENTRY_NAME,
} from '@/lib/backup/backupPaths';
import { findSizeMismatch, type FileSizes } from '@/lib/backup/fileSizes';
import type { Services } from '@/platform/services';

interface ExpectedContent {
  databaseBytes: number;
  photoSizes: FileSizes;
}

async function compareArchive(
  { archiver, fileSystem }: Services,
  archivePath: string,
  expected: ExpectedContent,
): Promise<void> {
  const { databaseBytes, photoSizes } = parseArchiveLayout(await archiver.listEntries(archivePath));
  if (databaseBytes !== expected.databaseBytes) {
    throw new Error(`Archived databaseBytes=${databaseBytes}, expected ${expected.databaseBytes}`);
  }
  const mismatchedName =
    findSizeMismatch(expected.photoSizes, photoSizes) ??
    findSizeMismatch(photoSizes, expected.photoSizes);
  if (mismatchedName !== undefined) {
    throw new Error(`Archived photo name=${mismatchedName} is absent, incomplete or has no row`);
  }
  await archiver.extractEntries(archivePath, `${getDraftDirectory(fileSystem)}/extracted`, [
    DATABASE_ENTRY_NAME,
    MANIFEST_ENTRY_NAME,
  ]);
}

/**
 * Reads a new archive back, because iOS ignores write errors while zipping. Every entry must have
 * the size of its source file, and the database and manifest must pass their checksums. Photos
 * are not extracted: that would double the time and the free space that a backup needs.
 */
export async function verifyArchive(
  services: Services,
  archivePath: string,
  expected: ExpectedContent,
): Promise<void> {
  try {
    await compareArchive(services, archivePath, expected);
  } catch (error) {
    // A `BackupFileError` would be shown as a defect of a file that the user picked.
    throw new Error(`archivePath=${archivePath} failed verification`, { cause: error });
  }
}
