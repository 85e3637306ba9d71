import type { catalogRoutes } from '@tuckloft/core/contract/node/catalog-routes';
import { listDescendants } from '@tuckloft/core/file-index/file-queries';
import type { NodeHandlers } from '@tuckloft/core/link/node-connection';
import type { StorageServices } from '../storage-services';
import type { Catalog } from './catalog';
import { createContentHandlers } from './content-handlers';
import { lookUpHashes } from './hash-lookup';
import { toFileEntry } from './stored-file';

export function createCatalogHandlers(
  services: StorageServices,
  catalog: Catalog,
): NodeHandlers<keyof typeof catalogRoutes> {
  const { gate, index, disk, database } = services;

  return {
    ...createContentHandlers(services),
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
    async 'POST /spaces/:id/hashes'({ input, peerPublicKey, signal }) {
      gate.authorizeSpace(gate.identifyPeer(peerPublicKey), input.id, 'read');
      const query = { spaceId: input.id, check: input.check, signal };
      const results = await lookUpHashes(services, query, input.contentHashes);
      return { output: { results, isDurable: disk.isDurable } };
    },
  };
}
