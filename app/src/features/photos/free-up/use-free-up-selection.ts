import type { BackupItem } from '@tuckloft/core/backup/item-ledger';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useAccount } from '../../../account/use-account';

export const AGE_FILTERS = [
  { label: 'All', minAgeDays: 0 },
  { label: 'Over 30 days old', minAgeDays: 30 },
  { label: 'Over a year old', minAgeDays: 365 },
];

/** Selects the verified items that are old enough, except those that the user leaves out. */
export function useFreeUpSelection(items: BackupItem[]) {
  const { clock } = useAccount();
  const [minAgeDays, setMinAgeDays] = useState(0);
  const [keptKeys, setKeptKeys] = useState<ReadonlySet<number>>(new Set());

  const cutoffMs = dayjs(clock.now()).subtract(minAgeDays, 'day').valueOf();
  const verifiedItems = items.filter(({ state }) => state === 'verified');
  const listedItems =
    minAgeDays === 0
      ? verifiedItems
      : verifiedItems.filter(({ createdAtMs }) => createdAtMs !== null && createdAtMs < cutoffMs);
  const isSelected = ({ assetKey }: BackupItem) => !keptKeys.has(assetKey);

  function toggleItem({ assetKey }: BackupItem) {
    const nextKeys = new Set(keptKeys);
    if (!nextKeys.delete(assetKey)) nextKeys.add(assetKey);
    setKeptKeys(nextKeys);
  }

  return {
    hasVerifiedItems: verifiedItems.length > 0,
    listedItems,
    selectedItems: listedItems.filter(isSelected),
    minAgeDays,
    setMinAgeDays,
    isSelected,
    toggleItem,
  };
}

export type FreeUpSelection = ReturnType<typeof useFreeUpSelection>;
