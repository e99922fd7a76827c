import { useEffect } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MIN_TOUCH_SIZE } from '@/constants/tokens';
import {
  findMarkAt,
  isOnChart,
  panViewport,
  toCanvasPoint,
  toChartPoint,
  toVisibleChartPoint,
  zoomViewport,
  type Viewport,
} from '@/lib/faceMaps/viewport';
import type { ChartPoint } from '@/lib/faceMaps/zones';
import type { Size } from '@/utils/geometry';

export type MarkPosition = ChartPoint & { id: number };

export interface ChartHandlers {
  onAddMark: (point: ChartPoint) => void;
  onSelectMark: (markId: number | null) => void;
  onMoveMark: (markId: number, point: ChartPoint) => void;
}

interface GestureOptions extends ChartHandlers {
  canvas: Size;
  viewport: Viewport;
  marks: readonly MarkPosition[];
  /** When false, a drag that starts on a mark pans the chart. */
  canMoveMarks: boolean;
  onViewportChange: (viewport: Viewport) => void;
}

interface ChartGestures {
  gesture: ComposedGesture;
  /** Follows the fingers on the UI thread, and equals `viewport` between gestures. */
  liveViewport: SharedValue<Viewport>;
  /** The position of the mark that is being dragged, until `marks` contains it. */
  draggedMark: SharedValue<MarkPosition | null>;
}

const HIT_RADIUS = MIN_TOUCH_SIZE / 2;
/** The distance in dp at which a touch stops being a tap and becomes a drag. */
const DRAG_THRESHOLD = 8;
/** Longer than the default of 500 ms, so that a slow, careful press still places a mark. */
const MAX_TAP_DURATION_MS = 3000;

/** Tap, drag, pan and pinch. They run on the UI thread, and React renders only when one ends. */
export function useFaceMapGestures({
  canvas,
  viewport,
  marks,
  canMoveMarks,
  onAddMark,
  onSelectMark,
  onMoveMark,
  onViewportChange,
}: GestureOptions): ChartGestures {
  const liveViewport = useSharedValue(viewport);
  const draggedMark = useSharedValue<MarkPosition | null>(null);
  /** The touched mark, and the distance from the finger to its centre. */
  const dragTarget = useSharedValue<{ markId: number; offsetX: number; offsetY: number } | null>(
    null,
  );
  const isPanning = useSharedValue(false);
  // Worklets copy what they capture to the UI thread, so they capture no notes or products.
  const positions = marks.map(({ id, x, y }) => ({ id, x, y }));

  useEffect(() => {
    // A pinch can end while one finger still pans; the pan reports the final viewport.
    if (!isPanning.get()) liveViewport.set(viewport);
  }, [viewport, liveViewport, isPanning]);

  useEffect(() => draggedMark.set(null), [marks, draggedMark]);

  const tap = Gesture.Tap()
    .withTestId('face-chart-tap')
    .maxDistance(DRAG_THRESHOLD)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onTouchesDown((event, stateManager) => {
      'worklet';
      if (event.numberOfTouches > 1) stateManager.fail();
    })
    .onEnd((event, isSuccessful) => {
      'worklet';
      if (!isSuccessful) return;
      const mark = findMarkAt(positions, event, liveViewport.get(), HIT_RADIUS);
      const point = toChartPoint(event, liveViewport.get());
      if (mark) scheduleOnRN(onSelectMark, mark.id);
      else if (isOnChart(point)) scheduleOnRN(onAddMark, point);
      else scheduleOnRN(onSelectMark, null);
    });

  const pan = Gesture.Pan()
    .withTestId('face-chart-pan')
    .minDistance(DRAG_THRESHOLD)
    .averageTouches(true)
    // The hit test belongs here: by `onStart` the finger has left the point that it touched.
    .onBegin((event) => {
      'worklet';
      const mark = canMoveMarks
        ? findMarkAt(positions, event, liveViewport.get(), HIT_RADIUS)
        : null;
      if (!mark) return dragTarget.set(null);
      const center = toCanvasPoint(mark, liveViewport.get());
      dragTarget.set({ markId: mark.id, offsetX: center.x - event.x, offsetY: center.y - event.y });
    })
    // A second finger turns a drag into a pinch, and the mark returns to its position.
    .onTouchesDown((event) => {
      'worklet';
      if (event.numberOfTouches === 1) return;
      dragTarget.set(null);
      draggedMark.set(null);
    })
    .onStart(() => {
      'worklet';
      isPanning.set(true);
      const target = dragTarget.get();
      if (target) scheduleOnRN(onSelectMark, target.markId);
    })
    .onChange((event) => {
      'worklet';
      const target = dragTarget.get();
      if (target) {
        const center = { x: event.x + target.offsetX, y: event.y + target.offsetY };
        const { x, y } = toVisibleChartPoint(center, liveViewport.get(), canvas);
        draggedMark.set({ id: target.markId, x, y });
      } else {
        liveViewport.set(
          panViewport(liveViewport.get(), { x: event.changeX, y: event.changeY }, canvas),
        );
      }
    })
    .onEnd((_event, isSuccessful) => {
      'worklet';
      isPanning.set(false);
      scheduleOnRN(onViewportChange, liveViewport.get());
      const mark = dragTarget.get() && draggedMark.get();
      if (mark && isSuccessful) scheduleOnRN(onMoveMark, mark.id, { x: mark.x, y: mark.y });
      else draggedMark.set(null);
    });

  const pinch = Gesture.Pinch()
    .withTestId('face-chart-pinch')
    .onChange((event) => {
      'worklet';
      const focus = { x: event.focalX, y: event.focalY };
      liveViewport.set(zoomViewport(liveViewport.get(), event.scaleChange, focus, canvas));
    })
    .onEnd(() => {
      'worklet';
      scheduleOnRN(onViewportChange, liveViewport.get());
    });

  return {
    gesture: Gesture.Race(tap, Gesture.Simultaneous(pan, pinch)),
    liveViewport,
    draggedMark,
  };
}
