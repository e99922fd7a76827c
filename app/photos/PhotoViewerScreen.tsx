import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ModalScreenProps, RootStackParams } from '@/app/navigation/routes';
import { PhotoGroupsGate } from '@/components/photos/PhotoGroupsGate';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { DeletedRecordState } from '@/components/ui/DeletedRecordState';
import { ModalScreen } from '@/components/ui/ModalScreen';
import type { PhotoGroup } from '@/lib/photos/photoQueries';

type LoadedViewerProps = RootStackParams['PhotoViewer'] & {
  groups: PhotoGroup[];
  onClose: () => void;
};

function LoadedViewer({
  clientId,
  visitId,
  photoId,
  groups,
  onClose,
}: LoadedViewerProps): ReactElement {
  const { t } = useTranslation();
  const clientPhotos = groups.flatMap((group) => group.photos);
  // The order is fixed on opening, so that retagging or moving a photo keeps it on screen.
  const [pageIds] = useState(() =>
    clientPhotos
      .filter((photo) => visitId === undefined || photo.visitId === visitId)
      .map((photo) => photo.id),
  );
  const [pageIndex, setPageIndex] = useState(pageIds.indexOf(photoId));

  const photosById = new Map(clientPhotos.map((photo) => [photo.id, photo]));
  const photos = pageIds.flatMap((id) => photosById.get(id) ?? []);
  // After a deletion the same index holds the next photo, or is past the end.
  const currentPhoto = photos[Math.min(pageIndex, photos.length - 1)];

  if (!currentPhoto) {
    return (
      <ModalScreen onClose={onClose}>
        <DeletedRecordState title={t('photos.viewer.deleted')} />
      </ModalScreen>
    );
  }
  return (
    <PhotoViewer
      clientId={clientId}
      groups={groups}
      photos={photos}
      currentPhoto={currentPhoto}
      onIndexChange={setPageIndex}
      onClose={onClose}
    />
  );
}

export function PhotoViewerScreen({
  navigation,
  route: { params },
}: ModalScreenProps<'PhotoViewer'>): ReactElement {
  const closeScreen = (): void => navigation.goBack();
  return (
    <PhotoGroupsGate clientId={params.clientId} onClose={closeScreen}>
      {(groups) => (
        <LoadedViewer key={params.photoId} {...params} groups={groups} onClose={closeScreen} />
      )}
    </PhotoGroupsGate>
  );
}
