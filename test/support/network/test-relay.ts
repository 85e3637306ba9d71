import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { RELAY_SOCKET_PATH } from '@tuckloft/core/contract/hub/session-routes';
import { routeUpgrades } from '@tuckloft/hub/http/socket-upgrades';
import { createRelay } from '@tuckloft/hub/relay/relay';
import type { RelayAccounts } from '@tuckloft/hub/relay/relay-meter';
import { Registry } from 'prom-client';
import { WebSocket } from 'ws';
import type { CleanupStack } from '../cleanup-stack';
import { createTestClock } from '../test-clock';
import { createTestLogger } from '../test-logger';

/** One account's rate and usage, which a test reads and changes. */
export function createMemoryRelayAccounts(bytesPerSecond: number | null) {
  const account = { bytesPerSecond, usedBytes: 0 };
  const accounts: RelayAccounts = {
    getBytesPerSecond: async () => account.bytesPerSecond,
    addUsage: async (_userId, byteCount) => (account.usedBytes += byteCount),
  };
  return { account, accounts };
}

export async function openTestSocket(cleanup: CleanupStack, url: string): Promise<WebSocket> {
  const socket = new WebSocket(url);
  await once(socket, 'open');
  cleanup.add(() => socket.terminate());
  return socket;
}

/** The relay alone on a loopback port, without the rest of the hub. */
export async function startTestRelay(cleanup: CleanupStack, bytesPerSecond: number | null = null) {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  cleanup.add(() => server.close());
  const clock = createTestClock();
  const metrics = new Registry();
  const { account, accounts } = createMemoryRelayAccounts(bytesPerSecond);
  const relay = createRelay({
    instanceUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    logger: createTestLogger('relay').logger,
    accounts,
    clock,
    metrics,
  });
  cleanup.add(() => relay.close());
  routeUpgrades(server, { [RELAY_SOCKET_PATH]: relay.handleUpgrade });

  return {
    relay,
    clock,
    account,
    async joinPair(userId = 'user') {
      const { callerUrl, nodeUrl } = await relay.reservePair(userId);
      const caller = await openTestSocket(cleanup, callerUrl);
      return { caller, node: await openTestSocket(cleanup, nodeUrl) };
    },
    /** The bytes that the relay has read from its sockets. */
    async getReadBytes() {
      const metric = await metrics.getSingleMetric('tuckloft_relay_bytes_total')?.get();
      return metric?.values[0]?.value ?? 0;
    },
  };
}
