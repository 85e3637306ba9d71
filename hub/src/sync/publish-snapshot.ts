import { randomUUID } from 'node:crypto';
import type { HubMethods } from '@tuckloft/core/contract/control/hub-methods';
import type { ParsedInput } from '@tuckloft/core/contract/endpoint';
import { upsertFiles } from '../files/file-writes';
import type { HubContext } from '../hub-context';
import { notifyNodeUsers } from './change-notifications';
import { invalidateOutboxCursor, lockOutboxCursor, saveOutboxCursor } from './outbox-cursors';

/** The cursor stays invalid until the commit, so an interrupted snapshot is sent again. */
export function publishSnapshotPage(
  context: HubContext,
  nodeId: string,
  { snapshotId, files }: ParsedInput<HubMethods['publishSnapshotPage']>,
): Promise<void> {
  const { database } = context;
  return database.sequelize.transaction(async (transaction) => {
    const { spaceIds } = await lockOutboxCursor(database, nodeId, transaction);
    await invalidateOutboxCursor(database, nodeId, transaction);
    const ownFiles = files.filter(({ spaceId }) => spaceIds.includes(spaceId));
    await upsertFiles(context, ownFiles, snapshotId, transaction);
  });
}

/** Entries that the snapshot lacked are hidden without an event: apps refetch instead of deleting. */
export async function commitSnapshot(
  context: HubContext,
  nodeId: string,
  { snapshotId, lastChangeId }: ParsedInput<HubMethods['commitSnapshot']>,
): Promise<void> {
  const { database, clock } = context;
  await database.sequelize.transaction(async (transaction) => {
    // The node's row is locked before its cursor, in the same order as in a change of access.
    await database.nodes.increment('revision', { where: { id: nodeId }, transaction });
    const { spaceIds } = await lockOutboxCursor(database, nodeId, transaction);
    await database.queryRows(
      `UPDATE file_entries SET deleted_at = $now
       WHERE space_id = ANY($spaceIds) AND deleted_at IS NULL AND snapshot_id IS DISTINCT FROM $snapshotId`,
      { spaceIds, snapshotId, now: new Date(clock.now()) },
      transaction,
    );
    await database.spaces.update(
      { listingId: randomUUID() },
      { where: { id: spaceIds }, transaction },
    );
    await saveOutboxCursor(database, nodeId, lastChangeId, transaction);
  });
  notifyNodeUsers(context, nodeId);
}
