import type { FlashListRef } from '@shopify/flash-list';
import { formatCount } from '@tuckloft/core/format/format-count';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Spinner } from '../../../kit/Spinner';
import { Text } from '../../../kit/Text';
import { VirtualList } from '../../../kit/VirtualList';
import { spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/use-layout';
import type { EntryCellProps } from '../entries/entry-cell';
import { EntryCell } from '../entries/EntryCell';
import { RowDivider } from '../entries/EntryRow';
import type { BrowserEntry } from './browser-source';
import { ColumnHeader } from './ColumnHeader';
import type { BrowserView } from './use-browser-view';
import type { Listing } from './use-listing';

const GRID_COLUMN_WIDTH = 120;
const MIN_GRID_COLUMN_COUNT = 3;
/** Lets the last row scroll clear of the floating button. */
const FOOTER_HEIGHT = 88;

export function useColumnCount(layout: BrowserView['layout']): number {
  const { contentWidth } = useLayout();
  if (layout === 'list') return 1;
  return Math.max(MIN_GRID_COLUMN_COUNT, Math.floor(contentWidth / GRID_COLUMN_WIDTH));
}

interface EntryListProps<Entry> {
  listing: Listing<Entry>;
  view: BrowserView;
  /** The entry that the keyboard last moved to, which is kept in view. */
  cursorId: string | null;
  getCellProps(entry: Entry): EntryCellProps;
  onRefresh(): Promise<unknown>;
}

export function EntryList<Entry extends BrowserEntry>(props: EntryListProps<Entry>) {
  const { listing, view, cursorId, getCellProps, onRefresh } = props;
  const list = useRef<FlashListRef<Entry>>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const columnCount = useColumnCount(view.layout);
  const isGrid = view.layout === 'grid';
  const hasColumns = useLayout().hasTwoColumns && !isGrid;

  const scrollToEntry = useEffectEvent((id: string) => {
    const index = listing.entries.findIndex((entry) => entry.id === id);
    const cell = index >= 0 && list.current?.getLayout(index);
    if (!list.current || !cell) return;
    const currentOffset = list.current.getAbsoluteLastScrollOffset();
    const minOffset = cell.y + cell.height - list.current.getWindowSize().height;
    const offset = Math.min(cell.y, Math.max(minOffset, currentOffset));
    if (offset !== currentOffset) list.current.scrollToOffset({ offset, animated: false });
  });
  useEffect(() => {
    if (cursorId) scrollToEntry(cursorId);
  }, [cursorId]);

  const footer = (
    <View style={styles.footer}>
      {/* A spinner costs frames even while it is out of view. */}
      {listing.isLoadingMore && <Spinner />}
      {!listing.hasMore && (
        <Text variant="caption" color="muted">
          {formatCount(listing.entries.length, 'item')}
        </Text>
      )}
    </View>
  );

  return (
    <>
      {hasColumns && <ColumnHeader view={view} />}
      <VirtualList
        // A new order or filter starts at the top.
        key={JSON.stringify([view.query, columnCount])}
        ref={list}
        data={listing.entries}
        numColumns={columnCount}
        keyExtractor={(entry) => entry.id}
        getItemType={(entry) => (entry.isFolder ? 'folder' : 'file')}
        renderItem={({ item }) => (
          <EntryCell {...getCellProps(item)} isGrid={isGrid} hasColumns={hasColumns} />
        )}
        ItemSeparatorComponent={isGrid ? null : RowDivider}
        ListFooterComponent={footer}
        contentContainerStyle={isGrid ? styles.grid : undefined}
        // It would hide an entry that is added above the first one.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onEndReached={listing.loadMore}
        onEndReachedThreshold={6}
        refreshing={isRefreshing}
        onRefresh={() => {
          setIsRefreshing(true);
          void onRefresh().finally(() => setIsRefreshing(false));
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: spacing.sm, paddingTop: spacing.xs },
  footer: { height: FOOTER_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
