// The service worker of a remote app's origin. It answers every request through the tunnel.
import { BOOTSTRAP_PATH } from '@tuckloft/core/contract/hub/app-origin-paths';
import { createBodyStream, receiveMessage } from '../../../service-worker/body-channel';
import type { ResponseHeadMessage } from '../../../service-worker/gateway-protocol';
import type { ForwardedRequest } from '../frame-protocol';

declare const self: ServiceWorkerGlobalScope;

/** Adds the headers that a browser sets only after a service worker has seen the request. */
async function describeRequest(request: Request): Promise<ForwardedRequest> {
  const { method, mode, referrer } = request;
  const { pathname, search } = new URL(request.url);
  const headers: Record<string, string> = {};
  request.headers.forEach((value, name) => (headers[name] = value));
  headers['user-agent'] ??= navigator.userAgent;
  headers['accept-language'] ??= navigator.languages.join(',');
  if (referrer) headers.referer = referrer;

  const body = await request.blob();
  if (method !== 'GET' && method !== 'HEAD') {
    headers['content-length'] = String(body.size);
    // Only a navigation can come from another site.
    const isSameOrigin = mode !== 'navigate' || referrer.startsWith(`${location.origin}/`);
    headers.origin ??= isSameOrigin ? location.origin : 'null';
  }
  return { type: 'request', method, target: pathname + search, headers, body };
}

async function forwardRequest(request: Request): Promise<Response> {
  const clients = await self.clients.matchAll({ includeUncontrolled: true });
  const bootstrap = clients.find(({ url }) => new URL(url).pathname === BOOTSTRAP_PATH);
  if (!bootstrap) return new Response('Open this app in Tuckloft first.', { status: 503 });

  const { port1: port, port2: appPort } = new MessageChannel();
  bootstrap.postMessage(await describeRequest(request), [appPort]);
  const { status, headers, hasBody } = await receiveMessage<ResponseHeadMessage>(port);
  const response = new Response(hasBody ? createBodyStream(port) : null, { status, headers });
  // A constructed response has no URL against which a relative redirect could be resolved.
  const redirectUrl = response.headers.get('location');
  if (redirectUrl) response.headers.set('location', new URL(redirectUrl, request.url).href);
  return response;
}

self.addEventListener('install', (event) => event.waitUntil(self.skipWaiting()));
self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (origin === location.origin && pathname !== BOOTSTRAP_PATH) {
    event.respondWith(forwardRequest(event.request));
  }
});
