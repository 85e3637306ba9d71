import { freeUpSpace, type FreeUpResult } from '@tuckloft/core/backup/free-up-space';
import type { BackupItem } from '@tuckloft/core/backup/item-ledger';
import { formatCount } from '@tuckloft/core/format/format-count';
import { useEffect, useState } from 'react';
import { useAccount } from '../../../account/use-account';
import { useDialogs } from '../../../kit/dialogs/use-dialogs';
import { useToast } from '../../../kit/toast/use-toast';
import { useTargetName } from '../backup/use-backup-summary';
import { useCancellableTask } from '../use-cancellable-task';
import { useKeepAwake } from '../use-keep-awake';
import { useBackupState, usePhotos } from '../use-photos';
import { DELETION_EFFECTS } from './free-up-messages';

export function useFreeUp(sourceId: string) {
  const account = useAccount();
  const dialogs = useDialogs();
  const { showError } = useToast();
  const { backup } = usePhotos();
  const nodeName = useTargetName();
  const spaceId = useBackupState((state) => state.settings.spaceId);
  const { task, runTask } = useCancellableTask();
  const [result, setResult] = useState<FreeUpResult | null>(null);

  useKeepAwake(task !== null);

  // Leaving the screen cancels, so that nothing is deleted out of the user's sight.
  const cancelTask = task?.cancel;
  useEffect(() => cancelTask, [cancelTask]);

  async function confirmAndFree(items: BackupItem[]): Promise<void> {
    const source = backup.sources.findSource(sourceId);
    if (!spaceId || !source?.deleter)
      throw new Error(`source ${sourceId} has no target or no deleter`);
    const isConfirmed = await dialogs.confirm({
      title: `Delete ${formatCount(items.length, 'item')} from this phone?`,
      message: `${DELETION_EFFECTS[source.deleter.effect]}\n\n${nodeName} checks each copy again first, and keeps it.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const assetKeys = items.map(({ assetKey }) => assetKey);
    setResult(
      await runTask(items.length, (controls) =>
        freeUpSpace(account, { spaceId, source, assetKeys, ...controls }),
      ),
    );
    await backup.sources.scanSources();
    await backup.runAutomaticPass();
  }

  return {
    task,
    result,
    freeItems: (items: BackupItem[]) => void confirmAndFree(items).catch(showError),
  };
}
