import type { Clock } from '../ports/clock';
import type { Logger } from '../ports/logger';
import type { ContentGateway } from './content-gateway';
import { createContentRegistry } from './content-registry';
import { encodeResponseHead, getHeader, receiveRequestHead } from './http-head';
import {
  LOOPBACK_HOST,
  type ListenOnLoopback,
  type LoopbackListener,
  type TcpConnection,
} from './loopback-tcp';

interface LoopbackGatewayParts {
  listenOnLoopback: ListenOnLoopback;
  clock: Clock;
  logger: Logger;
}

/** Serves published content over HTTP on loopback. It listens only while something is published. */
export function createLoopbackGateway(parts: LoopbackGatewayParts): ContentGateway {
  const { listenOnLoopback, clock, logger } = parts;
  const registry = createContentRegistry();

  async function serveConnection(connection: TcpConnection) {
    const head = await receiveRequestHead(connection, clock);
    const rangeHeader = getHeader(head.headers, 'range') ?? null;
    const { status, headers, body } = await registry.handleRequest(
      { method: head.method, urlPath: head.target, rangeHeader },
      connection.signal,
    );
    await connection.write(encodeResponseHead(status, [...headers, ['connection', 'close']]));
    for await (const bytes of body ?? []) await connection.write(bytes);
  }

  function startListener(): Promise<LoopbackListener> {
    return listenOnLoopback((connection) => {
      serveConnection(connection)
        .catch((err: unknown) => logger.debug({ err }, 'content request ended early'))
        .finally(connection.close);
    });
  }

  return {
    // iOS invalidates listening sockets while the app is suspended, so none is shared or reused.
    async publishContent(source, disposition) {
      const listener = await startListener();
      const baseUrl = `http://${LOOPBACK_HOST}:${listener.port}`;
      const { url, release } = registry.addContent(baseUrl, source, disposition);
      return {
        url,
        release() {
          release();
          listener.close();
        },
      };
    },
  };
}
