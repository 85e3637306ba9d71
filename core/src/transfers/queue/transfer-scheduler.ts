import { toErrorBody, TuckloftError } from '../../contract/errors';
import type { Logger } from '../../ports/logger';
import { isRetryableError, runWithRetries } from '../retries';
import type { Transfer } from '../transfer';
import { UPLOAD_WINDOW_SIZE } from '../upload';
import { createOutageTracker, type OutageParts } from './outage-tracker';
import {
  getJobHandler,
  type JobHandlers,
  type TransferJob,
  type TransferRecord,
} from './transfer-job';
import type { TransferRecords } from './transfer-records';

/** Jobs that one channel hands to its handler at once. Handlers bound the streams among them. */
const WINDOW_SIZES: Record<TransferJob['type'], number> = {
  upload: UPLOAD_WINDOW_SIZE,
  download: UPLOAD_WINDOW_SIZE,
  // Every send reaches its node at once, so that all of them go on when the app closes.
  send: Infinity,
  action: 1,
};
export const NO_FAILURE = { error: null, errorCode: null, attempts: 0, waitReason: null } as const;

/** The jobs of one type on one node. An offline node or a long upload delays no other channel. */
interface Channel {
  nodeId: string;
  windowSize: number;
  /** Queued and running records, oldest first. */
  records: Set<TransferRecord>;
  runs: Map<TransferRecord, { controller: AbortController; completion: Promise<void> }>;
}

export interface SchedulerParts extends OutageParts {
  records: TransferRecords;
  handlers: JobHandlers;
  logger: Logger;
  /** A run has ended: the transfer is done, has failed or is waiting. */
  onRunEnded(record: TransferRecord): void;
}

function describeFailure(error: unknown): Partial<Transfer> {
  const { code, message } = toErrorBody(error);
  return { error: message, errorCode: code };
}

function listSpaceIds({ transfer, job }: TransferRecord): string[] {
  return job.type === 'send' ? [job.sourceSpaceId, transfer.spaceId] : [transfer.spaceId];
}

/** Decides when each queued transfer runs, retries and waits. */
export function createTransferScheduler(parts: SchedulerParts) {
  const { records, handlers, clock, logger } = parts;
  const channels = new Map<string, Channel>();
  const outages = createOutageTracker(parts, () => channels.forEach(applyWaitReason));

  function getChannel({ transfer, job }: TransferRecord): Channel {
    const nodeId = transfer.sourceNodeId ?? transfer.targetNodeId;
    // Edits keep their order among renames and deletes.
    const type = job.type === 'upload' && 'text' in job.content ? 'action' : job.type;
    const key = `${nodeId} ${type}`;
    const channel: Channel = channels.get(key) ?? {
      nodeId,
      windowSize: WINDOW_SIZES[type],
      records: new Set(),
      runs: new Map(),
    };
    channels.set(key, channel);
    return channel;
  }

  function applyWaitReason(channel: Channel): void {
    const waitReason = outages.getWaitReason(channel.nodeId);
    if (waitReason === 'network') channel.runs.forEach(({ controller }) => controller.abort());
    for (const record of channel.records) {
      if (!channel.runs.has(record)) records.setWaitReason(record, waitReason);
    }
    startRuns(channel);
  }

  function startRuns(channel: Channel): void {
    if (outages.getWaitReason(channel.nodeId)) return;
    const targetRunCount = Math.min(channel.windowSize, channel.records.size);
    for (const record of channel.records) {
      if (channel.runs.size >= targetRunCount) return;
      if (channel.runs.has(record)) continue;
      const controller = new AbortController();
      const completion = runRecord(channel, record, controller.signal).then(() => {
        channel.runs.delete(record);
        parts.onRunEnded(record);
        // Refilling a quarter of the window at once lets the new runs share batched requests.
        if (channel.runs.size <= channel.windowSize * 0.75) startRuns(channel);
      });
      channel.runs.set(record, { controller, completion });
    }
  }

  function runAttempt(record: TransferRecord, signal: AbortSignal, resetRetries: () => void) {
    const updateTransfer = (changes: Partial<Transfer>) => {
      if (!signal.aborted) records.updateTransfer(record, changes);
    };
    records.setWaitReason(record, null);
    return getJobHandler(handlers, record.job).runJob({
      ...record,
      signal,
      updateTransfer,
      updateJob: (job) => records.updateJob(record, job),
      saveUpdates: records.saveUpdates,
      countBytes: (byteCount) => records.countBytes(record, byteCount),
      resetRetries() {
        resetRetries();
        if (record.transfer.attempts > 0) updateTransfer(NO_FAILURE);
      },
    });
  }

  async function runRecord(channel: Channel, record: TransferRecord, signal: AbortSignal) {
    try {
      const changes = await runWithRetries(
        (resetRetries) => runAttempt(record, signal, resetRetries),
        {
          clock,
          signal,
          shouldRetry: (error) =>
            isRetryableError(error) && !outages.isOutageError(error, listSpaceIds(record)),
          onRetry: (error, attempts) =>
            records.updateTransfer(record, {
              ...describeFailure(error),
              attempts,
              waitReason: 'retry',
            }),
        },
      );
      const doneBytes = changes.totalBytes ?? record.transfer.totalBytes;
      channel.records.delete(record);
      records.updateTransfer(record, { ...changes, ...NO_FAILURE, doneBytes, state: 'done' });
    } catch (error) {
      if (channel.records.has(record)) handleFailure(channel, record, signal, error);
    }
  }

  function handleFailure(
    channel: Channel,
    record: TransferRecord,
    signal: AbortSignal,
    error: unknown,
  ) {
    if (signal.aborted || outages.isOutageError(error, listSpaceIds(record))) {
      if (!signal.aborted) outages.reportOutage(channel.nodeId);
      const waitReason = outages.getWaitReason(channel.nodeId);
      records.updateTransfer(record, { ...NO_FAILURE, state: 'queued', waitReason });
      return;
    }
    if (!(error instanceof TuckloftError))
      logger.error({ err: error }, 'transfer failed unexpectedly');
    channel.records.delete(record);
    records.updateTransfer(record, {
      ...describeFailure(error),
      state: 'failed',
      waitReason: null,
      attempts: record.transfer.attempts + 1,
    });
  }

  /** Resolves once the record's run, if it has one, has ended. */
  async function unscheduleRecord(record: TransferRecord): Promise<void> {
    const channel = getChannel(record);
    channel.records.delete(record);
    const run = channel.runs.get(record);
    run?.controller.abort();
    await run?.completion;
  }

  return {
    unscheduleRecord,
    scheduleRecords(queuedRecords: TransferRecord[]): void {
      for (const record of queuedRecords) {
        const channel = getChannel(record);
        channel.records.add(record);
        records.setWaitReason(record, outages.getWaitReason(channel.nodeId));
      }
      channels.forEach(startRuns);
    },
    async close(): Promise<void> {
      outages.close();
      for (const channel of channels.values()) channel.records.clear();
      const runningRecords = [...channels.values()].flatMap(({ runs }) => [...runs.keys()]);
      await Promise.all(runningRecords.map(unscheduleRecord));
    },
  };
}
