import type { AccessList, PeerNode } from '@tuckloft/core/contract/models/access-list';
import { Op, Transaction } from 'sequelize';
import type { HubDatabase } from '../database/hub-database';
import type { GrantRecord } from '../members/member-models';
import type { NodeRecord } from '../nodes/node-models';

function toPeerNode({ id, name, publicKey }: NodeRecord): PeerNode {
  return { nodeId: id, name, publicKey };
}

async function listUsers(
  database: HubDatabase,
  ownerId: string,
  grants: GrantRecord[],
  transaction: Transaction,
): Promise<AccessList['users']> {
  const owner = await database.users.findByPk(ownerId, { rejectOnEmpty: true, transaction });
  const users = [
    { userId: owner.id, email: owner.email, role: 'owner' as const, quotaBytes: null },
    ...grants
      .filter(({ revokedAt }) => !revokedAt)
      .map(({ userId, email, access, quotaBytes }) => ({
        userId,
        email,
        role: access,
        quotaBytes,
      })),
  ];
  const devices = await database.devices.findAll({
    where: { userId: users.map(({ userId }) => userId) },
    order: ['createdAt'],
    transaction,
  });
  // A sign-in does not prove its key, so naming another person's key must not take it from them.
  const keyHolders = devices.filter(
    (device) => devices.find(({ publicKey }) => publicKey === device.publicKey) === device,
  );
  return users.map((user) => ({
    ...user,
    devices: keyHolders.flatMap(({ userId, publicKey, name }) =>
      publicKey && userId === user.userId ? [{ publicKey, name }] : [],
    ),
  }));
}

/** Reads the list from one snapshot, so that it matches its version. Null for an unclaimed node. */
export function buildAccessList(database: HubDatabase, nodeId: string): Promise<AccessList | null> {
  const isolationLevel = Transaction.ISOLATION_LEVELS.REPEATABLE_READ;
  return database.sequelize.transaction({ isolationLevel }, async (transaction) => {
    const node = await database.nodes.findByPk(nodeId, { transaction });
    if (!node?.ownerId || !node.pairingId) return null;
    const grants = await database.grants.findAll({
      where: { nodeId },
      order: ['createdAt'],
      transaction,
    });
    const spaces = await database.spaces.findAll({
      where: { [Op.or]: [{ nodeId }, { id: node.formerSpaceIds }] },
      order: [['attachedAt', 'DESC'], 'id'],
      transaction,
    });
    const ownedNodes = await database.nodes.findAll({
      where: { ownerId: node.ownerId },
      order: ['id'],
      transaction,
    });
    const mirrorNode = ownedNodes.find(({ id }) => id === node.mirrorNodeId);
    const erasableEmails = grants.filter(({ isErasable }) => isErasable).map(({ email }) => email);

    return {
      pairingId: node.pairingId,
      version: node.accessVersion,
      nodeId,
      nodeName: node.name,
      quotaBytes: node.quotaBytes,
      isSharedSpaceEnabled: node.isSharedSpaceEnabled,
      isReadOnly: node.isReadOnly,
      users: await listUsers(database, node.ownerId, grants, transaction),
      spaces: spaces.map(({ id, kind, ownerUserId, ownerEmail }) => ({
        id,
        kind,
        ownerUserId,
        ownerEmail,
      })),
      erasableSpaceIds: spaces
        .filter(({ ownerEmail }) => ownerEmail && erasableEmails.includes(ownerEmail))
        .map(({ id }) => id),
      mirrorTarget: mirrorNode ? toPeerNode(mirrorNode) : null,
      mirrorSources: ownedNodes
        .filter(({ mirrorNodeId }) => mirrorNodeId === nodeId)
        .map(toPeerNode),
    };
  });
}
