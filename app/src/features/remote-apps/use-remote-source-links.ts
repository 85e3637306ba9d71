import { REMOTE_APP_TRAITS } from '@tuckloft/core/remote-apps/remote-app-types';
import { useIsOffline } from '../../account/use-is-offline';
import type { IconName } from '../../kit/icon-names';
import { useNode } from '../../queries/nodes';
import { describeAddress, TYPE_LABELS } from './remote-app-labels';
import { useRemoteApps } from './remote-app-queries';
import { useOpenRemoteApp } from './use-open-remote-app';

export interface RemoteSourceLink {
  id: string;
  name: string;
  detail: string;
  icon: IconName;
  open(): void;
}

/** The node's storage entries, as Files lists them. Members and offline devices have none. */
export function useRemoteSourceLinks(nodeId: string): RemoteSourceLink[] {
  const node = useNode(nodeId);
  const isOffline = useIsOffline();
  const isAvailable = node?.role === 'owner' && node.capabilities.remoteApps && !isOffline;
  const { data } = useRemoteApps(isAvailable ? nodeId : null);
  const openRemoteApp = useOpenRemoteApp();

  return (data?.remoteApps ?? [])
    .filter(({ type }) => REMOTE_APP_TRAITS[type].view === 'files')
    .map((remoteApp) => ({
      id: remoteApp.id,
      name: remoteApp.name,
      detail: describeAddress(remoteApp),
      icon: TYPE_LABELS[remoteApp.type].icon,
      open: () => openRemoteApp(remoteApp),
    }));
}
