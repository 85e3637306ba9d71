import type { IncomingMessage } from 'node:http';
import type { RemoteTarget, TunnelRequest } from '@tuckloft/core/contract/node/remote-routes';
import { getRemoteOrigin, replaceRemoteOrigin } from '@tuckloft/core/remote-apps/remote-origin';

const HOP_BY_HOP_HEADERS = [
  'connection',
  'keep-alive',
  'proxy-authenticate',
  'proxy-authorization',
  'proxy-connection',
  'te',
  'trailer',
  'transfer-encoding',
];
const DROPPED_REQUEST_HEADERS = new Set([...HOP_BY_HOP_HEADERS, 'cookie', 'expect', 'host']);
const DROPPED_RESPONSE_HEADERS = new Set([
  ...HOP_BY_HOP_HEADERS,
  // The node holds the cookies and answers the challenges.
  'set-cookie',
  'www-authenticate',
  // These would block the frame, remove its service worker or send the web view past the gateway.
  'x-frame-options',
  'clear-site-data',
  'strict-transport-security',
  'alt-svc',
]);
const DROPPED_POLICY_PATTERN = /(frame-ancestors|upgrade-insecure-requests)[^;,]*;?/gi;

/** Makes a request look as if it came from a browser that had opened the app's own address. */
export function rewriteRequestHeaders(
  { headers, gatewayOrigin }: TunnelRequest,
  target: RemoteTarget,
): Record<string, string> {
  const result = Object.fromEntries(
    Object.entries(headers).filter(([name]) => !DROPPED_REQUEST_HEADERS.has(name)),
  );
  for (const name of ['origin', 'referer']) {
    const url = result[name];
    // Any other origin is kept, so that the app's own protection against forged requests works.
    if (url === gatewayOrigin || url?.startsWith(`${gatewayOrigin}/`)) {
      result[name] = getRemoteOrigin(target) + url.slice(gatewayOrigin.length);
    }
  }
  if (result.upgrade) result.connection = 'Upgrade';
  result['accept-encoding'] = 'identity';
  return result;
}

export function rewriteResponseHeaders(
  response: IncomingMessage,
  target: RemoteTarget,
  gatewayOrigin: string,
): Record<string, string> {
  const result: Record<string, string> = {};
  for (const [name, value] of Object.entries(response.headers)) {
    if (DROPPED_RESPONSE_HEADERS.has(name)) continue;
    result[name] = replaceRemoteOrigin(String(value), target, gatewayOrigin);
  }
  const policy = result['content-security-policy'];
  if (policy) result['content-security-policy'] = policy.replace(DROPPED_POLICY_PATTERN, '');
  return result;
}
