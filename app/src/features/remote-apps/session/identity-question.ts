import { hasErrorCode } from '@tuckloft/core/contract/errors';
import type { RemoteAddress } from '@tuckloft/core/contract/models/remote-app';
import { getUnconfirmedFingerprint } from '@tuckloft/core/remote-apps/remote-app-service';
import { REMOTE_APP_TRAITS } from '@tuckloft/core/remote-apps/remote-app-types';

export interface IdentityQuestion {
  title: string;
  message: string;
  confirmLabel: string;
  fingerprint: string;
  hasChanged: boolean;
}

/** Returns what to ask the user, when `error` is about an unconfirmed host key or certificate. */
export function getIdentityQuestion(
  error: unknown,
  { type, host }: RemoteAddress,
): IdentityQuestion | null {
  const fingerprint = getUnconfirmedFingerprint(error);
  if (!fingerprint) return null;
  const subject = REMOTE_APP_TRAITS[type].usesHttp ? 'certificate' : 'key';

  if (hasErrorCode(error, 'remote_identity_changed')) {
    return {
      title: `The ${subject} has changed`,
      message: `${host} may have been set up again, or something may be pretending to be it. Nothing was sent. Continue only if this is its new fingerprint.`,
      confirmLabel: `Trust the new ${subject}`,
      fingerprint,
      hasChanged: true,
    };
  }
  return {
    title: `Trust ${host}?`,
    message: `This is the fingerprint of its ${subject}. Tuckloft will remember it, and warn you if it ever changes.`,
    confirmLabel: 'Trust',
    fingerprint,
    hasChanged: false,
  };
}
