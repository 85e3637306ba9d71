import { TuckloftError } from '@tuckloft/core/contract/errors';
import { sleep, systemClock } from '@tuckloft/core/ports/clock';
import type { ByteStream } from '@tuckloft/core/streams/byte-stream';
import { FileMode, Paths, type Directory, type File } from 'expo-file-system';

const READ_BYTES = 1024 * 1024;

/** Streams from `offset` to `endOffset`, or to the end of the file. */
export async function* readFileStream(
  file: File,
  offset: number,
  endOffset = Infinity,
): ByteStream {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    for (let position = offset; position < endOffset;) {
      const bytes = handle.readBytes(Math.min(READ_BYTES, endOffset - position));
      if (bytes.byteLength === 0) return;
      position += bytes.byteLength;
      yield bytes;
      // Handles are synchronous, so touches and rendering only run between reads.
      if (bytes.byteLength === READ_BYTES) await sleep(systemClock, 0);
    }
  } finally {
    handle.close();
  }
}

/** Creates the file and its parent directories when they are missing. */
export async function appendFileStream(file: File, content: ByteStream): Promise<void> {
  if (!file.exists) file.create({ intermediates: true });
  const handle = file.open(FileMode.Append);
  try {
    for await (const bytes of content) {
      try {
        handle.writeBytes(bytes);
      } catch (cause) {
        throw Paths.availableDiskSpace < bytes.byteLength
          ? new TuckloftError('disk_full', 'This phone has no room for the file', { cause })
          : new TuckloftError('disk_error', 'This phone could not save the file', { cause });
      }
    }
  } finally {
    handle.close();
  }
}

export function deleteIfPresent(item: File | Directory): void {
  if (item.exists) item.delete();
}
