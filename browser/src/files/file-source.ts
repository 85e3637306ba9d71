import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { FileSource } from '@tuckloft/core/ports/local-files';
import { readStream } from './read-stream';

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
