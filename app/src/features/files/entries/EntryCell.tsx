import { memo } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { EntryCellProps } from './entry-cell';
import { EntryRow } from './EntryRow';
import { EntryTile } from './EntryTile';

const MemoizedRow = memo(EntryRow);
const MemoizedTile = memo(EntryTile);

interface LayoutProps {
  isGrid: boolean;
  hasColumns: boolean;
}

/** Gives the handlers a stable identity, so that a render of the screen skips unchanged cells. */
export function EntryCell({ isGrid, hasColumns, ...cell }: EntryCellProps & LayoutProps) {
  const onPress = useLatestCallback(cell.onPress);
  const onOpenMenu = useLatestCallback(cell.onOpenMenu);
  const props = { ...cell, onPress, onOpenMenu };
  return isGrid ? <MemoizedTile {...props} /> : <MemoizedRow {...props} hasColumns={hasColumns} />;
}
