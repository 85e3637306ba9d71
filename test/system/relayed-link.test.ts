import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { hashLocalFile } from '@tuckloft/agent/cli/local/file-source';
import { HEARTBEAT_TICK_MS } from '@tuckloft/core/link/heartbeat';
import { CHUNK_BYTES } from '@tuckloft/core/rules/limits';
import { sleep } from '@tuckloft/core/ports/clock';
import pg from 'pg';
import { describe, expect, it } from 'vitest';
import type { TestDeviceOptions } from '../support/system/client-fixture';
import {
  enqueueRandomFile,
  getTransfer,
  uploadText,
  waitForTransfer,
} from '../support/system/device-actions';
import { skipRelayDelay } from '../support/network/relay-shortcut';
import { PROXY_IDLE_TIMEOUT_MS, startReverseProxy } from '../support/network/reverse-proxy';
import { createSpaceClient } from '../support/vault/space-client';
import { startTestSystem } from '../support/system/system-fixture';
import { setUpSystemSuite } from '../support/system/system-suite';
import { flipLastByte, startTapProxy } from '../support/network/tap-proxy';
import { createTestClock } from '../support/test-clock';
import { createTransferGate } from '../support/system/transfer-gate';

const MARKER = 'private-marker';
const CONTENT = `${MARKER} `.repeat(10_000);
const { hub, cleanup } = await setUpSystemSuite();

async function startRelayedSystem(
  relayUrl: string,
  overrideParts: TestDeviceOptions['overrideParts'] = skipRelayDelay,
) {
  await hub.restart({ INSTANCE_URL: relayUrl, RELAY_FREE_BYTES_PER_SECOND: '0' });
  const system = await startTestSystem(cleanup, hub, { device: { overrideParts } });
  system.device.setRelayForced(true);
  const connection = system.device.account.getSpaceConnection(system.privateSpaceId);
  return { ...system, space: createSpaceClient(connection, system.privateSpaceId) };
}

async function startTappedSystem() {
  const proxy = await startTapProxy(cleanup, Number(new URL(hub.url).port));
  return { proxy, ...(await startRelayedSystem(`http://127.0.0.1:${proxy.port}`)) };
}

async function dumpDatabase(): Promise<string> {
  const client = new pg.Client({ connectionString: hub.databaseUrl });
  await client.connect();
  cleanup.add(() => client.end());
  return JSON.stringify(
    (await client.query("SELECT schema_to_xml('public', true, false, '')")).rows,
  );
}

describe('a relayed link', () => {
  it("keeps a file's content out of the relay's traffic, the hub's log and its database", async () => {
    const { proxy, device, privateSpaceId, space } = await startTappedSystem();
    let traffic = '';
    proxy.transformChunk = (chunk) => {
      traffic += chunk.toString('latin1');
      return chunk;
    };

    const file = await uploadText(device, privateSpaceId, '/diary.txt', CONTENT);
    expect(await space.readText(file.id)).toBe(CONTENT);

    const databaseText = await dumpDatabase();
    expect(traffic.length).toBeGreaterThan(4 * CONTENT.length);
    expect(databaseText).toContain('diary.txt');
    expect([traffic, databaseText, ...hub.logLines].join().includes(MARKER)).toBe(false);
  });

  it('ends with a clear error when the relay alters a byte', async () => {
    const { proxy, space } = await startTappedSystem();
    const file = await space.uploadFile('/diary.txt', CONTENT);

    proxy.transformChunk = (chunk, direction) =>
      direction === 'fromTarget' && chunk.length > 1000 ? flipLastByte(chunk) : chunk;

    await expect(space.readText(file.id)).rejects.toThrow('data was altered on the way');
  });

  it("counts toward its account's month", async () => {
    const { device, node, space } = await startRelayedSystem(hub.url);
    await space.uploadFile('/diary.txt', CONTENT);

    device.account.connections.disconnect(node.id);

    await expect
      .poll(
        async () =>
          (await device.account.hub.call('GET /account/plan', {})).relayBytesThisMonth /
          CONTENT.length,
      )
      .toBeCloseTo(1, 1);
  });

  it('resumes an upload after the hub restarts', async () => {
    const gate = createTransferGate();
    const { device, privateSpaceId, privateDirectory } = await startRelayedSystem(
      hub.url,
      (parts) => ({
        ...gate.overrideParts(parts),
        ...skipRelayDelay(parts),
      }),
    );
    gate.stallAt(CHUNK_BYTES + 1_000_000);
    const { transferId, localPath } = await enqueueRandomFile(
      cleanup,
      device,
      privateSpaceId,
      2 * CHUNK_BYTES,
    );
    await expect.poll(() => getTransfer(device, transferId).doneBytes).toBe(CHUNK_BYTES);

    await hub.restart({ RELAY_FREE_BYTES_PER_SECOND: '0' });
    gate.release();

    expect(await waitForTransfer(device, transferId)).toMatchObject({
      state: 'done',
      mode: 'relay',
    });
    expect(await hashLocalFile(join(privateDirectory, 'video.bin'))).toBe(
      await hashLocalFile(localPath),
    );
  });
});

describe('behind a reverse proxy, the relay', () => {
  async function startProxiedSystem() {
    const proxyClock = createTestClock();
    const proxy = await startReverseProxy(cleanup, hub.url, proxyClock);
    const system = await startRelayedSystem(proxy.url, ({ fetch }) =>
      skipRelayDelay({ fetch: (url, init) => fetch(url.replace(hub.url, proxy.url), init) }),
    );
    return { ...system, proxy, proxyClock };
  }

  it('carries an upload that exceeds the body limit', async () => {
    const { device, privateSpaceId } = await startProxiedSystem();

    const { transferId } = await enqueueRandomFile(cleanup, device, privateSpaceId, 5_000_000);

    expect(await waitForTransfer(device, transferId)).toMatchObject({
      state: 'done',
      mode: 'relay',
    });
  });

  it('keeps an idle link open past the idle limit', async () => {
    const { device, node, proxy, proxyClock } = await startProxiedSystem();
    await device.account.connections.connect(node.id);

    for (let elapsedMs = 0; elapsedMs < 3 * PROXY_IDLE_TIMEOUT_MS; elapsedMs += HEARTBEAT_TICK_MS) {
      for (const clock of [device.clock, proxyClock]) clock.advanceTime(HEARTBEAT_TICK_MS);
      await sleep(device.clock, 0);
      // Every party runs in this process, so a ping needs a fixed number of event loop turns.
      for (let tickIndex = 0; tickIndex < 30; tickIndex++) await setImmediate();
    }

    expect(proxy.upgradedSockets.map(({ destroyed }) => destroyed)).toEqual([false, false]);
  });
});
