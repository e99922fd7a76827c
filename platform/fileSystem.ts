export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
  sizeBytes: number;
}

/** Paths are absolute and plain, never URIs. A target must be absent and its parent must exist. */
export interface FileSystem {
  documentDirectory: string;
  cacheDirectory: string;
  exists: (path: string) => Promise<boolean>;
  /** Creates missing parents, and accepts an existing directory. */
  makeDirectory: (path: string) => Promise<void>;
  /** Creates `path` if it is absent. Android excludes all app data in its manifest instead. */
  excludeFromCloudBackup: (path: string) => Promise<void>;
  listDirectory: (path: string) => Promise<DirectoryEntry[]>;
  getFileSize: (path: string) => Promise<number>;
  getFreeBytes: () => Promise<number>;
  /** Moves a file or a directory. */
  move: (sourcePath: string, targetPath: string) => Promise<void>;
  /** Removes a file or a directory tree, and accepts an absent `path`. */
  remove: (path: string) => Promise<void>;
  readBytes: (path: string) => Promise<Uint8Array>;
  readText: (path: string) => Promise<string>;
  writeText: (path: string, text: string) => Promise<void>;
  /** Copies the file behind a URI from a picker or the image processor. */
  copyFromUri: (sourceUri: string, targetPath: string) => Promise<void>;
  /** Removes the temporary copy behind such a URI. Another app's document is left unchanged. */
  releaseUri: (uri: string) => Promise<void>;
  /** Returns the URI through which an image view reads `path`. */
  toUri: (path: string) => string;
}
