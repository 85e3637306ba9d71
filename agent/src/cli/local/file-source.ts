import { open, stat } from 'node:fs/promises';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { FileSource } from '@tuckloft/core/ports/local-files';
import { hashStream, type ByteStream } from '@tuckloft/core/streams/byte-stream';
import { createNodeHasher } from '../../adapters/hasher';
import { describeError } from './system-errors';

const BLOCK_BYTES = 1024 * 1024;

/** Streams from `offset` to the size that the file has when it is opened. */
export async function* readLocalFile(path: string, offset = 0): ByteStream {
  const handle = await open(path, 'r');
  try {
    const { size } = await handle.stat();
    for (let position = offset; position < size;) {
      const buffer = Buffer.allocUnsafeSlow(Math.min(BLOCK_BYTES, size - position));
      const { bytesRead } = await handle.read(buffer, 0, buffer.byteLength, position);
      if (bytesRead === 0) return;
      position += bytesRead;
      yield buffer.subarray(0, bytesRead);
    }
  } finally {
    await handle.close();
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
      const { size, mtimeMs } = await stat(path).catch(throwUnreadable);
      return { sizeBytes: size, modifiedAtMs: Math.round(mtimeMs) };
    },
    async *read(offset) {
      try {
        yield* readLocalFile(path, offset);
      } catch (error) {
        throwUnreadable(error);
      }
    },
  };
}
