import {
  uploadOutcomeSchema,
  type UploadOutcome,
} from '@tuckloft/core/contract/node/upload-routes';
import { streamBytes } from '@tuckloft/core/streams/byte-stream';
import { decodeJsonLines } from '@tuckloft/core/streams/json-lines';
import { createUploadRequest, hashContent, type SpaceClient } from './space-client';

interface SmallUpload {
  uploadId: string;
  sizeBytes: number;
  contentHash: string;
  content: string | Uint8Array;
}

export async function admitSmallUpload(
  space: SpaceClient,
  path: string,
  content: SmallUpload['content'],
): Promise<SmallUpload> {
  const request = createUploadRequest(path, Buffer.byteLength(content));
  await space.admitUpload(request);
  const { uploadId, sizeBytes } = request;
  return { uploadId, sizeBytes, contentHash: hashContent(content), content };
}

/** Sends `uploads` in one request. */
export async function sendSmallUploads(
  { connection }: SpaceClient,
  uploads: SmallUpload[],
): Promise<UploadOutcome[]> {
  const response = await connection.openStream(
    'PUT /uploads',
    { uploads: uploads.map(({ content, ...fields }) => fields) },
    { body: streamBytes(Buffer.concat(uploads.map(({ content }) => Buffer.from(content)))) },
  );
  const outcomes: UploadOutcome[] = [];
  for await (const outcome of decodeJsonLines(response.body, uploadOutcomeSchema))
    outcomes.push(outcome);
  return outcomes;
}
