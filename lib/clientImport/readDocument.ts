import { assertFileSize } from '@/lib/clientImport/readTable';
import type { PickedDocument } from '@/platform/documents';
import type { FileSystem } from '@/platform/fileSystem';

function getCopyPath(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/client-import`;
}

/** For launch: the copy outlives `readDocument` only when the process ends during the read. */
export function removeDocumentCopy(fileSystem: FileSystem): Promise<void> {
  return fileSystem.remove(getCopyPath(fileSystem));
}

/** Returns the bytes of a picked file and leaves no copy of it. An oversized file is never read. */
export async function readDocument(
  fileSystem: FileSystem,
  { uri, sizeBytes }: PickedDocument,
): Promise<Uint8Array> {
  const copyPath = getCopyPath(fileSystem);
  try {
    if (sizeBytes !== null) assertFileSize(sizeBytes);
    await removeDocumentCopy(fileSystem);
    await fileSystem.copyFromUri(uri, copyPath);
    assertFileSize(await fileSystem.getFileSize(copyPath));
    return await fileSystem.readBytes(copyPath);
  } finally {
    await removeDocumentCopy(fileSystem);
    await fileSystem.releaseUri(uri);
  }
}
