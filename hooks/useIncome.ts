import type { UseQueryResult } from '@tanstack/react-query';

import { useWorkspaceQuery } from '@/hooks/useWorkspaceQuery';
import {
  loadCompletedVisitRange,
  loadIncomeReport,
  type IncomeReport,
} from '@/lib/income/incomeReport';
import type { DateRange } from '@/utils/localDate';

export function useIncomeReport(range: DateRange): UseQueryResult<IncomeReport> {
  return useWorkspaceQuery({
    queryKey: ['income', 'report', range],
    topics: ['visits'],
    load: (workspace) => loadIncomeReport(workspace, range),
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
