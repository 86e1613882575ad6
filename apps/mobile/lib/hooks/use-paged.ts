import type { Page } from '@foyer/domain';
import { keepPreviousData, useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';
import { shortLived } from '../api/query-client';

/** What the kit needs from a query to draw its loading, error and offline states. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  isPaused: boolean;
  dataUpdatedAt: number;
  refetch: () => Promise<unknown>;
}

export interface Paged<Item, Whole = Page<Item>> extends Loadable<Item[]> {
  firstPage: Whole | undefined;
  hasMore: boolean;
  loadMore: () => void;
}

/** A cursor-paged list. A search keeps its last results on screen while the next ones load. */
export function usePaged<Whole extends Page<unknown>>(
  queryKey: QueryKey,
  fetchPage: (cursor?: string) => Promise<Whole>,
  { isSearch = false }: { isSearch?: boolean } = {},
): Paged<Whole['items'][number], Whole> {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    ...(isSearch && { ...shortLived, placeholderData: keepPreviousData }),
  });
  const pages = query.data?.pages;
  const data = useMemo(() => pages?.flatMap((page) => page.items), [pages]);
  const { error, isPaused, dataUpdatedAt, refetch, hasNextPage, fetchNextPage } = query;

  return {
    data,
    error,
    isPaused,
    dataUpdatedAt,
    refetch,
    firstPage: pages?.[0],
    hasMore: hasNextPage,
    // A refresh in flight must finish first, or the new page would be appended to stale ones.
    loadMore: async () => {
      const fresh = query.isRefetching ? await refetch({ cancelRefetch: false }) : query;
      if ('hasNextPage' in fresh && fresh.hasNextPage)
        await fetchNextPage({ cancelRefetch: false });
    },
  };
}
