import { listenOnLoopback } from '@tuckloft/app/src/phone/files/loopback-tcp';
import type { TcpConnection } from '@tuckloft/core/gateway/loopback-tcp';
import { collectBytes } from '@tuckloft/core/streams/byte-stream';
import { DeviceEventEmitter, NativeModules } from 'react-native';

interface NativeSockets {
  listen: jest.Mock<void, [serverId: number, options: object]>;
  write: jest.Mock<void, [socketId: number, base64: string, messageId: number]>;
}

// The library's own JavaScript runs; only its native module is replaced.
jest.mock('react-native-tcp-socket', () => {
  const methodNames = [
    'addListener',
    'removeListeners',
    'listen',
    'close',
    'write',
    'resume',
    'destroy',
    'setNoDelay',
  ];
  const reactNative = jest.requireActual<typeof import('react-native')>('react-native');
  reactNative.NativeModules.TcpSockets = Object.fromEntries(
    methodNames.map((name) => [name, jest.fn()]),
  );
  return jest.requireActual<object>('react-native-tcp-socket');
});
jest.mock('react-native-quick-base64', () => ({
  fromByteArray: (bytes: Uint8Array) => btoa(String.fromCharCode(...bytes)),
}));

const SOCKET_ID = 5000;
const nativeSockets = NativeModules.TcpSockets as NativeSockets;

async function acceptConnection(): Promise<TcpConnection> {
  const connection = { localAddress: '127.0.0.1', localPort: 40_000 };
  return new Promise((resolve, reject) => {
    const listening = listenOnLoopback(resolve);
    const id = nativeSockets.listen.mock.lastCall?.[0];
    DeviceEventEmitter.emit('listening', { id, connection });
    listening.then(
      () => DeviceEventEmitter.emit('connection', { id, info: { id: SOCKET_ID, connection } }),
      reject,
    );
  });
}

const closeSocket = () => DeviceEventEmitter.emit('close', { id: SOCKET_ID });
afterEach(closeSocket);

it('listens on loopback only', async () => {
  await acceptConnection();
  expect(nativeSockets.listen.mock.lastCall?.[1]).toEqual({ host: '127.0.0.1', port: 0 });
});

it('streams received bytes until the socket closes', async () => {
  const { incoming } = await acceptConnection();
  DeviceEventEmitter.emit('data', { id: SOCKET_ID, data: 'AQID' });
  closeSocket();
  expect([...(await collectBytes(incoming, 10))]).toEqual([1, 2, 3]);
});

it('resolves a write once the native module confirms it', async () => {
  const writing = (await acceptConnection()).write(Uint8Array.of(1, 2, 3));
  expect(nativeSockets.write).toHaveBeenLastCalledWith(SOCKET_ID, 'AQID', 0);
  DeviceEventEmitter.emit('written', { id: SOCKET_ID, msgId: 0 });
  await expect(writing).resolves.toBeUndefined();
});

it('rejects a pending write when the socket closes', async () => {
  const writing = (await acceptConnection()).write(Uint8Array.of(1));
  closeSocket();
  await expect(writing).rejects.toMatchObject({ code: 'connection_lost' });
});
