import { createCancelledError } from '@tuckloft/core/async/cancellation';
import type { CreateHasher, Sha256Hasher } from '@tuckloft/core/ports/hashing';
import type { Disk, DiskFile } from './disk';
import { readBlocks, withOpenFile, type ByteRange } from './disk-files';

/** Bounds how long one read of a slow disk keeps other hashes waiting. */
const RANGE_BYTES = 4 * 1024 * 1024;

/** A hash that has taken in a file's bytes up to `offset`. */
export interface HashProgress {
  hasher: Sha256Hasher;
  offset: number;
}

/** Advances `progress` for as long as its hasher can read `file` without this thread. */
async function advanceByDescriptor(
  { descriptor }: DiskFile,
  progress: HashProgress,
  endOffset: number,
  isCancelled: () => boolean,
): Promise<void> {
  const { hasher } = progress;
  if (descriptor === undefined || !hasher.hashFileRange) return;
  while (progress.offset < endOffset) {
    if (isCancelled()) throw createCancelledError();
    const length = Math.min(RANGE_BYTES, endOffset - progress.offset);
    const byteCount = await hasher.hashFileRange(descriptor, progress.offset, length);
    progress.offset += byteCount;
    if (byteCount < length) return;
  }
}

/** Advances `progress` to `endOffset`, or to the end of a shorter file. */
export async function advanceHash(
  file: DiskFile,
  progress: HashProgress,
  endOffset: number,
  isCancelled: () => boolean,
): Promise<void> {
  const { hasher } = progress;
  await advanceByDescriptor(file, progress, endOffset, isCancelled);
  for await (const block of readBlocks(file, progress.offset, endOffset)) {
    if (isCancelled()) throw createCancelledError();
    progress.offset += block.byteLength;
    await (hasher.consumeBytes ?? hasher.update)(block);
  }
}

export function hashDiskFile(
  { disk, createHasher }: { disk: Disk; createHasher: CreateHasher },
  path: string,
  { range = { offset: 0 }, signal }: { range?: ByteRange; signal?: AbortSignal } = {},
): Promise<string> {
  const { offset, length = Infinity } = range;
  return withOpenFile(disk, path, 'read', async (file) => {
    const endOffset = Math.min((await file.stat()).sizeBytes, offset + length);
    const hasher = await createHasher(endOffset - offset);
    await advanceHash(file, { hasher, offset }, endOffset, () => signal?.aborted === true);
    return hasher.digestHex();
  });
}
