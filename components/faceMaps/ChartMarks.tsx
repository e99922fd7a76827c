import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { MarkBadge } from '@/components/faceMaps/MarkBadge';
import { CHART_COLORS } from '@/constants/faceMaps';
import type { MarkPosition } from '@/hooks/useFaceMapGestures';
import type { DraftMark } from '@/lib/faceMaps/drafts';
import { toCanvasPoint, type CanvasPoint, type Viewport } from '@/lib/faceMaps/viewport';

interface StaticMarkProps extends CanvasPoint {
  number: number;
  color: string;
}

interface SelectedMarkProps {
  mark: DraftMark;
  number: number;
  liveViewport: SharedValue<Viewport>;
  draggedMark: SharedValue<MarkPosition | null>;
}

const MARK_DIAMETER = 24;
const RING_DIAMETER = 38;

const styles = StyleSheet.create({
  mark: { position: 'absolute', width: MARK_DIAMETER },
  ring: {
    position: 'absolute',
    left: -RING_DIAMETER / 2,
    top: -RING_DIAMETER / 2,
    width: RING_DIAMETER,
    height: RING_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RING_DIAMETER / 2,
    borderWidth: 3,
    borderColor: CHART_COLORS.selection,
    backgroundColor: CHART_COLORS.selectionFill,
  },
});

/** Has no animated style of its own, so a gesture costs the same with any number of marks. */
export const StaticMark = memo(function StaticMark({
  x,
  y,
  number,
  color,
}: StaticMarkProps): ReactElement {
  return (
    <View
      testID={`chart-mark-${number}`}
      style={[styles.mark, { left: x - MARK_DIAMETER / 2, top: y - MARK_DIAMETER / 2 }]}
    >
      <MarkBadge number={number} color={color} diameter={MARK_DIAMETER} />
    </View>
  );
});

/** The only mark that a drag can move, since a drag selects its mark. */
export function SelectedMark({
  mark,
  number,
  liveViewport,
  draggedMark,
}: SelectedMarkProps): ReactElement {
  const { id, x, y } = mark;
  const positionStyle = useAnimatedStyle(() => {
    const dragged = draggedMark.get();
    const center = toCanvasPoint(dragged?.id === id ? dragged : { x, y }, liveViewport.get());
    return { transform: [{ translateX: center.x }, { translateY: center.y }] };
  });
  return (
    <Animated.View testID={`chart-mark-${number}`} style={[styles.ring, positionStyle]}>
      <MarkBadge number={number} color={mark.color} diameter={MARK_DIAMETER} />
    </Animated.View>
  );
}
