import type { NodeDirectory } from '../../client/node-directory';
import { hasErrorCode } from '../../contract/errors';
import type { FileEntry } from '../../contract/models/file-entry';
import type { HubClient } from '../../hub-client/hub-client';
import type { NodeConnection } from '../../link/node-connection';
import type { Clock } from '../../ports/clock';
import { isConnectivityError } from '../retries';
import { checkFolderHasNothingNew } from './folder-deletion';
import type { ActionJob, JobAttempt, JobHandler } from './transfer-job';

/** A copy answers only after the node has written and verified every byte. */
const COPY_TIMEOUT_MS = 10 * 60_000;

/** After this long in the queue, deleting a folder could take files that the user never saw. */
export const STALE_DELETION_MS = 60_000;

async function runThroughHub(hub: HubClient, { transfer, job, signal }: JobAttempt<ActionJob>) {
  const { operation } = job;
  const operationId = transfer.id;
  if (operation.type === 'createFolder') {
    const input = { id: operation.spaceId, path: operation.path, operationId };
    return hub.call('POST /spaces/:id/folders', input, { signal });
  }
  const { type, fileId, ...fields } = operation;
  const input = { ...fields, id: fileId, operationId };
  switch (operation.type) {
    case 'move':
      return hub.call('PATCH /files/:id', input, { signal });
    case 'copy':
      return hub.call(
        'POST /files/:id/copy',
        { ...input, parentPath: operation.parentPath },
        { signal, timeoutMs: COPY_TIMEOUT_MS },
      );
    case 'delete':
      return hub.call('DELETE /files/:id', input, { signal });
    case 'restore':
      return hub.call('POST /files/:id/restore', input, { signal });
  }
}

/** The transfer id is the operation id, so the node applies an action once on whichever path it comes. */
export function createActionHandler(parts: {
  hub: HubClient;
  nodes: NodeDirectory;
  clock: Clock;
  getSpaceConnection(spaceId: string): NodeConnection;
}): JobHandler<ActionJob> {
  const { hub, nodes, clock, getSpaceConnection } = parts;

  async function runOperation(attempt: JobAttempt<ActionJob>): Promise<{ file: FileEntry } | null> {
    const { transfer, job, signal } = attempt;
    if (job.deletedFolder && clock.now() - Date.parse(transfer.createdAt) >= STALE_DELETION_MS) {
      await checkFolderHasNothingNew(
        getSpaceConnection(transfer.spaceId),
        job.deletedFolder,
        signal,
      );
    }
    if (nodes.store.getState().isHubReachable) {
      try {
        return await runThroughHub(hub, attempt);
      } catch (error) {
        // The node publishes a new file to the hub only after storing it.
        const mayWorkOverLink = isConnectivityError(error) || hasErrorCode(error, 'not_found');
        if (signal.aborted || !mayWorkOverLink) throw error;
      }
    }
    const input = { operationId: transfer.id, operation: job.operation };
    return getSpaceConnection(transfer.spaceId).call('POST /operations', input, { signal });
  }

  return {
    async runJob(attempt) {
      const { job } = attempt;
      attempt.updateTransfer({ state: 'running' });
      const result = await runOperation(attempt);
      const resultFile = job.operation.type === 'delete' ? null : result?.file;
      attempt.updateJob({ ...job, resultFile });
      return resultFile ? { fileId: resultFile.id } : {};
    },
  };
}
