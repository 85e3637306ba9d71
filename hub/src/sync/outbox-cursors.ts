import { randomUUID } from 'node:crypto';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { Transaction } from 'sequelize';
import type { HubDatabase } from '../database/hub-database';

interface Publisher {
  /** The last change of the node's outbox that the hub has applied. */
  lastChangeId: string | null;
  /** The spaces that the node may write. What it publishes for any other is dropped. */
  spaceIds: string[];
}

/** Locks the node's cursor, so that its batches are applied one at a time. */
export async function lockOutboxCursor(
  database: HubDatabase,
  nodeId: string,
  transaction: Transaction,
): Promise<Publisher> {
  const [cursor] = await database.queryRows<Pick<Publisher, 'lastChangeId'>>(
    `INSERT INTO outbox_cursors (node_id) SELECT id FROM nodes WHERE id = $nodeId AND owner_id IS NOT NULL
     ON CONFLICT (node_id) DO UPDATE SET last_change_id = outbox_cursors.last_change_id
     RETURNING last_change_id AS "lastChangeId"`,
    { nodeId },
    transaction,
  );
  if (!cursor) throw new TuckloftError('forbidden', 'This device is not paired');
  const spaces = await database.queryRows<{ id: string }>(
    `SELECT id FROM spaces WHERE node_id = $nodeId AND (kind = 'shared' OR owner_user_id IS NOT NULL)`,
    { nodeId },
    transaction,
  );
  return { lastChangeId: cursor.lastChangeId, spaceIds: spaces.map(({ id }) => id) };
}

export async function saveOutboxCursor(
  database: HubDatabase,
  nodeId: string,
  lastChangeId: string,
  transaction: Transaction,
): Promise<void> {
  await database.queryRows(
    `INSERT INTO outbox_cursors VALUES ($nodeId, $lastChangeId)
     ON CONFLICT (node_id) DO UPDATE SET last_change_id = excluded.last_change_id`,
    { nodeId, lastChangeId },
    transaction,
  );
}

/** Makes the node's next batch diverge, so that it publishes its whole listing. */
export function invalidateOutboxCursor(
  database: HubDatabase,
  nodeId: string,
  transaction: Transaction,
): Promise<void> {
  return saveOutboxCursor(database, nodeId, randomUUID(), transaction);
}
