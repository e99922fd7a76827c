import { StyleSheet } from 'react-native';

import { MAX_FORM_WIDTH, SPACING } from '@/constants/tokens';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  /** The padding and spacing of a screen's content. */
  screenContent: { padding: SPACING.lg, paddingTop: SPACING.md, gap: SPACING.md },
  /** A centred column for forms and other modals. */
  formContent: {
    width: '100%',
    maxWidth: MAX_FORM_WIDTH,
    alignSelf: 'center',
    padding: SPACING.lg,
    gap: SPACING.md,
  },
  stack: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  /** Side-by-side columns; give each `fill`. */
  columns: { flexDirection: 'row', gap: SPACING.md },
});
