import type { planRoutes, PlanStatus } from '@tuckloft/core/contract/hub/plan-routes';
import { loadUser } from '../accounts/users';
import type { RouteHandlers } from '../http/route-handlers';
import type { HubContext } from '../hub-context';
import { getMonthlyRelayBytes } from '../relay/relay-usage';
import { redeemReceipt } from './redeem-receipt';
import { getCurrentPlan } from './user-plan';

export function createPlanHandlers(context: HubContext): RouteHandlers<typeof planRoutes> {
  const { settings, clock } = context;
  const stores: PlanStatus['stores'] = [];
  if (settings.appleStore) stores.push('apple');
  if (settings.googleStore) stores.push('google');

  async function getPlanStatus(userId: string): Promise<PlanStatus> {
    const user = await loadUser(context, userId);
    const plan = getCurrentPlan(user, clock);
    return {
      plan,
      expiresAt: plan === 'plus' && user.plusExpiresAt ? user.plusExpiresAt.toISOString() : null,
      relayBytesThisMonth: await getMonthlyRelayBytes(context, userId),
      relayBytesPerSecond: settings.relayBytesPerSecond,
      productId: settings.plusProductId,
      stores,
    };
  }

  return {
    'GET /account/plan': (_input, { userId }) => getPlanStatus(userId),
    async 'POST /purchases'({ receipt }, { userId }) {
      await redeemReceipt(context, userId, receipt);
      return getPlanStatus(userId);
    },
  };
}
