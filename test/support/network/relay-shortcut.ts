import type { ClientParts } from '@tuckloft/core/client/client-parts';

/** A session id from 1970, for which the hub gives the relay route at once. */
export const EXPIRED_SESSION_ID = '00000000-0000-7000-8000-000000000000';

/** For a device's `overrideParts`: makes each new session look as if its 8 seconds were over. */
export function skipRelayDelay({ fetch }: Pick<ClientParts, 'fetch'>): Pick<ClientParts, 'fetch'> {
  return {
    async fetch(url, init) {
      const response = await fetch(url, init);
      if (response.status !== 200 || !url.endsWith('/transfers/session')) return response;
      const session = (await response.json()) as object;
      return Response.json({ ...session, sessionId: EXPIRED_SESSION_ID, relayInMs: 0 });
    },
  };
}
