import fc from 'fast-check';

import { clampZoom, fitIntoFrame, MAX_SCALE, scaleAroundPoint } from '@/lib/photos/photoZoom';

const FRAME = { width: 300, height: 600 };
const NO_ZOOM = { scale: 1, x: 0, y: 0 };

test.each([
  [3 / 4, { width: 300, height: 400 }],
  [1 / 4, { width: 150, height: 600 }],
])('a photo with the aspect ratio %d fits inside the frame', (aspectRatio, expectedSize) => {
  expect(fitIntoFrame(FRAME, aspectRatio)).toEqual(expectedSize);
});

test('the part of the photo under the fingers stays under them', () => {
  const scale = fc.double({ min: 1, max: MAX_SCALE, noNaN: true });
  const coordinate = fc.integer({ min: -500, max: 500 });
  const point = { x: coordinate, y: coordinate };
  fc.assert(
    fc.property(fc.record({ scale, ...point }), scale, fc.record(point), (zoom, next, focus) => {
      const nextZoom = scaleAroundPoint(zoom, next, focus);
      for (const axis of ['x', 'y']) {
        const photoCoordinate = (focus[axis] - zoom[axis]) / zoom.scale;
        expect(photoCoordinate * nextZoom.scale + nextZoom[axis]).toBeCloseTo(focus[axis]);
      }
    }),
    { seed: 1 },
  );
});

test.each([
  [0.5, 1],
  [100, MAX_SCALE],
])('a requested scale of %d is limited to %d', (requestedScale, expectedScale) => {
  expect(scaleAroundPoint(NO_ZOOM, requestedScale, { x: 0, y: 0 }).scale).toBe(expectedScale);
});

test('panning stops at the edges of the photo', () => {
  const zoom = clampZoom({ scale: 2, x: 900, y: -900 }, { width: 300, height: 400 }, FRAME);

  expect(zoom).toEqual({ scale: 2, x: 150, y: -100 });
});

test('a photo stays centred along an axis on which it fits', () => {
  const zoom = clampZoom({ scale: 1.25, x: 20, y: 80 }, { width: 300, height: 400 }, FRAME);

  expect(zoom).toEqual({ scale: 1.25, x: 20, y: 0 });
});
