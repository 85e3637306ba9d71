import { hasErrorCode, TuckloftError } from '../contract/errors';
import type { Route } from '../contract/hub/session-routes';
import { subscribeToAbort } from '../async/cancellation';
import type { OpenPipe } from '../link/network-parts';
import { openOutboundLink, type LinkParts, type OutboundLink } from '../link/outbound-link';
import { startWebRtcNegotiation } from '../link/webrtc-negotiation';
import type { Logger } from '../ports/logger';
import { RELAY_FALLBACK_MS } from '../rules/limits';
import type { AttemptOutcome } from './connection-state';
import type { SessionBroker } from './session-broker';

const ATTEMPT_TIMEOUTS_MS = { websocket: RELAY_FALLBACK_MS, webrtc: 12_000, relay: 15_000 };

export interface AttemptParts extends LinkParts {
  broker: SessionBroker;
  logger: Logger;
}

interface AttemptTarget {
  nodeId: string;
  publicKey: string;
  route: Route;
  signal: AbortSignal;
}

export type AttemptResult =
  | { outcome: 'connected'; link: OutboundLink }
  | { outcome: Exclude<AttemptOutcome, 'connected' | 'pending'>; error: unknown };

/** Tries to open a link over one route. Never rejects. */
export async function attemptRoute(
  parts: AttemptParts,
  target: AttemptTarget,
): Promise<AttemptResult> {
  const { publicKey, route, signal } = target;
  const attempt = new AbortController();
  const abortAttempt = () => attempt.abort();
  const cancelTimer = parts.clock.setTimeout(abortAttempt, ATTEMPT_TIMEOUTS_MS[route.kind]);
  const unsubscribe = subscribeToAbort(signal, abortAttempt);
  try {
    const openPipe = createPipeOpener(parts, target);
    const link = await openOutboundLink(parts, { openPipe, publicKey, signal: attempt.signal });
    return { outcome: 'connected', link };
  } catch (error) {
    if (signal.aborted) return { outcome: 'superseded', error };
    return { outcome: attempt.signal.aborted ? 'timeout' : classifyFailure(error), error };
  } finally {
    cancelTimer();
    unsubscribe();
  }
}

function classifyFailure(error: unknown) {
  // Only a platform that refuses to create the socket throws anything else.
  if (!(error instanceof TuckloftError)) return 'blocked';
  if (hasErrorCode(error, 'key_mismatch')) return 'keyMismatch';
  return hasErrorCode(error, 'connection_lost') ? 'unreachable' : 'refused';
}

function createPipeOpener(parts: AttemptParts, { nodeId, route }: AttemptTarget): OpenPipe {
  if (route.kind !== 'webrtc')
    return (events) => parts.network.openWebSocketPipe(route.url, events);
  return (events) => {
    const negotiation = startWebRtcNegotiation(parts, route.stunUrl, events);
    negotiation
      .createOffer()
      .then((offerSdp) => parts.broker.sendOffer({ nodeId, offerSdp }))
      .then(({ answerSdp }) => negotiation.acceptAnswer(answerSdp))
      .catch((error: unknown) => {
        parts.logger.debug({ err: error, nodeId }, 'WebRTC negotiation failed');
        events.onClose();
      });
    return negotiation.pipe;
  };
}
