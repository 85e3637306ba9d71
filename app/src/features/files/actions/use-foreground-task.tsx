import { formatBytes } from '@tuckloft/core/format/format-bytes';
import { useState } from 'react';
import { useAccount } from '../../../account/use-account';
import { Button } from '../../../kit/Button';
import { Dialog } from '../../../kit/dialogs/Dialog';
import { ProgressBar } from '../../../kit/ProgressBar';
import { Text } from '../../../kit/Text';
import type { ForegroundTask } from '../browser/browser-source';

/** Also the delay before the dialog appears, so that quick tasks show none. */
const UPDATE_INTERVAL_MS = 300;

type Progress = Parameters<ForegroundTask['onProgress']>[0];

/** Resolves to null when the user cancels. */
export type RunTask = <Result>(
  title: string,
  work: (task: ForegroundTask) => Promise<Result>,
) => Promise<Result | null>;

interface TaskDialogProps extends Progress {
  title: string;
  onCancel(): void;
}

function TaskDialog({ title, doneBytes, totalBytes, onCancel }: TaskDialogProps) {
  const cancelButton = <Button variant="plain" label="Cancel" onPress={onCancel} />;
  return (
    <Dialog isPersistent title={title} buttons={cancelButton} onClose={onCancel}>
      <ProgressBar label={title} value={doneBytes} total={totalBytes} />
      <Text variant="detail" color="muted" isTabular>
        {formatBytes(doneBytes)} of {formatBytes(totalBytes)}
      </Text>
    </Dialog>
  );
}

export function useForegroundTask() {
  const { clock } = useAccount();
  const [dialogProps, setDialogProps] = useState<TaskDialogProps | null>(null);

  const runTask: RunTask = async (title, work) => {
    const controller = new AbortController();
    let progress: Progress | null = null;
    let cancelTimer = clock.setTimeout(updateDialog, UPDATE_INTERVAL_MS);

    function updateDialog() {
      if (progress) setDialogProps({ ...progress, title, onCancel: () => controller.abort() });
      cancelTimer = clock.setTimeout(updateDialog, UPDATE_INTERVAL_MS);
    }

    try {
      return await work({ signal: controller.signal, onProgress: (next) => (progress = next) });
    } catch (error) {
      if (controller.signal.aborted) return null;
      throw error;
    } finally {
      cancelTimer();
      setDialogProps(null);
    }
  };

  return { runTask, taskDialog: dialogProps && <TaskDialog {...dialogProps} /> };
}
