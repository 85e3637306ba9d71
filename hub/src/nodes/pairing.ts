import { randomUUID } from 'node:crypto';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import { CODE_LIFETIME_MS } from '@tuckloft/core/rules/limits';
import { Op } from 'sequelize';
import { changeAccess, pushAccessList, type AccessChange } from '../access/access-changes';
import { generateShortCode, hashCode } from '../access/secret-codes';
import { loadUser } from '../accounts/users';
import type { HubContext } from '../hub-context';
import { inviteFormerMembers } from '../members/invites';
import { adoptSpaces } from '../spaces/adopt-spaces';
import { lockNode } from './lock-node';
import type { NodeRecord } from './node-models';

const CODE_SCOPE = 'pairing';

export async function createPairingCode(context: HubContext, nodeId: string) {
  const { database, clock, rateLimiter, backgroundTasks } = context;
  await rateLimiter.consumePoint('pairingCodesPerNode', nodeId);
  const node = await database.nodes.findByPk(nodeId, { rejectOnEmpty: true });
  if (node.ownerId) {
    backgroundTasks.startTask('repeating a missed claim', () => pushAccessList(context, nodeId));
    throw new TuckloftError('node_already_owned');
  }
  const code = generateShortCode();
  const expiresAt = new Date(clock.now() + CODE_LIFETIME_MS);
  await database.pairingCodes.create({
    codeHash: hashCode(context, CODE_SCOPE, code),
    nodeId,
    expiresAt,
  });
  return { code, expiresAt: expiresAt.toISOString() };
}

/** Returns the locked, unclaimed node that shows `code`, and ends all of that node's codes. */
async function redeemPairingCode(
  context: HubContext,
  change: AccessChange,
  code: string,
): Promise<NodeRecord> {
  const { pairingCodes } = context.database;
  const { transaction } = change;
  const pairingCode = await pairingCodes.findByPk(hashCode(context, CODE_SCOPE, code), {
    transaction,
  });
  if (!pairingCode) throw new TuckloftError('unknown_code');
  const node = await lockNode(context, change, pairingCode.nodeId);
  if (node.ownerId) throw new TuckloftError('node_already_owned');
  const now = new Date(context.clock.now());
  if (pairingCode.expiresAt <= now) throw new TuckloftError('code_expired');
  await pairingCodes.update(
    { expiresAt: now },
    { where: { nodeId: node.id, expiresAt: { [Op.gt]: now } }, transaction },
  );
  return node;
}

/** Returns the id of the claimed node. */
export async function claimNode(
  context: HubContext,
  userId: string,
  code: string,
): Promise<string> {
  const { node, owner, formerMembers } = await changeAccess(context, async (change) => {
    const { transaction } = change;
    const owner = await loadUser(context, userId, transaction);
    const node = await redeemPairingCode(context, change, code);
    if (node.lastOwnerId !== userId) node.set({ quotaBytes: null, isSharedSpaceEnabled: true });
    const formerMembers = await adoptSpaces(context, change, { node, owner });
    node.set({
      ownerId: userId,
      lastOwnerId: userId,
      pairingId: randomUUID(),
      isReadOnly: false,
      formerSpaceIds: [],
    });
    return { node: await node.save({ transaction }), owner, formerMembers };
  });
  context.backgroundTasks.startTask('inviting former members', () =>
    inviteFormerMembers(context, node, owner, formerMembers),
  );
  return node.id;
}
