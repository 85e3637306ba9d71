import type { RouteKind } from '@tuckloft/core/contract/hub/session-routes';
import type { LinkMode } from '@tuckloft/core/link/node-connection';
import type { AttemptOutcome, ConnectionStatus } from '@tuckloft/core/routing/connection-state';

export const MODE_LABELS: Record<LinkMode, string> = { direct: 'Direct', relay: 'Relayed' };

export interface RouteDescription {
  kind: RouteKind;
  title: string;
  detail: string;
  state: 'inUse' | 'trying' | 'failed' | 'unused';
}

const ROUTE_TEXTS = {
  websocket: {
    title: 'Home network',
    unreachable: 'No answer. You may be on another network, or a firewall is in the way.',
    blocked: 'Browsers do not let a secure page use this route.',
  },
  webrtc: {
    title: 'Peer to peer',
    unreachable: 'The routers between you did not let a direct connection through.',
    blocked: 'Peer-to-peer connections are turned off on this device.',
  },
  relay: {
    title: 'Relay',
    unreachable: 'The server’s relay could not be reached.',
    blocked: 'The server’s relay does not have a secure address.',
  },
} satisfies Record<RouteKind, Record<string, string>>;

/** A route with several addresses is described by the first of these outcomes that occurred. */
const OUTCOME_PRECEDENCE: AttemptOutcome[] = [
  'connected',
  'pending',
  'refused',
  'keyMismatch',
  'blocked',
  'timeout',
  'unreachable',
];

export function getStatusLabel({ phase, mode }: ConnectionStatus): string {
  if (mode) return MODE_LABELS[mode];
  return phase === 'connecting' ? 'Connecting…' : 'Not connected';
}

export function describeStatus({ phase, mode, error }: ConnectionStatus): string {
  if (mode === 'direct') return 'Files go straight to and from your storage device, encrypted.';
  if (mode === 'relay') {
    return 'Files pass through the server, which cannot read or keep them. Tuckloft keeps looking for a direct route.';
  }
  if (phase === 'connecting') return 'Looking for the fastest route to your storage device.';
  return error ? `${error.message}.` : 'Tuckloft connects when it needs to.';
}

export function describeRoutes(status: ConnectionStatus): RouteDescription[] {
  return (['websocket', 'webrtc', 'relay'] as const).map((kind) => ({
    kind,
    title: ROUTE_TEXTS[kind].title,
    ...describeRoute(status, kind),
  }));
}

function describeRoute(
  status: ConnectionStatus,
  kind: RouteKind,
): Pick<RouteDescription, 'state' | 'detail'> {
  const [attempt] = OUTCOME_PRECEDENCE.flatMap((outcome) =>
    status.attempts.filter((candidate) => candidate.kind === kind && candidate.outcome === outcome),
  );
  if (status.routeKind === kind) {
    return {
      state: 'inUse',
      detail: attempt?.address ? `In use, at ${attempt.address}` : 'In use',
    };
  }
  switch (attempt?.outcome) {
    case 'pending':
      return { state: 'trying', detail: 'Trying…' };
    case 'connected':
      return { state: 'unused', detail: status.mode ? 'No longer needed' : 'Worked earlier' };
    case 'refused':
      return { state: 'failed', detail: 'The storage device did not let this device in.' };
    case 'keyMismatch':
      return { state: 'failed', detail: 'A different device answered, so nothing was sent to it.' };
    case 'blocked':
      return { state: 'failed', detail: ROUTE_TEXTS[kind].blocked };
    case 'timeout':
    case 'unreachable':
      return { state: 'failed', detail: ROUTE_TEXTS[kind].unreachable };
    default:
      return { state: 'unused', detail: describeUntriedRoute(status, kind) };
  }
}

function describeUntriedRoute({ phase, mode }: ConnectionStatus, kind: RouteKind): string {
  if (phase === 'connecting' && kind === 'relay')
    return 'Used after 8 seconds with no direct route';
  return mode === 'direct' && kind !== 'websocket' ? 'Not needed' : 'Not tried';
}
