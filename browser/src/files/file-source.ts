import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { FileSource } from '@tuckloft/core/ports/local-files';
import type { ByteStream } from '@tuckloft/core/streams/byte-stream';
import { readAhead } from '@tuckloft/core/streams/read-ahead';

/** Each slice and each read is a call to another process, so a photo should take just one. */
const BLOCK_BYTES = 4 * 1024 * 1024;
/** An upload's speed is counted per part. */
const PART_BYTES = 512 * 1024;

async function* readBlocks(file: File, startOffset: number): ByteStream {
  for (let offset = startOffset; offset < file.size; offset += BLOCK_BYTES) {
    const isWholeFile = offset === 0 && file.size <= BLOCK_BYTES;
    const block = isWholeFile ? file : file.slice(offset, offset + BLOCK_BYTES);
    const bytes = new Uint8Array(await block.arrayBuffer());
    for (let partOffset = 0; partOffset < bytes.byteLength; partOffset += PART_BYTES)
      yield bytes.subarray(partOffset, partOffset + PART_BYTES);
  }
}

/** A `File` is a snapshot: the browser refuses to read it once the file on disk has changed. */
export function createBrowserFileSource(file: File): FileSource {
  return {
    stat: async () => ({ sizeBytes: file.size, modifiedAtMs: file.lastModified }),
    async *read(offset) {
      try {
        yield* readAhead(readBlocks(file, offset));
      } catch (cause) {
        const message = 'The file was changed or moved. Choose it again';
        throw new TuckloftError('file_unreadable', message, { cause });
      }
    },
  };
}
