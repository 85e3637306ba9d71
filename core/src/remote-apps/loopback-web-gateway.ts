import { fromString } from 'uint8arrays/from-string';
import { concat } from 'uint8arrays/concat';
import { v4 as createUuid } from 'uuid';
import { TuckloftError } from '../contract/errors';
import {
  encodeResponseHead,
  receiveRequestHead,
  type HttpHeaders,
  type RequestHead,
} from '../gateway/http-head';
import { LOOPBACK_HOST, type ListenOnLoopback, type TcpConnection } from '../gateway/loopback-tcp';
import type { Clock } from '../ports/clock';
import type { Logger } from '../ports/logger';
import { collectBytes, streamBytes, type ByteStream } from '../streams/byte-stream';
import { hasResponseBody, type TunnelExchange, type WebTunnel } from './web-tunnel';

const TOKEN_COOKIE_PREFIX = 'tuckloft-gateway=';
/** Bodies up to this size are buffered, so that they can be sent again after the node restarts. */
const MAX_REPLAYABLE_BODY_BYTES = 256 * 1024;

interface LoopbackWebGatewayParts {
  tunnel: WebTunnel;
  /** The URL path to which `startUrl` redirects. */
  startPath: string;
  listenOnLoopback: ListenOnLoopback;
  clock: Clock;
  logger: Logger;
}

export interface LoopbackWebGateway {
  origin: string;
  /** Gives the web view the cookie without which every request is refused. */
  startUrl: string;
  close(): void;
}

/** Serves one web app on a loopback port of its own, one request per connection. */
export async function startLoopbackWebGateway(
  parts: LoopbackWebGatewayParts,
): Promise<LoopbackWebGateway> {
  const token = createUuid();
  const tokenCookie = TOKEN_COOKIE_PREFIX + token;
  const startTarget = `/.tuckloft/${token}`;
  const listener = await parts.listenOnLoopback((connection) => {
    serveConnection(connection)
      .catch((err: unknown) => parts.logger.debug({ err }, 'web app request ended early'))
      .finally(connection.close);
  });
  const origin = `http://${LOOPBACK_HOST}:${listener.port}`;

  async function serveConnection(connection: TcpConnection): Promise<void> {
    const head = await receiveRequestHead(connection, parts.clock);
    const headers = Object.fromEntries(head.headers);
    const cookies = headers.cookie?.split(/;\s*/) ?? [];

    if (head.target === startTarget) {
      return writeEmptyResponse(connection, 302, [
        ['set-cookie', `${tokenCookie}; Path=/; HttpOnly; SameSite=Lax`],
        ['location', origin + parts.startPath],
      ]);
    }
    if (!cookies.includes(tokenCookie)) return writeEmptyResponse(connection, 403);
    if (headers['transfer-encoding']) return writeEmptyResponse(connection, 411);

    headers.cookie = cookies.filter((cookie) => !cookie.startsWith(TOKEN_COOKIE_PREFIX)).join('; ');
    const request = { method: head.method, target: head.target, headers, gatewayOrigin: origin };
    const byteCount = headers.upgrade ? Infinity : Number(headers['content-length'] ?? 0);
    const openBody = await prepareRequestBody(head.rest, byteCount);
    await writeResponse(connection, head, await parts.tunnel(request, openBody, connection.signal));
  }

  return { origin, startUrl: origin + startTarget, close: listener.close };
}

async function prepareRequestBody(
  incoming: ByteStream,
  byteCount: number,
): Promise<() => ByteStream> {
  const body = takeBytes(incoming, byteCount);
  if (byteCount <= MAX_REPLAYABLE_BODY_BYTES) {
    const bytes = await collectBytes(body, byteCount);
    return () => streamBytes(bytes);
  }
  let isOpened = false;
  return () => {
    if (isOpened) throw new TuckloftError('connection_lost');
    isOpened = true;
    return body;
  };
}

async function* takeBytes(stream: ByteStream, byteCount: number): ByteStream {
  let remainingBytes = byteCount;
  if (remainingBytes === 0) return;
  for await (const bytes of stream) {
    const bodyBytes = bytes.subarray(0, remainingBytes);
    remainingBytes -= bodyBytes.byteLength;
    yield bodyBytes;
    if (remainingBytes <= 0) return;
  }
}

function writeEmptyResponse(connection: TcpConnection, status: number, headers: HttpHeaders = []) {
  return connection.write(
    encodeResponseHead(status, [...headers, ['content-length', '0'], ['connection', 'close']]),
  );
}

async function writeResponse(
  connection: TcpConnection,
  { method }: RequestHead,
  exchange: TunnelExchange,
) {
  const { status, body, scriptCookies } = exchange;
  // Without framing, the web view would take an interrupted body for a complete one.
  const isChunked = hasResponseBody(method, status) && !exchange.headers['content-length'];
  const headers = Object.entries(exchange.headers);
  headers.push(['connection', status === 101 ? 'Upgrade' : 'close']);
  if (isChunked) headers.push(['transfer-encoding', 'chunked']);
  for (const { name, value } of scriptCookies)
    headers.push(['set-cookie', `${name}=${value}; Path=/`]);

  await connection.write(encodeResponseHead(status, headers));
  for await (const bytes of isChunked ? encodeChunks(body) : body) await connection.write(bytes);
}

async function* encodeChunks(body: ByteStream): ByteStream {
  for await (const bytes of body) {
    if (bytes.byteLength === 0) continue;
    yield concat([fromString(`${bytes.byteLength.toString(16)}\r\n`), bytes, fromString('\r\n')]);
  }
  yield fromString('0\r\n\r\n');
}
