import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { PeerNode } from '@tuckloft/core/contract/models/access-list';
import type { copyRoutes } from '@tuckloft/core/contract/node/mirror-routes';
import { subscribeToAbort } from '@tuckloft/core/async/cancellation';
import type { NodeRequest } from '@tuckloft/core/link/node-connection';
import { toError } from '@tuckloft/core/link/request-stream';
import type { ByteStream } from '@tuckloft/core/streams/byte-stream';
import { encodeJsonLine } from '@tuckloft/core/streams/json-lines';
import { pushable } from 'it-pushable';
import { queryPages } from '../../catalog/query-pages';
import { fromStoredFileRow, toMirroredFile, type StoredFileRow } from '../../catalog/stored-file';
import type { StorageFeature } from '../../vault-context';
import { authorizeSource, type MirrorServices } from '../mirror-peers';
import { eraseCopy, listSpacesOfSource, listStoredCopies } from './copied-spaces';
import { createCopySync } from './copy-sync';
import { createDeletionPolicy } from './deletion-policy';
import { acceptSync, applySync } from './run-sync';
import { migrateSourceListing } from './source-listing';

const HELD_IN_SPACE_SQL = 'id IN (SELECT id FROM held_deletions WHERE spaceId = ?)';

/** The mirror's side: it keeps the second copy of each source on its access list. */
export function createCopyFeature(
  services: MirrorServices,
): StorageFeature<keyof typeof copyRoutes> {
  const { gate, storage, database } = services;
  const policy = createDeletionPolicy();
  /** By source. Kept in memory, so that a restart or a rebuilt index asks for a full listing. */
  const lastSyncIds = new Map<string, string>();
  const runs = new Map<string, { controller: AbortController; settled: Promise<unknown> }>();

  /** Runs `operation` after aborting the source's previous one, which may be on a dead link. */
  function replaceRun(
    sourceNodeId: string,
    requestSignal: AbortSignal,
    operation: (signal: AbortSignal) => Promise<void>,
  ): Promise<void> {
    const previousRun = runs.get(sourceNodeId);
    previousRun?.controller.abort();
    const controller = new AbortController();
    const unsubscribe = subscribeToAbort(requestSignal, () => controller.abort());
    const result = Promise.resolve(previousRun?.settled)
      .then(() => operation(controller.signal))
      .finally(unsubscribe);
    runs.set(sourceNodeId, { controller, settled: Promise.allSettled([result]) });
    return result;
  }

  function startSync(source: PeerNode, request: NodeRequest<'POST /copies/sync'>): ByteStream {
    const { syncId, previousSyncId, spaces } = request.input;
    const progressLines = pushable();
    replaceRun(source.nodeId, request.signal, async (signal) => {
      if (previousSyncId !== null && previousSyncId !== lastSyncIds.get(source.nodeId)) {
        throw new TuckloftError('conflict');
      }
      const spaceIds = spaces.map(({ id }) => id);
      const sync = createCopySync(services, { source, spaceIds, signal });
      lastSyncIds.delete(source.nodeId);
      const mayHaveDeletions = await acceptSync(sync, policy, request);
      lastSyncIds.set(source.nodeId, syncId);
      await applySync(sync, policy, mayHaveDeletions, (progress) =>
        progressLines.push(encodeJsonLine(progress)),
      );
    }).then(
      () => progressLines.end(),
      (error: unknown) => progressLines.end(toError(error)),
    );
    return progressLines;
  }

  async function* encodeHeldFiles(source: PeerNode): ByteStream {
    for (const { id } of listSpacesOfSource(services, source.nodeId)) {
      const pages = queryPages<StoredFileRow>(database, 'files', HELD_IN_SPACE_SQL, [id]);
      for await (const rows of pages) {
        yield* rows.map((row) => encodeJsonLine(toMirroredFile(fromStoredFileRow(row))));
      }
    }
  }

  function authorizeOwner(peerPublicKey: string): void {
    gate.requireOwner(gate.identifyPeer(peerPublicKey));
    storage.requireOpen();
  }

  return {
    start: () => migrateSourceListing(database),
    async stop() {
      for (const { controller } of runs.values()) controller.abort();
      await Promise.all([...runs.values()].map(({ settled }) => settled));
      lastSyncIds.clear();
    },
    handlers: {
      async 'POST /copies/sync'(request) {
        const source = authorizeSource(services, request.peerPublicKey);
        return { output: null, body: startSync(source, request) };
      },
      async 'GET /copies/held-files'({ peerPublicKey }) {
        return { output: null, body: encodeHeldFiles(authorizeSource(services, peerPublicKey)) };
      },
      async 'GET /copies'({ peerPublicKey }) {
        authorizeOwner(peerPublicKey);
        return { output: { copies: listStoredCopies(services) } };
      },
      async 'DELETE /copies/:id'({ input, peerPublicKey, signal }) {
        authorizeOwner(peerPublicKey);
        await replaceRun(input.id, signal, () => {
          lastSyncIds.delete(input.id);
          return eraseCopy(services, input.id);
        });
        return { output: null };
      },
    },
  };
}
