import { useNavigation } from '@react-navigation/native';

import type { PhotoPair } from '@/lib/photos/photoPairs';
import type { PhotoItem } from '@/lib/photos/photoQueries';

interface PhotoNavigation {
  openViewer: (photo: PhotoItem) => void;
  /** Without `pair`, the screen suggests one. */
  openComparison: (pair?: PhotoPair) => void;
}

/** With `visitId`, the viewer pages through that visit's photos only. */
export function usePhotoNavigation(clientId: string, visitId?: string): PhotoNavigation {
  const navigation = useNavigation();
  return {
    openViewer: (photo) =>
      navigation.navigate('PhotoViewer', { clientId, visitId, photoId: photo.id }),
    openComparison: (pair) =>
      navigation.navigate('PhotoCompare', {
        clientId,
        firstPhotoId: pair?.[0].id,
        secondPhotoId: pair?.[1].id,
      }),
  };
}
