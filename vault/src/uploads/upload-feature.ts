import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { UploadAdmission, uploadRoutes } from '@tuckloft/core/contract/node/upload-routes';
import { normalizePath, ROOT_PATH } from '@tuckloft/core/rules/paths';
import type { Caller } from '../access/gate';
import { authorizePeer } from '../access/peer-links';
import type { StoredFile } from '../catalog/stored-file';
import { toFileFailure } from '../file-failure';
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
import { createUnknownUploadError } from './receive-upload';
import { stageContent } from './staged-file';
import { createUploadReceiver } from './upload-receiver';
import { createUploadRegistry, getUploadKey, stopAttempt } from './upload-registry';
import { withStagingPath } from './with-staging-path';

export type UploadFeature = StorageFeature<keyof typeof uploadRoutes> & VaultContext['uploads'];

export function createUploadFeature(
  services: StorageServices,
  getPermits: () => UploadPermits,
): UploadFeature {
  const { gate, disk, storage, logger } = services;
  const registry = createUploadRegistry(services);
  const receiver = createUploadReceiver(services, registry);
  let storingCount = 0;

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
    storingCount++;
    return withStagingPath(services, caller, sizeBytes, async (path) => {
      const stagedContent = await stageContent(services, { path, sizeBytes, modifiedAt }, content, {
        signal,
      });
      return (await commitUpload(services, destination, stagedContent)).file;
    }).finally(() => storingCount--);
  }

  return {
    start: registry.start,
    stop: registry.stop,
    isActive: () => storingCount > 0 || receiver.isActive(),
    storeFile,
    handlers: {
      async 'POST /spaces/:id/uploads'({ input, peerPublicKey, signal }) {
        const authorize = () => authorizeSender(peerPublicKey, input.id, input.permit);
        const grant = await authorize();
        await storage.requireMarker();
        const batch = { peerPublicKey, grant, authorize, volume: await disk.getVolume(), signal };
        const results: UploadAdmission[] = [];
        for (const request of input.uploads) {
          results.push(
            await admitUpload(services, registry, batch, request).catch((error: unknown) =>
              toFileFailure(error, logger),
            ),
          );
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
        return { output: null, body: receiver.receiveStream(upload, request) };
      },
      async 'PUT /uploads'(request) {
        await authorizePeer(services, getPermits(), request.peerPublicKey);
        storage.requireOpen();
        return { output: null, body: receiver.receiveBatch(request) };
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
