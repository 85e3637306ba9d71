import { concat } from 'uint8arrays/concat';
import { createBatcher } from '../async/batcher';
import { createCancelledError, subscribeToAbort } from '../async/cancellation';
import { splitIntoBatches } from '../async/split-into-batches';
import { toErrorBody } from '../contract/errors';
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

/** The request is cancelled once every upload in it is. */
function sendBatch(connection: NodeConnection, uploads: SmallUpload[]): Promise<UploadOutcome[]> {
  const controller = new AbortController();
  const subscriptions = uploads.map(({ options }) =>
    subscribeToAbort(options.signal, () => {
      if (uploads.every(isAborted)) controller.abort();
    }),
  );
  return sendRequest(connection, uploads, controller.signal).finally(() => {
    for (const unsubscribe of subscriptions) unsubscribe();
  });
}

/** Returns a function that sends one small file. Concurrent calls for a space share a request. */
export function createSmallUploadSender(
  getConnection: (spaceId: string) => NodeConnection,
): (spaceId: string, upload: SmallUpload) => Promise<UploadOutcome> {
  return createBatcher<SmallUpload, UploadOutcome>(
    MAX_SMALL_UPLOAD_COUNT,
    async (spaceId, uploads) => {
      const sentUploads = uploads.filter((upload) => !isAborted(upload));
      const outcomes =
        sentUploads.length > 0 ? await sendBatch(getConnection(spaceId), sentUploads) : [];
      return uploads.map(
        (upload) =>
          outcomes[sentUploads.indexOf(upload)] ?? {
            state: 'failed',
            error: toErrorBody(createCancelledError()),
          },
      );
    },
  );
}
