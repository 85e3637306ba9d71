import type { SpaceLocation } from '@tuckloft/core/client/node-directory';
import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import { formatCount } from '@tuckloft/core/format/format-count';
import { countLastCopies, listFilesAbsentFrom } from '@tuckloft/core/timeline/other-copies';
import { listCompanions } from '@tuckloft/core/timeline/timeline-queries';
import { useAccount } from '../../../account/use-account';
import { useDialogs } from '../../../kit/dialogs/use-dialogs';
import type { IconName } from '../../../kit/icon-names';
import { useToast } from '../../../kit/toast/use-toast';
import { usePlatform } from '../../../platform/use-platform';
import type { ArchiveItem } from '../../files/file-platform';
import { openFileContent, runFileOperations } from '../../files/space-source';
import type { ViewerAction } from '../../media/viewer-item';
import { usePhotos } from '../use-photos';
import { describeDeletion } from './action-messages';
import { copyToSharedSpace } from './share-items';
import { useRestore } from './use-restore';

interface ItemActionCallbacks {
  /** The user has committed to an action. */
  onStart?(): void;
  onDeleted?(): void;
}

/** `files` are the chosen items with their companions, and `itemCount` counts the items alone. */
type ActionHandler = (files: FileEntry[], itemCount: number) => Promise<void>;

/** The actions that the user may take on Timeline items, in a selection and in the viewer. */
export function useItemActions(
  { node, space }: SpaceLocation,
  { onStart, onDeleted }: ItemActionCallbacks,
) {
  const account = useAccount();
  const platform = usePlatform();
  const { gallery } = platform.photos;
  const { downloadManager } = platform.files;
  const { sources } = usePhotos().backup;
  const dialogs = useDialogs();
  const { showToast, showError } = useToast();
  const { restoreTask, restoreToGallery } = useRestore();
  const sharedSpace = node.spaces.find(
    ({ kind, access }) => kind === 'shared' && access === 'readwrite',
  );

  async function* listArchiveItems(files: FileEntry[]): AsyncIterable<ArchiveItem> {
    for (const file of files) {
      yield {
        relativePath: file.path.slice(1),
        modifiedAt: file.modifiedAt,
        content: openFileContent(account, file),
      };
    }
  }

  const downloadFiles: ActionHandler = async (files) => {
    const [firstFile] = files;
    if (firstFile && files.length === 1)
      await downloadManager?.saveContent(openFileContent(account, firstFile));
    else await downloadManager?.saveArchive('Photos.zip', listArchiveItems(files));
  };

  async function shareFiles(files: FileEntry[], itemCount: number, spaceId: string) {
    const newFiles = await listFilesAbsentFrom(account.database, spaceId, files);
    const outcome = await copyToSharedSpace(account, newFiles, spaceId);
    showToast(
      outcome === 'queued'
        ? `Will be shared when ${node.name} can be reached`
        : `${formatCount(itemCount, 'item is', 'items are')} in the shared space`,
    );
  }

  const deleteFiles: ActionHandler = async (files, itemCount) => {
    const isConfirmed = await dialogs.confirm({
      title: `Delete ${formatCount(itemCount, 'item')} from ${node.name}?`,
      message: describeDeletion(
        itemCount,
        await countLastCopies(account.database, sources.listPlans(), files),
      ),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onStart?.();
    const outcome = await runFileOperations(account, files, ({ id, version }) => ({
      type: 'delete',
      fileId: id,
      baseVersion: version,
    }));
    if (outcome === 'queued') return showToast(`Will be deleted when ${node.name} can be reached`);
    onDeleted?.();
    const undoDeletion = () =>
      runFileOperations(account, files, ({ id }) => ({ type: 'restore', fileId: id }));
    showToast(`Moved ${formatCount(itemCount, 'item')} to the trash`, {
      label: 'Undo',
      onPress: () => void undoDeletion().catch(showError),
    });
  };

  function getActions(items: FileEntry[]): ViewerAction[] {
    const actions: ViewerAction[] = [];
    function addAction(label: string, icon: IconName, runAction: ActionHandler) {
      const onPress = () => {
        if (runAction !== deleteFiles) onStart?.();
        listCompanions(account.database, space.id, items)
          .then((companions) => runAction([...items, ...companions], items.length))
          .catch(showError);
      };
      actions.push({ label, icon, onPress });
    }

    if (gallery && !restoreTask)
      addAction('Restore', 'download', (files) => restoreToGallery(gallery, files));
    if (!gallery && downloadManager) addAction('Download', 'download', downloadFiles);
    if (sharedSpace && space.kind === 'private') {
      addAction('Add to Shared', 'people', (files, itemCount) =>
        shareFiles(files, itemCount, sharedSpace.id),
      );
    }
    if (space.access === 'readwrite') addAction('Delete', 'delete', deleteFiles);
    return actions;
  }

  return { getActions, restoreTask };
}
