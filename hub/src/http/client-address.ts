import type { IncomingMessage } from 'node:http';
import { isIPv6 } from 'node:net';
import ipaddr from 'ipaddr.js';
import proxyAddress from 'proxy-addr';
import type { HubSettings } from '../settings/hub-settings';

/**
 * Believes only the entries of `X-Forwarded-For` that the operator's own proxies appended.
 * A public IPv6 address is reduced to its /64 network, because one client can use all of it.
 */
export function getClientAddress(
  request: IncomingMessage,
  { trustedProxyCount }: HubSettings,
): string {
  const address = proxyAddress(request, (_address, hopIndex) => hopIndex < trustedProxyCount);
  const isPublicIpv6 =
    isIPv6(address) && ipaddr.IPv6.isValid(address) && ipaddr.parse(address).range() === 'unicast';
  return isPublicIpv6 ? ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`).toString() : address;
}
