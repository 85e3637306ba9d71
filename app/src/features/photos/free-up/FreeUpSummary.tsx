import { formatBytes } from '@tuckloft/core/format/format-bytes';
import { formatCount } from '@tuckloft/core/format/format-count';
import { sumSizeBytes } from '@tuckloft/core/rules/total-size';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../kit/Chip';
import { Text } from '../../../kit/Text';
import { sizes, spacing } from '../../../theme/metrics';
import { useTargetName } from '../backup/use-backup-summary';
import type { KeptGroup } from './free-up-messages';
import { KeptItems } from './KeptItems';
import { AGE_FILTERS, type FreeUpSelection } from './use-free-up-selection';

interface FreeUpSummaryProps {
  selection: FreeUpSelection;
  withheldGroups: KeptGroup[];
}

export function FreeUpSummary({ selection, withheldGroups }: FreeUpSummaryProps) {
  const nodeName = useTargetName();
  const { listedItems, selectedItems } = selection;
  return (
    <View style={styles.summary}>
      <View style={styles.headline}>
        <Text variant="heading" isTabular>
          {formatBytes(sumSizeBytes(selectedItems))} to free up
        </Text>
        <Text color="muted">
          {listedItems.length === 0
            ? 'No verified item is that old.'
            : `${formatCount(listedItems.length, 'item is', 'items are')} verified on ${nodeName}. Untick any that should also stay on this phone.`}
        </Text>
      </View>
      <View style={styles.filters}>
        {AGE_FILTERS.map(({ label, minAgeDays }) => (
          <Chip
            key={label}
            label={label}
            isSelected={minAgeDays === selection.minAgeDays}
            onPress={() => selection.setMinAgeDays(minAgeDays)}
          />
        ))}
      </View>
      <KeptItems groups={withheldGroups} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: spacing.sm,
    maxWidth: sizes.columnWidth,
    padding: spacing.gutter,
    paddingTop: spacing.sm,
  },
  headline: { gap: spacing.xs },
  filters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
