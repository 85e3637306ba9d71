import { hasErrorCode, TuckloftError } from '../contract/errors';
import type { Route, RouteKind, Session } from '../contract/hub/session-routes';
import { subscribeToAbort } from '../async/cancellation';
import type { OutboundLink } from '../link/outbound-link';
import { sleep } from '../ports/clock';
import { attemptRoute, type AttemptParts } from './attempt-route';
import type { RouteAttempt } from './connection-state';
import type { KnownNodes } from './known-nodes';

/** A higher rank is faster, and replaces a link of a lower rank. */
const ROUTE_RANKS: Record<RouteKind, number> = { relay: 1, webrtc: 2, websocket: 3 };
/** On the same network a WebSocket connects within this time, and WebRTC is never started. */
const WEBRTC_DELAY_MS = 300;

export interface RaceParts extends AttemptParts {
  knownNodes: KnownNodes;
}

interface RaceOptions {
  nodeId: string;
  /** The route in use. Only better ones are tried. */
  currentKind: RouteKind | null;
  signal: AbortSignal;
  onAttempt(attempt: RouteAttempt): void;
  /** Called for the first link, and again for each link of a higher rank. */
  onLink(link: OutboundLink, kind: RouteKind): void;
}

interface RaceErrors {
  refusal?: unknown;
  broker?: unknown;
  keyMismatch?: unknown;
}

/**
 * Tries the remembered addresses and the hub's direct routes at once, and the relay when the hub
 * offers it. Resolves when no attempt is left, with the error that best explains a lack of links.
 */
export async function raceRoutes(parts: RaceParts, options: RaceOptions): Promise<unknown> {
  const { broker, clock, knownNodes } = parts;
  const { nodeId, currentKind } = options;
  const controllers: Record<RouteKind, AbortController> = {
    websocket: new AbortController(),
    webrtc: new AbortController(),
    relay: new AbortController(),
  };
  const attemptsByUrl = new Map<string, Promise<void>>();
  const errors: RaceErrors = {};

  function cancelRoutesUpTo(bestKind: RouteKind): void {
    for (const kind of ['relay', 'webrtc', 'websocket'] as const) {
      if (ROUTE_RANKS[kind] <= ROUTE_RANKS[bestKind]) controllers[kind].abort();
    }
  }

  async function tryRoute(route: Route, publicKey: string): Promise<void> {
    const { kind } = route;
    const { signal } = controllers[kind];
    if (signal.aborted) return;
    const address = route.kind === 'websocket' ? (route.url.split('/')[2] ?? null) : null;
    options.onAttempt({ kind, address, outcome: 'pending' });
    const result = await attemptRoute(parts, { nodeId, publicKey, route, signal });
    const outcome = signal.aborted ? 'superseded' : result.outcome;
    options.onAttempt({ kind, address, outcome });
    if (result.outcome === 'connected') {
      if (signal.aborted) return result.link.close();
      cancelRoutesUpTo(kind);
      options.onLink(result.link, kind);
    } else if (result.outcome === 'refused') {
      // The node itself answered, so every other route would give the same answer.
      errors.refusal = result.error;
      cancelRoutesUpTo('websocket');
    } else if (result.outcome === 'keyMismatch') {
      // Not final: on another network, another device can have the node's private address.
      errors.keyMismatch = result.error;
    }
  }

  async function tryUrls(urls: string[], publicKey: string): Promise<void> {
    for (const url of urls.filter((url) => !attemptsByUrl.has(url))) {
      attemptsByUrl.set(url, tryRoute({ kind: 'websocket', url }, publicKey));
    }
    await Promise.all(attemptsByUrl.values());
  }

  async function tryRelay({ sessionId, publicKey, relayInMs }: Session): Promise<void> {
    await sleep(clock, relayInMs, controllers.relay.signal);
    if (controllers.relay.signal.aborted) return;
    const session = await broker.openSession({ nodeId, sessionId });
    const route = session.routes.find(({ kind }) => kind === 'relay');
    await (route ? tryRoute(route, publicKey) : tryRelay({ ...session, publicKey }));
  }

  async function tryWebRtc({ routes, publicKey }: Session, webSocketAttempts: Promise<void>) {
    const route = routes.find(({ kind }) => kind === 'webrtc');
    if (!route) return;
    await Promise.race([
      webSocketAttempts,
      sleep(clock, WEBRTC_DELAY_MS, controllers.webrtc.signal),
    ]);
    await tryRoute(route, publicKey);
  }

  function recordBrokerError(error: unknown): void {
    errors.broker = error;
    if (isAccessError(error)) cancelRoutesUpTo('websocket');
  }

  async function tryBrokeredRoutes(): Promise<void> {
    const session = await broker.openSession({ nodeId });
    if (options.signal.aborted) return;
    const urls = session.routes.flatMap((route) => (route.kind === 'websocket' ? [route.url] : []));
    await knownNodes.saveNode(nodeId, session.publicKey, urls);
    const webSocketAttempts = tryUrls(urls, session.publicKey);
    await Promise.all([
      webSocketAttempts,
      tryWebRtc(session, webSocketAttempts),
      tryRelay(session).catch(recordBrokerError),
    ]);
  }

  const knownNode = await knownNodes.getNode(nodeId);
  if (currentKind) cancelRoutesUpTo(currentKind);
  const unsubscribe = subscribeToAbort(options.signal, () => cancelRoutesUpTo('websocket'));
  await Promise.all([
    knownNode && tryUrls(knownNode.directUrls, knownNode.publicKey),
    tryBrokeredRoutes().catch(recordBrokerError),
  ]);
  unsubscribe();
  cancelRoutesUpTo('websocket');

  return selectError(errors);
}

function isAccessError(error: unknown): boolean {
  return hasErrorCode(error, 'access_removed', 'unauthorized');
}

function selectError({ refusal, broker, keyMismatch }: RaceErrors): unknown {
  // The hub knows why a caller has no access; a node only knows that the key is not listed.
  if (isAccessError(broker)) return broker;
  // A different key at the last address of an offline node is expected, and is not reported.
  if (hasErrorCode(broker, 'node_offline', 'hub_unreachable')) return refusal ?? broker;
  return (
    refusal ??
    keyMismatch ??
    broker ??
    new TuckloftError('connection_lost', 'The storage device could not be reached')
  );
}
