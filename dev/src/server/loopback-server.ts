import { once } from 'node:events';
import type { AddressInfo, Server, Socket } from 'node:net';

export interface LoopbackServer {
  port: number;
  /** Destroys every open connection, and keeps listening. */
  dropConnections(): void;
  close(): Promise<void>;
}

export async function serveOnLoopback(server: Server, port = 0): Promise<LoopbackServer> {
  const sockets = new Set<Socket>();
  const dropConnections = () => sockets.forEach((socket) => socket.destroy());
  server.on('connection', (socket) => {
    const untrackSocket = () => sockets.delete(socket);
    sockets.add(socket.setNoDelay().on('close', untrackSocket).on('error', untrackSocket));
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    dropConnections,
    async close() {
      dropConnections();
      await once(server.close(), 'close');
    },
  };
}
