import type { NodeHealth } from '@tuckloft/core/contract/models/node-status';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../../kit/ProgressBar';
import { Text } from '../../../kit/Text';
import { radii, spacing } from '../../../theme/metrics';
import { useColors } from '../../../theme/use-colors';
import { formatIndexing } from '../node-summary';

interface IndexingProgressProps {
  indexing: NonNullable<NodeHealth['indexing']>;
}

export function IndexingProgress({ indexing }: IndexingProgressProps) {
  const colors = useColors();
  return (
    <View style={[styles.panel, { backgroundColor: colors.surface }]}>
      <Text variant="detailStrong" isTabular>
        {formatIndexing(indexing)}
      </Text>
      <ProgressBar label="Indexing" value={indexing.doneCount} total={indexing.totalCount} />
      <Text variant="caption" color="muted">
        Files that were added on the device appear here as they are read.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, padding: spacing.gutter, borderRadius: radii.notice },
});
