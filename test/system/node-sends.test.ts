import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createNodeDisk } from '@tuckloft/agent/disk/node-disk';
import { createNodeNetwork } from '@tuckloft/agent/network/node-network';
import { runConcurrently } from '@tuckloft/core/async/run-concurrently';
import { fromErrorBody } from '@tuckloft/core/contract/errors';
import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import { generateIdentity } from '@tuckloft/core/link/identity';
import { createConnectionManager } from '@tuckloft/core/routing/connection-manager';
import { createHttpBroker } from '@tuckloft/core/routing/session-broker';
import { PROBE_INTERVAL_MS } from '@tuckloft/core/transfers/queue/outage-tracker';
import { UPLOAD_WINDOW_SIZE } from '@tuckloft/core/transfers/upload';
import { createMemorySecureStore } from '@tuckloft/dev/stand-ins/memory-secure-store';
import { createRelaySwitch } from '@tuckloft/dev/stand-ins/relay-switch';
import { PERMIT_LIFETIME_MS } from '@tuckloft/vault/sends/permits';
import { describe, expect, it } from 'vitest';
import type { TestDevice } from '../support/system/client-fixture';
import {
  enqueueText,
  getTransfer,
  uploadText,
  waitForTransfer,
} from '../support/system/device-actions';
import { flipFirstByte } from '../support/vault/disk-tree';
import { createSpaceClient } from '../support/vault/space-client';
import { startTestSystem, type TestSystem } from '../support/system/system-fixture';
import { setUpSystemSuite } from '../support/system/system-suite';

const { hub, cleanup } = await setUpSystemSuite();

async function enqueueSend(device: TestDevice, file: FileEntry, spaceId: string): Promise<string> {
  const [transferId = ''] = await device.account.transfers.enqueueSends([file], {
    spaceId,
    parentPath: '/Inbox',
  });
  return transferId;
}

/** Submits a send that the source node cannot deliver until the target is started again. */
async function startWaitingSend() {
  const network = createNodeNetwork({ hubUrl: hub.url });
  const { network: switchedNetwork, setRelayForced } = createRelaySwitch(network);
  const source = await startTestSystem(cleanup, hub, { agent: { network: switchedNetwork } });
  const target = await source.addNode();
  const { device } = source;
  const file = await uploadText(device, source.privateSpaceId, '/notes.txt', 'sent');
  setRelayForced(true);
  const transferId = await enqueueSend(device, file, target.privateSpaceId);
  await expect.poll(() => getTransfer(device, transferId).state).toBe('running');
  // The relay would connect after 8 seconds, so from here on a stopped target holds the send.
  await target.agent.stop();
  setRelayForced(false);
  return {
    source,
    target,
    device,
    transferId,
    copyPath: join(target.privateDirectory, 'Inbox/notes.txt'),
  };
}

async function fetchNodeStatus({ device, privateSpaceId }: TestSystem, sendId: string) {
  const connection = device.account.getSpaceConnection(privateSpaceId);
  return (await connection.call('POST /sends/status', { sendIds: [sendId] })).statuses[0];
}

