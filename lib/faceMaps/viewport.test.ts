import fc from 'fast-check';

import { CHART_HEIGHT, CHART_WIDTH } from '@/constants/faceMaps';
import {
  buildTransform,
  findMarkAt,
  fitViewport,
  getFitScale,
  isOnChart,
  MAX_SCALE,
  panViewport,
  resizeViewport,
  revealPoint,
  toCanvasPoint,
  toChartPoint,
  toVisibleChartPoint,
  zoomViewport,
} from '@/lib/faceMaps/viewport';

const TOLERANCE = 1e-6;
const PHONE_CANVAS = { width: 360, height: 480 };

const fraction = fc.double({ min: 0, max: 1, noNaN: true });
const chartPoints = fc.record({ x: fraction, y: fraction });
const distances = fc.record({
  x: fc.integer({ min: -3000, max: 3000 }),
  y: fc.integer({ min: -3000, max: 3000 }),
});
const canvases = fc.record({
  width: fc.integer({ min: 200, max: 1400 }),
  height: fc.integer({ min: 90, max: 1400 }),
});
const zoomFactors = fc.double({ min: 0.1, max: 20, noNaN: true });

/** A canvas, a viewport that a zoom and a pan can reach on it, and a finger on the canvas. */
const scenes = fc
  .tuple(canvases, zoomFactors, distances, chartPoints)
  .map(([canvas, factor, distance, position]) => {
    const finger = { x: position.x * canvas.width, y: position.y * canvas.height };
    const viewport = panViewport(
      zoomViewport(fitViewport(canvas), factor, finger, canvas),
      distance,
      canvas,
    );
    return { canvas, viewport, finger };
  });

function assertProperty(property) {
  fc.assert(property, { seed: 3, numRuns: 300 });
}

function expectSamePoint(actual, expected) {
  expect(actual.x).toBeCloseTo(expected.x, 5);
  expect(actual.y).toBeCloseTo(expected.y, 5);
}

function expectInsideCanvas({ x, y }, { width, height }) {
  expect(Math.min(x, y, width - x, height - y)).toBeGreaterThanOrEqual(-TOLERANCE);
}

describe('mapping between the canvas and the chart', () => {
  test('a mark is drawn under the finger that placed it', () => {
    assertProperty(
      fc.property(scenes, ({ viewport, finger }) => {
        expectSamePoint(toCanvasPoint(toChartPoint(finger, viewport), viewport), finger);
      }),
    );
  });

  test('the fitted chart is centred, with its shoulders on the bottom edge', () => {
    assertProperty(
      fc.property(canvases, (canvas) => {
        const bottomCenter = toCanvasPoint({ x: 0.5, y: 1 }, fitViewport(canvas));
        expectSamePoint(bottomCenter, { x: canvas.width / 2, y: canvas.height });
      }),
    );
  });

  test('the fitted chart shows every point', () => {
    assertProperty(
      fc.property(canvases, chartPoints, (canvas, point) => {
        expectInsideCanvas(toCanvasPoint(point, fitViewport(canvas)), canvas);
      }),
    );
  });

  test('a point in the margin beside the chart is not on the chart', () => {
    const viewport = fitViewport({ width: 1000, height: 400 });
    expect(isOnChart(toChartPoint({ x: 100, y: 200 }, viewport))).toBe(false);
  });

  test('a mark that is dragged anywhere stays on the visible part of the chart', () => {
    assertProperty(
      fc.property(scenes, distances, ({ canvas, viewport }, finger) => {
        const point = toVisibleChartPoint(finger, viewport, canvas);
        expect(isOnChart(point)).toBe(true);
        expectInsideCanvas(toCanvasPoint(point, viewport), canvas);
      }),
    );
  });
});

