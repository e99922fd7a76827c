export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement and returns its rows as positional values. */
  executeQuery: (sql: string, parameters?: SqlValue[]) => Promise<SqlValue[][]>;
  /** Writes a consistent copy to an absent `targetPath`. Fails inside a transaction. */
  writeSnapshot: (targetPath: string) => Promise<void>;
  close: () => Promise<void>;
}

export interface DatabaseDriver {
  /** Opens the app's database, creating an empty one if it is absent. */
  openMain: () => Promise<SqlConnection>;
  /** Opens a disposable copy, such as a staged backup. Writes to it need not reach `path`. */
  openFile: (path: string) => Promise<SqlConnection>;
  /**
   * Moves the closed main database and its journal files into an existing `targetDirectory`.
   * Absent files are skipped, so a second call finishes an interrupted one.
   */
  moveMainAside: (targetDirectory: string) => Promise<void>;
  /** Moves the database file at `sourcePath` to the path of the absent main database. */
  installMain: (sourcePath: string) => Promise<void>;
}
