import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountRow } from '@/components/income/AmountRow';
import { ChangeChip } from '@/components/income/ChangeChip';
import { IncomeChart } from '@/components/income/IncomeChart';
import { IncomeTotal } from '@/components/income/IncomeTotal';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/tokens';
import { useFormats } from '@/contexts/LocaleContext';
import { useToday } from '@/hooks/useClock';
import { findPeakBucket, formatBucketDate } from '@/lib/income/buckets';
import { getAverageMinor, getChangePercent, type IncomeReport } from '@/lib/income/incomeReport';
import { formatDateRange } from '@/lib/income/periods';

interface IncomeSummaryCardProps {
  report: IncomeReport;
  onShiftPeriod: (step: -1 | 1) => void;
}

const styles = StyleSheet.create({
  card: { paddingTop: 0 },
  periodRow: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -SPACING.md },
  countRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  chart: { marginTop: SPACING.md, marginBottom: SPACING.xs },
});

export function IncomeSummaryCard({ report, onShiftPeriod }: IncomeSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const { range, buckets, granularity, visitCount, previousRange, previousTotalMinor } = report;
  const changePercent = getChangePercent(report);
  const averageMinor = getAverageMinor(report);
  // A single day has no chart.
  const peak = buckets.length > 1 ? findPeakBucket(buckets) : null;

  return (
    <Card variant="featured" style={styles.card}>
      <View style={styles.periodRow}>
        <IconButton
          icon="chevron-left"
          accessibilityLabel={t('income.previousPeriod')}
          onPress={() => onShiftPeriod(-1)}
        />
        <Text
          variant="label"
          color="textSecondary"
          isCentered
          aria-live="polite"
          maxFontSizeMultiplier={1.15}
          style={layoutStyles.fill}
        >
          {formatDateRange(range, today, formats)}
        </Text>
        <IconButton
          icon="chevron-right"
          accessibilityLabel={t('income.nextPeriod')}
          onPress={() => onShiftPeriod(1)}
        />
      </View>
      <IncomeTotal totalMinor={report.totalMinor} />
      <View style={styles.countRow}>
        <Text variant="secondary" color="textSecondary">
          {t('income.completedCount', { count: visitCount })}
        </Text>
        {visitCount > 0 && changePercent !== null && <ChangeChip changePercent={changePercent} />}
      </View>
      {peak && (
        <View style={styles.chart}>
          <IncomeChart buckets={buckets} granularity={granularity} peak={peak} />
        </View>
      )}
      {peak && (
        <AmountRow
          label={t(`income.peak.${granularity}`)}
          dateText={formatBucketDate(peak.date, granularity, formats)}
          amountMinor={peak.totalMinor}
        />
      )}
      {averageMinor !== null && (
        <AmountRow label={t('income.average')} amountMinor={averageMinor} />
      )}
      {previousTotalMinor > 0 && (
        <AmountRow
          label={t('income.comparedWith')}
          dateText={formatDateRange(previousRange, today, formats)}
          amountMinor={previousTotalMinor}
        />
      )}
    </Card>
  );
}
