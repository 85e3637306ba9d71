import type { StorageNode } from '@tuckloft/core/contract/models/storage-node';
import { getPressAnchor, useMenu, type MenuItem } from '../../kit/menu/use-menu';
import type { TabName } from '../../navigation/route-table';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useNode, useNodes } from '../../queries/nodes';
import { NodeCapsule } from './NodeCapsule';
import { listSpaces } from './space-selection';
import { useOpenSpace } from './use-open-space';
import { useSelectedSpace } from './use-selected-space';

interface DeviceSwitcherProps {
  currentTab: TabName | undefined;
  /** The node that the current screen is about, if its params name one. */
  screenNodeId: string | undefined;
}

/** Moves both Files and Photos to another node, keeping each on its kind of space. */
export function DeviceSwitcher({ currentTab, screenNodeId }: DeviceSwitcherProps) {
  const { nodes } = useNodes();
  const { openMenu } = useMenu();
  const { openScreen } = useAppNavigation();
  const { openFiles } = useOpenSpace();
  const files = useSelectedSpace('files');
  const photos = useSelectedSpace('photos');
  const currentNode =
    useNode(screenNodeId) ?? (currentTab === 'PhotosTab' ? photos : files).selection?.node;
  if (!currentNode) return null;

  function switchNode(node: StorageNode) {
    const [filesSpace] = listSpaces(node, files.selection?.space.kind);
    const [photosSpace] = listSpaces(node, photos.selection?.space.kind);
    if (photosSpace) photos.selectSpace(photosSpace.id);
    if (filesSpace) files.selectSpace(filesSpace.id);

    if (currentTab === 'FilesTab' && filesSpace) openFiles(filesSpace.id);
    else if (currentTab !== 'PhotosTab') openScreen('DeviceDetail', { nodeId: node.id });
  }

  const items: MenuItem[] = [
    ...nodes.map((node) => ({
      label: node.name,
      icon: 'storage' as const,
      isChecked: node.id === currentNode.id,
      onPress: () => switchNode(node),
    })),
    { label: 'Add device', icon: 'add', startsGroup: true, onPress: () => openScreen('Pairing') },
  ];

  return (
    <NodeCapsule
      isFullWidth
      node={currentNode}
      label={`Switch device: ${currentNode.name}`}
      onPress={(event) => openMenu({ items, anchor: getPressAnchor(event) })}
    />
  );
}
