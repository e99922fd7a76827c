import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layoutStyles } from '@/components/ui/layoutStyles';
import { BORDER_WIDTHS, SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';

const useStyles = createThemedStyles((colors) => ({
  footer: {
    backgroundColor: colors.surface,
    borderTopWidth: BORDER_WIDTHS.regular,
    borderTopColor: colors.outlineVariant,
  },
  content: { paddingTop: SPACING.md },
}));

/** Holds a modal's main action within reach of a thumb, above the home bar and the keyboard. */
export function ModalFooter({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[styles.footer, { paddingBottom: bottom }]}
    >
      <View style={[layoutStyles.formContent, styles.content]}>{children}</View>
    </KeyboardStickyView>
  );
}
