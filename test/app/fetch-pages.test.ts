import { InfiniteQueryObserver, QueryClient } from '@tanstack/react-query';
import { fetchOneMorePage } from '@tuckloft/app/src/features/files/browser/fetch-pages';
import { expect, it } from 'vitest';

it.each([
  { state: 'idle', isRefetching: false },
  { state: 'being refetched', isRefetching: true },
])('adds exactly one page to a listing that is $state', async ({ isRefetching }) => {
  const observer = new InfiniteQueryObserver(new QueryClient(), {
    queryKey: ['listing'],
    queryFn: async ({ pageParam }) => pageParam,
    initialPageParam: 0,
    getNextPageParam: (page) => page + 1,
  });
  await observer.refetch();
  if (isRefetching) void observer.refetch();

  await fetchOneMorePage(observer.getCurrentResult().fetchNextPage, 1);

  expect(observer.getCurrentResult().data?.pages).toEqual([0, 1]);
});
