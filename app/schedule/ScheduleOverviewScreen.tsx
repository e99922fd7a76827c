import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { CalendarWithVisits } from '@/components/schedule/CalendarWithVisits';
import { UpcomingVisitCard } from '@/components/schedule/UpcomingVisitCard';
import { Card } from '@/components/ui/Card';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { useCurrentMinute } from '@/hooks/useClock';
import { useScheduleDay } from '@/hooks/useSchedule';
import { useVisitDetails } from '@/hooks/useVisits';
import { findNextVisit } from '@/lib/schedule/agenda';
import { getDatePart, getMonthRange, type LocalDate } from '@/utils/localDate';

function UpcomingVisit({ visitId, heading }: { visitId: string; heading: string }): ReactElement {
  const detailsQuery = useVisitDetails(visitId);
  return (
    <QueryView query={detailsQuery} isInline>
      {(details) => details && <UpcomingVisitCard heading={heading} details={details} />}
    </QueryView>
  );
}

/** The list pane shows the loading and error states of the same query. */
function DayPreview({ date }: { date: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const day = useScheduleDay(date).data;
  if (!day || day.visits.length === 0) return null;

  const nextVisit = findNextVisit(day.visits, now);
  if (!nextVisit) return <Notice tone="primary" text={t('schedule.overviewHint')} />;
  const heading = t(day.date === getDatePart(now) ? 'schedule.nextVisit' : 'schedule.firstVisit');
  return <UpcomingVisit visitId={nextVisit.id} heading={heading} />;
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
    <ScrollView contentContainerStyle={layoutStyles.screenContent}>
      <Card>
        <CalendarWithVisits
          key={getMonthRange(selectedDate).from}
          selectedDate={selectedDate}
          onSelect={onSelectDate}
        />
      </Card>
      <DayPreview date={selectedDate} />
    </ScrollView>
  );
}
