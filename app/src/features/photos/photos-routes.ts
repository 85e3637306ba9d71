import type { RouteTable } from '../../navigation/route-table';
import { PhotoBackupScreen } from './backup/PhotoBackupScreen';
import { FreeUpSpaceScreen } from './free-up/FreeUpSpaceScreen';
import { TimelineScreen } from './timeline/TimelineScreen';

export type PhotosParamList = {
  Timeline: undefined;
  PhotoBackup: undefined;
  FreeUpSpace: { sourceId: string };
};

export const photosRoutes: RouteTable<PhotosParamList> = {
  Timeline: { component: TimelineScreen, path: 'photos', stack: 'PhotosTab' },
  PhotoBackup: { component: PhotoBackupScreen, path: 'photos/backup', stack: 'PhotosTab' },
  FreeUpSpace: {
    component: FreeUpSpaceScreen,
    path: 'photos/free-up/:sourceId',
    stack: 'PhotosTab',
  },
};
