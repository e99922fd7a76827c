import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/contexts/FeedbackContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useOpenNotificationSettings, useReminderPrompt } from '@/hooks/useReminderPermission';
import { useReminderTaps } from '@/hooks/useReminderTaps';
import { reconcileReminders } from '@/lib/reminders/reconcileReminders';
import { loadReminderPermissionState } from '@/lib/reminders/reminderPermission';
import type { ChangeTopic } from '@/lib/workspace';
import type { Clock } from '@/platform/device';
import type { Unsubscribe } from '@/utils/emitter';

/** A reminder's time comes from its visit; its text also has the client's name and the language. */
const REMINDER_TOPICS: readonly ChangeTopic[] = ['visits', 'clients', 'settings'];

function subscribeToTimeZone(clock: Clock, listener: () => void): Unsubscribe {
  let previousOffsetMin = clock.getNow().getTimezoneOffset();
  return clock.subscribe(() => {
    const offsetMin = clock.getNow().getTimezoneOffset();
    if (offsetMin !== previousOffsetMin) listener();
    previousOffsetMin = offsetMin;
  });
}

/** Keeps the device's reminders equal to the database, and opens the ones that are tapped. */
export function useReminderSync(): void {
  const workspace = useWorkspace();
  const { showMessage } = useFeedback();
  const { t } = useTranslation();
  const showPrompt = useReminderPrompt();
  const openNotificationSettings = useOpenNotificationSettings();
  useReminderTaps();

  const showFailure = useEffectEvent((retry: () => void) => {
    showMessage({
      text: t('reminders.syncFailed'),
      action: { label: t('common.retry'), onPress: retry },
    });
  });

  const promptAfterSave = useEffectEvent(async () => {
    if ((await showPrompt()) === 'granted') return;
    showMessage({
      text: t('reminders.promptDenied'),
      action: { label: t('common.openSystemSettings'), onPress: openNotificationSettings },
    });
  });

  useEffect(() => {
    const { clock, device } = workspace.services;
    let isMounted = true;
    // Android allows the prompt again after a refusal or a dismissal; once a launch is enough.
    let hasPrompted = false;

    function runTask(task: () => Promise<void>): void {
      task().catch(() => {
        if (isMounted) showFailure(() => runTask(task));
      });
    }

    function syncReminders(): void {
      runTask(() => reconcileReminders(workspace));
    }

    async function promptIfNeeded(): Promise<void> {
      if ((await loadReminderPermissionState(workspace)) !== 'needsPrompt' || hasPrompted) return;
      hasPrompted = true;
      await promptAfterSave();
    }

    function handleChange(topics: readonly ChangeTopic[]): void {
      if (!topics.some((topic) => REMINDER_TOPICS.includes(topic))) return;
      runTask(async () => {
        await reconcileReminders(workspace);
        if (topics.includes('visits')) await promptIfNeeded();
      });
    }

    syncReminders();
    const subscriptions = [
      workspace.changes.subscribe(handleChange),
      device.subscribeToResume(syncReminders),
      subscribeToTimeZone(clock, syncReminders),
    ];
    return () => {
      isMounted = false;
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  }, [workspace]);
}
