import initSqlJs, { type Database } from 'sql.js';

import type { MemoryFileSystem } from '@/dev/standIns/memoryFileSystem';
import type { DatabaseDriver, SqlConnection, SqlValue } from '@/platform/database';

export interface SqlJsDriver extends DatabaseDriver {
  /** Every statement run on the main database, oldest first. */
  statements: { sql: string; parameters: SqlValue[] }[];
  /** The committed content of the main database; null if it is absent. */
  exportMain: () => Uint8Array | null;
  /** Replaces the content of the closed main database, for example with damaged bytes. */
  replaceMain: (bytes: Uint8Array | null) => void;
}

interface DatabaseFile {
  database: Database;
  initialBytes: Uint8Array;
}

const sqlJsPromise = initSqlJs();

/** Returns false if `sql` fails with `expectedMessage`, and throws any other error. */
function tryStatement(database: Database, sql: string, expectedMessage: RegExp): boolean {
  try {
    database.exec(sql);
    return true;
  } catch (error) {
    if (expectedMessage.test(String(error))) return false;
    throw error;
  }
}

/** sql.js cannot export a file that it cannot read, but such a file cannot have changed either. */
function exportFile({ database, initialBytes }: DatabaseFile): Uint8Array {
  const isReadable = tryStatement(database, 'pragma page_count', /not a database|malformed/);
  return isReadable ? database.export() : initialBytes;
}

/** Real SQLite in memory. The main database outlives its connections, as a file does. */
export async function createSqlJsDriver(fileSystem: MemoryFileSystem): Promise<SqlJsDriver> {
  const sqlJs = await sqlJsPromise;
  let mainFile: DatabaseFile | null = null;

  function loadFile(bytes: Uint8Array): DatabaseFile {
    // sql.js writes into the array that it receives.
    return { database: new sqlJs.Database(bytes.slice()), initialBytes: bytes };
  }

  function createConnection(
    file: DatabaseFile,
    statementLog: SqlJsDriver['statements'],
    releaseFile: () => void,
  ): SqlConnection {
    let isOpen = true;
    return {
      async executeQuery(sql, parameters = []) {
        if (!isOpen) throw new Error(`The connection is closed: sql=${sql}`);
        statementLog.push({ sql, parameters });
        return (file.database.exec(sql, parameters)[0]?.values ?? []) as SqlValue[][];
      },
      writeSnapshot: (targetPath) => fileSystem.writeBytes(targetPath, file.database.export()),
      async close() {
        isOpen = false;
        releaseFile();
      },
    };
  }

  const driver: SqlJsDriver = {
    statements: [],
    exportMain: () => mainFile && exportFile(mainFile),
    replaceMain(bytes) {
      mainFile?.database.close();
      mainFile = bytes && loadFile(bytes);
    },
    async openMain() {
      mainFile ??= loadFile(new Uint8Array());
      // A new connection finds an unfinished transaction rolled back, and foreign keys off.
      tryStatement(mainFile.database, 'rollback', /no transaction is active/);
      mainFile.database.exec('pragma foreign_keys = off');
      return createConnection(mainFile, driver.statements, () => undefined);
    },
    async openFile(path) {
      if (encodeURI(path) !== path) throw new Error(`iOS parses path=${path} as a URL`);
      const file = loadFile(await fileSystem.readBytes(path));
      return createConnection(file, [], () => file.database.close());
    },
    async moveMainAside(targetDirectory) {
      if (mainFile === null) return;
      await fileSystem.writeBytes(`${targetDirectory}/glowfile.db`, exportFile(mainFile));
      driver.replaceMain(null);
    },
    async installMain(sourcePath) {
      if (mainFile !== null) throw new Error('EEXIST: the main database exists');
      driver.replaceMain(await fileSystem.readBytes(sourcePath));
      await fileSystem.remove(sourcePath);
    },
  };
  return driver;
}
