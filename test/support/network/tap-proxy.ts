import { connect, createServer } from 'node:net';
import { pipeline, Transform } from 'node:stream';
import { serveOnLoopback } from '@tuckloft/dev/server/loopback-server';
import type { CleanupStack } from '../cleanup-stack';

type Direction = 'toTarget' | 'fromTarget';

export interface TapProxy {
  port: number;
  /** Sees every chunk and returns what is forwarded. Null drops the chunk and leaves the sockets open. */
  transformChunk(chunk: Buffer, direction: Direction): Buffer | null;
}

/** A TCP proxy on loopback whose traffic a test can read, alter or drop. */
export async function startTapProxy(cleanup: CleanupStack, targetPort: number): Promise<TapProxy> {
  const createTap = (direction: Direction) =>
    new Transform({
      transform: (chunk: Buffer, _encoding, callback) =>
        callback(null, proxy.transformChunk(chunk, direction)),
    });
  const server = createServer({ noDelay: true }, (client) => {
    const target = connect({ host: '127.0.0.1', port: targetPort, noDelay: true });
    // Either end may reset its socket, and `pipeline` then destroys the other.
    pipeline(client, createTap('toTarget'), target, createTap('fromTarget'), client, () => {});
  });
  const { port, close } = await serveOnLoopback(server);
  cleanup.add(close);
  const proxy: TapProxy = {
    port,
    transformChunk: (chunk) => chunk,
  };
  return proxy;
}

/** Returns a copy of `chunk` with one bit of its last byte inverted. */
export function flipLastByte(chunk: Buffer): Buffer {
  const altered = Buffer.from(chunk);
  altered.writeUInt8(altered.readUInt8(altered.length - 1) ^ 1, altered.length - 1);
  return altered;
}
