import { listFileSizes } from '@/lib/backup/fileSizes';
import { readSchemaVersion } from '@/lib/database/migrate';
import { getPhotoDirectory } from '@/lib/storagePaths';
import type { SqlConnection } from '@/platform/database';
import type { FileSystem } from '@/platform/fileSystem';

/**
 * SQLite opens an absent or zero-byte file as a new database. Photos prove that there were records,
 * and a first launch would remove them all as files without a row. Call it before migrating.
 */
export async function assertDatabaseNotLost(
  connection: SqlConnection,
  fileSystem: FileSystem,
): Promise<void> {
  if ((await readSchemaVersion(connection)) > 0) return;
  const photoCount = (await listFileSizes(fileSystem, getPhotoDirectory(fileSystem))).size;
  if (photoCount > 0) throw new Error(`The database is empty, but photoCount=${photoCount}`);
}
