import { formatNumber } from '@tuckloft/core/format/format-count';
import { Notice } from '../../../kit/Notice';
import type { RunningTask } from '../use-cancellable-task';

export function RestoreNotice({ task }: { task: RunningTask | null }) {
  if (!task) return null;
  return (
    <Notice
      isInset
      icon="download"
      message={`Restoring: ${formatNumber(task.doneCount)} of ${formatNumber(task.totalCount)} done`}
      action={{ label: 'Stop', onPress: task.cancel }}
    />
  );
}
