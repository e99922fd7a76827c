import { useEffect, useState } from 'react';
import { Gesture, type PinchGesture, type TapGesture } from 'react-native-gesture-handler';
import {
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampZoom, scaleAroundPoint, type Point, type Zoom } from '@/lib/photos/photoZoom';
import type { Size } from '@/utils/geometry';

const DOUBLE_TAP_SCALE = 2.5;
const DOUBLE_TAP_MAX_DISTANCE = 24;
/** A smaller zoom is hard to notice, yet it would turn a swipe into a pan. */
const MIN_RESTING_SCALE = 1.1;
const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

export type SharedZoom = Record<keyof Zoom, SharedValue<number>>;

export interface PhotoZoom {
  zoom: SharedZoom;
  isZoomed: boolean;
  toggleZoom: () => void;
  /** A worklet that moves the zoomed photo by a distance in dp. */
  panBy: (changeX: number, changeY: number) => void;
  /** Returns new instances, because a gesture belongs to one detector whose view is `frame`. */
  createGestures: () => [PinchGesture, TapGesture];
}

/**
 * Zoom state and gestures for a photo that has `photoSize` when it fits inside `frame`. The zoom
 * is reset when `photoKey` or the frame changes.
 */
export function usePhotoZoom(photoKey: string, photoSize: Size, frame: Size): PhotoZoom {
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const [isZoomed, setIsZoomed] = useState(false);

  useEffect(() => {
    scale.set(1);
    x.set(0);
    y.set(0);
  }, [photoKey, frame.width, frame.height, scale, x, y]);

  useAnimatedReaction(
    () => scale.get() > 1,
    (isScaled, wasScaled) => {
      if (isScaled !== (wasScaled ?? false)) scheduleOnRN(setIsZoomed, isScaled);
    },
  );

  const getZoom = (): Zoom => {
    'worklet';
    return { scale: scale.get(), x: x.get(), y: y.get() };
  };

  const setZoom = (requestedZoom: Zoom, isAnimated: boolean): void => {
    'worklet';
    const nextZoom = clampZoom(requestedZoom, photoSize, frame);
    scale.set(isAnimated ? withTiming(nextZoom.scale) : nextZoom.scale);
    x.set(isAnimated ? withTiming(nextZoom.x) : nextZoom.x);
    y.set(isAnimated ? withTiming(nextZoom.y) : nextZoom.y);
  };

  const toggleZoomAt = (focalPoint: Point): void => {
    'worklet';
    const isScaled = scale.get() > 1;
    setZoom(isScaled ? NO_ZOOM : scaleAroundPoint(NO_ZOOM, DOUBLE_TAP_SCALE, focalPoint), true);
  };

  const panBy = (changeX: number, changeY: number): void => {
    'worklet';
    setZoom({ scale: scale.get(), x: x.get() + changeX, y: y.get() + changeY }, false);
  };

  function createGestures(): [PinchGesture, TapGesture] {
    const pinch = Gesture.Pinch()
      .onChange(({ scaleChange, focalX, focalY }) => {
        'worklet';
        const focalPoint = { x: focalX - frame.width / 2, y: focalY - frame.height / 2 };
        setZoom(scaleAroundPoint(getZoom(), scale.get() * scaleChange, focalPoint), false);
      })
      .onEnd(() => {
        'worklet';
        if (scale.get() < MIN_RESTING_SCALE) setZoom(NO_ZOOM, true);
      });
    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(DOUBLE_TAP_MAX_DISTANCE)
      .onStart((event) => {
        'worklet';
        toggleZoomAt({ x: event.x - frame.width / 2, y: event.y - frame.height / 2 });
      });
    return [pinch, doubleTap];
  }

  return {
    zoom: { scale, x, y },
    isZoomed,
    toggleZoom: () => toggleZoomAt({ x: 0, y: 0 }),
    panBy,
    createGestures,
  };
}
