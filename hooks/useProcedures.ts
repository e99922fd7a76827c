import type { UseQueryResult } from '@tanstack/react-query';

import { useSettings } from '@/contexts/SettingsContext';
import { useWorkspaceQuery } from '@/hooks/useWorkspaceQuery';
import type { Procedure } from '@/lib/database/schema';
import { loadCatalog, loadProcedure, type Catalog } from '@/lib/procedures/procedures';

export function useCatalog(): UseQueryResult<Catalog> {
  const { language } = useSettings();
  return useWorkspaceQuery({
    queryKey: ['procedures', 'catalog', language],
    topics: ['procedures'],
    load: (workspace) => loadCatalog(workspace, language),
    keepsPreviousData: true,
  });
}

/** The data is null when `procedureId` is undefined or has no row. */
export function useProcedure(procedureId: string | undefined): UseQueryResult<Procedure | null> {
  return useWorkspaceQuery({
    queryKey: ['procedures', 'byId', procedureId],
    topics: ['procedures'],
    load: async (workspace) =>
      procedureId === undefined ? null : loadProcedure(workspace, procedureId),
  });
}
