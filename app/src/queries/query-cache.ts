import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { notifyManager, QueryClient } from '@tanstack/react-query';
import {
  removeOldestQuery,
  type AsyncStorage,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import type { Account } from '@tuckloft/core/client/account';
import { DAY_MS } from '@tuckloft/core/rules/durations';

const MAX_AGE_MS = 14 * DAY_MS;
/** Android cannot read back an AsyncStorage value of about 2 MB or more. */
export const MAX_CACHE_LENGTH = 500_000;

/** Spread into the options of a small query whose last result should show offline after a restart. */
export const persistedQueryOptions = { gcTime: MAX_AGE_MS, meta: { isPersisted: true } };

export interface AccountQueryCache {
  client: QueryClient;
  persistOptions: Omit<PersistQueryClientOptions, 'queryClient'>;
}

interface QueryCacheParts {
  account: Pick<Account, 'id' | 'addCloseTask'>;
  storage: AsyncStorage;
  /** A cache that another version of the app saved is discarded. */
  appVersion: string;
}

/** Creates the query cache of one account. Signing out erases its saved copy. */
export function createQueryCache(parts: QueryCacheParts): AccountQueryCache {
  const { account, storage, appVersion } = parts;
  let isClosed = false;

  // By default each result waits for a timer, and a screen often needs several results in a row.
  notifyManager.setScheduler((notifyListeners) => queueMicrotask(notifyListeners));

  // Queries also read the local replica and the home network, so none waits for the internet.
  const client = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });

  const persister = createAsyncStoragePersister({
    key: `query-cache.${account.id}`,
    retry: removeOldestQuery,
    storage: {
      getItem: (key) => storage.getItem(key),
      removeItem: (key) => storage.removeItem(key),
      async setItem(key, value) {
        if (value.length > MAX_CACHE_LENGTH) {
          throw new Error(`query cache length ${value.length} exceeds ${MAX_CACHE_LENGTH}`);
        }
        // Writes are throttled, so one can arrive after signing out has erased the cache.
        if (!isClosed) await storage.setItem(key, value);
      },
    },
  });

  account.addCloseTask(async (reason) => {
    isClosed = true;
    client.clear();
    if (reason === 'signOut') await persister.removeClient();
  });

  return {
    client,
    persistOptions: {
      persister,
      maxAge: MAX_AGE_MS,
      buster: appVersion,
      dehydrateOptions: {
        // A failed refetch keeps its earlier data, which is what the offline screens show.
        shouldDehydrateQuery: ({ meta, state }) =>
          meta?.isPersisted === true && state.data !== undefined,
      },
    },
  };
}
