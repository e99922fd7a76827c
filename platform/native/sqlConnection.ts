import type { SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '@/platform/database';

export function createSqlConnection(database: SQLiteDatabase): SqlConnection {
  async function executeQuery(sql: string, parameters: SqlValue[] = []): Promise<SqlValue[][]> {
    const statement = await database.prepareAsync(sql);
    try {
      const result = await statement.executeForRawResultAsync<SqlValue[]>(parameters);
      return (await result.getAllAsync()) as SqlValue[][];
    } finally {
      // Finalizing rejects only to repeat a failed step, whose own error names the cause.
      await Promise.allSettled([statement.finalizeAsync()]);
    }
  }

  return {
    executeQuery,
    async writeSnapshot(targetPath) {
      await executeQuery('vacuum into ?', [targetPath]);
    },
    close: () => database.closeAsync(),
  };
}
