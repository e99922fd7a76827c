import {
  DATABASE_ENTRY_NAME,
  getArchivesDirectory,
  getDraftDirectory,
  getStagingDirectory,
  MANIFEST_ENTRY_NAME,
} from '@/lib/backup/backupPaths';
import { getRecordsDirectory } from '@/lib/storagePaths';
import type { Workspace } from '@/lib/workspace';
import type { FileSystem } from '@/platform/fileSystem';
import type { Services } from '@/platform/services';
import { MS_PER_DAY } from '@/utils/localDate';

/** An Android app that received the archive may still be uploading it at the next launch. */
const ARCHIVE_RETENTION_MS = MS_PER_DAY;

/** The name starts with the creation time, which `removeOldArchives` reads. */
export function buildArchiveDirectory({ clock, device, fileSystem }: Services): string {
  return `${getArchivesDirectory(fileSystem)}/${clock.getNow().getTime()}-${device.generateUuid()}`;
}

async function removeOldArchives({ clock, fileSystem }: Services): Promise<void> {
  const archivesDirectory = getArchivesDirectory(fileSystem);
  if (!(await fileSystem.exists(archivesDirectory))) return;
  for (const { name } of await fileSystem.listDirectory(archivesDirectory)) {
    const ageMs = Math.abs(clock.getNow().getTime() - Number.parseInt(name, 10));
    if (ageMs < ARCHIVE_RETENTION_MS) continue;
    await fileSystem.remove(`${archivesDirectory}/${name}`);
  }
}

/** Removes the temporary files of a backup. Call it inside `enqueuePhotoTask`. */
export async function removeDraftFiles(fileSystem: FileSystem): Promise<void> {
  const recordsDirectory = getRecordsDirectory(fileSystem);
  for (const name of [DATABASE_ENTRY_NAME, `${DATABASE_ENTRY_NAME}-journal`, MANIFEST_ENTRY_NAME]) {
    await fileSystem.remove(`${recordsDirectory}/${name}`);
  }
  await fileSystem.remove(getDraftDirectory(fileSystem));
}

/** Removes old archives and whatever an interrupted backup or restore left. Call it at launch. */
export async function removeBackupLeftovers(workspace: Workspace): Promise<void> {
  const { fileSystem } = workspace.services;
  // First, because it must not be delayed until the user has staged another file.
  await fileSystem.remove(getStagingDirectory(fileSystem));
  await workspace.enqueuePhotoTask(async () => {
    await removeDraftFiles(fileSystem);
    await removeOldArchives(workspace.services);
  });
}
