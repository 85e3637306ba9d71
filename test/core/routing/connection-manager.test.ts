import { PassThrough } from 'node:stream';
import { TuckloftError, type ErrorCode } from '@tuckloft/core/contract/errors';
import type { Route } from '@tuckloft/core/contract/hub/session-routes';
import { HEARTBEAT_TICK_MS } from '@tuckloft/core/link/heartbeat';
import { generateIdentity } from '@tuckloft/core/link/identity';
import type { SessionBroker } from '@tuckloft/core/routing/session-broker';
import { HOUR_MS } from '@tuckloft/core/rules/durations';
import { createMemorySecureStore } from '@tuckloft/dev/stand-ins/memory-secure-store';
import { createSwitchableNetwork } from '@tuckloft/dev/stand-ins/switchable-network';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { createCleanupStack } from '../../support/cleanup-stack';
import {
  connectToLinkServer,
  createDirectBroker,
  createFixedBroker,
  createLoopbackNetwork,
  listWebSocketRoutes,
  startLinkPair,
  startTappedLinkPair,
  startTestLinkServer,
} from '../../support/network/link-pair';
import {
  countBytes,
  echoHandlers,
  openDuplexStream,
  sendEcho,
} from '../../support/network/link-traffic';
import { createTestClock, type TestClock } from '../../support/test-clock';
import { sleep } from '@tuckloft/core/ports/clock';

const WEBRTC_ROUTE: Route = { kind: 'webrtc', stunUrl: null };
const cleanup = createCleanupStack();
afterEach(() => cleanup.runAll());

function createFailingBroker(code: ErrorCode): SessionBroker {
  const rejectCall = () => Promise.reject(new TuckloftError(code));
  return { openSession: rejectCall, sendOffer: rejectCall };
}

async function runHeartbeatTicks(clock: TestClock, tickCount: number): Promise<void> {
  for (let index = 0; index < tickCount; index++) {
    const tick = sleep(clock, HEARTBEAT_TICK_MS);
    clock.advanceTime(HEARTBEAT_TICK_MS);
    await tick;
  }
}

/** A node, and the secure store of a device that has connected to it once. */
async function startKnownNode() {
  const secureStore = createMemorySecureStore();
  const { server, manager } = await startLinkPair(cleanup, echoHandlers, {
    client: { secureStore },
  });
  await manager.connect(server.nodeId);
  manager.close();
  return { server, secureStore };
}

describe('dialing', () => {
  it('opens one link for concurrent requests', async () => {
    const authorizePeer = vi.fn();
    const { connection } = await startLinkPair(cleanup, echoHandlers, {
      server: { authorizePeer },
    });

    await Promise.all(['a', 'b', 'c'].map((text) => sendEcho(connection, text)));

    expect(authorizePeer).toHaveBeenCalledOnce();
  });

  it('uses the remembered address while the hub is unreachable', async () => {
    const { server, secureStore } = await startKnownNode();
    const broker = createFailingBroker('hub_unreachable');

    const { connection } = await connectToLinkServer(cleanup, server, { secureStore, broker });

    expect(String(await sendEcho(connection, 'hello'))).toBe('hello');
  });

  it('does not wait for a hub that never answers when the remembered address works', async () => {
    const { server, secureStore } = await startKnownNode();
    const broker = {
      ...createDirectBroker(server),
      openSession: () => new Promise<never>(() => {}),
    };

    const { manager } = await connectToLinkServer(cleanup, server, { secureStore, broker });

    expect(await manager.connect(server.nodeId)).toBe('direct');
  });

  it("fails with the hub's reason when no route works", async () => {
    const { connection, getStatus } = await startLinkPair(cleanup, echoHandlers, {
      client: { broker: createFailingBroker('node_offline') },
    });

    await expect(sendEcho(connection, 'hello')).rejects.toMatchObject({ code: 'node_offline' });
    expect(getStatus()).toMatchObject({ phase: 'disconnected', error: { code: 'node_offline' } });
  });

  it("passes over another device at one of the node's addresses", async () => {
    const otherServer = await startTestLinkServer(cleanup, {});
    const server = await startTestLinkServer(cleanup, echoHandlers);
    const routes = [...listWebSocketRoutes(otherServer), WEBRTC_ROUTE];
    const broker = createFixedBroker(
      server.publicKey,
      routes,
      createDirectBroker(server).sendOffer,
    );
    const { connection, getStatus } = await connectToLinkServer(cleanup, server, { broker });

    expect(String(await sendEcho(connection, 'hello'))).toBe('hello');
    await expect
      .poll(() => getStatus()?.attempts)
      .toMatchObject([
        { kind: 'websocket', outcome: 'keyMismatch' },
        { kind: 'webrtc', outcome: 'connected' },
      ]);
  });

  it('records a route that the platform does not allow', async () => {
    const network = createLoopbackNetwork();
    network.openWebSocketPipe = () => {
      throw new Error('mixed content');
    };
    const { connection, getStatus } = await startLinkPair(cleanup, {}, { client: { network } });

    await expect(sendEcho(connection, 'hello')).rejects.toMatchObject({ code: 'connection_lost' });
    expect(getStatus()?.attempts).toMatchObject([{ kind: 'websocket', outcome: 'blocked' }]);
  });

  it('starts again only once on a flapping network', async () => {
    const networkMonitor = createSwitchableNetwork();
    const openSession = vi.fn(() => new Promise<never>(() => {}));
    const { manager, server } = await startLinkPair(
      cleanup,
      {},
      {
        client: { networkMonitor, broker: { openSession, sendOffer: vi.fn() } },
      },
    );
    void Promise.allSettled([manager.connect(server.nodeId)]);

    for (const kind of ['cellular', 'wifi', 'cellular'] as const)
      networkMonitor.switchNetwork(kind);
    await new Promise(setImmediate);

    expect(openSession).toHaveBeenCalledTimes(2);
  });

  it('happens again after a link is lost', async () => {
    const { connection, server, getStatus } = await startLinkPair(cleanup, echoHandlers);
    await sendEcho(connection, 'first');

    for (const key of server.listPeerKeys()) {
      server.closePeerLinks(key, new TuckloftError('connection_lost'));
    }
    await expect.poll(() => getStatus()?.phase).toBe('disconnected');

    expect(String(await sendEcho(connection, 'second'))).toBe('second');
  });
});

