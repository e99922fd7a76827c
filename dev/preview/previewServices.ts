import { createFakeBilling, type FakeBilling } from '@/dev/fakeBilling';
import { createBrowserDatabaseDriver } from '@/dev/preview/browserDatabaseDriver';
import { createBrowserDevice, type BrowserDevice } from '@/dev/preview/browserDevice';
import { createBrowserFileSystem } from '@/dev/preview/browserFileSystem';
import { createAdjustableClock, type AdjustableClock } from '@/dev/standIns/adjustableClock';
import { standInControls } from '@/dev/standIns/controls';
import { createFakeNotifications, type FakeNotifications } from '@/dev/standIns/fakeNotifications';
import { createMemoryArchiver } from '@/dev/standIns/memoryArchiver';
import type { MemoryFileSystem } from '@/dev/standIns/memoryFileSystem';
import type { Sharing } from '@/platform/documents';
import { clock as systemClock } from '@/platform/native/clock';
import { documentPicker } from '@/platform/native/documentPicker';
import { imageProcessor } from '@/platform/native/imageProcessor';
import { photoPicker } from '@/platform/native/photoPicker';
import type { PhotoPicker } from '@/platform/photos';
import type { Services } from '@/platform/services';

export interface PreviewServices extends Services {
  billing: FakeBilling;
  clock: AdjustableClock;
  device: BrowserDevice;
  fileSystem: MemoryFileSystem;
  notifications: FakeNotifications;
  photoPicker: PhotoPicker & { isPermissionDenied: boolean };
}

/** A browser has no share sheet for files, so sharing downloads the file. */
function createDownloadSharing(fileSystem: MemoryFileSystem): Sharing {
  return {
    async shareFile(path) {
      const link = document.createElement('a');
      link.href = fileSystem.toUri(path);
      link.download = path.slice(path.lastIndexOf('/') + 1);
      link.click();
    },
  };
}

function createDeniablePhotoPicker(): PreviewServices['photoPicker'] {
  const picker: PreviewServices['photoPicker'] = {
    ...photoPicker,
    isPermissionDenied: false,
    takePhoto: async () =>
      picker.isPermissionDenied ? { outcome: 'denied' } : photoPicker.takePhoto(),
  };
  return picker;
}

/** Services whose database and files persist in the browser under `storageName`. */
export async function createPreviewServices(storageName: string): Promise<PreviewServices> {
  const fileSystem = await createBrowserFileSystem(storageName);
  const clock = createAdjustableClock(systemClock);
  return {
    archiver: createMemoryArchiver(fileSystem),
    billing: createFakeBilling(clock),
    clock,
    controls: standInControls,
    databaseDriver: createBrowserDatabaseDriver(`${storageName}.db`, fileSystem),
    device: createBrowserDevice(),
    documentPicker,
    fileSystem,
    imageProcessor,
    notifications: createFakeNotifications(clock),
    photoPicker: createDeniablePhotoPicker(),
    sharing: createDownloadSharing(fileSystem),
  };
}
