import { MAX_COLUMN_COUNT, MIN_COLUMN_COUNT } from '@tuckloft/core/timeline/timeline-layout';

export const TILE_GAP = 2;
const PREFERRED_TILE_SIZE = 150;

export interface GridMetrics {
  columnCount: number;
  tileSize: number;
}

export function getGridMetrics(width: number): GridMetrics {
  const fittingCount = Math.round(width / PREFERRED_TILE_SIZE);
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.max(MIN_COLUMN_COUNT, fittingCount));
  return { columnCount, tileSize: (width - TILE_GAP * (columnCount - 1)) / columnCount };
}
