import { concat } from 'uint8arrays/concat';
import { TuckloftError } from '../contract/errors';
import type { CreateHasher } from '../ports/hashing';

/**
 * Bytes with backpressure. A yielded buffer belongs to the consumer, so a producer neither changes
 * nor reads it afterwards: sending it on a link or writing it to a disk may free its memory.
 */
export type ByteStream = AsyncIterable<Uint8Array>;

export async function* streamBytes(bytes: Uint8Array): ByteStream {
  yield bytes;
}

/** Reads a whole stream into memory. Throws `request_too_large` past `maxBytes`. */
export async function collectBytes(stream: ByteStream, maxBytes: number): Promise<Uint8Array> {
  const buffers: Uint8Array[] = [];
  let byteCount = 0;
  for await (const buffer of stream) {
    byteCount += buffer.byteLength;
    if (byteCount > maxBytes) throw new TuckloftError('request_too_large');
    buffers.push(buffer);
  }
  return concat(buffers, byteCount);
}

export async function hashBytes(bytes: Uint8Array, createHasher: CreateHasher): Promise<string> {
  const hasher = await createHasher(bytes.byteLength);
  await hasher.update(bytes);
  return hasher.digestHex();
}

export async function hashStream(
  stream: ByteStream,
  createHasher: CreateHasher,
  expectedBytes?: number,
): Promise<{ contentHash: string; sizeBytes: number }> {
  const hasher = await createHasher(expectedBytes);
  let sizeBytes = 0;
  for await (const buffer of stream) {
    sizeBytes += buffer.byteLength;
    await (hasher.consumeBytes ?? hasher.update)(buffer);
  }
  return { contentHash: await hasher.digestHex(), sizeBytes };
}
