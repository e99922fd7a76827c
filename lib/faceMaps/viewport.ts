import { CHART_HEIGHT, CHART_WIDTH } from '@/constants/faceMaps';
import type { ChartPoint } from '@/lib/faceMaps/zones';
import { clampNumber, type Size } from '@/utils/geometry';

// Every function here is a worklet, because gestures call them on the UI thread. A worklet
// captures its dependencies where it is defined, so each one follows the functions that it calls.

/** A position in dp from the top left corner of the canvas. */
export interface CanvasPoint {
  x: number;
  y: number;
}

/** Positions the chart on the canvas: `scale` is dp per chart pixel, the offsets are in dp. */
export interface Viewport {
  scale: number;
  offsetX: number;
  offsetY: number;
}

type Transform = [{ translateX: number }, { translateY: number }, { scale: number }];

export const MAX_SCALE = 4;

/** The scale at which the whole chart is visible. */
export function getFitScale(canvas: Size): number {
  'worklet';
  return Math.min(canvas.width / CHART_WIDTH, canvas.height / CHART_HEIGHT);
}

/** A chart that is smaller than the canvas is centred, with its shoulders on the bottom edge. */
function clampViewport({ scale, offsetX, offsetY }: Viewport, canvas: Size): Viewport {
  'worklet';
  const clampedScale = clampNumber(scale, getFitScale(canvas), MAX_SCALE);
  const freeWidth = canvas.width - CHART_WIDTH * clampedScale;
  const freeHeight = canvas.height - CHART_HEIGHT * clampedScale;
  return {
    scale: clampedScale,
    offsetX: freeWidth >= 0 ? freeWidth / 2 : clampNumber(offsetX, freeWidth, 0),
    offsetY: freeHeight >= 0 ? freeHeight : clampNumber(offsetY, freeHeight, 0),
  };
}

export function fitViewport(canvas: Size): Viewport {
  'worklet';
  return clampViewport({ scale: getFitScale(canvas), offsetX: 0, offsetY: 0 }, canvas);
}

export function toCanvasPoint(point: ChartPoint, viewport: Viewport): CanvasPoint {
  'worklet';
  return {
    x: viewport.offsetX + point.x * CHART_WIDTH * viewport.scale,
    y: viewport.offsetY + point.y * CHART_HEIGHT * viewport.scale,
  };
}

/** The result is outside 0 to 1 for a point beside the chart. */
export function toChartPoint(point: CanvasPoint, viewport: Viewport): ChartPoint {
  'worklet';
  return {
    x: (point.x - viewport.offsetX) / (CHART_WIDTH * viewport.scale),
    y: (point.y - viewport.offsetY) / (CHART_HEIGHT * viewport.scale),
  };
}

export function isOnChart({ x, y }: ChartPoint): boolean {
  'worklet';
  return x >= 0 && x <= 1 && y >= 0 && y <= 1;
}

/** The visible chart point that is nearest to `point`, which may be outside the canvas. */
export function toVisibleChartPoint(
  point: CanvasPoint,
  viewport: Viewport,
  canvas: Size,
): ChartPoint {
  'worklet';
  const { x, y } = toChartPoint(
    { x: clampNumber(point.x, 0, canvas.width), y: clampNumber(point.y, 0, canvas.height) },
    viewport,
  );
  return { x: clampNumber(x, 0, 1), y: clampNumber(y, 0, 1) };
}

export function panViewport(viewport: Viewport, distance: CanvasPoint, canvas: Size): Viewport {
  'worklet';
  const { scale, offsetX, offsetY } = viewport;
  return clampViewport(
    { scale, offsetX: offsetX + distance.x, offsetY: offsetY + distance.y },
    canvas,
  );
}

/** Multiplies the scale by `factor`, keeping the chart point under `focus` where the edges allow. */
export function zoomViewport(
  viewport: Viewport,
  factor: number,
  focus: CanvasPoint,
  canvas: Size,
): Viewport {
  'worklet';
  const scale = clampNumber(viewport.scale * factor, getFitScale(canvas), MAX_SCALE);
  const ratio = scale / viewport.scale;
  const offsetX = focus.x - (focus.x - viewport.offsetX) * ratio;
  const offsetY = focus.y - (focus.y - viewport.offsetY) * ratio;
  return clampViewport({ scale, offsetX, offsetY }, canvas);
}

/** Centres `point` on each axis where it is less than `margin` dp inside the canvas. */
export function revealPoint(
  viewport: Viewport,
  point: ChartPoint,
  canvas: Size,
  margin: number,
): Viewport {
  'worklet';
  const { x, y } = toCanvasPoint(point, viewport);
  const distance = {
    x: x < margin || x > canvas.width - margin ? canvas.width / 2 - x : 0,
    y: y < margin || y > canvas.height - margin ? canvas.height / 2 - y : 0,
  };
  return panViewport(viewport, distance, canvas);
}

/**
 * A change of height alone comes from the keyboard or the chooser: the scale is kept, so that the
 * face is cropped and does not shrink. A change of width is a rotation, which fits the chart again.
 */
export function resizeViewport(viewport: Viewport, previousCanvas: Size, canvas: Size): Viewport {
  'worklet';
  return canvas.width === previousCanvas.width
    ? clampViewport(viewport, canvas)
    : fitViewport(canvas);
}

/** The mark nearest to `point` within `radius` dp. Of two at one position, the later is on top. */
export function findMarkAt<Mark extends ChartPoint>(
  marks: readonly Mark[],
  point: CanvasPoint,
  viewport: Viewport,
  radius: number,
): Mark | null {
  'worklet';
  let nearestMark: Mark | null = null;
  let nearestDistance = radius;
  for (const mark of marks) {
    const { x, y } = toCanvasPoint(mark, viewport);
    const distance = Math.hypot(x - point.x, y - point.y);
    if (distance <= nearestDistance) {
      nearestMark = mark;
      nearestDistance = distance;
    }
  }
  return nearestMark;
}

/**
 * The style transform that makes a view which is drawn for `source` appear as `target`. `view` is
 * its size, needed because a view scales around its centre.
 */
export function buildTransform(source: Viewport, target: Viewport, view: Size): Transform {
  'worklet';
  const scale = target.scale / source.scale;
  return [
    { translateX: target.offsetX - scale * source.offsetX + ((scale - 1) * view.width) / 2 },
    { translateY: target.offsetY - scale * source.offsetY + ((scale - 1) * view.height) / 2 },
    { scale },
  ];
}
