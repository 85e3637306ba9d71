import type { mirrorRoutes } from '@tuckloft/core/contract/node/mirror-routes';
import type { StoreApi } from 'zustand/vanilla';
import type { NodeReporter } from '../hub/node-report';
import { createPeerConnections } from '../hub/peer-connections';
import type { ScannerState } from '../scanner/scanner';
import type { StorageServices } from '../storage-services';
import type { StorageFeature, VaultContext } from '../vault-context';
import { createCopyFeature } from './copy/copy-feature';
import type { MirrorServices } from './mirror-peers';
import { serveContent } from './peer-content';
import { loadMirrorStatus } from './source/mirror-status';
import { createSourceFeature } from './source/source-feature';

export interface MirrorFeature extends StorageFeature<keyof typeof mirrorRoutes> {
  services: MirrorServices;
  closeConnections(): void;
}

interface MirrorParts {
  services: StorageServices;
  reporter: NodeReporter;
  scanner: { store: StoreApi<ScannerState> };
}

/** Both roles of a node: the source of its own second copy, and the mirror of other nodes. */
export async function createMirrorFeature(
  context: VaultContext,
  parts: MirrorParts,
): Promise<MirrorFeature> {
  const statusStore = await loadMirrorStatus(parts.services, parts.reporter);
  const connections = createPeerConnections(context);
  const services: MirrorServices = {
    ...parts.services,
    activeFetchPaths: new Set(),
    async getPeerConnection({ nodeId, publicKey }) {
      if (connections.store.getState().statuses[nodeId]?.phase !== 'connected') {
        await connections.pinKey(nodeId, publicKey);
      }
      return connections.getConnection(nodeId);
    },
  };
  const copies = createCopyFeature(services);
  const source = createSourceFeature(services, {
    scanner: parts.scanner.store,
    networkMonitor: context.networkMonitor,
    statusStore,
  });

  return {
    services,
    closeConnections: connections.close,
    async start() {
      await source.start();
      await copies.start();
    },
    async stop() {
      await Promise.all([source.stop(), copies.stop()]);
    },
    handlers: {
      ...source.handlers,
      ...copies.handlers,
      'GET /mirror/content': (request) => serveContent(services, request),
    },
  };
}
