import type { SpaceLocation } from '@tuckloft/core/client/node-directory';
import { useEffect, useEffectEvent } from 'react';
import { useDialogs } from '../../../kit/dialogs/use-dialogs';
import { useNodes, useSpace } from '../../../queries/nodes';
import { listSpaceLocations } from '../../spaces/space-selection';
import { useSelectedSpace } from '../../spaces/use-selected-space';
import { useSpaceMenu } from '../../spaces/use-space-menu';
import { useOwnNodeId } from '../../storage-mode/use-own-node-id';
import { useBackupSettings } from './use-backup-settings';

/** A copy on the same phone is no backup, so its own node is never a target. */
function useTargetFilter(): (location: SpaceLocation) => boolean {
  const ownNodeId = useOwnNodeId();
  return ({ node, space }) => space.access === 'readwrite' && node.id !== ownNodeId;
}

export function usePossibleTargets(): SpaceLocation[] {
  return listSpaceLocations(useNodes().nodes).filter(useTargetFilter());
}

/** The backup's target and its menu. The first target is a private space, on the Timeline's node if possible. */
export function useBackupTarget() {
  const dialogs = useDialogs();
  const { settings, updateSettings } = useBackupSettings();
  const target = useSpace(settings.spaceId);
  const timelineNodeId = useSelectedSpace('photos').selection?.node.id;
  const privateTargets = usePossibleTargets().filter(({ space }) => space.kind === 'private');
  const defaultSpaceId = (
    privateTargets.find(({ node }) => node.id === timelineNodeId) ?? privateTargets[0]
  )?.space.id;

  const applyDefault = useEffectEvent((spaceId: string) => updateSettings({ spaceId }));
  useEffect(() => {
    if (!settings.spaceId && defaultSpaceId) applyDefault(defaultSpaceId);
  }, [settings.spaceId, defaultSpaceId]);

  async function selectTarget({ node, space }: SpaceLocation): Promise<void> {
    if (space.id === settings.spaceId) return;
    const isConfirmed =
      space.kind === 'private' ||
      (await dialogs.confirm({
        title: 'Back up to the shared space?',
        message: `Every member of ${node.name} will see what you back up, and those who can edit can also delete it.`,
        confirmLabel: 'Use shared space',
      }));
    if (isConfirmed) updateSettings({ spaceId: space.id });
  }

  const openTargetMenu = useSpaceMenu({
    selection: target,
    filter: useTargetFilter(),
    onSelect: (_spaceId, location) => void selectTarget(location),
  });
  return { target, openTargetMenu };
}
