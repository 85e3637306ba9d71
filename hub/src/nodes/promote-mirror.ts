import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { Transaction } from 'sequelize';
import { changeAccess } from '../access/access-changes';
import type { HubDatabase } from '../database/hub-database';
import type { HubContext } from '../hub-context';
import { transferSpaces } from '../spaces/transfer-spaces';
import { lockOwnedNode } from './lock-node';

interface Promotion {
  sourceNodeId: string;
  mirrorNodeId: string;
}

/** Drops each space of the mirror that has never held an entry and is about to get a counterpart. */
async function dropUnusedSpaces(
  database: HubDatabase,
  promotion: Promotion,
  transaction: Transaction,
): Promise<void> {
  await database.queryRows(
    `DELETE FROM spaces AS own WHERE node_id = $mirrorNodeId
       AND NOT EXISTS (SELECT FROM file_entries WHERE space_id = own.id)
       AND EXISTS (SELECT FROM spaces WHERE node_id = $sourceNodeId
         AND kind = own.kind AND owner_email IS NOT DISTINCT FROM own.owner_email)`,
    { ...promotion },
    transaction,
  );
}

/**
 * A grant covers every shared space of its node, so merging two nodes could show one node's shared
 * files to the members of the other. Such members are revoked, and the owner can invite them again.
 * `enablesSharing` is true when the promotion turns on the mirror's disabled shared space.
 */
async function revokeWidenedGrants(
  { database, clock }: HubContext,
  { sourceNodeId, mirrorNodeId, enablesSharing }: Promotion & { enablesSharing: boolean },
  transaction: Transaction,
): Promise<string[]> {
  const grants = await database.grants.findAll({
    where: { nodeId: [sourceNodeId, mirrorNodeId], revokedAt: null },
    transaction,
  });
  const mirrorSharedSpace = await database.spaces.findOne({
    where: { nodeId: mirrorNodeId, kind: 'shared' },
    transaction,
  });
  const singleNodeGrants = grants
    .filter((grant) => grant.nodeId === mirrorNodeId || mirrorSharedSpace)
    .filter((grant) => !grants.some((other) => other !== grant && other.email === grant.email));
  const widenedGrants = mirrorSharedSpace && enablesSharing ? grants : singleNodeGrants;
  await database.grants.update(
    { revokedAt: new Date(clock.now()) },
    { where: { id: widenedGrants.map(({ id }) => id) }, transaction },
  );
  return widenedGrants.map(({ userId }) => userId);
}

/** Makes the mirror of a node the main node of its spaces, and returns the mirror's id. */
export function promoteMirror(
  context: HubContext,
  ownerId: string,
  sourceNodeId: string,
): Promise<string> {
  return changeAccess(context, async (change) => {
    const sourceNode = await lockOwnedNode(context, change, sourceNodeId, ownerId);
    const { mirrorNodeId } = sourceNode;
    if (!mirrorNodeId) throw new TuckloftError('conflict', 'This device has no second copy');
    const targetNode = await lockOwnedNode(context, change, mirrorNodeId, ownerId);
    const promotion = { sourceNodeId, mirrorNodeId };
    await dropUnusedSpaces(context.database, promotion, change.transaction);
    const enablesSharing = sourceNode.isSharedSpaceEnabled && !targetNode.isSharedSpaceEnabled;
    const revokedUserIds = await revokeWidenedGrants(
      context,
      { ...promotion, enablesSharing },
      change.transaction,
    );
    for (const userId of revokedUserIds) change.removedUserIds.add(userId);
    await context.database.invites.destroy({
      where: { nodeId: [sourceNodeId, mirrorNodeId], usedBy: null },
      transaction: change.transaction,
    });
    await transferSpaces(context, change, { accountId: ownerId, sourceNodeId, targetNode });
    return mirrorNodeId;
  });
}
