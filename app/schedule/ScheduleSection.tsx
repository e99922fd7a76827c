import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { StackActions } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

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

type ScheduleSectionProps = BottomTabScreenProps<SectionTabParams, 'Schedule'>;

/** Targets the stack itself: nested `screen` params would bypass the guard of an unsaved note. */
function closeDetailScreens(navigation: ScheduleSectionProps['navigation']): void {
  const stack = navigation.getState().routes.find(({ name }) => name === 'Schedule')?.state;
  if (stack && stack.routes.length > 1) {
    navigation.dispatch({ ...StackActions.popToTop(), target: stack.key });
  }
}

export function ScheduleSection({ navigation, route }: ScheduleSectionProps): ReactElement {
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
    if (isWide) closeDetailScreens(navigation);
  }

  useEffect(() => {
    if (revealedVisit) closeDetailScreens(navigation);
  }, [revealedVisit, navigation]);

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
