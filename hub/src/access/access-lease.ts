import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { AccessList } from '@tuckloft/core/contract/models/access-list';
import type { HubContext } from '../hub-context';
import { lockNode } from '../nodes/lock-node';
import { LAST_SEEN_PRECISION_MS } from '../nodes/node-models';
import { changeAccess, pushAccessList } from './access-changes';
import { buildAccessList } from './build-access-list';

interface LeaseRow {
  version: number;
  lastSeenAt: Date;
}

const LEASE_COLUMNS = 'id AS key, access_version::float8 AS version, last_seen_at AS "lastSeenAt"';
const LEASE_QUERY = {
  name: 'lease-by-node',
  text: `SELECT ${LEASE_COLUMNS} FROM nodes WHERE id = ANY($1) AND owner_id IS NOT NULL`,
};

/** Returns nothing for an unclaimed node. Most renewals need no write. */
async function recordLease(
  { database, clock }: HubContext,
  nodeId: string,
): Promise<LeaseRow | undefined> {
  const [node] = await database.queryByKey<LeaseRow>(LEASE_QUERY, nodeId);
  if (!node || clock.now() - node.lastSeenAt.getTime() < LAST_SEEN_PRECISION_MS) return node;
  // The row lock orders this against a revocation: either it sees this time, or this sees its version.
  const [updatedNode] = await database.queryRows<LeaseRow>(
    `UPDATE nodes SET last_seen_at = $now WHERE id = $nodeId AND owner_id IS NOT NULL
     RETURNING ${LEASE_COLUMNS}`,
    { nodeId, now: new Date(clock.now()) },
  );
  return updatedNode;
}

/**
 * A node is ahead when the hub's database was restored from a backup. Revocations and downgrades
 * that the disk records are applied again before the hub's versions move past the node's.
 */
function catchUpWithNode(context: HubContext, nodeId: string, nodeVersion: number): Promise<void> {
  return changeAccess(context, async (change) => {
    const { transaction } = change;
    const node = await lockNode(context, change, nodeId);
    if (node.accessVersion >= nodeVersion) return;
    await node.update({ accessVersion: nodeVersion }, { transaction });
    if (!node.manifest) return;
    for (const grant of await context.database.grants.findAll({
      where: { nodeId, revokedAt: null },
      transaction,
    })) {
      const member = node.manifest.members.find(({ email }) => email === grant.email);
      if (member?.access === 'read') await grant.update({ access: 'read' }, { transaction });
      if (member) continue;
      await grant.update({ revokedAt: new Date(context.clock.now()) }, { transaction });
      change.removedUserIds.add(grant.userId);
    }
  });
}

/** Returns the current access list unless the node has it. A refusal leaves the lease to run out. */
export async function renewLease(
  context: HubContext,
  nodeId: string,
  nodeVersion: number,
): Promise<AccessList | null> {
  const { database, backgroundTasks } = context;
  const node = await recordLease(context, nodeId);
  if (!node) {
    backgroundTasks.startTask('repeating a missed removal', () => pushAccessList(context, nodeId));
    throw new TuckloftError('forbidden', 'This device is not paired');
  }
  if (node.version < nodeVersion) {
    backgroundTasks.startTask('catching up with a node', () =>
      catchUpWithNode(context, nodeId, nodeVersion),
    );
    throw new TuckloftError('unavailable');
  }
  return node.version === nodeVersion ? null : buildAccessList(database, nodeId);
}
