import { once } from 'node:events';
import { join } from 'node:path';
import { hashLocalFile } from '@tuckloft/agent/cli/local/file-source';
import { CHUNK_BYTES } from '@tuckloft/core/rules/limits';
import { findFreePort } from '@tuckloft/dev/server/free-port';
import { RATE_LIMITS } from '@tuckloft/hub/rate-limits/rate-limiter';
import { describe, expect, it } from 'vitest';
import { setUpCleanupStacks } from '../support/cleanup-hooks';
import { createCleanupStack } from '../support/cleanup-stack';
import { enqueueRandomFile, getTransfer, waitForTransfer } from '../support/system/device-actions';
import { createTestHubClient, generateEmail, signInToHub } from '../support/system/hub-fixture';
import { buildTestPrograms, startBuiltHub } from '../support/programs/program-fixture';
import { startServerProcess } from '../support/remote-servers/server-process';
import { connectScriptedNode, pairScriptedNode } from '../support/system/scripted-node';
import { startTestSystem } from '../support/system/system-fixture';
import { createTransferGate } from '../support/system/transfer-gate';

const { cleanup, fileCleanup } = setUpCleanupStacks();
const programs = await buildTestPrograms(fileCleanup);

/** Starts Redis and two processes of the built hub on one database. */
async function startCluster() {
  const port = await findFreePort();
  const redisCleanup = createCleanupStack();
  cleanup.add(redisCleanup.runAll);
  const startRedis = () =>
    startServerProcess(redisCleanup, {
      program: 'redis-server',
      arguments: ['--bind', '127.0.0.1', '--port', String(port), '--save', ''],
      port,
    });
  await startRedis();

  const environment = { REDIS_URL: `redis://127.0.0.1:${port}`, RELAY_FREE_BYTES_PER_SECOND: '0' };
  const first = await startBuiltHub(cleanup, programs, environment);
  const second = await startBuiltHub(cleanup, programs, {
    ...environment,
    DATABASE_URL: first.databaseUrl,
  });
  return { first, second, startRedis, stopRedis: redisCleanup.runAll };
}

/** The owner's app uses the first instance, and the node the second. */
async function startSplitHousehold() {
  const cluster = await startCluster();
  const owner = await signInToHub(cluster.first);
  const node = await pairScriptedNode(cleanup, cluster.second.url, owner);
  const readStatus = async () => (await owner.client.call('GET /nodes', {})).nodes[0]?.status;
  return { ...cluster, owner, node, readStatus };
}

describe('two hub instances', () => {
  it("finishes a relayed upload when the phone's instance is killed", async () => {
    const { first, second } = await startCluster();
    const gate = createTransferGate();
    let upstreamUrl = first.url;
    const { device, privateSpaceId, privateDirectory } = await startTestSystem(cleanup, first, {
      agent: { hubUrl: second.url },
      device: {
        overrideParts: (parts) => ({
          ...gate.overrideParts(parts),
          // Stands in for the load balancer.
          fetch: (url, init) => parts.fetch(url.replace(first.url, upstreamUrl), init),
        }),
      },
    });
    device.setRelayForced(true);
    gate.stallAt(CHUNK_BYTES + 1_000_000);
    const { transferId, localPath } = await enqueueRandomFile(
      cleanup,
      device,
      privateSpaceId,
      3 * CHUNK_BYTES,
    );
    await expect
      .poll(() => getTransfer(device, transferId), { timeout: 60_000 })
      .toMatchObject({ mode: 'relay', doneBytes: CHUNK_BYTES });

    await first.process.stop('SIGKILL');
    upstreamUrl = second.url;
    gate.release();

    expect(await waitForTransfer(device, transferId)).toMatchObject({
      state: 'done',
      mode: 'relay',
    });
    expect(await hashLocalFile(join(privateDirectory, 'video.bin'))).toBe(
      await hashLocalFile(localPath),
    );
  });

  it('wakes a long poll for a change on the other instance', async () => {
    const { owner, node } = await startSplitHousehold();
    const { seq, nodesVersion } = await owner.client.call('GET /sync', {});
    const page = owner.client.call('GET /sync', { after: seq, nodesVersion, wait: 25 });
    await owner.client.call('GET /nodes', {});
    node.socket.terminate();
    expect(await page).toMatchObject({ nodesChanged: true });
  });

  it('shows a node offline when its instance is killed', async () => {
    const { second, readStatus } = await startSplitHousehold();
    expect(await readStatus()).toBe('online');
    await second.process.stop('SIGKILL');
    await expect.poll(readStatus).toBe('offline');
  });

  it('closes the stale socket of a node that moves to the other instance', async () => {
    const { first, node, readStatus } = await startSplitHousehold();
    await Promise.all([
      once(node.socket, 'close'),
      connectScriptedNode(cleanup, first.url, { identity: node.identity }),
    ]);
    expect(await readStatus()).toBe('online');
  });

  it('reaches a node again after Redis restarts', async () => {
    const { owner, node, readStatus, stopRedis, startRedis } = await startSplitHousehold();
    await stopRedis();
    await expect(readStatus()).rejects.toMatchObject({ code: 'unavailable' });
    await startRedis();
    await expect
      .poll(async () => {
        await owner.client.call('PATCH /nodes/:id', { id: node.nodeId, name: 'Study' });
        return node.accessList?.nodeName;
      })
      .toBe('Study');
  });

  it('shares its rate limits', async () => {
    const { first, second } = await startCluster();
    const email = generateEmail();
    const requestCode = (hubUrl: string) =>
      createTestHubClient(hubUrl).call('POST /auth/code', { email });
    for (let count = 0; count < RATE_LIMITS.unusedCodesPerEmail.points; count++)
      await requestCode(first.url);
    await expect(requestCode(second.url)).rejects.toMatchObject({ code: 'rate_limited' });
  });

  it('exits cleanly on SIGTERM with a node connected', async () => {
    const { second } = await startSplitHousehold();
    expect(await second.process.stop()).toMatchObject({ exitCode: 0, stderr: '' });
  });
});
