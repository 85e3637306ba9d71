import type { Duplex } from 'node:stream';
import { MAX_PIPE_MESSAGE_BYTES } from '@tuckloft/core/contract/hub/session-routes';
import { createPipeCodec } from '@tuckloft/core/contract/pipe-codec';
import type { BytePipe, PipeEvents, Socket, SocketEvents } from '@tuckloft/core/link/network-parts';
import { MAX_WINDOW_BYTES } from '@tuckloft/core/link/send-window';
import { WebSocket } from 'ws';
import { consumeTransient, freeBuffer, markTransient } from '../memory/transient-buffers';
import { nodeBase64 } from './base64';

/** Only a peer that acknowledges bytes without reading them can make this much queue up. */
export const MAX_QUEUED_BYTES = 8 * MAX_WINDOW_BYTES;
/** Large messages are joined in reused buffers, which stay in the processor's cache. */
const MIN_POOLED_BYTES = 64 * 1024;
const MAX_FREE_BUFFERS = 8;
const MAX_TRACKED_READ_COUNT = 64;

function forwardEvents(socket: WebSocket, events: SocketEvents<Buffer | string>): void {
  socket.on('open', () => events.onOpen());
  socket.on('message', (message: Buffer, isBinary) => {
    events.onMessage(isBinary ? message : message.toString());
  });
  socket.on('close', () => events.onClose());
  socket.on('error', () => events.onClose());
}

/** Frees the reads of `connection` that `socket` has copied into a message. */
export function freeCopiedReads(socket: WebSocket, connection: Duplex): void {
  let reads: Buffer[] = [];
  let hasEndedMessage = false;
  socket.on('message', (message: Buffer) => {
    for (const read of reads) if (read.buffer !== message.buffer) freeBuffer(read);
    reads = [];
    hasEndedMessage = true;
  });
  // This listener runs after the one of `socket`. A read that ends a message may also begin the next.
  connection.on('data', (read: Buffer) => {
    if (!hasEndedMessage && reads.length < MAX_TRACKED_READ_COUNT) reads.push(read);
    hasEndedMessage = false;
  });
}

export function createWebSocketPipe(socket: WebSocket, events: PipeEvents): BytePipe {
  const codec = createPipeCodec(nodeBase64);
  forwardEvents(socket, {
    ...events,
    onMessage: (message) => events.onMessage(markTransient(codec.decodeMessage(message))),
  });
  if (socket.readyState === WebSocket.OPEN) queueMicrotask(() => events.onOpen());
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
      let byteCount = 0;
      for (const part of parts) {
        buffer.set(part, byteCount);
        byteCount += part.byteLength;
        consumeTransient(part);
      }
      sendMessage(buffer.subarray(0, byteCount), () => {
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
  socket.once('upgrade', (response) => {
    socket.once('open', () => freeCopiedReads(socket, response.socket));
  });
  return createWebSocketPipe(socket, events);
}

export function openTextSocket(url: string, events: SocketEvents<string>): Socket<string> {
  const socket = new WebSocket(url, { perMessageDeflate: false });
  forwardEvents(socket, {
    ...events,
    onMessage: (message) => events.onMessage(message.toString()),
  });
  return { send: (text) => socket.send(text), close: () => socket.terminate() };
}
