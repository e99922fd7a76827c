import * as RNFS from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';

import type { FileSystem } from '@/platform/fileSystem';
import { toFilePath, toFileUri } from '@/platform/native/fileUris';

async function remove(path: string): Promise<void> {
  // `unlink` rejects an absent path.
  if (!(await RNFS.exists(path))) return;
  await RNFS.unlink(path);
  // On Android `unlink` resolves after a failed deletion too.
  if (await RNFS.exists(path)) throw new Error(`path=${path} still exists after unlink`);
}

export const fileSystem: FileSystem = {
  documentDirectory: RNFS.DocumentDirectoryPath,
  cacheDirectory: RNFS.CachesDirectoryPath,
  exists: (path) => RNFS.exists(path),
  makeDirectory: (path) => RNFS.mkdir(path),
  excludeFromCloudBackup: (path) => RNFS.mkdir(path, { NSURLIsExcludedFromBackupKey: true }),
  async listDirectory(path) {
    const items = await RNFS.readDir(path);
    return items.map((item) => ({
      name: item.name,
      isDirectory: item.isDirectory(),
      sizeBytes: item.size,
    }));
  },
  getFileSize: async (path) => (await RNFS.stat(path)).size,
  getFreeBytes: async () => (await RNFS.getFSInfo()).freeSpace,
  move: (sourcePath, targetPath) => RNFS.moveFile(sourcePath, targetPath),
  remove,
  readBytes: async (path) => fromBase64(await RNFS.readFile(path, 'base64')),
  readText: (path) => RNFS.readFile(path, 'utf8'),
  writeText: (path, text) => RNFS.writeFile(path, text, 'utf8'),
  copyFromUri: (sourceUri, targetPath) =>
    RNFS.copyFile(toFilePath(sourceUri) ?? sourceUri, targetPath),
  async releaseUri(uri) {
    const path = toFilePath(uri);
    if (path !== null) await remove(path);
  },
  toUri: toFileUri,
};
