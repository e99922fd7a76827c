import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { BORDER_WIDTHS, MIN_TOUCH_SIZE, SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';

interface ModalScreenProps {
  title?: string;
  /** Omit it while the screen cannot be left. */
  onClose?: () => void;
  headerAction?: ReactNode;
  /** The bottom safe-area inset is left to the content; `ModalFooter` applies it. */
  children: ReactNode;
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    backgroundColor: colors.surface,
    borderBottomWidth: BORDER_WIDTHS.heavy,
    borderBottomColor: colors.outline,
  },
  headerRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 60,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
  },
  closeSlot: { minWidth: SPACING.xs, minHeight: MIN_TOUCH_SIZE },
  title: { flex: 1 },
  content: { flex: 1 },
}));

/** The frame of a full-screen modal: a close button and a title over a heavy rule. */
export function ModalScreen({
  title,
  onClose,
  headerAction,
  children,
}: ModalScreenProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View style={styles.screen}>
      <View style={[styles.header, sideInsets, { paddingTop: insets.top }]}>
        <View style={styles.headerRow}>
          <View style={styles.closeSlot}>
            {onClose && (
              <IconButton icon="close" accessibilityLabel={t('common.close')} onPress={onClose} />
            )}
          </View>
          <View style={styles.title}>
            {title !== undefined && (
              <Text variant="heading" role="heading" maxFontSizeMultiplier={1.15}>
                {title}
              </Text>
            )}
          </View>
          {headerAction}
        </View>
      </View>
      <View style={[styles.content, sideInsets]}>{children}</View>
    </View>
  );
}
