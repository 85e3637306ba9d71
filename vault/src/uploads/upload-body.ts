import { TuckloftError } from '@tuckloft/core/contract/errors';
import { UPLOAD_TRAILER_BYTES } from '@tuckloft/core/contract/node/upload-routes';
import { createCancelledError, subscribeToAbort } from '@tuckloft/core/async/cancellation';
import type { ByteStream } from '@tuckloft/core/streams/byte-stream';
import type { StagedFile } from './staged-file';

interface UploadBody {
  content: ByteStream;
  /** The sender's hash. Null until `content` has ended with a complete trailer. */
  getTrailer(): string | null;
}

/** Ends with an error as soon as `signal` aborts, even while `stream` waits on a dead link. */
export async function* stopOnAbort(stream: ByteStream, signal: AbortSignal): ByteStream {
  const iterator = stream[Symbol.asyncIterator]();
  let rejectRead: ((error: unknown) => void) | undefined;
  const unsubscribe = subscribeToAbort(signal, () => rejectRead?.(createCancelledError()));
  try {
    while (!signal.aborted) {
      const result = await new Promise<IteratorResult<Uint8Array>>((resolve, reject) => {
        rejectRead = reject;
        iterator.next().then(resolve, reject);
      });
      if (result.done) return;
      yield result.value;
    }
    throw createCancelledError();
  } finally {
    unsubscribe();
  }
}

/** Splits a body that begins at `startOffset` into what `staged` already has, content, and the trailer. */
export function splitUploadBody(
  body: ByteStream,
  startOffset: number,
  staged: StagedFile,
  signal: AbortSignal,
): UploadBody {
  const skippedBytes = staged.confirmedOffset - startOffset;
  if (skippedBytes < 0) {
    throw new TuckloftError('conflict', 'The upload has to resume from an earlier point');
  }
  const trailerOffset = staged.sizeBytes - startOffset;
  let trailer = '';

  async function* readContent(): ByteStream {
    let offset = 0;
    for await (const buffer of stopOnAbort(body, signal)) {
      const contentStart = Math.max(0, skippedBytes - offset);
      const contentEnd = Math.max(0, trailerOffset - offset);
      offset += buffer.byteLength;
      if (offset > trailerOffset + UPLOAD_TRAILER_BYTES) {
        throw new TuckloftError('invalid_request', 'The upload is longer than its declared size');
      }
      if (offset > trailerOffset) trailer += String.fromCharCode(...buffer.subarray(contentEnd));
      yield buffer.subarray(contentStart, contentEnd);
    }
  }

  return {
    content: readContent(),
    getTrailer: () => (trailer.length === UPLOAD_TRAILER_BYTES ? trailer : null),
  };
}
