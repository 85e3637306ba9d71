import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  replaceEqualDeep,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { hasErrorCode } from '@tuckloft/core/contract/errors';
import { useEffect, useMemo } from 'react';
import type { BrowserEntry, BrowserQuery, BrowserSource } from './browser-source';
import { filterEntries } from './filter-entries';

export interface Listing<Entry> {
  entries: Entry[];
  isLoading: boolean;
  hasMore: boolean;
  error: unknown;
  loadMore(): void;
  /** Fetches the remaining pages, and resolves to every entry. */
  loadAll(): Promise<Entry[]>;
  refetch(): Promise<unknown>;
}

export async function fetchAllPages<Page>(
  fetchNextPage: UseInfiniteQueryResult<InfiniteData<Page>>['fetchNextPage'],
): Promise<Page[]> {
  for (;;) {
    const { data, hasNextPage } = await fetchNextPage({ cancelRefetch: false, throwOnError: true });
    if (!hasNextPage) return data?.pages ?? [];
  }
}

/** Memoize `query`. */
export function useListing<Entry extends BrowserEntry>(
  source: BrowserSource<Entry>,
  query: BrowserQuery,
): Listing<Entry> {
  const { canQuery } = source.capabilities;
  const sourceQuery: BrowserQuery = canQuery
    ? query
    : { path: query.path, sort: 'name', order: 'asc' };
  const { data, error, isFetching, hasNextPage, fetchNextPage, refetch, isPlaceholderData } =
    useInfiniteQuery({
      queryKey: [...source.queryKey, 'listing', sourceQuery],
      queryFn: ({ pageParam, signal }) =>
        source.listEntries({ ...sourceQuery, cursor: pageParam || undefined }, signal),
      initialPageParam: '',
      getNextPageParam: (page) => page.nextCursor,
      placeholderData: keepPreviousData,
      // Folders lower in the stack refetch when the user returns to them.
      subscribed: useIsFocused(),
      // Comparing tens of thousands of entries costs more than rendering the visible ones again.
      structuralSharing: (oldData, newData) =>
        (newData as InfiniteData<unknown>).pages.length > 1
          ? newData
          : replaceEqualDeep(oldData, newData),
      refetchOnWindowFocus: false,
    });
  const isInaccessible = hasErrorCode(error, 'not_found', 'forbidden', 'access_removed');

  const entries = useMemo(() => {
    const loadedEntries = isInaccessible ? [] : (data?.pages.flatMap((page) => page.files) ?? []);
    return canQuery ? loadedEntries : filterEntries(loadedEntries, query);
  }, [data, isInaccessible, canQuery, query]);

  useEffect(() => {
    if (!canQuery && hasNextPage && !isFetching && !error) void fetchNextPage();
  }, [canQuery, data, hasNextPage, isFetching, error, fetchNextPage]);

  async function loadAll(): Promise<Entry[]> {
    if (!hasNextPage) return entries;
    const allEntries = (await fetchAllPages(fetchNextPage)).flatMap((page) => page.files);
    return canQuery ? allEntries : filterEntries(allEntries, query);
  }

  return {
    entries,
    isLoading: error ? isFetching : !data || isPlaceholderData || hasNextPage,
    hasMore: hasNextPage,
    error,
    loadMore: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
    loadAll,
    refetch,
  };
}
