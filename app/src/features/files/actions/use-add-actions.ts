import { formatCount } from '@tuckloft/core/format/format-count';
import { joinPath } from '@tuckloft/core/rules/paths';
import { useToast } from '../../../kit/toast/use-toast';
import { usePlatform } from '../../../platform/use-platform';
import type { BrowserSource, ForegroundTask } from '../browser/browser-source';
import type { PickedItems } from '../picked-items';
import { listActions, type BrowserAction } from './browser-action';
import { useCreateFolder } from './use-create-folder';
import type { RunTask } from './use-foreground-task';
import { useRunChange } from './use-run-change';

export interface AddActions {
  /** Upload and New folder, as far as the source allows them. */
  addActions: BrowserAction[];
  uploadItems(items: Promise<PickedItems>, parentPath: string): void;
}

export function useAddActions(
  source: Pick<BrowserSource, 'uploadFiles' | 'createFolder' | 'queryKey'>,
  path: string,
  runTask: RunTask,
): AddActions {
  const { pickItems } = usePlatform().files;
  const { showError } = useToast();
  const runChange = useRunChange(source.queryKey);
  const createFolder = useCreateFolder(source);

  async function sendItems(items: PickedItems, parentPath: string, task: ForegroundTask) {
    const outcome =
      items.files.length > 0 && (await source.uploadFiles?.(items.files, parentPath, task));
    for (const folderPath of items.emptyFolderPaths) {
      await source.createFolder?.(joinPath(parentPath, folderPath));
    }
    // Queued uploads show in the transfer bar instead of a toast.
    return outcome === 'done' ? outcome : null;
  }

  function uploadItems(pendingItems: Promise<PickedItems>, parentPath: string) {
    pendingItems
      .then((items) =>
        runChange(
          runTask('Uploading', (task) => sendItems(items, parentPath, task)),
          `Uploaded ${formatCount(items.files.length, 'file')}`,
        ),
      )
      .catch(showError);
  }

  const addActions = listActions(
    source.uploadFiles && {
      label: 'Upload files',
      icon: 'upload',
      shortcuts: ['u'],
      onPress: () => uploadItems(pickItems('files'), path),
    },
    source.uploadFiles && {
      label: 'Upload folder',
      icon: 'uploadFolder',
      onPress: () => uploadItems(pickItems('folder'), path),
    },
    createFolder && {
      label: 'New folder',
      icon: 'newFolder',
      shortcuts: ['n'],
      onPress: () => createFolder(path),
    },
  );
  return { addActions, uploadItems };
}
