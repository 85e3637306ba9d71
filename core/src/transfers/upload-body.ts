import { fromString } from 'uint8arrays';
import { throwIfAborted } from '../async/cancellation';
import { TuckloftError } from '../contract/errors';
import type { CreateHasher } from '../ports/hashing';
import type { FileSource, LocalFileStat } from '../ports/local-files';
import { CHUNK_BYTES, getChunkStart } from '../rules/limits';
import { collectBytes, hashStream, type ByteStream } from '../streams/byte-stream';

/** A source as it was when its upload began. */
export interface PinnedSource {
  source: FileSource;
  stat: LocalFileStat;
  /** Set once known, so that the source is hashed at most once. */
  contentHash?: string;
  createHasher: CreateHasher;
  signal?: AbortSignal;
}

/** Throws `source_changed` rather than finish a file whose size or time is not the pinned one. */
async function* readPinnedSource(
  { source, stat, signal }: PinnedSource,
  offset: number,
): ByteStream {
  let position = offset;
  for await (const buffer of source.read(offset)) {
    throwIfAborted(signal);
    position += buffer.byteLength;
    if (position > stat.sizeBytes) break;
    yield buffer;
  }
  const { sizeBytes, modifiedAtMs } = await source.stat();
  const isUnchanged = sizeBytes === stat.sizeBytes && modifiedAtMs === stat.modifiedAtMs;
  if (!isUnchanged || position !== stat.sizeBytes) throw new TuckloftError('source_changed');
}

export async function hashPinnedSource(pinned: PinnedSource): Promise<string> {
  const { contentHash } = await hashStream(
    readPinnedSource(pinned, 0),
    pinned.createHasher,
    pinned.stat.sizeBytes,
  );
  return contentHash;
}

/** Reads a source that is small enough to hold in memory. */
export function loadPinnedSource(pinned: PinnedSource): Promise<Uint8Array> {
  return collectBytes(readPinnedSource(pinned, 0), pinned.stat.sizeBytes);
}

/**
 * Yields the content from `offset`, then the hash trailer. When `shouldEndEarly` is true at a chunk
 * boundary, the body ends there without a trailer.
 */
export async function* createUploadBody(
  pinned: PinnedSource,
  offset: number,
  hooks: { shouldEndEarly(): boolean; onBytesSent?(byteCount: number): void; onEnd?(): void },
): ByteStream {
  const hasher =
    offset === 0 && !pinned.contentHash ? await pinned.createHasher(pinned.stat.sizeBytes) : null;
  let position = offset;
  for await (const buffer of readPinnedSource(pinned, offset)) {
    const chunkEnd = getChunkStart(position) + CHUNK_BYTES;
    const completesChunk = position + buffer.byteLength >= chunkEnd;
    if (completesChunk && chunkEnd < pinned.stat.sizeBytes && hooks.shouldEndEarly()) {
      yield buffer.subarray(0, chunkEnd - position);
      return;
    }
    await hasher?.update(buffer);
    const { byteLength } = buffer;
    position += byteLength;
    yield buffer;
    hooks.onBytesSent?.(byteLength);
  }
  // A resumed upload hashes last, so that a short background run spends its time on new chunks.
  pinned.contentHash ??= (await hasher?.digestHex()) ?? (await hashPinnedSource(pinned));
  yield fromString(pinned.contentHash);
  hooks.onEnd?.();
}
