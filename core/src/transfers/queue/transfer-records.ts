import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { createDelayedCall } from '../../async/delayed-call';
import { splitIntoBatches } from '../../async/split-into-batches';
import type { Clock } from '../../ports/clock';
import type { Logger } from '../../ports/logger';
import type { SqlDatabase } from '../../ports/sql-database';
import { createSpeedMeter, type SpeedMeter } from '../speed-meter';
import type { Transfer } from '../transfer';
import type { TransferQueueState } from '../transfer-queue';
import type { TransferJob, TransferRecord } from './transfer-job';
import { createTransferSnapshots } from './transfer-snapshots';
import { buildDeleteStatement, buildSaveStatement, loadTransferRecords } from './transfer-table';

const FLUSH_INTERVAL_MS = 250;
/** Records per SQL statement. */
export const SAVE_PAGE_SIZE = 1_000;

export type TransferRecords = ReturnType<typeof createTransferRecords>;

/** Holds the queue in memory. Updates reach the store and the database together, once per interval. */
export function createTransferRecords(parts: {
  database: SqlDatabase;
  clock: Clock;
  logger: Logger;
}) {
  const { database, clock, logger } = parts;
  const records = new Map<string, TransferRecord>();
  const snapshots = createTransferSnapshots(records);
  const unsavedIds = new Set<string>();
  const afterSaveTasks: (() => Promise<void>)[] = [];
  const queueMeter = createSpeedMeter(clock);
  const transferMeters = new Map<TransferRecord, SpeedMeter>();
  const runExclusive = pLimit(1);
  const runTasksInOrder = pLimit(1);
  const store = createStore<TransferQueueState>(buildState);
  const delayedFlush = createDelayedCall(clock, FLUSH_INTERVAL_MS, () => {
    flushUpdates().catch((err: unknown) =>
      logger.error({ err }, 'failed to save the transfer queue'),
    );
  });
  let isClosed = false;

  const findRecords = (transferIds: string[]) => transferIds.flatMap((id) => records.get(id) ?? []);

  function addRecord(record: TransferRecord): void {
    records.set(record.transfer.id, record);
    snapshots.markChanged(record);
  }

  function changeTransfer(record: TransferRecord, changes: Partial<Transfer>): void {
    record.transfer = { ...record.transfer, ...changes };
    snapshots.markChanged(record);
  }

  function buildState(): TransferQueueState {
    const { transfers, totals } = snapshots.takeSnapshot();
    const bytesPerSecond = totals.remainingBytes > 0 ? queueMeter.getBytesPerSecond() : 0;
    return { transfers, summary: { ...totals, bytesPerSecond } };
  }

  function publishState(): void {
    for (const [record, meter] of transferMeters) {
      const isRunning = record.transfer.state === 'running';
      const bytesPerSecond = isRunning ? meter.getBytesPerSecond() : 0;
      changeTransfer(record, { bytesPerSecond });
      if (bytesPerSecond === 0) transferMeters.delete(record);
    }
    store.setState(buildState());
    // A stalled transfer causes no update, yet its speed must fall to zero.
    if (transferMeters.size > 0) scheduleFlush();
  }

  /** Resolves to the tasks that waited for these records. */
  async function writeUnsavedRecords() {
    const ids = [...unsavedIds];
    const tasks = afterSaveTasks.splice(0);
    if (ids.length === 0) return tasks;
    unsavedIds.clear();
    const removedIds = ids.filter((id) => !records.has(id));
    try {
      await database.runBatch([
        ...splitIntoBatches(removedIds, SAVE_PAGE_SIZE).map(buildDeleteStatement),
        ...splitIntoBatches(findRecords(ids), SAVE_PAGE_SIZE).map(buildSaveStatement),
      ]);
    } catch (error) {
      for (const id of ids) unsavedIds.add(id);
      for (const task of tasks) afterSaveTasks.push(task);
      throw error;
    }
    return tasks;
  }

  async function saveUpdates(): Promise<void> {
    const tasks = await runExclusive(writeUnsavedRecords);
    // A slow task, such as deleting a browser's copy of a file, must not hold up the next save.
    await runTasksInOrder(() => Promise.all(tasks.map((task) => task())));
  }

  function flushUpdates(): Promise<void> {
    delayedFlush.cancel();
    publishState();
    return saveUpdates();
  }

  function scheduleFlush(): void {
    if (!isClosed) delayedFlush.schedule();
  }

  function markUnsaved(transferId: string): void {
    unsavedIds.add(transferId);
    scheduleFlush();
  }

  return {
    store,
    saveUpdates,
    flushUpdates,
    listRecords: () => [...records.values()],
    findRecords,
    async loadRecords(): Promise<void> {
      for (const record of await loadTransferRecords(database)) addRecord(record);
    },
    /** Rejects without adding anything when the records cannot be saved. */
    async addRecords(newRecords: TransferRecord[]): Promise<void> {
      await runExclusive(() => database.runBatch([buildSaveStatement(newRecords)]));
      newRecords.forEach(addRecord);
      scheduleFlush();
    },
    /** Runs `task`, which must not reject, once the updates made so far are durable. */
    runAfterSave(task: () => Promise<void>): void {
      afterSaveTasks.push(task);
      scheduleFlush();
    },
    removeRecord({ transfer }: TransferRecord): void {
      records.delete(transfer.id);
      snapshots.markRemoval();
      markUnsaved(transfer.id);
    },
    updateTransfer(record: TransferRecord, changes: Partial<Transfer>): void {
      const fields = Object.keys(changes) as (keyof Transfer)[];
      if (fields.every((field) => changes[field] === record.transfer[field])) return;
      changeTransfer(record, changes);
      markUnsaved(record.transfer.id);
    },
    updateJob(record: TransferRecord, job: TransferJob): void {
      record.job = job;
      markUnsaved(record.transfer.id);
    },
    /** The wait reason is not saved, so an outage rewrites no row. */
    setWaitReason(record: TransferRecord, waitReason: Transfer['waitReason']): void {
      if (record.transfer.waitReason === waitReason) return;
      changeTransfer(record, { waitReason });
      scheduleFlush();
    },
    countBytes(record: TransferRecord, byteCount: number): void {
      const meter = transferMeters.get(record) ?? createSpeedMeter(clock);
      transferMeters.set(record, meter);
      meter.addBytes(byteCount);
      queueMeter.addBytes(byteCount);
      scheduleFlush();
    },
    close(): Promise<void> {
      isClosed = true;
      return flushUpdates();
    },
  };
}
