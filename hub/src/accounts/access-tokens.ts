import { createHash, randomBytes } from 'node:crypto';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import { DAY_MS, MINUTE_MS } from '@tuckloft/core/rules/durations';
import type { SignedInIdentity } from '../http/route-handlers';
import type { HubContext } from '../hub-context';
import type { DeviceRecord } from './account-models';

/** A token expires when it has not been used for this long. */
export const TOKEN_IDLE_LIFETIME_MS = 90 * DAY_MS;
const TOKEN_RENEWAL_INTERVAL_MS = 10 * MINUTE_MS;

type DeviceRow = Pick<DeviceRecord, 'id' | 'userId' | 'name' | 'lastUsedAt'>;

const DEVICE_QUERY = {
  name: 'device-by-token',
  text: `SELECT token_hash AS key, id, user_id AS "userId", name, last_used_at AS "lastUsedAt"
    FROM devices WHERE token_hash = ANY($1)`,
};

export function generateAccessToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashAccessToken(accessToken: string): string {
  return createHash('sha256').update(accessToken).digest('hex');
}

/** Returns the device with that token hash, and renews its token. */
export async function requireDevice(
  { database, clock }: HubContext,
  tokenHash: string,
): Promise<SignedInIdentity> {
  const [device] = await database.queryByKey<DeviceRow>(DEVICE_QUERY, tokenHash);
  const idleMs = clock.now() - (device?.lastUsedAt.getTime() ?? 0);
  if (!device || idleMs >= TOKEN_IDLE_LIFETIME_MS) throw new TuckloftError('unauthorized');
  if (idleMs > TOKEN_RENEWAL_INTERVAL_MS) {
    await database.devices.update(
      { lastUsedAt: new Date(clock.now()) },
      { where: { id: device.id } },
    );
  }
  return { userId: device.userId, deviceId: device.id, deviceName: device.name, tokenHash };
}

export async function authenticateRequest(
  context: HubContext,
  authorization: string | undefined,
): Promise<SignedInIdentity> {
  const accessToken = /^Bearer ([\w-]{43})$/i.exec(authorization ?? '')?.[1];
  if (!accessToken) throw new TuckloftError('unauthorized');
  return requireDevice(context, hashAccessToken(accessToken));
}
