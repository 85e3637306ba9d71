import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { SqlDatabase } from '@tuckloft/core/ports/sql-database';
import { DAY_PAGE_SIZE, type ItemPosition } from '@tuckloft/core/timeline/timeline-layout';
import {
  listTimelineDays,
  listTimelineItems,
  type TimelineItem,
  type TimelineScope,
} from '@tuckloft/core/timeline/timeline-queries';
import dayjs from 'dayjs';
import { useAccount } from '../../../account/use-account';
import { getSpaceQueryKey } from '../../files/space-source';

export interface DayPage {
  day: string;
  offset: number;
}

function getScope(spaceId: string): TimelineScope {
  return { spaceId, viewerOffsetMinutes: dayjs().utcOffset() };
}

export function getDayPage({ day, dayOffset }: ItemPosition): DayPage {
  return { day, offset: dayOffset - (dayOffset % DAY_PAGE_SIZE) };
}

export function loadDayPage(database: SqlDatabase, spaceId: string, { day, offset }: DayPage) {
  const range = { oldestDay: day, newestDay: day };
  return listTimelineItems(database, getScope(spaceId), range, { offset, limit: DAY_PAGE_SIZE });
}

/** `period` is a month, `YYYY-MM`, or a day, `YYYY-MM-DD`. */
export function loadPeriod(database: SqlDatabase, spaceId: string, period: string) {
  const start = dayjs(period);
  const end = period.length === 'YYYY-MM'.length ? start.endOf('month') : start;
  const range = { oldestDay: start.format('YYYY-MM-DD'), newestDay: end.format('YYYY-MM-DD') };
  return listTimelineItems(database, getScope(spaceId), range);
}

export function useTimelineDays(spaceId: string) {
  const isFocused = useIsFocused();
  const { database } = useAccount();
  return useQuery({
    queryKey: [...getSpaceQueryKey(spaceId), 'timeline-days'],
    queryFn: () => listTimelineDays(database, getScope(spaceId)),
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
  const page = getDayPage(position);
  const { data = [] } = useQuery({
    queryKey: [...getSpaceQueryKey(spaceId), 'timeline-page', page],
    queryFn: () => loadDayPage(database, spaceId, page),
    staleTime: Infinity,
    gcTime: 0,
  });
  const startIndex = position.dayOffset - page.offset;
  return data.slice(startIndex, startIndex + itemCount);
}
