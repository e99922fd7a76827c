import { clampNumber, type Size } from '@/utils/geometry';

/** Relative to the centre of the frame. */
export interface Point {
  x: number;
  y: number;
}

/** The photo is scaled about the centre of its frame, then translated by `x` and `y`. */
export interface Zoom extends Point {
  scale: number;
}

export const MAX_SCALE = 6;

/** The largest size of `aspectRatio`, which is width over height, that fits inside `frame`. */
export function fitIntoFrame(frame: Size, aspectRatio: number): Size {
  const width = Math.min(frame.width, frame.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** Keeps the photo centred along an axis on which it fits, and free of gaps on the others. */
export function clampZoom(zoom: Zoom, photoSize: Size, frame: Size): Zoom {
  'worklet';
  const maxX = Math.max(0, (photoSize.width * zoom.scale - frame.width) / 2);
  const maxY = Math.max(0, (photoSize.height * zoom.scale - frame.height) / 2);
  return {
    scale: zoom.scale,
    x: clampNumber(zoom.x, -maxX, maxX),
    y: clampNumber(zoom.y, -maxY, maxY),
  };
}

/** Changes the scale while the part of the photo at `focalPoint` stays there. */
export function scaleAroundPoint(zoom: Zoom, requestedScale: number, focalPoint: Point): Zoom {
  'worklet';
  const scale = clampNumber(requestedScale, 1, MAX_SCALE);
  const ratio = scale / zoom.scale;
  return {
    scale,
    x: focalPoint.x - (focalPoint.x - zoom.x) * ratio,
    y: focalPoint.y - (focalPoint.y - zoom.y) * ratio,
  };
}
