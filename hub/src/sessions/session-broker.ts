import { TuckloftError, hasErrorCode } from '@tuckloft/core/contract/errors';
import type { Route, Session } from '@tuckloft/core/contract/hub/session-routes';
import { RELAY_FALLBACK_MS } from '@tuckloft/core/rules/limits';
import { v7 as generateUuidV7 } from 'uuid';
import type { HubContext } from '../hub-context';
import type { Relay } from '../relay/relay';

/** Short, because a node that does not answer has usually lost its socket without closing it. */
const NODE_CALL_OPTIONS = { timeoutMs: 10_000 };
const LOOPBACK_URL_PATTERN = /^ws:\/\/(127\.|\[::1\])/;

/** A caller that may reach `node`. Relayed bytes count against `userId`. */
export interface SessionGrant {
  userId: string;
  node: { id: string; publicKey: string };
}

interface HubSessionBroker {
  openSession(grant: SessionGrant, sessionId?: string): Promise<Session>;
  sendOffer(grant: SessionGrant, offerSdp: string): Promise<{ answerSdp: string }>;
}

/**
 * A session id is a UUIDv7, which begins with its creation time, so any instance can continue a
 * session without stored state. It grants nothing: access is checked on every request.
 */
function getSessionStartTime(sessionId: string): number {
  return Number.parseInt(sessionId.replace('-', '').slice(0, 12), 16);
}

function rethrowTimeoutAsOffline(cause: unknown): never {
  throw hasErrorCode(cause, 'timeout')
    ? new TuckloftError('node_offline', undefined, { cause })
    : cause;
}

export function createSessionBroker(
  { clock, nodeGateway }: HubContext,
  relay: Relay,
  stunUrl: string,
): HubSessionBroker {
  async function listDirectRoutes({ node }: SessionGrant): Promise<Route[]> {
    const { urls } = await nodeGateway.callNode(node.id, 'listDirectUrls', {}, NODE_CALL_OPTIONS);
    const routes = urls.map((url): Route => ({ kind: 'websocket', url }));
    // WebRTC cannot reach a node that is bound to loopback from anywhere that its socket cannot.
    const isLoopbackOnly = urls.length > 0 && urls.every((url) => LOOPBACK_URL_PATTERN.test(url));
    return isLoopbackOnly ? routes : [...routes, { kind: 'webrtc', stunUrl }];
  }

  async function openRelayRoutes({ node, userId }: SessionGrant): Promise<Route[]> {
    const { callerUrl, nodeUrl, cancel } = await relay.reservePair(userId);
    try {
      await nodeGateway.callNode(node.id, 'joinRelay', { url: nodeUrl }, NODE_CALL_OPTIONS);
    } catch (error) {
      cancel();
      throw error;
    }
    return [{ kind: 'relay', url: callerUrl }];
  }

  return {
    async openSession(grant, sessionId = generateUuidV7({ msecs: clock.now() })) {
      const relayAt = getSessionStartTime(sessionId) + RELAY_FALLBACK_MS;
      const mode = clock.now() >= relayAt ? 'relay' : 'direct';
      const getRoutes = mode === 'relay' ? openRelayRoutes : listDirectRoutes;
      return {
        sessionId,
        nodeId: grant.node.id,
        publicKey: grant.node.publicKey,
        mode,
        routes: await getRoutes(grant).catch(rethrowTimeoutAsOffline),
        relayInMs: Math.max(relayAt - clock.now(), 0),
      };
    },
    sendOffer: ({ node }, offerSdp) =>
      nodeGateway.callNode(node.id, 'answerOffer', { offerSdp, stunUrl }, NODE_CALL_OPTIONS),
  };
}
