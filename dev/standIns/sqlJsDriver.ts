import initSqlJs, { type Database } from 'sql.js';

import type { MemoryFileSystem } from '@/dev/standIns/memoryFileSystem';
import type { DatabaseDriver, SqlConnection, SqlValue } from '@/platform/database';

export interface SqlJsDriver extends DatabaseDriver {
  /** Every statement run on the main database, oldest first. */
  statements: { sql: string; parameters: SqlValue[] }[];
  /** The main database's committed content, as a process that starts now would find it. */
  exportMain: () => Uint8Array;
  /** Replaces the content of the closed main database, for example with damaged bytes. */
  replaceMain: (bytes: Uint8Array | null) => void;
}

const sqlJsPromise = initSqlJs();

/** Real SQLite in memory. The main database outlives its connections, as a file does. */
export async function createSqlJsDriver(fileSystem: MemoryFileSystem): Promise<SqlJsDriver> {
  const sqlJs = await sqlJsPromise;
  let mainDatabase = new sqlJs.Database();

  function createConnection(
    database: Database,
    statementLog: SqlJsDriver['statements'],
    releaseDatabase: () => void,
  ): SqlConnection {
    let isOpen = true;
    return {
      async executeQuery(sql, parameters = []) {
        if (!isOpen) throw new Error(`The connection is closed: sql=${sql}`);
        statementLog.push({ sql, parameters });
        return (database.exec(sql, parameters)[0]?.values ?? []) as SqlValue[][];
      },
      async writeSnapshot(targetPath) {
        // `export` reopens the database, which resets its pragmas.
        const bytes = database.export();
        database.exec('pragma foreign_keys = on; pragma secure_delete = on');
        await fileSystem.writeBytes(targetPath, bytes);
      },
      async close() {
        isOpen = false;
        releaseDatabase();
      },
    };
  }

  const driver: SqlJsDriver = {
    statements: [],
    exportMain: () => mainDatabase.export(),
    replaceMain(bytes) {
      mainDatabase.close();
      // sql.js writes into the array that it receives.
      mainDatabase = new sqlJs.Database(bytes?.slice());
    },
    async openMain() {
      // Reopening rolls back a transaction that an earlier connection left unfinished.
      driver.replaceMain(driver.exportMain());
      return createConnection(mainDatabase, driver.statements, () => undefined);
    },
    async openFile(path) {
      const database = new sqlJs.Database((await fileSystem.readBytes(path)).slice());
      return createConnection(database, [], () => database.close());
    },
    async moveMainAside(targetDirectory) {
      await fileSystem.writeBytes(`${targetDirectory}/glowfile.db`, driver.exportMain());
      driver.replaceMain(null);
    },
  };
  return driver;
}
