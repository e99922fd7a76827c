import { is } from 'drizzle-orm';
import { getTableConfig, SQLiteTable } from 'drizzle-orm/sqlite-core';

import * as schema from '@/lib/database/schema';
import type { SqlConnection, SqlValue } from '@/platform/database';

// Everything here is derived from the schema, so a new table or column needs no change.

type ExecuteQuery = SqlConnection['executeQuery'];

interface TableDefinition {
  name: string;
  columnNames: string[];
}

/** A restore keeps the device's own rows in these. */
const DEVICE_TABLES: SQLiteTable[] = [schema.deviceState, schema.entitlementCache];
/** Bounds the values in memory, and is below SQLite's limit of 32,766 parameters. */
const VALUES_PER_BATCH = 8000;

/** Each table comes after the tables that it references. */
function listTablesInDependencyOrder(): SQLiteTable[] {
  const orderedTables = new Set<SQLiteTable>();
  function addTable(table: SQLiteTable): void {
    for (const foreignKey of getTableConfig(table).foreignKeys) {
      const { foreignTable } = foreignKey.reference();
      if (foreignTable !== table) addTable(foreignTable);
    }
    orderedTables.add(table);
  }
  Object.values<unknown>(schema)
    .filter((value) => is(value, SQLiteTable))
    .forEach(addTable);
  return [...orderedTables];
}

function describeTable(table: SQLiteTable): TableDefinition {
  const { name, columns } = getTableConfig(table);
  const storedColumns = columns.filter((column) => column.generated === undefined);
  return { name, columnNames: storedColumns.map((column) => column.name) };
}

export function listTableDefinitions(): TableDefinition[] {
  return listTablesInDependencyOrder().map(describeTable);
}

/** Copies in batches by rowid, which is linear and keeps the order of insertion. */
async function copyRows(
  executeOnSource: ExecuteQuery,
  executeOnTarget: ExecuteQuery,
  { name, columnNames }: TableDefinition,
): Promise<void> {
  const columnList = columnNames.map((columnName) => `"${columnName}"`).join(', ');
  const rowPlaceholder = `(${columnNames.map(() => '?').join(', ')})`;
  const batchSize = Math.floor(VALUES_PER_BATCH / columnNames.length);

  let lastRowId: SqlValue = Number.MIN_SAFE_INTEGER;
  while (true) {
    const rows: SqlValue[][] = await executeOnSource(
      `select rowid, ${columnList} from "${name}" where rowid > ? order by rowid limit ${batchSize}`,
      [lastRowId],
    );
    if (rows.length === 0) return;
    await executeOnTarget(
      `insert into "${name}" (${columnList}) values ${rows.map(() => rowPlaceholder).join(', ')}`,
      rows.flatMap((row) => row.slice(1)),
    );
    lastRowId = rows.at(-1)?.[0] ?? null;
  }
}

/** Replaces the target's records and settings with the source's. Call it inside a transaction. */
export async function replaceRecordTables(
  executeOnSource: ExecuteQuery,
  executeOnTarget: ExecuteQuery,
): Promise<void> {
  const tables = listTablesInDependencyOrder()
    .filter((table) => !DEVICE_TABLES.includes(table))
    .map(describeTable);
  for (const { name } of tables.toReversed()) await executeOnTarget(`delete from "${name}"`);
  for (const table of tables) await copyRows(executeOnSource, executeOnTarget, table);
}
