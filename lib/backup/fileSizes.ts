import type { FileSystem } from '@/platform/fileSystem';

/** Sizes in bytes by file name. */
export type FileSizes = ReadonlyMap<string, number>;

/** The files directly inside `directory`, which may be absent. */
export async function listFileSizes(fileSystem: FileSystem, directory: string): Promise<FileSizes> {
  if (!(await fileSystem.exists(directory))) return new Map();
  const entries = await fileSystem.listDirectory(directory);
  return new Map(
    entries.filter((entry) => !entry.isDirectory).map((entry) => [entry.name, entry.sizeBytes]),
  );
}

export function sumFileSizes(fileSizes: FileSizes): number {
  return [...fileSizes.values()].reduce((sum, sizeBytes) => sum + sizeBytes, 0);
}

/** The first name in `expected` that is absent from `actual` or has another size there. */
export function findSizeMismatch(expected: FileSizes, actual: FileSizes): string | undefined {
  return [...expected.keys()].find((name) => actual.get(name) !== expected.get(name));
}
