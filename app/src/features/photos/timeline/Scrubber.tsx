import {
  findMonthAt,
  type TimelineLayout,
  type TimelineMonth,
} from '@tuckloft/core/timeline/timeline-layout';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../../kit/Icon';
import { Text } from '../../../kit/Text';
import { radii, sizes, spacing } from '../../../theme/metrics';
import { useColors } from '../../../theme/use-colors';
import { formatMonth } from './format-period';

const HANDLE_SIZE = sizes.touchTarget;
const MIN_YEAR_SPACING = 28;

interface ScrubberProps {
  layout: TimelineLayout;
  height: number;
  /** The list's scroll position, from 0 to 1. */
  scrollFraction: SharedValue<number>;
  /** The month at the top of the list while it moves. */
  scrolledMonth: string | null;
  onScrub(month: TimelineMonth): void;
}

/** A handle at the edge that drags through the months. The month sheet is its keyboard equivalent. */
export function Scrubber({
  layout,
  height,
  scrollFraction,
  scrolledMonth,
  onScrub,
}: ScrubberProps) {
  const colors = useColors();
  const trackLength = height - HANDLE_SIZE - 2 * spacing.md;
  const dragFraction = useSharedValue<number | null>(null);
  const [draggedMonth, setDraggedMonth] = useState<string | null>(null);
  const shownMonth = draggedMonth ?? scrolledMonth;
  const bubbleStyle = [styles.bubble, { backgroundColor: colors.raised }];

  function handleDrag(fraction: number) {
    const month = findMonthAt(layout, fraction);
    if (!month || month.month === draggedMonth) return;
    setDraggedMonth(month.month);
    onScrub(month);
  }

  const drag = Gesture.Pan()
    .minDistance(2)
    .onChange(({ changeY }) => {
      const fraction = (dragFraction.get() ?? scrollFraction.get()) + changeY / trackLength;
      dragFraction.set(fraction);
      scheduleOnRN(handleDrag, clamp(fraction, 0, 1));
    })
    .onFinalize(() => {
      dragFraction.set(null);
      scheduleOnRN(setDraggedMonth, null);
    });
  const handlePosition = useAnimatedStyle(() => ({
    transform: [
      { translateY: clamp(dragFraction.get() ?? scrollFraction.get(), 0, 1) * trackLength },
    ],
  }));

  return (
    <View aria-hidden style={styles.track}>
      {draggedMonth !== null &&
        listYearMarks(layout, trackLength).map(({ year, top }) => (
          <View key={year} style={[styles.row, styles.year, { top }]}>
            <View style={bubbleStyle}>
              <Text variant="captionStrong">{year}</Text>
            </View>
          </View>
        ))}
      <Animated.View style={[styles.row, handlePosition]}>
        {shownMonth !== null && (
          <View style={[bubbleStyle, styles.month, draggedMonth !== null && styles.clearOfFinger]}>
            <Text variant="bodyStrong" numberOfLines={1}>
              {formatMonth(shownMonth)}
            </Text>
          </View>
        )}
        <GestureDetector gesture={drag}>
          <View testID="scrubber-handle" collapsable={false} style={styles.handleTarget}>
            <View style={[bubbleStyle, styles.handle]}>
              <Icon name="switcher" size={20} color={draggedMonth ? 'accent' : 'muted'} />
            </View>
          </View>
        </GestureDetector>
      </Animated.View>
    </View>
  );
}

/** Marks where each year starts on the track, leaving out those that would overlap. */
function listYearMarks({ rows, months }: TimelineLayout, trackLength: number) {
  const marks: { year: string; top: number }[] = [];
  for (const [index, { month, rowIndex }] of months.entries()) {
    const year = month.slice(0, 4);
    const top = (rowIndex / rows.length) * trackLength;
    const startsYear = !months[index - 1]?.month.startsWith(year);
    if (startsYear && top - (marks.at(-1)?.top ?? -Infinity) >= MIN_YEAR_SPACING)
      marks.push({ year, top });
  }
  return marks;
}

const styles = StyleSheet.create({
  track: { position: 'absolute', inset: 0, marginTop: spacing.md, pointerEvents: 'box-none' },
  row: {
    position: 'absolute',
    right: 0,
    height: HANDLE_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
  },
  bubble: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.capsule,
    boxShadow: '0 1px 5px #00000047',
  },
  year: { right: HANDLE_SIZE },
  clearOfFinger: { marginEnd: 56 },
  month: { pointerEvents: 'none', paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  handleTarget: {
    width: HANDLE_SIZE,
    alignItems: 'flex-end',
    paddingEnd: spacing.xs,
    cursor: 'pointer',
  },
  handle: { width: 28, height: HANDLE_SIZE, paddingHorizontal: 0 },
});
