import { concat } from 'uint8arrays/concat';
import { createStreamingBatcher } from '../async/streaming-batcher';
import {
  MAX_SMALL_UPLOAD_COUNT,
  uploadOutcomeSchema,
  type UploadOutcome,
} from '../contract/node/upload-routes';
import type { NodeConnection } from '../link/node-connection';
import type { ByteStream } from '../streams/byte-stream';
import { decodeJsonLines } from '../streams/json-lines';
import type { UploadOptions } from './upload';

/** An admitted upload of at most `SMALL_FILE_BYTES`, read into memory. */
export interface SmallUpload {
  uploadId: string;
  content: Uint8Array;
  contentHash: string;
  options: Pick<UploadOptions, 'signal' | 'onStarted' | 'onBytesSent'>;
}

const isAborted = ({ options }: SmallUpload) => options.signal?.aborted === true;

/** One buffer, because the link interleaves writes, and requests that end together stall the node. */
async function* streamContents(uploads: SmallUpload[]): ByteStream {
  yield concat(uploads.map(({ content }) => content));
  for (const { content, options } of uploads) options.onBytesSent?.(content.byteLength);
}

async function* sendRequest(
  connection: NodeConnection,
  uploads: SmallUpload[],
  signal: AbortSignal,
): AsyncGenerator<UploadOutcome> {
  const input = {
    uploads: uploads.map(({ uploadId, content, contentHash }) => ({
      uploadId,
      sizeBytes: content.byteLength,
      contentHash,
    })),
  };
  const body = streamContents(uploads);
  const stream = await connection.openStream('PUT /uploads', input, { body, signal });
  for (const upload of uploads) if (!isAborted(upload)) upload.options.onStarted?.(stream.mode);
  yield* decodeJsonLines(stream.body, uploadOutcomeSchema);
}

/** Returns a function that sends one small file. Concurrent calls for a space share a request. */
export function createSmallUploadSender(
  getConnection: (spaceId: string) => NodeConnection,
): (spaceId: string, upload: SmallUpload) => Promise<UploadOutcome> {
  const sendUpload = createStreamingBatcher(
    MAX_SMALL_UPLOAD_COUNT,
    (spaceId, uploads: SmallUpload[], signal) =>
      sendRequest(getConnection(spaceId), uploads, signal),
  );
  return (spaceId, upload) => sendUpload(spaceId, upload, upload.options.signal);
}
