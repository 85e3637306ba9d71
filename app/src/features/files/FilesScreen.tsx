import type { SpaceLocation } from '@tuckloft/core/client/node-directory';
import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import { ROOT_PATH } from '@tuckloft/core/rules/paths';
import { isTextFile } from '@tuckloft/core/text/text-file';
import { isTransferActive, type Transfer } from '@tuckloft/core/transfers/transfer';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from '../../account/use-account';
import { Screen } from '../../kit/Screen';
import { useToast } from '../../kit/toast/use-toast';
import type { ScreenProps } from '../../navigation/screen-params';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useSpace } from '../../queries/nodes';
import { NoSpaceState } from '../spaces/NoSpaceState';
import { useSelectedSpace } from '../spaces/use-selected-space';
import { TransferBar } from '../transfers/TransferBar';
import { listActions } from './actions/browser-action';
import { FileBrowser } from './browser/FileBrowser';
import { LocationBar } from './LocationBar';
import { SpaceBanner } from './SpaceBanner';
import { useFolderNavigation } from './use-folder-navigation';
import { useSpaceChanges } from './use-space-changes';
import { useSpaceSource } from './use-space-source';

export function FilesScreen(props: ScreenProps<'Files'>) {
  const { spaceId, folder = ROOT_PATH } = props.route.params ?? {};
  const linkedLocation = useSpace(spaceId);
  const { selection } = useSelectedSpace('files');
  const showFolder = useFolderNavigation(props);
  const location = linkedLocation ?? selection;

  if (!location) {
    return (
      <Screen title="Files" hasLargeTitle>
        <NoSpaceState />
      </Screen>
    );
  }
  return (
    <SpaceBrowser
      location={location}
      path={linkedLocation ? folder : ROOT_PATH}
      showFolder={showFolder}
    />
  );
}

function listQueuedActions(transfers: readonly Transfer[]): Transfer[] {
  return transfers.filter(
    (transfer) => transfer.direction === 'action' && isTransferActive(transfer),
  );
}

interface SpaceBrowserProps {
  location: SpaceLocation;
  path: string;
  showFolder(spaceId: string, path: string): void;
}

function SpaceBrowser({ location, path, showFolder }: SpaceBrowserProps) {
  const { node, space } = location;
  const { sync, transfers } = useAccount();
  const { pushScreen } = useAppNavigation();
  const { showError } = useToast();
  const source = useSpaceSource(space);
  const queuedActions = useStore(
    transfers.store,
    useShallow((state) => listQueuedActions(state.transfers)),
  );
  useSpaceChanges(space.id);

  function openInEditor(file: FileEntry): boolean {
    if (!isTextFile(file)) return false;
    pushScreen('Editor', { fileId: file.id });
    return true;
  }

  const getHistoryActions = (file: FileEntry) =>
    listActions(
      file.version > 1 && {
        label: 'Version history',
        icon: 'history',
        onPress: () => pushScreen('Versions', { fileId: file.id }),
      },
    );
  const trashActions = listActions(
    space.access === 'readwrite' && {
      label: 'Trash',
      icon: 'delete',
      onPress: () => pushScreen('Trash', { spaceId: space.id }),
    },
  );

  return (
    <FileBrowser
      source={source}
      path={path}
      queuedActions={queuedActions}
      banner={<SpaceBanner node={node} />}
      locationBar={
        <LocationBar
          location={location}
          onSelectSpace={(spaceId) => showFolder(spaceId, ROOT_PATH)}
        />
      }
      statusBar={<TransferBar />}
      extraMenuActions={trashActions}
      getExtraActions={getHistoryActions}
      onNavigate={(folderPath) => showFolder(space.id, folderPath)}
      onOpenFile={openInEditor}
      onRefresh={() => sync.syncNow().catch(showError)}
    />
  );
}
