import { MessageChannel } from 'node:worker_threads';

/*
 * V8 runs a full garbage collection for every few dozen megabytes of new buffers, which costs a
 * transfer more than its cipher does. So the buffers of a transfer are freed as they are used up:
 * the code that allocates one marks it, and the code that writes or encrypts its bytes reports them.
 * A freed buffer has length 0, so a late reader can never see another transfer's bytes.
 */

/** Smaller buffers are not worth the bookkeeping. */
const MIN_TRANSIENT_BYTES = 8 * 1024;

/** For each marked buffer, the offset up to which every byte is consumed. */
const consumedOffsets = new WeakMap<ArrayBufferLike, number>();
/** Marked buffers that stay allocated after they are consumed. */
const retainedBuffers = new WeakSet<ArrayBufferLike>();
const buffersToFree = new Set<ArrayBuffer>();

/** A closed port still detaches the buffers that a message transfers, and then drops them. */
const { port1: closedPort } = new MessageChannel();
closedPort.close();

function scheduleFree(buffer: ArrayBufferLike): void {
  if (!(buffer instanceof ArrayBuffer)) return;
  consumedOffsets.delete(buffer);
  buffersToFree.add(buffer);
  if (buffersToFree.size > 1) return;
  // Deferred, because callers up the stack still compute offsets in lists that hold the buffer.
  queueMicrotask(() => {
    closedPort.postMessage(null, [...buffersToFree]);
    buffersToFree.clear();
  });
}

function isLargeWholeBuffer(bytes: Uint8Array): boolean {
  return bytes.byteLength >= MIN_TRANSIENT_BYTES && bytes.byteLength === bytes.buffer.byteLength;
}

/** The caller must hold the only view of the memory. A view of part of a buffer is ignored. */
export function freeBuffer(bytes: Uint8Array): void {
  if (isLargeWholeBuffer(bytes)) scheduleFree(bytes.buffer);
}

/** Like `freeBuffer`, but frees `bytes` once it is consumed. Its content is written only once. */
export function markTransient<Bytes extends Uint8Array>(bytes: Bytes): Bytes {
  if (isLargeWholeBuffer(bytes)) consumedOffsets.set(bytes.buffer, 0);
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
  if (consumedOffsets.get(buffer) !== byteOffset - headerBytes) return;
  const endOffset = byteOffset + byteLength;
  if (endOffset === buffer.byteLength && !retainedBuffers.has(buffer)) scheduleFree(buffer);
  else consumedOffsets.set(buffer, endOffset);
}

/** Keeps a whole marked buffer allocated until `claimRetained`. Returns false for any other view. */
export function retainTransient(bytes: Uint8Array): boolean {
  const { buffer } = bytes;
  const canRetain =
    isLargeWholeBuffer(bytes) && consumedOffsets.has(buffer) && !retainedBuffers.has(buffer);
  if (canRetain) retainedBuffers.add(buffer);
  return canRetain;
}

/** True while `bytes` is retained and its consumer may still read it. */
export function isAwaitingConsumer({ buffer }: Uint8Array): boolean {
  return retainedBuffers.has(buffer) && consumedOffsets.get(buffer) !== buffer.byteLength;
}

/** Ends any retention of `bytes`. Returns a copy while its consumer may still read it. */
export function claimRetained(bytes: Uint8Array): Uint8Array {
  const isShared = isAwaitingConsumer(bytes);
  retainedBuffers.delete(bytes.buffer);
  if (isShared) return new Uint8Array(bytes);
  consumedOffsets.delete(bytes.buffer);
  return bytes;
}
