import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ZoomButton } from '@/components/photos/ZoomButton';
import { ZoomedPhoto } from '@/components/photos/ZoomedPhoto';
import { SPACING } from '@/constants/tokens';
import { usePhotoAspectRatios } from '@/hooks/usePhotoAspectRatios';
import { usePhotoLabels } from '@/hooks/usePhotoLabels';
import { usePhotoZoom } from '@/hooks/usePhotoZoom';
import { getSettledPageIndex } from '@/lib/photos/photoPaging';
import type { PhotoItem } from '@/lib/photos/photoQueries';
import { fitIntoFrame } from '@/lib/photos/photoZoom';
import type { Size } from '@/utils/geometry';

interface PhotoPagerProps {
  photos: PhotoItem[];
  /** An element of `photos`. */
  currentPhoto: PhotoItem;
  frame: Size;
  onIndexChange: (pageIndex: number) => void;
}

interface PageProps {
  pageIndex: number;
  position: SharedValue<number>;
  pageWidth: number;
  children: ReactNode;
}

const PAGE_TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };
/** The fraction of a drag that applies beyond the first and the last page. */
const OVERSCROLL_RATIO = 0.3;

const styles = StyleSheet.create({
  clipped: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  zoomButton: { position: 'absolute', top: SPACING.md, right: SPACING.md },
});

function Page({ pageIndex, position, pageWidth, children }: PageProps): ReactElement {
  const pageStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (pageIndex - position.get()) * pageWidth }],
  }));
  return <Animated.View style={[styles.clipped, pageStyle]}>{children}</Animated.View>;
}

/** Swipes between photos and zooms the current one. Only it and its neighbours are mounted. */
export function PhotoPager({
  photos,
  currentPhoto,
  frame,
  onIndexChange,
}: PhotoPagerProps): ReactElement {
  const { describePhoto } = usePhotoLabels();
  const { getAspectRatio, setAspectRatio } = usePhotoAspectRatios();
  const photoSize = fitIntoFrame(frame, getAspectRatio(currentPhoto.id));
  const photoZoom = usePhotoZoom(currentPhoto.id, photoSize, frame);
  const { zoom, panBy } = photoZoom;
  const pageIndex = photos.indexOf(currentPhoto);
  const pageCount = photos.length;
  const pageWidth = frame.width + SPACING.lg;
  const position = useSharedValue(pageIndex);

  useEffect(() => {
    position.set(withTiming(pageIndex, PAGE_TIMING));
  }, [pageIndex, position]);

  const pan = Gesture.Pan()
    .withTestId('photo-pager-pan')
    .averageTouches(true)
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      'worklet';
      if (zoom.scale.get() > 1) {
        panBy(changeX, changeY);
      } else if (numberOfPointers === 1) {
        const isOverscrolled = position.get() < 0 || position.get() > pageCount - 1;
        const distance = changeX * (isOverscrolled ? OVERSCROLL_RATIO : 1);
        position.set(position.get() - distance / pageWidth);
      }
    })
    .onEnd(({ velocityX }, isReleased) => {
      'worklet';
      const isSwipe = isReleased && zoom.scale.get() === 1 && position.get() !== pageIndex;
      const velocity = -velocityX / pageWidth;
      const nextIndex = isSwipe
        ? getSettledPageIndex({ pageIndex, pageCount, position: position.get(), velocity })
        : pageIndex;
      position.set(withTiming(nextIndex, PAGE_TIMING));
      if (nextIndex !== pageIndex) scheduleOnRN(onIndexChange, nextIndex);
    });

  const firstMountedIndex = Math.max(pageIndex - 1, 0);
  return (
    <>
      <GestureDetector gesture={Gesture.Simultaneous(pan, ...photoZoom.createGestures())}>
        <View accessible role="img" aria-label={describePhoto(currentPhoto)} style={styles.clipped}>
          {photos.slice(firstMountedIndex, pageIndex + 2).map((photo, offset) => (
            <Page
              key={photo.id}
              pageIndex={firstMountedIndex + offset}
              position={position}
              pageWidth={pageWidth}
            >
              <ZoomedPhoto
                photo={photo}
                zoom={photo === currentPhoto ? zoom : null}
                explainsMissingFile
                onAspectRatio={setAspectRatio}
              />
            </Page>
          ))}
        </View>
      </GestureDetector>
      <View style={styles.zoomButton}>
        <ZoomButton photoZoom={photoZoom} />
      </View>
    </>
  );
}
