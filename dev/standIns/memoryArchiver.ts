import { unzipSync, zipSync } from 'fflate';

import type { MemoryFileSystem } from '@/dev/standIns/memoryFileSystem';
import { computeChecksum, readDeclaredChecksums } from '@/dev/standIns/zipChecksums';
import type { ArchiveEntry, Archiver } from '@/platform/archiver';

function readEntries(archive: Uint8Array): ArchiveEntry[] {
  const entries: ArchiveEntry[] = [];
  unzipSync(archive, {
    filter({ name, originalSize }) {
      entries.push({ path: name, sizeBytes: originalSize, isDirectory: name.endsWith('/') });
      return false;
    },
  });
  return entries;
}

/** Reads and writes real zip files in the file stand-in. */
export function createMemoryArchiver(fileSystem: MemoryFileSystem): Archiver {
  async function writeExtractedFile(path: string, content: Uint8Array): Promise<void> {
    try {
      await fileSystem.makeDirectory(path.slice(0, path.lastIndexOf('/')));
      await fileSystem.writeBytes(path, content);
    } catch {
      // iOS reports a full disk with this text and no cause.
      throw new Error('failed to write extracted file');
    }
  }

  return {
    async zipDirectory(sourceDirectory, archivePath) {
      const files = [...fileSystem.entries]
        .filter(([path]) => path.startsWith(`${sourceDirectory}/`))
        .map(([path, content]) => {
          const entryPath = path.slice(sourceDirectory.length + 1);
          // Android adds an entry for each directory.
          return content ? [entryPath, content] : [`${entryPath}/`, new Uint8Array()];
        });
      await fileSystem.writeBytes(archivePath, zipSync(Object.fromEntries(files), { level: 1 }));
    },
    listEntries: async (archivePath) => readEntries(await fileSystem.readBytes(archivePath)),
    async extractEntries(archivePath, targetDirectory, entryPaths) {
      const archive = await fileSystem.readBytes(archivePath);
      const checksums = readDeclaredChecksums(archive);
      const files = unzipSync(archive, {
        filter: ({ name }) =>
          entryPaths.some((entryPath) => name === entryPath || name.startsWith(`${entryPath}/`)),
      });
      if (Object.keys(files).length === 0) throw new Error('ERR_INVALID_ARGS: no entry matches');

      for (const [entryIndex, { path, isDirectory }] of readEntries(archive).entries()) {
        const content = files[path];
        if (!content || isDirectory) continue;
        if (path.split('/').includes('..')) throw new Error(`ERR_UNSAFE_PATH: path=${path}`);
        await writeExtractedFile(`${targetDirectory}/${path}`, content);
        if (computeChecksum(content) !== checksums[entryIndex]) {
          throw new Error(`ERR_CORRUPT_ARCHIVE: CRC-32 mismatch at path=${path}`);
        }
      }
    },
  };
}
