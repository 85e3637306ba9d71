import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { UploadAdmission, UploadRequest } from '@tuckloft/core/contract/node/upload-routes';
import { getParentPath, isWithinPath, ROOT_PATH } from '@tuckloft/core/rules/paths';
import { toFileEntry } from '../catalog/stored-file';
import type { DiskVolume } from '../disk/disk';
import { createStagingPath } from '../storage/layout';
import type { StorageServices } from '../storage-services';
import type { UploadGrant } from '../vault-context';
import type { UploadDestination } from './commit-upload';
import { findIntactDuplicate, listNumberedFiles } from './duplicates';
import { createStagedFile } from './staged-file';
import { getUploadKey, stopAttempt, type Upload, type UploadRegistry } from './upload-registry';

/** Bounds the memory that admissions without content can take. */
const MAX_ADMITTED_UPLOAD_COUNT = 50_000;

/** What all uploads of one admission request share. */
export interface AdmissionBatch {
  peerPublicKey: string;
  grant: UploadGrant;
  /** Checks the sender's access again. */
  authorize(): Promise<unknown>;
  volume: DiskVolume;
  signal: AbortSignal;
}

export function checkFileFits(sizeBytes: number, { maxFileBytes }: DiskVolume): void {
  if (maxFileBytes !== null && sizeBytes > maxFileBytes) throw new TuckloftError('file_too_large');
}

function checkDestination(
  { caller, parentPath }: UploadGrant,
  peerPublicKey: string,
  request: UploadRequest,
): void {
  if (request.path === ROOT_PATH)
    throw new TuckloftError('invalid_path', 'Enter a name for the file');
  // A permit covers one folder. `base` could edit, and `dedupeScope` reveal, a file outside it.
  const usesPermit = caller.devicePublicKey !== peerPublicKey;
  const reachesWholeSpace = request.base !== undefined || request.dedupeScope === 'space';
  if ((usesPermit && reachesWholeSpace) || !isWithinPath(getParentPath(request.path), parentPath)) {
    throw new TuckloftError('forbidden');
  }
}

async function canResume(
  { disk }: StorageServices,
  upload: Upload,
  userId: string,
  sizeBytes: number,
): Promise<boolean> {
  const { path, confirmedOffset } = upload.staged;
  if (upload.userId !== userId || upload.staged.sizeBytes !== sizeBytes || confirmedOffset === 0)
    return false;
  return ((await disk.stat(path))?.sizeBytes ?? 0) >= confirmedOffset;
}

/** Returns the answer for an upload whose content may already be stored, or null to receive it. */
async function checkDuplicates(
  services: StorageServices,
  destination: UploadDestination,
  { contentHash, sizeBytes }: UploadRequest,
  signal: AbortSignal,
): Promise<UploadAdmission | null> {
  if (destination.base) return null;
  if (contentHash) {
    const file = await findIntactDuplicate(services, destination, contentHash, signal);
    return file && { state: 'stored', file: toFileEntry(file) };
  }
  const numberedFiles = await listNumberedFiles(services.index, destination);
  return numberedFiles.some((file) => file.sizeBytes === sizeBytes)
    ? { state: 'hashRequired' }
    : null;
}

export async function admitUpload(
  services: StorageServices,
  registry: UploadRegistry,
  { peerPublicKey, grant, authorize, volume, signal }: AdmissionBatch,
  request: UploadRequest,
): Promise<UploadAdmission> {
  const { caller, spaceId } = grant;
  const { sizeBytes, modifiedAt, path, dedupeScope, mimeType, base, gallery } = request;
  checkDestination(grant, peerPublicKey, request);
  checkFileFits(sizeBytes, volume);
  const key = getUploadKey(peerPublicKey, request.uploadId);
  const destination = { spaceId, caller, path, dedupeScope, mimeType, base, gallery };
  const admission = { destination, authorize };
  const lastActiveAtMs = services.clock.now();

  const earlierUpload = registry.uploads.get(key);
  if (earlierUpload) {
    await stopAttempt(earlierUpload);
    if (
      (await canResume(services, earlierUpload, caller.userId, sizeBytes)) &&
      registry.uploads.has(key)
    ) {
      Object.assign(earlierUpload, { admission, lastActiveAtMs });
      return { state: 'ready', offset: earlierUpload.staged.confirmedOffset };
    }
    await registry.removeUpload(earlierUpload);
  }

  const duplicateResult = await checkDuplicates(services, destination, request, signal);
  if (duplicateResult) return duplicateResult;
  if (registry.uploads.has(key) || registry.uploads.size >= MAX_ADMITTED_UPLOAD_COUNT) {
    throw new TuckloftError('unavailable', 'The storage device is busy. Try again in a moment');
  }
  registry.uploads.set(key, {
    key,
    userId: caller.userId,
    reservation: services.quota.reserveBytes(caller.userId, sizeBytes, volume),
    staged: createStagedFile({ path: createStagingPath(), sizeBytes, modifiedAt }),
    lastActiveAtMs,
    admission,
    attempt: null,
  });
  return { state: 'ready', offset: 0 };
}
