import { createHash, randomBytes } from 'node:crypto';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { SignedInIdentity } from '../http/route-handlers';
import type { HubContext } from '../hub-context';
import { DAY_MS, MINUTE_MS } from '../maintenance/durations';

/** A token expires when it has not been used for this long. */
export const TOKEN_IDLE_LIFETIME_MS = 90 * DAY_MS;
const TOKEN_RENEWAL_INTERVAL_MS = 10 * MINUTE_MS;

export function generateAccessToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashAccessToken(accessToken: string): string {
  return createHash('sha256').update(accessToken).digest('hex');
}

/** Resolves the `Authorization` header to a device, and renews its token. */
export async function authenticateRequest(
  { database, clock }: HubContext,
  authorization: string | undefined,
): Promise<SignedInIdentity> {
  const accessToken = /^Bearer ([\w-]{43})$/i.exec(authorization ?? '')?.[1];
  if (!accessToken) throw new TuckloftError('unauthorized');
  const [device] = await database.queryRows<SignedInIdentity & { lastUsedAt: Date }>(
    `SELECT user_id AS "userId", id AS "deviceId", name AS "deviceName", last_used_at AS "lastUsedAt"
     FROM devices WHERE token_hash = $tokenHash AND last_used_at > $oldestUse`,
    {
      tokenHash: hashAccessToken(accessToken),
      oldestUse: new Date(clock.now() - TOKEN_IDLE_LIFETIME_MS),
    },
  );
  if (!device) throw new TuckloftError('unauthorized');
  const { lastUsedAt, ...identity } = device;
  if (clock.now() - lastUsedAt.getTime() > TOKEN_RENEWAL_INTERVAL_MS) {
    await database.devices.update(
      { lastUsedAt: new Date(clock.now()) },
      { where: { id: identity.deviceId } },
    );
  }
  return identity;
}
