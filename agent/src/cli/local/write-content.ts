import { closeSync, constants, fsync, ftruncateSync, openSync } from 'node:fs';
import { promisify } from 'node:util';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { ByteStream } from '@tuckloft/core/streams/byte-stream';
import { writeBehind, type WriteTarget } from '@tuckloft/core/streams/write-behind';
import { writeFully } from '../../disk/node-file';
import { hasSystemCode } from '../../disk/system-errors';

const flushFile = promisify(fsync);

/** Replaces everything from `offset` with `content`, and flushes. */
export async function writeContent(
  path: string,
  offset: number,
  content: ByteStream,
): Promise<void> {
  const { O_WRONLY, O_CREAT, O_TRUNC, O_NOFOLLOW } = constants;
  const descriptor = openSync(path, O_WRONLY | O_CREAT | O_NOFOLLOW | (offset === 0 ? O_TRUNC : 0));
  const target: WriteTarget = {
    writeBuffers: (buffers, position) => writeFully(descriptor, buffers, position),
    flushChunks: () => flushFile(descriptor),
  };
  try {
    if (offset > 0) ftruncateSync(descriptor, offset);
    await writeBehind(target, offset, content);
    await flushFile(descriptor);
  } catch (error) {
    if (!hasSystemCode(error, 'ENOSPC', 'EDQUOT')) throw error;
    throw new TuckloftError('disk_full', 'The disk of this computer is full', { cause: error });
  } finally {
    closeSync(descriptor);
  }
}
