import { useTranslation } from 'react-i18next';

import type { PhotoPhase } from '@/constants/enums';
import { useFeedback } from '@/contexts/FeedbackContext';
import { usePhotoLabels } from '@/hooks/usePhotoLabels';
import { useWrite, useWriteGuard } from '@/hooks/useWrite';
import type { PhotoItem } from '@/lib/photos/photoQueries';
import { deletePhoto, movePhoto, retagPhoto } from '@/lib/photos/photoWrites';

interface PhotoEditing {
  setPhase: (phase: PhotoPhase) => void;
  /** Moves the photo and offers Undo. */
  moveToVisit: (visitId: string | null) => Promise<void>;
  /** Asks first, and calls `onDeleted` after the deletion. */
  requestDeletion: (onDeleted: () => void) => void;
}

export function usePhotoEditing(photo: PhotoItem): PhotoEditing {
  const { t } = useTranslation();
  const { showConfirmation, showMessage } = useFeedback();
  const { describePhoto } = usePhotoLabels();
  const guardWrite = useWriteGuard();
  const writePhase = useWrite(retagPhoto);
  const writeVisit = useWrite(movePhoto);
  const writeDeletion = useWrite(deletePhoto);

  function setPhase(phase: PhotoPhase): void {
    if (phase !== photo.phase) void writePhase(photo.id, phase);
  }

  async function moveToVisit(visitId: string | null): Promise<void> {
    if (visitId === photo.visitId) return;
    const { isSaved } = await writeVisit(photo.id, visitId);
    if (!isSaved) return;
    showMessage({
      text: t('photos.viewer.moved'),
      action: { label: t('common.undo'), onPress: () => void writeVisit(photo.id, photo.visitId) },
    });
  }

  function requestDeletion(onDeleted: () => void): void {
    async function confirmDeletion(): Promise<void> {
      const { isSaved } = await writeDeletion(photo.id);
      if (!isSaved) return;
      showMessage({ text: t('photos.viewer.deleted') });
      onDeleted();
    }
    guardWrite(() =>
      showConfirmation({
        title: t('photos.viewer.deleteTitle'),
        text: t('photos.viewer.deleteText', { photo: describePhoto(photo) }),
        confirmLabel: t('common.delete'),
        isDestructive: true,
        onConfirm: () => void confirmDeletion(),
      }),
    );
  }

  return { setPhase, moveToVisit, requestDeletion };
}
