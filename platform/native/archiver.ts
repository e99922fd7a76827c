import { BEST_SPEED, listContents, unzip, zip } from 'react-native-zip-archive';

import type { Archiver } from '@/platform/archiver';

export const archiver: Archiver = {
  async zipDirectory(sourceDirectory, archivePath) {
    // JPEG data does not compress further.
    await zip(sourceDirectory, archivePath, BEST_SPEED);
  },
  async listEntries(archivePath) {
    const entries = await listContents(archivePath);
    return entries.map(({ path, size, isDirectory }) => ({ path, sizeBytes: size, isDirectory }));
  },
  async extractEntries(archivePath, targetDirectory, entryPaths) {
    await unzip(archivePath, targetDirectory, { entries: entryPaths });
  },
};
