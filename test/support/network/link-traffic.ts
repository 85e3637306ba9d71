import { randomBytes, randomUUID } from 'node:crypto';
import type {
  NodeCallOptions,
  NodeConnection,
  NodeHandlers,
} from '@tuckloft/core/link/node-connection';
import { collectBytes, streamBytes, type ByteStream } from '@tuckloft/core/streams/byte-stream';

export const MEBIBYTE = 1024 * 1024;
/** A route with a body in both directions, which link tests use for arbitrary bytes. */
export const DUPLEX_ROUTE = 'PUT /uploads/:id';
export type DuplexHandlers = NodeHandlers<typeof DUPLEX_ROUTE>;

export const echoHandlers: DuplexHandlers = {
  [DUPLEX_ROUTE]: async ({ body }) => ({ output: null, body }),
};

export function openDuplexStream(connection: NodeConnection, options?: NodeCallOptions) {
  return connection.openStream(DUPLEX_ROUTE, { id: randomUUID(), offset: 0 }, options);
}

/** Sends `content` to `echoHandlers` and returns the response body. */
export async function sendEcho(connection: NodeConnection, content: Buffer | string) {
  const { body } = await openDuplexStream(connection, { body: streamBytes(Buffer.from(content)) });
  return Buffer.from(await collectBytes(body, Infinity));
}

/** A stream of `totalBytes`, endless by default, that counts the bytes pulled from it. */
export function createCountingSource(totalBytes = Infinity) {
  const block = randomBytes(MEBIBYTE / 4);
  const source = { pulledBytes: 0, isClosed: false, body: generateBlocks() };

  async function* generateBlocks(): ByteStream {
    try {
      while (source.pulledBytes < totalBytes) {
        source.pulledBytes += block.byteLength;
        yield block;
      }
    } finally {
      source.isClosed = true;
    }
  }

  return source;
}

export async function countBytes(stream: ByteStream): Promise<number> {
  let byteCount = 0;
  for await (const buffer of stream) byteCount += buffer.byteLength;
  return byteCount;
}

export const infiniteStreamHandlers: DuplexHandlers = {
  [DUPLEX_ROUTE]: async () => ({ output: null, body: createCountingSource().body }),
};
