import { QueryClient, QueryClientProvider, type Query } from '@tanstack/react-query';
import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { useRequiredContext } from '@/contexts/useRequiredContext';
import type { ChangeTopic, Workspace } from '@/lib/workspace';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: readonly ChangeTopic[] };
  }
}

const WorkspaceContext = createContext<Workspace | null>(null);

/** Data is local: it never waits for a network, and only a write makes it stale. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

async function reloadQueries(
  queryClient: QueryClient,
  topics: readonly ChangeTopic[],
): Promise<void> {
  const predicate = (query: Query): boolean =>
    query.meta?.topics.some((topic) => topics.includes(topic)) ?? false;
  // An unobserved result is removed, so that no screen or form opens on stale values.
  queryClient.removeQueries({
    predicate: (query) => predicate(query) && query.getObserversCount() === 0,
  });
  // Invalidation alone would join a first load that read its rows before the write.
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
}

export function WorkspaceProvider({
  workspace,
  children,
}: {
  workspace: Workspace;
  children: ReactNode;
}): ReactElement {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const unsubscribe = workspace.changes.subscribe(
      (topics) => void reloadQueries(queryClient, topics),
    );
    return () => {
      unsubscribe();
      queryClient.clear();
    };
  }, [workspace, queryClient]);

  return (
    <WorkspaceContext value={workspace}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </WorkspaceContext>
  );
}

export function useWorkspace(): Workspace {
  return useRequiredContext(WorkspaceContext, 'WorkspaceContext');
}
