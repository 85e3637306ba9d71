import { createBackgroundTask } from '@tuckloft/core/async/background-task';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { historyRoutes } from '@tuckloft/core/contract/node/history-routes';
import { getTimestamp } from '@tuckloft/core/ports/clock';
import { HOUR_MS } from '@tuckloft/core/rules/durations';
import { toFileEntry } from '../catalog/stored-file';
import { createReserve } from '../storage/reserve';
import type { StorageServices } from '../storage-services';
import type { StorageFeature } from '../vault-context';
import { eraseTrash, eraseVersions, type SqlCondition } from './erase-history';
import { eraseSpace } from './erase-space';
import { listTrash } from './list-trash';
import { getRetentionCutoff } from './retention';
import { listVersions, restoreVersion } from './versions';

const CLEANUP_INTERVAL_MS = HOUR_MS;

export function createHistoryFeature(
  services: StorageServices,
): StorageFeature<keyof typeof historyRoutes | 'DELETE /spaces/:id'> {
  const { gate, access, disk, database, storage, usage, clock } = services;

  const cleanup = createBackgroundTask({
    ...services,
    name: 'retention cleanup',
    retryDelayMs: CLEANUP_INTERVAL_MS,
    async run() {
      const params = [getRetentionCutoff(clock)];
      await eraseTrash(services, { sql: 'deletedAt <= ?', params });
      await eraseVersions(services, { sql: 'replacedAt <= ?', params });
      await database.runBatch([{ sql: 'DELETE FROM operations WHERE completedAt <= ?', params }]);
      await createReserve(disk);
      cleanup.schedule(CLEANUP_INTERVAL_MS);
    },
  });

  function getHistoryBytes(spaceId: string): number {
    const { trashBytes, versionBytes } = usage.getSpaceUsage(spaceId);
    return trashBytes + versionBytes;
  }

  async function emptyTrash(
    spaceId: string,
    fileIds: string[] | undefined,
    includeVersions: boolean,
  ) {
    // The time bound spares what somebody deletes or replaces while this runs.
    const params = [spaceId, getTimestamp(clock)];
    const items: SqlCondition = fileIds
      ? {
          sql: 'spaceId = ? AND id IN (SELECT value FROM json_each(?))',
          params: [spaceId, JSON.stringify(fileIds)],
        }
      : { sql: 'spaceId = ? AND deletedAt <= ?', params };
    await eraseTrash(services, items);
    if (includeVersions)
      await eraseVersions(services, { sql: 'spaceId = ? AND replacedAt <= ?', params });
    cleanup.schedule();
  }

  return {
    start: async () => cleanup.start(),
    stop: cleanup.stop,
    handlers: {
      async 'GET /spaces/:id/trash'({ input, peerPublicKey }) {
        gate.authorizeSpace(gate.identifyPeer(peerPublicKey), input.id, 'read');
        return { output: await listTrash(database, input.id, input.cursor) };
      },
      async 'DELETE /spaces/:id/trash'({ input, peerPublicKey }) {
        const caller = gate.identifyPeer(peerPublicKey);
        gate.authorizeSpace(caller, input.id, 'readwrite');
        if (storage.getSpace(input.id).kind === 'shared') gate.requireOwner(caller);
        const previousBytes = getHistoryBytes(input.id);
        await emptyTrash(input.id, input.fileIds, input.includeVersions);
        return { output: { freedBytes: Math.max(0, previousBytes - getHistoryBytes(input.id)) } };
      },
      async 'GET /files/:id/versions'({ input, peerPublicKey }) {
        const file = await gate.authorizeFile(gate.identifyPeer(peerPublicKey), input.id, 'read');
        return { output: { versions: await listVersions(services, file.id) } };
      },
      async 'POST /files/:id/versions/restore'({ input, peerPublicKey }) {
        const file = await restoreVersion(
          services,
          gate.identifyPeer(peerPublicKey),
          input.id,
          input.version,
        );
        return { output: { file: toFileEntry(file) } };
      },
      async 'DELETE /spaces/:id'({ input, peerPublicKey }) {
        gate.requireOwner(gate.identifyPeer(peerPublicKey));
        if (!access.getState().accessList?.erasableSpaceIds.includes(input.id)) {
          throw new TuckloftError(
            'forbidden',
            'These files can be erased 30 days after their owner is told',
          );
        }
        storage.requireOpen();
        await eraseSpace(services, input.id);
        return { output: null };
      },
    },
  };
}
