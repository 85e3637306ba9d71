import { randomUUID } from 'node:crypto';
import { createNodeNetwork } from '@tuckloft/agent/network/node-network';
import { createPipeListener } from '@tuckloft/agent/network/pipe-listener';
import type { Route } from '@tuckloft/core/contract/hub/session-routes';
import { generateIdentity } from '@tuckloft/core/link/identity';
import { startLinkServer, type LinkServerParts } from '@tuckloft/core/link/link-server';
import type { NodeHandlers } from '@tuckloft/core/link/node-connection';
import {
  createConnectionManager,
  type ConnectionManagerParts,
} from '@tuckloft/core/routing/connection-manager';
import type { SessionBroker } from '@tuckloft/core/routing/session-broker';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import { createMemorySecureStore } from '@tuckloft/dev/stand-ins/memory-secure-store';
import { createSwitchableNetwork } from '@tuckloft/dev/stand-ins/switchable-network';
import type { CleanupStack } from '../cleanup-stack';
import { startTapProxy } from './tap-proxy';
import { createTestClock } from '../test-clock';
import { createTestLogger } from '../test-logger';

const LOOPBACK_OPTIONS = { hubUrl: 'http://127.0.0.1', port: 0 };

export function createLoopbackNetwork() {
  return createNodeNetwork(LOOPBACK_OPTIONS);
}

/** A link server on loopback that has only the handlers that a test needs. */
export async function startTestLinkServer(
  cleanup: CleanupStack,
  handlers: Partial<NodeHandlers>,
  overrides: Partial<LinkServerParts> = {},
) {
  const identity = overrides.identity ?? (await generateIdentity());
  const { logger, lines: logLines } = createTestLogger('link-server');
  const server = await startLinkServer({
    identity,
    network: createLoopbackNetwork(),
    startListener: createPipeListener(LOOPBACK_OPTIONS),
    handlers: handlers as NodeHandlers,
    authorizePeer() {},
    clock: createTestClock(),
    logger,
    ...overrides,
  });
  cleanup.add(() => server.close());
  return { ...server, nodeId: randomUUID(), publicKey: identity.publicKey, logLines };
}
export type TestLinkServer = Awaited<ReturnType<typeof startTestLinkServer>>;

function toLoopbackRoute(port: number): Route {
  return { kind: 'websocket', url: `ws://127.0.0.1:${port}/link` };
}

/** Brokers `routes` without a hub. It has no relay. */
export function createFixedBroker(
  publicKey: string,
  routes: Route[],
  sendOffer: SessionBroker['sendOffer'] = () => Promise.reject(new TuckloftError('unsupported')),
): SessionBroker {
  return {
    async openSession({ nodeId, sessionId }) {
      if (sessionId) throw new TuckloftError('connection_lost');
      return { sessionId: randomUUID(), nodeId, publicKey, mode: 'direct', routes, relayInMs: 0 };
    },
    sendOffer,
  };
}

export function listWebSocketRoutes(server: TestLinkServer): Route[] {
  return server.listDirectUrls().map((url) => ({ kind: 'websocket', url }));
}

export function createDirectBroker(
  server: TestLinkServer,
  kind: 'websocket' | 'webrtc' = 'websocket',
): SessionBroker {
  return createFixedBroker(
    server.publicKey,
    kind === 'webrtc' ? [{ kind, stunUrl: null }] : listWebSocketRoutes(server),
    ({ offerSdp }) => server.sessionHandlers.answerOffer({ offerSdp, stunUrl: null }),
  );
}

export async function createTestConnectionManager(
  cleanup: CleanupStack,
  parts: Pick<ConnectionManagerParts, 'broker'> & Partial<ConnectionManagerParts>,
) {
  const manager = createConnectionManager({
    identity: await generateIdentity(),
    network: createLoopbackNetwork(),
    secureStore: createMemorySecureStore(),
    networkMonitor: createSwitchableNetwork(),
    clock: createTestClock(),
    logger: createTestLogger('link-client').logger,
    ...parts,
  });
  cleanup.add(() => manager.close());
  return manager;
}

/** A link server and a connection to it, over real sockets on loopback. */
export async function startLinkPair(
  cleanup: CleanupStack,
  handlers: Partial<NodeHandlers>,
  options: {
    kind?: 'websocket' | 'webrtc';
    server?: Partial<LinkServerParts>;
    client?: Partial<ConnectionManagerParts>;
  } = {},
) {
  const server = await startTestLinkServer(cleanup, handlers, options.server);
  const broker = createDirectBroker(server, options.kind);
  return connectToLinkServer(cleanup, server, { broker, ...options.client });
}

/** A link pair whose WebSocket passes through a proxy. */
export async function startTappedLinkPair(
  cleanup: CleanupStack,
  handlers: Partial<NodeHandlers>,
  clientParts: Partial<ConnectionManagerParts> = {},
) {
  const server = await startTestLinkServer(cleanup, handlers);
  const [url = ''] = server.listDirectUrls();
  const proxy = await startTapProxy(cleanup, Number(new URL(url).port));
  const broker = createFixedBroker(server.publicKey, [toLoopbackRoute(proxy.port)]);
  return { proxy, ...(await connectToLinkServer(cleanup, server, { broker, ...clientParts })) };
}

export async function connectToLinkServer(
  cleanup: CleanupStack,
  server: TestLinkServer,
  parts: Partial<ConnectionManagerParts> = {},
) {
  const manager = await createTestConnectionManager(cleanup, {
    broker: createDirectBroker(server),
    ...parts,
  });
  return {
    server,
    manager,
    connection: manager.getConnection(server.nodeId),
    getStatus: () => manager.store.getState().statuses[server.nodeId],
  };
}
