import { createFakeBilling, type FakeBilling } from '@/dev/fakeBilling';
import { createStoppedClock, type AdjustableClock } from '@/dev/standIns/adjustableClock';
import { createFakeDevice, type FakeDevice } from '@/dev/standIns/fakeDevice';
import {
  createFakeDocumentPicker,
  createFakeSharing,
  type FakeDocumentPicker,
  type FakeSharing,
} from '@/dev/standIns/fakeDocuments';
import { createFakeNotifications, type FakeNotifications } from '@/dev/standIns/fakeNotifications';
import {
  createFakeImageProcessor,
  createFakePhotoPicker,
  type FakePhotoPicker,
} from '@/dev/standIns/fakePhotos';
import { createMemoryArchiver } from '@/dev/standIns/memoryArchiver';
import { createMemoryFileSystem, type MemoryFileSystem } from '@/dev/standIns/memoryFileSystem';
import { createSqlJsDriver, type SqlJsDriver } from '@/dev/standIns/sqlJsDriver';
import type { DeviceLocale } from '@/platform/device';
import type { Services } from '@/platform/services';
import { toInstant, type LocalDateTime } from '@/utils/localDate';

export interface NodeServices extends Services {
  billing: FakeBilling;
  clock: AdjustableClock;
  databaseDriver: SqlJsDriver;
  device: FakeDevice;
  documentPicker: FakeDocumentPicker;
  fileSystem: MemoryFileSystem;
  notifications: FakeNotifications;
  photoPicker: FakePhotoPicker;
  sharing: FakeSharing;
}

interface NodeServicesOptions {
  now?: LocalDateTime;
  locale?: Partial<DeviceLocale>;
  fileSystem?: MemoryFileSystem;
}

/** A Tuesday. */
const DEFAULT_NOW = '2027-01-12T08:00';

function throwMissingControls(): never {
  throw new Error('Node services have no controls; render the app with standInControls');
}

/** A fresh installation for tests, the benchmark and scripts. It loads no React Native code. */
export async function createNodeServices({
  now = DEFAULT_NOW,
  locale,
  fileSystem = createMemoryFileSystem(),
}: NodeServicesOptions = {}): Promise<NodeServices> {
  const clock = createStoppedClock(toInstant(now));
  return {
    archiver: createMemoryArchiver(fileSystem),
    billing: createFakeBilling(clock),
    clock,
    controls: { Menu: throwMissingControls, DateTimePicker: throwMissingControls },
    databaseDriver: await createSqlJsDriver(fileSystem),
    device: createFakeDevice(locale),
    documentPicker: createFakeDocumentPicker(fileSystem),
    fileSystem,
    imageProcessor: createFakeImageProcessor(fileSystem),
    notifications: createFakeNotifications(clock),
    photoPicker: createFakePhotoPicker(fileSystem),
    sharing: createFakeSharing(fileSystem),
  };
}
