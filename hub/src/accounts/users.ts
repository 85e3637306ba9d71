import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { User } from '@tuckloft/core/contract/models/user';
import type { Transaction } from 'sequelize';
import type { AccessChange } from '../access/access-changes';
import type { HubContext } from '../hub-context';
import { getCurrentPlan } from '../plans/user-plan';
import type { UserRecord } from './account-models';

export function toUser({ clock }: HubContext, user: UserRecord): User {
  const { id, email, displayName, createdAt } = user;
  return {
    id,
    email,
    displayName,
    createdAt: createdAt.toISOString(),
    plan: getCurrentPlan(user, clock),
  };
}

/** Loads the caller's account. With `transaction`, the row is locked until that ends. */
export function loadUser(
  { database }: HubContext,
  userId: string,
  transaction?: Transaction,
): Promise<UserRecord> {
  return database.users.findByPk(userId, {
    rejectOnEmpty: new TuckloftError('unauthorized'),
    transaction,
    lock: transaction?.LOCK.NO_KEY_UPDATE,
  });
}

/** Adds every node whose access list names the user's devices to `change`. */
export async function includeUserNodes(
  { database }: HubContext,
  change: AccessChange,
  userId: string,
): Promise<void> {
  const nodes = await database.queryRows<{ id: string }>(
    `SELECT id FROM nodes WHERE owner_id = $userId UNION ALL
     SELECT node_id FROM grants WHERE user_id = $userId AND node_id IS NOT NULL AND revoked_at IS NULL`,
    { userId },
    change.transaction,
  );
  for (const { id } of nodes) change.nodeIds.add(id);
}
