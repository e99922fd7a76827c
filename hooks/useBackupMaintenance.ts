import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/contexts/FeedbackContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { removeBackupLeftovers } from '@/lib/backup/maintenance';

/** Removes old archives and the temporary files of an interrupted backup or restore. */
export function useBackupMaintenance(): void {
  const workspace = useWorkspace();
  const { showMessage } = useFeedback();
  const { t } = useTranslation();
  const showFailure = useEffectEvent(() => showMessage({ text: t('backup.cleanupFailed') }));

  useEffect(() => {
    removeBackupLeftovers(workspace).catch(() => showFailure());
  }, [workspace]);
}
