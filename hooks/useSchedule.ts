import type { UseQueryResult } from '@tanstack/react-query';

import { useWorkspaceQuery } from '@/hooks/useWorkspaceQuery';
import {
  countOverdueVisits,
  countVisitsByDate,
  findOverlappingVisits,
  loadDayVisits,
  loadOverdueVisits,
  loadUpcomingVisit,
  type OverdueFilter,
  type ScheduledVisit,
} from '@/lib/schedule/scheduleQueries';
import type { VisitDetails } from '@/lib/visits/visitDetails';
import type { TimeSlot } from '@/lib/visits/visitTimes';
import type { DateRange, LocalDate, LocalDateTime } from '@/utils/localDate';

export interface ScheduleDay {
  date: LocalDate;
  visits: ScheduledVisit[];
}

/** The result names its date, because the previous day stays on screen while `date` loads. */
export function useScheduleDay(date: LocalDate): UseQueryResult<ScheduleDay> {
  return useWorkspaceQuery({
    queryKey: ['scheduleDay', date],
    topics: ['visits', 'clients'],
    load: async (workspace) => ({ date, visits: await loadDayVisits(workspace, date) }),
    keepsPreviousData: true,
  });
}

export function useVisitCounts(range: DateRange): UseQueryResult<Record<LocalDate, number>> {
  return useWorkspaceQuery({
    queryKey: ['visitCounts', range],
    topics: ['visits'],
    load: (workspace) => countVisitsByDate(workspace, range),
  });
}

export function useOverlappingVisits(
  slot: TimeSlot,
  excludedVisitId: string | undefined,
): UseQueryResult<ScheduledVisit[]> {
  return useWorkspaceQuery({
    queryKey: ['overlappingVisits', slot, excludedVisitId],
    topics: ['visits', 'clients'],
    load: (workspace) => findOverlappingVisits(workspace, slot, excludedVisitId),
    keepsPreviousData: true,
  });
}

export function useUpcomingVisit(now: LocalDateTime): UseQueryResult<VisitDetails | null> {
  return useWorkspaceQuery({
    queryKey: ['upcomingVisit', now],
    topics: ['visits', 'clients', 'procedures'],
    load: (workspace) => loadUpcomingVisit(workspace, now),
    keepsPreviousData: true,
  });
}

export function useOverdueVisitCount(today: LocalDate): UseQueryResult<number> {
  return useWorkspaceQuery({
    queryKey: ['overdueVisitCount', today],
    topics: ['visits'],
    load: (workspace) => countOverdueVisits(workspace, today),
  });
}

export function useOverdueVisits(filter: OverdueFilter): UseQueryResult<ScheduledVisit[]> {
  return useWorkspaceQuery({
    queryKey: ['overdueVisits', filter],
    topics: ['visits', 'clients'],
    load: (workspace) => loadOverdueVisits(workspace, filter),
    keepsPreviousData: true,
  });
}
