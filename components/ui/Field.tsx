import { useEffect, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  AccessibilityInfo,
  Platform,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/tokens';

interface FieldProps {
  /** Omit it only when the control shows its own label. */
  label?: string;
  errorText?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
  children: ReactNode;
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: SPACING.xs },
  errorText: { flex: 1 },
});

/** A label above a control, and its error under it. */
export function Field({ label, errorText, style, ref, children }: FieldProps): ReactElement {
  useEffect(() => {
    // iOS has no live regions. The queue lets several fields report their errors in turn.
    if (errorText === undefined || Platform.OS !== 'ios') return;
    const announcement = label === undefined ? errorText : `${label}: ${errorText}`;
    AccessibilityInfo.announceForAccessibilityWithOptions(announcement, { queue: true });
  }, [label, errorText]);

  return (
    <View ref={ref} collapsable={false} style={[styles.field, style]}>
      {label !== undefined && (
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
      )}
      {children}
      {errorText !== undefined && (
        <View role="alert" aria-live="polite" style={styles.error}>
          <Icon name="alert-circle" size={18} color="error" />
          <Text variant="secondary" color="error" style={styles.errorText}>
            {errorText}
          </Text>
        </View>
      )}
    </View>
  );
}
