import { useAccessSync } from '@/hooks/useAccessSync';
import { useBackupMaintenance } from '@/hooks/useBackupMaintenance';
import { useCsvExportCleanup } from '@/hooks/useCsvExport';
import { usePhotoMaintenance } from '@/hooks/usePhotoMaintenance';
import { useReminderSync } from '@/hooks/useReminderSync';

/** Work that starts after the first screen has rendered and lasts while the database is open. */
export function BackgroundTasks(): null {
  useAccessSync();
  useReminderSync();
  usePhotoMaintenance();
  useBackupMaintenance();
  useCsvExportCleanup();
  return null;
}
