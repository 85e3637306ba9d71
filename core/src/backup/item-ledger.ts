import type { AssetLimitation, AssetType } from '../ports/backup-source';
import type { SqlDatabase, SqlStatement } from '../ports/sql-database';
import { HOUR_MS } from '../rules/durations';
import { RETRY_DELAYS_MS } from '../rules/limits';
import { IS_FROM_SOURCE_SQL } from './asset-ledger';

const RECHECK_INTERVAL_MS = 24 * HOUR_MS;

/**
 * The state of one asset in one space.
 * - `uploaded`: the node holds every byte that the platform gave, which may not be the whole original.
 * - `deleted`: a user deleted the content on the node, so it is neither sent again nor freed.
 */
export type ItemState = 'pending' | 'uploaded' | 'verified' | 'failed' | 'deleted';

export type ItemOutcome =
  | { state: 'uploaded' | 'verified'; fileId: string }
  | { state: 'failed'; error: string }
  | { state: 'deleted' | 'pending' };

export interface ItemScope {
  spaceId: string;
  sourceId: string;
}

export interface BackupItem {
  assetKey: number;
  assetId: string;
  name: string;
  type: AssetType;
  createdAtMs: number | null;
  /** 0 until the asset has been read. */
  sizeBytes: number;
  state: ItemState;
  fileId: string | null;
  error: string | null;
  limitation: AssetLimitation | null;
}

export type ItemCounts = Record<ItemState, number> & { verifiedBytes: number };

export const EMPTY_COUNTS: ItemCounts = {
  pending: 0,
  uploaded: 0,
  verified: 0,
  failed: 0,
  deleted: 0,
  verifiedBytes: 0,
};

const SCOPE_SQL = `backup_assets AS asset
  LEFT JOIN backup_items AS item ON item.assetKey = asset.assetKey AND spaceId = ?
  WHERE ${IS_FROM_SOURCE_SQL} AND presence = 'included'`;

const RECORD_FAILURE_SQL = `
  INSERT INTO backup_items VALUES (?, ?, 'failed', NULL, ?, 1, ? + ${RETRY_DELAYS_MS[0]})
  ON CONFLICT DO UPDATE SET state = 'failed', fileId = NULL, error = excluded.error,
    attemptCount = attemptCount + 1,
    dueAtMs = ? + coalesce('${JSON.stringify(RETRY_DELAYS_MS)}' ->> attemptCount, ${HOUR_MS})`;

/** `dueAtMs` is the time of the next retry of a failed item, and of the next recheck of any other. */
export function buildOutcomeStatement(
  item: { assetKey: number; spaceId: string },
  outcome: ItemOutcome,
  nowMs: number,
): SqlStatement {
  const key = [item.assetKey, item.spaceId];
  if (outcome.state === 'pending') {
    return { sql: 'DELETE FROM backup_items WHERE assetKey = ? AND spaceId = ?', params: key };
  }
  if (outcome.state === 'failed') {
    return { sql: RECORD_FAILURE_SQL, params: [...key, outcome.error, nowMs, nowMs] };
  }
  const fileId = 'fileId' in outcome ? outcome.fileId : null;
  return {
    sql: 'INSERT OR REPLACE INTO backup_items VALUES (?, ?, ?, ?, NULL, 0, ?)',
    params: [...key, outcome.state, fileId, nowMs + RECHECK_INTERVAL_MS],
  };
}

export async function countItems(database: SqlDatabase, scope: ItemScope): Promise<ItemCounts> {
  const [counts = EMPTY_COUNTS] = await database.queryRows<ItemCounts>(
    `SELECT count(*) FILTER (WHERE state IS NULL) AS pending,
       count(*) FILTER (WHERE state = 'uploaded') AS uploaded,
       count(*) FILTER (WHERE state = 'verified') AS verified,
       count(*) FILTER (WHERE state = 'failed') AS failed,
       count(*) FILTER (WHERE state = 'deleted') AS deleted,
       total(sizeBytes) FILTER (WHERE state = 'verified') AS verifiedBytes
     FROM ${SCOPE_SQL}`,
    [scope.spaceId, scope.sourceId],
  );
  return counts;
}

/** Returns the items in any of `states`, newest first. */
export function listItems(
  database: SqlDatabase,
  scope: ItemScope,
  states: ItemState[],
): Promise<BackupItem[]> {
  return database.queryRows(
    `SELECT asset.assetKey, id AS assetId, name, type, createdAtMs, limitation, fileId, error,
       coalesce(sizeBytes, 0) AS sizeBytes, coalesce(state, 'pending') AS state
     FROM ${SCOPE_SQL} AND coalesce(state, 'pending') IN (SELECT value FROM json_each(?))
     ORDER BY createdAtMs DESC, asset.assetKey DESC`,
    [scope.spaceId, scope.sourceId, JSON.stringify(states)],
  );
}

/** Returns the pending items, and the failed ones due by `dueByMs`, newest first. */
export async function listUnsentKeys(
  database: SqlDatabase,
  scope: ItemScope,
  dueByMs: number,
): Promise<number[]> {
  const rows = await database.queryRows<{ assetKey: number }>(
    `SELECT asset.assetKey FROM ${SCOPE_SQL} AND (state IS NULL OR (state = 'failed' AND dueAtMs <= ?))
     ORDER BY createdAtMs DESC, asset.assetKey DESC`,
    [scope.spaceId, scope.sourceId, dueByMs],
  );
  return rows.map(({ assetKey }) => assetKey);
}

/** Returns the sent items whose recheck is due by `dueByMs`, least recently checked first. */
export async function listRecheckKeys(
  database: SqlDatabase,
  scope: ItemScope,
  { dueByMs, maxCount }: { dueByMs: number; maxCount: number },
): Promise<number[]> {
  const rows = await database.queryRows<{ assetKey: number }>(
    `SELECT asset.assetKey FROM ${SCOPE_SQL} AND state <> 'failed' AND dueAtMs <= ?
     ORDER BY dueAtMs LIMIT ?`,
    [scope.spaceId, scope.sourceId, dueByMs, maxCount],
  );
  return rows.map(({ assetKey }) => assetKey);
}

export async function findNextRetryMs(
  database: SqlDatabase,
  scope: ItemScope,
): Promise<number | null> {
  const [row] = await database.queryRows<{ dueAtMs: number | null }>(
    `SELECT min(dueAtMs) AS dueAtMs FROM ${SCOPE_SQL} AND state = 'failed'`,
    [scope.spaceId, scope.sourceId],
  );
  return row?.dueAtMs ?? null;
}
