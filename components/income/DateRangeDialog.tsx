import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MonthCalendar } from '@/components/calendar/MonthCalendar';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/tokens';
import { useFormats } from '@/contexts/LocaleContext';
import { useToday } from '@/hooks/useClock';
import { useCompletedVisitRange } from '@/hooks/useIncome';
import { createOrderedRange, formatDateRange, getYearRange } from '@/lib/income/periods';
import { getYear, type DateRange, type LocalDate } from '@/utils/localDate';

interface DateRangeDialogProps {
  initialRange: DateRange;
  onConfirm: (range: DateRange) => void;
  onDismiss: () => void;
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SPACING.sm },
  presets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
  preset: { flexGrow: 1, paddingHorizontal: SPACING.xs },
});

/** Two taps select a range, in either order. A preset applies at once. */
export function DateRangeDialog({
  initialRange,
  onConfirm,
  onDismiss,
}: DateRangeDialogProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const allTimeQuery = useCompletedVisitRange();
  const [range, setRange] = useState(initialRange);
  const [month, setMonth] = useState(initialRange.from);
  const [isAwaitingSecondDate, setIsAwaitingSecondDate] = useState(false);
  const presets = [
    { label: t('income.thisYear'), range: getYearRange(getYear(today)) },
    { label: t('income.lastYear'), range: getYearRange(getYear(today) - 1) },
    { label: t('income.allTime'), range: allTimeQuery.data },
  ];

  function selectDate(date: LocalDate): void {
    setRange(createOrderedRange(isAwaitingSecondDate ? range.from : date, date));
    setIsAwaitingSecondDate(!isAwaitingSecondDate);
  }

  return (
    <Dialog
      title={t('income.rangeTitle')}
      isFullWidth
      onDismiss={onDismiss}
      actions={
        <>
          <Button variant="outlined" label={t('common.cancel')} onPress={onDismiss} />
          <Button label={t('common.ok')} onPress={() => onConfirm(range)} />
        </>
      }
    >
      <View style={styles.presets}>
        {presets.map(({ label, range: presetRange }) => (
          <Button
            key={label}
            variant="outlined"
            size="compact"
            label={label}
            isDisabled={!presetRange}
            onPress={() => presetRange && onConfirm(presetRange)}
            style={styles.preset}
          />
        ))}
      </View>
      {allTimeQuery.isError && (
        <Notice
          tone="error"
          text={t('errors.loadFailedTitle')}
          onPress={() => void allTimeQuery.refetch()}
        />
      )}
      <MonthCalendar
        month={month}
        onMonthChange={setMonth}
        selection={range}
        onSelect={selectDate}
      />
      <View aria-live="polite" style={styles.summary}>
        <Text variant="bodyHeavy">{formatDateRange(range, today, formats)}</Text>
        <Text variant="secondary" color="textSecondary">
          {t(isAwaitingSecondDate ? 'income.lastDayHint' : 'income.firstDayHint')}
        </Text>
      </View>
    </Dialog>
  );
}
