import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { FAB_SIZE, RADII, SHADOW_OFFSET, SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';

const useStyles = createThemedStyles((colors) => ({
  fab: {
    position: 'absolute',
    right: SPACING.lg + SHADOW_OFFSET,
    bottom: SPACING.lg + SHADOW_OFFSET,
    width: FAB_SIZE,
    height: FAB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    backgroundColor: colors.primary,
  },
}));

/** The floating "+" button. Give the list under it a bottom padding of `FAB_CLEARANCE`. */
export function Fab({
  accessibilityLabel,
  onPress,
}: {
  accessibilityLabel: string;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      shadowColor="primaryShadow"
      style={styles.fab}
    >
      <Icon name="plus" size={32} color="onPrimary" />
    </Touchable>
  );
}
