import { createServer, type Socket } from 'node:net';
import type { ListenOnLoopback } from '@tuckloft/core/gateway/loopback-tcp';
import { startNetListener, type NetModule } from '@tuckloft/core/gateway/net-listener';

const nodeNet: NetModule<Socket> = {
  createServer: (onSocket) => createServer({ noDelay: true }, onSocket),
  writeBytes: (socket, bytes, onWritten) => socket.write(bytes, onWritten),
};

/** Stands in for the phone's react-native-tcp-socket adapter. */
export const listenOnLoopback: ListenOnLoopback = (handleConnection) =>
  startNetListener(nodeNet, handleConnection);
