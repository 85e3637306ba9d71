import { splitIntoBatches } from '../../async/split-into-batches';
import type { FileReader } from '../../client/file-reader';
import { sleep } from '../../ports/clock';
import type { SqlDatabase } from '../../ports/sql-database';
import { isTransferActive, type Transfer } from '../transfer';
import type { TransferQueue } from '../transfer-queue';
import { createActionRunner } from './action-runner';
import { summarizeDeletedFolder } from './folder-deletion';
import { createRecordFactory } from './record-factory';
import { getJobHandler, type TransferRecord } from './transfer-job';
import { createTransferRecords, SAVE_PAGE_SIZE } from './transfer-records';
import { createTransferScheduler, NO_FAILURE, type SchedulerParts } from './transfer-scheduler';

export interface TransferQueueParts extends Omit<SchedulerParts, 'records' | 'onRunEnded'> {
  database: SqlDatabase;
  files: FileReader;
  /** False leaves saved transfers alone, for a process that shares the database with others. */
  resumesSavedTransfers: boolean;
  /** A transfer has changed a space. */
  onSpaceWritten(spaceId: string): void;
  /** Resolves once listings show every change that was made so far. It never rejects. */
  refreshListings(): Promise<void>;
}

export interface OpenTransferQueue extends TransferQueue {
  /** With `discardsTransfers`, also frees the sources and partial files of unfinished transfers. */
  close(options: { discardsTransfers: boolean }): Promise<void>;
}

const isFinished = ({ transfer }: TransferRecord) =>
  transfer.state === 'done' || transfer.state === 'cancelled';
const isActive = ({ transfer }: TransferRecord) => isTransferActive(transfer);

/** Returns at once. Saved transfers load in the background, and each method waits for them. */
export function openTransferQueue(parts: TransferQueueParts): OpenTransferQueue {
  const { handlers, clock, logger } = parts;
  const records = createTransferRecords(parts);
  const factory = createRecordFactory(parts);
  const scheduler = createTransferScheduler({ ...parts, records, onRunEnded: handleRunEnd });
  const actionRunner = createActionRunner({ ...parts, records, scheduleRecords });
  let isClosed = false;

  const loading = parts.resumesSavedTransfers ? resumeSavedTransfers() : Promise.resolve();
  loading.catch((err: unknown) => logger.error({ err }, 'failed to load the transfer queue'));

  async function resumeSavedTransfers(): Promise<void> {
    await records.loadRecords();
    scheduleRecords(records.listRecords().filter(isActive));
    await records.flushUpdates();
  }

  function scheduleRecords(queuedRecords: TransferRecord[]): void {
    if (!isClosed) scheduler.scheduleRecords(queuedRecords);
  }

  function requeueRecords(stoppedRecords: TransferRecord[]): void {
    for (const record of stoppedRecords) {
      records.updateTransfer(record, { ...NO_FAILURE, state: 'queued' });
    }
    scheduleRecords(stoppedRecords);
  }

  async function releaseRecord(record: TransferRecord): Promise<void> {
    try {
      await getJobHandler(handlers, record.job).releaseJob?.(record);
    } catch (err) {
      logger.warn({ err }, 'failed to release the resources of a finished transfer');
    }
  }

  function handleRunEnd(record: TransferRecord): void {
    actionRunner.releaseSettledWaiters();
    if (record.transfer.state !== 'done') return;
    if (record.job.type !== 'download') parts.onSpaceWritten(record.transfer.spaceId);
    // After a crash an upload that is not saved as done runs again, and needs its source.
    records.runAfterSave(() => releaseRecord(record));
  }

  async function enqueueItems<Item>(items: Item[], buildRecord: (item: Item) => TransferRecord) {
    await loading;
    const transferIds: string[] = [];
    for (const page of splitIntoBatches(items, SAVE_PAGE_SIZE)) {
      // Lets the screen update between pages.
      if (transferIds.length > 0) await sleep(clock, 0);
      const batch = page.map(buildRecord);
      await records.addRecords(batch);
      scheduleRecords(batch);
      transferIds.push(...batch.map(({ transfer }) => transfer.id));
    }
    await records.flushUpdates();
    return transferIds;
  }

  async function stopRecord(record: TransferRecord, state: 'paused' | 'cancelled'): Promise<void> {
    await scheduler.unscheduleRecord(record);
    try {
      await getJobHandler(handlers, record.job).stopRemoteWork?.(record, state);
    } catch (error) {
      if (isActive(record)) requeueRecords([record]);
      throw error;
    }
    if (isFinished(record)) return;
    records.updateTransfer(record, { ...NO_FAILURE, state });
    if (state === 'cancelled') records.runAfterSave(() => releaseRecord(record));
  }

  async function stopRecords(stoppedRecords: TransferRecord[], state: 'paused' | 'cancelled') {
    const results = await Promise.allSettled(
      stoppedRecords.map((record) => stopRecord(record, state)),
    );
    await records.flushUpdates();
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  }

  async function findRecords(transferIds: string[]): Promise<TransferRecord[]> {
    await loading;
    return records.findRecords(transferIds);
  }

  return {
    store: records.store,

    enqueueUploads: (spaceId, uploads) =>
      enqueueItems(uploads, (upload) => factory.buildUpload(spaceId, upload)),
    enqueueDownloads: async (files) =>
      enqueueItems(await factory.buildDownloads(files), (record) => record),
    enqueueSends: (files, target) => enqueueItems(files, (file) => factory.buildSend(file, target)),

    async runFileAction(action) {
      await loading;
      const deletedFolder = await summarizeDeletedFolder(parts.database, action.operation);
      return actionRunner.runAction(factory.buildAction(action, deletedFolder));
    },

    pauseTransfers: async (ids) => stopRecords((await findRecords(ids)).filter(isActive), 'paused'),
    async cancelTransfers(ids) {
      const unfinishedRecords = (await findRecords(ids)).filter((record) => !isFinished(record));
      await stopRecords(unfinishedRecords, 'cancelled');
    },
    async resumeTransfers(ids) {
      const stoppedRecords = (await findRecords(ids)).filter(
        (record) => !isActive(record) && !isFinished(record),
      );
      requeueRecords(stoppedRecords);
      await records.flushUpdates();
    },
    async clearFinishedTransfers() {
      await loading;
      records.listRecords().filter(isFinished).forEach(records.removeRecord);
      await records.flushUpdates();
    },

    async waitForTransfers(ids) {
      const awaitedRecords = await findRecords(ids);
      return new Promise<Transfer[]>((resolve) => {
        const unsubscribe = records.store.subscribe(resolveWhenSettled);
        resolveWhenSettled();

        function resolveWhenSettled(): void {
          if (!isClosed && awaitedRecords.some(isActive)) return;
          unsubscribe();
          resolve(awaitedRecords.map(({ transfer }) => transfer));
        }
      });
    },

    async close({ discardsTransfers }) {
      isClosed = true;
      await Promise.allSettled([loading]);
      await scheduler.close();
      actionRunner.releaseAllWaiters();
      await records.close();
      if (!discardsTransfers) return;
      const unfinishedRecords = records.listRecords().filter((record) => !isFinished(record));
      for (const page of splitIntoBatches(unfinishedRecords, SAVE_PAGE_SIZE)) {
        await Promise.all(
          page.map(({ transfer, job }) =>
            releaseRecord({ transfer: { ...transfer, state: 'cancelled' }, job }),
          ),
        );
      }
    },
  };
}
