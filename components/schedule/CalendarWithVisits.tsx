import { useState, type ReactElement } from 'react';

import { MonthCalendar } from '@/components/calendar/MonthCalendar';
import { useVisitCounts } from '@/hooks/useSchedule';
import { addLocalDays, getMonthRange, type LocalDate } from '@/utils/localDate';

/** The grid of six weeks shows at most this many days of each adjacent month. */
const ADJACENT_DAY_COUNT = 14;

/** A month calendar with visit dots. It opens on the month of `selectedDate`. */
export function CalendarWithVisits({
  selectedDate,
  onSelect,
}: {
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}): ReactElement {
  const [month, setMonth] = useState(selectedDate);
  const { from, to } = getMonthRange(month);
  const visitCounts = useVisitCounts({
    from: addLocalDays(from, -ADJACENT_DAY_COUNT),
    to: addLocalDays(to, ADJACENT_DAY_COUNT),
  });
  return (
    <MonthCalendar
      month={month}
      onMonthChange={setMonth}
      selection={{ from: selectedDate, to: selectedDate }}
      onSelect={onSelect}
      visitCountsByDate={visitCounts.data}
    />
  );
}
