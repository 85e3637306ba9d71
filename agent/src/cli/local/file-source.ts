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

// Declared once: a generator function made for each file gives each its own hidden class.
async function* readSource(path: string, offset: number, expectedBytes: number): ByteStream {
  const blocks = readLocalFile(path, offset);
  try {
    yield* expectedBytes > DISK_BLOCK_BYTES ? readAhead(blocks) : blocks;
  } catch (error) {
    throwUnreadable(error);
  }
}

export function createFileSource(path: string): FileSource {
  let knownBytes = Infinity;
  return {
    async stat() {
      try {
        const { size, mtimeMs } = statSync(path);
        knownBytes = size;
        return { sizeBytes: size, modifiedAtMs: Math.round(mtimeMs) };
      } catch (error) {
        throwUnreadable(error);
      }
    },
    read: (offset) => readSource(path, offset, knownBytes),
  };
}
