import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Touchable } from '@/components/ui/Touchable';
import { CHART_COLORS, MARK_COLOR_NAMES, MARK_COLORS } from '@/constants/faceMaps';
import { BORDER_WIDTHS, MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  swatch: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: BORDER_WIDTHS.regular,
    borderColor: CHART_COLORS.ink,
    borderRadius: RADII.control,
  },
});

export function ColorSwatches({
  value,
  onChange,
}: {
  value: string;
  onChange: (color: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const selectedStyle = { borderWidth: BORDER_WIDTHS.heavy, borderColor: colors.text };
  return (
    <View role="radiogroup" aria-label={t('faceMaps.colorLabel')} style={styles.row}>
      {MARK_COLORS.map((color) => (
        <Touchable
          key={color}
          role="radio"
          aria-label={t(`faceMaps.color.${MARK_COLOR_NAMES[color]}`)}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={[styles.swatch, { backgroundColor: color }, color === value && selectedStyle]}
        >
          {color === value && (
            // Drawn in ink, since `Icon` takes theme colours and a swatch is the same in every theme.
            <Svg width={20} height={20}>
              <Path d="M3 11l5 5L17 5" fill="none" stroke={CHART_COLORS.ink} strokeWidth={2.5} />
            </Svg>
          )}
        </Touchable>
      ))}
    </View>
  );
}
