import type { SpaceLocation } from '@tuckloft/core/client/node-directory';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../kit/Badge';
import { spacing } from '../../theme/metrics';
import { useRemoteSourceItems } from '../remote-apps/use-remote-source-items';
import { SpaceCapsule } from '../spaces/SpaceCapsule';

interface LocationBarProps {
  location: SpaceLocation;
  onSelectSpace(spaceId: string): void;
}

/** The space switcher. Its menu also lists the remote storage that the node reaches. */
export function LocationBar({ location, onSelectSpace }: LocationBarProps) {
  const remoteSourceItems = useRemoteSourceItems(location.node.id);
  return (
    <View style={styles.bar}>
      <SpaceCapsule selection={location} extraItems={remoteSourceItems} onSelect={onSelectSpace} />
      {location.space.access === 'read' && (
        <View>
          <Badge icon="show" label="View only" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
});
