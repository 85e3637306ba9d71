import type { StorageNode } from '@tuckloft/core/contract/models/storage-node';
import { StyleSheet, View } from 'react-native';
import { DevicePicture } from '../../artwork/DevicePicture';
import { joinDetails } from '../../format/join-details';
import { Divider } from '../../kit/Divider';
import { Icon } from '../../kit/Icon';
import { ProgressBar } from '../../kit/ProgressBar';
import { Text } from '../../kit/Text';
import { Touchable } from '../../kit/Touchable';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { spacing } from '../../theme/metrics';
import { HealthLine } from '../health/HealthLine';
import { formatIndexing, formatStorageUse, getStorageLimit, isNearlyFull } from './node-summary';
import { NodeStatusLine } from './NodeStatusLine';

const PICTURE_SIZE = 56;

interface DeviceRowProps {
  node: StorageNode;
}

export function DeviceRow({ node }: DeviceRowProps) {
  const { openScreen } = useAppNavigation();
  const captionParts = [
    formatStorageUse(node),
    node.role !== 'owner' && `Shared by ${node.ownerName}`,
  ];
  return (
    <>
      <Touchable onPress={() => openScreen('DeviceDetail', { nodeId: node.id })} style={styles.row}>
        <DevicePicture device={node} size={PICTURE_SIZE} isOff={node.status !== 'online'} />
        <View style={styles.text}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {node.name}
          </Text>
          <NodeStatusLine node={node} />
          <View aria-hidden style={styles.bar}>
            <ProgressBar
              label="Storage used"
              value={node.usedBytes}
              total={getStorageLimit(node)}
              color={isNearlyFull(node) ? 'warning' : 'accent'}
            />
          </View>
          <Text variant="caption" color="muted" numberOfLines={2} isTabular>
            {joinDetails(...captionParts)}
          </Text>
          <HealthLine node={node} />
          {node.health.indexing && (
            <Text variant="caption" color="accent" isTabular>
              {formatIndexing(node.health.indexing)}
            </Text>
          )}
        </View>
        <Icon name="chevronRight" size={20} color="muted" />
      </Touchable>
      <Divider inset={PICTURE_SIZE + 2 * spacing.gutter} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 14,
  },
  text: { flex: 1, alignSelf: 'flex-start' },
  bar: { marginTop: spacing.sm, marginBottom: 6 },
});
