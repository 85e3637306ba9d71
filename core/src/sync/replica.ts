import * as z from 'zod';
import type { EndpointOutput } from '../contract/endpoint';
import type { HubRoutes } from '../contract/hub-routes';
import type { SyncEvent } from '../contract/models/sync-event';
import { openSavedValue } from '../database/saved-value';
import {
  buildBulkChangeStatements,
  buildSortedUpsertStatement,
  encodeRow,
  migrateFileTable,
  migrateSearchIndex,
} from '../file-index/file-table';
import type { SqlDatabase, SqlStatement } from '../ports/sql-database';

type SnapshotPage = EndpointOutput<HubRoutes['GET /spaces/:id/snapshot']>;
export type EventPage = EndpointOutput<HubRoutes['GET /sync']>;

const replicaSpaceSchema = z.object({
  id: z.uuid(),
  listingId: z.uuid(),
  /** The snapshot contains every event up to this `seq`. */
  snapshotSeq: z.int(),
  /** The next snapshot page to fetch. Null once the space is complete. */
  snapshotCursor: z.string().nullable(),
});

const positionSchema = z.object({ seq: z.int(), spaces: z.array(replicaSpaceSchema) });
type Position = z.infer<typeof positionSchema>;

// A page is prepared when it arrives, so that a commit of many never blocks the screen.
export interface PreparedSnapshotPage extends Omit<SnapshotPage, 'files'> {
  encodedRows: string[];
}

export interface PreparedEventPage {
  seq: number;
  /** The page's events that no snapshot contains or will contain. */
  events: SyncEvent[];
  statements: SqlStatement[];
}

export type Replica = Awaited<ReturnType<typeof openReplica>>;

function advanceSnapshot(
  { seq, spaces }: Position,
  spaceId: string,
  page: PreparedSnapshotPage,
): Position {
  const newSpace = { id: spaceId, listingId: page.listingId, snapshotSeq: page.seq };
  const space = spaces.find(({ id }) => id === spaceId) ?? newSpace;
  return {
    // No event before the first snapshot can concern the replica.
    seq: spaces.length === 0 ? page.seq : seq,
    spaces: [
      ...spaces.filter(({ id }) => id !== spaceId),
      { ...space, snapshotCursor: page.nextCursor },
    ],
  };
}

/**
 * The local copy of every space's listing. Rows and position change in one transaction, so a crash
 * neither loses nor repeats a page. The caller serializes writes.
 */
export async function openReplica(database: SqlDatabase) {
  await migrateFileTable(database);
  await migrateSearchIndex(database);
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

    prepareSnapshotPage({ files, ...page }: SnapshotPage): PreparedSnapshotPage {
      return { ...page, encodedRows: files.map(encodeRow) };
    },

    commitSnapshotPages(spaceId: string, pages: PreparedSnapshotPage[]): Promise<void> {
      return commitChanges(
        // One statement, because SQLite copies a page aside for each statement that changes it.
        [buildSortedUpsertStatement(pages.flatMap((page) => page.encodedRows))],
        pages.reduce((previous, page) => advanceSnapshot(previous, spaceId, page), position),
      );
    },

    prepareEventPage({ events, seq }: EventPage): PreparedEventPage {
      const newEvents = events.filter(
        (event) => event.seq > (findSpace(event.spaceId)?.snapshotSeq ?? Infinity),
      );
      return { seq, events: newEvents, statements: buildBulkChangeStatements(newEvents) };
    },

    async commitEventPages(pages: PreparedEventPage[]): Promise<void> {
      const statements = pages.flatMap((page) => page.statements);
      const seq = pages.at(-1)?.seq ?? position.seq;
      if (seq !== position.seq) await commitChanges(statements, { ...position, seq });
    },

    async dropSpaces(spaceIds: string[], seq = position.seq): Promise<void> {
      await commitChanges(
        spaceIds.map((id) => ({ sql: 'DELETE FROM files WHERE spaceId = ?', params: [id] })),
        { seq, spaces: position.spaces.filter(({ id }) => !spaceIds.includes(id)) },
      );
    },
  };
}