describe('a send', () => {
  it('copies a folder with its empty subfolders, and shows in the queue', async () => {
    const source = await startTestSystem(cleanup, hub);
    const target = await source.addNode();
    const { device, privateSpaceId: spaceId } = source;
    const { parentId } = await uploadText(device, spaceId, '/Trips/plan.txt', 'by train');
    const operation = { type: 'createFolder', spaceId, path: '/Trips/Empty' } as const;
    await device.account.transfers.runFileAction({ spaceId, name: 'Empty', operation });

    const transferId = await enqueueSend(
      device,
      await device.account.files.getFile(parentId ?? ''),
      target.sharedSpaceId,
    );

    expect(await waitForTransfer(device, transferId)).toMatchObject({
      direction: 'nodeToNode',
      state: 'done',
      mode: 'direct',
      sourceNodeId: source.node.id,
      targetNodeId: target.node.id,
      doneBytes: 'by train'.length,
    });
    expect(await readdir(join(target.sharedDirectory, 'Inbox/Trips'))).toEqual([
      'Empty',
      'plan.txt',
    ]);
    expect(await readFile(join(target.sharedDirectory, 'Inbox/Trips/plan.txt'), 'utf8')).toBe(
      'by train',
    );
  });

  it('copies the rest of a large folder, and names the file that is damaged', async () => {
    const source = await startTestSystem(cleanup, hub);
    const target = await source.addNode();
    const { device, privateSpaceId: spaceId } = source;
    const space = createSpaceClient(device.account.getSpaceConnection(spaceId), spaceId);
    await space.uploadFile('/Trips/a.txt', 'damaged');
    await flipFirstByte(createNodeDisk(source.privateDirectory), '/Trips/a.txt');
    await runConcurrently(Array(UPLOAD_WINDOW_SIZE).keys(), 128, async (index) => {
      await space.uploadFile(`/Trips/b${index}.txt`, 'intact');
    });

    const transferId = await enqueueSend(
      device,
      await space.getFile('/Trips'),
      target.sharedSpaceId,
    );

    expect(await waitForTransfer(device, transferId)).toMatchObject({
      state: 'failed',
      error: 'a.txt: The file is damaged on the storage device',
    });
    expect(await readdir(join(target.sharedDirectory, 'Inbox/Trips'))).toHaveLength(
      UPLOAD_WINDOW_SIZE,
    );
  });

  it('finishes with the phone off, after both nodes have restarted', async () => {
    const { source, target, device, transferId, copyPath } = await startWaitingSend();

    await device.stop();
    await source.agent.stop();
    await target.agent.start();
    await source.agent.start();

    await expect.poll(() => readFile(copyPath, 'utf8')).toBe('sent');
    await device.start();
    expect(await waitForTransfer(device, transferId)).toMatchObject({ state: 'done' });
  });

  it('is paused on the source node until it is resumed', async () => {
    const { source, target, device, transferId, copyPath } = await startWaitingSend();

    await device.account.transfers.pauseTransfers([transferId]);
    await target.agent.start();
    await source.agent.restart();
    expect(await fetchNodeStatus(source, transferId)).toMatchObject({ state: 'paused' });
    await device.account.transfers.resumeTransfers([transferId]);

    expect(await waitForTransfer(device, transferId)).toMatchObject({ state: 'done' });
    expect(existsSync(copyPath)).toBe(true);
  });

  it('is forgotten by the source node when cancelled', async () => {
    const { source, device, transferId } = await startWaitingSend();

    await device.account.transfers.cancelTransfers([transferId]);

    expect(await fetchNodeStatus(source, transferId)).toBeNull();
  });

  it('is not shown as cancelled when the source node cannot be told', async () => {
    const { device, transferId } = await startWaitingSend();
    device.switchNetwork('offline');

    await expect(device.account.transfers.cancelTransfers([transferId])).rejects.toThrow();

    expect(getTransfer(device, transferId)).toMatchObject({
      state: 'queued',
      waitReason: 'network',
    });
  });

  it('waits for an offline target without holding up uploads to the source', async () => {
    const { device, privateSpaceId, addNode } = await startTestSystem(cleanup, hub);
    const target = await addNode();
    await target.agent.stop();
    const transferId = await enqueueSend(
      device,
      await uploadText(device, privateSpaceId, '/a.txt'),
      target.privateSpaceId,
    );
    await expect.poll(() => getTransfer(device, transferId).waitReason).toBe('node');

    const uploadId = await enqueueText(device, privateSpaceId, '/b.txt');
    expect(getTransfer(device, uploadId).waitReason).toBeNull();

    await waitForTransfer(device, uploadId);
    await target.agent.start();
    device.clock.advanceTime(PROBE_INTERVAL_MS);
    expect(await waitForTransfer(device, transferId)).toMatchObject({ state: 'done' });
  });

  it("fails with the target's reason", async () => {
    const { device, privateSpaceId, addNode } = await startTestSystem(cleanup, hub);
    const target = await addNode();
    await device.account.hub.call('PATCH /nodes/:id', { id: target.node.id, quotaBytes: 1 });
    const file = await uploadText(device, privateSpaceId, '/notes.txt');

    const transferId = await enqueueSend(device, file, target.privateSpaceId);

    expect(await waitForTransfer(device, transferId)).toMatchObject({
      state: 'failed',
      error: 'Quota reached',
    });
  });
});

