import { z } from 'zod';
import type { EndpointOutput } from '../contract/endpoint';
import type { HubRoutes } from '../contract/hub-routes';
import type { SyncEvent } from '../contract/models/sync-event';
import { openSavedValue } from '../database/saved-value';
import {
  buildBulkChangeStatements,
  buildBulkUpsertStatement,
  migrateFileTable,
} from '../file-index/file-table';
import type { SqlDatabase, SqlStatement } from '../ports/sql-database';

type SnapshotPage = EndpointOutput<HubRoutes['GET /spaces/:id/snapshot']>;

const replicaSpaceSchema = z.object({
  id: z.uuid(),
  listingId: z.uuid(),
  /** The snapshot contains every event up to this `seq`. */
  snapshotSeq: z.int(),
  /** The next snapshot page to fetch. Null once the space is complete. */
  snapshotCursor: z.string().nullable(),
});
export type ReplicaSpace = z.infer<typeof replicaSpaceSchema>;

const positionSchema = z.object({ seq: z.int(), spaces: z.array(replicaSpaceSchema) });
type Position = z.infer<typeof positionSchema>;

export type Replica = Awaited<ReturnType<typeof openReplica>>;

/**
 * The local copy of every space's listing. Rows and position change in one transaction, so a crash
 * neither loses nor repeats a page. The caller serializes writes.
 */
export async function openReplica(database: SqlDatabase) {
  await migrateFileTable(database);
  const savedPosition = await openSavedValue(database, 'replica', positionSchema);
  let position: Position = (await savedPosition.read()) ?? { seq: 0, spaces: [] };

  async function commitChanges(statements: SqlStatement[], nextPosition: Position): Promise<void> {
    await database.runBatch([...statements, savedPosition.buildWriteStatement(nextPosition)]);
    position = nextPosition;
  }

  const findSpace = (spaceId: string) => position.spaces.find(({ id }) => id === spaceId);

  return {
    getSeq: () => position.seq,
    listSpaces: () => position.spaces,
    findSpace,

    async applySnapshotPage(spaceId: string, page: SnapshotPage): Promise<void> {
      const otherSpaces = position.spaces.filter(({ id }) => id !== spaceId);
      const space = {
        ...(findSpace(spaceId) ?? {
          id: spaceId,
          listingId: page.listingId,
          snapshotSeq: page.seq,
        }),
        snapshotCursor: page.nextCursor,
      };
      await commitChanges([buildBulkUpsertStatement(page.files)], {
        // No event before the first snapshot can concern the replica.
        seq: position.spaces.length === 0 ? page.seq : position.seq,
        spaces: [...otherSpaces, space],
      });
    },

    /** Advances to `seq`. Returns the events that no snapshot contains or will contain. */
    async applyEvents(events: SyncEvent[], seq: number): Promise<SyncEvent[]> {
      const newEvents = events.filter(
        (event) => event.seq > (findSpace(event.spaceId)?.snapshotSeq ?? Infinity),
      );
      if (seq !== position.seq) {
        await commitChanges(buildBulkChangeStatements(newEvents), { ...position, seq });
      }
      return newEvents;
    },

    async dropSpaces(spaceIds: string[], seq = position.seq): Promise<void> {
      await commitChanges(
        spaceIds.map((id) => ({ sql: 'DELETE FROM files WHERE spaceId = ?', params: [id] })),
        { seq, spaces: position.spaces.filter(({ id }) => !spaceIds.includes(id)) },
      );
    },
  };
}
