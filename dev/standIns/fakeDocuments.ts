import type { MemoryFileSystem } from '@/dev/standIns/memoryFileSystem';
import type { DocumentPicker, Sharing } from '@/platform/documents';

interface DocumentContent {
  name: string;
  bytes: Uint8Array;
}

export interface FakeDocumentPicker extends DocumentPicker {
  /** What the next pick returns; null cancels it. */
  nextDocument: DocumentContent | null;
}

export interface FakeSharing extends Sharing {
  sharedFiles: (DocumentContent & { mimeType: string })[];
}

/** As on iOS, each pick leaves a copy in the cache directory that the app must release. */
export function createFakeDocumentPicker(fileSystem: MemoryFileSystem): FakeDocumentPicker {
  let pickCount = 0;
  const picker: FakeDocumentPicker = {
    nextDocument: null,
    async pickDocument() {
      if (picker.nextDocument === null) return null;
      const { name, bytes } = picker.nextDocument;
      pickCount += 1;
      const path = `${fileSystem.cacheDirectory}/picked-document-${pickCount}`;
      await fileSystem.writeBytes(path, bytes);
      return { uri: fileSystem.toUri(path), name, sizeBytes: bytes.length };
    },
  };
  return picker;
}

export function createFakeSharing(fileSystem: MemoryFileSystem): FakeSharing {
  const sharedFiles: FakeSharing['sharedFiles'] = [];
  return {
    sharedFiles,
    async shareFile(path, { mimeType }) {
      const name = path.slice(path.lastIndexOf('/') + 1);
      sharedFiles.push({ name, mimeType, bytes: await fileSystem.readBytes(path) });
    },
  };
}
