import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';

type FetchNextPage<Page> = UseInfiniteQueryResult<InfiniteData<Page>>['fetchNextPage'];

/** `pageCount` is the number of pages that are loaded now. */
export async function fetchOneMorePage<Page>(
  fetchNextPage: FetchNextPage<Page>,
  pageCount: number,
): Promise<void> {
  // During a refetch the call only joins it, and the list does not ask again.
  const latest = await fetchNextPage({ cancelRefetch: false });
  if (latest.isSuccess && latest.hasNextPage && latest.data.pages.length <= pageCount)
    await fetchNextPage({ cancelRefetch: false });
}

export async function fetchAllPages<Page>(fetchNextPage: FetchNextPage<Page>): Promise<Page[]> {
  for (;;) {
    const { data, hasNextPage } = await fetchNextPage({ cancelRefetch: false, throwOnError: true });
    if (!hasNextPage) return data?.pages ?? [];
  }
}