describe('a permit', () => {
  /** Has `issuer` permit a new key to write to `/Inbox` of the shared space, and connects with that key. */
  async function connectPermitHolder(
    { device, node, sharedSpaceId: id }: TestSystem,
    issuer = device,
  ) {
    const identity = await generateIdentity();
    const { permit } = await issuer.account
      .getSpaceConnection(id)
      .call('POST /spaces/:id/permits', {
        id,
        parentPath: '/Inbox',
        sourcePublicKey: identity.publicKey,
      });
    const connections = createConnectionManager({
      ...device.account,
      identity,
      network: createNodeNetwork({ hubUrl: hub.url }),
      broker: createHttpBroker(device.account.hub),
      secureStore: createMemorySecureStore(),
    });
    cleanup.add(connections.close);
    const connection = connections.getConnection(node.id);

    async function admitUpload(
      overrides: { id?: string; path?: string; permit?: string; dedupeScope?: 'space' } = {},
    ): Promise<void> {
      const { path = '/Inbox/a.txt', dedupeScope, ...input } = overrides;
      const uploads = [
        {
          uploadId: randomUUID(),
          path,
          dedupeScope,
          sizeBytes: 1,
          modifiedAt: new Date().toISOString(),
        },
      ];
      const { results } = await connection.call('POST /spaces/:id/uploads', {
        id,
        permit,
        uploads,
        ...input,
      });
      if (results[0]?.state === 'failed') throw fromErrorBody(results[0].error);
    }
    await admitUpload();
    return { connection, permit, admitUpload };
  }

  it('allows writing to its own folder of its own space only', async () => {
    const system = await startTestSystem(cleanup, hub);
    const { connection, permit, admitUpload } = await connectPermitHolder(system);
    const forbidden = { code: 'forbidden' };

    await expect(admitUpload({ path: '/Inbox2/a.txt' })).rejects.toMatchObject(forbidden);
    await expect(admitUpload({ id: system.privateSpaceId })).rejects.toMatchObject(forbidden);
    await expect(
      connection.call('POST /permits/folders', { permit, path: '/Other' }),
    ).rejects.toMatchObject(forbidden);
  });

  it('allows no search for equal content outside its folder', async () => {
    const { admitUpload } = await connectPermitHolder(await startTestSystem(cleanup, hub));

    await expect(admitUpload({ dedupeScope: 'space' })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  it('allows no reading', async () => {
    const system = await startTestSystem(cleanup, hub);
    const { connection } = await connectPermitHolder(system);

    const listing = connection.call('GET /spaces/:id/files', { id: system.sharedSpaceId });

    await expect(listing).rejects.toMatchObject({ status: 403 });
  });

  it('is useless to another key', async () => {
    const system = await startTestSystem(cleanup, hub);
    const { permit } = await connectPermitHolder(system);
    const { admitUpload } = await connectPermitHolder(system);

    await expect(admitUpload({ permit })).rejects.toMatchObject({ code: 'forbidden' });
  });

  it("ends with its user's write access", async () => {
    const system = await startTestSystem(cleanup, hub);
    const { admitUpload } = await connectPermitHolder(system, await system.addMember('readwrite'));
    const ownerHub = system.device.account.hub;
    const { grants } = await ownerHub.call('GET /nodes/:id/grants', { id: system.node.id });

    for (const { id } of grants) await ownerHub.call('PATCH /grants/:id', { id, access: 'read' });

    await expect(admitUpload()).rejects.toMatchObject({ code: 'read_only' });
  });

  it('expires', async () => {
    const system = await startTestSystem(cleanup, hub);
    const { admitUpload } = await connectPermitHolder(system);

    await system.agent.stop();
    system.agent.clock.advanceTime(PERMIT_LIFETIME_MS);
    await system.agent.start();

    await expect(admitUpload()).rejects.toMatchObject({ status: 403 });
  });
});
