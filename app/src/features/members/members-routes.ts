import type { RouteTable } from '../../navigation/route-table';
import { MemberScreen } from './MemberScreen';
import { MembersScreen } from './MembersScreen';

export type MembersParamList = {
  Members: { nodeId: string };
  Member: { nodeId: string; grantId: string };
};

export const membersRoutes: RouteTable<MembersParamList> = {
  Members: { component: MembersScreen, path: 'devices/:nodeId/members', stack: 'DevicesTab' },
  Member: {
    component: MemberScreen,
    path: 'devices/:nodeId/members/:grantId',
    stack: 'DevicesTab',
  },
};
