import { devicesRoutes } from '../features/devices/devices-routes';
import { filesRoutes } from '../features/files/files-routes';
import { membersRoutes } from '../features/members/members-routes';
import { photosRoutes } from '../features/photos/photos-routes';
import { remoteAppsRoutes } from '../features/remote-apps/remote-apps-routes';
import { settingsRoutes } from '../features/settings/settings-routes';
import type { RouteTable, TabName } from './route-table';
import type { ScreenName, ScreenParams } from './screen-params';

export const routes: RouteTable<ScreenParams> = {
  ...devicesRoutes,
  ...membersRoutes,
  ...remoteAppsRoutes,
  ...filesRoutes,
  ...photosRoutes,
  ...settingsRoutes,
};

export function listScreenNames(stack: TabName | 'Root'): ScreenName[] {
  return (Object.keys(routes) as ScreenName[]).filter((name) => routes[name].stack === stack);
}