describe('zoom and pan', () => {
  test('the scale stays between the fitted scale and MAX_SCALE', () => {
    assertProperty(
      fc.property(scenes, ({ canvas, viewport }) => {
        expect(viewport.scale).toBeGreaterThanOrEqual(getFitScale(canvas));
        expect(viewport.scale).toBeLessThanOrEqual(MAX_SCALE);
      }),
    );
  });

  test('zooming in keeps the chart point under the focus', () => {
    const factors = fc.double({ min: 1, max: 20, noNaN: true });
    assertProperty(
      fc.property(chartPoints, factors, (point, factor) => {
        const viewport = fitViewport(PHONE_CANVAS);
        const focus = toCanvasPoint(point, viewport);
        expectSamePoint(
          toCanvasPoint(point, zoomViewport(viewport, factor, focus, PHONE_CANVAS)),
          focus,
        );
      }),
    );
  });

  test('zooming far out returns to the fitted viewport', () => {
    assertProperty(
      fc.property(scenes, ({ canvas, viewport, finger }) => {
        const { offsetX, offsetY } = fitViewport(canvas);
        const topLeft = toCanvasPoint(
          { x: 0, y: 0 },
          zoomViewport(viewport, 0.001, finger, canvas),
        );
        expectSamePoint(topLeft, { x: offsetX, y: offsetY });
      }),
    );
  });

  test('panning stops at the edges of the chart', () => {
    const viewport = panViewport(
      { scale: 2, offsetX: -100, offsetY: -100 },
      { x: 5000, y: -5000 },
      PHONE_CANVAS,
    );
    expect(viewport).toEqual({
      scale: 2,
      offsetX: 0,
      offsetY: PHONE_CANVAS.height - 2 * CHART_HEIGHT,
    });
  });

  test('a transformed view shows each point where the target viewport has it', () => {
    assertProperty(
      fc.property(
        scenes,
        scenes,
        chartPoints,
        ({ canvas, viewport: source }, { viewport: target }, point) => {
          const [{ translateX }, { translateY }, { scale }] = buildTransform(
            source,
            target,
            canvas,
          );
          const drawn = toCanvasPoint(point, source);
          const shown = {
            x: canvas.width / 2 + scale * (drawn.x - canvas.width / 2) + translateX,
            y: canvas.height / 2 + scale * (drawn.y - canvas.height / 2) + translateY,
          };
          expectSamePoint(shown, toCanvasPoint(point, target));
        },
      ),
    );
  });
});

describe('resizing', () => {
  test('a revealed point is visible after any resize', () => {
    assertProperty(
      fc.property(
        scenes,
        fc.integer({ min: 90, max: 1400 }),
        chartPoints,
        ({ canvas, viewport }, height, point) => {
          const resizedCanvas = { width: canvas.width, height };
          const resizedViewport = resizeViewport(viewport, canvas, resizedCanvas);
          expectInsideCanvas(
            toCanvasPoint(point, revealPoint(resizedViewport, point, resizedCanvas, 32)),
            resizedCanvas,
          );
        },
      ),
    );
  });

  test('revealing a visible point does not move the chart', () => {
    const viewport = { scale: 2, offsetX: -100, offsetY: -100 };
    const point = toChartPoint({ x: 50, y: 50 }, viewport);
    expect(revealPoint(viewport, point, PHONE_CANVAS, 32)).toEqual(viewport);
  });

  test('a keyboard crops the chart without shrinking it', () => {
    const viewport = resizeViewport(fitViewport(PHONE_CANVAS), PHONE_CANVAS, {
      width: 360,
      height: 140,
    });
    expect(viewport.scale).toBe(360 / CHART_WIDTH);
  });

  test('a rotation fits the chart again', () => {
    const canvas = { width: 440, height: 300 };
    expect(
      resizeViewport({ scale: 2, offsetX: -100, offsetY: -100 }, PHONE_CANVAS, canvas),
    ).toEqual(fitViewport(canvas));
  });
});

describe('findMarkAt', () => {
  const viewport = { scale: 1, offsetX: 0, offsetY: 0 };
  const leftMark = { x: 300 / CHART_WIDTH, y: 0.5 };
  const rightMark = { x: 320 / CHART_WIDTH, y: 0.5 };

  test('returns the nearest of two marks within the radius', () => {
    expect(findMarkAt([leftMark, rightMark], { x: 305, y: 400 }, viewport, 22)).toBe(leftMark);
  });

  test('returns null beyond the radius', () => {
    expect(findMarkAt([leftMark], { x: 300, y: 423 }, viewport, 22)).toBeNull();
  });

  test('returns the upper of two marks at one position', () => {
    const upperMark = { ...leftMark };
    expect(findMarkAt([leftMark, upperMark], { x: 300, y: 400 }, viewport, 22)).toBe(upperMark);
  });
});
