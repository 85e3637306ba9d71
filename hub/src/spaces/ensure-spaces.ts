import type { Transaction } from 'sequelize';
import type { HubContext } from '../hub-context';
import type { NodeAttachment } from '../nodes/node-attachment';

export async function ensureSharedSpace(
  { database, clock }: HubContext,
  attachment: NodeAttachment,
  transaction: Transaction,
): Promise<void> {
  const space = { ...attachment, kind: 'shared' as const };
  if (await database.spaces.findOne({ where: space, transaction })) return;
  await database.spaces.create({ ...space, attachedAt: new Date(clock.now()) }, { transaction });
}

export async function ensurePrivateSpace(
  { database, clock }: HubContext,
  attachment: NodeAttachment,
  user: { userId: string; email: string },
  transaction: Transaction,
): Promise<void> {
  const space = { ...attachment, kind: 'private' as const, ownerEmail: user.email };
  if (await database.spaces.findOne({ where: space, transaction })) return;
  await database.spaces.create(
    { ...space, ownerUserId: user.userId, attachedAt: new Date(clock.now()) },
    { transaction },
  );
}
