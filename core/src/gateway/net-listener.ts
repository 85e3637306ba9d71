import { pushable } from 'it-pushable';
import { TuckloftError } from '../contract/errors';
import { LOOPBACK_HOST, type LoopbackListener, type TcpConnection } from './loopback-tcp';

const MAX_UNREAD_BYTES = 1024 * 1024;

/** The part of `net.Socket` that Node and react-native-tcp-socket share. */
interface NetSocket {
  on(event: 'data', listener: (bytes: Uint8Array | string) => void): unknown;
  on(event: 'close' | 'error', listener: () => void): unknown;
  pause(): unknown;
  resume(): unknown;
  destroy(): unknown;
}

/** The part of `net.Server` that Node and react-native-tcp-socket share. */
interface NetServer {
  on(event: 'error', listener: (error: Error) => void): unknown;
  listen(options: { port: number; host: string }, onListening: () => void): unknown;
  address(): { port: number } | string | null;
  close(): unknown;
}

export interface NetModule<Socket extends NetSocket> {
  createServer(onSocket: (socket: Socket) => void): NetServer;
  writeBytes(socket: Socket, bytes: Uint8Array, onWritten: (error?: Error | null) => void): void;
}

function createTcpConnection<Socket extends NetSocket>(
  net: NetModule<Socket>,
  socket: Socket,
): TcpConnection {
  const closeController = new AbortController();
  const { signal } = closeController;
  const unreadBytes = pushable();

  function close() {
    socket.destroy();
    unreadBytes.end();
    closeController.abort();
  }

  async function* readIncoming() {
    for await (const bytes of unreadBytes) {
      if (unreadBytes.readableLength === 0 && !signal.aborted) socket.resume();
      yield bytes;
    }
  }

  function write(bytes: Uint8Array) {
    return new Promise<void>((resolve, reject) => {
      const rejectWrite = () => reject(new TuckloftError('connection_lost'));
      if (signal.aborted) return rejectWrite();
      // react-native-tcp-socket drops the callbacks of pending writes when the socket closes.
      signal.addEventListener('abort', rejectWrite);
      net.writeBytes(socket, bytes, (error) => {
        signal.removeEventListener('abort', rejectWrite);
        if (error) rejectWrite();
        else resolve();
      });
    });
  }

  socket.on('data', (bytes) => {
    if (typeof bytes === 'string') throw new TypeError('socket must not have an encoding');
    unreadBytes.push(bytes);
    if (unreadBytes.readableLength >= MAX_UNREAD_BYTES) socket.pause();
  });
  socket.on('error', close);
  socket.on('close', close);
  return { incoming: readIncoming(), signal, write, close };
}

/** Implements `ListenOnLoopback` on a module with the API of `node:net`. */
export function startNetListener<Socket extends NetSocket>(
  net: NetModule<Socket>,
  handleConnection: (connection: TcpConnection) => void,
): Promise<LoopbackListener> {
  const stopController = new AbortController();
  const connections = new Set<TcpConnection>();
  const server = net.createServer((socket) => {
    const connection = createTcpConnection(net, socket);
    connections.add(connection);
    connection.signal.addEventListener('abort', () => connections.delete(connection));
    handleConnection(connection);
  });

  function close() {
    if (stopController.signal.aborted) return;
    stopController.abort();
    server.close();
    for (const connection of connections) connection.close();
  }

  return new Promise((resolve, reject) => {
    server.on('error', (error) => {
      close();
      reject(error);
    });
    server.listen({ port: 0, host: LOOPBACK_HOST }, () => {
      const address = server.address();
      if (address === null || typeof address === 'string') {
        reject(new Error(`expected a TCP address, got ${address}`));
      } else {
        resolve({ port: address.port, signal: stopController.signal, close });
      }
    });
  });
}
