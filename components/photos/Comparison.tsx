import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ComparisonPanes, PANE_GAP } from '@/components/photos/ComparisonPanes';
import { ComparisonSlider } from '@/components/photos/ComparisonSlider';
import { ZoomButton } from '@/components/photos/ZoomButton';
import { Chip } from '@/components/ui/Chip';
import { CONTROL_HEIGHT, SPACING } from '@/constants/tokens';
import { usePhotoAspectRatios } from '@/hooks/usePhotoAspectRatios';
import { usePhotoZoom } from '@/hooks/usePhotoZoom';
import type { PhotoPair } from '@/lib/photos/photoPairs';
import { fitIntoFrame, type Size } from '@/lib/photos/photoZoom';
import { countDaysBetween, getDatePart } from '@/utils/localDate';

export const COMPARISON_LAYOUTS = ['sideBySide', 'slider'] as const;
export type ComparisonLayout = (typeof COMPARISON_LAYOUTS)[number];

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

function getMaxFrame(availableSize: Size, layout: ComparisonLayout): Size {
  const width = availableSize.width - 2 * MARGIN;
  const height = availableSize.height - 3 * MARGIN - CONTROL_HEIGHT;
  return { width: layout === 'slider' ? width : (width - PANE_GAP) / 2, height };
}

/** Two photos as large as `availableSize` allows, under the time between them. */
export function Comparison({ pair, layout, availableSize }: ComparisonProps): ReactElement {
  const { t } = useTranslation();
  const { getAspectRatio, setAspectRatio } = usePhotoAspectRatios();
  const [firstPhoto, secondPhoto] = pair;
  // The frame takes the shape of the taller photo; the other one fits inside it.
  const aspectRatio = Math.min(getAspectRatio(firstPhoto.id), getAspectRatio(secondPhoto.id));
  const frame = fitIntoFrame(getMaxFrame(availableSize, layout), aspectRatio);
  const photoZoom = usePhotoZoom(`${firstPhoto.id}/${secondPhoto.id}`, frame, frame);
  const dayCount = Math.abs(
    countDaysBetween(getDatePart(firstPhoto.dateTime), getDatePart(secondPhoto.dateTime)),
  );
  const PairView = layout === 'slider' ? ComparisonSlider : ComparisonPanes;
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
      <PairView pair={pair} frame={frame} photoZoom={photoZoom} onAspectRatio={setAspectRatio} />
    </View>
  );
}
