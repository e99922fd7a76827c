import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DayCell } from '@/components/calendar/DayCell';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/tokens';
import { useFormats } from '@/contexts/LocaleContext';
import { useToday } from '@/hooks/useClock';
import { splitIntoChunks } from '@/utils/arrays';
import {
  addLocalDays,
  addLocalMonths,
  getMonthRange,
  getWeekRange,
  listDates,
  type DateRange,
  type LocalDate,
} from '@/utils/localDate';

interface MonthCalendarProps {
  /** Any date in the month to show. */
  month: LocalDate;
  onMonthChange: (month: LocalDate) => void;
  /** A single day has equal ends. */
  selection: DateRange | null;
  onSelect: (date: LocalDate) => void;
  visitCountsByDate?: Record<LocalDate, number>;
}

/** Always six, so that the month buttons stay in position from one month to the next. */
const WEEK_COUNT = 6;

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  weekdays: { flexDirection: 'row', paddingVertical: SPACING.xs },
});

export function MonthCalendar({
  month,
  onMonthChange,
  selection,
  onSelect,
  visitCountsByDate,
}: MonthCalendarProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, firstWeekday } = useFormats();
  const today = useToday();
  const monthRange = getMonthRange(month);
  const firstWeek = getWeekRange(monthRange.from, firstWeekday);
  const dates = listDates({
    from: firstWeek.from,
    to: addLocalDays(firstWeek.from, WEEK_COUNT * 7 - 1),
  });

  return (
    <View>
      <View style={layoutStyles.row}>
        <IconButton
          icon="chevron-left"
          accessibilityLabel={t('common.previousMonth')}
          onPress={() => onMonthChange(addLocalMonths(monthRange.from, -1))}
        />
        <Text variant="button" isCentered aria-live="polite" style={layoutStyles.fill}>
          {formatDate(month, 'monthYear')}
        </Text>
        <IconButton
          icon="chevron-right"
          accessibilityLabel={t('common.nextMonth')}
          onPress={() => onMonthChange(addLocalMonths(monthRange.from, 1))}
        />
      </View>
      <View aria-hidden style={styles.weekdays}>
        {listDates(firstWeek).map((date) => (
          <Text
            key={date}
            variant="chip"
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={1.15}
            style={layoutStyles.fill}
          >
            {formatDate(date, 'weekdayShort')}
          </Text>
        ))}
      </View>
      {splitIntoChunks(dates, 7).map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map((date) => (
            <DayCell
              key={date}
              date={date}
              isToday={date === today}
              isMuted={date < monthRange.from || date > monthRange.to}
              isSelected={date === selection?.from || date === selection?.to}
              isInRange={selection !== null && date > selection.from && date < selection.to}
              visitCount={visitCountsByDate?.[date] ?? 0}
              onSelect={onSelect}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
