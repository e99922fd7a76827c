import type { FileSystem } from '@/platform/fileSystem';

/** Covers journals, zip headers, one photo with its copy, and Android's reserved blocks. */
export const FREE_SPACE_MARGIN_BYTES = 20_000_000;

/** The bytes to free before `requiredBytes` and the margin fit; 0 when they already do. */
export async function getMissingBytes(
  fileSystem: FileSystem,
  requiredBytes: number,
): Promise<number> {
  return Math.max(0, requiredBytes + FREE_SPACE_MARGIN_BYTES - (await fileSystem.getFreeBytes()));
}
