import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { G } from 'react-native-svg';

import { FaceDrawing } from '@/components/faceMaps/FaceDrawing';
import { CHART_HEIGHT, CHART_WIDTH } from '@/constants/faceMaps';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { buildTransform, type Viewport } from '@/lib/faceMaps/viewport';
import type { Size } from '@/utils/geometry';

interface ZoomLayerProps {
  canvas: Size;
  viewport: Viewport;
  liveViewport: SharedValue<Viewport>;
  /** Positioned for `viewport`. */
  children: ReactNode;
}

const OVERVIEW_VIEWPORT: Viewport = { scale: 0.5, offsetX: 0, offsetY: 0 };
const OVERVIEW_SIZE: Size = {
  width: CHART_WIDTH * OVERVIEW_VIEWPORT.scale,
  height: CHART_HEIGHT * OVERVIEW_VIEWPORT.scale,
};

const useStyles = createThemedStyles((colors) => ({
  layer: { position: 'absolute', left: 0, top: 0 },
  detail: { backgroundColor: colors.surfaceVariant },
}));

function FaceImage({ size, viewport }: { size: Size; viewport: Viewport }): ReactElement {
  const { scale, offsetX, offsetY } = viewport;
  return (
    <Svg width={size.width} height={size.height}>
      <G transform={`matrix(${scale} 0 0 ${scale} ${offsetX} ${offsetY})`}>
        <FaceDrawing />
      </G>
    </Svg>
  );
}

/**
 * A native SVG view is a bitmap, which blurs when it is scaled. So the visible part is drawn again
 * for `viewport` after each gesture, over a small overview that fills what a gesture uncovers.
 * The outer transform depends only on `liveViewport` and the inner one only on `viewport`: they
 * cancel at rest, and the face does not jump when the two threads update in different frames.
 */
export function ZoomLayer({
  canvas,
  viewport,
  liveViewport,
  children,
}: ZoomLayerProps): ReactElement {
  const styles = useStyles();
  const overviewStyle = useAnimatedStyle(() => ({
    transform: buildTransform(OVERVIEW_VIEWPORT, liveViewport.get(), OVERVIEW_SIZE),
  }));
  const detailStyle = { ...canvas, transform: buildTransform(viewport, OVERVIEW_VIEWPORT, canvas) };
  return (
    <Animated.View style={[styles.layer, OVERVIEW_SIZE, overviewStyle]}>
      <FaceImage size={OVERVIEW_SIZE} viewport={OVERVIEW_VIEWPORT} />
      <View style={[styles.layer, styles.detail, detailStyle]}>
        <FaceImage size={canvas} viewport={viewport} />
        {children}
      </View>
    </Animated.View>
  );
}
