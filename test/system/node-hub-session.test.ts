import { randomBytes } from 'node:crypto';
import { cp, mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { ACCESS_LEASE_MS, CODE_LIFETIME_MS } from '@tuckloft/core/rules/limits';
import { parsePairingLink } from '@tuckloft/core/rules/pairing-link';
import { collectBytes } from '@tuckloft/core/streams/byte-stream';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import { pairTestAgent, startTestAgent } from '../support/system/agent-fixture';
import { createCleanupStack } from '../support/cleanup-stack';
import { startTestDevice, type TestDevice } from '../support/system/client-fixture';
import { startTestHub, type TestHub } from '../support/system/hub-fixture';
import { createSpaceClient, hashContent } from '../support/vault/space-client';
import { startTestSystem } from '../support/system/system-fixture';
import { createTemporaryDirectory } from '../support/temporary-directory';
import { waitForState } from '../support/wait-for-state';

const fileCleanup = createCleanupStack();
const cleanup = createCleanupStack();
let hub: TestHub;

beforeAll(async () => {
  hub = await startTestHub(fileCleanup);
});
afterEach(cleanup.runAll);
afterAll(fileCleanup.runAll);

function openSpace(device: TestDevice, nodeId: string, spaceId: string) {
  return createSpaceClient(device.account.connections.getConnection(nodeId), spaceId);
}

async function listHubPaths(device: TestDevice, spaceId: string): Promise<string[]> {
  const { files } = await device.account.hub.call('GET /spaces/:id/files', {
    id: spaceId,
    recursive: true,
  });
  return files.map(({ path }) => path).sort();
}

async function startSystem(targetHub = hub) {
  const system = await startTestSystem(cleanup, targetHub);
  const { device, node, sharedSpaceId } = system;
  return {
    ...system,
    shared: openSpace(device, node.id, sharedSpaceId),
    listPublishedPaths: () => listHubPaths(device, sharedSpaceId),
    getHubNode: async () => (await device.account.hub.call('GET /nodes', {})).nodes[0],
  };
}

describe('pairing', () => {
  it('puts the hub, the code and the key of the node in the QR text', async () => {
    const agent = await startTestAgent(cleanup, { hubUrl: hub.url });
    const code = await agent.getPairingCode();
    const { hubStatus, context } = agent.getVault();

    expect(parsePairingLink(hubStatus.getState().pairing?.link ?? '')).toEqual({
      hubUrl: hub.url,
      code,
      publicKey: context.identity.publicKey,
    });
  });

  it('shows a new code before the old one expires', async () => {
    const agent = await startTestAgent(cleanup, { hubUrl: hub.url });
    const firstCode = await agent.getPairingCode();

    agent.clock.advanceTime(CODE_LIFETIME_MS - 1000);

    await expect.poll(agent.getPairingCode).not.toBe(firstCode);
  });

  it('gives everything back to the same owner after a removal', async () => {
    const { agent, device, node, shared } = await startSystem();
    await shared.uploadFile('/kept.txt', 'kept');
    await device.account.hub.call('DELETE /nodes/:id', { id: node.id });

    const { sharedSpaceId } = await pairTestAgent(agent, device.account.hub);

    await expect.poll(() => listHubPaths(device, sharedSpaceId)).toEqual(['/kept.txt']);
  });

  it("sets the earlier owner's files aside for a new owner", async () => {
    const { agent, device, node, shared } = await startSystem();
    await shared.uploadFile('/earlier.txt', 'earlier');
    await device.account.hub.call('DELETE /nodes/:id', { id: node.id });
    const newOwner = await startTestDevice(cleanup, hub);

    const { sharedSpaceId } = await pairTestAgent(agent, newOwner.account.hub);

    expect(await openSpace(newOwner, node.id, sharedSpaceId).listPaths()).toEqual([]);
    const archiveDirectory = join(agent.storageDirectory, 'Set aside');
    const [ownerName = ''] = await readdir(archiveDirectory);
    expect(await readFile(join(archiveDirectory, ownerName, 'Shared/earlier.txt'), 'utf8')).toBe(
      'earlier',
    );
  });

  it("keeps file ids when the disk moves to a new computer and the hub's database is lost", async () => {
    const { agent, device, node, privateSpaceId } = await startSystem();
    const file = await openSpace(device, node.id, privateSpaceId).uploadFile(
      '/diary.txt',
      'dear diary',
    );
    await agent.stop();
    const newHub = await startTestHub(cleanup);

    const moved = await startTestSystem(cleanup, newHub, {
      agent: { storageDirectory: agent.storageDirectory },
      device: { email: device.email },
    });

    expect(
      await openSpace(moved.device, moved.node.id, moved.privateSpaceId).readText(file.id),
    ).toBe('dear diary');
    await expect
      .poll(() => listHubPaths(moved.device, moved.privateSpaceId))
      .toEqual(['/diary.txt']);
  });
});

describe('publishing', () => {
  it('lists an upload on the hub, and reports its bytes', async () => {
    const { shared, listPublishedPaths, getHubNode } = await startSystem();

    await shared.uploadFile('/Notes/a.txt', 'hello');

    await expect.poll(listPublishedPaths).toEqual(['/Notes', '/Notes/a.txt']);
    await expect.poll(getHubNode).toMatchObject({ usedBytes: 5, status: 'online' });
  });

  it('publishes a file whose time is in the year 0', async () => {
    const { shared, listPublishedPaths } = await startSystem();

    await shared.uploadFile('/a.txt', 'text', { modifiedAt: '0000-01-01T00:00:00Z' });

    await expect.poll(listPublishedPaths).toEqual(['/a.txt']);
  });

  it('publishes an operation from the hub before answering it', async () => {
    const { device, shared, listPublishedPaths } = await startSystem();

    await device.account.hub.call('POST /spaces/:id/folders', {
      id: shared.spaceId,
      path: '/Trips',
    });

    expect(await listPublishedPaths()).toEqual(['/Trips']);
  });

  it("answers the hub's hash request from the disk", async () => {
    const { device, shared, sharedDirectory, listPublishedPaths } = await startSystem();
    const file = await shared.uploadFile('/a.txt', 'before');
    await expect.poll(listPublishedPaths).toEqual(['/a.txt']);

    await writeFile(join(sharedDirectory, 'a.txt'), 'after');

    expect(await device.account.hub.call('GET /files/:id/hash', { id: file.id })).toEqual({
      contentHash: hashContent('after'),
    });
  });

  it('republishes its whole listing after it is rolled back to a snapshot', async () => {
    const { agent, shared, listPublishedPaths } = await startSystem();
    const snapshotDirectory = join(await createTemporaryDirectory(cleanup), 'snapshot');
    await shared.uploadFile('/old.txt', 'old');
    await agent.stop();
    await cp(agent.storageDirectory, snapshotDirectory, {
      recursive: true,
      preserveTimestamps: true,
    });
    await agent.start();
    await shared.uploadFile('/new.txt', 'new');
    await expect.poll(listPublishedPaths).toEqual(['/new.txt', '/old.txt']);

    await agent.stop();
    await rm(agent.storageDirectory, { recursive: true });
    await rename(snapshotDirectory, agent.storageDirectory);
    await agent.start();

    await expect.poll(listPublishedPaths).toEqual(['/old.txt']);
    expect(await shared.lookUpContent('new')).toBe('missing');
  });

  it('reports a missing disk and keeps the listing on the hub', async () => {
    const { agent, shared, listPublishedPaths, getHubNode } = await startSystem();
    await shared.uploadFile('/a.txt', 'a');
    await expect.poll(listPublishedPaths).toEqual(['/a.txt']);

    await rename(
      agent.storageDirectory,
      join(await createTemporaryDirectory(cleanup), 'unplugged'),
    );
    await mkdir(agent.storageDirectory);

    await expect.poll(getHubNode).toMatchObject({ health: { disk: 'missing' } });
    expect(await listPublishedPaths()).toEqual(['/a.txt']);
    expect(await readdir(agent.storageDirectory)).toEqual([]);
  });
});

describe('members', () => {
  it('ends a download when its member is revoked', async () => {
    const { device, node, shared, addMember } = await startSystem();
    const file = await shared.uploadFile('/large.bin', randomBytes(40_000_000));
    const { connection } = openSpace(await addMember('read'), node.id, shared.spaceId);
    const { body } = await connection.openStream('GET /files/:id/content', { id: file.id });
    const { grants } = await device.account.hub.call('GET /nodes/:id/grants', { id: node.id });

    await device.account.hub.call('DELETE /grants/:id', { id: grants[0]?.id ?? '' });

    await expect(collectBytes(body, Infinity)).rejects.toMatchObject({ code: 'access_removed' });
  });
});

describe('without the hub', () => {
  async function startPartitionedSystem() {
    const system = await startSystem();
    const memberSpace = openSpace(
      await system.addMember('readwrite'),
      system.node.id,
      system.sharedSpaceId,
    );
    await Promise.all([system.shared.listPaths(), memberSpace.listPaths()]);
    await hub.stop();
    await waitForState(system.agent.getVault().hubStatus, ({ isConnected }) => !isConnected);
    system.agent.clock.advanceTime(ACCESS_LEASE_MS);
    return { ...system, memberSpace };
  }

  it('stops serving members when their lease ends', async () => {
    const { memberSpace } = await startPartitionedSystem();
    cleanup.add(hub.start);

    await expect(memberSpace.listPaths()).rejects.toMatchObject({ code: 'node_offline' });
  });

  it("takes the owner's uploads, and publishes them when the hub returns", async () => {
    const { shared, listPublishedPaths } = await startPartitionedSystem();

    await shared.uploadFile('/offline.txt', 'made offline');
    await hub.start();

    await expect.poll(listPublishedPaths).toEqual(['/offline.txt']);
  });
});
