import type { StorageNode } from '@tuckloft/core/contract/models/storage-node';
import { StyleSheet, View } from 'react-native';
import { DevicePicture } from '../../artwork/DevicePicture';
import type { ButtonAction } from '../../kit/Button';
import { Icon } from '../../kit/Icon';
import { Text } from '../../kit/Text';
import { Touchable } from '../../kit/Touchable';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/use-colors';

interface NodeCapsuleProps extends ButtonAction {
  node: StorageNode;
  detail?: string;
  isFullWidth?: boolean;
}

/** A capsule with a node's picture and name, which opens a menu. */
export function NodeCapsule({ node, detail, label, isFullWidth, onPress }: NodeCapsuleProps) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      feedback="fade"
      onPress={onPress}
      style={[styles.target, !isFullWidth && styles.fitted]}
    >
      <View style={[styles.capsule, { backgroundColor: colors.tile }]}>
        <DevicePicture device={node} size={24} isOff={node.status !== 'online'} />
        <Text variant="detailStrong" numberOfLines={1} style={styles.name}>
          {node.name}
        </Text>
        {detail ? (
          <Text variant="detail" color="muted">
            {detail}
          </Text>
        ) : null}
        <Icon name="switcher" size={18} color="muted" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center', borderRadius: radii.capsule },
  fitted: { alignSelf: 'flex-start', flexShrink: 1, maxWidth: '100%' },
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 6,
    paddingStart: spacing.md,
    paddingEnd: spacing.sm,
    borderRadius: radii.capsule,
  },
  name: { flexGrow: 1, flexShrink: 1 },
});
