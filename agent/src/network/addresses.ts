import { BlockList, isIP, isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';
import { TuckloftError } from '@tuckloft/core/contract/errors';

export interface BindOptions {
  hubUrl: string;
  /** The local address to use. By default every interface, or loopback when the hub is there. */
  host?: string;
}

const loopbackAddresses = new BlockList();
loopbackAddresses.addSubnet('127.0.0.0', 8);
loopbackAddresses.addAddress('::1', 'ipv6');

export function isLoopbackHost(host: string): boolean {
  if (host === 'localhost' || host.endsWith('.localhost')) return true;
  const address = host.replace(/^\[|\]$/g, '');
  return isIP(address) !== 0 && loopbackAddresses.check(address, isIPv6(address) ? 'ipv6' : 'ipv4');
}

/** Returns the one address to bind, or undefined for every interface. */
export function resolveBindAddress({ hubUrl, host }: BindOptions): string | undefined {
  if (host === undefined) return isLoopbackHost(new URL(hubUrl).hostname) ? '127.0.0.1' : undefined;
  if (host === 'localhost') return '127.0.0.1';
  if (isIP(host) === 0) {
    throw new TuckloftError('invalid_request', `The host must be an IP address, not "${host}"`);
  }
  return host === '0.0.0.0' || host === '::' ? undefined : host;
}

/** This computer's addresses that another device could dial, with IPv4 first. */
export function listExternalAddresses(): string[] {
  return (
    Object.values(networkInterfaces())
      .flatMap((entries) => entries ?? [])
      // A link-local IPv6 address needs a scope that only the dialing device knows.
      .filter(({ internal, scopeid }) => !internal && !scopeid)
      .sort((left, right) => Number(left.family === 'IPv6') - Number(right.family === 'IPv6'))
      .map(({ address }) => address)
  );
}
