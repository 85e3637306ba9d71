import type { IncomingMessage } from 'node:http';
import proxyAddress from 'proxy-addr';
import type { HubSettings } from '../settings/hub-settings';

/** Believes only the entries of `X-Forwarded-For` that the operator's own proxies appended. */
export function getClientAddress(
  request: IncomingMessage,
  { trustedProxyCount }: HubSettings,
): string {
  return proxyAddress(request, (_address, hopIndex) => hopIndex < trustedProxyCount);
}
