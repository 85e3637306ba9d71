import type { Space } from '@tuckloft/core/contract/models/space';
import type { StorageNode } from '@tuckloft/core/contract/models/storage-node';
import { formatBytes } from '@tuckloft/core/format/format-bytes';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../../kit/Divider';
import { FormRow } from '../../../kit/FormRow';
import { Text } from '../../../kit/Text';
import { useUpdateNode } from '../../../queries/nodes';
import { radii, spacing } from '../../../theme/metrics';
import { useColors } from '../../../theme/use-colors';
import { formatStorageUse, getStorageLimit, isNearlyFull } from '../node-summary';
import { QuotaSheet } from './QuotaSheet';
import { listStorageShares } from './storage-breakdown';
import { StorageChart } from './StorageChart';

interface StorageTileProps {
  node: StorageNode;
  /** The space whose use is split by category. */
  space: Space | undefined;
}

export function StorageTile({ node, space }: StorageTileProps) {
  const colors = useColors();
  return (
    <View style={[styles.tile, { backgroundColor: colors.surface }]}>
      <View style={styles.usage}>
        <View style={styles.heading}>
          <Text role="heading" aria-level={2} variant="bodyStrong">
            Storage
          </Text>
          <Text variant="detail" color={isNearlyFull(node) ? 'warning' : 'muted'} isTabular>
            {formatStorageUse(node)}
          </Text>
        </View>
        <StorageChart
          shares={listStorageShares(node, space?.id)}
          totalBytes={getStorageLimit(node)}
        />
      </View>
      {node.role === 'owner' && <QuotaRow node={node} />}
    </View>
  );
}

function QuotaRow({ node }: { node: StorageNode }) {
  const updateNode = useUpdateNode(node.id);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Divider inset={spacing.gutter} />
      <FormRow
        label="Quota"
        value={node.quotaBytes === null ? 'No limit' : formatBytes(node.quotaBytes)}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <QuotaSheet
          title="Quota"
          message="The most that Tuckloft may store on this device, for everyone together. Trash and old versions count."
          quotaBytes={node.quotaBytes}
          bounds={node}
          onSave={(quotaBytes) => updateNode.mutateAsync({ quotaBytes })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { overflow: 'hidden', borderRadius: Math.min(radii.tile, radii.dialog) },
  usage: { gap: spacing.md, padding: spacing.gutter },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
