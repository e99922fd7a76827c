// SCAFFOLD
import type { Workspace } from '@/lib/workspace';

/** Removes the files of rows that are already deleted. Call it inside `enqueuePhotoTask`. A file that cannot be removed is left for the next sweep and does not reject. */
export async function removePhotoFiles(
  _workspace: Workspace,
  _filePaths: string[],
): Promise<void> {}

/** Removes every file in the photo directory that has no row. Call it inside `enqueuePhotoTask`. */
export async function removeOrphanPhotoFiles(_workspace: Workspace): Promise<void> {}
