import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { PhotoImage } from '@/components/photos/PhotoImage';
import type { PhotoAspectRatios } from '@/hooks/usePhotoAspectRatios';
import type { SharedZoom } from '@/hooks/usePhotoZoom';
import type { PhotoItem } from '@/lib/photos/photoQueries';

interface ZoomedPhotoProps {
  photo: PhotoItem;
  /** Null shows the whole photo. */
  zoom: SharedZoom | null;
  explainsMissingFile?: boolean;
  onAspectRatio: PhotoAspectRatios['setAspectRatio'];
}

/** A photo that fits inside its parent and follows `zoom`. The parent has to clip it. */
export function ZoomedPhoto({
  photo,
  zoom,
  explainsMissingFile,
  onAspectRatio,
}: ZoomedPhotoProps): ReactElement {
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: zoom ? zoom.x.get() : 0 },
      { translateY: zoom ? zoom.y.get() : 0 },
      { scale: zoom ? zoom.scale.get() : 1 },
    ],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
      <PhotoImage
        filePath={photo.filePath}
        explainsMissingFile={explainsMissingFile}
        onAspectRatio={(aspectRatio) => onAspectRatio(photo.id, aspectRatio)}
      />
    </Animated.View>
  );
}
