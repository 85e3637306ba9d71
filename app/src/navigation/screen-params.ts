import type { DevicesParamList } from '../features/devices/devices-routes';
import type { FilesParamList } from '../features/files/files-routes';
import type { MembersParamList } from '../features/members/members-routes';
import type { PhotosParamList } from '../features/photos/photos-routes';
import type { RemoteAppsParamList } from '../features/remote-apps/remote-apps-routes';
import type { SettingsParamList } from '../features/settings/settings-routes';
import type { RouteProps } from './route-table';

/** Every screen of a signed-in account, with its params. */
export type ScreenParams = DevicesParamList &
  MembersParamList &
  RemoteAppsParamList &
  FilesParamList &
  PhotosParamList &
  SettingsParamList;

export type ScreenName = keyof ScreenParams;

export type ScreenProps<Name extends ScreenName> = RouteProps<Name, ScreenParams[Name]>;
