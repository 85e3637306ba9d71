import type { Transaction } from 'sequelize';
import type { AccessChange } from '../access/access-changes';
import type { HubContext } from '../hub-context';
import { createAttachment } from '../nodes/node-attachment';
import type { NodeRecord } from '../nodes/node-models';
import { releaseMirrorSources } from '../nodes/unpair-node';
import { invalidateOutboxCursor } from '../sync/outbox-cursors';

interface SpaceTransfer {
  accountId: string;
  sourceNodeId: string;
  targetNode: NodeRecord;
}

/** Where a person has a grant on both nodes, the one that comes with the spaces replaces the other. */
async function transferGrants(
  { database }: HubContext,
  { accountId, sourceNodeId, targetNode }: SpaceTransfer,
  transaction: Transaction,
): Promise<void> {
  const where = { accountId, lastNodeId: sourceNodeId };
  const grants = await database.grants.findAll({ where, transaction });
  await database.grants.destroy({
    where: { nodeId: targetNode.id, email: grants.map(({ email }) => email) },
    transaction,
  });
  await database.grants.update(createAttachment(targetNode.id, accountId), { where, transaction });
}

/** Hands the source's settings to the target, and leaves the source readable by its owner only. */
async function retireSourceNode(
  context: HubContext,
  change: AccessChange,
  { accountId, sourceNodeId, targetNode }: SpaceTransfer,
  formerSpaceIds: string[],
): Promise<void> {
  const { database } = context;
  const { transaction } = change;
  const sourceNode = await database.nodes.findOne({
    where: { id: sourceNodeId, lastOwnerId: accountId },
    transaction,
  });
  if (!sourceNode) return;
  change.nodeIds.add(sourceNodeId);
  if (sourceNode.mirrorNodeId) change.nodeIds.add(sourceNode.mirrorNodeId);
  const inheritedMirrorId =
    sourceNode.mirrorNodeId === targetNode.id ? null : sourceNode.mirrorNodeId;
  await targetNode.update(
    {
      isSharedSpaceEnabled: sourceNode.isSharedSpaceEnabled,
      mirrorNodeId: targetNode.mirrorNodeId ?? inheritedMirrorId,
    },
    { transaction },
  );
  await sourceNode.update(
    { isReadOnly: true, formerSpaceIds, mirrorNodeId: null },
    { transaction },
  );
  await releaseMirrorSources(context, change, sourceNodeId);
  await database.invites.update(
    { nodeId: targetNode.id },
    { where: { nodeId: sourceNodeId }, transaction },
  );
}

/** Attaches the spaces and grants that the account last had on the source node to the target node. */
export async function transferSpaces(
  context: HubContext,
  change: AccessChange,
  transfer: SpaceTransfer,
): Promise<void> {
  const { database, clock } = context;
  const { accountId, sourceNodeId, targetNode } = transfer;
  const { transaction } = change;
  await invalidateOutboxCursor(database, targetNode.id, transaction);
  const [, spaces] = await database.spaces.update(createAttachment(targetNode.id, accountId), {
    where: { accountId, lastNodeId: sourceNodeId },
    returning: true,
    transaction,
  });
  await transferGrants(context, transfer, transaction);
  if (sourceNodeId === targetNode.id) return;

  const spaceIds = spaces.map(({ id }) => id);
  await database.spaces.update(
    { attachedAt: new Date(clock.now()) },
    { where: { id: spaceIds }, transaction },
  );
  await retireSourceNode(context, change, transfer, spaceIds);
}
