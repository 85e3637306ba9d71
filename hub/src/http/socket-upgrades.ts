import type { IncomingMessage, Server } from 'node:http';
import type { Duplex } from 'node:stream';

export type UpgradeHandler = (request: IncomingMessage, socket: Duplex, head: Buffer) => void;

export function refuseUpgrade(socket: Duplex, statusLine: string): void {
  socket.end(`HTTP/1.1 ${statusLine}\r\nConnection: close\r\n\r\n`, () => socket.destroy());
}

/** Routes WebSocket upgrades by the first segment of their path, such as `/control`. */
export function routeUpgrades(server: Server, handlers: Record<string, UpgradeHandler>): void {
  server.on('upgrade', (request, socket, head) => {
    socket.on('error', () => socket.destroy());
    const [firstSegment = '/'] = /^\/[^/?]*/.exec(request.url ?? '') ?? [];
    const handleUpgrade = handlers[firstSegment];
    if (handleUpgrade) handleUpgrade(request, socket, head);
    else refuseUpgrade(socket, '404 Not Found');
  });
}