describe("a node's key", () => {
  it('cannot be replaced by the hub after the first link', async () => {
    const { server, secureStore } = await startKnownNode();
    await server.close();
    const wrongKeyServer = await startTestLinkServer(cleanup, echoHandlers);
    const broker = createDirectBroker(wrongKeyServer);

    const { connection } = await connectToLinkServer(cleanup, server, { secureStore, broker });

    await expect(sendEcho(connection, 'secret')).rejects.toMatchObject({ code: 'key_mismatch' });
    expect(wrongKeyServer.listPeerKeys()).toEqual([]);
  });

  it("is taken from the QR code ahead of the hub's answer", async () => {
    const { manager, server } = await startLinkPair(cleanup, echoHandlers);

    await manager.pinKey(server.nodeId, (await generateIdentity()).publicKey);

    await expect(manager.connect(server.nodeId)).rejects.toMatchObject({ code: 'key_mismatch' });
  });
});

describe('a half-open link', () => {
  async function startHalfOpenRequest() {
    const clock = createTestClock();
    const networkMonitor = createSwitchableNetwork();
    const pair = await startTappedLinkPair(cleanup, echoHandlers, { clock, networkMonitor });
    const { body } = await openDuplexStream(pair.connection, { body: new PassThrough() });
    pair.proxy.transformChunk = () => null;
    return { ...pair, clock, networkMonitor, body };
  }

  it('is closed within 10 seconds', async () => {
    const { clock, body, getStatus } = await startHalfOpenRequest();

    await runHeartbeatTicks(clock, 5);

    expect(getStatus()?.phase).toBe('disconnected');
    await expect(countBytes(body)).rejects.toMatchObject({ code: 'connection_lost' });
  });

  it('is closed within 4 seconds of a change of network', async () => {
    const { clock, networkMonitor, getStatus } = await startHalfOpenRequest();

    networkMonitor.switchNetwork('cellular');
    await runHeartbeatTicks(clock, 2);

    expect(getStatus()?.phase).toBe('disconnected');
  });
});

it('keeps a working link through a long suspension of the process', async () => {
  const clock = createTestClock();
  const { connection } = await startLinkPair(cleanup, echoHandlers, { client: { clock } });
  const input = new PassThrough();
  const { body } = await openDuplexStream(connection, { body: input });

  clock.advanceTime(8 * HOUR_MS);
  await runHeartbeatTicks(clock, 1);
  input.end('awake');

  expect(await countBytes(body)).toBe('awake'.length);
});

describe('a better route that appears after a change of network', () => {
  async function startRequestThenImproveRoute() {
    const server = await startTestLinkServer(cleanup, echoHandlers);
    const routes = [WEBRTC_ROUTE];
    const broker = createFixedBroker(
      server.publicKey,
      routes,
      createDirectBroker(server).sendOffer,
    );
    const networkMonitor = createSwitchableNetwork('cellular');
    const pair = await connectToLinkServer(cleanup, server, { broker, networkMonitor });
    const input = new PassThrough();
    const stream = await openDuplexStream(pair.connection, { body: input });

    routes.push(...listWebSocketRoutes(server));
    networkMonitor.switchNetwork('wifi');
    await expect.poll(() => pair.getStatus()?.routeKind).toBe('websocket');
    return { input, stream };
  }

  it('is announced to the requests on the old route', async () => {
    const { stream } = await startRequestThenImproveRoute();

    expect(stream.hasBetterRoute()).toBe(true);
  });

  it('lets the requests on the old route finish', async () => {
    const { input, stream } = await startRequestThenImproveRoute();

    input.end('last chunk');

    expect(await countBytes(stream.body)).toBe('last chunk'.length);
  });
});
