import {
  BORDER_WIDTHS,
  CONTROL_HEIGHT,
  createHardShadow,
  RADII,
  SPACING,
} from '@/constants/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';

/** The outlined box that text inputs and selects share. */
export const useInputStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.surface,
    borderWidth: BORDER_WIDTHS.regular,
    borderColor: colors.outline,
    borderRadius: RADII.control,
  },
  focused: { borderColor: colors.primary, boxShadow: createHardShadow(colors.primaryShadow) },
  invalid: { borderColor: colors.errorOutline },
  locked: { borderColor: colors.outlineVariant },
}));
