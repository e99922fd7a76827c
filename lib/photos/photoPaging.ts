import { clampNumber } from '@/utils/geometry';

/** A release continues for this long at its velocity, so that a short flick changes the page. */
const FLING_DURATION_S = 0.2;
/** The fraction of a page's width beyond which a swipe changes the page. */
const PAGE_CHANGE_THRESHOLD = 0.35;

interface SwipeRelease {
  pageIndex: number;
  pageCount: number;
  /** The fractional page index at the release. */
  position: number;
  /** Pages per second, positive towards later pages. */
  velocity: number;
}

/** The page on which a swipe settles: the current one or its neighbour. Runs on the UI thread. */
export function getSettledPageIndex(release: SwipeRelease): number {
  'worklet';
  const { pageIndex, pageCount, position, velocity } = release;
  const distance = position + velocity * FLING_DURATION_S - pageIndex;
  if (Math.abs(distance) < PAGE_CHANGE_THRESHOLD) return pageIndex;
  return clampNumber(pageIndex + Math.sign(distance), 0, pageCount - 1);
}
