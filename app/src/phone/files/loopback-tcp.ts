import type { ListenOnLoopback } from '@tuckloft/core/gateway/loopback-tcp';
import { startNetListener, type NetModule } from '@tuckloft/core/gateway/net-listener';
import { fromByteArray } from 'react-native-quick-base64';
import TcpSocket from 'react-native-tcp-socket';

const phoneNet: NetModule<TcpSocket.Socket> = {
  createServer: (onSocket) => TcpSocket.createServer({ noDelay: true }, onSocket),
  // A base64 string reaches the native module as it is; bytes would be encoded in JavaScript.
  writeBytes: (socket, bytes, onWritten) => socket.write(fromByteArray(bytes), 'base64', onWritten),
};

export const listenOnLoopback: ListenOnLoopback = (handleConnection) =>
  startNetListener(phoneNet, handleConnection);
