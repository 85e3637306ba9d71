import { hasErrorCode, toErrorBody } from '@tuckloft/core/contract/errors';
import type { SendDestination } from '@tuckloft/core/contract/node/send-routes';
import { rejectOnAbort } from '@tuckloft/core/async/cancellation';
import { sleep } from '@tuckloft/core/ports/clock';
import { isConnectivityError, runWithRetries } from '@tuckloft/core/transfers/retries';
import { deriveNodeId } from '@tuckloft/core/rules/node-id';
import type { Uploader } from '@tuckloft/core/transfers/upload';
import { createUploader } from '@tuckloft/core/transfers/uploader';
import { createPeerConnections } from '../hub/peer-connections';
import type { VaultContext } from '../vault-context';
import { copyTree } from './copy-tree';
import type { Send } from './send-table';

const REDIAL_DELAY_MS = 30_000;

export type SendRunner = ReturnType<typeof createSendRunner>;

/** Runs sends until they end. `onEnded` must not reject. */
export function createSendRunner(context: VaultContext, onEnded: (send: Send) => Promise<void>) {
  const { clock, logger } = context;
  const connections = createPeerConnections(context);
  const uploadersByPermit = new Map<string, Uploader>();
  const runs = new Map<string, { controller: AbortController; completion: Promise<void> }>();

  function getUploader({ publicKey, permit }: SendDestination): Uploader {
    const nodeId = deriveNodeId(publicKey);
    const uploader =
      uploadersByPermit.get(permit) ??
      createUploader({
        ...context,
        permit,
        getConnection: () => connections.getConnection(nodeId),
      });
    uploadersByPermit.set(permit, uploader);
    return uploader;
  }

  async function runAttempt(
    send: Send,
    signal: AbortSignal,
    resetRetries: () => void,
  ): Promise<void> {
    const { publicKey } = send.destination;
    const nodeId = deriveNodeId(publicKey);
    await connections.pinKey(nodeId, publicKey);
    send.status.mode = await rejectOnAbort(connections.connect(nodeId), signal);
    send.status.state = 'running';
    const connection = connections.getConnection(nodeId);
    await copyTree(context, {
      send,
      connection,
      uploader: getUploader(send.destination),
      signal,
      resetRetries,
    });
  }

  async function runSend(send: Send, signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      try {
        await runWithRetries((resetRetries) => runAttempt(send, signal, resetRetries), {
          clock,
          signal,
          onRetry: () => (send.status.state = 'waiting'),
        });
        send.status.state = 'done';
      } catch (err) {
        // Nobody is present to retry, so an unreachable target or disk is waited for without a limit.
        if (signal.aborted || isConnectivityError(err) || hasErrorCode(err, 'disk_missing')) {
          send.status.state = 'waiting';
          await sleep(clock, REDIAL_DELAY_MS, signal);
          continue;
        }
        logger.warn({ err, sendId: send.id }, 'send failed');
        send.status = { ...send.status, state: 'failed', error: toErrorBody(err) };
      }
      return onEnded(send);
    }
  }

  async function stopSend(sendId: string): Promise<void> {
    runs.get(sendId)?.controller.abort();
    await runs.get(sendId)?.completion;
  }

  return {
    startSend(send: Send): void {
      const controller = new AbortController();
      const completion = runSend(send, controller.signal).then(() => {
        runs.delete(send.id);
        if (runs.size === 0) uploadersByPermit.clear();
      });
      runs.set(send.id, { controller, completion });
    },
    stopSend,
    releaseUploads({ destination, unfinishedUploadIds }: Send): void {
      for (const uploadId of Object.values(unfinishedUploadIds)) {
        void getUploader(destination).cancelUpload(destination.spaceId, uploadId);
      }
    },
    async close(): Promise<void> {
      await Promise.all([...runs.keys()].map(stopSend));
      connections.close();
    },
  };
}
