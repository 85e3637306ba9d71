import { createBurstLimiter } from '../async/burst-limiter';
import { throwIfAborted } from '../async/cancellation';
import { TuckloftError } from '../contract/errors';
import type { NodeConnection } from '../link/node-connection';
import type { CreateHasher } from '../ports/hashing';
import type { FileSink } from '../ports/local-files';
import { SMALL_FILE_BYTES } from '../rules/limits';
import { hashBytes, type ByteStream } from '../streams/byte-stream';
import { commitSink, downloadFile, type Download } from './download-file';
import { createSmallDownloadFetcher } from './small-download-fetcher';
import { createStreamLimiter } from './stream-limiter';

/** Each holds an open file. */
const MAX_SMALL_WRITES = 256;

export interface DownloadRequest extends Omit<Download, 'connection' | 'sink' | 'createHasher'> {
  spaceId: string;
  /** Called only once there is something to write, so a waiting download holds no file. */
  openSink(): Promise<FileSink>;
}

export interface Downloader {
  /**
   * Makes one attempt, and resolves to the file's final URI. Concurrent small files share requests,
   * and the downloader limits how many files it receives at once.
   */
  downloadFile(request: DownloadRequest): Promise<string>;
}

export interface DownloaderParts {
  getConnection(spaceId: string): NodeConnection;
  createHasher: CreateHasher;
}

/** Like a link's body, it hands a sink's native writer no empty buffer. */
async function* streamContent(content: Uint8Array): ByteStream {
  if (content.byteLength > 0) yield content;
}

export function createDownloader({ getConnection, createHasher }: DownloaderParts): Downloader {
  const limitStreams = createStreamLimiter();
  const limitSmallWrites = createBurstLimiter(MAX_SMALL_WRITES);
  const fetchSmallContent = createSmallDownloadFetcher(getConnection);

  async function receiveSmallFile(request: DownloadRequest): Promise<string> {
    const { spaceId, file, signal } = request;
    const { content, mode } = await fetchSmallContent(spaceId, file, signal);
    request.onStarted?.(mode, 0);
    if ((await hashBytes(content, createHasher)) !== file.contentHash)
      throw new TuckloftError('hash_mismatch');
    const sink = await limitSmallWrites(async () => {
      throwIfAborted(signal);
      const openedSink = await request.openSink();
      await openedSink.write(0, streamContent(content));
      return openedSink;
    });
    request.onProgress?.(file.sizeBytes);
    return commitSink(sink, file);
  }

  async function receiveFile(request: DownloadRequest, onBodyEnd: () => void): Promise<string> {
    const { spaceId, file } = request;
    if (file.sizeBytes <= SMALL_FILE_BYTES) return receiveSmallFile(request);
    return downloadFile({
      ...request,
      connection: getConnection(spaceId),
      sink: await request.openSink(),
      createHasher,
      onProgress(receivedBytes) {
        request.onProgress?.(receivedBytes);
        if (receivedBytes === file.sizeBytes) onBodyEnd();
      },
    });
  }

  return {
    downloadFile: (request) =>
      limitStreams(request.file.sizeBytes, request.signal, (onBodyEnd) =>
        receiveFile(request, onBodyEnd),
      ),
  };
}
