import type { Duplex } from 'node:stream';
import type { WebSocket } from 'ws';
import { freeBuffer } from '../memory/transient-buffers';

/** Bounds the list for a peer that sends frames but never completes a message. */
const MAX_TRACKED_READ_COUNT = 64;

/**
 * Passes on each message of the open `socket` in memory of its own, and frees the frames and the
 * reads of `connection` from which it was joined.
 */
export function receiveMessages(
  socket: WebSocket,
  connection: Duplex,
  onMessage: (message: Buffer | string) => void,
): void {
  /** The reads that lie wholly inside the current message. */
  let innerReads: Buffer[] = [];
  let hasEndedMessage = false;

  socket.binaryType = 'fragments';
  socket.on('message', (data: Buffer | Buffer[], isBinary) => {
    const frames = [data].flat();
    const message = frames.length === 1 && frames[0] ? frames[0] : Buffer.concat(frames);
    for (const part of [...frames, ...innerReads])
      if (part.buffer !== message.buffer) freeBuffer(part);
    innerReads = [];
    hasEndedMessage = true;
    onMessage(isBinary ? message : message.toString());
    if (!isBinary) freeBuffer(message);
  });
  // `ws` added its listener first, so it has already emitted every message that ends in `read`.
  connection.on('data', (read: Buffer) => {
    if (!hasEndedMessage && innerReads.length < MAX_TRACKED_READ_COUNT) innerReads.push(read);
    hasEndedMessage = false;
  });
}
