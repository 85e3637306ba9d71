import { useIsFocused } from '@react-navigation/native';
import {
  infiniteQueryOptions,
  keepPreviousData,
  replaceEqualDeep,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import { hasErrorCode } from '@tuckloft/core/contract/errors';
import { sleep } from '@tuckloft/core/ports/clock';
import { useEffect, useMemo } from 'react';
import { useAccount } from '../../../account/use-account';
import type { BrowserEntry, BrowserQuery, BrowserSource } from './browser-source';
import { fetchAllPages, fetchOneMorePage } from './fetch-pages';
import { filterEntries } from './filter-entries';

const MAX_PRELOAD_WAIT_MS = 50;
/** Keeps a preloaded page from being read again when its screen mounts. */
const PRELOAD_FRESH_MS = 500;

export interface Listing<Entry> {
  entries: Entry[];
  isLoading: boolean;
  hasMore: boolean;
  isLoadingMore: boolean;
  error: unknown;
  loadMore(): void;
  /** Fetches the remaining pages, and resolves to every entry. */
  loadAll(): Promise<Entry[]>;
  refetch(): Promise<unknown>;
  /** Waits briefly for another folder's first page, so that its screen opens with its rows. */
  preloadFolder(path: string): Promise<void>;
}

function getListingQuery<Entry extends BrowserEntry>(
  source: BrowserSource<Entry>,
  query: BrowserQuery,
) {
  return infiniteQueryOptions({
    queryKey: [...source.queryKey, 'listing', query],
    queryFn: ({ pageParam, signal }) =>
      source.listEntries({ ...query, cursor: pageParam || undefined }, signal),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
  });
}

/** Memoize `query`. */
export function useListing<Entry extends BrowserEntry>(
  source: BrowserSource<Entry>,
  query: BrowserQuery,
): Listing<Entry> {
  const { clock } = useAccount();
  const queryClient = useQueryClient();
  const { canQuery } = source.capabilities;
  const sourceQuery: BrowserQuery = canQuery
    ? query
    : { path: query.path, sort: 'name', order: 'asc' };
  const result = useInfiniteQuery({
    ...getListingQuery(source, sourceQuery),
    placeholderData: keepPreviousData,
    staleTime: canQuery ? PRELOAD_FRESH_MS : 0,
    // Folders lower in the stack refetch when the user returns to them.
    subscribed: useIsFocused(),
    // Comparing tens of thousands of entries costs more than rendering the visible ones again.
    structuralSharing: (oldData, newData) =>
      (newData as InfiniteData<unknown>).pages.length > 1
        ? newData
        : replaceEqualDeep(oldData, newData),
    refetchOnWindowFocus: false,
  });
  const { data, error, hasNextPage, fetchNextPage, refetch, isPlaceholderData } = result;
  // Reading `isFetching` subscribes to it, which renders the screen twice more for each refetch.
  const isFetching = (error !== null || !canQuery) && result.isFetching;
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

  async function preloadFolder(path: string): Promise<void> {
    if (!canQuery) return;
    const folderQuery = getListingQuery(source, { path, sort: query.sort, order: query.order });
    if (queryClient.getQueryData(folderQuery.queryKey)) return;
    await Promise.race([
      queryClient.prefetchInfiniteQuery(folderQuery),
      sleep(clock, MAX_PRELOAD_WAIT_MS),
    ]);
  }

  return {
    entries,
    isLoading: error ? isFetching : !data || isPlaceholderData || hasNextPage,
    hasMore: hasNextPage,
    isLoadingMore: result.isFetchingNextPage,
    error,
    loadMore: () => void (hasNextPage && fetchOneMorePage(fetchNextPage, data?.pages.length ?? 0)),
    loadAll,
    refetch,
    preloadFolder,
  };
}
