import { once } from 'node:events';
import {
  connect,
  type ListenOptions,
  type NetConnectOpts,
  type Server,
  type Socket,
} from 'node:net';
import { pipeline } from 'node:stream';
import { Server as TlsServer } from 'node:tls';

/** Makes `server` listen at `source` and join each of its connections to `target`. */
export async function forwardConnections(
  server: Server,
  source: ListenOptions,
  target: NetConnectOpts,
): Promise<Server> {
  server.on(server instanceof TlsServer ? 'secureConnection' : 'connection', (client: Socket) => {
    // Either end may reset its socket, and `pipeline` then destroys the other.
    pipeline(client.setNoDelay(), connect(target).setNoDelay(), client, () => {});
  });
  await once(server.listen(source), 'listening');
  return server;
}
