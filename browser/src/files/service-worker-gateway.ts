import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { ContentGateway } from '@tuckloft/core/gateway/content-gateway';
import {
  createContentRegistry,
  type ContentRegistry,
} from '@tuckloft/core/gateway/content-registry';
import { receiveMessage, sendBody } from '../service-worker/body-channel';
import {
  CONTENT_PATH_PREFIX,
  type RequestMessage,
  type ResponseHeadMessage,
} from '../service-worker/gateway-protocol';

const WORKER_URL = '/service-worker.js';
/** Firefox stops a worker 30 s after its last event, even while it streams a response. */
const KEEP_ALIVE_INTERVAL_MS = 10_000;

/** Resolves to this tab's client id once the worker controls the tab. */
async function connectToWorker(): Promise<string> {
  const { active } = await navigator.serviceWorker.ready;
  const { port1: port, port2: workerPort } = new MessageChannel();
  active?.postMessage(null, [workerPort]);
  return receiveMessage<string>(port);
}

async function serveRequest(registry: ContentRegistry, request: RequestMessage, port: MessagePort) {
  const requestController = new AbortController();
  const keepAliveTimer = setInterval(() => void connectToWorker(), KEEP_ALIVE_INTERVAL_MS);
  const { status, headers, body } = await registry.handleRequest(request, requestController.signal);
  port.postMessage({ status, headers, hasBody: body !== null } satisfies ResponseHeadMessage);
  if (body) await sendBody(port, body, requestController);
  clearInterval(keepAliveTimer);
  requestController.abort();
  port.close();
}

export function createServiceWorkerGateway(): ContentGateway {
  const registry = createContentRegistry();
  let clientId: string | null = null;

  async function startWorker(): Promise<string> {
    if (!('serviceWorker' in navigator)) {
      throw new TuckloftError('unsupported', 'Open Tuckloft over HTTPS, outside private browsing');
    }
    navigator.serviceWorker.onmessage = ({ data, ports: [port] }: MessageEvent<RequestMessage>) => {
      if (port) void serveRequest(registry, data, port);
    };
    await navigator.serviceWorker.register(WORKER_URL);
    return connectToWorker();
  }

  return {
    async publishContent(source, disposition) {
      clientId ??= await startWorker();
      const baseUrl = `${location.origin}${CONTENT_PATH_PREFIX}${clientId}`;
      return registry.addContent(baseUrl, source, disposition);
    },
  };
}
