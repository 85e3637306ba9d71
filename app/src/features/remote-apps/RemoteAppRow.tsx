import type { RemoteApp } from '@tuckloft/core/contract/models/remote-app';
import type { GestureResponderEvent } from 'react-native';
import { useDialogs } from '../../kit/dialogs/use-dialogs';
import { IconButton } from '../../kit/IconButton';
import { ListRow } from '../../kit/ListRow';
import { getPressAnchor, useMenu } from '../../kit/menu/use-menu';
import { Text } from '../../kit/Text';
import { useToast } from '../../kit/toast/use-toast';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useNode } from '../../queries/nodes';
import { describeAddress } from './remote-app-labels';
import { useDeleteRemoteApp } from './remote-app-queries';
import { RemoteAppIcon } from './RemoteAppIcon';
import { useOpenRemoteApp } from './use-open-remote-app';

interface RemoteAppRowProps {
  remoteApp: RemoteApp;
  isDisabled: boolean;
}

export function RemoteAppRow({ remoteApp, isDisabled }: RemoteAppRowProps) {
  const { id, nodeId, type, name } = remoteApp;
  const node = useNode(nodeId);
  const { openScreen } = useAppNavigation();
  const { openMenu } = useMenu();
  const { showError } = useToast();
  const dialogs = useDialogs();
  const openRemoteApp = useOpenRemoteApp();
  const deleteRemoteApp = useDeleteRemoteApp();

  async function confirmDeletion() {
    const isConfirmed = await dialogs.confirm({
      title: `Delete “${name}”?`,
      message:
        'It leaves this list on all your devices. The app itself and its files stay as they are.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await deleteRemoteApp.mutateAsync(remoteApp);
  }

  function showActions(event: GestureResponderEvent) {
    openMenu({
      title: name,
      anchor: getPressAnchor(event),
      items: [
        {
          label: 'Edit',
          icon: 'edit',
          onPress: () => openScreen('EditRemoteApp', { nodeId, remoteAppId: id }),
        },
        {
          label: 'Delete',
          icon: 'delete',
          isDestructive: true,
          onPress: () => void confirmDeletion().catch(showError),
        },
      ],
    });
  }

  return (
    <ListRow
      title={name}
      detail={describeAddress(remoteApp)}
      leading={<RemoteAppIcon type={type} />}
      actions={
        <IconButton
          icon="more"
          label={`Actions for ${name}`}
          color="muted"
          isDisabled={isDisabled}
          onPress={showActions}
        />
      }
      disabled={isDisabled}
      onPress={() => openRemoteApp(remoteApp)}
      onLongPress={showActions}
    >
      {type === 'samba' && node?.capabilities.samba === false && (
        <Text variant="detail" color="warning">
          Needs rclone on {node.name}
        </Text>
      )}
    </ListRow>
  );
}
