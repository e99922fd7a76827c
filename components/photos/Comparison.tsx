import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ComparisonPanes } from '@/components/photos/ComparisonPanes';
import { ComparisonSlider } from '@/components/photos/ComparisonSlider';
import { ZoomButton } from '@/components/photos/ZoomButton';
import { Chip } from '@/components/ui/Chip';
import { CONTROL_HEIGHT, SPACING } from '@/constants/tokens';
import { usePhotoAspectRatios } from '@/hooks/usePhotoAspectRatios';
import { usePhotoZoom } from '@/hooks/usePhotoZoom';
import { arrangeFrames, type ComparisonLayout } from '@/lib/photos/comparisonLayout';
import type { PhotoPair } from '@/lib/photos/photoPairs';
import type { Size } from '@/utils/geometry';
import { countDaysBetween, getDatePart } from '@/utils/localDate';

interface ComparisonProps {
  pair: PhotoPair;
  layout: ComparisonLayout;
  availableSize: Size;
}

const MARGIN = SPACING.sm;

const styles = StyleSheet.create({
  comparison: { gap: MARGIN },
  toolbar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});

/** Two photos as large as `availableSize` allows, under the time between them. */
export function Comparison({ pair, layout, availableSize }: ComparisonProps): ReactElement {
  const { t } = useTranslation();
  const { getAspectRatio, setAspectRatio } = usePhotoAspectRatios();
  const [firstPhoto, secondPhoto] = pair;
  // The frame takes the shape of the taller photo; the other one fits inside it.
  const aspectRatio = Math.min(getAspectRatio(firstPhoto.id), getAspectRatio(secondPhoto.id));
  const { frame, isStacked } = arrangeFrames(layout, aspectRatio, {
    width: availableSize.width - 2 * MARGIN,
    height: availableSize.height - 3 * MARGIN - CONTROL_HEIGHT,
  });
  const photoZoom = usePhotoZoom(`${firstPhoto.id}/${secondPhoto.id}`, frame, frame);
  const dayCount = Math.abs(
    countDaysBetween(getDatePart(firstPhoto.dateTime), getDatePart(secondPhoto.dateTime)),
  );
  const viewProps = { pair, frame, photoZoom, onAspectRatio: setAspectRatio };
  return (
    <View style={styles.comparison}>
      <View style={styles.toolbar}>
        <Chip
          tone="primary"
          icon="calendar-range"
          label={
            dayCount === 0
              ? t('photos.compare.sameDay')
              : t('photos.compare.daysApart', { count: dayCount })
          }
        />
        <ZoomButton photoZoom={photoZoom} />
      </View>
      {layout === 'slider' ? (
        <ComparisonSlider {...viewProps} />
      ) : (
        <ComparisonPanes {...viewProps} isStacked={isStacked} />
      )}
    </View>
  );
}
