import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/tokens';
import { useFormats } from '@/contexts/LocaleContext';
import type { ScheduleDay } from '@/hooks/useSchedule';
import { calculateTakings } from '@/lib/schedule/agenda';

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});

export function DaySummary({ day }: { day: ScheduleDay }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormats();
  const { completedMinor, expectedMinor } = calculateTakings(day.visits);
  return (
    <View accessible style={styles.summary}>
      <Text variant="label" color="textSecondary">
        {formatDate(day.date, 'weekday')} · {t('common.visitCount', { count: day.visits.length })}
      </Text>
      <Text variant="secondary" color="textSecondary">
        <Text variant="secondaryHeavy">{formatMoney(completedMinor)}</Text>{' '}
        {t('schedule.ofExpected', { amount: formatMoney(expectedMinor) })}
      </Text>
    </View>
  );
}
