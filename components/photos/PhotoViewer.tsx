import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoPager } from '@/components/photos/PhotoPager';
import { PhotoStage } from '@/components/photos/PhotoStage';
import { ViewerControls } from '@/components/photos/ViewerControls';
import { VisitChooser } from '@/components/photos/VisitChooser';
import { ModalScreen } from '@/components/ui/ModalScreen';
import { usePhotoEditing } from '@/hooks/usePhotoEditing';
import { usePhotoNavigation } from '@/hooks/usePhotoNavigation';
import { useWriteGuard } from '@/hooks/useWrite';
import { suggestPairForPhoto } from '@/lib/photos/photoPairs';
import type { PhotoGroup, PhotoItem } from '@/lib/photos/photoQueries';

interface PhotoViewerProps {
  clientId: string;
  /** All the client's photos, from which Compare takes the second one. */
  groups: PhotoGroup[];
  /** The photos to page through. */
  photos: PhotoItem[];
  /** An element of `photos`. */
  currentPhoto: PhotoItem;
  onIndexChange: (pageIndex: number) => void;
  onClose: () => void;
}

export function PhotoViewer({
  clientId,
  groups,
  photos,
  currentPhoto,
  onIndexChange,
  onClose,
}: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const guardWrite = useWriteGuard();
  const { openComparison } = usePhotoNavigation(clientId);
  const { setPhase, moveToVisit, requestDeletion } = usePhotoEditing(currentPhoto);
  const [isChoosingVisit, setIsChoosingVisit] = useState(false);
  const pageIndex = photos.indexOf(currentPhoto);
  const pair = suggestPairForPhoto(groups, currentPhoto);

  if (isChoosingVisit) {
    return (
      <VisitChooser
        clientId={clientId}
        selectedVisitId={currentPhoto.visitId}
        onSelect={(visitId) => {
          setIsChoosingVisit(false);
          void moveToVisit(visitId);
        }}
        onClose={() => setIsChoosingVisit(false)}
      />
    );
  }

  const controls = (
    <ViewerControls
      photo={currentPhoto}
      hasPrevious={pageIndex > 0}
      hasNext={pageIndex < photos.length - 1}
      onStep={(indexOffset) => onIndexChange(pageIndex + indexOffset)}
      onRetag={setPhase}
      onCompare={pair ? () => openComparison(pair) : undefined}
      onMove={() => guardWrite(() => setIsChoosingVisit(true))}
      onDelete={() =>
        requestDeletion(() => {
          if (photos.length === 1) onClose();
        })
      }
    />
  );
  return (
    <ModalScreen
      title={t('photos.viewer.position', { number: pageIndex + 1, total: photos.length })}
      onClose={onClose}
    >
      <PhotoStage controls={controls}>
        {(frame) => (
          <PhotoPager
            photos={photos}
            currentPhoto={currentPhoto}
            frame={frame}
            onIndexChange={onIndexChange}
          />
        )}
      </PhotoStage>
    </ModalScreen>
  );
}
