import { toErrorBody, TuckloftError } from '../contract/errors';
import type { RouteKind } from '../contract/hub/session-routes';
import type { LinkMode } from '../link/node-connection';
import type { OutboundLink } from '../link/outbound-link';
import { toError } from '../link/request-stream';
import type { CancelTimer } from '../ports/clock';
import type { ConnectionStatus, RouteAttempt } from './connection-state';
import { raceRoutes, type RaceParts } from './route-race';

/** Delay before each probe for a direct route while a link is relayed, until the steady delays apply. */
const PROBE_DELAYS_MS = [1_000, 2_000, 4_000, 8_000] as const;
const BUSY_PROBE_DELAY_MS = 15_000;
const IDLE_PROBE_DELAY_MS = 60_000;

export interface ActiveRoute {
  link: OutboundLink;
  kind: RouteKind;
  mode: LinkMode;
  /** Set once a better route has taken over. The link then closes with its last request. */
  isReplaced: boolean;
}

/** Keeps the best link to one node. */
export interface NodeRouter {
  /** Returns the current route, and dials when there is none. */
  getRoute(): Promise<ActiveRoute>;
  handleNetworkChange(): void;
  /** Closes every link. A later `getRoute` dials again. */
  disconnect(): void;
}

interface RouteWaiter {
  resolve(route: ActiveRoute): void;
  reject(error: Error): void;
}

export function createNodeRouter(
  parts: RaceParts,
  nodeId: string,
  onStatus: (status: ConnectionStatus) => void,
): NodeRouter {
  const openLinks = new Set<OutboundLink>();
  const attempts = new Map<string, RouteAttempt>();
  const waiters: RouteWaiter[] = [];
  let activeRoute: ActiveRoute | undefined;
  let race: AbortController | undefined;
  let cancelProbeTimer: CancelTimer | undefined;
  let probeCount = 0;
  let hasRestartedDial = false;
  let lastError: Error | undefined;

  function publishStatus(): void {
    const idlePhase = waiters.length > 0 ? 'connecting' : 'disconnected';
    onStatus({
      phase: activeRoute ? 'connected' : idlePhase,
      mode: activeRoute?.mode ?? null,
      routeKind: activeRoute?.kind ?? null,
      attempts: [...attempts.values()],
      error: lastError ? toErrorBody(lastError) : null,
    });
  }

  function recordAttempt(attempt: RouteAttempt): void {
    const key = attempt.address ?? attempt.kind;
    // A probe keeps the earlier reason on display until it has a result of its own.
    if (attempt.outcome === 'pending' && attempts.has(key)) return;
    attempts.set(key, attempt);
    publishStatus();
  }

  function stopRace(): void {
    race?.abort();
    cancelProbeTimer?.();
    for (const [key, { outcome }] of attempts) if (outcome === 'pending') attempts.delete(key);
  }

  function failWaiters(error: Error): void {
    lastError = error;
    for (const waiter of waiters.splice(0)) waiter.reject(error);
    publishStatus();
  }

  function adoptLink(link: OutboundLink, kind: RouteKind): void {
    const mode = kind === 'relay' ? 'relay' : 'direct';
    const route: ActiveRoute = { link, kind, mode, isReplaced: false };
    parts.logger.info({ nodeId, route: kind, previousRoute: activeRoute?.kind }, 'link opened');
    if (activeRoute) {
      activeRoute.isReplaced = true;
      activeRoute.link.closeWhenIdle();
    }
    activeRoute = route;
    lastError = undefined;
    openLinks.add(link);
    void link.closed.then((error) => handleLinkClose(route, error));
    for (const waiter of waiters.splice(0)) waiter.resolve(route);
    publishStatus();
  }

  function handleLinkClose(route: ActiveRoute, error: TuckloftError): void {
    openLinks.delete(route.link);
    if (route !== activeRoute) return;
    parts.logger.info({ nodeId, route: route.kind, reason: error.message }, 'link closed');
    activeRoute = undefined;
    stopRace();
    failWaiters(error);
  }

  function scheduleProbe(link: OutboundLink): void {
    const probeIntervalMs = link.hasRequests() ? BUSY_PROBE_DELAY_MS : IDLE_PROBE_DELAY_MS;
    const delayMs = PROBE_DELAYS_MS[probeCount] ?? probeIntervalMs;
    probeCount += 1;
    cancelProbeTimer = parts.clock.setTimeout(() => void runRace(), delayMs);
  }

  async function runRace(): Promise<void> {
    stopRace();
    race = new AbortController();
    const { signal } = race;
    const failure = await raceRoutes(parts, {
      nodeId,
      currentKind: activeRoute?.kind ?? null,
      signal,
      onAttempt(attempt) {
        if (!signal.aborted) recordAttempt(attempt);
      },
      onLink: adoptLink,
    }).catch((error: unknown) => error);
    if (signal.aborted) return;
    if (!activeRoute) failWaiters(toError(failure));
    else if (activeRoute.mode === 'relay') scheduleProbe(activeRoute.link);
  }

  return {
    async getRoute() {
      if (activeRoute) return activeRoute;
      return new Promise((resolve, reject) => {
        waiters.push({ resolve, reject });
        if (waiters.length > 1) return;
        attempts.clear();
        hasRestartedDial = false;
        probeCount = 0;
        void runRace();
        publishStatus();
      });
    },
    handleNetworkChange() {
      for (const link of openLinks) link.checkLiveness();
      probeCount = 0;
      if (activeRoute) {
        if (activeRoute.kind !== 'websocket') void runRace();
      } else if (waiters.length > 0 && !hasRestartedDial) {
        // Only once: each restart begins the 8 seconds again, so a flapping network would never
        // reach the relay.
        hasRestartedDial = true;
        void runRace();
      }
    },
    disconnect() {
      stopRace();
      activeRoute = undefined;
      for (const link of openLinks) link.close();
      failWaiters(new TuckloftError('connection_lost'));
    },
  };
}
