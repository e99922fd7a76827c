import { getI18n } from '@/lib/i18n';
import { deriveReminders } from '@/lib/reminders/deriveReminders';
import { loadSettings } from '@/lib/settings/settings';
import type { Workspace } from '@/lib/workspace';
import type { NotificationPermission } from '@/platform/notifications';

/** `needsPrompt`: a reminder is waiting for a permission that the system prompt can still grant. */
export type ReminderPermissionState = 'granted' | 'denied' | 'needsPrompt' | 'notNeeded';

export async function loadReminderPermissionState(
  workspace: Workspace,
): Promise<ReminderPermissionState> {
  const permission = await workspace.services.notifications.getPermission();
  if (permission !== 'undetermined') return permission;
  return (await deriveReminders(workspace)).length > 0 ? 'needsPrompt' : 'notNeeded';
}

/** Creates the Android channel, or renames it to the chosen language. */
export async function configureReminderChannel(workspace: Workspace): Promise<void> {
  const { language } = await loadSettings(workspace);
  const channelName = getI18n(language).t('reminders.channelName');
  await workspace.services.notifications.configureChannel(channelName);
}

/** Shows the system prompt. Android 13 shows none until the app has a channel. */
export async function requestReminderPermission(
  workspace: Workspace,
): Promise<NotificationPermission> {
  await configureReminderChannel(workspace);
  return workspace.services.notifications.requestPermission();
}
