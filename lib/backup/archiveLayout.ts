import {
  DATABASE_ENTRY_NAME,
  MANIFEST_ENTRY_NAME,
  PHOTOS_ENTRY_NAME,
} from '@/lib/backup/backupPaths';
import { BackupFileError } from '@/lib/backup/failures';
import { sumFileSizes, type FileSizes } from '@/lib/backup/fileSizes';
import type { ArchiveEntry } from '@/platform/archiver';

export const MAX_ENTRY_COUNT = 250_000;
export const MAX_ARCHIVE_BYTES = 200_000_000_000;
/** The manifest is the only entry that is read into memory. */
const MAX_MANIFEST_BYTES = 10_000_000;

/** Absolute paths, dot segments, empty segments, backslashes and NUL. */
const UNSAFE_PATH_PATTERN = /^\/|(^|\/)\.\.?(\/|$)|\/\/|[\\\0]/;
const FINDER_METADATA_PREFIX = '__MACOSX/';

export interface ArchiveLayout {
  /** Empty, or the one enclosing directory that Finder or Explorer adds, with its slash. */
  rootPrefix: string;
  databaseBytes: number;
  photoSizes: FileSizes;
  totalBytes: number;
}

export function assertArchiveSize(sizeBytes: number): void {
  if (sizeBytes > MAX_ARCHIVE_BYTES) {
    throw new BackupFileError(
      'oversizedArchive',
      `sizeBytes=${sizeBytes} exceeds ${MAX_ARCHIVE_BYTES}`,
    );
  }
}

function collectFileSizes(entries: ArchiveEntry[]): FileSizes {
  const fileSizes = new Map<string, number>();
  for (const { path, sizeBytes, isDirectory } of entries) {
    if (UNSAFE_PATH_PATTERN.test(path) || fileSizes.has(path)) {
      throw new BackupFileError('unsafePath', `entry path=${path} is unsafe or repeated`);
    }
    if (!isDirectory && !path.startsWith(FINDER_METADATA_PREFIX)) fileSizes.set(path, sizeBytes);
  }
  return fileSizes;
}

function findRootPrefix(fileSizes: FileSizes): string {
  if (fileSizes.has(MANIFEST_ENTRY_NAME)) return '';
  const [manifestPath, ...otherPaths] = [...fileSizes.keys()].filter(
    (path) => path.slice(path.indexOf('/') + 1) === MANIFEST_ENTRY_NAME,
  );
  if (manifestPath === undefined || otherPaths.length > 0) {
    throw new BackupFileError('missingManifest', `expected exactly one ${MANIFEST_ENTRY_NAME}`);
  }
  return manifestPath.slice(0, -MANIFEST_ENTRY_NAME.length);
}

function selectDirectoryFiles(fileSizes: FileSizes, directoryPrefix: string): FileSizes {
  return new Map(
    [...fileSizes]
      .filter(([path]) => path.startsWith(directoryPrefix))
      .map(([path, sizeBytes]) => [path.slice(directoryPrefix.length), sizeBytes] as const)
      .filter(([name]) => !name.includes('/')),
  );
}

/** Checks entry names, count and declared sizes, before anything is extracted. */
export function parseArchiveLayout(entries: ArchiveEntry[]): ArchiveLayout {
  if (entries.length > MAX_ENTRY_COUNT) {
    throw new BackupFileError(
      'oversizedArchive',
      `entryCount=${entries.length} exceeds ${MAX_ENTRY_COUNT}`,
    );
  }
  const fileSizes = collectFileSizes(entries);
  const totalBytes = sumFileSizes(fileSizes);
  assertArchiveSize(totalBytes);

  const rootPrefix = findRootPrefix(fileSizes);
  const manifestBytes = fileSizes.get(rootPrefix + MANIFEST_ENTRY_NAME) ?? 0;
  if (manifestBytes > MAX_MANIFEST_BYTES) {
    throw new BackupFileError(
      'invalidManifest',
      `manifestBytes=${manifestBytes} exceeds ${MAX_MANIFEST_BYTES}`,
    );
  }
  return {
    rootPrefix,
    // An absent database is reported after the manifest, which may name a newer format.
    databaseBytes: fileSizes.get(rootPrefix + DATABASE_ENTRY_NAME) ?? 0,
    photoSizes: selectDirectoryFiles(fileSizes, `${rootPrefix}${PHOTOS_ENTRY_NAME}/`),
    totalBytes,
  };
}
