import { useIsFocused } from '@react-navigation/native';
import { queryOptions, useQuery } from '@tanstack/react-query';
import type { SqlDatabase } from '@tuckloft/core/ports/sql-database';
import { DAY_PAGE_SIZE, type ItemPosition } from '@tuckloft/core/timeline/timeline-layout';
import {
  listTimelineDays,
  listTimelineItems,
  type TimelineDay,
  type TimelineItem,
  type TimelineScope,
} from '@tuckloft/core/timeline/timeline-queries';
import dayjs from 'dayjs';
import { useAccount } from '../../../account/use-account';
import { getSpaceQueryKey } from '../../files/space-source';

const FIRST_SCREEN = { dayCount: 8, itemCount: 24 };
/** A long day's first rows do not wait for a whole page. */
const INITIAL_PAGE_SIZE = 60;
/** Keeps a prefetched page until its rows mount. */
const UNUSED_PAGE_MS = 1_000;

export interface DayPage {
  day: string;
  offset: number;
  limit: number;
}

function getScope(spaceId: string): TimelineScope {
  return { spaceId, viewerOffsetMinutes: dayjs().utcOffset() };
}

export function getDayPage({ day, dayOffset }: ItemPosition): DayPage {
  return { day, offset: dayOffset - (dayOffset % DAY_PAGE_SIZE), limit: DAY_PAGE_SIZE };
}

const getInitialPage = (day: string): DayPage => ({ day, offset: 0, limit: INITIAL_PAGE_SIZE });

export function loadDayPage(database: SqlDatabase, spaceId: string, { day, ...page }: DayPage) {
  const range = { oldestDay: day, newestDay: day };
  return listTimelineItems(database, getScope(spaceId), range, page);
}

/** `period` is a month, `YYYY-MM`, or a day, `YYYY-MM-DD`. */
export function loadPeriod(database: SqlDatabase, spaceId: string, period: string) {
  const start = dayjs(period);
  const end = period.length === 'YYYY-MM'.length ? start.endOf('month') : start;
  const range = { oldestDay: start.format('YYYY-MM-DD'), newestDay: end.format('YYYY-MM-DD') };
  return listTimelineItems(database, getScope(spaceId), range);
}

function getDayPageQuery(database: SqlDatabase, spaceId: string, page: DayPage) {
  return queryOptions({
    queryKey: [...getSpaceQueryKey(spaceId), 'timeline-page', page],
    queryFn: () => loadDayPage(database, spaceId, page),
    staleTime: Infinity,
    gcTime: UNUSED_PAGE_MS,
  });
}

function listFirstPages(days: TimelineDay[]): DayPage[] {
  const pages: DayPage[] = [];
  let listedCount = 0;
  for (const { day, itemCount } of days.slice(0, FIRST_SCREEN.dayCount)) {
    if (listedCount < FIRST_SCREEN.itemCount) pages.push(getInitialPage(day));
    listedCount += itemCount;
  }
  return pages;
}

export function useTimelineDays(spaceId: string) {
  const isFocused = useIsFocused();
  const { database } = useAccount();
  return useQuery({
    queryKey: [...getSpaceQueryKey(spaceId), 'timeline-days'],
    async queryFn({ client }) {
      const days = await listTimelineDays(database, getScope(spaceId));
      // The first rows then mount with their tiles, and ask for their thumbnails at once.
      await Promise.all(
        listFirstPages(days).map((page) =>
          client.prefetchQuery(getDayPageQuery(database, spaceId, page)),
        ),
      );
      return days;
    },
    // It scans the whole index, so it does not follow changes while another screen is shown.
    subscribed: isFocused,
  });
}

/** Returns up to `itemCount` items from `position`, and none while they load. */
export function useRowItems(
  spaceId: string,
  position: ItemPosition,
  itemCount: number,
): TimelineItem[] {
  const { database } = useAccount();
  const isInitialRow = position.dayOffset + itemCount <= INITIAL_PAGE_SIZE;
  const page = isInitialRow ? getInitialPage(position.day) : getDayPage(position);
  const { data = [] } = useQuery(getDayPageQuery(database, spaceId, page));
  const startIndex = position.dayOffset - page.offset;
  return data.slice(startIndex, startIndex + itemCount);
}
