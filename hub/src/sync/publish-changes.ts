import type { HubMethods } from '@tuckloft/core/contract/control/hub-methods';
import type { ParsedInput } from '@tuckloft/core/contract/endpoint';
import { applyFileChanges } from '../files/file-writes';
import type { HubContext } from '../hub-context';
import { notifyNodeUsers } from './change-notifications';
import { lockOutboxCursor, saveOutboxCursor } from './outbox-cursors';
import { appendEvents } from './sync-log';

/** Writes the entries, their events and the node's cursor in one transaction. */
export function publishChanges(
  context: HubContext,
  nodeId: string,
  batch: ParsedInput<HubMethods['publishChanges']>,
): Promise<'applied' | 'diverged'> {
  const { database } = context;
  return database.sequelize.transaction(async (transaction) => {
    const { lastChangeId, spaceIds } = await lockOutboxCursor(database, nodeId, transaction);
    const changeIds = [batch.previousChangeId, ...batch.changes.map(({ changeId }) => changeId)];
    const appliedCount = changeIds.indexOf(lastChangeId);
    if (appliedCount === -1) return 'diverged';
    const newChanges = batch.changes.slice(appliedCount);
    const lastChange = newChanges.at(-1);
    if (!lastChange) return 'applied';

    // Replicas store the entry under its own ids, so those must be the ones that were checked.
    const changes = newChanges
      .filter(({ spaceId }) => spaceIds.includes(spaceId))
      .map(({ spaceId, fileId, op, payload, at }) => {
        const file = { ...payload.file, id: fileId, spaceId, deleted: op === 'delete' };
        return { spaceId, fileId, op, payload: { ...payload, file }, at };
      });
    await saveOutboxCursor(database, nodeId, lastChange.changeId, transaction);
    await applyFileChanges(context, changes, transaction);
    await appendEvents(context, changes, transaction);
    transaction.afterCommit(() => notifyNodeUsers(context, nodeId));
    return 'applied';
  });
}
