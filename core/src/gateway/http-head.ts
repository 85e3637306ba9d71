import { concat } from 'uint8arrays/concat';
import { fromString } from 'uint8arrays/from-string';
import { toString } from 'uint8arrays/to-string';
import { TuckloftError } from '../contract/errors';
import type { Clock } from '../ports/clock';
import type { ByteStream } from '../streams/byte-stream';
import type { TcpConnection } from './loopback-tcp';

export const REQUEST_HEAD_TIMEOUT_MS = 10_000;
const MAX_HEAD_BYTES = 32 * 1024;
const HEAD_TERMINATOR = '\r\n\r\n';
const REQUEST_LINE_PATTERN = /^([A-Z-]+) (\S+) HTTP\/1\.[01]$/;
const HEADER_LINE_PATTERN = /^([\w!#$%&'*+.^`|~-]+):(.*)$/;

export type HttpHeaders = [name: string, value: string][];

export interface RequestHead {
  method: string;
  /** Path and query, as sent. */
  target: string;
  /** Names are in lower case. */
  headers: HttpHeaders;
  /** Every byte after the head. */
  rest: ByteStream;
}

export function getHeader(headers: HttpHeaders, lowerCaseName: string): string | undefined {
  return headers.find(([name]) => name === lowerCaseName)?.[1];
}

function parseHead(head: string): Omit<RequestHead, 'rest'> {
  const [requestLine = '', ...headerLines] = head.split('\r\n');
  const [, method, target] = REQUEST_LINE_PATTERN.exec(requestLine) ?? [];
  if (!method || !target) throw new TuckloftError('invalid_request', 'malformed request line');
  const headers: HttpHeaders = headerLines.map((line) => {
    const [, name, value = ''] = HEADER_LINE_PATTERN.exec(line) ?? [];
    if (!name) throw new TuckloftError('invalid_request', 'malformed header line');
    return [name.toLowerCase(), value.trim()];
  });
  return { method, target, headers };
}

/** Streams `firstBytes`, then whatever `iterator` has left. */
export async function* prependBytes(
  firstBytes: Uint8Array,
  iterator: AsyncIterator<Uint8Array>,
): ByteStream {
  if (firstBytes.byteLength > 0) yield firstBytes;
  yield* { [Symbol.asyncIterator]: () => iterator };
}

/** Reads one HTTP/1.x request head. Throws when it is malformed, too large or incomplete. */
async function readRequestHead(incoming: ByteStream): Promise<RequestHead> {
  const iterator = incoming[Symbol.asyncIterator]();
  let receivedBytes: Uint8Array = new Uint8Array();
  while (receivedBytes.byteLength < MAX_HEAD_BYTES) {
    const next = await iterator.next();
    if (next.done) throw new TuckloftError('connection_lost');
    receivedBytes = concat([receivedBytes, next.value]);
    const text = toString(receivedBytes.subarray(0, MAX_HEAD_BYTES), 'latin1');
    const endIndex = text.indexOf(HEAD_TERMINATOR);
    if (endIndex >= 0) {
      const bodyBytes = receivedBytes.subarray(endIndex + HEAD_TERMINATOR.length);
      return { ...parseHead(text.slice(0, endIndex)), rest: prependBytes(bodyBytes, iterator) };
    }
  }
  throw new TuckloftError('request_too_large');
}

export function encodeResponseHead(status: number, headers: HttpHeaders): Uint8Array {
  const headerLines = headers.map(([name, value]) => `${name}: ${value}`);
  if (headerLines.some((line) => /[\r\n]/.test(line))) {
    throw new Error('response headers must not contain line breaks');
  }
  // The reason phrase is optional, but the space before it is not.
  const head = [`HTTP/1.1 ${status} `, ...headerLines].join('\r\n');
  return fromString(head + HEAD_TERMINATOR, 'latin1');
}

/** Closes `connection` when its head has not arrived after `REQUEST_HEAD_TIMEOUT_MS`. */
export function receiveRequestHead(connection: TcpConnection, clock: Clock): Promise<RequestHead> {
  const cancelTimeout = clock.setTimeout(connection.close, REQUEST_HEAD_TIMEOUT_MS);
  return readRequestHead(connection.incoming).finally(cancelTimeout);
}
