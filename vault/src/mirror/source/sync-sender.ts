import type { PeerNode } from '@tuckloft/core/contract/models/access-list';
import type { FileChange } from '@tuckloft/core/contract/models/sync-event';
import { copyProgressSchema, type CopyProgress } from '@tuckloft/core/contract/node/mirror-routes';
import { decodeJsonLines } from '@tuckloft/core/streams/json-lines';
import { v4 as createUuid } from 'uuid';
import type { MirrorServices } from '../mirror-peers';
import { encodeAllEntries, encodeChangedEntries, listMirroredSpaces } from './sync-request';

/** Past this count the next sync sends the whole listing, which bounds the memory for changes. */
const MAX_TRACKED_CHANGE_COUNT = 100_000;

/** The last sync that was sent, and what has changed since it began. */
interface Baseline {
  syncId: string;
  targetNodeId: string;
  spaceIds: string[];
  changedFileIds: Set<string>;
}

interface SyncOptions {
  areDeletionsConfirmed: boolean;
  signal: AbortSignal;
}

export interface SyncSender {
  /** Returns true when `changes` concern a mirrored space. */
  trackChanges(changes: FileChange[]): boolean;
  /** Makes the next sync send the whole listing. */
  resetBaseline(): void;
  /** Yields the mirror's progress. The last value is the result. */
  sendSync(target: PeerNode, options: SyncOptions): AsyncGenerator<CopyProgress>;
}

export function createSyncSender(services: MirrorServices): SyncSender {
  let baseline: Baseline | null = null;

  return {
    resetBaseline: () => void (baseline = null),
    trackChanges(changes) {
      if (!baseline) return false;
      const { spaceIds, changedFileIds } = baseline;
      const mirroredChanges = changes.filter(({ spaceId }) => spaceIds.includes(spaceId));
      for (const { fileId } of mirroredChanges) changedFileIds.add(fileId);
      if (changedFileIds.size > MAX_TRACKED_CHANGE_COUNT) baseline = null;
      return mirroredChanges.length > 0;
    },
    async *sendSync(target, { areDeletionsConfirmed, signal }) {
      const connection = await services.getPeerConnection(target);
      const spaces = await listMirroredSpaces(services);
      const spaceIds = spaces.map(({ id }) => id);
      const hasSameScope =
        baseline?.targetNodeId === target.nodeId && baseline.spaceIds.join() === spaceIds.join();
      const previous = hasSameScope ? baseline : null;
      const syncId = createUuid();
      baseline = { syncId, targetNodeId: target.nodeId, spaceIds, changedFileIds: new Set() };

      const body = previous
        ? encodeChangedEntries(services, previous.changedFileIds)
        : encodeAllEntries(services, spaceIds);
      const previousSyncId = previous?.syncId ?? null;
      const input = { syncId, previousSyncId, spaces, areDeletionsConfirmed };
      try {
        const response = await connection.openStream('POST /copies/sync', input, { body, signal });
        yield* decodeJsonLines(response.body, copyProgressSchema);
      } catch (error) {
        baseline = null;
        throw error;
      }
    },
  };
}
