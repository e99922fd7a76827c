import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DayAgenda } from '@/components/schedule/DayAgenda';
import { ScheduleHeader } from '@/components/schedule/ScheduleHeader';
import { TodayNotices, useHasTodayNotices } from '@/components/schedule/TodayNotices';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { QueryView } from '@/components/ui/QueryView';
import { useToday } from '@/hooks/useClock';
import { useScheduleDay } from '@/hooks/useSchedule';
import type { LocalDate } from '@/utils/localDate';

interface SelectedDayProps {
  selectedDate: LocalDate;
  revealedVisitId: string | undefined;
}

/** Holds the day's query, so that a change to a visit does not render the header again. */
function SelectedDay({ selectedDate, revealedVisitId }: SelectedDayProps): ReactElement {
  const today = useToday();
  const dayQuery = useScheduleDay(selectedDate);
  const hasNotices = useHasTodayNotices(today);
  return (
    <QueryView query={dayQuery}>
      {(day) =>
        // The rows wait for the notices above them, which would otherwise push them down.
        hasNotices !== undefined && (
          <DayAgenda
            key={day.date}
            day={day}
            revealedVisitId={revealedVisitId}
            notices={hasNotices && day.date === today ? <TodayNotices today={today} /> : null}
          />
        )
      }
    </QueryView>
  );
}

export function ScheduleScreen({
  selectedDate,
  revealedVisitId,
  onSelectDate,
}: SelectedDayProps & { onSelectDate: (date: LocalDate) => void }): ReactElement {
  return (
    <View style={layoutStyles.fill}>
      <ScheduleHeader selectedDate={selectedDate} onSelect={onSelectDate} />
      <SelectedDay selectedDate={selectedDate} revealedVisitId={revealedVisitId} />
    </View>
  );
}
