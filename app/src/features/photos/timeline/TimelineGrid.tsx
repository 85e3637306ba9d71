import { FlashList, type FlashListRef } from '@shopify/flash-list';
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
import { getGridMetrics } from '../grid-metrics';
import { MonthSheet } from './MonthSheet';
import { PeriodHeading } from './PeriodHeading';
import { Scrubber } from './Scrubber';
import { TileRow } from './TileRow';
import type { TimelineSelection } from './use-timeline-selection';

const MIN_ROWS_FOR_SCRUBBER = 20;

interface TimelineGridProps {
  spaceId: string;
  days: TimelineDay[];
  selection: TimelineSelection;
  isMonthSheetOpen: boolean;
  onMonthSheetClose(): void;
  onOpen(position: ItemPosition): void;
}

const getRowKey = (row: TimelineRow) =>
  row.type === 'tiles' ? `${row.period}+${row.dayOffset}` : row.period;
const getRowType = (row: TimelineRow) => row.type;

export function TimelineGrid(props: TimelineGridProps) {
  const { spaceId, days, selection, isMonthSheetOpen, onMonthSheetClose, onOpen } = props;
  const listRef = useRef<FlashListRef<TimelineRow>>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [isAtTop, setIsAtTop] = useState(true);
  const scrollFraction = useSharedValue(0);
  const { columnCount, tileSize } = getGridMetrics(size.width);
  const layout = useMemo(() => buildTimelineLayout(days, columnCount), [days, columnCount]);

  const renderRow = useCallback(
    ({ item: row }: { item: TimelineRow }) =>
      row.type === 'tiles' ? (
        <TileRow
          spaceId={spaceId}
          day={row.period}
          dayOffset={row.dayOffset}
          itemCount={row.itemCount}
          tileSize={tileSize}
          selection={selection}
          onOpen={onOpen}
        />
      ) : (
        <PeriodHeading {...row} selection={selection} />
      ),
    [spaceId, tileSize, selection, onOpen],
  );

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    scrollFraction.set(
      contentOffset.y / Math.max(1, contentSize.height - layoutMeasurement.height),
    );
    setIsAtTop(contentOffset.y <= 0);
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
      {size.width > 0 && (
        <FlashList
          ref={listRef}
          data={layout.rows}
          renderItem={renderRow}
          keyExtractor={getRowKey}
          getItemType={getRowType}
          // At the top, new photos come into view. Further down, they do not move what is shown.
          maintainVisibleContentPosition={{ disabled: isAtTop }}
          showsVerticalScrollIndicator={false}
          onScroll={handleScroll}
        />
      )}
      {layout.months.length > 1 && layout.rows.length >= MIN_ROWS_FOR_SCRUBBER && (
        <Scrubber
          layout={layout}
          height={size.height}
          scrollFraction={scrollFraction}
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

const styles = StyleSheet.create({ fill: { flex: 1 } });
