import type { Plan } from '@tuckloft/core/contract/models/user';
import type { Clock } from '@tuckloft/core/ports/clock';
import type { UserRecord } from '../accounts/account-models';
import type { HubContext } from '../hub-context';

export function getCurrentPlan({ plusExpiresAt }: UserRecord, clock: Clock): Plan {
  return plusExpiresAt && plusExpiresAt.getTime() > clock.now() ? 'plus' : 'free';
}

export async function getUserPlan(
  { database, clock }: Pick<HubContext, 'database' | 'clock'>,
  userId: string,
): Promise<Plan> {
  const user = await database.users.findByPk(userId);
  return user ? getCurrentPlan(user, clock) : 'free';
}
