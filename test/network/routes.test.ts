import { existsSync } from 'node:fs';
import { readdir, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { CHUNK_BYTES, RELAY_FALLBACK_MS } from '@tuckloft/core/rules/limits';
import { afterAll, describe, expect, it as baseIt, vi } from 'vitest';
import { createCleanupStack } from '../support/cleanup-stack';
import { createTemporaryDirectory } from '../support/temporary-directory';
import { waitUntil } from '../support/wait-until';
import { runBrowserRoundTrip } from './support/browser';
import { startHousehold, type Household } from './support/household';
import { startInternet } from './support/internet';

const UDP_PACKETS = 'meta l4proto udp';
/** Sign-in, listings and signalling together stay far below this. */
const MAX_SIGNALLING_BYTES = 200_000;
/** Longer than a link takes to time out. */
const PARTITION_MS = 12_000;

const fileCleanup = createCleanupStack();
afterAll(fileCleanup.runAll);
const internet = await startInternet(fileCleanup);
vi.stubEnv('NODE_EXTRA_CA_CERTS', internet.certificatePath);
// These tests mostly wait for real timers, so they overlap.
vi.setConfig({ maxConcurrency: 3 });

const it = baseIt.extend<{ household: Household }>({
  async household({ onTestFinished }, use) {
    const cleanup = createCleanupStack();
    onTestFinished(cleanup.runAll);
    await use(await startHousehold(cleanup, internet));
  },
});

describe.concurrent('during an upload', () => {
  it('moves from the relay to a direct route that appears', async ({ household }) => {
    const office = await household.addSite();
    await office.blockTraffic(UDP_PACKETS);
    const commandLine = await household.signInCommandLine(await office.addHost());
    const upload = commandLine.uploadRandomFile(8 * CHUNK_BYTES);
    await waitUntil(async () => (await office.readCounter('to_hub')).bytes > 1_000_000);

    await office.unblockTraffic();
    await upload;

    const [relayed, direct] = [
      await office.readCounter('to_hub'),
      await office.readCounter('to_peers'),
    ];
    expect(direct.bytes).toBeGreaterThan(CHUNK_BYTES);
    expect(relayed.bytes).toBeGreaterThan(CHUNK_BYTES);
  });

  it('resumes after a partition', async ({ household }) => {
    const office = await household.addSite();
    const commandLine = await household.signInCommandLine(await office.addHost());
    const readSentBytes = async () => (await office.readCounter('to_peers')).bytes;
    await office.blockTraffic(`oifname wan quota over ${4 * CHUNK_BYTES} bytes`);
    const upload = commandLine.uploadRandomFile(5 * CHUNK_BYTES);
    await waitUntil(async () => (await readSentBytes()) > 3.9 * CHUNK_BYTES);
    await sleep(PARTITION_MS);
    const bytesBeforePartition = await readSentBytes();

    await office.unblockTraffic();
    await upload;

    const relayedBytes = (await office.readCounter('to_hub')).bytes;
    expect((await readSentBytes()) + relayedBytes - bytesBeforePartition).toBeLessThan(
      4 * CHUNK_BYTES,
    );
  });
});

describe.concurrent('from another network', () => {
  it.for([
    { obstacle: 'a symmetric NAT', natKind: 'symmetric', isUdpBlocked: false },
    { obstacle: 'blocked UDP', natKind: 'ordinary', isUdpBlocked: true },
  ] as const)(
    'waits once for the relay to send 500 files past $obstacle',
    async ({ natKind, isUdpBlocked }, { household }) => {
      const office = await household.addSite(natKind);
      if (isUdpBlocked) await office.blockTraffic(UDP_PACKETS);
      const commandLine = await household.signInCommandLine(await office.addHost());
      const directory = await createTemporaryDirectory(household.cleanup);
      for (let index = 0; index < 500; index++)
        await writeFile(join(directory, `${index}.txt`), `file ${index}`);
      const countNodeConnections = async () =>
        (await household.home.readCounter('hub_connections')).packets;
      const initialConnectionCount = await countNodeConnections();
      const startedAt = performance.now();

      await commandLine.start('put', directory, 'attic:private').waitForSuccess();

      expect(await readdir(join(household.privateDirectory, basename(directory)))).toHaveLength(
        500,
      );
      expect(performance.now() - startedAt).toBeGreaterThan(RELAY_FALLBACK_MS);
      expect((await countNodeConnections()) - initialConnectionCount).toBe(1);
    },
  );

  it('crosses two ordinary NATs with no content through the hub', async ({ household }) => {
    const office = await household.addSite();
    const commandLine = await household.signInCommandLine(await office.addHost());

    await commandLine.uploadRandomFile(10_000_000);

    expect((await office.readCounter('to_peers')).bytes).toBeGreaterThan(10_000_000);
    expect((await office.readCounter('to_hub')).bytes).toBeLessThan(MAX_SIGNALLING_BYTES);
  });

  it('sends from node to node across two NATs with no content through the hub', async ({
    household,
  }) => {
    const { home, privateSpaceId } = household;
    const target = await household.startNode(await (await household.addSite()).addHost(), 'cellar');
    const commandLine = await household.signInCommandLine(await home.addHost());
    await commandLine.uploadRandomFile(2_000_000);

    await commandLine.runAsUser('send-main.ts', privateSpaceId, target.privateSpaceId);
    await waitUntil(() => existsSync(join(target.privateDirectory, 'video.bin')));

    expect((await home.readCounter('to_peers')).bytes).toBeGreaterThan(2_000_000);
    expect((await home.readCounter('to_hub')).bytes).toBeLessThan(MAX_SIGNALLING_BYTES);
  });
});

describe.concurrent('on the same network', () => {
  it('connects directly in under a second', async ({ household }) => {
    const commandLine = await household.signInCommandLine(await household.home.addHost());

    const stdout = await commandLine.runAsUser('dial-main.ts', household.node.id);

    const { mode, durationMs } = JSON.parse(stdout) as { mode: string; durationMs: number };
    expect(mode).toBe('direct');
    expect(durationMs).toBeLessThan(1000);
  });

  it('connects over IPv6 when a firewall drops IPv4 and UDP', async ({ household }) => {
    await household.nodeHost.runScript(`
      nft add table inet firewall
      nft add chain inet firewall input '{ type filter hook input priority filter; }'
      nft add rule inet firewall input ${UDP_PACKETS} drop
      nft add rule inet firewall input meta nfproto ipv4 ct state new drop`);
    const commandLine = await household.signInCommandLine(await household.home.addHost());

    await commandLine.uploadRandomFile(2_000_000);

    expect((await household.home.readCounter('to_hub')).bytes).toBeLessThan(MAX_SIGNALLING_BYTES);
  });
});

describe.concurrent('a browser on an HTTPS page', () => {
  it('uses the relay behind a symmetric NAT', async ({ household }) => {
    const host = await (await household.addSite('symmetric')).addHost();

    expect(await runBrowserRoundTrip(household, host)).toMatchObject({
      isIntact: true,
      routeKind: 'relay',
    });
  });

  it('crosses two ordinary NATs with a data channel', async ({ household }) => {
    const host = await (await household.addSite()).addHost();

    expect(await runBrowserRoundTrip(household, host)).toMatchObject({
      isIntact: true,
      routeKind: 'webrtc',
    });
  });

  it('uses a data channel at home, where it may not open a plain WebSocket', async ({
    household,
  }) => {
    const result = await runBrowserRoundTrip(household, await household.home.addHost());

    expect(result).toMatchObject({ isIntact: true, routeKind: 'webrtc' });
    expect(result.attempts?.[0]).toMatchObject({ kind: 'websocket', outcome: 'blocked' });
  });
});
