import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorName } from '@/constants/palettes';
import { BORDER_WIDTHS, CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/tokens';
import { createThemedStyles, useTheme } from '@/contexts/ThemeContext';

type ButtonVariant = 'primary' | 'outlined' | 'plain' | 'destructive';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const VARIANT_COLORS: Record<ButtonVariant, { content: ColorName; shadow?: ColorName }> = {
  primary: { content: 'onPrimary', shadow: 'primaryShadow' },
  destructive: { content: 'onPrimary', shadow: 'errorOutline' },
  outlined: { content: 'primary' },
  plain: { content: 'primary' },
};

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
  regular: { minHeight: CONTROL_HEIGHT + SPACING.xs, paddingHorizontal: SPACING.lg },
  compact: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md },
  primary: { backgroundColor: colors.primary },
  destructive: { backgroundColor: colors.error },
  outlined: {
    backgroundColor: colors.surface,
    borderWidth: BORDER_WIDTHS.regular,
    borderColor: colors.outline,
  },
  plain: {},
  label: { flexShrink: 1 },
}));

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { content, shadow } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      shadowColor={shadow}
      style={[styles.button, styles[size], styles[variant], style]}
    >
      {isBusy && <ActivityIndicator size={18} color={colors[content]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={20} color={content} />}
      <Text
        variant={size === 'compact' ? 'label' : 'button'}
        color={content}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}
