import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { BORDER_WIDTHS, createHardShadow, RADII, SHADOW_OFFSET, SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';

/** `selected` is for the next or selected row. A screen has at most one `featured` card. */
type CardVariant = 'plain' | 'selected' | 'featured';

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: SPACING.md,
    backgroundColor: colors.surface,
    borderWidth: BORDER_WIDTHS.regular,
    borderRadius: RADII.card,
  },
  plain: { borderColor: colors.outlineVariant },
  selected: { borderColor: colors.outline, boxShadow: createHardShadow(colors.shadow) },
  featured: {
    borderWidth: BORDER_WIDTHS.heavy,
    borderColor: colors.outline,
    boxShadow: createHardShadow(colors.shadow),
    marginRight: SHADOW_OFFSET,
    marginBottom: SHADOW_OFFSET,
  },
}));

export function Card({
  variant = 'plain',
  style,
  ...viewProps
}: ViewProps & { variant?: CardVariant }): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, styles[variant], style]} />;
}

/** Must not contain another control: a screen reader treats it as one element. */
export function TouchableCard({
  variant = 'plain',
  style,
  ...touchableProps
}: TouchableProps & { variant?: CardVariant }): ReactElement {
  const styles = useStyles();
  return <Touchable {...touchableProps} style={[styles.card, styles[variant], style]} />;
}
