import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { CHART_COLORS } from '@/constants/faceMaps';
import { BORDER_WIDTHS } from '@/constants/tokens';

interface MarkBadgeProps {
  number: number;
  color: string;
  diameter: number;
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: BORDER_WIDTHS.regular,
    borderColor: CHART_COLORS.ink,
  },
  number: { color: CHART_COLORS.ink, letterSpacing: 0 },
});

/** A mark's number in a circle of its colour. */
export function MarkBadge({ number, color, diameter }: MarkBadgeProps): ReactElement {
  const fontSize = Math.round(diameter * (number < 100 ? 0.46 : 0.36));
  return (
    <View
      style={[
        styles.badge,
        { width: diameter, height: diameter, borderRadius: diameter / 2, backgroundColor: color },
      ]}
    >
      <Text
        variant="label"
        allowFontScaling={false}
        style={[styles.number, { fontSize, lineHeight: Math.round(fontSize * 1.3) }]}
      >
        {number}
      </Text>
    </View>
  );
}
