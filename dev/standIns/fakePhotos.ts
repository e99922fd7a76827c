import type { MemoryFileSystem } from '@/dev/standIns/memoryFileSystem';
import type { ImageProcessor, PhotoPicker, PhotoPickResult } from '@/platform/photos';

export interface FakePhotoPicker extends PhotoPicker {
  /** What the next pick returns; an empty list cancels it. */
  nextImages: Uint8Array[];
  isPermissionDenied: boolean;
  /** What `getInterruptedResult` returns, once. */
  interruptedImages: Uint8Array[] | null;
}

const PICKER_DIRECTORY_NAME = 'picked-images';
const PROCESSOR_DIRECTORY_NAME = 'encoded-images';

let temporaryFileCount = 0;

async function createTemporaryPath(
  fileSystem: MemoryFileSystem,
  directoryName: string,
): Promise<string> {
  const directory = `${fileSystem.cacheDirectory}/${directoryName}`;
  await fileSystem.makeDirectory(directory);
  temporaryFileCount += 1;
  return `${directory}/image-${temporaryFileCount}.jpg`;
}

/** As on a device, each pick leaves copies in the cache directory that the app must release. */
export function createFakePhotoPicker(fileSystem: MemoryFileSystem): FakePhotoPicker {
  async function pickImages(images: Uint8Array[]): Promise<PhotoPickResult> {
    const uris: string[] = [];
    for (const bytes of images) {
      const path = await createTemporaryPath(fileSystem, PICKER_DIRECTORY_NAME);
      await fileSystem.writeBytes(path, bytes);
      uris.push(fileSystem.toUri(path));
    }
    return uris.length === 0 ? { outcome: 'cancelled' } : { outcome: 'picked', uris };
  }

  const picker: FakePhotoPicker = {
    cacheDirectoryName: PICKER_DIRECTORY_NAME,
    nextImages: [],
    isPermissionDenied: false,
    interruptedImages: null,
    takePhoto: async () =>
      picker.isPermissionDenied ? { outcome: 'denied' } : pickImages(picker.nextImages.slice(0, 1)),
    pickFromGallery: (selectionLimit) => pickImages(picker.nextImages.slice(0, selectionLimit)),
    async getInterruptedResult() {
      const images = picker.interruptedImages;
      picker.interruptedImages = null;
      return images && pickImages(images);
    },
  };
  return picker;
}

/** Copies the image unchanged, and rejects one that lacks the JPEG signature. */
export function createFakeImageProcessor(fileSystem: MemoryFileSystem): ImageProcessor {
  return {
    cacheDirectoryName: PROCESSOR_DIRECTORY_NAME,
    async encodeJpeg(sourceUri) {
      const path = await createTemporaryPath(fileSystem, PROCESSOR_DIRECTORY_NAME);
      await fileSystem.copyFromUri(sourceUri, path);
      const bytes = await fileSystem.readBytes(path);
      if (bytes[0] === 0xff && bytes[1] === 0xd8) return fileSystem.toUri(path);
      await fileSystem.remove(path);
      throw new Error(`Cannot decode the image at sourceUri=${sourceUri}`);
    },
  };
}
