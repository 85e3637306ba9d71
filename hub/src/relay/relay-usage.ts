import { getTimestamp, type Clock } from '@tuckloft/core/ports/clock';
import type { HubContext } from '../hub-context';
import { getUserPlan } from '../plans/user-plan';
import type { RelayAccounts } from './relay-meter';

/** The first day of the current month in UTC, as an ISO date. */
function getCurrentMonth(clock: Clock): string {
  return `${getTimestamp(clock).slice(0, 'YYYY-MM'.length)}-01`;
}

export async function getMonthlyRelayBytes(
  { database, clock }: Pick<HubContext, 'database' | 'clock'>,
  userId: string,
): Promise<number> {
  const [row] = await database.queryRows<{ bytes: string }>(
    'SELECT bytes FROM relay_usage WHERE user_id = $userId AND month = $month',
    { userId, month: getCurrentMonth(clock) },
  );
  return Number(row?.bytes ?? 0);
}

export function createRelayAccounts(context: HubContext): RelayAccounts {
  const { database, settings, clock } = context;
  return {
    getBytesPerSecond: async (userId) =>
      settings.relayBytesPerSecond[await getUserPlan(context, userId)],
    async addUsage(userId, byteCount) {
      // Selecting from `users` makes this a no-op for an account that was deleted meanwhile.
      const [row] = await database.queryRows<{ bytes: string }>(
        `INSERT INTO relay_usage (user_id, month, bytes)
         SELECT id, $month, $byteCount FROM users WHERE id = $userId
         ON CONFLICT (user_id, month) DO UPDATE SET bytes = relay_usage.bytes + excluded.bytes
         RETURNING bytes`,
        { userId, month: getCurrentMonth(clock), byteCount },
      );
      return Number(row?.bytes ?? 0);
    },
  };
}
