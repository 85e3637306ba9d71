import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import {
  createQueryCache,
  MAX_CACHE_LENGTH,
  persistedQueryOptions,
} from '@tuckloft/app/src/queries/query-cache';
import type { Account, CloseReason } from '@tuckloft/core/client/account';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { createMemoryStorage } from '../support/memory-storage';

const storage = createMemoryStorage();
beforeEach(() => storage.items.clear());

function openCache(accountId: string) {
  let closeTask: Parameters<Account['addCloseTask']>[0];
  const addCloseTask: Account['addCloseTask'] = (task) => {
    closeTask = task;
    return () => {};
  };
  const { client, persistOptions } = createQueryCache({
    account: { id: accountId, addCloseTask },
    storage,
    appVersion: '1.0.0',
  });
  onTestFinished(() => client.clear());
  const options = { ...persistOptions, queryClient: client };
  return {
    client,
    fetchData: (key: string, data: string) =>
      client.fetchQuery({ ...persistedQueryOptions, queryKey: [key], queryFn: () => data }),
    saveCache: () => persistQueryClientSave(options),
    closeAccount: (reason: CloseReason) => closeTask(reason),
    async restoreKeys() {
      await persistQueryClientRestore(options);
      return client.getQueriesData({}).flatMap(([queryKey]) => queryKey);
    },
  };
}

async function openSavedCache(accountId: string) {
  const cache = openCache(accountId);
  await cache.fetchData('plan', 'free');
  await cache.saveCache();
  return cache;
}

test('only queries that ask for it survive a restart', async () => {
  const cache = openCache('first');
  await cache.fetchData('plan', 'free');
  cache.client.setQueryData(['invites'], 'ABCD2345');

  await cache.saveCache();

  expect(await openCache('first').restoreKeys()).toEqual(['plan']);
});

test('another account does not see the saved cache', async () => {
  await openSavedCache('first');

  expect(await openCache('second').restoreKeys()).toEqual([]);
});

test('a cache over the size limit drops queries until it fits', async () => {
  const cache = openCache('first');
  for (const key of ['a', 'b', 'c']) await cache.fetchData(key, 'x'.repeat(MAX_CACHE_LENGTH * 0.4));

  await cache.saveCache();

  expect(await openCache('first').restoreKeys()).toHaveLength(2);
});

test('signing out erases the cache, also against a late write', async () => {
  const cache = await openSavedCache('first');

  await cache.closeAccount('signOut');
  await cache.saveCache();

  expect(storage.items.size).toBe(0);
});

test('a refused token keeps the cache', async () => {
  const cache = await openSavedCache('first');

  await cache.closeAccount('tokenRefused');

  expect(await openCache('first').restoreKeys()).toEqual(['plan']);
});
