import type { RouteTable } from '../../navigation/route-table';
import { PlusScreen } from '../plus/PlusScreen';
import { StorageModeScreen } from '../storage-mode/StorageModeScreen';
import { SettingsScreen } from './SettingsScreen';
import { SignedInDevicesScreen } from './SignedInDevicesScreen';

export type SettingsParamList = {
  Settings: undefined;
  SignedInDevices: undefined;
  Plus: undefined;
  StorageMode: undefined;
};

export const settingsRoutes: RouteTable<SettingsParamList> = {
  Settings: { component: SettingsScreen, path: 'settings', stack: 'SettingsTab' },
  SignedInDevices: {
    component: SignedInDevicesScreen,
    path: 'settings/devices',
    stack: 'SettingsTab',
  },
  Plus: { component: PlusScreen, path: 'settings/plus', stack: 'SettingsTab' },
  StorageMode: { component: StorageModeScreen, path: 'settings/storage', stack: 'SettingsTab' },
};
