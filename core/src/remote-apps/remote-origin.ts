import type { RemoteAddress } from '../contract/models/remote-app';

type Endpoint = Pick<RemoteAddress, 'host' | 'port' | 'isHttps'>;

/** Returns `host` as URLs spell it, followed by `port` unless that equals `defaultPort`. */
export function formatAuthority({ host, port }: Endpoint, defaultPort: number): string {
  const urlHost = host.includes(':') ? `[${host}]` : host;
  return port === defaultPort ? urlHost : `${urlHost}:${port}`;
}

/** Returns the HTTP origin of an address, as a browser on the node's network would send it. */
export function getRemoteOrigin(endpoint: Endpoint): string {
  return endpoint.isHttps
    ? `https://${formatAuthority(endpoint, 443)}`
    : `http://${formatAuthority(endpoint, 80)}`;
}

/**
 * Replaces every absolute reference to the endpoint's origin in `text`. Another port, or a longer
 * host name with the same prefix, is left unchanged.
 */
export function replaceRemoteOrigin(text: string, endpoint: Endpoint, newOrigin: string): string {
  const escapedOrigin = getRemoteOrigin(endpoint).replace(/[.[\]]/g, '\\$&');
  const pattern = new RegExp(`${escapedOrigin}(:${endpoint.port})?(?![\\w.:@-])`, 'gi');
  return text.replace(pattern, () => newOrigin);
}

/** Returns a web app's start page as a URL path, with its query and fragment. Escapes are kept. */
export function getStartPath({ path }: Pick<RemoteAddress, 'path'>): string {
  return `/${path.replace(/^[/\\]+/, '')}`.replace(/[^\x21-\x7e]+/g, encodeURIComponent);
}

/** Returns the request target of a web app's start page. */
export function getStartTarget(address: Pick<RemoteAddress, 'path'>): string {
  return getStartPath(address).replace(/#.*/, '');
}
