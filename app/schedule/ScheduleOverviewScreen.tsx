import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { CalendarWithVisits } from '@/components/schedule/CalendarWithVisits';
import { UpcomingVisitCard } from '@/components/schedule/UpcomingVisitCard';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { QueryView } from '@/components/ui/QueryView';
import { useCurrentMinute } from '@/hooks/useClock';
import { useUpcomingVisit } from '@/hooks/useSchedule';
import { getMonthRange, type LocalDate } from '@/utils/localDate';

const styles = StyleSheet.create({ content: { flexGrow: 1 } });

function UpcomingVisit(): ReactElement {
  const { t } = useTranslation();
  const upcomingQuery = useUpcomingVisit(useCurrentMinute());
  return (
    <QueryView query={upcomingQuery} isInline>
      {(details) =>
        details ? (
          <UpcomingVisitCard details={details} />
        ) : (
          <EmptyState
            isInline
            icon="account-clock"
            title={t('schedule.noUpcomingTitle')}
            text={t('schedule.noUpcomingText')}
          />
        )
      }
    </QueryView>
  );
}

/** Fills the detail pane of the wide layout while no visit is open. */
export function ScheduleOverviewScreen({
  selectedDate,
  onSelectDate,
}: {
  selectedDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}): ReactElement {
  return (
    <ScrollView contentContainerStyle={[layoutStyles.screenContent, styles.content]}>
      <Card>
        <CalendarWithVisits
          key={getMonthRange(selectedDate).from}
          selectedDate={selectedDate}
          onSelect={onSelectDate}
        />
      </Card>
      <UpcomingVisit />
    </ScrollView>
  );
}
