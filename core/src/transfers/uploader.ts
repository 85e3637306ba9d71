import { fromString } from 'uint8arrays';
import { v4 as formatUuid } from 'uuid';
import { createBatcher } from '../async/batcher';
import { createBurstLimiter } from '../async/burst-limiter';
import { fromErrorBody, hasErrorCode, TuckloftError } from '../contract/errors';
import type { FileEntry } from '../contract/models/file-entry';
import {
  uploadProgressSchema,
  type UploadAdmission,
  type UploadRequestInput,
} from '../contract/node/upload-routes';
import type { NodeConnection } from '../link/node-connection';
import type { CreateHasher } from '../ports/hashing';
import type { LocalFileStat } from '../ports/local-files';
import type { Logger } from '../ports/logger';
import { MAX_BATCH_SIZE, SMALL_FILE_BYTES } from '../rules/limits';
import { normalizePath } from '../rules/paths';
import { hashBytes } from '../streams/byte-stream';
import { decodeJsonLines } from '../streams/json-lines';
import { rejectOnAbort } from '../async/cancellation';
import { createSmallUploadSender } from './small-upload-sender';
import { createStreamLimiter } from './stream-limiter';
import type { Upload, Uploader, UploadOptions, UploadResult } from './upload';
import {
  createUploadBody,
  hashPinnedSource,
  loadPinnedSource,
  type PinnedSource,
} from './upload-body';

/** Keeps a batch of the longest possible paths below `MAX_REQUEST_BYTES`. */
const ADMISSION_BATCH_SIZE = 128;
/** Each holds an open file. */
const MAX_SMALL_READS = 128;
const MIME_TYPE_PATTERN = /^[\w.+-]{1,127}\/[\w.+-]{1,127}/;
const MAX_TIMESTAMP_MS = Date.UTC(9999, 0);

export interface UploaderParts {
  getConnection(spaceId: string): NodeConnection;
  /** Authorizes the uploads when the sender is a node. */
  permit?: string;
  createHasher: CreateHasher;
  logger: Logger;
}

interface UploadAttempt {
  spaceId: string;
  request: UploadRequestInput;
  pinned: PinnedSource;
  options: UploadOptions;
}

/** Validates each field here, because one invalid request would fail its whole admission batch. */
async function buildRequest(
  upload: Upload,
  { sizeBytes, modifiedAtMs }: LocalFileStat,
  createHasher: CreateHasher,
): Promise<UploadRequestInput> {
  const { spaceId, resumeKey, base, contentHash, dedupeScope, gallery } = upload;
  const path = normalizePath(upload.path);
  const identity = JSON.stringify([resumeKey, spaceId, path, base, sizeBytes, modifiedAtMs]);
  const digest = await hashBytes(fromString(identity), createHasher);
  return {
    uploadId: formatUuid({ random: fromString(digest.slice(0, 32), 'base16') }),
    path,
    sizeBytes,
    modifiedAt: new Date(Math.min(Math.max(modifiedAtMs, 0), MAX_TIMESTAMP_MS)).toISOString(),
    mimeType: upload.mimeType?.match(MIME_TYPE_PATTERN)?.[0],
    contentHash,
    dedupeScope,
    base,
    gallery,
  };
}

