import type { FileSystem } from '@/platform/fileSystem';

// Generated names are ASCII without spaces, because expo-sqlite parses a path as a URL.

export const DATABASE_ENTRY_NAME = 'db.sqlite';
export const MANIFEST_ENTRY_NAME = 'manifest.json';
export const PHOTOS_ENTRY_NAME = 'photos';

/** Holds the archive that is being written and verified. */
export function getDraftDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/backup-draft`;
}

/** Holds one directory per finished archive. Android can share from the cache directory. */
export function getArchivesDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/backups`;
}

/** Holds one directory per picked file. */
export function getStagingDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/restore`;
}

/** Holds each database that failed to open and was replaced, with its photos. */
export function getRecoveryDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.documentDirectory}/recovery`;
}
