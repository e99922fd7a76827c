import { assertDatabaseNotLost } from '@/lib/backup/lostDatabase';
import { finishPendingRecovery } from '@/lib/backup/pendingRecovery';
import { createDatabase, type Database } from '@/lib/database/database';
import { migrateDatabase } from '@/lib/database/migrate';
import { initializeFirstLaunch } from '@/lib/settings/firstLaunch';
import type { Services } from '@/platform/services';
import { createEmitter, type Emitter } from '@/utils/emitter';
import { createTaskQueue, type EnqueueTask } from '@/utils/taskQueue';

export const CHANGE_TOPICS = [
  'clients',
  'procedures',
  'visits',
  'faceMaps',
  'photos',
  'settings',
  'access',
  'backup',
] as const;
export type ChangeTopic = (typeof CHANGE_TOPICS)[number];

/** The open database with its services: the first parameter of the functions in lib/. */
export interface Workspace {
  services: Services;
  database: Database;
  /** Emits the topics of each committed write. */
  changes: Emitter<readonly ChangeTopic[]>;
  /**
   * Serialises operations that add, remove or archive photo files, so that none sees a file
   * without its row. Enter it before the database queue, never from inside a transaction.
   */
  enqueuePhotoTask: EnqueueTask;
}

/** Opens and migrates the database. On failure the file is closed and left unchanged. */
export async function openWorkspace(services: Services): Promise<Workspace> {
  await finishPendingRecovery(services);
  const connection = await services.databaseDriver.openMain();
  try {
    await connection.executeQuery('pragma secure_delete = on');
    await assertDatabaseNotLost(connection, services.fileSystem);
    await migrateDatabase(connection);
    const database = createDatabase(connection);
    await initializeFirstLaunch(database, services);
    return { services, database, changes: createEmitter(), enqueuePhotoTask: createTaskQueue() };
  } catch (error) {
    await connection.close();
    throw error;
  }
}

export function closeWorkspace(workspace: Workspace): Promise<void> {
  return workspace.database.runExclusive((connection) => connection.close());
}
