import { INVITE_PATH } from '../../navigation/app-urls';
import type { RouteTable } from '../../navigation/route-table';
import { SecondCopyScreen } from '../health/second-copy/SecondCopyScreen';
import { JoinDeviceScreen } from '../pairing/JoinDeviceScreen';
import { PairingScreen } from '../pairing/PairingScreen';
import { DeviceDetailScreen } from './detail/DeviceDetailScreen';
import { DevicesScreen } from './DevicesScreen';

export type DevicesParamList = {
  Devices: undefined;
  Pairing: { link?: string } | undefined;
  JoinDevice: { inviteCode?: string } | undefined;
  DeviceDetail: { nodeId: string };
  SecondCopy: { nodeId: string };
};

export const devicesRoutes: RouteTable<DevicesParamList> = {
  Devices: { component: DevicesScreen, path: 'devices', stack: 'DevicesTab' },
  Pairing: { component: PairingScreen, path: 'pair', stack: 'DevicesTab' },
  JoinDevice: { component: JoinDeviceScreen, path: INVITE_PATH, stack: 'DevicesTab' },
  DeviceDetail: { component: DeviceDetailScreen, path: 'devices/:nodeId', stack: 'DevicesTab' },
  SecondCopy: {
    component: SecondCopyScreen,
    path: 'devices/:nodeId/second-copy',
    stack: 'DevicesTab',
  },
};
