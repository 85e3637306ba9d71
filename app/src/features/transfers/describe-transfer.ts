import { formatBytes, formatSpeed } from '@tuckloft/core/format/format-bytes';
import { formatCount } from '@tuckloft/core/format/format-count';
import { formatDuration } from '@tuckloft/core/format/format-duration';
import { RETRY_DELAYS_MS } from '@tuckloft/core/rules/limits';
import type {
  Transfer,
  TransferDirection,
  TransferSummary,
} from '@tuckloft/core/transfers/transfer';
import { joinDetails } from '../../format/join-details';

const DIRECTION_LABELS: Record<TransferDirection, { pending: string; done: string }> = {
  upload: { pending: 'Upload to', done: 'Uploaded to' },
  download: { pending: 'Download from', done: 'Downloaded from' },
  nodeToNode: { pending: 'Send to', done: 'Sent to' },
  action: { pending: 'Change on', done: 'Changed on' },
};

/** "Upload to Attic laptop" */
export function describeDirection({ direction, state }: Transfer, nodeName: string): string {
  return `${DIRECTION_LABELS[direction][state === 'done' ? 'done' : 'pending']} ${nodeName}`;
}

/** "12 MB/s · 40 s left", or nothing until a speed has been measured. */
function describeSpeed(remainingBytes: number, bytesPerSecond: number): string {
  if (bytesPerSecond <= 0) return '';
  const remainingMs = (remainingBytes / bytesPerSecond) * 1000;
  return joinDetails(formatSpeed(bytesPerSecond), `${formatDuration(remainingMs)} left`);
}

function describeSize({ direction, state, doneBytes, totalBytes }: Transfer): string {
  if (direction === 'action') return '';
  const hasProgress =
    state === 'running' || (doneBytes > 0 && state !== 'done' && state !== 'cancelled');
  return hasProgress
    ? `${formatBytes(doneBytes)} of ${formatBytes(totalBytes)}`
    : formatBytes(totalBytes);
}

function describeWait({ waitReason, attempts }: Transfer): string | null {
  switch (waitReason) {
    case 'network':
      return 'Waiting for a connection';
    case 'node':
      return 'Waiting for the device';
    case 'retry':
      return `Retrying (${attempts} of ${RETRY_DELAYS_MS.length})`;
    case null:
      return null;
  }
}

export function describeStatus(transfer: Transfer): string {
  const { state, totalBytes, doneBytes, bytesPerSecond } = transfer;
  const size = describeSize(transfer);
  const wait = describeWait(transfer);
  if (state === 'running' && !wait) {
    return (
      joinDetails(size, describeSpeed(totalBytes - doneBytes, bytesPerSecond)) || 'In progress'
    );
  }
  const labels = {
    queued: wait ?? 'Queued',
    running: wait,
    paused: 'Paused',
    failed: transfer.error ?? 'Failed',
    done: transfer.direction === 'action' ? 'Done' : 'Verified',
    cancelled: 'Cancelled',
  };
  return joinDetails(labels[state], size);
}

/** "3 transfers · 12 MB/s · 40 s left", or nothing while the queue is idle. */
export function describeActivity({
  countByState,
  remainingBytes,
  bytesPerSecond,
}: TransferSummary): string {
  const activeCount = countByState.running + countByState.queued;
  if (activeCount === 0) return '';
  return joinDetails(
    formatCount(activeCount, 'transfer'),
    countByState.running > 0 && describeSpeed(remainingBytes, bytesPerSecond),
  );
}
