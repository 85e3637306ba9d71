import type { IconName } from '../kit/icon-names';
import type { TabName } from './route-table';
import type { ScreenName } from './screen-params';

export interface TabDefinition {
  name: TabName;
  label: string;
  icon: IconName;
  firstScreen: ScreenName;
}

export const tabs: TabDefinition[] = [
  { name: 'DevicesTab', label: 'Devices', icon: 'devices', firstScreen: 'Devices' },
  { name: 'FilesTab', label: 'Files', icon: 'folder', firstScreen: 'Files' },
  { name: 'PhotosTab', label: 'Photos', icon: 'photos', firstScreen: 'Timeline' },
  { name: 'TransfersTab', label: 'Transfers', icon: 'transfers', firstScreen: 'Transfers' },
  { name: 'SettingsTab', label: 'Settings', icon: 'settings', firstScreen: 'Settings' },
];
