import { displayNameSchema } from '@tuckloft/core/contract/models/fields';
import type { StorageNode } from '@tuckloft/core/contract/models/storage-node';
import { useDialogs } from '../../../kit/dialogs/use-dialogs';
import { IconButton } from '../../../kit/IconButton';
import { getPressAnchor, useMenu, type MenuItem } from '../../../kit/menu/use-menu';
import { useToast } from '../../../kit/toast/use-toast';
import { useAppNavigation } from '../../../navigation/use-app-navigation';
import { useRemoveNode, useUpdateNode } from '../../../queries/nodes';

interface NodeMenuButtonProps {
  node: StorageNode;
}

/** The owner's menu for renaming and removing a node. */
export function NodeMenuButton({ node }: NodeMenuButtonProps) {
  const dialogs = useDialogs();
  const { openMenu } = useMenu();
  const { showToast, showError } = useToast();
  const { openScreen } = useAppNavigation();
  const updateNode = useUpdateNode(node.id);
  const removeNode = useRemoveNode();

  function promptForName() {
    void dialogs.prompt({
      title: 'Rename device',
      label: 'Name',
      confirmLabel: 'Save',
      initialValue: node.name,
      schema: displayNameSchema,
      onSubmit: (name) => updateNode.mutateAsync({ name }),
    });
  }

  async function confirmRemoval() {
    const mirrorWarning = node.mirrorNodeId
      ? ' If it is lost, first make its second copy the main device.'
      : '';
    const isConfirmed = await dialogs.confirm({
      title: `Remove ${node.name}?`,
      message: `You and its members can no longer open it, and backups to it stop. Nothing on its disk is deleted: pair it again to get everything back.${mirrorWarning}`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeNode.mutateAsync(node.id);
    openScreen('Devices');
    showToast(`${node.name} was removed`);
  }

  const items: MenuItem[] = [
    { label: 'Rename', icon: 'edit', onPress: promptForName },
    {
      label: 'Remove device',
      icon: 'delete',
      isDestructive: true,
      onPress: () => void confirmRemoval().catch(showError),
    },
  ];

  return (
    <IconButton
      icon="more"
      label="Device options"
      onPress={(event) => openMenu({ items, anchor: getPressAnchor(event) })}
    />
  );
}
