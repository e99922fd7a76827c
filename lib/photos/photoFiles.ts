import { photos } from '@/lib/database/schema';
import {
  buildPhotoFilePath,
  getPhotoDirectory,
  getRecordsDirectory,
  resolvePhotoPath,
} from '@/lib/storagePaths';
import type { Workspace } from '@/lib/workspace';
import type { FileSystem } from '@/platform/fileSystem';

/** Creates the photo directory if it is absent, and keeps it out of the device's cloud backup. */
export async function preparePhotoDirectory(fileSystem: FileSystem): Promise<void> {
  await fileSystem.excludeFromCloudBackup(getRecordsDirectory(fileSystem));
  await fileSystem.makeDirectory(getPhotoDirectory(fileSystem));
}

/**
 * Removes the files of rows that are already deleted. Call it inside `enqueuePhotoTask`. It never
 * rejects: a file that cannot be removed has no row, so the next launch removes it.
 */
export async function removePhotoFiles(workspace: Workspace, filePaths: string[]): Promise<void> {
  const { fileSystem } = workspace.services;
  await Promise.allSettled(
    filePaths.map((filePath) => fileSystem.remove(resolvePhotoPath(fileSystem, filePath))),
  );
}

/** Removes every file in the photo directory that has no row. Call it inside `enqueuePhotoTask`. */
export async function removeOrphanPhotoFiles(workspace: Workspace): Promise<void> {
  const { fileSystem } = workspace.services;
  const photoDirectory = getPhotoDirectory(fileSystem);
  if (!(await fileSystem.exists(photoDirectory))) return;

  const entries = await fileSystem.listDirectory(photoDirectory);
  const rows = await workspace.database.orm.select({ filePath: photos.filePath }).from(photos);
  const referencedPaths = new Set(rows.map((row) => row.filePath));
  const orphanPaths = entries
    .map((entry) => buildPhotoFilePath(entry.name))
    .filter((filePath) => !referencedPaths.has(filePath));
  await removePhotoFiles(workspace, orphanPaths);
}
