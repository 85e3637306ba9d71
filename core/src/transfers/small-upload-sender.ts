import { concat } from 'uint8arrays/concat';
import { createBatcher } from '../async/batcher';
import { subscribeToAbort } from '../async/cancellation';
import {
  MAX_SMALL_UPLOAD_COUNT,
  uploadOutcomeSchema,
  type UploadOutcome,
} from '../contract/node/upload-routes';
import type { NodeConnection } from '../link/node-connection';
import { streamBytes } from '../streams/byte-stream';
import { decodeJsonLines } from '../streams/json-lines';
import type { UploadOptions } from './upload';

/** An admitted upload of at most `SMALL_FILE_BYTES`, read into memory. */
export interface SmallUpload {
  uploadId: string;
  content: Uint8Array;
  contentHash: string;
  options: Pick<UploadOptions, 'signal' | 'onStarted'>;
}

async function sendBatch(
  connection: NodeConnection,
  uploads: SmallUpload[],
  signal: AbortSignal,
): Promise<UploadOutcome[]> {
  const stream = await connection.openStream(
    'PUT /uploads',
    {
      uploads: uploads.map(({ uploadId, content, contentHash }) => ({
        uploadId,
        sizeBytes: content.byteLength,
        contentHash,
      })),
    },
    { body: streamBytes(concat(uploads.map(({ content }) => content))), signal },
  );
  for (const { options } of uploads) if (!options.signal?.aborted) options.onStarted?.(stream.mode);
  const results: UploadOutcome[] = [];
  for await (const result of decodeJsonLines(stream.body, uploadOutcomeSchema))
    results.push(result);
  return results;
}

/** Returns a function that sends one small file. Concurrent calls for a space share a request. */
export function createSmallUploadSender(
  getConnection: (spaceId: string) => NodeConnection,
): (spaceId: string, upload: SmallUpload) => Promise<UploadOutcome> {
  return createBatcher(MAX_SMALL_UPLOAD_COUNT, async (spaceId, uploads: SmallUpload[]) => {
    const controller = new AbortController();
    const subscriptions = uploads.map(({ options }) =>
      subscribeToAbort(options.signal, () => {
        if (uploads.every((upload) => upload.options.signal?.aborted)) controller.abort();
      }),
    );
    try {
      return await sendBatch(getConnection(spaceId), uploads, controller.signal);
    } finally {
      for (const unsubscribe of subscriptions) unsubscribe();
    }
  });
}
