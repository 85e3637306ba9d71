import { restoreFiles } from '@tuckloft/core/backup/restore-files';
import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import type { Gallery } from '@tuckloft/core/ports/gallery';
import { useAccount } from '../../../account/use-account';
import { useDialogs } from '../../../kit/dialogs/use-dialogs';
import { useToast } from '../../../kit/toast/use-toast';
import { useCancellableTask } from '../use-cancellable-task';
import { usePhotos } from '../use-photos';
import { describeRestore, describeRestoreFailures } from './action-messages';

export function useRestore() {
  const account = useAccount();
  const { sources } = usePhotos().backup;
  const dialogs = useDialogs();
  const { showToast } = useToast();
  const { task, runTask } = useCancellableTask();

  async function restoreToGallery(gallery: Gallery, files: FileEntry[]): Promise<void> {
    const result = await runTask(files.length, (controls) =>
      restoreFiles(account, { gallery, sources, files, ...controls }),
    );
    const failureText = describeRestoreFailures(result);
    if (failureText) await dialogs.alert({ title: describeRestore(result), message: failureText });
    else showToast(describeRestore(result));
  }

  return { restoreTask: task, restoreToGallery };
}
