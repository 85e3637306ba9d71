import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { listItems, type ItemState } from '@tuckloft/core/backup/item-ledger';
import { useAccount } from '../../../account/use-account';
import { useBackupState } from '../use-photos';

/** The ledger's items in any of `states`. They are read again whenever the counts change. */
export function useBackupItems(sourceIds: string[], states: ItemState[]) {
  const { database } = useAccount();
  const spaceId = useBackupState((state) => state.settings.spaceId);
  const counts = useBackupState((state) => state.counts);
  return useQuery({
    queryKey: ['backup-items', spaceId, sourceIds, states, counts],
    async queryFn() {
      if (!spaceId) return [];
      const lists = sourceIds.map((sourceId) => listItems(database, { spaceId, sourceId }, states));
      return (await Promise.all(lists)).flat();
    },
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
  });
}
