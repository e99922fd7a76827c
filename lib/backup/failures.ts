import { isStorageFullError, listErrorMessages } from '@/lib/errors';
import { getMissingBytes } from '@/lib/freeSpace';
import type { FileSystem } from '@/platform/fileSystem';

export type FileDefect =
  | 'emptyFile'
  | 'unreadableArchive'
  | 'oversizedArchive'
  | 'unsafePath'
  | 'missingManifest'
  | 'invalidManifest'
  | 'newerVersion'
  | 'corruptEntry'
  | 'damagedDatabase'
  | 'countMismatch'
  | 'missingPhoto';

/** Why a backup or a restore failed, in the terms that its screen distinguishes. */
export type Failure =
  | { kind: 'badFile'; defect: FileDefect }
  | { kind: 'storageFull'; missingBytes: number | null }
  | { kind: 'damagedRecords'; detail: string }
  | { kind: 'unexpected'; detail: string };

export class BackupFileError extends Error {
  constructor(
    readonly defect: FileDefect,
    message: string,
    options?: ErrorOptions,
  ) {
    super(`${defect}: ${message}`, options);
    this.name = 'BackupFileError';
  }
}

/** A database is readable but fails a check. */
export class InvalidDatabaseError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'InvalidDatabaseError';
  }
}

class InsufficientStorageError extends Error {
  /** `missingBytes` is null when the disk filled during a write. */
  constructor(
    readonly missingBytes: number | null,
    options?: ErrorOptions,
  ) {
    super(`Insufficient storage: missingBytes=${missingBytes}`, options);
    this.name = 'InsufficientStorageError';
  }
}

export async function assertFreeSpace(
  fileSystem: FileSystem,
  requiredBytes: number,
): Promise<void> {
  const missingBytes = await getMissingBytes(fileSystem, requiredBytes);
  if (missingBytes > 0) throw new InsufficientStorageError(missingBytes);
}

/**
 * Runs `task` and attributes its failure to a full disk if the margin is used up afterwards. On
 * iOS the zip library reports a full disk like a damaged archive, or not at all.
 */
export async function detectFullDisk<Result>(
  fileSystem: FileSystem,
  task: () => Promise<Result>,
): Promise<Result> {
  try {
    return await task();
  } catch (error) {
    if (error instanceof InsufficientStorageError) throw error;
    const isDiskFull = isStorageFullError(error) || (await getMissingBytes(fileSystem, 0)) > 0;
    throw isDiskFull ? new InsufficientStorageError(null, { cause: error }) : error;
  }
}

/** Runs `task`, which reads the picked file, and reports a library's error as `defect`. */
export async function detectDefect<Result>(
  defect: FileDefect,
  task: () => Promise<Result>,
): Promise<Result> {
  try {
    return await task();
  } catch (error) {
    if (error instanceof BackupFileError) throw error;
    throw new BackupFileError(defect, 'reading the file failed', { cause: error });
  }
}

/** Matches the messages of SQLITE_CORRUPT and SQLITE_NOTADB. */
export function isDatabaseCorruptError(error: unknown): boolean {
  return /disk image is malformed|file is not a database/.test(
    listErrorMessages(error).at(-1) ?? '',
  );
}

export function classifyFailure(error: unknown): Failure {
  if (error instanceof InsufficientStorageError) {
    return { kind: 'storageFull', missingBytes: error.missingBytes };
  }
  if (error instanceof BackupFileError) return { kind: 'badFile', defect: error.defect };
  if (isStorageFullError(error)) return { kind: 'storageFull', missingBytes: null };
  const isDamaged = error instanceof InvalidDatabaseError || isDatabaseCorruptError(error);
  const detail = listErrorMessages(error).at(-1) ?? '';
  return { kind: isDamaged ? 'damagedRecords' : 'unexpected', detail };
}
