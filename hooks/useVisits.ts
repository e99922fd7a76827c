import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/contexts/FeedbackContext';
import { useWorkspaceQuery } from '@/hooks/useWorkspaceQuery';
import { useWrite } from '@/hooks/useWrite';
import type { Visit } from '@/lib/database/schema';
import { getNextStatus } from '@/lib/schedule/agenda';
import type { ScheduledVisit } from '@/lib/schedule/scheduleQueries';
import { loadVisit, loadVisitDetails, type VisitDetails } from '@/lib/visits/visitDetails';
import { restoreVisitStatus, setVisitStatus } from '@/lib/visits/visits';

export function useVisit(visitId: string): UseQueryResult<Visit | null> {
  return useWorkspaceQuery({
    queryKey: ['visits', 'row', visitId],
    topics: ['visits'],
    load: (workspace) => loadVisit(workspace, visitId),
  });
}

export function useVisitDetails(visitId: string): UseQueryResult<VisitDetails | null> {
  return useWorkspaceQuery({
    queryKey: ['visits', 'details', visitId],
    topics: ['visits', 'clients', 'procedures'],
    load: (workspace) => loadVisitDetails(workspace, visitId),
  });
}

/** Returns a stable function that gives a visit its next status and offers Undo. */
export function useCycleVisitStatus(): (visit: ScheduledVisit) => Promise<void> {
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  const setStatus = useWrite(setVisitStatus);
  const restoreStatus = useWrite(restoreVisitStatus);
  return useCallback(
    async (visit) => {
      const status = getNextStatus(visit.status);
      const result = await setStatus(visit.id, status);
      if (!result.isSaved) return;
      showMessage({
        text: t('visits.statusChanged', {
          name: visit.clientName,
          status: t(`common.status.${status}`),
        }),
        action: {
          label: t('common.undo'),
          onPress: () => void restoreStatus(visit.id, result.value),
        },
      });
    },
    [setStatus, restoreStatus, showMessage, t],
  );
}
