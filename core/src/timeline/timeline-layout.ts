import type { TimelineDay } from './timeline-queries';

export const MIN_COLUMN_COUNT = 3;
export const MAX_COLUMN_COUNT = 8;
/** Items of one day that are loaded together. Every column count divides it, so no row spans two pages. */
export const DAY_PAGE_SIZE = 840;

export type TimelineRow =
  /** `period` is `YYYY-MM` for a month and `YYYY-MM-DD` for a day. */
  | { type: 'month' | 'day'; period: string; itemCount: number }
  /** `dayOffset` is the index, within the day, of the row's first item. */
  | { type: 'tiles'; period: string; itemCount: number; dayOffset: number };

export interface TimelineMonth {
  /** `YYYY-MM` */
  month: string;
  rowIndex: number;
}

export interface TimelineLayout {
  rows: TimelineRow[];
  months: TimelineMonth[];
}

export interface ItemPosition {
  day: string;
  dayOffset: number;
}

/** Lays out the whole Timeline from the day counts alone, so that no item needs to be loaded. */
export function buildTimelineLayout(days: TimelineDay[], columnCount: number): TimelineLayout {
  const rows: TimelineRow[] = [];
  const months: TimelineMonth[] = [];
  let monthRow: TimelineRow | undefined;
  for (const { day, itemCount } of days) {
    const month = day.slice(0, 7);
    if (monthRow?.period !== month) {
      monthRow = { type: 'month', period: month, itemCount: 0 };
      months.push({ month, rowIndex: rows.length });
      rows.push(monthRow);
    }
    monthRow.itemCount += itemCount;
    rows.push({ type: 'day', period: day, itemCount });
    for (let dayOffset = 0; dayOffset < itemCount; dayOffset += columnCount) {
      rows.push({
        type: 'tiles',
        period: day,
        dayOffset,
        itemCount: Math.min(columnCount, itemCount - dayOffset),
      });
    }
  }
  return { rows, months };
}

/** Returns the month that holds the row at `fraction`, from 0 to 1, of the layout. */
export function findMonthAt(
  { rows, months }: TimelineLayout,
  fraction: number,
): TimelineMonth | undefined {
  return months
    .filter(({ rowIndex }) => rowIndex <= Math.round(fraction * (rows.length - 1)))
    .at(-1);
}

export function countItems(days: TimelineDay[]): number {
  return days.reduce((total, { itemCount }) => total + itemCount, 0);
}

/** Converts a position to an index into all items, newest first. */
export function getItemIndex(days: TimelineDay[], position: ItemPosition): number {
  return countItems(days.filter(({ day }) => day > position.day)) + position.dayOffset;
}

export function findItemPosition(days: TimelineDay[], itemIndex: number): ItemPosition | null {
  if (itemIndex < 0) return null;
  let dayOffset = itemIndex;
  for (const { day, itemCount } of days) {
    if (dayOffset < itemCount) return { day, dayOffset };
    dayOffset -= itemCount;
  }
  return null;
}
