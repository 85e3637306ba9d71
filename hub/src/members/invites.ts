import type { StorageManifest } from '@tuckloft/core/contract/control/hub-methods';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { Access, Invite } from '@tuckloft/core/contract/models/membership';
import { DAY_MS } from '@tuckloft/core/rules/durations';
import { Op, type Transaction } from 'sequelize';
import type { AccessChange } from '../access/access-changes';
import { generateShortCode } from '../access/secret-codes';
import type { UserRecord } from '../accounts/account-models';
import type { HubContext } from '../hub-context';
import { composeRecoveryInviteMail } from '../mail/mail-templates';
import { lockNode } from '../nodes/lock-node';
import { createAttachment } from '../nodes/node-attachment';
import type { NodeRecord } from '../nodes/node-models';
import { activateGrant } from './grants';
import type { InviteRecord } from './member-models';

const INVITE_LIFETIME_MS = 7 * DAY_MS;
const MAX_OPEN_INVITE_COUNT = 100;

function toInvite({ code, nodeId, access, expiresAt, usedBy }: InviteRecord): Invite {
  return { code, nodeId, access, expiresAt: expiresAt.toISOString(), usedBy };
}

export async function listOpenInvites(
  { database, clock }: HubContext,
  nodeId: string,
): Promise<Invite[]> {
  const invites = await database.invites.findAll({
    where: { nodeId, usedBy: null, expiresAt: { [Op.gt]: new Date(clock.now()) } },
    order: [['expiresAt', 'DESC']],
  });
  return invites.map(toInvite);
}

export async function createInvite(
  context: HubContext,
  nodeId: string,
  access: Access,
): Promise<Invite> {
  if ((await listOpenInvites(context, nodeId)).length >= MAX_OPEN_INVITE_COUNT) {
    throw new TuckloftError('conflict', 'There are too many open invitations. Cancel one first');
  }
  const expiresAt = new Date(context.clock.now() + INVITE_LIFETIME_MS);
  return toInvite(
    await context.database.invites.create({ code: generateShortCode(), nodeId, access, expiresAt }),
  );
}

/** With `transaction`, the invitation is locked until that ends. */
export async function requireOpenInvite(
  { database, clock }: HubContext,
  code: string,
  transaction?: Transaction,
): Promise<InviteRecord> {
  const invite = await database.invites.findByPk(code, {
    transaction,
    lock: transaction?.LOCK.UPDATE,
  });
  if (!invite) {
    throw new TuckloftError(
      'unknown_code',
      'That invitation code was not recognised. Check it and try again',
    );
  }
  if (invite.usedBy) throw new TuckloftError('code_used', 'That invitation has already been used');
  if (invite.expiresAt.getTime() <= clock.now()) {
    throw new TuckloftError('code_expired', 'That invitation has expired. Ask for a new one');
  }
  return invite;
}

/** Returns the id of the node that the user has joined. */
export async function acceptInvite(
  context: HubContext,
  change: AccessChange,
  code: string,
  user: UserRecord,
): Promise<string> {
  const { transaction } = change;
  const invite = await requireOpenInvite(context, code, transaction);
  const { id: nodeId, ownerId } = await lockNode(context, change, invite.nodeId);
  if (!ownerId) throw new TuckloftError('unknown_code');
  if (ownerId === user.id) {
    throw new TuckloftError(
      'conflict',
      'You own this device. Give the code to the person you are inviting',
    );
  }
  await invite.update({ usedBy: user.id }, { transaction });
  const member = { userId: user.id, email: user.email, access: invite.access };
  await activateGrant(context, createAttachment(nodeId, ownerId), member, transaction);
  return nodeId;
}

/** Emails an invitation to each member that a disk lists, so that nobody joins without agreeing. */
export async function inviteFormerMembers(
  context: HubContext,
  node: NodeRecord,
  owner: UserRecord,
  members: StorageManifest['members'],
): Promise<void> {
  for (const { email, access } of members) {
    await context.rateLimiter.consumePoint('memberEmailsPerOwner', owner.id);
    const { code } = await createInvite(context, node.id, access);
    const hubUrl = context.settings.publicUrl;
    await context.mailer.sendMail(
      email,
      composeRecoveryInviteMail({ ownerEmail: owner.email, nodeName: node.name, code, hubUrl }),
    );
  }
}
