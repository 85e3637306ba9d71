import { hasErrorCode, TuckloftError } from '@tuckloft/core/contract/errors';
import type { RemoteTarget } from '@tuckloft/core/contract/node/remote-routes';
import type { CancelTimer, Clock } from '@tuckloft/core/ports/clock';
import { DAY_MS } from '@tuckloft/core/rules/durations';
import type { RemoteClient, RemoteConnector } from './remote-connector';
import { CONNECT_TIMEOUT_MS, withRemoteTimeout } from './remote-timeouts';

export const IDLE_TIMEOUT_MS = 15 * 60_000;
/** A web app's session holds its cookies, so closing it signs the user out of that app. */
const WEB_IDLE_TIMEOUT_MS = DAY_MS;

export interface SessionKey {
  remoteAppId: string;
  peerPublicKey: string;
}

interface Session extends SessionKey {
  client: RemoteClient;
  serializedTarget: string;
  activeRequestCount: number;
  cancelIdleTimer?: CancelTimer;
}

/** The only module of a node that holds remote-app secrets. */
export interface RemoteSessions {
  testTarget(target: RemoteTarget, signal: AbortSignal): Promise<void>;
  /** Verifies the connection. A session with an equal target is kept, and any other is replaced. */
  openSession(key: SessionKey, target: RemoteTarget, signal: AbortSignal): Promise<RemoteClient>;
  /** The session does not expire before `release` is called. Throws `secret_required` without one. */
  acquireClient(key: SessionKey): { client: RemoteClient; release(): void };
  closeSessions(matchesKey: (key: SessionKey) => boolean): void;
}

export function createRemoteSessions(connector: RemoteConnector, clock: Clock): RemoteSessions {
  const sessions = new Set<Session>();

  function findSession({ remoteAppId, peerPublicKey }: SessionKey): Session | undefined {
    return [...sessions].find(
      (session) => session.remoteAppId === remoteAppId && session.peerPublicKey === peerPublicKey,
    );
  }

  function closeSession(session: Session) {
    session.cancelIdleTimer?.();
    sessions.delete(session);
    session.client.close();
  }

  function retainSession(session: Session): () => void {
    let isReleased = false;
    session.cancelIdleTimer?.();
    session.activeRequestCount += 1;
    return () => {
      if (isReleased) return;
      isReleased = true;
      session.activeRequestCount -= 1;
      if (session.activeRequestCount > 0 || !sessions.has(session)) return;
      const timeoutMs = session.client.webApp ? WEB_IDLE_TIMEOUT_MS : IDLE_TIMEOUT_MS;
      session.cancelIdleTimer = clock.setTimeout(() => closeSession(session), timeoutMs);
    };
  }

  function getOrCreateSession(key: SessionKey, target: RemoteTarget): Session {
    const serializedTarget = JSON.stringify(target);
    const existing = findSession(key);
    if (existing?.serializedTarget === serializedTarget) return existing;
    if (existing) closeSession(existing);
    const session = { ...key, client: connector(target), serializedTarget, activeRequestCount: 0 };
    sessions.add(session);
    return session;
  }

  async function verifyClient(client: RemoteClient, signal: AbortSignal) {
    try {
      await withRemoteTimeout(client.verifyConnection(signal), CONNECT_TIMEOUT_MS, clock);
    } catch (error) {
      if (!hasErrorCode(error, 'not_found')) throw error;
      throw new TuckloftError('remote_failed', 'That folder was not found. Check the path');
    }
  }

  return {
    async testTarget(target, signal) {
      const client = connector(target);
      await verifyClient(client, signal).finally(client.close);
    },

    async openSession(key, target, signal) {
      const session = getOrCreateSession(key, target);
      try {
        await verifyClient(session.client, signal).finally(retainSession(session));
        return session.client;
      } catch (error) {
        if (session.activeRequestCount === 0) closeSession(session);
        throw error;
      }
    },

    acquireClient(key) {
      const session = findSession(key);
      if (!session) throw new TuckloftError('secret_required');
      return { client: session.client, release: retainSession(session) };
    },

    closeSessions: (matchesKey) => [...sessions].filter(matchesKey).forEach(closeSession),
  };
}
