import { REMOTE_APP_TRAITS } from '@tuckloft/core/remote-apps/remote-app-types';
import { useIsOffline } from '../../account/use-is-offline';
import type { MenuItem } from '../../kit/menu/use-menu';
import { useNode } from '../../queries/nodes';
import { TYPE_LABELS } from './remote-app-labels';
import { useRemoteApps } from './remote-app-queries';
import { useOpenRemoteApp } from './use-open-remote-app';

/** Menu items that open the node's storage entries. Members and offline devices have none. */
export function useRemoteSourceItems(nodeId: string): MenuItem[] {
  const node = useNode(nodeId);
  const isOffline = useIsOffline();
  const isAvailable = node?.role === 'owner' && node.capabilities.remoteApps && !isOffline;
  const { data } = useRemoteApps(isAvailable ? nodeId : null);
  const openRemoteApp = useOpenRemoteApp();

  return (data?.remoteApps ?? [])
    .filter(({ type }) => REMOTE_APP_TRAITS[type].view === 'files')
    .map((remoteApp, index) => ({
      label: remoteApp.name,
      detail: TYPE_LABELS[remoteApp.type].name,
      icon: TYPE_LABELS[remoteApp.type].icon,
      startsGroup: index === 0,
      onPress: () => openRemoteApp(remoteApp),
    }));
}
