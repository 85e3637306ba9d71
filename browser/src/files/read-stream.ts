import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { FileSource } from '@tuckloft/core/ports/local-files';
import type { ByteStream } from '@tuckloft/core/streams/byte-stream';

/** Safari's streams are not async iterables. */
export async function* readStream(stream: ReadableStream<Uint8Array>): ByteStream {
  const reader = stream.getReader();
  try {
    for (let next = await reader.read(); !next.done; next = await reader.read()) yield next.value;
  } finally {
    await reader.cancel();
  }
}

/** A `File` is a snapshot: the browser refuses to read it once the file on disk has changed. */
export function createBrowserFileSource(file: File): FileSource {
  return {
    stat: async () => ({ sizeBytes: file.size, modifiedAtMs: file.lastModified }),
    async *read(offset) {
      try {
        yield* readStream(file.slice(offset).stream());
      } catch (cause) {
        const message = 'The file was changed or moved. Choose it again';
        throw new TuckloftError('file_unreadable', message, { cause });
      }
    },
  };
}
