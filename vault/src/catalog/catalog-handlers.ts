import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { catalogRoutes } from '@tuckloft/core/contract/node/catalog-routes';
import { listDescendants } from '@tuckloft/core/file-index/file-queries';
import type { NodeHandlers } from '@tuckloft/core/link/node-connection';
import type { ByteStream } from '@tuckloft/core/streams/byte-stream';
import type { Caller } from '../access/gate';
import { requireVersion } from '../history/versions';
import { getVersionPath } from '../storage/layout';
import type { StorageServices } from '../storage-services';
import type { Catalog } from './catalog';
import {
  checkContent,
  createMissingContentError,
  readVerifiedContent,
  refreshFile,
} from './content';
import { lookUpHashes } from './hash-lookup';
import { toFileEntry, type StoredFile } from './stored-file';

async function authorizeContent(
  { gate }: StorageServices,
  caller: Caller,
  fileId: string,
): Promise<StoredFile> {
  const file = await gate.authorizeFile(caller, fileId, 'read');
  if (file.isFolder) throw new TuckloftError('invalid_request', 'That is a folder, not a file');
  return file;
}

/** Hashes the bytes that are on the disk now. */
export async function getFileHash(
  services: StorageServices,
  caller: Caller,
  fileId: string,
  signal?: AbortSignal,
): Promise<{ contentHash: string }> {
  const check = await checkContent(
    services,
    await authorizeContent(services, caller, fileId),
    signal,
  );
  if ('diskHash' in check) return { contentHash: check.diskHash };
  throw check.state === 'missing'
    ? createMissingContentError()
    : new TuckloftError('file_unreadable');
}

export function createCatalogHandlers(
  services: StorageServices,
  catalog: Catalog,
): NodeHandlers<keyof typeof catalogRoutes> {
  const { gate, index, storage, disk, database } = services;

  async function locateContent(caller: Caller, fileId: string, version: number | undefined) {
    let liveFile = await authorizeContent(services, caller, fileId);
    if (version === undefined || version >= liveFile.version)
      liveFile = await refreshFile(services, liveFile);
    if (version !== undefined && version !== liveFile.version) {
      const file = await requireVersion(services, liveFile, version);
      return { file, diskPath: getVersionPath(storage.getSpace(file.spaceId), file) };
    }
    // A read error may have passed, so a file that is marked as damaged is checked again.
    if (
      liveFile.damagedHash !== null &&
      (await checkContent(services, liveFile)).state !== 'intact'
    ) {
      throw new TuckloftError('file_damaged');
    }
    return {
      file: { ...liveFile, damagedHash: null },
      diskPath: await index.getDiskPath(liveFile),
    };
  }

  async function* authorizeEachBlock(
    content: ByteStream,
    caller: Caller,
    spaceId: string,
  ): ByteStream {
    for await (const block of content) {
      gate.authorizeSpace(caller, spaceId, 'read');
      yield block;
    }
  }

  return {
    async 'GET /spaces/:id/files'({ input, peerPublicKey }) {
      gate.authorizeSpace(gate.identifyPeer(peerPublicKey), input.id, 'read');
      return { output: await catalog.listFiles(input.id, input) };
    },
    async 'GET /spaces/:id/tree'({ input, peerPublicKey }) {
      gate.authorizeSpace(gate.identifyPeer(peerPublicKey), input.id, 'read');
      return { output: await listDescendants(database, input.id, input) };
    },
    async 'GET /spaces/:id/entry'({ input, peerPublicKey }) {
      gate.authorizeSpace(gate.identifyPeer(peerPublicKey), input.id, 'read');
      const file = await index.findFileByPath(input.id, input.path);
      return { output: { file: file && toFileEntry(file) } };
    },
    async 'POST /operations'({ input, peerPublicKey }) {
      const file = await catalog.runOperation(
        gate.identifyPeer(peerPublicKey),
        input.operationId,
        input.operation,
      );
      return { output: { file: toFileEntry(file) } };
    },
    async 'GET /files/:id/content'({ input, peerPublicKey }) {
      const caller = gate.identifyPeer(peerPublicKey);
      const { file, diskPath } = await locateContent(caller, input.id, input.version);
      const content = readVerifiedContent(services, file, diskPath, input);
      return {
        output: { file: toFileEntry(file) },
        body: authorizeEachBlock(content, caller, file.spaceId),
      };
    },
    async 'GET /files/:id/hash'({ input, peerPublicKey, signal }) {
      return {
        output: await getFileHash(services, gate.identifyPeer(peerPublicKey), input.id, signal),
      };
    },
    async 'POST /spaces/:id/hashes'({ input, peerPublicKey, signal }) {
      gate.authorizeSpace(gate.identifyPeer(peerPublicKey), input.id, 'read');
      const query = { spaceId: input.id, check: input.check, signal };
      const results = await lookUpHashes(services, query, input.contentHashes);
      return { output: { results, isDurable: disk.isDurable } };
    },
  };
}
