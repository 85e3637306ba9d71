import { useQueryClient } from '@tanstack/react-query';
import { sleep } from '@tuckloft/core/ports/clock';
import { useEffect } from 'react';
import { useAccount } from '../../account/use-account';
import { getSpaceQueryKey } from './space-source';

const MIN_REFETCH_INTERVAL_MS = 300;

/** Refetches the space's queries on each change. A burst of changes never cancels a running refetch. */
export function useSpaceChanges(spaceId: string): void {
  const { files, clock } = useAccount();
  const queryClient = useQueryClient();

  useEffect(() => {
    let isStale = false;
    let isRefetching = false;

    async function refetchUntilCurrent() {
      isRefetching = true;
      while (isStale) {
        const queryKey = getSpaceQueryKey(spaceId);
        // A first fetch is not restarted by invalidation, and may have read the earlier state.
        isStale = queryClient.isFetching({ queryKey }) > 0;
        await queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
        await sleep(clock, MIN_REFETCH_INTERVAL_MS);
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
