import { randomUUID } from 'node:crypto';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { fileRoutes } from '@tuckloft/core/contract/hub/file-routes';
import type { FileOperation } from '@tuckloft/core/contract/models/file-operation';
import type { Space } from '@tuckloft/core/contract/models/space';
import { MINUTE_MS } from '@tuckloft/core/rules/durations';
import type { Caller, RouteHandlers } from '../http/route-handlers';
import type { HubContext } from '../hub-context';
import { pollChanges } from '../sync/poll-changes';
import { readLogBounds } from '../sync/sync-log';
import { getFile, listFiles, listSnapshotPage } from './file-listings';

/** Copying a folder or hashing a video can take minutes on an old disk. */
const NODE_CALL_OPTIONS = { timeoutMs: 10 * MINUTE_MS };

export function createFileHandlers(context: HubContext): RouteHandlers<typeof fileRoutes> {
  const { access, database, nodeGateway } = context;

  function forwardOperation(
    { userId, deviceName }: Caller,
    space: Space,
    operation: FileOperation,
    operationId: string = randomUUID(),
  ) {
    const input = { operationId, userId, deviceName, operation };
    return nodeGateway.callNode(space.nodeId, 'runFileOperation', input, NODE_CALL_OPTIONS);
  }

  async function requireTargetSpace(
    { userId }: Caller,
    source: Space,
    targetSpaceId = source.id,
  ): Promise<void> {
    const target = await access.requireSpace(userId, targetSpaceId, 'readwrite');
    if (target.nodeId !== source.nodeId) {
      throw new TuckloftError(
        'invalid_request',
        'That space is on another device. Send the file there instead',
      );
    }
  }

  return {
    async 'GET /spaces/:id/files'({ id, ...query }, { userId }) {
      await access.requireSpace(userId, id, 'read');
      return listFiles(database, id, query);
    },
    async 'GET /spaces/:id/snapshot'({ id, cursor }, { userId }) {
      const { listingId } = await access.requireSpace(userId, id, 'read');
      // Read before the page, so that replaying from it repeats changes and never skips one.
      const { lastSeq } = await readLogBounds(database);
      return { ...(await listSnapshotPage(database, id, cursor)), seq: lastSeq, listingId };
    },
    async 'GET /files/:id'({ id }, { userId }) {
      const space = await access.requireFileSpace(userId, id, 'read');
      return { file: await getFile(database, space.id, id) };
    },
    async 'GET /files/:id/hash'({ id }, { userId }) {
      const { nodeId } = await access.requireFileSpace(userId, id, 'read');
      return nodeGateway.callNode(nodeId, 'getFileHash', { userId, fileId: id }, NODE_CALL_OPTIONS);
    },
    async 'POST /spaces/:id/folders'({ id, path, operationId }, caller) {
      const space = await access.requireSpace(caller.userId, id, 'readwrite');
      return forwardOperation(
        caller,
        space,
        { type: 'createFolder', spaceId: id, path },
        operationId,
      );
    },
    async 'PATCH /files/:id'({ id, operationId, ...target }, caller) {
      const space = await access.requireFileSpace(caller.userId, id, 'readwrite');
      if (target.spaceId) await requireTargetSpace(caller, space, target.spaceId);
      return forwardOperation(caller, space, { type: 'move', fileId: id, ...target }, operationId);
    },
    async 'POST /files/:id/copy'({ id, operationId, ...target }, caller) {
      const space = await access.requireFileSpace(caller.userId, id, 'read');
      await requireTargetSpace(caller, space, target.spaceId);
      return forwardOperation(caller, space, { type: 'copy', fileId: id, ...target }, operationId);
    },
    async 'DELETE /files/:id'({ id, operationId, baseVersion }, caller) {
      const space = await access.requireFileSpace(caller.userId, id, 'readwrite');
      await forwardOperation(
        caller,
        space,
        { type: 'delete', fileId: id, baseVersion },
        operationId,
      );
      return null;
    },
    async 'POST /files/:id/restore'({ id, operationId }, caller) {
      const space = await access.requireFileSpace(caller.userId, id, 'readwrite');
      return forwardOperation(caller, space, { type: 'restore', fileId: id }, operationId);
    },
    'GET /sync': (request, caller) => pollChanges(context, request, caller),
  };
}
