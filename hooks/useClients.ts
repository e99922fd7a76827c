import type { UseQueryResult } from '@tanstack/react-query';

import { useWorkspaceQuery } from '@/hooks/useWorkspaceQuery';
import { loadClient, type ClientWithAllergies } from '@/lib/clients/clients';

/** The data is null for a deleted client, and undefined while `clientId` is. */
export function useClient(
  clientId: string | undefined,
): UseQueryResult<ClientWithAllergies | null> {
  return useWorkspaceQuery({
    queryKey: ['client', clientId],
    topics: ['clients'],
    load: async (workspace) => (clientId === undefined ? null : loadClient(workspace, clientId)),
    isEnabled: clientId !== undefined,
  });
}
