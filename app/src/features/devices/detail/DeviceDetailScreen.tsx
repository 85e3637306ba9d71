import type { Space } from '@tuckloft/core/contract/models/space';
import type { StorageNode } from '@tuckloft/core/contract/models/storage-node';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DevicePicture } from '../../../artwork/DevicePicture';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { Screen } from '../../../kit/Screen';
import { SegmentedControl } from '../../../kit/SegmentedControl';
import { Text } from '../../../kit/Text';
import type { ScreenProps } from '../../../navigation/screen-params';
import { useNode, useRefreshNodes } from '../../../queries/nodes';
import { spacing } from '../../../theme/metrics';
import { ConnectionBadge } from '../../connection/ConnectionBadge';
import { HealthNotices } from '../../health/HealthNotices';
import { HealthTile } from '../../health/HealthTile';
import { getNumberedSpaceLabel, getSpaceIcon, listSpaces } from '../../spaces/space-selection';
import { MissingNodeScreen } from '../MissingNodeScreen';
import { NodeStatusLine } from '../NodeStatusLine';
import { StorageTile } from '../storage/StorageTile';
import { IndexingProgress } from './IndexingProgress';
import { NodeMenuButton } from './NodeMenuButton';
import { NodeTiles } from './NodeTiles';

export function DeviceDetailScreen({ route }: ScreenProps<'DeviceDetail'>) {
  const { nodeId } = route.params;
  const node = useNode(nodeId);
  const refreshNodes = useRefreshNodes();
  const [spaceId, setSpaceId] = useState<string>();
  if (!node) return <MissingNodeScreen nodeId={nodeId} />;

  const spaces = listSpaces(node);
  const space = spaces.find(({ id }) => id === spaceId) ?? spaces[0];
  const spaceOptions = spaces.map((each) => ({
    value: each.id,
    label: getNumberedSpaceLabel({ node, space: each }),
    icon: getSpaceIcon(each),
  }));

  return (
    <Screen
      layout="column"
      banner={<OfflineBanner />}
      actions={node.role === 'owner' && <NodeMenuButton node={node} />}
      onRefresh={refreshNodes}
    >
      <View style={styles.summary}>
        <DevicePicture device={node} size={96} isOff={node.status !== 'online'} />
        <Text role="heading" variant="section" isCentered style={styles.name}>
          {node.name}
        </Text>
        <NodeStatusLine node={node} isCentered />
        <ConnectionBadge nodeId={node.id} />
      </View>
      <View style={styles.controls}>
        <HealthNotices node={node} />
        {node.health.indexing && <IndexingProgress indexing={node.health.indexing} />}
        {space && (
          <SegmentedControl
            label="Space"
            options={spaceOptions}
            value={space.id}
            onChange={setSpaceId}
          />
        )}
        {!node.isReadOnly && (
          <>
            <Text variant="caption" color="muted" isCentered style={styles.spaceNote}>
              {describeSpace(node, space)}
            </Text>
            <NodeTiles node={node} space={space} />
            <HealthTile node={node} />
            <StorageTile node={node} space={space} />
          </>
        )}
      </View>
    </Screen>
  );
}

function describeSpace(node: StorageNode, space: Space | undefined): string {
  if (!space) return `${node.ownerName} has turned off the shared space.`;
  if (space.access === 'read') return 'You can view and download these files.';
  return space.kind === 'private'
    ? 'Only you see this space in Tuckloft.'
    : 'Everyone invited to this device sees this space.';
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: 2 },
  name: { maxWidth: '100%' },
  controls: { gap: spacing.sm },
  spaceNote: { marginBottom: spacing.xs },
});
