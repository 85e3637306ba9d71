import type { NodeReport } from '@tuckloft/core/contract/models/node-status';
import { loadIdentity } from '@tuckloft/core/link/identity';
import { startLinkServer } from '@tuckloft/core/link/link-server';
import type { NodeConnection, NodeHandlers } from '@tuckloft/core/link/node-connection';
import { deriveNodeId } from '@tuckloft/core/rules/node-id';
import type { StoreApi } from 'zustand/vanilla';
import { loadAccessStore } from './access/access-store';
import { authorizePeer, closeLinksOnRevocation } from './access/peer-links';
import { createFileStore } from './file-store';
import { connectToHandlers } from './handler-connection';
import { createControlHandlers } from './hub/control-handlers';
import { createHubSession, type HubSession, type HubSessionState } from './hub/hub-session';
import { createMediaFeature } from './media/media-feature';
import { createMirrorFeature } from './mirror/mirror-feature';
import { createRemoteFeature } from './remotes/remote-feature';
import type { ScannerState } from './scanner/scanner';
import { createScrubFeature } from './scrub/scrub-feature';
import { createSendFeature } from './sends/send-feature';
import { createStorageLifecycle } from './storage/storage-lifecycle';
import type { UploadPermits, VaultContext, VaultParts } from './vault-context';

export interface Vault {
  nodeId: string;
  context: VaultContext;
  /** The connection to the hub, and the pairing code while the node is unclaimed. */
  hubStatus: StoreApi<HubSessionState>;
  report: StoreApi<NodeReport>;
  scanStatus: StoreApi<ScannerState>;
  /** For an app in the node's own process. The gate checks `peerPublicKey` as it does on a link. */
  connectLocally(peerPublicKey: string): NodeConnection;
  /** Lets the running commit finish. Confirmed chunks of uploads are kept for the next start. */
  close(): Promise<void>;
}

/** Starts a storage node. It resolves once the disk is recovered, without waiting for the hub. */
export async function createVault(parts: VaultParts): Promise<Vault> {
  const identity = await loadIdentity(parts.stateStore);
  const accessStore = await loadAccessStore(parts);
  const fileStore = createFileStore(parts, accessStore.store, (): UploadPermits => sends.permits);
  const { services, catalog, reporter } = fileStore;
  const hubSession: HubSession = createHubSession({
    vault: parts,
    identity,
    services,
    accessStore,
    reporter,
    reconcileStorage: () => lifecycle.reconcile(),
    getHandlers: () =>
      createControlHandlers({
        services,
        catalog,
        hubSession,
        sessionHandlers: linkServer.sessionHandlers,
      }),
  });
  const context: VaultContext = {
    ...parts,
    identity,
    access: accessStore.store,
    gate: services.gate,
    database: services.database,
    catalog,
    getSpaceDirectories: services.storage.getSpace,
    uploads: fileStore.uploads,
    callHub: hubSession.callHub,
  };

  const media = createMediaFeature(context);
  const sends = createSendFeature(context);
  const remotes = createRemoteFeature(context);
  const mirror = await createMirrorFeature(context, fileStore);
  const scrub = createScrubFeature(mirror.services, fileStore);
  const handlers: NodeHandlers = {
    ...fileStore.handlers,
    ...media.handlers,
    ...sends.handlers,
    ...remotes.handlers,
    ...mirror.handlers,
    ...scrub.handlers,
  };
  const lifecycle = createStorageLifecycle(services, [
    ...fileStore.features,
    media,
    sends,
    mirror,
    scrub,
  ]);

  const linkServer = await startLinkServer({
    ...parts,
    identity,
    handlers,
    authorizePeer: (publicKey) => authorizePeer(services, sends.permits, publicKey),
  });
  closeLinksOnRevocation(services, sends.permits, linkServer);

  async function close(): Promise<void> {
    await linkServer.close();
    await hubSession.stop();
    remotes.close();
    await reporter.stop();
    await lifecycle.stop();
    mirror.closeConnections();
  }

  try {
    await lifecycle.start();
    await reporter.start();
  } catch (error) {
    await close();
    throw error;
  }
  hubSession.start();
  return {
    nodeId: deriveNodeId(identity.publicKey),
    context,
    hubStatus: hubSession.store,
    report: reporter.store,
    scanStatus: fileStore.scanner.store,
    connectLocally: (peerPublicKey) => connectToHandlers(() => handlers, peerPublicKey),
    close,
  };
}
