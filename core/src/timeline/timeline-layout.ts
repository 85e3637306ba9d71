import type { TimelineDay } from './timeline-queries';

export const MIN_COLUMN_COUNT = 3;
export const MAX_COLUMN_COUNT = 8;
/** Items of one day that are loaded together. Every column count divides it, so no run spans two pages. */
export const DAY_PAGE_SIZE = 840;

export interface ItemPosition {
  day: string;
  /** Index within the day. */
  dayOffset: number;
}

/** Consecutive tiles of one day within one row. The day's first run carries its heading. */
export interface TileRun extends ItemPosition {
  tileCount: number;
  dayItemCount: number;
}

export type TimelineRow = { key: string; month: string } & (
  { type: 'month'; itemCount: number } | { type: 'dayStart' | 'dayContinuation'; runs: TileRun[] }
);

export interface TimelineMonth {
  /** `YYYY-MM` */
  month: string;
  rowIndex: number;
}

export interface TimelineLayout {
  rows: TimelineRow[];
  months: TimelineMonth[];
}

/**
 * Lays out the whole Timeline from the day counts alone, so that no item needs to be loaded. Days
 * of one month share a row when they fit in it whole.
 */
export function buildTimelineLayout(days: TimelineDay[], columnCount: number): TimelineLayout {
  const rows: TimelineRow[] = [];
  const months: TimelineMonth[] = [];
  let monthRow: (TimelineRow & { type: 'month' }) | undefined;
  for (const { day, itemCount } of days) {
    const month = day.slice(0, 7);
    if (monthRow?.month !== month) {
      monthRow = { type: 'month', key: month, month, itemCount: 0 };
      months.push({ month, rowIndex: rows.length });
      rows.push(monthRow);
    }
    monthRow.itemCount += itemCount;
    for (let dayOffset = 0; dayOffset < itemCount; dayOffset += columnCount) {
      const tileCount = Math.min(columnCount, itemCount - dayOffset);
      const run = { day, dayOffset, tileCount, dayItemCount: itemCount };
      const lastRow = rows.at(-1);
      if (lastRow?.type === 'dayStart' && countTiles(lastRow.runs) + itemCount <= columnCount) {
        lastRow.runs.push(run);
      } else {
        const type = dayOffset === 0 ? 'dayStart' : 'dayContinuation';
        rows.push({ type, key: `${day}+${dayOffset}`, month, runs: [run] });
      }
    }
  }
  return { rows, months };
}

function countTiles(runs: TileRun[]): number {
  return runs.reduce((total, { tileCount }) => total + tileCount, 0);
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

export function countTimelineItems(days: TimelineDay[]): number {
  return days.reduce((total, { itemCount }) => total + itemCount, 0);
}

/** Converts a position to an index into all items, newest first. */
export function getItemIndex(days: TimelineDay[], position: ItemPosition): number {
  return countTimelineItems(days.filter(({ day }) => day > position.day)) + position.dayOffset;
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
