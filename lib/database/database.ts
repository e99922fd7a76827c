import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection } from '@/platform/database';
import { splitIntoChunks } from '@/utils/arrays';
import { createTaskQueue } from '@/utils/taskQueue';

/** Builds and runs queries, either through the queue or inside a transaction. */
export type Orm = Omit<SqliteRemoteDatabase, 'transaction' | 'batch'>;

/** `executeQuery` runs raw SQL in the same transaction, for bulk copies that Drizzle would slow. */
export type TransactionTask<Result> = (
  transaction: Orm,
  executeQuery: SqlConnection['executeQuery'],
) => Promise<Result>;

export interface Database {
  /** For reads. Awaiting it inside `runTransaction` or `runExclusive` deadlocks. */
  orm: Orm;
  runTransaction: <Result>(task: TransactionTask<Result>) => Promise<Result>;
  /** Gives `task` the connection while no other statement runs, outside any transaction. */
  runExclusive: <Result>(task: (connection: SqlConnection) => Promise<Result>) => Promise<Result>;
}

/** Keeps a multi-row INSERT below SQLite's limit of 32,766 parameters. */
const INSERT_CHUNK_SIZE = 250;

export function createOrm(executeQuery: SqlConnection['executeQuery']): Orm {
  return drizzle(async (sql, parameters, method) => {
    const rows = await executeQuery(sql, parameters);
    // For `get`, the proxy driver expects the first row itself, or undefined.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
}

export async function runInTransaction<Result>(
  connection: SqlConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  await connection.executeQuery('begin immediate');
  try {
    const result = await task();
    await connection.executeQuery('commit');
    return result;
  } catch (error) {
    // After a full disk or an I/O error SQLite has already rolled back, and ROLLBACK rejects.
    // The original error is the one to report.
    await Promise.allSettled([connection.executeQuery('rollback')]);
    throw error;
  }
}

/** Serialises every statement and each whole transaction on one connection. */
export function createDatabase(connection: SqlConnection): Database {
  const enqueueTask = createTaskQueue();
  const executeQuery: SqlConnection['executeQuery'] = (sql, parameters) =>
    connection.executeQuery(sql, parameters);
  const unqueuedOrm = createOrm(executeQuery);
  return {
    orm: createOrm((sql, parameters) => enqueueTask(() => executeQuery(sql, parameters))),
    runTransaction: (task) =>
      enqueueTask(() => runInTransaction(connection, () => task(unqueuedOrm, executeQuery))),
    runExclusive: (task) => enqueueTask(() => task(connection)),
  };
}

/** Inserts any number of `rows`, including none. */
export async function insertRows<Table extends SQLiteTable>(
  transaction: Orm,
  table: Table,
  rows: SQLiteInsertValue<Table>[],
): Promise<void> {
  for (const chunk of splitIntoChunks(rows, INSERT_CHUNK_SIZE)) {
    await transaction.insert(table).values(chunk);
  }
}
