import type { DirectoryEntry, FileSystem } from '@/platform/fileSystem';

/** Contents by absolute path; null marks a directory. */
type FileEntries = Map<string, Uint8Array | null>;

export interface MemoryFileSystem extends FileSystem {
  entries: FileEntries;
  capacityBytes: number;
  cloudExcludedPaths: Set<string>;
  writeBytes: (path: string, bytes: Uint8Array) => Promise<void>;
}

interface MemoryFileSystemOptions {
  entries?: FileEntries;
  containerPath?: string;
  /** Persists a change; `content` is undefined for a removal. */
  onChange?: (path: string, content: Uint8Array | null | undefined) => Promise<void>;
}

const FILE_SCHEME = 'file://';
const DEFAULT_CAPACITY_BYTES = 16_000_000_000;

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

/** As strict as iOS: a target must be absent, and its parent must exist. */
export function createMemoryFileSystem({
  entries = new Map(),
  containerPath = '/container',
  onChange,
}: MemoryFileSystemOptions = {}): MemoryFileSystem {
  const documentDirectory = `${containerPath}/Documents`;
  const cacheDirectory = `${containerPath}/Caches`;
  [containerPath, documentDirectory, cacheDirectory].forEach((path) => entries.set(path, null));
  let usedBytes = [...entries.values()].reduce((sum, content) => sum + (content?.length ?? 0), 0);

  async function setEntry(path: string, content: Uint8Array | null | undefined): Promise<void> {
    usedBytes += (content?.length ?? 0) - (entries.get(path)?.length ?? 0);
    if (content === undefined) entries.delete(path);
    else entries.set(path, content);
    await onChange?.(path, content);
  }

  function assertDirectory(path: string): void {
    if (entries.get(path) !== null) throw new Error(`ENOENT: no directory at path=${path}`);
  }

  function assertFreshTarget(path: string): void {
    if (entries.has(path)) throw new Error(`EEXIST: path=${path} already exists`);
    assertDirectory(getParentPath(path));
  }

  function getContent(path: string): Uint8Array {
    const content = entries.get(path);
    if (!content) throw new Error(`ENOENT: no file at path=${path}`);
    return content;
  }

  function listTree(path: string): string[] {
    if (entries.get(path) !== null) return entries.has(path) ? [path] : [];
    return [...entries.keys()].filter((key) => key === path || key.startsWith(`${path}/`));
  }

  const fileSystem: MemoryFileSystem = {
    entries,
    capacityBytes: DEFAULT_CAPACITY_BYTES,
    cloudExcludedPaths: new Set(),
    documentDirectory,
    cacheDirectory,
    exists: async (path) => entries.has(path),
    async makeDirectory(path) {
      if (path === '' || entries.get(path) === null) return;
      await fileSystem.makeDirectory(getParentPath(path));
      if (entries.get(path)) throw new Error(`EEXIST: path=${path} is a file`);
      await setEntry(path, null);
    },
    async excludeFromCloudBackup(path) {
      await fileSystem.makeDirectory(path);
      fileSystem.cloudExcludedPaths.add(path);
    },
    async listDirectory(path): Promise<DirectoryEntry[]> {
      assertDirectory(path);
      return [...entries]
        .filter(([key]) => getParentPath(key) === path)
        .map(([key, content]) => ({
          name: key.slice(path.length + 1),
          isDirectory: content === null,
          sizeBytes: content?.length ?? 0,
        }));
    },
    getFileSize: async (path) => getContent(path).length,
    getFreeBytes: async () => fileSystem.capacityBytes - usedBytes,
    async move(sourcePath, targetPath) {
      if (!entries.has(sourcePath)) throw new Error(`ENOENT: nothing at sourcePath=${sourcePath}`);
      assertFreshTarget(targetPath);
      await Promise.all(
        listTree(sourcePath).flatMap((path) => [
          setEntry(targetPath + path.slice(sourcePath.length), entries.get(path)),
          setEntry(path, undefined),
        ]),
      );
    },
    async remove(path) {
      await Promise.all(listTree(path).map((key) => setEntry(key, undefined)));
    },
    readBytes: async (path) => getContent(path),
    readText: async (path) => new TextDecoder().decode(getContent(path)),
    async writeBytes(path, bytes) {
      assertFreshTarget(path);
      if (usedBytes + bytes.length > fileSystem.capacityBytes) {
        throw new Error(`ENOSPC: no space left for path=${path}`);
      }
      await setEntry(path, bytes);
    },
    writeText: (path, text) => fileSystem.writeBytes(path, new TextEncoder().encode(text)),
    copyFromUri: async (sourceUri, targetPath) =>
      fileSystem.writeBytes(targetPath, getContent(sourceUri.slice(FILE_SCHEME.length))),
    releaseUri: (uri) => fileSystem.remove(uri.slice(FILE_SCHEME.length)),
    toUri: (path) => FILE_SCHEME + path,
  };
  return fileSystem;
}
