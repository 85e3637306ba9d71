import type { SpaceLocation } from '@tuckloft/core/client/node-directory';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../kit/Badge';
import { Icon } from '../../kit/Icon';
import { Text } from '../../kit/Text';
import { Touchable } from '../../kit/Touchable';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useRemoteSourceLinks } from '../remote-apps/use-remote-source-links';
import { SpaceCapsule } from '../spaces/SpaceCapsule';
import { HorizontalStrip } from './browser/HorizontalStrip';

interface LocationBarProps {
  location: SpaceLocation;
  onSelectSpace(spaceId: string): void;
}

/** The space switcher, followed by the remote storage that the node reaches. */
export function LocationBar({ location, onSelectSpace }: LocationBarProps) {
  const remoteSources = useRemoteSourceLinks(location.node.id);
  return (
    <HorizontalStrip>
      <SpaceCapsule selection={location} onSelect={onSelectSpace} />
      {location.space.access === 'read' && (
        <View>
          <Badge icon="show" label="View only" />
        </View>
      )}
      {remoteSources.map(({ id, name, icon, open }) => (
        <Touchable key={id} onPress={open} style={styles.source}>
          <Icon name={icon} size={18} color="muted" />
          <Text variant="detailStrong" color="muted" numberOfLines={1}>
            {name}
          </Text>
        </Touchable>
      ))}
    </HorizontalStrip>
  );
}

const styles = StyleSheet.create({
  source: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.capsule,
  },
});
