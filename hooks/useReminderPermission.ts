import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useWorkspaceQuery } from '@/hooks/useWorkspaceQuery';
import { reconcileReminders } from '@/lib/reminders/reconcileReminders';
import {
  loadReminderPermissionState,
  requestReminderPermission,
  type ReminderPermissionState,
} from '@/lib/reminders/reminderPermission';
import type { NotificationPermission } from '@/platform/notifications';

const PERMISSION_QUERY_KEY = ['reminderPermission'];

/** Reloads on resume, because the permission changes in the system settings. */
export function useReminderPermissionState(): ReminderPermissionState | undefined {
  const { device } = useServices();
  const { data, refetch } = useWorkspaceQuery({
    queryKey: PERMISSION_QUERY_KEY,
    topics: ['visits'],
    load: loadReminderPermissionState,
  });
  useEffect(() => device.subscribeToResume(() => void refetch()), [device, refetch]);
  return data;
}

/** Returns a function that shows the system prompt and schedules the reminders that it permits. */
export function useReminderPrompt(): () => Promise<NotificationPermission> {
  const workspace = useWorkspace();
  const queryClient = useQueryClient();
  return async function showPrompt() {
    const permission = await requestReminderPermission(workspace);
    await queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY });
    await reconcileReminders(workspace);
    return permission;
  };
}

export function useOpenNotificationSettings(): () => void {
  const { device } = useServices();
  const { showMessage } = useFeedback();
  const { t } = useTranslation();
  return function openNotificationSettings() {
    device.openSystemSettings().catch(() => showMessage({ text: t('reminders.settingsFailed') }));
  };
}
