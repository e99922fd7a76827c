import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useWorkspace } from '@/contexts/WorkspaceContext';
import type { ChangeTopic, Workspace } from '@/lib/workspace';

interface WorkspaceQueryOptions<Data> {
  queryKey: QueryKey;
  /** The query reloads after each write to one of these. */
  topics: readonly ChangeTopic[];
  /** Resolves to null, never undefined, for a missing record. */
  load: (workspace: Workspace) => Promise<Data>;
  isEnabled?: boolean;
  /** Keeps the previous key's result on screen while the next one loads. */
  keepsPreviousData?: boolean;
}

export function useWorkspaceQuery<Data>({
  queryKey,
  topics,
  load,
  isEnabled = true,
  keepsPreviousData = false,
}: WorkspaceQueryOptions<Data>): UseQueryResult<Data> {
  const workspace = useWorkspace();
  return useQuery({
    queryKey,
    queryFn: () => load(workspace),
    meta: { topics },
    enabled: isEnabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
