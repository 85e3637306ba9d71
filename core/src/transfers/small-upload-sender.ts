import { concat } from 'uint8arrays/concat';
import { createAbortableBatcher } from '../async/abortable-batcher';
import { splitIntoBatches } from '../async/split-into-batches';
import {
  MAX_SMALL_UPLOAD_COUNT,
  uploadOutcomeSchema,
  type UploadOutcome,
} from '../contract/node/upload-routes';
import type { NodeConnection } from '../link/node-connection';
import type { ByteStream } from '../streams/byte-stream';
import { decodeJsonLines } from '../streams/json-lines';
import type { UploadOptions } from './upload';

const FILES_PER_WRITE = 8;

/** An admitted upload of at most `SMALL_FILE_BYTES`, read into memory. */
export interface SmallUpload {
  uploadId: string;
  content: Uint8Array;
  contentHash: string;
  options: Pick<UploadOptions, 'signal' | 'onStarted' | 'onBytesSent'>;
}

const isAborted = ({ options }: SmallUpload) => options.signal?.aborted === true;

async function* streamContents(uploads: SmallUpload[]): ByteStream {
  for (const group of splitIntoBatches(uploads, FILES_PER_WRITE)) {
    yield concat(group.map(({ content }) => content));
    for (const { content, options } of group) options.onBytesSent?.(content.byteLength);
  }
}

async function sendRequest(
  connection: NodeConnection,
  uploads: SmallUpload[],
  signal: AbortSignal,
): Promise<UploadOutcome[]> {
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
  const outcomes: UploadOutcome[] = [];
  for await (const outcome of decodeJsonLines(stream.body, uploadOutcomeSchema))
    outcomes.push(outcome);
  return outcomes;
}

/** Returns a function that sends one small file. Concurrent calls for a space share a request. */
export function createSmallUploadSender(
  getConnection: (spaceId: string) => NodeConnection,
): (spaceId: string, upload: SmallUpload) => Promise<UploadOutcome> {
  const sendUpload = createAbortableBatcher(
    MAX_SMALL_UPLOAD_COUNT,
    (spaceId, uploads: SmallUpload[], signal) =>
      sendRequest(getConnection(spaceId), uploads, signal),
  );
  return (spaceId, upload) => sendUpload(spaceId, upload, upload.options.signal);
}
