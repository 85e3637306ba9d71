import { rejectOnAbort, subscribeToAbort } from '@tuckloft/core/async/cancellation';
import type { UploadProgress } from '@tuckloft/core/contract/node/upload-routes';
import type { NodeRequest } from '@tuckloft/core/link/node-connection';
import type { ByteStream } from '@tuckloft/core/streams/byte-stream';
import { encodeJsonLine, encodeJsonLines } from '@tuckloft/core/streams/json-lines';
import { splitBySize } from '@tuckloft/core/streams/split-by-size';
import { Semaphore } from 'async-mutex';
import { pushable } from 'it-pushable';
import { toFileFailure } from '../file-failure';
import type { StorageServices } from '../storage-services';
import { createUnknownUploadError, receiveUpload, type UploadAttempt } from './receive-upload';
import { writeSmallFile, writeStagedFile } from './staged-file';
import { splitUploadBody } from './upload-body';
import { getUploadKey, stopAttempt, type Upload, type UploadRegistry } from './upload-registry';

/** Each holds its content and an open file until it is staged. */
export const MAX_CONCURRENT_SMALL_FILES = 512;

interface SmallFile {
  buffers: Uint8Array[];
  sizeBytes: number;
  contentHash: string;
}

/** Takes in the content of admitted uploads. Each method returns its request's response body. */
export interface UploadReceiver {
  receiveStream(upload: Upload, request: NodeRequest<'PUT /uploads/:id'>): ByteStream;
  receiveBatch(request: NodeRequest<'PUT /uploads'>): ByteStream;
  isActive(): boolean;
}

export function createUploadReceiver(
  services: StorageServices,
  registry: UploadRegistry,
): UploadReceiver {
  const { clock, logger } = services;
  const smallFileSlots = new Semaphore(MAX_CONCURRENT_SMALL_FILES);
  let activeCount = 0;

  /** Never rejects: a failure goes to `attempt.reportProgress`. */
  async function runAttempt(upload: Upload, attempt: UploadAttempt, abort?: () => void) {
    // The earlier request may be on a dead link. No await may separate this check from the start.
    while (upload.attempt) await stopAttempt(upload);
    activeCount++;
    const finished = receiveUpload(services, registry, upload, attempt)
      .catch((error: unknown) => attempt.reportProgress(toFileFailure(error, logger)))
      .then(() => {
        activeCount--;
        upload.attempt = null;
        upload.lastActiveAtMs = clock.now();
      });
    upload.attempt = { abort, finished };
    await finished;
  }

  async function receiveSmallFile(
    upload: Upload | undefined,
    file: SmallFile,
  ): Promise<UploadProgress> {
    if (upload?.staged.sizeBytes !== file.sizeBytes)
      return toFileFailure(createUnknownUploadError(), logger);
    const stageBody = async () => {
      // The buffers are taken out, so that they are not held during the commit.
      const stagedContent = await writeSmallFile(services, upload.staged, file.buffers.splice(0));
      return { stagedContent, senderHash: file.contentHash };
    };
    // The file is smaller than a chunk, so its first report is its last.
    return new Promise(
      (resolve) => void runAttempt(upload, { stageBody, reportProgress: resolve }),
    );
  }

  return {
    // The attempt runs by itself, so a sender that does not read the progress cannot stall it.
    receiveStream(upload, request) {
      const progressLines = pushable();
      const controller = new AbortController();
      const { signal } = controller;
      const abort = () => controller.abort();
      const unsubscribe = subscribeToAbort(request.signal, abort);
      const attempt: UploadAttempt = {
        async stageBody(onChunksFlushed) {
          const { staged } = upload;
          const body = splitUploadBody(request.body, request.input.offset, staged, signal);
          const options = { signal, onChunksFlushed };
          const stagedContent = await writeStagedFile(services, staged, body.content, options);
          return { stagedContent, senderHash: body.getTrailer() };
        },
        reportProgress: (progress) => void progressLines.push(encodeJsonLine(progress)),
      };
      void runAttempt(upload, attempt, abort).then(() => {
        unsubscribe();
        progressLines.end();
      });
      return progressLines;
    },
    async *receiveBatch({ input, body, peerPublicKey, signal }) {
      const results: Promise<UploadProgress>[] = [];
      for await (const [{ uploadId, sizeBytes, contentHash }, content] of splitBySize(
        body,
        input.uploads,
      )) {
        if (smallFileSlots.isLocked()) await rejectOnAbort(smallFileSlots.waitForUnlock(), signal);
        const upload = registry.uploads.get(getUploadKey(peerPublicKey, uploadId));
        const file = { buffers: [...content], sizeBytes, contentHash };
        results.push(smallFileSlots.runExclusive(() => receiveSmallFile(upload, file)));
      }
      yield encodeJsonLines(await Promise.all(results));
    },
    isActive: () => activeCount > 0,
  };
}
