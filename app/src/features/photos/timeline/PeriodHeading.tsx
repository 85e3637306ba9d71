import { formatCount } from '@tuckloft/core/format/format-count';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../../account/use-account';
import { SelectionMark } from '../../../kit/SelectionMark';
import { Text } from '../../../kit/Text';
import { Touchable } from '../../../kit/Touchable';
import { radii, sizes, spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/use-layout';
import { formatDay, formatMonth } from './format-period';
import type { TimelineSelection } from './use-timeline-selection';

interface PeriodHeadingProps {
  type: 'month' | 'day';
  period: string;
  itemCount: number;
  selection: TimelineSelection;
}

export function PeriodHeading({ type, period, itemCount, selection }: PeriodHeadingProps) {
  const { clock } = useAccount();
  const { hasSidebar, hasLargeText } = useLayout();
  const isMonth = type === 'month';
  const title = isMonth ? formatMonth(period) : formatDay(period, clock.now());
  const isSelected = selection.isPeriodSelected(period, itemCount);
  return (
    <View style={[styles.heading, isMonth && styles.month, !hasSidebar && styles.inset]}>
      {selection.isActive && (
        <Touchable
          role="checkbox"
          aria-label={`Select ${title}`}
          aria-checked={isSelected}
          onPress={() => selection.togglePeriod(period)}
          style={styles.mark}
        >
          <SelectionMark isSelected={isSelected} />
        </Touchable>
      )}
      <Text
        role="heading"
        aria-level={isMonth ? 2 : 3}
        variant={isMonth ? 'section' : 'bodyStrong'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.title}
      >
        {title}
      </Text>
      {isMonth && !hasLargeText && (
        <Text variant="detail" color="muted" style={styles.count}>
          {formatCount(itemCount, 'item')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
  },
  month: { marginTop: spacing.md, marginBottom: -spacing.sm, paddingEnd: sizes.touchTarget },
  inset: { paddingStart: spacing.gutter },
  title: { flexShrink: 1 },
  count: { marginStart: spacing.sm, marginTop: spacing.xs },
  mark: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginStart: -spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
  },
});
