import type { AccessChange } from '../access/access-changes';
import type { HubContext } from '../hub-context';
import type { NodeRecord } from './node-models';

/** Stops every node from sending its second copy to `mirrorNodeId`. */
export async function releaseMirrorSources(
  { database }: HubContext,
  change: AccessChange,
  mirrorNodeId: string,
): Promise<void> {
  const [, sourceNodes] = await database.nodes.update(
    { mirrorNodeId: null },
    { where: { mirrorNodeId }, returning: true, transaction: change.transaction },
  );
  for (const { id } of sourceNodes) change.nodeIds.add(id);
}

/** Makes the node claimable again. Its spaces and grants are detached and kept for the same owner. */
export async function unpairNode(
  context: HubContext,
  change: AccessChange,
  node: NodeRecord,
): Promise<void> {
  const { database } = context;
  const { transaction } = change;
  const where = { nodeId: node.id };
  change.nodeIds.add(node.id);
  if (node.ownerId) change.removedUserIds.add(node.ownerId);

  await node.update({ ownerId: null, pairingId: null, mirrorNodeId: null }, { transaction });
  await releaseMirrorSources(context, change, node.id);
  await database.invites.destroy({ where, transaction });
  await database.spaces.update({ nodeId: null }, { where, transaction });
  const [, grants] = await database.grants.update(
    { nodeId: null },
    { where, returning: true, transaction },
  );
  for (const { userId } of grants) change.removedUserIds.add(userId);
}
