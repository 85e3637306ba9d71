import { hasResponseBody, type WebTunnel } from '@tuckloft/core/remote-apps/web-tunnel';
import { readStream } from '../files/read-stream';
import { sendBody } from '../service-worker/body-channel';
import type { ResponseHeadMessage } from '../service-worker/gateway-protocol';
import type { ForwardedRequest, FrameCommand } from './app-origin/frame-protocol';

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
  if (head.hasBody) await sendBody(port, exchange.body, requestController);
  requestController.abort();
  port.close();
}
