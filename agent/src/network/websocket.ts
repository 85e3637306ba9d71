import type { Duplex } from 'node:stream';
import { MAX_PIPE_MESSAGE_BYTES } from '@tuckloft/core/contract/hub/session-routes';
import { createPipeCodec } from '@tuckloft/core/contract/pipe-codec';
import { joinParts } from '@tuckloft/core/link/join-parts';
import type { BytePipe, PipeEvents, Socket, SocketEvents } from '@tuckloft/core/link/network-parts';
import { MAX_WINDOW_BYTES } from '@tuckloft/core/link/send-window';
import { WebSocket } from 'ws';
import { consumeTransient, markTransient } from '../memory/transient-buffers';
import { nodeBase64 } from './base64';
import { receiveMessages } from './websocket-messages';

/** Only a peer that acknowledges bytes without reading them can make this much queue up. */
export const MAX_QUEUED_BYTES = 8 * MAX_WINDOW_BYTES;
/** Large messages are joined in reused buffers, which stay in the processor's cache. */
const MIN_POOLED_BYTES = 8 * 1024;
const MAX_FREE_BUFFERS = 8;

function forwardState(socket: WebSocket, events: Omit<PipeEvents, 'onMessage'>): void {
  if (socket.readyState === WebSocket.OPEN) queueMicrotask(() => events.onOpen());
  socket.on('open', () => events.onOpen());
  socket.on('close', () => events.onClose());
  socket.on('error', () => events.onClose());
}

/** Noise finds the end of each message by catching an error, whose stack costs as much as a record. */
function runWithoutStackTraces(task: () => void): void {
  const { stackTraceLimit } = Error;
  Error.stackTraceLimit = 0;
  try {
    task();
  } finally {
    Error.stackTraceLimit = stackTraceLimit;
  }
}

/** `connection` is the one under an accepted `socket`. A socket that still dials has none yet. */
export function createWebSocketPipe(
  socket: WebSocket,
  events: PipeEvents,
  connection?: Duplex,
): BytePipe {
  const codec = createPipeCodec(nodeBase64);
  const startReceiving = (openConnection: Duplex) =>
    receiveMessages(socket, openConnection, (message) =>
      runWithoutStackTraces(() => events.onMessage(markTransient(codec.decodeMessage(message)))),
    );
  if (connection) startReceiving(connection);
  else
    socket.once('upgrade', (response) =>
      socket.once('open', () => startReceiving(response.socket)),
    );
  forwardState(socket, events);
  const freeBuffers: Buffer[] = [];

  function sendMessage(bytes: Uint8Array, onSent?: () => void): void {
    if (socket.bufferedAmount > MAX_QUEUED_BYTES) socket.terminate();
    else socket.send(codec.encodeMessage(bytes), onSent);
  }

  return {
    send: sendMessage,
    sendParts(parts) {
      if (parts.byteLength < MIN_POOLED_BYTES) return sendMessage(parts.subarray());
      const buffer = freeBuffers.pop() ?? Buffer.allocUnsafeSlow(MAX_PIPE_MESSAGE_BYTES);
      const message = joinParts(parts, buffer);
      for (const part of parts) consumeTransient(part);
      sendMessage(message, () => {
        if (freeBuffers.length < MAX_FREE_BUFFERS) freeBuffers.push(buffer);
      });
    },
    close: () => socket.terminate(),
  };
}

export function openWebSocketPipe(url: string, events: PipeEvents): BytePipe {
  const socket = new WebSocket(url, {
    maxPayload: MAX_PIPE_MESSAGE_BYTES,
    perMessageDeflate: false,
    // Masking keeps chosen plaintext from proxies. The payload is ciphertext, and with a zero
    // mask `ws` skips a pass over every byte.
    generateMask: (mask) => mask.fill(0),
  });
  return createWebSocketPipe(socket, events);
}

export function openTextSocket(url: string, events: SocketEvents<string>): Socket<string> {
  const socket = new WebSocket(url, { perMessageDeflate: false });
  forwardState(socket, events);
  socket.on('message', (message: Buffer) => events.onMessage(message.toString()));
  return { send: (text) => socket.send(text), close: () => socket.terminate() };
}
