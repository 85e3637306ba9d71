import { DAY_MS } from '@tuckloft/core/rules/durations';
import { RETENTION_MS } from '@tuckloft/core/rules/limits';
import { Op } from 'sequelize';
import { TOKEN_IDLE_LIFETIME_MS } from '../accounts/access-tokens';
import { signOutDevice } from '../accounts/sign-out';
import type { HubContext } from '../hub-context';
import { pruneEvents } from '../sync/sync-log';

/** For this long an expired code is refused as expired, and after it as unknown. */
const EXPIRED_CODE_RETENTION_MS = 7 * DAY_MS;
const UNCLAIMED_NODE_RETENTION_MS = 30 * DAY_MS;
const EVENT_RETENTION_MS = 30 * DAY_MS;
/** A deleted entry is kept while its file can still be restored from the node's trash. */
const DELETED_ENTRY_RETENTION_MS = RETENTION_MS + 7 * DAY_MS;
const MAX_EXPIRED_DEVICES_PER_RUN = 1000;

function getPastDate({ clock }: HubContext, ageMs: number): Date {
  return new Date(clock.now() - ageMs);
}

export async function deleteExpiredCodes(context: HubContext): Promise<void> {
  const { signInCodes, pairingCodes, invites } = context.database;
  const where = { expiresAt: { [Op.lt]: getPastDate(context, EXPIRED_CODE_RETENTION_MS) } };
  await signInCodes.destroy({ where });
  await pairingCodes.destroy({ where });
  await invites.destroy({ where });
}

export async function signOutIdleDevices(context: HubContext): Promise<void> {
  const devices = await context.database.devices.findAll({
    where: { lastUsedAt: { [Op.lte]: getPastDate(context, TOKEN_IDLE_LIFETIME_MS) } },
    limit: MAX_EXPIRED_DEVICES_PER_RUN,
  });
  for (const { userId, id } of devices) await signOutDevice(context, userId, id);
}

/** A node that an existing account has removed is kept, with the settings that the account gave it. */
export async function deleteAbandonedNodes(context: HubContext): Promise<void> {
  const { database, nodeGateway } = context;
  const nodes = await database.queryRows<{ id: string }>(
    `SELECT id FROM nodes WHERE owner_id IS NULL AND last_seen_at < $seenBefore
       AND NOT EXISTS (SELECT FROM users WHERE users.id = last_owner_id)`,
    { seenBefore: getPastDate(context, UNCLAIMED_NODE_RETENTION_MS) },
  );
  for (const { id } of nodes) {
    if (!(await nodeGateway.isOnline(id)))
      await database.nodes.destroy({ where: { id, ownerId: null } });
  }
}

export async function deleteOldHistory(context: HubContext): Promise<void> {
  await pruneEvents(context.database, getPastDate(context, EVENT_RETENTION_MS));
  await context.database.queryRows('DELETE FROM file_entries WHERE deleted_at < $deletedBefore', {
    deletedBefore: getPastDate(context, DELETED_ENTRY_RETENTION_MS),
  });
}
