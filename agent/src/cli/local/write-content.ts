import { closeSync, constants, fsync, ftruncateSync, openSync, writev } from 'node:fs';
import { promisify } from 'node:util';
import { deferRejection } from '@tuckloft/core/async/defer-rejection';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { ByteStream } from '@tuckloft/core/streams/byte-stream';

const WRITE_BLOCK_BYTES = 1024 * 1024;
/** Flushing while content still arrives keeps the final flush short. */
const FLUSH_INTERVAL_BYTES = 32 * 1024 * 1024;

const writeBuffers = promisify(writev);
const flushFile = promisify(fsync);

async function writeBlock(
  descriptor: number,
  buffers: Uint8Array[],
  position: number,
): Promise<void> {
  if (buffers.length === 0) return;
  const { bytesWritten } = await writeBuffers(descriptor, buffers, position);
  // libuv repeats a partial write until it fails, so a short count means that no space is left.
  if (bytesWritten < buffers.reduce((sum, buffer) => sum + buffer.byteLength, 0)) {
    throw new TuckloftError('disk_full', 'The disk of this computer is full');
  }
}

/** Replaces everything from `offset` with `content`, and flushes. Receiving and writing overlap. */
export async function writeContent(
  path: string,
  offset: number,
  content: ByteStream,
): Promise<void> {
  const { O_WRONLY, O_CREAT, O_TRUNC, O_NOFOLLOW } = constants;
  const descriptor = openSync(path, O_WRONLY | O_CREAT | O_NOFOLLOW | (offset === 0 ? O_TRUNC : 0));
  let pendingWrite = Promise.resolve();
  let pendingFlush = Promise.resolve();
  let buffers: Uint8Array[] = [];
  let blockStart = offset;
  let position = offset;
  let flushedPosition = offset;
  try {
    if (offset > 0) ftruncateSync(descriptor, offset);
    try {
      for await (const buffer of content) {
        buffers.push(buffer);
        position += buffer.byteLength;
        if (position - blockStart < WRITE_BLOCK_BYTES) continue;
        await pendingWrite;
        pendingWrite = deferRejection(writeBlock(descriptor, buffers, blockStart));
        buffers = [];
        blockStart = position;
        if (position - flushedPosition < FLUSH_INTERVAL_BYTES) continue;
        await pendingFlush;
        pendingFlush = deferRejection(flushFile(descriptor));
        flushedPosition = position;
      }
    } finally {
      // Also after an interruption, so that the next attempt resumes after every received chunk.
      await Promise.all([pendingWrite, pendingFlush]);
      await writeBlock(descriptor, buffers, blockStart);
    }
    await flushFile(descriptor);
  } finally {
    await Promise.allSettled([pendingWrite, pendingFlush]);
    closeSync(descriptor);
  }
}
