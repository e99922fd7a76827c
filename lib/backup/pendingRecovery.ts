import {
  DATABASE_ENTRY_NAME,
  getRecoveryDirectory,
  PHOTOS_ENTRY_NAME,
} from '@/lib/backup/backupPaths';
import { getPhotoDirectory, getRecordsDirectory } from '@/lib/storagePaths';
import type { FileSystem } from '@/platform/fileSystem';
import type { Services } from '@/platform/services';

/** The subdirectory of a pending recovery that has the restored database and photos. */
export const INCOMING_DIRECTORY_NAME = 'incoming';

export function getPendingRecoveryDirectory(fileSystem: FileSystem): string {
  return `${getRecoveryDirectory(fileSystem)}/pending`;
}

/**
 * Exchanges the main database and the photos for those of a committed recovery. Call it before
 * the database opens. Each step is a rename whose source shows whether it is still due, so the
 * next launch continues after a kill and never opens a database with the other side's photos.
 */
export async function finishPendingRecovery({
  databaseDriver,
  device,
  fileSystem,
}: Services): Promise<void> {
  const pendingDirectory = getPendingRecoveryDirectory(fileSystem);
  if (!(await fileSystem.exists(pendingDirectory))) return;
  const incomingDirectory = `${pendingDirectory}/${INCOMING_DIRECTORY_NAME}`;

  const incomingPhotoDirectory = `${incomingDirectory}/${PHOTOS_ENTRY_NAME}`;
  if (await fileSystem.exists(incomingPhotoDirectory)) {
    const photoDirectory = getPhotoDirectory(fileSystem);
    await fileSystem.excludeFromCloudBackup(getRecordsDirectory(fileSystem));
    if (await fileSystem.exists(photoDirectory)) {
      await fileSystem.move(photoDirectory, `${pendingDirectory}/${PHOTOS_ENTRY_NAME}`);
    }
    await fileSystem.move(incomingPhotoDirectory, photoDirectory);
  }

  const incomingDatabasePath = `${incomingDirectory}/${DATABASE_ENTRY_NAME}`;
  if (await fileSystem.exists(incomingDatabasePath)) {
    await databaseDriver.moveMainAside(pendingDirectory);
    await databaseDriver.installMain(incomingDatabasePath);
  }

  await fileSystem.remove(incomingDirectory);
  await fileSystem.move(
    pendingDirectory,
    `${getRecoveryDirectory(fileSystem)}/replaced-${device.generateUuid()}`,
  );
}
