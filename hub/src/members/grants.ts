import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { Transaction } from 'sequelize';
import { changeAccess, waitUntilEnforced, type AccessChange } from '../access/access-changes';
import type { Caller } from '../http/route-handlers';
import type { HubContext } from '../hub-context';
import { lockOwnedNode } from '../nodes/lock-node';
import { createAttachment, type NodeAttachment } from '../nodes/node-attachment';
import { ensurePrivateSpace } from '../spaces/ensure-spaces';
import { invalidateOutboxCursor } from '../sync/outbox-cursors';
import type { GrantRecord } from './member-models';

/** Creates the member's grant, or revives the one under their email along with their private space. */
export async function activateGrant(
  context: HubContext,
  attachment: NodeAttachment & { nodeId: string },
  member: Pick<GrantRecord, 'userId' | 'email' | 'access'>,
  transaction: Transaction,
): Promise<void> {
  const { database, clock } = context;
  const { nodeId } = attachment;
  const [restoredCount] = await database.grants.update(
    { ...member, revokedAt: null, erasableAt: null, isErasable: false },
    { where: { nodeId, email: member.email }, transaction },
  );
  if (restoredCount === 0) {
    await database.grants.create(
      { ...attachment, ...member, createdAt: new Date(clock.now()) },
      { transaction },
    );
  }
  const [reclaimedCount] = await database.spaces.update(
    { ownerUserId: member.userId },
    { where: { nodeId, ownerEmail: member.email, ownerUserId: null }, transaction },
  );
  // The hub keeps no listing of a private space without an account, so the node must send it again.
  if (reclaimedCount > 0) await invalidateOutboxCursor(database, nodeId, transaction);
  if (member.access === 'readwrite')
    await ensurePrivateSpace(context, attachment, member, transaction);
}

/** Returns a grant on a node that `userId` owns. */
export async function requireOwnedGrant(
  context: HubContext,
  userId: string,
  grantId: string,
): Promise<GrantRecord> {
  const grant = await context.database.grants.findByPk(grantId);
  if (!grant?.nodeId) throw new TuckloftError('not_found');
  await context.access.requireOwner(userId, grant.nodeId);
  return grant;
}

/** Runs `applyChange` with the grant's node locked and `grant` reloaded. */
export function changeGrant(
  context: HubContext,
  grant: GrantRecord,
  applyChange: (change: AccessChange) => Promise<void>,
): Promise<void> {
  return changeAccess(context, async (change) => {
    await lockOwnedNode(context, change, grant.lastNodeId, grant.accountId);
    await grant.reload({ transaction: change.transaction });
    change.nodeIds.add(grant.lastNodeId);
    await applyChange(change);
  });
}

export async function updateGrant(
  context: HubContext,
  grant: GrantRecord,
  changes: Partial<Pick<GrantRecord, 'access' | 'quotaBytes'>>,
  { signal }: Caller,
): Promise<void> {
  await changeGrant(context, grant, async ({ transaction }) => {
    if (grant.revokedAt) {
      throw new TuckloftError('conflict', 'This person no longer has access. Invite them again');
    }
    await grant.update(changes, { transaction });
    if (grant.access === 'readwrite') {
      await ensurePrivateSpace(
        context,
        createAttachment(grant.lastNodeId, grant.accountId),
        grant,
        transaction,
      );
    }
  });
  if (changes.access === 'read') await waitUntilEnforced(context, grant.lastNodeId, signal);
}

/** Resolves once the node no longer serves the member. */
export async function revokeGrant(
  context: HubContext,
  grant: GrantRecord,
  { signal }: Caller,
): Promise<void> {
  await changeGrant(context, grant, async ({ transaction, removedUserIds }) => {
    await grant.update(
      { revokedAt: grant.revokedAt ?? new Date(context.clock.now()) },
      { transaction },
    );
    removedUserIds.add(grant.userId);
  });
  await waitUntilEnforced(context, grant.lastNodeId, signal);
}
