import type { FlashListRef } from '@shopify/flash-list';
import {
  buildTimelineLayout,
  type ItemPosition,
  type TimelineMonth,
  type TimelineRow,
} from '@tuckloft/core/timeline/timeline-layout';
import type { TimelineDay } from '@tuckloft/core/timeline/timeline-queries';
import { useCallback, useMemo, useRef, useState } from 'react';
import { StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useScreenInsets } from '../../../kit/use-screen-insets';
import { VirtualList } from '../../../kit/VirtualList';
import { sizes, spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/use-layout';
import { getGridMetrics, TILE_GAP } from '../grid-metrics';
import { DayTiles } from './DayTiles';
import { MonthSheet } from './MonthSheet';
import { PeriodHeading } from './PeriodHeading';
import { Scrubber } from './Scrubber';

import type { TimelineSelection } from './use-timeline-selection';
import { useTransientValue } from './use-transient-value';

const MIN_ROWS_FOR_SCRUBBER = 16;
const MONTH_LABEL_MS = 1_200;
const PHONE_PADDING = { paddingLeft: 0, paddingRight: 0 };
/** Aligns the tiles with the title, and gives the scrubber a column of its own. */
const DESKTOP_PADDING = { paddingLeft: spacing.gutter, paddingRight: sizes.touchTarget };

interface TimelineGridProps {
  spaceId: string;
  days: TimelineDay[];
  selection: TimelineSelection;
  isMonthSheetOpen: boolean;
  onMonthSheetClose(): void;
  onOpen(position: ItemPosition): void;
}

const getRowKey = (row: TimelineRow) => row.key;
const getRowType = (row: TimelineRow) => row.type;

export function TimelineGrid(props: TimelineGridProps) {
  const { spaceId, days, selection, isMonthSheetOpen, onMonthSheetClose, onOpen } = props;
  const listRef = useRef<FlashListRef<TimelineRow>>(null);
  const { contentWidth, hasSidebar } = useLayout();
  const insets = useScreenInsets();
  // Starting from the expected width saves a frame before the first tiles.
  const [size, setSize] = useState({ width: contentWidth - insets.left - insets.right, height: 0 });
  const [isAtTop, setIsAtTop] = useState(true);
  const [scrolledMonth, showScrolledMonth] = useTransientValue<string>(MONTH_LABEL_MS);
  const scrollFraction = useSharedValue(0);
  const padding = hasSidebar ? DESKTOP_PADDING : PHONE_PADDING;
  const { columnCount, tileSize } = getGridMetrics(
    size.width - padding.paddingLeft - padding.paddingRight,
  );
  const layout = useMemo(() => buildTimelineLayout(days, columnCount), [days, columnCount]);

  const renderRow = useCallback(
    ({ item: row }: { item: TimelineRow }) =>
      row.type === 'month' ? (
        <PeriodHeading
          type="month"
          period={row.month}
          itemCount={row.itemCount}
          selection={selection}
        />
      ) : (
        <View style={styles.row}>
          {row.runs.map((run, index) => (
            <DayTiles
              key={index}
              spaceId={spaceId}
              run={run}
              tileSize={tileSize}
              hasTrailingGap={index < row.runs.length - 1}
              selection={selection}
              onOpen={onOpen}
            />
          ))}
        </View>
      ),
    [spaceId, tileSize, selection, onOpen],
  );

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    scrollFraction.set(
      contentOffset.y / Math.max(1, contentSize.height - layoutMeasurement.height),
    );
    setIsAtTop(contentOffset.y <= 0);
    // The first visible row may show only a sliver.
    const rowIndex = (listRef.current?.getFirstVisibleIndex() ?? 0) + 1;
    showScrolledMonth(layout.rows[rowIndex]?.month ?? null);
  }

  function scrollToMonth({ rowIndex }: TimelineMonth) {
    void listRef.current?.scrollToIndex({ index: rowIndex, animated: false });
  }

  return (
    <View
      style={styles.fill}
      // A hidden tab measures 0, and must keep its layout and scroll position.
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setSize(nativeEvent.layout)}
    >
      <VirtualList
        ref={listRef}
        data={layout.rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        // The first row is a low heading, from which a larger batch would overestimate the rows in view.
        overrideProps={{ initialDrawBatchSize: 4 }}
        contentContainerStyle={padding}
        // At the top, new photos come into view. Further down, they do not move what is shown.
        maintainVisibleContentPosition={{ disabled: isAtTop }}
        showsVerticalScrollIndicator={false}
        onScroll={handleScroll}
      />
      {layout.months.length > 1 && layout.rows.length >= MIN_ROWS_FOR_SCRUBBER && (
        <Scrubber
          layout={layout}
          height={size.height}
          scrollFraction={scrollFraction}
          scrolledMonth={scrolledMonth}
          onScrub={scrollToMonth}
        />
      )}
      {isMonthSheetOpen && (
        <MonthSheet
          months={layout.months}
          onClose={onMonthSheetClose}
          onSelect={(month) => {
            onMonthSheetClose();
            scrollToMonth(month);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', gap: TILE_GAP, paddingBottom: TILE_GAP },
});
