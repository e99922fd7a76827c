import type { Services } from '@/platform/services';

async function listCachedImages({
  fileSystem,
  imageProcessor,
  photoPicker,
}: Services): Promise<string[]> {
  const paths: string[] = [];
  for (const { cacheDirectoryName } of [photoPicker, imageProcessor]) {
    const directory = `${fileSystem.cacheDirectory}/${cacheDirectoryName}`;
    if (!(await fileSystem.exists(directory))) continue;
    const entries = await fileSystem.listDirectory(directory);
    paths.push(...entries.map((entry) => `${directory}/${entry.name}`));
  }
  return paths;
}

/**
 * Removes the temporary images of an earlier process; the picker's copies contain location data.
 * Call it at launch. It lists the files at once, so that it never removes those of a later pick,
 * and removes them after `pendingRecovery`, which may read one of them.
 */
export async function removeLeftoverImages(
  services: Services,
  pendingRecovery: Promise<void>,
): Promise<void> {
  const paths = await listCachedImages(services);
  await pendingRecovery;
  await Promise.all(paths.map((path) => services.fileSystem.remove(path)));
}
