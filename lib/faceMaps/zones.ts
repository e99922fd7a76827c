import { CHART_HEIGHT, CHART_WIDTH } from '@/constants/faceMaps';
import ZONE_ANCHORS from '@/data/faceZones.json';

/** Left and right are the client's: `cheek-left` is on the right of the screen. */
export type FaceZone = keyof typeof ZONE_ANCHORS;

/** A position on the chart, from 0 to 1 on each axis. */
export interface ChartPoint {
  x: number;
  y: number;
}

/** From the top of the face to the bottom. */
export const FACE_ZONES: readonly FaceZone[] = [
  'forehead',
  'glabella',
  'temple-right',
  'temple-left',
  'periorbital-right',
  'periorbital-left',
  'nose',
  'cheek-right',
  'cheek-left',
  'nasolabial-right',
  'nasolabial-left',
  'lips',
  'jawline-right',
  'jawline-left',
  'chin',
  'neck',
  'decollete',
];

export function isFaceZone(zone: string): zone is FaceZone {
  return FACE_ZONES.some((knownZone) => knownZone === zone);
}

/** The distance in chart pixels from `point` to the nearest of `otherPoints`. */
function measureNearestDistance(point: ChartPoint, otherPoints: readonly ChartPoint[]): number {
  return Math.min(
    ...otherPoints.map((otherPoint) =>
      Math.hypot((otherPoint.x - point.x) * CHART_WIDTH, (otherPoint.y - point.y) * CHART_HEIGHT),
    ),
  );
}

/** The zone whose anchor is nearest to the position, measured in chart pixels. */
export function suggestZone(x: number, y: number): FaceZone {
  const measureDistance = (zone: FaceZone): number =>
    measureNearestDistance({ x, y }, ZONE_ANCHORS[zone]);
  return FACE_ZONES.reduce((nearestZone, zone) =>
    measureDistance(zone) < measureDistance(nearestZone) ? zone : nearestZone,
  );
}

/** The anchor of `zone` that is farthest from `marks`, for a mark that is added without a tap. */
export function findFreeAnchor(zone: FaceZone, marks: readonly ChartPoint[]): ChartPoint {
  return ZONE_ANCHORS[zone].reduce((bestAnchor, anchor) =>
    measureNearestDistance(anchor, marks) > measureNearestDistance(bestAnchor, marks)
      ? anchor
      : bestAnchor,
  );
}
