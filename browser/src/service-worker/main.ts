import { createBodyStream, receiveMessage } from './body-channel';
import {
  CONTENT_PATH_PREFIX,
  type RequestMessage,
  type ResponseHeadMessage,
} from './gateway-protocol';

declare const self: ServiceWorkerGlobalScope;

/** The link and its keys live in the tab, so the worker only relays requests and bytes. */
async function forwardRequest(request: Request, urlPath: string): Promise<Response> {
  const [clientId = ''] = urlPath.slice(CONTENT_PATH_PREFIX.length).split('/');
  const tab = await self.clients.get(clientId);
  if (!tab) return new Response(null, { status: 404 });

  const { port1: port, port2: tabPort } = new MessageChannel();
  const rangeHeader = request.headers.get('range');
  const message: RequestMessage = { method: request.method, urlPath, rangeHeader };
  tab.postMessage(message, [tabPort]);
  const { status, headers, hasBody } = await receiveMessage<ResponseHeadMessage>(port);
  return new Response(hasBody ? createBodyStream(port) : null, { status, headers });
}

/** Takes control of the sending tab, which a forced reload leaves uncontrolled, and tells it its id. */
async function connectTab({ source, ports: [replyPort] }: ExtendableMessageEvent) {
  await self.clients.claim();
  if (source instanceof Client) replyPort?.postMessage(source.id);
}

self.addEventListener('install', (event) => event.waitUntil(self.skipWaiting()));
self.addEventListener('message', (event) => event.waitUntil(connectTab(event)));
self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (origin === self.location.origin && pathname.startsWith(CONTENT_PATH_PREFIX)) {
    event.respondWith(forwardRequest(event.request, pathname));
  }
});
