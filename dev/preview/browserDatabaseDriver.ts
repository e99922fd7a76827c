import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';

import type { MemoryFileSystem } from '@/dev/standIns/memoryFileSystem';
import type { DatabaseDriver, SqlConnection } from '@/platform/database';
import { createSqlConnection } from '@/platform/native/sqlConnection';

const PAGE_CACHE_KIB = 256 * 1024;

/**
 * The production connection on expo-sqlite's browser build. That database is outside the file
 * stand-in, so snapshots and staged files pass through serialisation.
 */
export function createBrowserDatabaseDriver(
  databaseName: string,
  fileSystem: MemoryFileSystem,
): DatabaseDriver {
  function createConnection(database: SQLiteDatabase): SqlConnection {
    return {
      ...createSqlConnection(database),
      writeSnapshot: async (targetPath) =>
        fileSystem.writeBytes(targetPath, await database.serializeAsync()),
    };
  }

  async function openDatabase(): Promise<SQLiteDatabase> {
    const database = await openDatabaseAsync(databaseName, { useNewConnection: true });
    // Browser storage has no operating system cache, so a bulk write that spills takes minutes.
    await database.execAsync(`pragma cache_size = -${PAGE_CACHE_KIB}`);
    return database;
  }

  const openCopy = async (path: string): Promise<SQLiteDatabase> =>
    deserializeDatabaseAsync(await fileSystem.readBytes(path), { useNewConnection: true });

  return {
    openMain: async () => createConnection(await openDatabase()),
    openFile: async (path) => createConnection(await openCopy(path)),
    async moveMainAside(targetDirectory) {
      const connection = createConnection(await openDatabase());
      await connection.writeSnapshot(`${targetDirectory}/glowfile.db`);
      await connection.close();
      await deleteDatabaseAsync(databaseName);
    },
    async installMain(sourcePath) {
      const sourceDatabase = await openCopy(sourcePath);
      const destDatabase = await openDatabase();
      await backupDatabaseAsync({ sourceDatabase, destDatabase });
      await Promise.all([sourceDatabase.closeAsync(), destDatabase.closeAsync()]);
      await fileSystem.remove(sourcePath);
    },
  };
}
