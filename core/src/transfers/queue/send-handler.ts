import { createBatcher } from '../../async/batcher';
import type { NodeDirectory } from '../../client/node-directory';
import { fromErrorBody, TuckloftError } from '../../contract/errors';
import type { SendStatus } from '../../contract/node/send-routes';
import type { NodeConnection } from '../../link/node-connection';
import { sleep, type Clock } from '../../ports/clock';
import { MAX_BATCH_SIZE } from '../../rules/limits';
import { rejectOnAbort, throwIfAborted } from '../../async/cancellation';
import type { ConnectionManager } from '../../routing/connection-manager';
import { canReachNode, PROBE_INTERVAL_MS } from './outage-tracker';
import type { JobAttempt, JobHandler, SendJob, TransferRecord } from './transfer-job';

const STATUS_INTERVAL_MS = 500;

/** Hands sends to their source node, and then only follows their progress. */
export function createSendHandler(parts: {
  nodes: NodeDirectory;
  connections: ConnectionManager;
  getSpaceConnection(spaceId: string): NodeConnection;
  clock: Clock;
}): JobHandler<SendJob> {
  const { nodes, connections, getSpaceConnection, clock } = parts;

  /** Every record has the same source space and destination, so they share one permit. */
  async function submitBatch(records: TransferRecord<SendJob>[]): Promise<void> {
    const [firstRecord] = records;
    if (!firstRecord) return;
    const { sourceSpaceId, parentPath } = firstRecord.job;
    const { spaceId } = firstRecord.transfer;
    const { permit } = await getSpaceConnection(spaceId).call('POST /spaces/:id/permits', {
      id: spaceId,
      parentPath,
      sourcePublicKey: nodes.getSpace(sourceSpaceId).node.publicKey,
    });
    const { publicKey } = nodes.getSpace(spaceId).node;
    await getSpaceConnection(sourceSpaceId).call('POST /sends', {
      destination: { publicKey, spaceId, parentPath, permit },
      sends: records.map(({ transfer, job }) => ({ sendId: transfer.id, fileId: job.fileId })),
    });
  }

  const submitSend = createBatcher(
    MAX_BATCH_SIZE,
    async (_key, records: TransferRecord<SendJob>[]) => {
      await submitBatch(records);
      return records;
    },
  );

  const fetchStatus = createBatcher<string, SendStatus | null>(
    MAX_BATCH_SIZE,
    async (spaceId, sendIds) => {
      const { statuses } = await getSpaceConnection(spaceId).call('POST /sends/status', {
        sendIds,
      });
      return statuses;
    },
  );

  const createStopBatcher = (route: 'POST /sends/pause' | 'POST /sends/cancel') =>
    createBatcher(MAX_BATCH_SIZE, async (spaceId, sendIds: string[]) => {
      await getSpaceConnection(spaceId).call(route, { sendIds });
      return sendIds;
    });
  const stopBatchers = {
    paused: createStopBatcher('POST /sends/pause'),
    cancelled: createStopBatcher('POST /sends/cancel'),
  };
  const pendingSubmissions = new Map<string, Promise<unknown>>();

  /** The scheduler would take an offline target for an outage of the source, and hold its transfers. */
  async function waitForTarget({
    transfer,
    signal,
    updateTransfer,
  }: JobAttempt<SendJob>): Promise<void> {
    while (
      !signal.aborted &&
      !(await canReachNode(connections, nodes.getSpace(transfer.spaceId).node.id))
    ) {
      updateTransfer({ waitReason: 'node' });
      await sleep(clock, PROBE_INTERVAL_MS, signal);
    }
  }

  async function ensureSubmitted(attempt: JobAttempt<SendJob>): Promise<void> {
    const { transfer, job, signal } = attempt;
    const status = await fetchStatus(job.sourceSpaceId, transfer.id);
    if (status && status.state !== 'paused' && status.state !== 'failed') return;
    await waitForTarget(attempt);
    throwIfAborted(signal);
    attempt.updateJob({ ...job, isSubmitted: true });
    const groupKey = `${job.sourceSpaceId} ${transfer.spaceId} ${job.parentPath}`;
    const submission = attempt.saveUpdates().then(() => submitSend(groupKey, attempt));
    pendingSubmissions.set(transfer.id, submission);
    await submission.finally(() => pendingSubmissions.delete(transfer.id));
  }

  return {
    async runJob(attempt) {
      const { transfer, job, signal } = attempt;
      await rejectOnAbort(ensureSubmitted(attempt), signal);
      for (let previousBytes = Infinity; ; await sleep(clock, STATUS_INTERVAL_MS, signal)) {
        throwIfAborted(signal);
        const status = await rejectOnAbort(fetchStatus(job.sourceSpaceId, transfer.id), signal);
        // The node loses its sends when its index is rebuilt. The retry submits this one again.
        if (!status) throw new TuckloftError('connection_lost');
        const { state, totalBytes, doneBytes, mode, error } = status;
        if (error) throw fromErrorBody(error);
        if (state === 'done') return { totalBytes, mode };
        if (doneBytes > previousBytes) {
          attempt.countBytes(doneBytes - previousBytes);
          attempt.resetRetries();
        }
        previousBytes = doneBytes;
        const waitReason = state === 'waiting' ? 'node' : null;
        attempt.updateTransfer({ state: 'running', totalBytes, doneBytes, mode, waitReason });
      }
    },

    async stopRemoteWork({ transfer, job }, state) {
      if (!job.isSubmitted || !nodes.findSpace(job.sourceSpaceId)) return;
      // A stop that overtook its submission would leave the send running. `runJob` reports a failure.
      await Promise.allSettled([pendingSubmissions.get(transfer.id) ?? Promise.resolve()]);
      await stopBatchers[state](job.sourceSpaceId, transfer.id);
    },
  };
}
