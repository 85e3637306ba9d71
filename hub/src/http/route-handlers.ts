import type { EndpointOutput, EndpointTable, ParsedInput } from '@tuckloft/core/contract/endpoint';
import type { HubRouteName } from '@tuckloft/core/contract/hub-routes';

/** The only routes that are served without an access token. */
export const PUBLIC_ROUTE_NAMES = [
  'GET /health',
  'POST /auth/code',
  'POST /auth/verify',
] as const satisfies HubRouteName[];

export interface AnonymousCaller {
  /** The client's IP address, read through the trusted proxies. */
  address: string;
  /** Aborts when the client disconnects or the hub shuts down. */
  signal: AbortSignal;
}

export interface SignedInIdentity {
  userId: string;
  deviceId: string;
  deviceName: string;
  tokenHash: string;
}

export type Caller = AnonymousCaller & SignedInIdentity;

/** A handler per route name. It receives validated input, and returns null for status 204. */
export type RouteHandlers<Routes extends EndpointTable> = {
  [Name in keyof Routes]: (
    input: ParsedInput<Routes[Name]>,
    caller: Name extends (typeof PUBLIC_ROUTE_NAMES)[number] ? AnonymousCaller : Caller,
  ) => Promise<EndpointOutput<Routes[Name]>>;
};
