import { TuckloftError } from '../contract/errors';

const ADDRESS_PATTERN =
  /^(?:(https?):\/\/)?(\[[\da-f:.]+\]|[\p{L}\p{N}_.-]+)(?::(\d{1,5}))?(\/[^\s?#]*)?(?:[?#]\S*)?$/iu;
const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d+){3}|\[::1\])$/;
const DEFAULT_PORTS: Record<string, number> = { http: 80, https: 443 };
const MAX_PORT = 65_535;

/** Returns the base URL for a typed server address. Without a scheme, only loopback gets HTTP. */
export function normalizeHubUrl(address: string): string {
  const [, typedScheme, typedHost, typedPort, path = ''] =
    ADDRESS_PATTERN.exec(address.trim()) ?? [];
  if (!typedHost || Number(typedPort) > MAX_PORT) {
    throw new TuckloftError('invalid_request', 'Enter a server address such as cloud.example.com');
  }
  const host = typedHost.toLowerCase();
  const scheme =
    typedScheme?.toLowerCase() ?? (LOOPBACK_HOST_PATTERN.test(host) ? 'http' : 'https');
  const port = typedPort && Number(typedPort) !== DEFAULT_PORTS[scheme] ? `:${typedPort}` : '';
  return `${scheme}://${host}${port}${path.replace(/\/+$/, '')}`;
}
