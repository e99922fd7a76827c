import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState, type ReactElement } from 'react';

import { ListDetailStack } from '@/app/navigation/ListDetailStack';
import type { SectionTabParams } from '@/app/navigation/routes';
import { SectionStack } from '@/app/navigation/sectionStack';
import { OverdueVisitsScreen } from '@/app/schedule/OverdueVisitsScreen';
import { ScheduleOverviewScreen } from '@/app/schedule/ScheduleOverviewScreen';
import { ScheduleScreen } from '@/app/schedule/ScheduleScreen';
import { useToday } from '@/hooks/useClock';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import type { LocalDate } from '@/utils/localDate';

interface Selection {
  /** Null follows today, past midnight too. */
  date: LocalDate | null;
  revealedVisitId?: string;
}

export function ScheduleSection({
  navigation,
  route,
}: BottomTabScreenProps<SectionTabParams, 'Schedule'>): ReactElement {
  const today = useToday();
  const isWide = useIsWideLayout();
  const [selection, setSelection] = useState<Selection>({ date: null });
  const revealedVisit = route.params?.revealedVisit;
  const [handledVisit, setHandledVisit] = useState<typeof revealedVisit>();
  const selectedDate = selection.date ?? today;

  function changeSelection(date: LocalDate, revealedVisitId?: string): void {
    setSelection({ date: date === today ? null : date, revealedVisitId });
  }

  function selectDate(date: LocalDate): void {
    changeSelection(date);
    // The open card belongs to the previous day, so the detail pane returns to the overview.
    if (isWide) navigation.navigate('Schedule', { screen: 'Home', pop: true });
  }

  if (revealedVisit && revealedVisit !== handledVisit) {
    setHandledVisit(revealedVisit);
    changeSelection(revealedVisit.date, revealedVisit.id);
  }

  return (
    <ListDetailStack
      list={
        <ScheduleScreen
          selectedDate={selectedDate}
          revealedVisitId={selection.revealedVisitId}
          onSelectDate={selectDate}
        />
      }
      emptyDetail={
        <ScheduleOverviewScreen selectedDate={selectedDate} onSelectDate={changeSelection} />
      }
    >
      <SectionStack.Screen name="OverdueVisits" component={OverdueVisitsScreen} />
    </ListDetailStack>
  );
}
