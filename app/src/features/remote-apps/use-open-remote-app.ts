import type { RemoteApp } from '@tuckloft/core/contract/models/remote-app';
import { REMOTE_APP_TRAITS } from '@tuckloft/core/remote-apps/remote-app-types';
import { useAppNavigation } from '../../navigation/use-app-navigation';

const SCREEN_NAMES = { web: 'WebApp', terminal: 'Terminal', files: 'RemoteFiles' } as const;

export function useOpenRemoteApp(): (remoteApp: RemoteApp) => void {
  const { openScreen } = useAppNavigation();
  return ({ id, nodeId, type }) =>
    openScreen(SCREEN_NAMES[REMOTE_APP_TRAITS[type].view], { nodeId, remoteAppId: id });
}
