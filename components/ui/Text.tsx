import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import type { ColorName } from '@/constants/palettes';
import { TEXT_STYLES, type TextVariant } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Digits of equal width, for times and columns of money. */
  isTabular?: boolean;
  isCentered?: boolean;
  children: ReactNode;
}

const variantStyles = StyleSheet.create(TEXT_STYLES);
const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});

export function Text({
  variant = 'body',
  color = 'text',
  isTabular,
  isCentered,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <PaperText
      {...textProps}
      style={[
        variantStyles[variant],
        { color: colors[color] },
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}
