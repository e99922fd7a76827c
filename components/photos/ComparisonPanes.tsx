import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { ComparisonViewProps } from '@/components/photos/ComparisonSlider';
import { PhaseTag } from '@/components/photos/PhaseTag';
import { ZoomedPhoto } from '@/components/photos/ZoomedPhoto';
import { RADII, SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { usePhotoLabels } from '@/hooks/usePhotoLabels';
import type { PhotoItem } from '@/lib/photos/photoQueries';

export const PANE_GAP = SPACING.xs;

const useStyles = createThemedStyles((colors) => ({
  panes: { flexDirection: 'row', gap: PANE_GAP },
  pane: { backgroundColor: colors.surfaceVariant, borderRadius: RADII.control, overflow: 'hidden' },
  tag: { position: 'absolute', left: 0, bottom: 0 },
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

/** Two photos side by side. They share one zoom, so that both show the same part of the face. */
export function ComparisonPanes({ pair, ...paneProps }: ComparisonViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.panes}>
      <Pane photo={pair[0]} {...paneProps} />
      <Pane photo={pair[1]} {...paneProps} />
    </View>
  );
}
