import { runInTransaction } from '@/lib/database/database';
import MIGRATIONS from '@/lib/database/migrations.json';
import type { SqlConnection } from '@/platform/database';

export const SCHEMA_VERSION = MIGRATIONS.length;

export class NewerSchemaError extends Error {
  constructor(schemaVersion: number) {
    super(`schemaVersion ${schemaVersion} is newer than the supported version ${SCHEMA_VERSION}`);
    this.name = 'NewerSchemaError';
  }
}

export async function readSchemaVersion(connection: SqlConnection): Promise<number> {
  const rows = await connection.executeQuery('pragma user_version');
  return Number(rows[0]?.[0]);
}

/** Applies each pending migration in its own transaction, then enables foreign keys. */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations: string[][] = MIGRATIONS,
): Promise<void> {
  const storedVersion = await readSchemaVersion(connection);
  if (storedVersion > migrations.length) throw new NewerSchemaError(storedVersion);

  // A migration that rebuilds a table would otherwise cascade its DROP TABLE to child rows.
  await connection.executeQuery('pragma foreign_keys = off');
  for (const [migrationIndex, statements] of migrations.entries()) {
    if (migrationIndex < storedVersion) continue;
    await runInTransaction(connection, async () => {
      for (const statement of statements) await connection.executeQuery(statement);
      await connection.executeQuery(`pragma user_version = ${migrationIndex + 1}`);
    });
  }
  await connection.executeQuery('pragma foreign_keys = on');
}
