import type { TimelineItem } from '@tuckloft/core/timeline/timeline-queries';
import { useMemo, useState } from 'react';
import { useAccount } from '../../../account/use-account';
import { useToast } from '../../../kit/toast/use-toast';
import { loadPeriod } from './use-timeline';

export interface TimelineSelection {
  isActive: boolean;
  items: TimelineItem[];
  isSelected(item: TimelineItem): boolean;
  isPeriodSelected(period: string, itemCount: number): boolean;
  toggleItem(item: TimelineItem): void;
  togglePeriod(period: string): void;
  startSelecting(): void;
  stopSelecting(): void;
}

type SelectedItems = ReadonlyMap<string, TimelineItem>;

/** Deselects `items` when all of them are selected, and otherwise selects them. */
function toggleItems(selected: SelectedItems | null, items: TimelineItem[]): SelectedItems {
  const next = new Map(selected);
  const areAllSelected = items.every(({ file }) => next.has(file.id));
  for (const item of items) {
    if (areAllSelected) next.delete(item.file.id);
    else next.set(item.file.id, item);
  }
  return next;
}

export function useTimelineSelection(spaceId: string): TimelineSelection {
  const { database } = useAccount();
  const { showError } = useToast();
  const [selected, setSelected] = useState<SelectedItems | null>(null);

  return useMemo(() => {
    const items = [...(selected?.values() ?? [])];
    const toggleSelection = (toggledItems: TimelineItem[]) =>
      setSelected((current) => toggleItems(current, toggledItems));
    return {
      isActive: selected !== null,
      items,
      isSelected: ({ file }) => selected?.has(file.id) ?? false,
      isPeriodSelected: (period, itemCount) =>
        items.filter(({ localTime }) => localTime.startsWith(period)).length >= itemCount,
      toggleItem: (item) => toggleSelection([item]),
      togglePeriod: (period) =>
        void loadPeriod(database, spaceId, period).then(toggleSelection, showError),
      startSelecting: () => setSelected(new Map()),
      stopSelecting: () => setSelected(null),
    };
  }, [selected, database, spaceId, showError]);
}
