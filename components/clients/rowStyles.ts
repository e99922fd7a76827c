import { BORDER_WIDTHS, RADII, SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';

const TILE_SIZE = 44;

/** Shared by the rows of the client lists and of a client's history. */
export const useRowStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  spaced: { marginBottom: SPACING.sm },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceVariant,
  },
  // The chip wraps under the texts before any of them is cut.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  texts: { flexShrink: 1 },
  /** A row with a `footer` about one of the client's visits. */
  sections: { gap: SPACING.sm },
  footer: {
    paddingTop: SPACING.sm,
    borderTopWidth: BORDER_WIDTHS.regular,
    borderTopColor: colors.surfaceVariant,
  },
}));
