import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/tokens';

interface DialogProps {
  title: string;
  /** Called for the backdrop and Android's back button. Omit it while work cannot be interrupted. */
  onDismiss?: () => void;
  /** Buttons, with the dismissing one first. They stack when they do not fit side by side. */
  actions?: ReactNode;
  /** Removes the body's side padding, so that a calendar's days are 44 dp wide at 360 dp. */
  isFullWidth?: boolean;
  children: ReactNode;
}

const MAX_DIALOG_WIDTH = 440;

const styles = StyleSheet.create({
  container: { alignSelf: 'center', borderRadius: RADII.card },
  card: { flexShrink: 1, gap: SPACING.md, paddingVertical: SPACING.lg, paddingHorizontal: 0 },
  title: { paddingHorizontal: SPACING.lg },
  body: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  fullWidthBody: { paddingHorizontal: SPACING.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    justifyContent: 'flex-end',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
});

/**
 * Open while it is mounted. It renders in the nearest `Portal.Host`, which every root screen has,
 * so `children` cannot read a context that is provided inside the screen.
 */
export function Dialog({
  title,
  onDismiss,
  actions,
  isFullWidth,
  children,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  // Absolute values: on iOS, Paper splits this style between two views, which breaks percentages.
  const size = {
    width: Math.min(windowSize.width - 2 * SPACING.sm, MAX_DIALOG_WIDTH),
    maxHeight: windowSize.height - insets.top - insets.bottom - 2 * SPACING.sm,
  };
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <Modal
        visible
        dismissable={onDismiss !== undefined}
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.closeDialog')}
        contentContainerStyle={[styles.container, size]}
      >
        <Card variant="featured" role="dialog" aria-label={title} style={styles.card}>
          <Text variant="heading" role="heading" style={styles.title}>
            {title}
          </Text>
          <ScrollView
            contentContainerStyle={[styles.body, isFullWidth && styles.fullWidthBody]}
            alwaysBounceVertical={false}
          >
            {children}
          </ScrollView>
          {actions && <View style={styles.actions}>{actions}</View>}
        </Card>
      </Modal>
    </Portal>
  );
}