export function createUploader(parts: UploaderParts): Uploader {
  const { getConnection, permit, createHasher, logger } = parts;
  const limitStreams = createStreamLimiter();
  const limitSmallReads = createBurstLimiter(MAX_SMALL_READS);
  const sendSmallUpload = createSmallUploadSender(getConnection);

  const admitUpload = createBatcher<UploadRequestInput, UploadAdmission>(
    ADMISSION_BATCH_SIZE,
    async (id, uploads) => {
      const input = { id, uploads, permit };
      return (await getConnection(id).call('POST /spaces/:id/uploads', input)).results;
    },
  );

  const requestCancellation = createBatcher<string, string>(
    MAX_BATCH_SIZE,
    async (id, uploadIds) => {
      try {
        await getConnection(id).call('POST /uploads/cancel', { uploadIds });
      } catch (err) {
        logger.debug({ err }, 'upload cancellation failed; the node expires the uploads by itself');
      }
      return uploadIds;
    },
  );

  async function sendSmallContent(attempt: UploadAttempt): Promise<FileEntry> {
    const { spaceId, request, pinned, options } = attempt;
    const content = await limitSmallReads(() => loadPinnedSource(pinned));
    const contentHash = (pinned.contentHash ??= await hashBytes(content, createHasher));
    const upload = { uploadId: request.uploadId, content, contentHash, options };
    const result = await sendSmallUpload(spaceId, upload);
    if (result.state === 'failed') throw fromErrorBody(result.error);
    options.onProgress?.(request.sizeBytes);
    return result.file;
  }

  /** Returns null when the body ended early to move to a better route. */
  async function streamContent(
    attempt: UploadAttempt,
    offset: number,
    onBodyEnd: () => void,
  ): Promise<FileEntry | null> {
    const { spaceId, request, pinned, options } = attempt;
    let hasBetterRoute = () => false;
    const body = createUploadBody(pinned, offset, {
      shouldEndEarly: () => hasBetterRoute(),
      onBytesSent: options.onBytesSent,
      onEnd: onBodyEnd,
    });
    const stream = await getConnection(spaceId).openStream(
      'PUT /uploads/:id',
      { id: request.uploadId, offset },
      { body, signal: options.signal },
    );
    hasBetterRoute = stream.hasBetterRoute;
    options.onStarted?.(stream.mode);

    let storedFile: FileEntry | null = null;
    let confirmedBytes = offset;
    for await (const progress of decodeJsonLines(stream.body, uploadProgressSchema)) {
      if (progress.state === 'failed') throw fromErrorBody(progress.error);
      if (progress.state === 'stored') storedFile = progress.file;
      confirmedBytes = progress.state === 'stored' ? request.sizeBytes : progress.offset;
      options.onProgress?.(confirmedBytes);
    }
    if (!storedFile && confirmedBytes === offset) throw new TuckloftError('connection_lost');
    return storedFile;
  }

  async function runAttempt(attempt: UploadAttempt): Promise<Omit<UploadResult, 'sourceStat'>> {
    const { spaceId, request, pinned, options } = attempt;
    const { uploadId, sizeBytes } = request;
    const { signal } = options;
    let canReadmit = true;
    for (;;) {
      const admission = await rejectOnAbort(
        admitUpload(spaceId, { ...request, contentHash: pinned.contentHash }),
        signal,
      );
      if (admission.state === 'failed') throw fromErrorBody(admission.error);
      if (admission.state === 'stored') return { file: admission.file, isDuplicate: true };
      if (admission.state === 'hashRequired') {
        if (pinned.contentHash)
          throw new Error('node required a contentHash that was already sent');
        pinned.contentHash = await limitStreams(sizeBytes, signal, () =>
          rejectOnAbort(hashPinnedSource(pinned), signal),
        );
        continue;
      }
      const { offset } = admission;
      options.onAdmitted?.({ uploadId, sizeBytes, offset });
      try {
        const file = await limitStreams(sizeBytes, signal, (onBodyEnd) =>
          sizeBytes <= SMALL_FILE_BYTES
            ? rejectOnAbort(sendSmallContent(attempt), signal)
            : streamContent(attempt, offset, onBodyEnd),
        );
        if (file) return { file, isDuplicate: false };
      } catch (error) {
        // The admission can lapse while the upload waits for a stream, as when the node restarts.
        if (!canReadmit || !hasErrorCode(error, 'not_found', 'conflict')) throw error;
        canReadmit = false;
      }
    }
  }

  return {
    async uploadFile(upload, options = {}) {
      const { spaceId, source, contentHash } = upload;
      const stat = await rejectOnAbort(source.stat(), options.signal);
      const request = await buildRequest(upload, stat, createHasher);
      const pinned = { source, stat, contentHash, createHasher, signal: options.signal };
      try {
        const { file, isDuplicate } = await runAttempt({ spaceId, request, pinned, options });
        if (pinned.contentHash && pinned.contentHash !== file.contentHash) {
          throw new TuckloftError('hash_mismatch');
        }
        return { file, isDuplicate, sourceStat: stat };
      } catch (error) {
        // The next attempt gets a new id, so this one's staged bytes and quota are released.
        if (hasErrorCode(error, 'source_changed'))
          await requestCancellation(spaceId, request.uploadId);
        throw error;
      }
    },
    async cancelUpload(spaceId, uploadId) {
      await requestCancellation(spaceId, uploadId);
    },
  };
}
