import { InvalidDatabaseError } from '@/lib/backup/failures';
import { listTableDefinitions } from '@/lib/backup/tables';
import { migrateDatabase, readSchemaVersion, SCHEMA_VERSION } from '@/lib/database/migrate';
import type { DatabaseDriver, SqlConnection } from '@/platform/database';

async function assertIntegrity(connection: SqlConnection): Promise<void> {
  const result = (await connection.executeQuery('pragma integrity_check(1)'))[0]?.[0];
  if (result !== 'ok') throw new InvalidDatabaseError(`integrity_check returned ${result}`);
}

async function assertExpectedTables(connection: SqlConnection): Promise<void> {
  for (const { name, columnNames } of listTableDefinitions()) {
    const rows = await connection.executeQuery(
      `select columns.name from sqlite_schema as tables, pragma_table_info(tables.name) as columns
       where tables.type = 'table' and tables.name = ?`,
      [name],
    );
    const storedNames = new Set(rows.flat());
    const missingName = columnNames.find((columnName) => !storedNames.has(columnName));
    if (missingName !== undefined) {
      throw new InvalidDatabaseError(`Column ${name}.${missingName} is missing`);
    }
  }
}

async function assertForeignKeys(connection: SqlConnection): Promise<void> {
  const [violation] = await connection.executeQuery(
    'select "table", parent from pragma_foreign_key_check limit 1',
  );
  if (violation) {
    throw new InvalidDatabaseError(`A row of ${violation[0]} has no parent in ${violation[1]}`);
  }
}

/** Checks a staged database and migrates it to the current schema. Throws at the first defect. */
export async function verifyAndMigrateDatabase(
  connection: SqlConnection,
  expectedVersion: number,
  migrations?: string[][],
): Promise<void> {
  const storedVersion = await readSchemaVersion(connection);
  if (storedVersion !== expectedVersion) {
    throw new InvalidDatabaseError(`user_version=${storedVersion}, expected ${expectedVersion}`);
  }
  await assertIntegrity(connection);
  await migrateDatabase(connection, migrations);
  await assertExpectedTables(connection);
  await assertForeignKeys(connection);
}

/** Applies a restore's checks to a new snapshot, because `VACUUM INTO` can copy damage unnoticed. */
export async function verifySnapshot(
  databaseDriver: DatabaseDriver,
  snapshotPath: string,
): Promise<void> {
  const connection = await databaseDriver.openFile(snapshotPath);
  try {
    await verifyAndMigrateDatabase(connection, SCHEMA_VERSION);
  } finally {
    await connection.close();
  }
}
