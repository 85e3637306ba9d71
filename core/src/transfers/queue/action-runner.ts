import { TuckloftError } from '../../contract/errors';
import { sleep, type Clock } from '../../ports/clock';
import { isTransferActive } from '../transfer';
import type { FileActionResult } from '../transfer-queue';
import type { TransferRecord } from './transfer-job';
import type { TransferRecords } from './transfer-records';

/** An action that takes longer is reported as queued, and stays listed in Transfers. */
const ACTION_TIMEOUT_MS = 8_000;

interface ActionRunnerParts {
  records: TransferRecords;
  clock: Clock;
  scheduleRecords(records: TransferRecord[]): void;
  refreshListings(): Promise<void>;
}

/** Queues a file action, and returns its result if it ends within `ACTION_TIMEOUT_MS`. */
export function createActionRunner(parts: ActionRunnerParts) {
  const { records, clock, scheduleRecords } = parts;
  const actionWaiters = new Map<TransferRecord, AbortController>();

  async function waitForAction(record: TransferRecord): Promise<void> {
    if (record.transfer.waitReason) return;
    const waiter = new AbortController();
    actionWaiters.set(record, waiter);
    await sleep(clock, ACTION_TIMEOUT_MS, waiter.signal);
    actionWaiters.delete(record);
  }

  return {
    async runAction(record: TransferRecord): Promise<FileActionResult> {
      await records.addRecords([record]);
      scheduleRecords([record]);
      await waitForAction(record);

      const { transfer, job } = record;
      if (transfer.state !== 'done' && transfer.state !== 'failed') {
        await records.flushUpdates();
        return { state: 'queued', transferId: transfer.id };
      }
      records.removeRecord(record);
      if (transfer.errorCode)
        throw new TuckloftError(transfer.errorCode, transfer.error ?? undefined);
      await parts.refreshListings();
      return { state: 'done', file: job.type === 'action' ? (job.resultFile ?? null) : null };
    },
    /** Ends the wait for each action that has ended or is blocked by an outage. */
    releaseSettledWaiters(): void {
      for (const [{ transfer }, waiter] of actionWaiters) {
        if (!isTransferActive(transfer) || transfer.waitReason) waiter.abort();
      }
    },
    releaseAllWaiters: () => actionWaiters.forEach((waiter) => waiter.abort()),
  };
}
