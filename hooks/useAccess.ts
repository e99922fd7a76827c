import { useWorkspaceQuery } from '@/hooks/useWorkspaceQuery';
import { loadAccess, type Access } from '@/lib/access/access';

/** Undefined until it has loaded. `useAccessSync` reloads it each minute and on resume. */
export function useAccess(): Access | undefined {
  return useWorkspaceQuery({
    queryKey: ['access'],
    topics: ['access'],
    load: ({ database, services }) => loadAccess(database.orm, services.clock.getNow()),
  }).data;
}
