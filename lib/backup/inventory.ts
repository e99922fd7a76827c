import { BackupFileError } from '@/lib/backup/failures';
import type { Database, Orm } from '@/lib/database/database';
import { clients, photos, visits } from '@/lib/database/schema';
import { buildPhotoFilePath } from '@/lib/storagePaths';

export const COUNT_NAMES = ['clientCount', 'visitCount', 'photoCount'] as const;
export type RecordCounts = Record<(typeof COUNT_NAMES)[number], number>;

const PHOTO_NAME_PATTERN = /^\w[\w.-]*$/;

export async function countRecords(orm: Orm): Promise<RecordCounts> {
  return {
    clientCount: await orm.$count(clients),
    visitCount: await orm.$count(visits),
    photoCount: await orm.$count(photos),
  };
}

/** The file name of every photo row. Throws for a path outside the photo directory. */
export async function listPhotoNames(orm: Orm): Promise<string[]> {
  const rows = await orm.select({ filePath: photos.filePath }).from(photos);
  return rows.map(({ filePath }) => {
    const name = filePath.slice(filePath.lastIndexOf('/') + 1);
    if (!PHOTO_NAME_PATTERN.test(name) || buildPhotoFilePath(name) !== filePath) {
      throw new BackupFileError('unsafePath', `filePath=${filePath} is outside photos/`);
    }
    return name;
  });
}

export async function measureDatabaseBytes(database: Database): Promise<number> {
  const rows = await database.runExclusive((connection) =>
    connection.executeQuery(
      'select page_count * page_size from pragma_page_count, pragma_page_size',
    ),
  );
  return Number(rows[0]?.[0]);
}
