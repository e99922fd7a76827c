/** The chart in chart pixels. Stored marks depend on these proportions, so they never change. */
export const CHART_WIDTH = 600;
export const CHART_HEIGHT = 800;

/** The same in every theme, so that a mark always has the same background. */
export const CHART_COLORS = {
  ink: '#101828',
  skin: '#FFFFFF',
  hair: '#CFE4FF',
  lips: '#FFD9E2',
  contour: '#9DB4D6',
  selection: '#0056CC',
  selectionFill: '#FFFFFFB3',
} as const;

export const MARK_COLORS = [
  '#FF9500',
  '#00C7FF',
  '#34C759',
  '#FF6FA5',
  '#A5A4FF',
  '#FFD60A',
] as const;

/** Translation keys under `faceMaps.color`. */
export const MARK_COLOR_NAMES = {
  '#FF9500': 'orange',
  '#00C7FF': 'blue',
  '#34C759': 'green',
  '#FF6FA5': 'pink',
  '#A5A4FF': 'violet',
  '#FFD60A': 'yellow',
} as const satisfies Record<(typeof MARK_COLORS)[number], string>;

export const MAX_MARKS_PER_MAP = 200;
