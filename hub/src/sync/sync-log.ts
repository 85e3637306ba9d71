import type { FileChange, SyncEvent } from '@tuckloft/core/contract/models/sync-event';
import type { Transaction } from 'sequelize';
import { getOnlyRow, type HubDatabase } from '../database/hub-database';
import type { HubContext } from '../hub-context';

const PRUNE_BATCH_SIZE = 10_000;

interface LogBounds {
  /** Every event up to this one is committed. */
  lastSeq: number;
  /** Events up to this one may have been deleted. */
  prunedSeq: number;
}

const LOG_BOUNDS_QUERY = {
  name: 'log-bounds',
  text: `SELECT key, last_seq::float8 AS "lastSeq", pruned_seq::float8 AS "prunedSeq"
    FROM sync_log, unnest($1::text[]) AS key`,
};

export async function readLogBounds(database: HubDatabase): Promise<LogBounds> {
  return getOnlyRow(await database.queryByKey<LogBounds>(LOG_BOUNDS_QUERY, 'bounds'));
}

/**
 * Numbers events from a counter row, whose lock is held until the commit. Unlike a sequence, this
 * makes `seq` values visible in order. Call it last in a transaction, because writers queue here.
 */
export async function appendEvents(
  { database, clock }: HubContext,
  changes: FileChange[],
  transaction: Transaction,
): Promise<void> {
  if (changes.length === 0) return;
  await database.queryRows(
    `WITH counter AS (
       UPDATE sync_log SET last_seq = last_seq + $count RETURNING last_seq - $count AS base_seq
     )
     INSERT INTO sync_events (space_id, seq, change, recorded_at)
     SELECT (change->>'spaceId')::uuid, base_seq + position, change, $now
     FROM counter, json_array_elements($changes) WITH ORDINALITY AS batch (change, position)`,
    { count: changes.length, changes: JSON.stringify(changes), now: new Date(clock.now()) },
    transaction,
  );
}

/** Returns the first `limit` events of the spaces with `afterSeq < seq <= lastSeq`. */
export async function readEvents(
  database: HubDatabase,
  range: { spaceIds: string[]; afterSeq: number; lastSeq: number; limit: number },
): Promise<SyncEvent[]> {
  // The row comparisons keep to the ordered index. Given `space_id =` and outdated statistics, as
  // after a large import, the planner sorts the whole backlog for every page.
  const rows = await database.queryRows<{ seq: number; change: FileChange }>(
    `SELECT event.seq::float8 AS seq, change FROM unnest($spaceIds::uuid[]) AS space (id), LATERAL (
       SELECT seq, change FROM sync_events
       WHERE (space_id, seq) > (space.id, $afterSeq) AND (space_id, seq) <= (space.id, $lastSeq)
       ORDER BY space_id, seq LIMIT $limit
     ) AS event ORDER BY event.seq LIMIT $limit`,
    range,
  );
  return rows.map(({ seq, change }) => ({ seq, ...change }));
}

/** Deletes old events. A reader whose cursor is before the newest of them is told to refetch. */
export async function pruneEvents(database: HubDatabase, recordedBefore: Date): Promise<void> {
  let hasPruned = true;
  while (hasPruned) {
    const rows = await database.queryRows(
      `WITH pruned AS (
         DELETE FROM sync_events WHERE ctid = ANY(ARRAY(
           SELECT ctid FROM sync_events WHERE recorded_at < $recordedBefore LIMIT ${PRUNE_BATCH_SIZE}
         )) RETURNING seq
       )
       UPDATE sync_log SET pruned_seq = greatest(pruned_seq, (SELECT max(seq) FROM pruned))
       WHERE EXISTS (SELECT FROM pruned) RETURNING pruned_seq`,
      { recordedBefore },
    );
    hasPruned = rows.length > 0;
  }
}
