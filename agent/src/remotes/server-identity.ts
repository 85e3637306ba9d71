import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { RemoteTarget } from '@tuckloft/core/contract/node/remote-routes';

/** Returns the error that must end the connection, or null when `fingerprint` is the pinned one. */
export function findIdentityError(target: RemoteTarget, fingerprint: string): TuckloftError | null {
  if (fingerprint === target.fingerprint) return null;
  const code = target.fingerprint ? 'remote_identity_changed' : 'remote_untrusted';
  return new TuckloftError(code, undefined, { details: { fingerprint } });
}
