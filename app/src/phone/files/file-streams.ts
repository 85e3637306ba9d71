import { TuckloftError } from '@tuckloft/core/contract/errors';
import { sleep, systemClock } from '@tuckloft/core/ports/clock';
import type { ByteStream } from '@tuckloft/core/streams/byte-stream';
import { File, FileMode, Paths, type Directory } from 'expo-file-system';
import { v4 as createUuid } from 'uuid';

const READ_BYTES = 1024 * 1024;

/**
 * Opens the file for each block. On Android a handle does not retain the descriptor of a `content:`
 * file, so the garbage collector would close it in the middle of a long read.
 */
function readBlock(file: File, offset: number, byteCount: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

/** Streams from `offset` to `endOffset`, or to the end of the file. */
export async function* readFileStream(
  file: File,
  offset: number,
  endOffset = Infinity,
): ByteStream {
  for (let position = offset; position < endOffset;) {
    const bytes = readBlock(file, position, Math.min(READ_BYTES, endOffset - position));
    if (bytes.byteLength === 0) return;
    position += bytes.byteLength;
    yield bytes;
    // Handles are synchronous, so touches and rendering only run between reads.
    if (bytes.byteLength === READ_BYTES) await sleep(systemClock, 0);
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

/** expo-file-system can only empty a file, so for any other size the bytes to keep are copied. */
export async function truncateFile(file: File, sizeBytes: number): Promise<void> {
  if (sizeBytes === 0) return file.open(FileMode.Truncate).close();
  const prefix = new File(Paths.cache, createUuid());
  try {
    await appendFileStream(prefix, readFileStream(file, 0, sizeBytes));
  } catch (error) {
    deleteIfPresent(prefix);
    throw error;
  }
  prefix.moveSync(file, { overwrite: true });
}

export function deleteIfPresent(item: File | Directory): void {
  if (item.exists) item.delete();
}
