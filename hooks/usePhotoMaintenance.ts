import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/contexts/FeedbackContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { getErrorMessageKey } from '@/lib/errors';
import { removeLeftoverImages } from '@/lib/photos/leftoverImages';
import { preparePhotoDirectory, removeOrphanPhotoFiles } from '@/lib/photos/photoFiles';
import { recoverInterruptedPick, type RecoveredPick } from '@/lib/photos/pickPhotos';

/** Orphan removal reads every photo row, so it waits until the first screen has its data. */
const ORPHAN_REMOVAL_DELAY_MS = 3000;

/** Once per launch: prepares the photo directory, completes a pick, and removes unused files. */
export function usePhotoMaintenance(): void {
  const workspace = useWorkspace();
  const { t } = useTranslation();
  const { showConfirmation, showMessage } = useFeedback();

  const showRecovery = useEffectEvent((result: RecoveredPick | null) => {
    if (result === null) return;
    const isComplete = result.savedCount > 0 && result.errors.length === 0;
    showConfirmation({
      title: t('photos.interrupted.title'),
      text: t(isComplete ? 'photos.interrupted.recovered' : 'photos.interrupted.lost', {
        client: result.clientName,
      }),
      confirmLabel: t('common.ok'),
      cancelLabel: null,
    });
  });

  const showError = useEffectEvent((error: unknown) => {
    showMessage({ text: t(getErrorMessageKey(error, 'photos.maintenanceFailed')) });
  });

  useEffect(() => {
    const { enqueuePhotoTask, services } = workspace;
    enqueuePhotoTask(() => preparePhotoDirectory(services.fileSystem)).catch(showError);
    const pendingRecovery = recoverInterruptedPick(workspace).then(showRecovery, showError);
    removeLeftoverImages(services, pendingRecovery).catch(showError);
    const timeoutId = setTimeout(() => {
      enqueuePhotoTask(() => removeOrphanPhotoFiles(workspace)).catch(showError);
    }, ORPHAN_REMOVAL_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [workspace]);
}
