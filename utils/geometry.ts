/** In dp. */
export interface Size {
  width: number;
  height: number;
}

/** A worklet, so that gestures can call it on the UI thread. */
export function clampNumber(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}
