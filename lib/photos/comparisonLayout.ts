import { SPACING } from '@/constants/tokens';
import { fitIntoFrame } from '@/lib/photos/photoZoom';
import type { Size } from '@/utils/geometry';

export const COMPARISON_LAYOUTS = ['sideBySide', 'slider'] as const;
export type ComparisonLayout = (typeof COMPARISON_LAYOUTS)[number];

export const PANE_GAP = SPACING.xs;
/** Photos are easier to compare in a row, so stacking has to enlarge them by this factor. */
const MIN_STACKING_GAIN = 1.3;

interface FrameArrangement {
  /** The size of one photo. */
  frame: Size;
  /** The first photo is above the second instead of beside it. */
  isStacked: boolean;
}

export function arrangeFrames(
  layout: ComparisonLayout,
  aspectRatio: number,
  area: Size,
): FrameArrangement {
  if (layout === 'slider') return { frame: fitIntoFrame(area, aspectRatio), isStacked: false };
  const rowFrame = fitIntoFrame({ ...area, width: (area.width - PANE_GAP) / 2 }, aspectRatio);
  const stackFrame = fitIntoFrame({ ...area, height: (area.height - PANE_GAP) / 2 }, aspectRatio);
  const isStacked = stackFrame.width > rowFrame.width * MIN_STACKING_GAIN;
  return { frame: isStacked ? stackFrame : rowFrame, isStacked };
}
