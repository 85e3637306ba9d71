import { hasErrorCode, TuckloftError, type ErrorCode } from '@tuckloft/core/contract/errors';
import type { UploadProgress } from '@tuckloft/core/contract/node/upload-routes';
import { toFileEntry } from '../catalog/stored-file';
import type { StorageServices } from '../storage-services';
import { commitUpload } from './commit-upload';
import type { StagedContent, WriteOptions } from './staged-file';
import type { Upload, UploadRegistry } from './upload-registry';

/** After any other failure the confirmed chunks are kept, so that the upload can resume. */
const FINAL_ERROR_CODES: ErrorCode[] = [
  'hash_mismatch',
  'invalid_request',
  'invalid_name',
  'invalid_path',
  'file_too_large',
  'access_removed',
  'read_only',
];

/** Either is null when the request ended before it. */
export interface StagedBody {
  stagedContent: StagedContent | null;
  senderHash: string | null;
}

export interface UploadAttempt {
  /** Called once no other attempt can change the staged file. */
  stageBody(onChunksFlushed: WriteOptions['onChunksFlushed']): Promise<StagedBody>;
  reportProgress(progress: UploadProgress): void;
}

export function createUnknownUploadError(): TuckloftError {
  return new TuckloftError('not_found', 'The upload has to be started again');
}

/** Receives one request body, and commits the file if that body completes it. */
export async function receiveUpload(
  services: StorageServices,
  registry: UploadRegistry,
  upload: Upload,
  { stageBody, reportProgress }: UploadAttempt,
): Promise<void> {
  const { admission } = upload;
  if (!admission || registry.uploads.get(upload.key) !== upload) throw createUnknownUploadError();

  async function onChunksFlushed(confirmedOffset: number): Promise<void> {
    await admission?.authorize();
    await registry.saveProgress(upload, confirmedOffset);
    reportProgress({ state: 'confirmed', offset: confirmedOffset });
  }

  try {
    const { stagedContent, senderHash } = await stageBody(onChunksFlushed);
    if (!stagedContent || senderHash === null) return;
    if (stagedContent.contentHash !== senderHash) throw new TuckloftError('hash_mismatch');
    await admission.authorize();
    const { file, isDuplicate } = await commitUpload(
      services,
      admission.destination,
      stagedContent,
    );
    await registry.removeUpload(upload, { isPlaced: !isDuplicate });
    reportProgress({ state: 'stored', file: toFileEntry(file) });
  } catch (error) {
    if (hasErrorCode(error, ...FINAL_ERROR_CODES)) await registry.removeUpload(upload);
    await services.storage.requireMarker();
    throw error;
  }
}
