import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Line } from 'react-native-svg';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { BORDER_WIDTHS, MIN_TOUCH_SIZE, SPACING } from '@/constants/tokens';
import { useFormats } from '@/contexts/LocaleContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { FreeGap } from '@/lib/schedule/agenda';
import type { LocalDateTime } from '@/utils/localDate';

interface FreeGapRowProps extends FreeGap {
  onBook: (startAt: LocalDateTime) => void;
}

const RULE_WIDTH = BORDER_WIDTHS.regular;

const styles = StyleSheet.create({
  // The target extends over the spacing between rows, which keeps the line compact.
  row: { minHeight: MIN_TOUCH_SIZE, marginVertical: -SPACING.md, paddingHorizontal: SPACING.xs },
});

export const FreeGapRow = memo(function FreeGapRow({
  startAt,
  endAt,
  onBook,
}: FreeGapRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormats();
  const { colors } = useTheme();
  const from = formatTime(startAt);
  const label =
    endAt === null
      ? t('schedule.freeFrom', { from })
      : t('schedule.freeGap', { from, to: formatTime(endAt) });
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={t('schedule.bookGapHint')}
      onPress={() => onBook(startAt)}
      style={[layoutStyles.row, styles.row]}
    >
      <Icon name="plus" size={20} />
      <Text variant="secondary" color="textSecondary">
        {label}
      </Text>
      {/* SVG, because a dashed border on a single side is not drawn alike on both platforms. */}
      <View style={layoutStyles.fill}>
        <Svg width="100%" height={RULE_WIDTH}>
          <Line
            x1={0}
            x2="100%"
            y1={RULE_WIDTH / 2}
            y2={RULE_WIDTH / 2}
            stroke={colors.outlineVariant}
            strokeWidth={RULE_WIDTH}
            strokeDasharray={[6, 4]}
          />
        </Svg>
      </View>
    </Touchable>
  );
});
