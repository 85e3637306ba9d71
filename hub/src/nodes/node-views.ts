import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { StorageNode } from '@tuckloft/core/contract/models/storage-node';
import { getTimestamp } from '@tuckloft/core/ports/clock';
import { listMemberships, type Membership } from '../access/memberships';
import type { HubContext } from '../hub-context';

async function buildNodeViews(
  { database, nodeGateway, clock }: HubContext,
  memberships: Membership[],
): Promise<StorageNode[]> {
  const nodes = await database.nodes.findAll({
    where: { id: memberships.map(({ nodeId }) => nodeId) },
  });
  const owners = await database.users.findAll({
    where: { id: nodes.flatMap(({ ownerId }) => ownerId ?? []) },
  });
  const views: StorageNode[] = [];
  for (const { nodeId, role, spaces } of memberships) {
    const node = nodes.find(({ id }) => id === nodeId);
    const owner = owners.find(({ id }) => id === node?.ownerId);
    if (!role || !node || !owner) continue;
    const isOnline = await nodeGateway.isOnline(nodeId);
    views.push({
      id: nodeId,
      ownerId: owner.id,
      ownerName: owner.displayName,
      name: node.name,
      platform: node.platform,
      agentVersion: node.agentVersion,
      status: isOnline ? 'online' : 'offline',
      lastSeenAt: isOnline ? getTimestamp(clock) : node.lastSeenAt.toISOString(),
      capacityBytes: node.report.capacityBytes,
      usedBytes: node.report.usedBytes,
      quotaBytes: node.quotaBytes,
      pairingCode: null,
      pairingExpiresAt: null,
      publicKey: node.publicKey,
      role,
      capabilities: node.capabilities,
      health: node.report.health,
      isSharedSpaceEnabled: node.isSharedSpaceEnabled,
      isReadOnly: node.isReadOnly,
      mirrorNodeId: node.mirrorNodeId,
      spaces,
      spaceUsage: node.report.spaceUsage.filter(({ spaceId }) =>
        spaces.some(({ id }) => id === spaceId),
      ),
    });
  }
  return views;
}

export async function listNodeViews(context: HubContext, userId: string) {
  const memberships = await listMemberships(context.database, userId);
  return {
    nodes: await buildNodeViews(context, memberships),
    revokedNodeIds: memberships.filter(({ role }) => !role).map(({ nodeId }) => nodeId),
  };
}

export async function getNodeView(
  context: HubContext,
  userId: string,
  nodeId: string,
): Promise<StorageNode> {
  const { nodes } = await listNodeViews(context, userId);
  const node = nodes.find(({ id }) => id === nodeId);
  if (!node) throw new TuckloftError('not_found');
  return node;
}
