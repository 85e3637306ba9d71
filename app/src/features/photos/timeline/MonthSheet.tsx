import type { TimelineMonth } from '@tuckloft/core/timeline/timeline-layout';
import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '../../../kit/Sheet';
import { Text } from '../../../kit/Text';
import { Touchable } from '../../../kit/Touchable';
import { radii, sizes, spacing } from '../../../theme/metrics';
import { useColors } from '../../../theme/use-colors';
import { formatMonth } from './format-period';

const MONTH_NUMBERS = Array.from({ length: 12 }, (_, index) => String(index + 1).padStart(2, '0'));

interface MonthSheetProps {
  months: TimelineMonth[];
  onSelect(month: TimelineMonth): void;
  onClose(): void;
}

export function MonthSheet({ months, onSelect, onClose }: MonthSheetProps) {
  const colors = useColors();
  const years = [...new Set(months.map(({ month }) => month.slice(0, 4)))];

  function renderMonth(month: string) {
    const target = months.find((candidate) => candidate.month === month);
    return (
      <View key={month} style={styles.cell}>
        <Touchable
          aria-label={formatMonth(month)}
          disabled={!target}
          onPress={() => target && onSelect(target)}
          style={[styles.month, target && { backgroundColor: colors.raised }]}
        >
          <Text variant="detailStrong" maxFontSizeMultiplier={1.5}>
            {dayjs(month).format('MMM')}
          </Text>
        </Touchable>
      </View>
    );
  }

  return (
    <Sheet title="Go to month" onClose={onClose}>
      {years.map((year) => (
        <View key={year}>
          <Text role="heading" aria-level={3} variant="bodyStrong" style={styles.year}>
            {year}
          </Text>
          <View style={styles.grid}>
            {MONTH_NUMBERS.map((monthNumber) => renderMonth(`${year}-${monthNumber}`))}
          </View>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  year: { paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '16.66%', padding: 3 },
  month: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
});
