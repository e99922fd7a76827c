import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TONE_COLORS, type Tone } from '@/components/ui/tones';
import { BORDER_WIDTHS, RADII, SPACING } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderWidth: BORDER_WIDTHS.regular,
    borderRadius: RADII.chip,
  },
});

export function Chip({
  label,
  tone,
  icon,
}: {
  label: string;
  tone: Tone;
  icon?: IconName;
}): ReactElement {
  const { colors } = useTheme();
  const { content, background } = TONE_COLORS[tone];
  return (
    <View
      style={[styles.chip, { backgroundColor: colors[background], borderColor: colors[content] }]}
    >
      {icon && <Icon name={icon} size={14} color={content} />}
      <Text variant="chip" color={content}>
        {label}
      </Text>
    </View>
  );
}
