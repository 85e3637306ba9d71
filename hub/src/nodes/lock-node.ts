import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { AccessChange } from '../access/access-changes';
import type { HubContext } from '../hub-context';
import type { NodeRecord } from './node-models';

/** Adds a node to `change` and locks its row, which serializes changes to its spaces and grants. */
export function lockNode(
  { database }: HubContext,
  change: AccessChange,
  nodeId: string,
): Promise<NodeRecord> {
  const { transaction } = change;
  change.nodeIds.add(nodeId);
  return database.nodes.findByPk(nodeId, {
    rejectOnEmpty: new TuckloftError('not_found'),
    lock: transaction.LOCK.NO_KEY_UPDATE,
    transaction,
  });
}

/** As `lockNode`, and checks under the lock that `ownerId` owns the node. */
export async function lockOwnedNode(
  context: HubContext,
  change: AccessChange,
  nodeId: string,
  ownerId: string,
): Promise<NodeRecord> {
  const node = await lockNode(context, change, nodeId);
  if (node.ownerId !== ownerId) throw new TuckloftError('not_found');
  return node;
}
