// Runs in a page of the hub's HTTPS origin, on the browser build's own adapters.
import { createBrowserNetwork } from '@tuckloft/browser/src/network/browser-network';
import { createLocalHashing } from '@tuckloft/browser/src/hashing/local-hashing';
import { createBrowserNetworkMonitor } from '@tuckloft/browser/src/network/network-monitor';
import { createHubClient } from '@tuckloft/core/hub-client/hub-client';
import { parseIdentity } from '@tuckloft/core/link/identity';
import { systemClock as clock } from '@tuckloft/core/ports/clock';
import { createConnectionManager } from '@tuckloft/core/routing/connection-manager';
import { createHttpBroker } from '@tuckloft/core/routing/session-broker';
import { hashStream, streamBytes } from '@tuckloft/core/streams/byte-stream';
import { createUploader } from '@tuckloft/core/transfers/uploader';
import { createMemorySecureStore } from '@tuckloft/dev/stand-ins/memory-secure-store';

interface RoundTripOptions {
  serializedIdentity: string;
  accessToken: string;
  nodeId: string;
  spaceId: string;
}

declare global {
  interface Window {
    runRoundTrip: typeof runRoundTrip;
  }
}

const CONTENT = Uint8Array.from({ length: 3_000_000 }, (_, index) => index % 251);

/** Uploads a file and downloads it again. */
async function runRoundTrip({
  serializedIdentity,
  accessToken,
  nodeId,
  spaceId,
}: RoundTripOptions) {
  const manager = createConnectionManager({
    identity: parseIdentity(serializedIdentity),
    network: await createBrowserNetwork(),
    broker: createHttpBroker(createHubClient({ hubUrl: origin, accessToken, fetch, clock })),
    secureStore: createMemorySecureStore(),
    networkMonitor: createBrowserNetworkMonitor(),
    clock,
    logger: console,
  });
  const connection = manager.getConnection(nodeId);
  const uploader = createUploader({
    getConnection: () => connection,
    createHasher: createLocalHashing(),
    logger: console,
  });
  const source = {
    stat: async () => ({ sizeBytes: CONTENT.length, modifiedAtMs: 0 }),
    read: (offset: number) => streamBytes(CONTENT.subarray(offset)),
  };

  const { file } = await uploader.uploadFile({
    spaceId,
    path: '/page.bin',
    source,
    resumeKey: 'page',
  });
  const { body } = await connection.openStream('GET /files/:id/content', { id: file.id });
  const { contentHash } = await hashStream(body, createLocalHashing());

  return {
    isIntact: contentHash === file.contentHash,
    ...manager.store.getState().statuses[nodeId],
  };
}

window.runRoundTrip = runRoundTrip;
