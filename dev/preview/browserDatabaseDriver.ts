import {
  deleteDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';

import type { MemoryFileSystem } from '@/dev/standIns/memoryFileSystem';
import type { DatabaseDriver, SqlConnection } from '@/platform/database';
import { createSqlConnection } from '@/platform/native/sqlConnection';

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

  const openDatabase = (): Promise<SQLiteDatabase> =>
    openDatabaseAsync(databaseName, { useNewConnection: true });

  return {
    openMain: async () => createConnection(await openDatabase()),
    openFile: async (path) =>
      createConnection(await deserializeDatabaseAsync(await fileSystem.readBytes(path))),
    async moveMainAside(targetDirectory) {
      const connection = createConnection(await openDatabase());
      await connection.writeSnapshot(`${targetDirectory}/glowfile.db`);
      await connection.close();
      await deleteDatabaseAsync(databaseName);
    },
  };
}
