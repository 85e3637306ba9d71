import { fromString } from 'uint8arrays/from-string';
import { toErrorBody } from '../contract/errors';
import type { TunnelRequest, TunnelResponse } from '../contract/node/remote-routes';
import { streamBytes, type ByteStream } from '../streams/byte-stream';
import type { RemoteSession } from './remote-app-service';

export interface TunnelExchange extends TunnelResponse {
  body: ByteStream;
}

/** Never rejects: a failure becomes a 502 response. `openBody` is called again for a retry. */
export type WebTunnel = (
  request: TunnelRequest,
  openBody: () => ByteStream,
  signal: AbortSignal,
) => Promise<TunnelExchange>;

/** `onPageError` receives the failures of page loads, which the app shows in its own way. */
export function createWebTunnel(
  session: RemoteSession,
  onPageError: (error: unknown) => void,
): WebTunnel {
  return async (request, openBody, signal) => {
    try {
      const input = { id: session.remoteApp.id, request };
      const { output, body } = await session.runRequest((node) =>
        node.openStream('POST /remote/:id/http', input, { body: openBody(), signal }),
      );
      return { ...output, body };
    } catch (error) {
      if (!signal.aborted && isPageLoad(request)) onPageError(error);
      return {
        status: 502,
        headers: {
          'content-type': 'text/plain; charset=utf-8',
          'x-content-type-options': 'nosniff',
        },
        scriptCookies: [],
        body: streamBytes(fromString(toErrorBody(error).message)),
      };
    }
  };
}

/** Every browser sends this `Accept` prefix for navigations, and scripts do not. */
export function isPageLoad({ headers }: Pick<TunnelRequest, 'headers'>): boolean {
  return headers.accept?.startsWith('text/html,application/xhtml+xml') ?? false;
}

export function hasResponseBody(method: string, status: number): boolean {
  return method !== 'HEAD' && ![101, 204, 205, 304].includes(status);
}
