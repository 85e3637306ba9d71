import { createServer } from 'node:http';
import type { Socket } from 'node:net';
import type { Clock } from '@tuckloft/core/ports/clock';
import { serveOnLoopback } from '@tuckloft/dev/server/loopback-server';
import { createProxyServer } from 'httpxy';
import type { CleanupStack } from '../cleanup-stack';

const MAX_BODY_BYTES = 1_000_000;
export const PROXY_IDLE_TIMEOUT_MS = 60_000;

/** A reverse proxy with nginx's default limits on request bodies and idle WebSockets. */
export async function startReverseProxy(cleanup: CleanupStack, target: string, clock: Clock) {
  const proxy = createProxyServer({ target });
  const upgradedSockets: Socket[] = [];
  const server = createServer((request, response) => {
    if (Number(request.headers['content-length']) > MAX_BODY_BYTES) response.writeHead(413).end();
    else proxy.web(request, response).catch(() => response.destroy());
  });

  function closeWhenIdle(socket: Socket): void {
    const { bytesWritten } = socket;
    const cancelTimer = clock.setTimeout(() => {
      if (socket.bytesWritten === bytesWritten) socket.destroy();
      else closeWhenIdle(socket);
    }, PROXY_IDLE_TIMEOUT_MS);
    socket.once('close', cancelTimer);
  }

  server.on('upgrade', (request, socket: Socket, head) => {
    upgradedSockets.push(socket);
    closeWhenIdle(socket);
    proxy.ws(request, socket, {}, head).catch(() => socket.destroy());
  });
  const { port, close } = await serveOnLoopback(server);
  cleanup.add(close);
  return { url: `http://127.0.0.1:${port}`, upgradedSockets };
}
