import { useNavigation } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, type QueryKey } from '@tanstack/react-query';

import { useWorkspace } from '@/contexts/WorkspaceContext';
import type { Page } from '@/lib/clients/paging';
import type { ChangeTopic, Workspace } from '@/lib/workspace';

/** The items of the pages loaded so far, in the shape that `QueryView` takes. */
export interface PagedQuery<Item> {
  data: Item[] | undefined;
  isError: boolean;
  refetch: () => unknown;
  loadNextPage: () => void;
}

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  topics: readonly ChangeTopic[];
  loadPage: (workspace: Workspace, offset: number) => Promise<Page<Item>>;
  keepsPreviousData?: boolean;
}

function joinPages<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  return pages.flatMap(({ items }) => items);
}

export function usePagedQuery<Item>({
  queryKey,
  topics,
  loadPage,
  keepsPreviousData = false,
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const { data, isError, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => loadPage(workspace, pageParam),
    meta: { topics },
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    select: joinPages,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });

  function loadNextPage(): void {
    // A covered list can measure as empty and report its end after every page.
    if (!hasNextPage || !navigation.isFocused()) return;
    // Cancelling a reload in progress would leave the earlier pages stale.
    void fetchNextPage({ cancelRefetch: false });
  }
  return { data, isError, refetch, loadNextPage };
}
