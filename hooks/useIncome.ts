import type { UseQueryResult } from '@tanstack/react-query';

import { useToday } from '@/hooks/useClock';
import { useWorkspaceQuery } from '@/hooks/useWorkspaceQuery';
import {
  loadCompletedVisitRange,
  loadIncomeReport,
  type IncomeReport,
} from '@/lib/income/incomeReport';
import type { DateRange } from '@/utils/localDate';

export function useIncomeReport(range: DateRange): UseQueryResult<IncomeReport> {
  const today = useToday();
  return useWorkspaceQuery({
    queryKey: ['income', 'report', range, today],
    topics: ['visits'],
    load: (workspace) => loadIncomeReport(workspace, range, today),
    keepsPreviousData: true,
  });
}

export function useCompletedVisitRange(): UseQueryResult<DateRange | null> {
  return useWorkspaceQuery({
    queryKey: ['income', 'completedVisitRange'],
    topics: ['visits'],
    load: loadCompletedVisitRange,
  });
}
