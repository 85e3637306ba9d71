import { createCancelledError } from '@tuckloft/core/async/cancellation';
import type { CreateHasher, Sha256Hasher } from '@tuckloft/core/ports/hashing';
import { allocUnsafe } from 'uint8arrays/alloc';
import type { Disk, DiskFile } from './disk';
import { DISK_BLOCK_BYTES, withOpenFile, type ByteRange } from './disk-files';

/** A hash that has taken in a file's bytes up to `offset`. */
export interface HashProgress {
  hasher: Sha256Hasher;
  offset: number;
}

/** Advances `progress` to `endOffset`, or to the end of a shorter file, through one reused buffer. */
export async function advanceHash(
  file: DiskFile,
  progress: HashProgress,
  endOffset: number,
  isCancelled: () => boolean,
): Promise<void> {
  if (progress.offset >= endOffset) return;
  const buffer = allocUnsafe(Math.min(DISK_BLOCK_BYTES, endOffset - progress.offset));
  while (progress.offset < endOffset) {
    if (isCancelled()) throw createCancelledError();
    const byteCount = await file.read(
      buffer.subarray(0, endOffset - progress.offset),
      progress.offset,
    );
    if (byteCount === 0) return;
    await progress.hasher.update(buffer.subarray(0, byteCount));
    progress.offset += byteCount;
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
