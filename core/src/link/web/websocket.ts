import type { PipeCodec } from '../../contract/pipe-codec';
import type { BytePipe, PipeEvents, Socket, SocketEvents } from '../network-parts';

/** What the WebSockets and data channels of browsers and React Native have in common. */
export interface WebChannel {
  binaryType: string;
  addEventListener(type: 'message', listener: (event: { data?: unknown }) => void): void;
  addEventListener(type: 'open' | 'close' | 'error', listener: () => void): void;
  send(message: string): void;
  send(message: Uint8Array<ArrayBuffer>): void;
  close(): void;
}

function createSocket(channel: WebChannel, events: SocketEvents<unknown>) {
  let isClosed = false;

  function handleClose(): void {
    isClosed = true;
    events.onClose();
  }

  channel.binaryType = 'arraybuffer';
  // Android ignores `close` while a WebSocket is still connecting.
  channel.addEventListener('open', () => (isClosed ? channel.close() : events.onOpen()));
  channel.addEventListener('message', ({ data }) => events.onMessage(data));
  channel.addEventListener('close', handleClose);
  channel.addEventListener('error', handleClose);
  return {
    send(message: Uint8Array | string) {
      if (isClosed) return;
      try {
        if (typeof message === 'string') channel.send(message);
        else channel.send(message as Uint8Array<ArrayBuffer>);
      } catch {
        // A data channel throws while it is closing, before its close event.
        queueMicrotask(handleClose);
      }
    },
    close() {
      isClosed = true;
      channel.close();
    },
  };
}

export function createWebPipe(channel: WebChannel, codec: PipeCodec, events: PipeEvents): BytePipe {
  const socket = createSocket(channel, {
    ...events,
    onMessage(message) {
      try {
        events.onMessage(codec.decodeMessage(message as ArrayBuffer | string));
      } catch {
        // The peer sent text that is not base64.
        events.onClose();
      }
    },
  });
  return { send: (bytes) => socket.send(codec.encodeMessage(bytes)), close: socket.close };
}

export function openWebTextSocket(url: string, events: SocketEvents<string>): Socket<string> {
  return createSocket(new WebSocket(url), {
    ...events,
    onMessage: (message) => events.onMessage(String(message)),
  });
}
