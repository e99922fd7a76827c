import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';

import { BORDER_WIDTHS, RADII, SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignSelf: 'stretch',
    height: SPACING.lg,
    borderWidth: BORDER_WIDTHS.regular,
    borderColor: colors.outline,
    borderRadius: RADII.chip,
    overflow: 'hidden',
  },
  bar: { height: SPACING.lg - 2 * BORDER_WIDTHS.regular },
}));

/** `progress` is from 0 to 1. Without it the bar is indeterminate. */
export function ProgressBar({
  accessibilityLabel,
  progress,
}: {
  accessibilityLabel: string;
  progress?: number;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <PaperProgressBar
        aria-label={accessibilityLabel}
        progress={progress}
        indeterminate={progress === undefined}
        style={styles.bar}
      />
    </View>
  );
}
