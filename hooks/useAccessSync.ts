import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/contexts/FeedbackContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { checkEntitlement } from '@/lib/access/entitlement';
import { recordCurrentTime } from '@/lib/access/trialClock';
import { getErrorMessageKey } from '@/lib/errors';

/** Keeps the stored clock maximum and the entitlement cache current. Nothing waits for it. */
export function useAccessSync(): void {
  const workspace = useWorkspace();
  const { showMessage } = useFeedback();
  const { t } = useTranslation();

  const showFailure = useEffectEvent((error: unknown) => {
    showMessage({ text: t(getErrorMessageKey(error, 'access.syncFailed')) });
  });

  useEffect(() => {
    const { clock, device } = workspace.services;
    // One message a launch: with a full disk, the write would fail again each minute.
    let canShowFailure = true;

    function handleFailure(error: unknown): void {
      if (canShowFailure) showFailure(error);
      canShowFailure = false;
    }

    function syncClock(): void {
      recordCurrentTime(workspace).catch(handleFailure);
    }

    function syncClockAndEntitlement(): void {
      syncClock();
      checkEntitlement(workspace).catch(handleFailure);
    }

    syncClockAndEntitlement();
    const unsubscribeFromClock = clock.subscribe(syncClock);
    const unsubscribeFromResume = device.subscribeToResume(syncClockAndEntitlement);
    return () => {
      canShowFailure = false;
      unsubscribeFromClock();
      unsubscribeFromResume();
    };
  }, [workspace]);
}
