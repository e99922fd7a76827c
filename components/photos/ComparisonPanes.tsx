import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { ComparisonViewProps } from '@/components/photos/ComparisonSlider';
import { PhaseTag } from '@/components/photos/PhaseTag';
import { ZoomedPhoto } from '@/components/photos/ZoomedPhoto';
import { RADII, SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { usePhotoLabels } from '@/hooks/usePhotoLabels';
import { PANE_GAP } from '@/lib/photos/comparisonLayout';
import type { PhotoItem } from '@/lib/photos/photoQueries';

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: PANE_GAP },
  stack: { gap: PANE_GAP },
  pane: { backgroundColor: colors.surfaceVariant, borderRadius: RADII.control, overflow: 'hidden' },
  tag: { position: 'absolute', left: SPACING.sm, bottom: SPACING.sm },
}));

function Pane({
  photo,
  frame,
  photoZoom,
  onAspectRatio,
}: Omit<ComparisonViewProps, 'pair'> & { photo: PhotoItem }): ReactElement {
  const styles = useStyles();
  const { describePhoto } = usePhotoLabels();
  const { zoom, panBy } = photoZoom;
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      panBy(changeX, changeY);
    });
  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, ...photoZoom.createGestures())}>
      <View accessible role="img" aria-label={describePhoto(photo)} style={[styles.pane, frame]}>
        <ZoomedPhoto photo={photo} zoom={zoom} onAspectRatio={onAspectRatio} />
        <PhaseTag phase={photo.phase} style={styles.tag} />
      </View>
    </GestureDetector>
  );
}

/** Two photos next to each other. They share one zoom, so that both show the same part of the face. */
export function ComparisonPanes({
  pair,
  isStacked,
  ...paneProps
}: ComparisonViewProps & { isStacked: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={isStacked ? styles.stack : styles.row}>
      <Pane photo={pair[0]} {...paneProps} />
      <Pane photo={pair[1]} {...paneProps} />
    </View>
  );
}
