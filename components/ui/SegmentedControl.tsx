import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { BORDER_WIDTHS, MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

const useStyles = createThemedStyles((colors) => ({
  // The background shows through the gaps as dividers. Segments wrap before a word would break.
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: BORDER_WIDTHS.regular,
    backgroundColor: colors.outline,
    borderWidth: BORDER_WIDTHS.regular,
    borderColor: colors.outline,
    borderRadius: RADII.control,
    overflow: 'hidden',
  },
  segment: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary },
  label: { letterSpacing: 0.5 },
}));

export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="label"
              color={isSelected ? 'onPrimary' : 'primary'}
              isCentered
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
