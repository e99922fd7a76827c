import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import {
  createHardShadow,
  FAB_CLEARANCE,
  MIN_TOUCH_SIZE,
  RADII,
  SPACING,
} from '@/constants/tokens';
import type { Message } from '@/contexts/FeedbackContext';
import { createThemedStyles } from '@/contexts/ThemeContext';

const VISIBLE_DURATION_MS = 7000;
const MAX_SNACKBAR_WIDTH = 520;

const useStyles = createThemedStyles((colors) => ({
  anchor: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  snackbar: {
    width: '100%',
    maxWidth: MAX_SNACKBAR_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: colors.text,
    boxShadow: createHardShadow(colors.shadow),
  },
  text: { flex: 1, paddingVertical: SPACING.sm },
  action: {
    maxWidth: '45%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
  actionLabel: { textDecorationLine: 'underline' },
}));

/** Sits above the floating button, a form's Save button and the keyboard. */
export function Snackbar({
  message,
  onClose,
}: {
  message: Message;
  onClose: () => void;
}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const { text, action } = message;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message.text);
    const timeoutId = setTimeout(onClose, VISIBLE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [message, onClose]);

  return (
    <KeyboardStickyView
      style={[styles.anchor, { bottom: insets.bottom + FAB_CLEARANCE - SPACING.sm }]}
    >
      <View role="alert" style={styles.snackbar}>
        <Text variant="secondaryStrong" color="background" style={styles.text}>
          {text}
        </Text>
        {action && (
          <Touchable
            aria-label={action.label}
            style={styles.action}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          >
            <Text variant="label" color="background" style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
        <IconButton
          icon="close"
          color="background"
          accessibilityLabel={t('common.dismissMessage')}
          onPress={onClose}
        />
      </View>
    </KeyboardStickyView>
  );
}
