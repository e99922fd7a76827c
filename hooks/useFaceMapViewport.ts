import { useState } from 'react';

import { fitViewport, resizeViewport, revealPoint, type Viewport } from '@/lib/faceMaps/viewport';
import type { ChartPoint } from '@/lib/faceMaps/zones';
import type { Size } from '@/utils/geometry';

/** After a resize, the selected mark and its ring are at least this many dp inside the canvas. */
const RESIZE_MARGIN = 32;

/** The viewport between gestures. It follows the canvas size and keeps `selectedPoint` in view. */
export function useFaceMapViewport(
  canvas: Size,
  selectedPoint: ChartPoint | undefined,
): [Viewport, (viewport: Viewport) => void] {
  const [viewport, setViewport] = useState(() => fitViewport(canvas));
  const [previous, setPrevious] = useState({ canvas, selectedPoint });

  const isResized =
    canvas.width !== previous.canvas.width || canvas.height !== previous.canvas.height;
  const isPointChanged =
    selectedPoint?.x !== previous.selectedPoint?.x ||
    selectedPoint?.y !== previous.selectedPoint?.y;

  // Adjusted during render, so that no frame pairs the new canvas with the old viewport.
  if (isResized || isPointChanged) {
    const resizedViewport = resizeViewport(viewport, previous.canvas, canvas);
    // Without a resize there is no margin: a mark that is placed near an edge stays under the finger.
    const margin = isResized ? RESIZE_MARGIN : 0;
    setViewport(
      selectedPoint ? revealPoint(resizedViewport, selectedPoint, canvas, margin) : resizedViewport,
    );
    setPrevious({ canvas, selectedPoint });
  }
  return [viewport, setViewport];
}
