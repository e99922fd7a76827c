import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/contexts/FeedbackContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useWriteErrorHandler } from '@/hooks/useWrite';
import { AccessDeniedError } from '@/lib/access/access';
import { getErrorMessageKey } from '@/lib/errors';
import type { AddPhotosProgress, AddPhotosResult, PhotoDestination } from '@/lib/photos/addPhotos';
import { pickPhotos, type PhotoSource, type PickPhotosResult } from '@/lib/photos/pickPhotos';

type PickStatus = { step: 'idle' } | { step: 'picking' } | ({ step: 'saving' } & AddPhotosProgress);

interface PhotoPick {
  status: PickStatus;
  /** Resolves, and never rejects, once the outcome has been shown. */
  startPick: (source: PhotoSource, destination: PhotoDestination) => Promise<void>;
}

/** Runs the camera or the gallery, and tells the user about every outcome. */
export function usePhotoPick(): PhotoPick {
  const workspace = useWorkspace();
  const { t } = useTranslation();
  const { showConfirmation, showMessage } = useFeedback();
  const handleWriteError = useWriteErrorHandler();
  const [status, setStatus] = useState<PickStatus>({ step: 'idle' });

  function showFailure(title: string, text: string): void {
    showConfirmation({ title, text, confirmLabel: t('common.ok'), cancelLabel: null });
  }

  function showDenial(source: PhotoSource): void {
    showConfirmation({
      title: t(`photos.deniedTitle.${source}`),
      text: t(`photos.deniedText.${source}`),
      confirmLabel: t('common.openSystemSettings'),
      onConfirm: () => void workspace.services.device.openSystemSettings(),
    });
  }

  function showSaveResult({ savedCount, errors }: AddPhotosResult): void {
    if (errors.length === 0) return showMessage({ text: t('photos.added', { count: savedCount }) });
    const reasons = new Set(
      errors.map((error) => t(getErrorMessageKey(error, 'photos.saveFailed'))),
    );
    const savedText = savedCount > 0 ? [t('photos.added', { count: savedCount })] : [];
    showFailure(
      t('photos.notAdded', { count: errors.length }),
      [...reasons, ...savedText].join('\n\n'),
    );
  }

  function showResult(source: PhotoSource, result: PickPhotosResult): void {
    if (result.outcome === 'denied') showDenial(source);
    if (result.outcome === 'picked') showSaveResult(result);
  }

  function showError(source: PhotoSource, error: unknown): void {
    if (error instanceof AccessDeniedError) return handleWriteError(error);
    showFailure(
      t('photos.nothingAdded'),
      t(getErrorMessageKey(error, `photos.pickFailed.${source}`)),
    );
  }

  async function startPick(source: PhotoSource, destination: PhotoDestination): Promise<void> {
    setStatus({ step: 'picking' });
    await pickPhotos(workspace, source, destination, (progress) =>
      setStatus({ step: 'saving', ...progress }),
    ).then(
      (result) => showResult(source, result),
      (error: unknown) => showError(source, error),
    );
  }

  return { status, startPick };
}
