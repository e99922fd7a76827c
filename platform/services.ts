import type { Archiver } from '@/platform/archiver';
import type { Billing } from '@/platform/billing';
import type { NativeControls } from '@/platform/controls';
import type { DatabaseDriver } from '@/platform/database';
import type { Clock, Device } from '@/platform/device';
import type { DocumentPicker, Sharing } from '@/platform/documents';
import type { FileSystem } from '@/platform/fileSystem';
import type { Notifications } from '@/platform/notifications';
import type { ImageProcessor, PhotoPicker } from '@/platform/photos';

/** Everything that differs between a device, the preview and a test. */
export interface Services {
  archiver: Archiver;
  billing: Billing;
  clock: Clock;
  controls: NativeControls;
  databaseDriver: DatabaseDriver;
  device: Device;
  documentPicker: DocumentPicker;
  fileSystem: FileSystem;
  imageProcessor: ImageProcessor;
  notifications: Notifications;
  photoPicker: PhotoPicker;
  sharing: Sharing;
}
