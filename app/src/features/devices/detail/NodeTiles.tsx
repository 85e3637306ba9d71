import type { Space } from '@tuckloft/core/contract/models/space';
import type { StorageNode } from '@tuckloft/core/contract/models/storage-node';
import { formatBytes } from '@tuckloft/core/format/format-bytes';
import { formatCount } from '@tuckloft/core/format/format-count';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../../account/use-is-offline';
import { useAppNavigation } from '../../../navigation/use-app-navigation';
import { useGrants } from '../../../queries/grants';
import { spacing } from '../../../theme/metrics';
import { useRemoteApps } from '../../remote-apps/remote-app-queries';
import { useOpenSpace } from '../../spaces/use-open-space';
import { Tile } from './Tile';

interface NodeTilesProps {
  node: StorageNode;
  space: Space | undefined;
}

export function NodeTiles({ node, space }: NodeTilesProps) {
  const isOwner = node.role === 'owner';
  return (
    <View style={styles.tiles}>
      {space && <SpaceTiles node={node} space={space} />}
      {isOwner && node.capabilities.remoteApps && <RemoteAppsTile node={node} />}
      {isOwner && <MembersTile nodeId={node.id} />}
    </View>
  );
}

function SpaceTiles({ node, space }: { node: StorageNode; space: Space }) {
  const { openFiles, openTimeline } = useOpenSpace();
  const usage = node.spaceUsage.find(({ spaceId }) => spaceId === space.id);
  const mediaBytes = usage ? usage.bytesByCategory.image + usage.bytesByCategory.video : 0;
  return (
    <>
      <Tile
        icon="folder"
        title="Files"
        caption={usage?.fileCount ? formatCount(usage.fileCount, 'file') : 'Nothing yet'}
        onPress={() => openFiles(space.id)}
      />
      <Tile
        icon="photos"
        title="Timeline"
        caption={mediaBytes > 0 ? formatBytes(mediaBytes) : 'No photos yet'}
        onPress={() => openTimeline(space.id)}
      />
    </>
  );
}

function RemoteAppsTile({ node }: { node: StorageNode }) {
  const { openScreen } = useAppNavigation();
  const isOffline = useIsOffline() || node.status !== 'online';
  const appCount = useRemoteApps(node.id).data?.remoteApps.length;
  const onlineCaption = appCount ? formatCount(appCount, 'app') : 'Web, SSH, drives';
  return (
    <Tile
      icon="apps"
      title="Remote apps"
      caption={isOffline ? 'Unavailable offline' : onlineCaption}
      isDisabled={isOffline}
      onPress={() => openScreen('RemoteApps', { nodeId: node.id })}
    />
  );
}

function MembersTile({ nodeId }: { nodeId: string }) {
  const { openScreen } = useAppNavigation();
  const memberCount = useGrants(nodeId).data?.filter(({ revokedAt }) => !revokedAt).length;
  return (
    <Tile
      icon="people"
      title="Members"
      caption={memberCount ? formatCount(memberCount, 'person', 'people') : 'Invite family'}
      onPress={() => openScreen('Members', { nodeId })}
    />
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
