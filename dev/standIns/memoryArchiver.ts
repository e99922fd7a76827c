import { unzipSync, zipSync } from 'fflate';

import type { MemoryFileSystem } from '@/dev/standIns/memoryFileSystem';
import type { ArchiveEntry, Archiver } from '@/platform/archiver';

/** Reads and writes real zip files in the file stand-in. */
export function createMemoryArchiver(fileSystem: MemoryFileSystem): Archiver {
  return {
    async zipDirectory(sourceDirectory, archivePath) {
      const files = [...fileSystem.entries].flatMap(([path, content]) =>
        content && path.startsWith(`${sourceDirectory}/`)
          ? [[path.slice(sourceDirectory.length + 1), content] as const]
          : [],
      );
      await fileSystem.writeBytes(archivePath, zipSync(Object.fromEntries(files), { level: 1 }));
    },
    async listEntries(archivePath) {
      const entries: ArchiveEntry[] = [];
      unzipSync(await fileSystem.readBytes(archivePath), {
        filter({ name, originalSize }) {
          entries.push({ path: name, sizeBytes: originalSize, isDirectory: name.endsWith('/') });
          return false;
        },
      });
      return entries;
    },
    async extractEntries(archivePath, targetDirectory, entryPaths) {
      const selectedPaths = new Set(entryPaths);
      const files = unzipSync(await fileSystem.readBytes(archivePath), {
        filter: ({ name }) => selectedPaths.has(name),
      });
      for (const [entryPath, content] of Object.entries(files)) {
        if (entryPath.split('/').includes('..')) throw new Error(`ERR_UNSAFE_PATH: ${entryPath}`);
        const targetPath = `${targetDirectory}/${entryPath}`;
        await fileSystem.makeDirectory(targetPath.slice(0, targetPath.lastIndexOf('/')));
        await fileSystem.writeBytes(targetPath, content);
      }
    },
  };
}
