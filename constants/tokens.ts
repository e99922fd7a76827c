import type { TextStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;
export const RADII = { chip: 2, control: 4, card: 8 } as const;
export const BORDER_WIDTHS = { regular: 2, heavy: 4 } as const;

export const SHADOW_OFFSET = 4;
export const PRESS_DURATION_MS = 150;
export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;
export const FAB_SIZE = 60;
/** Bottom padding that lets the last row of a list scroll clear of the floating button. */
export const FAB_CLEARANCE = FAB_SIZE + SPACING.xxl + SPACING.sm;
/** As `FAB_CLEARANCE`, and also clear of a snackbar. */
export const SNACKBAR_CLEARANCE = FAB_CLEARANCE + SPACING.xxxl;

/** Window width from which the app shows the rail and two panes. */
export const WIDE_LAYOUT_MIN_WIDTH = 840;
export const MAX_FORM_WIDTH = 640;

/** One family per weight: Android ignores `fontWeight` on fonts that are loaded at run time. */
export const FONT_FAMILIES = {
  regular: 'Onest_400Regular',
  semiBold: 'Onest_600SemiBold',
  extraBold: 'Onest_800ExtraBold',
} as const;

const { regular, semiBold, extraBold } = FONT_FAMILIES;
const UPPERCASE = { fontFamily: extraBold, textTransform: 'uppercase' } as const;

export const TEXT_STYLES = {
  figure: { fontFamily: extraBold, fontSize: 48, lineHeight: 56 },
  title: { ...UPPERCASE, fontSize: 28, lineHeight: 34, letterSpacing: 0.5 },
  heading: { ...UPPERCASE, fontSize: 18, lineHeight: 24, letterSpacing: 0.5 },
  name: { fontFamily: extraBold, fontSize: 24, lineHeight: 30 },
  value: { fontFamily: extraBold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: semiBold, fontSize: 16, lineHeight: 22 },
  bodyHeavy: { fontFamily: extraBold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  secondaryStrong: { fontFamily: semiBold, fontSize: 14, lineHeight: 20 },
  secondaryHeavy: { fontFamily: extraBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  button: { ...UPPERCASE, fontSize: 14, lineHeight: 20, letterSpacing: 1 },
  label: { ...UPPERCASE, fontSize: 12, lineHeight: 16, letterSpacing: 0.75 },
  chip: { ...UPPERCASE, fontSize: 11, lineHeight: 14, letterSpacing: 0.5 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

export function createHardShadow(color: string): string {
  return `${SHADOW_OFFSET}px ${SHADOW_OFFSET}px 0px ${color}`;
}
