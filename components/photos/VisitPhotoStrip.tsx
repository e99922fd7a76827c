import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AddPhotoDialog } from '@/components/photos/AddPhotoDialog';
import { ActionTile, PhotoTile } from '@/components/photos/PhotoTile';
import { QueryView } from '@/components/ui/QueryView';
import { SPACING } from '@/constants/tokens';
import { usePhotoNavigation } from '@/hooks/usePhotoNavigation';
import { useVisitPhotos } from '@/hooks/usePhotos';
import { useWriteGuard } from '@/hooks/useWrite';
import { findBeforeAfterPair } from '@/lib/photos/photoPairs';
import type { PhotoItem } from '@/lib/photos/photoQueries';

interface VisitPhotoStripProps {
  clientId: string;
  visitId: string;
}

/** The strip is not virtualised, so further photos are left to the viewer. */
const MAX_THUMBNAIL_COUNT = 13;

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '25%', maxWidth: 104, padding: SPACING.xs },
});

/** The visit's photos, followed by Add photo and, once both tags exist, Compare. */
export function VisitPhotoStrip({ clientId, visitId }: VisitPhotoStripProps): ReactElement {
  const { t } = useTranslation();
  const { openViewer, openComparison } = usePhotoNavigation(clientId, visitId);
  const guardWrite = useWriteGuard();
  const query = useVisitPhotos(visitId);
  const [isAdding, setIsAdding] = useState(false);

  function renderStrip(photos: PhotoItem[]): ReactElement {
    const pair = findBeforeAfterPair(photos);
    const firstHiddenPhoto = photos[MAX_THUMBNAIL_COUNT];
    return (
      <View style={styles.strip}>
        {photos.slice(0, MAX_THUMBNAIL_COUNT).map((photo) => (
          <View key={photo.id} style={styles.cell}>
            <PhotoTile photo={photo} onPress={openViewer} />
          </View>
        ))}
        {firstHiddenPhoto && (
          <View style={styles.cell}>
            <ActionTile
              icon="image-multiple"
              label={`+${photos.length - MAX_THUMBNAIL_COUNT}`}
              accessibilityLabel={t('photos.showAll')}
              onPress={() => openViewer(firstHiddenPhoto)}
            />
          </View>
        )}
        <View style={styles.cell}>
          <ActionTile
            isDashed
            icon="camera-plus"
            label={t('photos.add')}
            onPress={() => guardWrite(() => setIsAdding(true))}
          />
        </View>
        {pair && (
          <View style={styles.cell}>
            <ActionTile
              icon="compare"
              label={t('photos.compare.title')}
              onPress={() => openComparison(pair)}
            />
          </View>
        )}
      </View>
    );
  }

  return (
    <>
      <QueryView query={query} isInline>
        {renderStrip}
      </QueryView>
      {isAdding && (
        <AddPhotoDialog clientId={clientId} visitId={visitId} onClose={() => setIsAdding(false)} />
      )}
    </>
  );
}
