import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { isIPv4, isIPv6, type AddressInfo } from 'node:net';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import {
  LINK_SOCKET_PATH,
  MAX_DIRECT_URL_COUNT,
  MAX_PIPE_MESSAGE_BYTES,
} from '@tuckloft/core/contract/hub/session-routes';
import type { StartPipeListener } from '@tuckloft/core/link/network-parts';
import { WebSocketServer } from 'ws';
import { listExternalAddresses, resolveBindAddress, type BindOptions } from './addresses';
import { createWebSocketPipe } from './websocket';

/** A stable port keeps remembered addresses and firewall rules valid across restarts. */
const DEFAULT_PORT = 47_820;
const ANY_PORT = 0;
const UPGRADE_REQUIRED_STATUS = 426;

interface PipeListenerOptions extends BindOptions {
  /** By default 47820, or any free port when that one is taken. */
  port?: number;
}

async function listenOnFirstFreePort(server: Server, host: string | undefined, ports: number[]) {
  let cause: unknown;
  for (const port of ports) {
    try {
      await once(server.listen(port, host), 'listening');
      return (server.address() as AddressInfo).port;
    } catch (error) {
      cause = error;
    }
  }
  const message = `Cannot listen on ${host ?? 'this computer'}, port ${ports[0]}. Check that the address is this computer's and the port is free`;
  throw new TuckloftError('invalid_request', message, { cause });
}

export function createPipeListener(options: PipeListenerOptions): StartPipeListener {
  const bindAddress = resolveBindAddress(options);
  const ports = options.port === undefined ? [DEFAULT_PORT, ANY_PORT] : [options.port];

  function listAddresses(): string[] {
    if (bindAddress) return [bindAddress];
    const addresses = listExternalAddresses();
    return options.host === '0.0.0.0' ? addresses.filter((address) => isIPv4(address)) : addresses;
  }

  return async (acceptPipe) => {
    const socketServer = new WebSocketServer({
      noServer: true,
      path: LINK_SOCKET_PATH,
      maxPayload: MAX_PIPE_MESSAGE_BYTES,
    });
    const server = createServer((_request, response) => {
      response.writeHead(UPGRADE_REQUIRED_STATUS).end();
    });
    server.on('upgrade', (request, connection, head) => {
      socketServer.handleUpgrade(request, connection, head, (socket) => {
        acceptPipe((events) => createWebSocketPipe(socket, events, connection));
      });
    });
    const port = await listenOnFirstFreePort(server, bindAddress ?? options.host, ports);

    return {
      listUrls: () =>
        listAddresses()
          .slice(0, MAX_DIRECT_URL_COUNT)
          .map((address) => (isIPv6(address) ? `[${address}]` : address))
          .map((host) => `ws://${host}:${port}${LINK_SOCKET_PATH}`),
      async close() {
        for (const socket of socketServer.clients) socket.terminate();
        await new Promise((resolve) => server.close(resolve).closeAllConnections());
      },
    };
  };
}
