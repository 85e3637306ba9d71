import { MessageChannel } from 'node:worker_threads';

/*
 * V8 answers every few dozen megabytes of new buffers with a full garbage collection, which costs a
 * transfer more than its cipher does. So the buffers of a transfer are freed as they are used up:
 * the code that allocates one marks it, and the code that writes or encrypts its bytes reports them.
 * A freed buffer has length 0, so a late reader can never see another transfer's bytes.
 */

/** Smaller buffers are not worth a call, and may share Node's pool. */
const MIN_TRANSIENT_BYTES = 16 * 1024;

/** For each marked buffer, the offset up to which every byte is consumed. */
const consumedOffsets = new WeakMap<ArrayBufferLike, number>();
const consumedBuffers: ArrayBuffer[] = [];

/** A closed port still detaches the buffers that a message transfers, and then drops them. */
const { port1: closedPort } = new MessageChannel();
closedPort.close();

function freeConsumedBuffers(): void {
  closedPort.postMessage(null, consumedBuffers.splice(0));
}

/** The caller must hold the only view of the memory. A view of part of a buffer is not marked. */
export function markTransient<Bytes extends Uint8Array>(bytes: Bytes): Bytes {
  if (bytes.byteLength >= MIN_TRANSIENT_BYTES && bytes.byteLength === bytes.buffer.byteLength) {
    consumedOffsets.set(bytes.buffer, 0);
  }
  return bytes;
}

export function allocateTransient(byteCount: number): Buffer {
  return markTransient(Buffer.allocUnsafe(byteCount));
}

/**
 * Reports that nothing reads `bytes` again, nor the `headerBytes` before them. Frees a marked buffer
 * once all of it was reported in order. Any other buffer is left to the garbage collector.
 */
export function consumeTransient(bytes: Uint8Array, headerBytes = 0): void {
  const { buffer, byteOffset, byteLength } = bytes;
  const consumedOffset = consumedOffsets.get(buffer);
  if (consumedOffset === undefined || byteOffset - headerBytes > consumedOffset) return;
  const endOffset = Math.max(consumedOffset, byteOffset + byteLength);
  if (endOffset < buffer.byteLength) {
    consumedOffsets.set(buffer, endOffset);
    return;
  }
  consumedOffsets.delete(buffer);
  // Deferred, because callers up the stack still find offsets in lists that hold `bytes`.
  if (consumedBuffers.push(buffer as ArrayBuffer) === 1) queueMicrotask(freeConsumedBuffers);
}

/** Frees a buffer of which the caller holds the only view. */
export function freeBuffer(bytes: Uint8Array): void {
  consumeTransient(markTransient(bytes));
}
