import type { ByteStream } from '@tuckloft/core/streams/byte-stream';
import { XMLBuilder } from 'fast-xml-parser';
import * as z from 'zod';
import type { S3Bucket } from './s3-requests';

const MIN_PART_BYTES = 64 * 1024 * 1024;
const MAX_PART_COUNT = 10_000;
const ABORT_TIMEOUT_MS = 10_000;

const startedUploadSchema = z.object({ UploadId: z.string() });

/** Parts are streamed, so memory use depends on neither the file size nor the part size. */
export async function uploadObject(
  bucket: S3Bucket,
  key: string,
  content: ByteStream,
  sizeBytes: number,
  signal: AbortSignal,
): Promise<void> {
  function putBytes(body: ByteStream, byteCount: number, query?: Record<string, string>) {
    const headers = { 'content-length': String(byteCount) };
    return bucket.sendRequest({ method: 'PUT', key, query, headers, body, signal });
  }

  if (sizeBytes <= MIN_PART_BYTES) {
    await putBytes(content, sizeBytes);
    return;
  }

  const partBytes = Math.max(MIN_PART_BYTES, Math.ceil(sizeBytes / MAX_PART_COUNT));
  const readPart = createPartReader(content);
  const { UploadId: uploadId } = await bucket.fetchDocument(
    { method: 'POST', key, query: { uploads: '' }, signal },
    startedUploadSchema,
  );
  try {
    const parts: { PartNumber: string; ETag?: string }[] = [];
    for (let offset = 0; offset < sizeBytes; offset += partBytes) {
      const partNumber = String(parts.length + 1);
      const byteCount = Math.min(partBytes, sizeBytes - offset);
      const { etag } = await putBytes(readPart(byteCount), byteCount, { uploadId, partNumber });
      parts.push({ PartNumber: partNumber, ETag: etag });
    }
    const body = new XMLBuilder().build({ CompleteMultipartUpload: { Part: parts } });
    await bucket.sendRequest({ method: 'POST', key, query: { uploadId }, body, signal });
  } catch (error) {
    // Unfinished parts occupy the bucket until aborted. The upload's own error is the one to report.
    const abortSignal = AbortSignal.timeout(ABORT_TIMEOUT_MS);
    await bucket
      .sendRequest({ method: 'DELETE', key, query: { uploadId }, signal: abortSignal })
      .catch(() => undefined);
    throw error;
  }
}

/** Returns a function that streams the next `byteCount` bytes of `content`. */
function createPartReader(content: ByteStream): (byteCount: number) => ByteStream {
  const iterator = content[Symbol.asyncIterator]();
  let pending: Uint8Array = new Uint8Array();

  return async function* (byteCount) {
    let remainingBytes = byteCount;
    while (remainingBytes > 0) {
      if (pending.byteLength === 0) {
        const next = await iterator.next();
        if (next.done) throw new Error(`content ended ${remainingBytes} bytes before the part`);
        pending = next.value;
      }
      const bytes = pending.subarray(0, remainingBytes);
      pending = pending.subarray(bytes.byteLength);
      remainingBytes -= bytes.byteLength;
      yield bytes;
    }
  };
}
