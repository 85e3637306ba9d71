import {
  hasResponseBody,
  isPageLoad,
  type TunnelExchange,
  type WebTunnel,
} from '@tuckloft/core/remote-apps/web-tunnel';
import type { ByteStream } from '@tuckloft/core/streams/byte-stream';
import { readStream } from '../files/read-stream';
import { sendBody } from '../service-worker/body-channel';
import type { ResponseHeadMessage } from '../service-worker/gateway-protocol';
import type { ForwardedRequest, FrameCommand } from './app-origin/frame-protocol';

/**
 * A service worker cannot answer a synchronous request, so jQuery's are made asynchronous. That
 * serves pages that read the result in a callback, as Transmission 3 does when it starts.
 */
const ASYNC_REQUESTS_SCRIPT =
  '<script>window.jQuery?.ajaxPrefilter?.((options) => { options.async = true; })</script>';

export interface FrameChannel {
  tunnel: WebTunnel;
  gatewayOrigin: string;
  sendCommand(command: FrameCommand): void;
  /** Aborts when the frame closes. */
  signal: AbortSignal;
}

/** Sends a request from a remote app's service worker through the tunnel, and answers on `port`. */
export async function serveForwardedRequest(
  { tunnel, gatewayOrigin, sendCommand, signal }: FrameChannel,
  { method, target, headers, body }: ForwardedRequest,
  port: MessagePort,
): Promise<void> {
  const requestController = new AbortController();
  const exchange = await tunnel(
    { method, target, headers, gatewayOrigin },
    () => readStream(body.stream()),
    AbortSignal.any([signal, requestController.signal]),
  );
  const head: ResponseHeadMessage = {
    status: exchange.status,
    headers: Object.entries(exchange.headers),
    hasBody: hasResponseBody(method, exchange.status),
  };
  sendCommand({ type: 'setCookies', cookies: exchange.scriptCookies });
  port.postMessage(head);
  const responseBody = isPageLoad({ headers }) ? adaptPage(exchange) : exchange.body;
  if (head.hasBody) await sendBody(port, responseBody, requestController);
  requestController.abort();
  port.close();
}

async function* adaptPage({ headers, body }: TunnelExchange): ByteStream {
  yield* body;
  const isHtmlPage =
    headers['content-type']?.startsWith('text/html') && !headers['content-disposition'];
  if (isHtmlPage && !headers['content-security-policy'])
    yield new TextEncoder().encode(ASYNC_REQUESTS_SCRIPT);
}
