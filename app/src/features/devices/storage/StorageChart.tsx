import { formatBytes } from '@tuckloft/core/format/format-bytes';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../kit/Text';
import { radii, spacing } from '../../../theme/metrics';
import { useColors } from '../../../theme/use-colors';
import { useLayout } from '../../../theme/use-layout';
import type { StorageShare } from './storage-breakdown';

interface StorageChartProps {
  shares: StorageShare[];
  totalBytes: number;
}

/** A stacked bar with its legend. */
export function StorageChart({ shares, totalBytes }: StorageChartProps) {
  const colors = useColors();
  const { hasLargeText } = useLayout();
  return (
    <>
      <View style={[styles.bar, { backgroundColor: colors.pressed }]}>
        {shares.map(({ label, byteCount, color }) => (
          <View
            key={label}
            style={[
              styles.segment,
              { width: `${(byteCount / Math.max(1, totalBytes)) * 100}%`, backgroundColor: color },
            ]}
          />
        ))}
      </View>
      {shares.length > 0 && (
        <View role="list" style={styles.legend}>
          {shares.map(({ label, byteCount, color }) => (
            <View
              key={label}
              role="listitem"
              accessible
              style={[styles.entry, hasLargeText && styles.fullWidth]}
            >
              <View style={[styles.swatch, { backgroundColor: color }]} />
              <Text variant="caption" style={styles.label}>
                {label}
              </Text>
              <Text variant="caption" color="muted" isTabular>
                {formatBytes(byteCount)}
              </Text>
            </View>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 1, height: 12, overflow: 'hidden', borderRadius: radii.badge },
  segment: { minWidth: 3 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.xs,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6, minWidth: '46%' },
  fullWidth: { width: '100%' },
  label: { flexGrow: 1 },
  swatch: { width: 8, height: 8, borderRadius: radii.capsule },
});
