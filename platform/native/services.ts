import { archiver } from '@/platform/native/archiver';
import { billing } from '@/platform/native/billing';
import { clock } from '@/platform/native/clock';
import { databaseDriver } from '@/platform/native/databaseDriver';
import { DateTimePicker } from '@/platform/native/DateTimePicker';
import { device } from '@/platform/native/device';
import { documentPicker } from '@/platform/native/documentPicker';
import { fileSystem } from '@/platform/native/fileSystem';
import { imageProcessor } from '@/platform/native/imageProcessor';
import { Menu } from '@/platform/native/Menu';
import { notifications } from '@/platform/native/notifications';
import { photoPicker } from '@/platform/native/photoPicker';
import { sharing } from '@/platform/native/sharing';
import type { Services } from '@/platform/services';

export const nativeServices: Services = {
  archiver,
  billing,
  clock,
  controls: { Menu, DateTimePicker },
  databaseDriver,
  device,
  documentPicker,
  fileSystem,
  imageProcessor,
  notifications,
  photoPicker,
  sharing,
};
