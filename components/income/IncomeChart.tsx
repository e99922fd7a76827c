import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { BORDER_WIDTHS, SPACING } from '@/constants/tokens';
import { useFormats } from '@/contexts/LocaleContext';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { buildAxisLabels } from '@/lib/income/axisLabels';
import { formatBucketDate, type Granularity, type IncomeBucket } from '@/lib/income/buckets';

interface IncomeChartProps {
  buckets: IncomeBucket[];
  granularity: Granularity;
  /** The highlighted bucket, which fills the chart's height. */
  peak: IncomeBucket;
}

const PLOT_HEIGHT = 120;
const WIDE_PLOT_HEIGHT = 240;
/** Keeps a small non-zero total visible beside a large one. */
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_WIDTH = 72;
/** Above this count, a bar is too narrow for the regular outline. */
const MAX_WIDE_BAR_COUNT = 16;

const useStyles = createThemedStyles((colors) => ({
  plot: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderBottomWidth: BORDER_WIDTHS.regular,
    borderBottomColor: colors.text,
  },
  slot: { flex: 1, alignItems: 'center' },
  bar: {
    width: '80%',
    maxWidth: MAX_BAR_WIDTH,
    backgroundColor: colors.surfaceVariant,
    borderWidth: BORDER_WIDTHS.regular,
    borderBottomWidth: 0,
    borderColor: colors.outline,
  },
  narrowBar: { width: '72%', borderWidth: 1 },
  peakBar: { backgroundColor: colors.primary, borderColor: colors.primary },
  axis: { flexDirection: 'row', paddingTop: SPACING.xs },
}));

export function IncomeChart({ buckets, granularity, peak }: IncomeChartProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const formats = useFormats();
  const plotHeight = useIsWideLayout() ? WIDE_PLOT_HEIGHT : PLOT_HEIGHT;
  const dates = buckets.map(({ date }) => date);
  const bucketTexts = buckets
    .filter(({ totalMinor }) => totalMinor > 0)
    .map(
      ({ date, totalMinor }) =>
        `${formatBucketDate(date, granularity, formats)}: ${formats.formatMoney(totalMinor)}`,
    );

  function getBarHeight({ totalMinor }: IncomeBucket): number {
    return Math.max(MIN_BAR_HEIGHT, Math.round((plotHeight * totalMinor) / peak.totalMinor));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`${t(`income.chart.${granularity}`)}. ${bucketTexts.join('; ')}`}
    >
      <View style={styles.plot}>
        {buckets.map((bucket) => (
          <View key={bucket.date} style={styles.slot}>
            {bucket.totalMinor > 0 && (
              <View
                style={[
                  styles.bar,
                  buckets.length > MAX_WIDE_BAR_COUNT && styles.narrowBar,
                  bucket === peak && styles.peakBar,
                  { height: getBarHeight(bucket) },
                ]}
              />
            )}
          </View>
        ))}
      </View>
      <View style={styles.axis}>
        {buildAxisLabels(dates, granularity, formats).map(({ date, bucketCount, lines }) => (
          <View key={date} style={{ flex: bucketCount }}>
            {lines.map((line) => (
              <Text
                key={line}
                variant="caption"
                color="textSecondary"
                isCentered={bucketCount === 1}
                maxFontSizeMultiplier={1.15}
              >
                {line}
              </Text>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}
