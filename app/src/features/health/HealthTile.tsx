import type { StorageNode } from '@tuckloft/core/contract/models/storage-node';
import { formatCount } from '@tuckloft/core/format/format-count';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../account/use-now';
import { Button } from '../../kit/Button';
import { Divider } from '../../kit/Divider';
import { FormRow } from '../../kit/FormRow';
import { useToast } from '../../kit/toast/use-toast';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { radii, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/use-colors';
import { useIsDiskReachable, useNodeRequest } from './health-queries';
import { countCopies, describeLastCheck, describeSecondCopy } from './node-health';

interface HealthTileProps {
  node: StorageNode;
}

export function HealthTile({ node }: HealthTileProps) {
  const colors = useColors();
  const nowMs = useNow();
  const { openScreen } = useAppNavigation();
  const isOwner = node.role === 'owner';
  const copyCount = countCopies(node);
  return (
    <View style={[styles.tile, { backgroundColor: colors.surface }]}>
      <FormRow
        icon={copyCount === 2 ? 'shield' : 'storage'}
        label={formatCount(copyCount, 'copy', 'copies')}
        detail={describeSecondCopy(node, nowMs)}
        onPress={isOwner ? () => openScreen('SecondCopy', { nodeId: node.id }) : undefined}
      />
      <Divider inset={spacing.gutter} />
      <FormRow
        icon="verified"
        label="File check"
        detail={describeLastCheck(node, nowMs)}
        trailing={isOwner && <CheckButton node={node} />}
      />
    </View>
  );
}

function CheckButton({ node }: { node: StorageNode }) {
  const { showError } = useToast();
  const isDiskReachable = useIsDiskReachable(node);
  const startCheck = useNodeRequest(node.id, 'POST /storage/scrub');
  return (
    <Button
      variant="quiet"
      size="small"
      label="Check now"
      isDisabled={!isDiskReachable}
      isLoading={startCheck.isPending || (isDiskReachable && node.health.isScrubbing)}
      onPress={() => startCheck.mutate({}, { onError: showError })}
    />
  );
}

const styles = StyleSheet.create({
  tile: { overflow: 'hidden', borderRadius: Math.min(radii.tile, radii.dialog) },
});
