export interface ArchiveEntry {
  path: string;
  /** The uncompressed size that the archive declares. */
  sizeBytes: number;
  isDirectory: boolean;
}

export interface Archiver {
  /** Puts the contents of `sourceDirectory` at the root of a new zip file. */
  zipDirectory: (sourceDirectory: string, archivePath: string) => Promise<void>;
  listEntries: (archivePath: string) => Promise<ArchiveEntry[]>;
  /**
   * Verifies checksums. A failure can leave partial output in `targetDirectory`. A directory in
   * `entryPaths` selects its contents. Keep the list short: the library compares every entry of
   * the archive with every path.
   */
  extractEntries: (
    archivePath: string,
    targetDirectory: string,
    entryPaths: string[],
  ) => Promise<void>;
}
