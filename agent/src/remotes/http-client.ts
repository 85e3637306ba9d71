import http, { type IncomingMessage, type OutgoingHttpHeaders } from 'node:http';
import https from 'node:https';
import { Socket } from 'node:net';
import { pipeline } from 'node:stream/promises';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { RemoteTarget } from '@tuckloft/core/contract/node/remote-routes';
import { getRemoteOrigin } from '@tuckloft/core/remote-apps/remote-origin';
import { collectBytes, type ByteStream } from '@tuckloft/core/streams/byte-stream';
import type { ByteRange } from '@tuckloft/vault/remotes/remote-connector';
import type { TargetDialer } from './target-dialer';

/** Below the keep-alive timeout of common servers, so that a closing socket is not reused. */
const IDLE_SOCKET_TIMEOUT_MS = 2_000;
const MAX_TEXT_RESPONSE_BYTES = 64_000_000;

export interface HttpRequest {
  method: string;
  /** The percent-encoded path and query. */
  target: string;
  headers?: OutgoingHttpHeaders;
  body?: ByteStream | string;
  signal?: AbortSignal;
}

/** Sends requests to one origin. It follows no redirect. */
export interface HttpClient {
  origin: string;
  agent: http.Agent;
  /** The caller consumes the response. After status 101, it owns `response.socket`. */
  sendRequest(request: HttpRequest): Promise<IncomingMessage>;
}

export function createHttpClient(origin: string, agent: http.Agent): HttpClient {
  return {
    origin,
    agent,
    sendRequest: ({ method, target, headers, body, signal }) =>
      new Promise((resolve, reject) => {
        const request = http.request(origin, { method, path: target, headers, agent, signal });
        request.on('error', reject).on('response', resolve);
        request.on('upgrade', (response, socket, head) => {
          socket.unshift(head);
          resolve(response);
        });
        if (typeof body === 'object') pipeline(body, request).catch(reject);
        else request.end(body);
      }),
  };
}

export function createTargetHttpClient(target: RemoteTarget, dialer: TargetDialer): HttpClient {
  const options = { keepAlive: true, timeout: IDLE_SOCKET_TIMEOUT_MS };
  const agent = target.isHttps ? new https.Agent(options) : new http.Agent(options);
  const openSocket = target.isHttps ? dialer.openTlsSocket : dialer.openTcpSocket;
  agent.createConnection = (_options, callback) => {
    openSocket().then(
      (socket) => callback?.(null, socket),
      // The callback's type requires a socket, which the agent ignores after an error.
      (error: Error) => callback?.(error, new Socket()),
    );
    return undefined;
  };
  return createHttpClient(getRemoteOrigin(target), agent);
}

export async function readResponseText(response: IncomingMessage): Promise<string> {
  return new TextDecoder().decode(await collectBytes(response, MAX_TEXT_RESPONSE_BYTES));
}

export function encodeUrlPath(path: string): string {
  return path.split('/').map(encodeURIComponent).join('/');
}

export function formatBasicAuthorization(username: string, password: string): string {
  return `Basic ${Buffer.from(`${username}:${password}`).toString('base64')}`;
}

export function hasAuthChallenge(response: IncomingMessage, scheme: 'Basic' | 'Digest'): boolean {
  const pattern = new RegExp(`(^|,)\\s*${scheme}(\\s|$)`, 'i');
  return response.statusCode === 401 && pattern.test(response.headers['www-authenticate'] ?? '');
}

export function createRangeHeaders(range: ByteRange | null): Record<string, string> {
  return range ? { range: `bytes=${range.offset}-${range.offset + range.length - 1}` } : {};
}

/** A server may ignore `Range`. The status does not tell: rclone's S3 server always answers 200. */
export function assertRangeApplied(range: ByteRange | null, contentRange?: string | null): void {
  if (range && !contentRange?.startsWith(`bytes ${range.offset}-`)) {
    throw new TuckloftError('remote_failed', 'The server cannot send part of a file');
  }
}

export function toStatusError(status: number | undefined): TuckloftError {
  if (status === 401) return new TuckloftError('remote_auth_failed');
  if (status === 403) return new TuckloftError('forbidden');
  if (status === 404) return new TuckloftError('not_found');
  if (status === 413)
    return new TuckloftError('file_too_large', 'The file is too large for the server');
  if (status === 507) return new TuckloftError('remote_failed', 'The server has no space left');
  return new TuckloftError('remote_failed', `The server answered with error ${status}`);
}
