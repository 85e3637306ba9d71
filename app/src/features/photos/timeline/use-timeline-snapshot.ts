import { countTimelineItems, findItemPosition } from '@tuckloft/core/timeline/timeline-layout';
import type { TimelineDay, TimelineItem } from '@tuckloft/core/timeline/timeline-queries';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAccount } from '../../../account/use-account';
import { useToast } from '../../../kit/toast/use-toast';
import { getDayPage, loadDayPage } from './use-timeline';

const PRELOADED_OFFSETS = [0, 1, -1, 2, -2];

/**
 * The Timeline as a flat list, loaded around `currentIndex`. It keeps the order that it had when
 * first read, so that an arriving photo never replaces the one that the user is about to delete.
 */
export function useTimelineSnapshot(
  spaceId: string,
  initialDays: TimelineDay[],
  currentIndex: number,
) {
  const { database } = useAccount();
  const { showError } = useToast();
  const [days] = useState(initialDays);
  const [pages, setPages] = useState<Record<string, TimelineItem[]>>({});
  /** Ascending indexes into `days`, of the items that were deleted since. */
  const [removedIndexes, setRemovedIndexes] = useState<number[]>([]);

  const getOriginalIndex = (index: number) =>
    removedIndexes.reduce(
      (shifted, removedIndex) => (removedIndex <= shifted ? shifted + 1 : shifted),
      index,
    );

  function locateItem(index: number) {
    const position = findItemPosition(days, getOriginalIndex(index));
    if (!position) return null;
    const page = getDayPage(position);
    return {
      page,
      pageKey: `${page.day}+${page.offset}`,
      indexInPage: position.dayOffset - page.offset,
    };
  }

  const loadNearbyPages = useEffectEvent(() => {
    const locations = PRELOADED_OFFSETS.flatMap(
      (offset) => locateItem(currentIndex + offset) ?? [],
    );
    for (const [pageKey, page] of new Map(locations.map(({ pageKey, page }) => [pageKey, page]))) {
      if (pages[pageKey]) continue;
      loadDayPage(database, spaceId, page).then(
        (items) => setPages((loaded) => ({ [pageKey]: items, ...loaded })),
        showError,
      );
    }
  });
  useEffect(() => loadNearbyPages(), [currentIndex, removedIndexes]);

  return {
    itemCount: countTimelineItems(days) - removedIndexes.length,
    getItem(index: number): TimelineItem | undefined {
      const location = locateItem(index);
      return location ? pages[location.pageKey]?.[location.indexInPage] : undefined;
    },
    removeItem(index: number): void {
      const originalIndex = getOriginalIndex(index);
      setRemovedIndexes((indexes) =>
        [...new Set([...indexes, originalIndex])].sort((left, right) => left - right),
      );
    },
  };
}
