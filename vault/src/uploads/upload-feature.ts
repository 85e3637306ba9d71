import { toErrorBody, TuckloftError, type ErrorBody } from '@tuckloft/core/contract/errors';
import type {
  UploadAdmission,
  UploadProgress,
  uploadRoutes,
} from '@tuckloft/core/contract/node/upload-routes';
import { subscribeToAbort } from '@tuckloft/core/async/cancellation';
import type { NodeRequest } from '@tuckloft/core/link/node-connection';
import { normalizePath, ROOT_PATH } from '@tuckloft/core/rules/paths';
import type { ByteStream } from '@tuckloft/core/streams/byte-stream';
import { encodeJsonLine } from '@tuckloft/core/streams/json-lines';
import { pushable } from 'it-pushable';
import type { Caller } from '../access/gate';
import { authorizePeer } from '../access/peer-links';
import type { StoredFile } from '../catalog/stored-file';
import type { StorageServices } from '../storage-services';
import type {
  NewFile,
  StorageFeature,
  UploadGrant,
  UploadPermits,
  VaultContext,
} from '../vault-context';
import { admitUpload, checkFileFits } from './admit-upload';
import { commitUpload } from './commit-upload';
import { createUnknownUploadError, receiveUpload } from './receive-upload';
import { stageContent } from './staged-file';
import { createUploadRegistry, getUploadKey, stopAttempt, type Upload } from './upload-registry';
import { withStagingPath } from './with-staging-path';

export type UploadFeature = StorageFeature<keyof typeof uploadRoutes> & VaultContext['uploads'];

export function createUploadFeature(
  services: StorageServices,
  getPermits: () => UploadPermits,
): UploadFeature {
  const { gate, disk, storage, clock, logger } = services;
  const registry = createUploadRegistry(services);
  let activeCount = 0;

  function toFailure(error: unknown): { state: 'failed'; error: ErrorBody } {
    const body = toErrorBody(error);
    if (body.code === 'internal' || body.code === 'disk_error')
      logger.error({ err: error }, 'upload failed');
    return { state: 'failed', error: body };
  }

  async function authorizeSender(
    peerPublicKey: string,
    spaceId: string,
    permit?: string,
  ): Promise<UploadGrant> {
    const grant = permit
      ? await getPermits().verifyPermit(permit, peerPublicKey)
      : { caller: gate.identifyPeer(peerPublicKey), spaceId, parentPath: ROOT_PATH };
    if (grant.spaceId !== spaceId) throw new TuckloftError('forbidden');
    gate.authorizeSpace(grant.caller, spaceId, 'readwrite');
    return grant;
  }

  /** The attempt runs by itself, so a sender that does not read the progress cannot stall it. */
  function startAttempt(
    upload: Upload,
    { input, body, signal }: NodeRequest<'PUT /uploads/:id'>,
  ): ByteStream {
    const progressLines = pushable();
    const reportProgress = (progress: UploadProgress) =>
      void progressLines.push(encodeJsonLine(progress));
    const controller = new AbortController();
    const unsubscribe = subscribeToAbort(signal, () => controller.abort());
    const attempt = { offset: input.offset, body, signal: controller.signal, reportProgress };
    activeCount++;
    const finished = receiveUpload(services, registry, upload, attempt)
      .catch((error: unknown) => reportProgress(toFailure(error)))
      .finally(() => {
        activeCount--;
        unsubscribe();
        upload.attempt = null;
        upload.lastActiveAtMs = clock.now();
        progressLines.end();
      });
    upload.attempt = { controller, finished };
    return progressLines;
  }

  async function storeFile(caller: Caller, newFile: NewFile): Promise<StoredFile> {
    const { spaceId, sizeBytes, modifiedAt, content, signal } = newFile;
    gate.authorizeSpace(caller, spaceId, 'readwrite');
    const destination = {
      ...newFile,
      caller,
      path: normalizePath(newFile.path),
      dedupeScope: 'path' as const,
    };
    checkFileFits(sizeBytes, await disk.getVolume());
    activeCount++;
    return withStagingPath(services, caller, sizeBytes, async (path) => {
      const stagedContent = await stageContent(services, { path, sizeBytes, modifiedAt }, content, {
        signal,
      });
      return (await commitUpload(services, destination, stagedContent)).file;
    }).finally(() => activeCount--);
  }

  return {
    start: registry.start,
    stop: registry.stop,
    isActive: () => activeCount > 0,
    storeFile,
    handlers: {
      async 'POST /spaces/:id/uploads'({ input, peerPublicKey, signal }) {
        const authorize = () => authorizeSender(peerPublicKey, input.id, input.permit);
        const grant = await authorize();
        await storage.requireMarker();
        const batch = { peerPublicKey, grant, authorize, volume: await disk.getVolume(), signal };
        const results: UploadAdmission[] = [];
        for (const request of input.uploads) {
          results.push(await admitUpload(services, registry, batch, request).catch(toFailure));
        }
        return { output: { results } };
      },
      async 'PUT /uploads/:id'(request) {
        const upload = registry.uploads.get(getUploadKey(request.peerPublicKey, request.input.id));
        if (!upload?.admission) {
          await authorizePeer(services, getPermits(), request.peerPublicKey);
          storage.requireOpen();
          throw createUnknownUploadError();
        }
        await upload.admission.authorize();
        // The earlier request may be on a dead link. No await may separate this check from the start.
        while (upload.attempt) await stopAttempt(upload);
        return { output: null, body: startAttempt(upload, request) };
      },
      async 'POST /uploads/cancel'({ input, peerPublicKey }) {
        await authorizePeer(services, getPermits(), peerPublicKey);
        for (const uploadId of input.uploadIds) {
          const upload = registry.uploads.get(getUploadKey(peerPublicKey, uploadId));
          if (!upload) continue;
          await stopAttempt(upload);
          await registry.removeUpload(upload);
        }
        return { output: null };
      },
    },
  };
}
