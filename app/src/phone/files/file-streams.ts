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

/** Overwrites from `offset`, creating a missing file and its parents. Resolves to the end offset. */
export async function writeFileStream(
  file: File,
  offset: number,
  content: ByteStream,
): Promise<number> {
  if (!file.exists) file.create({ intermediates: true });
  const handle = file.open(FileMode.WriteOnly);
  let endOffset = offset;
  try {
    handle.offset = offset;
    for await (const bytes of content) {
      try {
        handle.writeBytes(bytes);
        endOffset += bytes.byteLength;
      } catch (cause) {
        throw Paths.availableDiskSpace < bytes.byteLength
          ? new TuckloftError('disk_full', 'This phone has no room for the file', { cause })
          : new TuckloftError('disk_error', 'This phone could not save the file', { cause });
      }
    }
  } finally {
    handle.close();
  }
  return endOffset;
}

export async function appendFileStream(file: File, content: ByteStream): Promise<void> {
  await writeFileStream(file, file.exists ? file.size : 0, content);
}

export function deleteIfPresent(item: File | Directory): void {
  if (item.exists) item.delete();
}
