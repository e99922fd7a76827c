import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { DayPickerDialog } from '@/components/schedule/DayPickerDialog';
import { WeekStrip } from '@/components/schedule/WeekStrip';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/tokens';
import { useFormats } from '@/contexts/LocaleContext';
import { useToday } from '@/hooks/useClock';
import { addLocalWeeks, isInSameYear, type LocalDate } from '@/utils/localDate';

interface ScheduleHeaderProps {
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
  month: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_SIZE },
});

export function ScheduleHeader({ selectedDate, onSelect }: ScheduleHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isCurrentYear = isInSameYear(selectedDate, today);

  // A screen reader consumes swipes, so it changes the week through these actions.
  const weekActions = [
    { name: 'previousWeek', label: t('schedule.previousWeek') },
    { name: 'nextWeek', label: t('schedule.nextWeek') },
  ];
  function changeWeek({ nativeEvent }: AccessibilityActionEvent): void {
    onSelect(addLocalWeeks(selectedDate, nativeEvent.actionName === 'nextWeek' ? 1 : -1));
  }

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <Touchable
          aria-label={`${formatDate(selectedDate, 'monthYear')}: ${t('schedule.chooseDay')}`}
          accessibilityActions={weekActions}
          onAccessibilityAction={changeWeek}
          onPress={() => setIsPickerOpen(true)}
          style={styles.month}
        >
          <Text variant={isCurrentYear ? 'title' : 'heading'} maxFontSizeMultiplier={1}>
            {formatDate(selectedDate, isCurrentYear ? 'month' : 'monthYear')}
          </Text>
          <Icon name="chevron-down" />
        </Touchable>
        <Button
          variant="outlined"
          size="compact"
          label={t('common.today')}
          onPress={() => onSelect(today)}
        />
      </View>
      <WeekStrip selectedDate={selectedDate} onSelect={onSelect} />
      {isPickerOpen && (
        <DayPickerDialog
          selectedDate={selectedDate}
          onSelect={onSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
