import { useQueryClient } from '@tanstack/react-query';
import { sleep } from '@tuckloft/core/ports/clock';
import { useEffect } from 'react';
import { useAccount } from '../../account/use-account';
import { getSpaceQueryKey } from './space-source';

const MIN_REFETCH_INTERVAL_MS = 300;
/** Reached during a long burst, such as an upload of many files, which each refetch slows. */
const MAX_REFETCH_INTERVAL_MS = 1_200;

/** Refetches the space's queries on each change. A burst of changes never cancels a running refetch. */
export function useSpaceChanges(spaceId: string): void {
  const { files, clock } = useAccount();
  const queryClient = useQueryClient();

  useEffect(() => {
    let isStale = false;
    let isRefetching = false;

    async function refetchUntilCurrent() {
      isRefetching = true;
      let intervalMs = MIN_REFETCH_INTERVAL_MS;
      while (isStale) {
        const queryKey = getSpaceQueryKey(spaceId);
        // A first fetch is not restarted by invalidation, and may have read the earlier state.
        isStale = queryClient.isFetching({ queryKey }) > 0;
        await queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
        await sleep(clock, intervalMs);
        intervalMs = Math.min(intervalMs * 2, MAX_REFETCH_INTERVAL_MS);
      }
      isRefetching = false;
    }

    return files.subscribeToChanges(({ spaceIds }) => {
      if (!spaceIds.includes(spaceId)) return;
      isStale = true;
      if (!isRefetching) void refetchUntilCurrent();
    });
  }, [files, clock, queryClient, spaceId]);
}
