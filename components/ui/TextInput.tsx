import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  View,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { useInputStyles } from '@/components/ui/inputStyles';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_SIZE, SPACING, TEXT_STYLES } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';

export type TextInputHandle = NativeTextInput;

export interface TextInputProps extends Omit<NativeTextInputProps, 'style' | 'accessibilityLabel'> {
  accessibilityLabel: string;
  isInvalid?: boolean;
  leadingIcon?: IconName;
  /** A unit or currency symbol after the text. */
  suffix?: string;
  /** A 44 dp control at the trailing edge. */
  trailing?: ReactNode;
  ref?: Ref<TextInputHandle>;
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    // The box around the input shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 72, paddingVertical: SPACING.md, textAlignVertical: 'top' },
  trailing: { marginRight: -SPACING.md },
});

export function TextInput({
  accessibilityLabel,
  isInvalid,
  leadingIcon,
  suffix,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextInputProps): ReactElement {
  const inputStyles = useInputStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[inputStyles.box, isFocused && inputStyles.focused, isInvalid && inputStyles.invalid]}
    >
      {leadingIcon && <Icon name={leadingIcon} color="textSecondary" />}
      <NativeTextInput
        aria-label={accessibilityLabel}
        // The fields describe clients, so the user's own autofill data never applies.
        autoComplete="off"
        cursorColor={colors.primary}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, { color: colors.text }, inputProps.multiline && styles.multiline]}
      />
      {suffix !== undefined && <Text color="textSecondary">{suffix}</Text>}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}
