import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { PhaseTag } from '@/components/photos/PhaseTag';
import { ZoomedPhoto } from '@/components/photos/ZoomedPhoto';
import { Icon } from '@/components/ui/Icon';
import { BORDER_WIDTHS, MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { PhotoAspectRatios } from '@/hooks/usePhotoAspectRatios';
import type { PhotoZoom } from '@/hooks/usePhotoZoom';
import type { PhotoPair } from '@/lib/photos/photoPairs';
import { clampNumber, type Size } from '@/utils/geometry';

export interface ComparisonViewProps {
  pair: PhotoPair;
  /** The size of one photo's frame. */
  frame: Size;
  photoZoom: PhotoZoom;
  onAspectRatio: PhotoAspectRatios['setAspectRatio'];
}

const INITIAL_PERCENT = 50;
const STEP_PERCENT = 10;
const SLIDER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const useStyles = createThemedStyles((colors) => ({
  frame: { borderRadius: RADII.control, overflow: 'hidden' },
  layer: { ...StyleSheet.absoluteFill, backgroundColor: colors.surfaceVariant, overflow: 'hidden' },
  firstTag: { position: 'absolute', left: SPACING.sm, bottom: SPACING.sm },
  secondTag: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm },
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -MIN_TOUCH_SIZE / 2,
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
  },
  line: { flex: 1, width: BORDER_WIDTHS.heavy, backgroundColor: colors.primary },
  shortLine: { flex: 0.25 },
  handle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
    borderWidth: BORDER_WIDTHS.regular,
    borderColor: colors.onPrimary,
    borderRadius: RADII.control,
  },
}));

/** Lays the first photo over the second, up to a divider that the user drags. */
export function ComparisonSlider({
  pair: [firstPhoto, secondPhoto],
  frame,
  photoZoom,
  onAspectRatio,
}: ComparisonViewProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { zoom, panBy } = photoZoom;
  const { width } = frame;
  const dividerPercent = useSharedValue(INITIAL_PERCENT);
  const isDividerHeld = useSharedValue(false);
  /** The divider's position for screen readers; it follows `dividerPercent` at each release. */
  const [restingPercent, setRestingPercent] = useState(INITIAL_PERCENT);

  // A drag moves the divider, unless the photos are zoomed and the drag starts away from it.
  const pan = Gesture.Pan()
    .withTestId('comparison-slider-pan')
    .averageTouches(true)
    .onBegin(({ x }) => {
      'worklet';
      const isNearDivider = Math.abs(x - (dividerPercent.get() / 100) * width) < MIN_TOUCH_SIZE;
      isDividerHeld.set(isNearDivider || zoom.scale.get() === 1);
    })
    .onChange(({ x, changeX, changeY, numberOfPointers }) => {
      'worklet';
      if (numberOfPointers > 1) isDividerHeld.set(false);
      if (isDividerHeld.get()) dividerPercent.set(clampNumber((x / width) * 100, 0, 100));
      else panBy(changeX, changeY);
    })
    .onEnd(() => {
      'worklet';
      scheduleOnRN(setRestingPercent, Math.round(dividerPercent.get()));
    });

  function stepDivider({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? STEP_PERCENT : -STEP_PERCENT;
    const percent = clampNumber(restingPercent + step, 0, 100);
    dividerPercent.set(percent);
    setRestingPercent(percent);
  }

  // The clip moves one way and its content the other, so that dragging needs no layout pass.
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (dividerPercent.get() / 100 - 1) * width }],
  }));
  const clipContentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (1 - dividerPercent.get() / 100) * width }],
  }));
  const dividerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (dividerPercent.get() / 100) * width }],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, ...photoZoom.createGestures())}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('photos.compare.divider')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={restingPercent}
        accessibilityActions={SLIDER_ACTIONS}
        onAccessibilityAction={stepDivider}
        style={[styles.frame, frame]}
      >
        <View style={styles.layer}>
          <ZoomedPhoto photo={secondPhoto} zoom={zoom} onAspectRatio={onAspectRatio} />
          <PhaseTag phase={secondPhoto.phase} style={styles.secondTag} />
        </View>
        <Animated.View style={[styles.layer, clipStyle]}>
          <Animated.View style={[StyleSheet.absoluteFill, clipContentStyle]}>
            <ZoomedPhoto photo={firstPhoto} zoom={zoom} onAspectRatio={onAspectRatio} />
            <PhaseTag phase={firstPhoto.phase} style={styles.firstTag} />
          </Animated.View>
        </Animated.View>
        <Animated.View style={[styles.divider, dividerStyle]}>
          <View style={styles.line} />
          <View style={styles.handle}>
            <Icon name="arrow-left-right-bold" color="onPrimary" />
          </View>
          <View style={[styles.line, styles.shortLine]} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
