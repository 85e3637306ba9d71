import { TuckloftError } from '../contract/errors';
import type { FileEntry } from '../contract/models/file-entry';
import type { LinkMode, NodeConnection } from '../link/node-connection';
import type { CreateHasher, Sha256Hasher } from '../ports/hashing';
import type { FileSink } from '../ports/local-files';
import { CHUNK_BYTES, getChunkStart } from '../rules/limits';
import type { ByteStream } from '../streams/byte-stream';

/** Identifies one version of a file's content. */
export type DownloadedFile = Pick<
  FileEntry,
  'id' | 'version' | 'sizeBytes' | 'contentHash' | 'modifiedAt' | 'mimeType'
>;

export interface Download {
  connection: NodeConnection;
  file: DownloadedFile;
  sink: FileSink;
  createHasher: CreateHasher;
  signal?: AbortSignal;
  /** Content has begun to flow from `offset`. It is called again after a move to a better route. */
  onStarted?(mode: LinkMode, offset: number): void;
  onProgress?(receivedBytes: number): void;
  /** A whole chunk is written, and a later attempt resumes after it. */
  onChunkWritten?(): void;
}

/** Hashes the whole chunks that earlier attempts wrote, and returns their length. */
async function hashWrittenChunks({ file, sink }: Download, hasher: Sha256Hasher): Promise<number> {
  if (file.sizeBytes <= CHUNK_BYTES) return 0;
  const resumeOffset = getChunkStart(Math.min(await sink.getSize(), file.sizeBytes));
  if (resumeOffset === 0) return 0;
  let hashedBytes = 0;
  for await (const buffer of sink.read()) {
    const keptBytes = buffer.subarray(0, resumeOffset - hashedBytes);
    await hasher.update(keptBytes);
    hashedBytes += keptBytes.byteLength;
    if (hashedBytes === resumeOffset) break;
  }
  return hashedBytes;
}

async function* receiveContent(
  download: Download,
  startOffset: number,
  hasher: Sha256Hasher,
): ByteStream {
  const { connection, file, signal } = download;
  let offset = startOffset;
  let isChangingRoute: boolean;
  do {
    isChangingRoute = false;
    const input = { id: file.id, version: file.version, offset };
    const stream = await connection.openStream('GET /files/:id/content', input, { signal });
    download.onStarted?.(stream.mode, offset);
    for await (const buffer of stream.body) {
      const previousChunkStart = getChunkStart(offset);
      offset += buffer.byteLength;
      await hasher.update(buffer);
      // Excess content fails the hash check, and must not fill the disk first.
      if (offset > file.sizeBytes) return;
      yield buffer;
      download.onProgress?.(offset);
      if (getChunkStart(offset) === previousChunkStart) continue;
      download.onChunkWritten?.();
      isChangingRoute = offset < file.sizeBytes && stream.hasBetterRoute();
      if (isChangingRoute) break;
    }
  } while (isChangingRoute);
}

/**
 * Makes one attempt, resuming after the last whole chunk in `sink`. The file is committed only when
 * its hash matches. Resolves to its final URI.
 */
export async function downloadFile(download: Download): Promise<string> {
  const { file, sink } = download;
  const hasher = await download.createHasher(file.sizeBytes);
  const offset = await hashWrittenChunks(download, hasher);
  await sink.write(offset, receiveContent(download, offset, hasher));
  if ((await hasher.digestHex()) !== file.contentHash) {
    await sink.discard();
    throw new TuckloftError('hash_mismatch');
  }
  return commitSink(sink, file);
}

export function commitSink(sink: FileSink, file: DownloadedFile): Promise<string> {
  return sink.commit({ modifiedAtMs: Date.parse(file.modifiedAt), mimeType: file.mimeType });
}
