import type { SpaceLocation } from '@tuckloft/core/client/node-directory';
import { useStore } from 'zustand';
import { useAccount } from '../../../account/use-account';
import { useIsOffline } from '../../../account/use-is-offline';
import { EmptyState } from '../../../kit/EmptyState';
import { LoadingState } from '../../../kit/LoadingState';
import { useAppNavigation } from '../../../navigation/use-app-navigation';
import { usePlatform } from '../../../platform/use-platform';
import { useBackupState } from '../use-photos';

export function EmptyTimeline({ node, space }: SpaceLocation) {
  const { openScreen } = useAppNavigation();
  const { gallery } = usePlatform().photos;
  const isOffline = useIsOffline();
  const isBackupEnabled = useBackupState((state) => state.settings.enabled);
  const isListed = useStore(useAccount().sync.store, (state) =>
    state.completeSpaceIds.includes(space.id),
  );

  if (!isListed && isOffline) {
    return (
      <EmptyState
        icon="offline"
        title="Not available offline"
        message="These photos appear once the server can be reached."
      />
    );
  }
  if (!isListed) return <LoadingState />;
  if (space.kind === 'shared' || space.access === 'read') {
    return (
      <EmptyState
        icon="people"
        title="No photos here yet"
        message={`Photos and videos appear here when someone adds them to this space on ${node.name}.`}
      />
    );
  }
  if (!gallery) {
    return (
      <EmptyState
        icon="photos"
        title="No photos yet"
        message="Turn on backup in the phone app, or upload photos and videos in Files."
        action={{ label: 'Open Files', onPress: () => openScreen('Files', { spaceId: space.id }) }}
      />
    );
  }
  return (
    <EmptyState
      icon="photos"
      title="No photos yet"
      message={`Back up this phone to ${node.name}, and your photos and videos appear here by date.`}
      action={{
        label: isBackupEnabled ? 'View backup' : 'Set up backup',
        onPress: () => openScreen('PhotoBackup'),
      }}
    />
  );
}
