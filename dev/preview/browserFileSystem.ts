import { createStore, del, entries as loadEntries, set } from 'idb-keyval';

import { createMemoryFileSystem, type MemoryFileSystem } from '@/dev/standIns/memoryFileSystem';

/** The file stand-in, persisted in IndexedDB, with the `blob:` URIs that browser pickers use. */
export async function createBrowserFileSystem(storageName: string): Promise<MemoryFileSystem> {
  const store = createStore(`${storageName}-files`, 'files');
  const fileSystem = createMemoryFileSystem({
    entries: new Map(await loadEntries<string, Uint8Array | null>(store)),
    onChange: (path, content) =>
      content === undefined ? del(path, store) : set(path, content, store),
  });
  const objectUrls = new WeakMap<Uint8Array, string>();

  return Object.assign(fileSystem, {
    async copyFromUri(sourceUri: string, targetPath: string): Promise<void> {
      const response = await fetch(sourceUri);
      await fileSystem.writeBytes(targetPath, new Uint8Array(await response.arrayBuffer()));
    },
    async releaseUri(uri: string): Promise<void> {
      URL.revokeObjectURL(uri);
    },
    toUri(path: string): string {
      const content = fileSystem.entries.get(path);
      // An image view fails to decode the empty URI, as it fails on a missing file on a device.
      if (!content) return 'data:image/jpeg;base64,';
      const objectUrl = objectUrls.get(content) ?? URL.createObjectURL(new Blob([content.slice()]));
      objectUrls.set(content, objectUrl);
      return objectUrl;
    },
  });
}
