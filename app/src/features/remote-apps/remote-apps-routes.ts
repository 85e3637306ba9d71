import type { RouteTable } from '../../navigation/route-table';
import { AddRemoteAppScreen, EditRemoteAppScreen } from './form/RemoteAppFormScreens';
import { RemoteAppsScreen } from './RemoteAppsScreen';
import { RemoteFilesScreen } from './storage/RemoteFilesScreen';
import { TerminalScreen } from './terminal/TerminalScreen';
import { WebAppScreen } from './web/WebAppScreen';

type RemoteAppParams = { nodeId: string; remoteAppId: string };

export type RemoteAppsParamList = {
  RemoteApps: { nodeId: string };
  AddRemoteApp: { nodeId: string };
  EditRemoteApp: RemoteAppParams;
  WebApp: RemoteAppParams;
  Terminal: RemoteAppParams;
  RemoteFiles: RemoteAppParams & { path?: string };
};

const LIST_PATH = 'devices/:nodeId/apps';
const ENTRY_PATH = `${LIST_PATH}/:remoteAppId`;

export const remoteAppsRoutes: RouteTable<RemoteAppsParamList> = {
  RemoteApps: { component: RemoteAppsScreen, path: LIST_PATH, stack: 'DevicesTab' },
  AddRemoteApp: { component: AddRemoteAppScreen, path: `${LIST_PATH}/new`, stack: 'DevicesTab' },
  EditRemoteApp: {
    component: EditRemoteAppScreen,
    path: `${ENTRY_PATH}/edit`,
    stack: 'DevicesTab',
  },
  RemoteFiles: { component: RemoteFilesScreen, path: `${ENTRY_PATH}/files`, stack: 'FilesTab' },
  WebApp: { component: WebAppScreen, path: `${ENTRY_PATH}/web`, stack: 'Root' },
  Terminal: {
    component: TerminalScreen,
    path: `${ENTRY_PATH}/terminal`,
    stack: 'Root',
    // A stray swipe must not hang up on a running program.
    options: { gestureEnabled: false },
  },
};
