import { createCancelledError } from '@tuckloft/core/async/cancellation';
import type { CreateHasher, Sha256Hasher } from '@tuckloft/core/ports/hashing';
import { DISK_BLOCK_BYTES } from '@tuckloft/core/rules/limits';
import { allocUnsafe } from 'uint8arrays/alloc';
import type { Disk, DiskFile } from './disk';
import { withOpenFile, type ByteRange } from './disk-files';

/** A hash that has taken in a file's bytes up to `offset`. */
export interface HashProgress {
  hasher: Sha256Hasher;
  offset: number;
}

/** Advances `progress` to `endOffset`, or to the end of a shorter file. */
export async function advanceHash(
  file: DiskFile,
  progress: HashProgress,
  endOffset: number,
  isCancelled: () => boolean,
): Promise<void> {
  const { hasher } = progress;
  const readBlock = (buffer: Uint8Array) =>
    file.read(buffer.subarray(0, endOffset - progress.offset), progress.offset);
  let reusedBuffer: Uint8Array | undefined;

  async function hashBlock(): Promise<number> {
    if (hasher.updateFromReader) return hasher.updateFromReader(readBlock);
    reusedBuffer ??= allocUnsafe(Math.min(DISK_BLOCK_BYTES, endOffset - progress.offset));
    const byteCount = await readBlock(reusedBuffer);
    await hasher.update(reusedBuffer.subarray(0, byteCount));
    return byteCount;
  }

  while (progress.offset < endOffset) {
    if (isCancelled()) throw createCancelledError();
    const byteCount = await hashBlock();
    if (byteCount === 0) return;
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
