import { closeSync, fstatSync, openSync, read, statSync } from 'node:fs';
import { promisify } from 'node:util';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { FileSource } from '@tuckloft/core/ports/local-files';
import { DISK_BLOCK_BYTES } from '@tuckloft/core/rules/limits';
import { hashStream, type ByteStream } from '@tuckloft/core/streams/byte-stream';
import { readAhead } from '@tuckloft/core/streams/read-ahead';
import { createNodeHasher } from '../../adapters/hasher';
import { describeError } from '../../disk/system-errors';
import { allocateTransient } from '../../memory/transient-buffers';

// Only content goes through the thread pool. For metadata, the handoff costs more than the call.
const readBlock = promisify(read);

/** Streams from `offset` to the size that the file has when it is opened. */
export async function* readLocalFile(path: string, offset = 0): ByteStream {
  const descriptor = openSync(path, 'r');
  try {
    const { size } = fstatSync(descriptor);
    for (let position = offset; position < size;) {
      const buffer = allocateTransient(Math.min(DISK_BLOCK_BYTES, size - position));
      const { bytesRead } = await readBlock(descriptor, buffer, 0, buffer.byteLength, position);
      if (bytesRead === 0) return;
      position += bytesRead;
      yield buffer.subarray(0, bytesRead);
    }
  } finally {
    closeSync(descriptor);
  }
}

export async function hashLocalFile(path: string): Promise<string> {
  return (await hashStream(readLocalFile(path), createNodeHasher)).contentHash;
}

function throwUnreadable(cause: unknown): never {
  throw new TuckloftError('file_unreadable', describeError(cause), { cause });
}

export function createFileSource(path: string): FileSource {
  return {
    async stat() {
      try {
        const { size, mtimeMs } = statSync(path);
        return { sizeBytes: size, modifiedAtMs: Math.round(mtimeMs) };
      } catch (error) {
        throwUnreadable(error);
      }
    },
    async *read(offset) {
      try {
        yield* readAhead(readLocalFile(path, offset));
      } catch (error) {
        throwUnreadable(error);
      }
    },
  };
}
