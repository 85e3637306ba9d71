import type { RouteTable } from '../../navigation/route-table';
import { TransfersScreen } from '../transfers/TransfersScreen';
import { EditorScreen } from './editor/EditorScreen';
import { FilesScreen } from './FilesScreen';
import { TrashScreen } from './history/TrashScreen';
import { VersionsScreen } from './history/VersionsScreen';

export type FilesParamList = {
  /** Without params, the root folder of the selected space. */
  Files: { spaceId?: string; folder?: string } | undefined;
  Trash: { spaceId: string };
  Editor: { fileId: string };
  Versions: { fileId: string };
  Transfers: undefined;
};

export const filesRoutes: RouteTable<FilesParamList> = {
  Files: { component: FilesScreen, path: 'files', stack: 'FilesTab' },
  Trash: { component: TrashScreen, path: 'trash/:spaceId', stack: 'FilesTab' },
  Editor: { component: EditorScreen, path: 'edit/:fileId', stack: 'FilesTab' },
  Versions: { component: VersionsScreen, path: 'versions/:fileId', stack: 'FilesTab' },
  Transfers: { component: TransfersScreen, path: 'transfers', stack: 'TransfersTab' },
};
