import type { ErrorBody } from '../contract/errors';
import type { RouteKind } from '../contract/hub/session-routes';
import type { LinkMode } from '../link/node-connection';

export type AttemptOutcome =
  | 'pending'
  | 'connected'
  /** Cancelled because an equal or better route connected first. */
  | 'superseded'
  | 'unreachable'
  | 'timeout'
  /** The platform does not allow the route, as with `ws:` from an HTTPS page. */
  | 'blocked'
  | 'keyMismatch'
  /** The node answered and refused this device. */
  | 'refused';

export interface RouteAttempt {
  kind: RouteKind;
  /** Host and port of a `websocket` route. */
  address: string | null;
  outcome: AttemptOutcome;
}

export interface ConnectionStatus {
  phase: 'disconnected' | 'connecting' | 'connected';
  /** The mode that new requests use. Null unless connected. */
  mode: LinkMode | null;
  routeKind: RouteKind | null;
  /** The latest attempt on each route. */
  attempts: RouteAttempt[];
  /** Why the last dial failed or the last link ended. */
  error: ErrorBody | null;
}

export const DISCONNECTED_STATUS: ConnectionStatus = {
  phase: 'disconnected',
  mode: null,
  routeKind: null,
  attempts: [],
  error: null,
};

export interface ConnectionsState {
  /** By node id. A node that was never dialed has no entry. */
  statuses: Record<string, ConnectionStatus>;
}
