import type { ParsedInput } from '@tuckloft/core/contract/endpoint';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { HubRoutes } from '@tuckloft/core/contract/hub-routes';
import { changeAccess, type AccessChange } from '../access/access-changes';
import type { HubContext } from '../hub-context';
import { lockOwnedNode } from './lock-node';
import type { NodeRecord } from './node-models';

function checkQuota({ report }: NodeRecord, quotaBytes: number): void {
  if (quotaBytes < report.usedBytes) {
    throw new TuckloftError(
      'invalid_request',
      'The quota cannot be less than the space already used',
    );
  }
  if (quotaBytes > report.capacityBytes) {
    throw new TuckloftError(
      'invalid_request',
      'The quota cannot be more than the capacity of the disk',
    );
  }
}

async function checkMirrorNode(
  context: HubContext,
  change: AccessChange,
  { nodeId, mirrorNodeId, ownerId }: { nodeId: string; mirrorNodeId: string; ownerId: string },
): Promise<void> {
  if (mirrorNodeId === nodeId) {
    throw new TuckloftError('invalid_request', 'Choose another device for the second copy');
  }
  const mirrorNode = await lockOwnedNode(context, change, mirrorNodeId, ownerId);
  if (!mirrorNode.capabilities.durableWrites) {
    throw new TuckloftError('invalid_request', 'Only a computer can keep a second copy');
  }
  if (mirrorNode.isReadOnly) {
    throw new TuckloftError(
      'invalid_request',
      'That device is read-only. Remove it and pair it again first',
    );
  }
}

export async function updateNodeSettings(
  context: HubContext,
  ownerId: string,
  { id: nodeId, ...settings }: ParsedInput<HubRoutes['PATCH /nodes/:id']>,
): Promise<void> {
  const { quotaBytes, mirrorNodeId } = settings;
  await changeAccess(context, async (change) => {
    const node = await lockOwnedNode(context, change, nodeId, ownerId);
    if (typeof quotaBytes === 'number') checkQuota(node, quotaBytes);
    if (mirrorNodeId && node.isReadOnly)
      throw new TuckloftError('read_only', 'This device is read-only');
    if (mirrorNodeId) await checkMirrorNode(context, change, { nodeId, mirrorNodeId, ownerId });
    if (node.mirrorNodeId) change.nodeIds.add(node.mirrorNodeId);
    await node.update(settings, { transaction: change.transaction });
  });
}
