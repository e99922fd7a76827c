import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseDriver } from '@/platform/database';
import { fileSystem } from '@/platform/native/fileSystem';
import { createSqlConnection } from '@/platform/native/sqlConnection';

/** expo-sqlite's default directory on both platforms. */
const DATABASE_DIRECTORY = `${fileSystem.documentDirectory}/SQLite`;
const DATABASE_NAME = 'glowfile.db';
const DATABASE_FILE_SUFFIXES = ['', '-journal', '-wal', '-shm'];

/** On Android, garbage collection of a second wrapper can invalidate a shared connection. */
const OPEN_OPTIONS = { useNewConnection: true };

export const databaseDriver: DatabaseDriver = {
  async openMain() {
    await fileSystem.excludeFromCloudBackup(DATABASE_DIRECTORY);
    return createSqlConnection(await openDatabaseAsync(DATABASE_NAME, OPEN_OPTIONS));
  },
  async openFile(path) {
    const separatorIndex = path.lastIndexOf('/');
    const [directory, name] = [path.slice(0, separatorIndex), path.slice(separatorIndex + 1)];
    return createSqlConnection(await openDatabaseAsync(name, OPEN_OPTIONS, directory));
  },
  async moveMainAside(targetDirectory) {
    for (const suffix of DATABASE_FILE_SUFFIXES) {
      const sourcePath = `${DATABASE_DIRECTORY}/${DATABASE_NAME}${suffix}`;
      if (await fileSystem.exists(sourcePath)) {
        await fileSystem.move(sourcePath, `${targetDirectory}/${DATABASE_NAME}${suffix}`);
      }
    }
  },
  async installMain(sourcePath) {
    await fileSystem.excludeFromCloudBackup(DATABASE_DIRECTORY);
    await fileSystem.move(sourcePath, `${DATABASE_DIRECTORY}/${DATABASE_NAME}`);
  },
};
