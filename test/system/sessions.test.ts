import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createNodeNetwork } from '@tuckloft/agent/network/node-network';
import { RELAY_FALLBACK_MS } from '@tuckloft/core/rules/limits';
import { createRelaySwitch } from '@tuckloft/dev/stand-ins/relay-switch';
import { describe, expect, it } from 'vitest';
import { openBackupPhone } from '../support/system/backup-fixture';
import { enqueueText, uploadText, waitForTransfer } from '../support/system/device-actions';
import { EXPIRED_SESSION_ID } from '../support/network/relay-shortcut';
import { pairScriptedNode } from '../support/system/scripted-node';
import { startTestSystem } from '../support/system/system-fixture';
import { setUpSystemSuite } from '../support/system/system-suite';

const { hub, cleanup } = await setUpSystemSuite();

describe('a session', () => {
  it("starts with the node's key and direct routes", async () => {
    const { device, node } = await startTestSystem(cleanup, hub);

    const session = await device.account.hub.call('POST /transfers/session', { nodeId: node.id });

    expect(session).toMatchObject({
      mode: 'direct',
      publicKey: node.publicKey,
      routes: [{ kind: 'websocket' }],
    });
  });

  it('gives the relay route after 8 seconds', async () => {
    const { device, node } = await startTestSystem(cleanup, hub);
    const openSession = (sessionId?: string) =>
      device.account.hub.call('POST /transfers/session', { nodeId: node.id, sessionId });
    const { sessionId } = await openSession();
    expect((await openSession(sessionId)).mode).toBe('direct');

    hub.clock.advanceTime(RELAY_FALLBACK_MS);

    expect(await openSession(sessionId)).toMatchObject({
      mode: 'relay',
      routes: [{ kind: 'relay' }],
    });
  });

  it('is refused to another account, as are its offers and its relay', async () => {
    const nodeId = (await startTestSystem(cleanup, hub)).node.id;
    const { client } = await hub.signIn();

    const results = await Promise.allSettled([
      client.call('POST /transfers/session', { nodeId }),
      client.call('POST /transfers/session', { nodeId, sessionId: EXPIRED_SESSION_ID }),
      client.call('POST /transfers/offer', { nodeId, offerSdp: 'v=0' }),
    ]);

    expect(results).toMatchObject(Array(3).fill({ reason: { code: 'not_found' } }));
  });

  it("is refused to another account's node, exactly as for a node that does not exist", async () => {
    const { node } = await startTestSystem(cleanup, hub);
    const { channel } = await pairScriptedNode(cleanup, hub.url, await hub.signIn());

    for (const nodeId of [node.id, randomUUID()]) {
      await expect(channel.call('openSession', { nodeId })).rejects.toMatchObject({
        code: 'not_found',
      });
    }
  });

  it('says that a stopped node is offline', async () => {
    const { device, agent, node } = await startTestSystem(cleanup, hub);

    await agent.stop();

    await expect(device.account.connections.connect(node.id)).rejects.toMatchObject({
      code: 'node_offline',
    });
  });

  it('refuses a malformed offer', async () => {
    const { device, node } = await startTestSystem(cleanup, hub);

    await expect(
      device.account.hub.call('POST /transfers/offer', {
        nodeId: node.id,
        offerSdp: 'v=0 nonsense',
      }),
    ).rejects.toThrow('The offer is not valid');
  });

  it('joins two nodes through the relay when they have no direct route', async () => {
    const { network, setRelayForced } = createRelaySwitch(createNodeNetwork({ hubUrl: hub.url }));
    const source = await startTestSystem(cleanup, hub, { agent: { network } });
    const target = await source.addNode();
    const file = await uploadText(source.device, source.privateSpaceId, '/notes.txt', 'sent');
    setRelayForced(true);

    const destination = { spaceId: target.privateSpaceId, parentPath: '/' };
    const [transferId = ''] = await source.device.account.transfers.enqueueSends(
      [file],
      destination,
    );

    expect(await waitForTransfer(source.device, transferId)).toMatchObject({ state: 'done' });
    expect(await readFile(join(target.privateDirectory, 'notes.txt'), 'utf8')).toBe('sent');
  });
});

describe("with the hub unreachable, the owner's restarted app", () => {
  async function startWithoutHub() {
    const system = await startTestSystem(cleanup, hub);
    const file = await uploadText(system.device, system.privateSpaceId, '/notes.txt', 'stored');
    await hub.stop();
    cleanup.add(() => hub.start());
    await system.device.restart();
    return { ...system, file };
  }

  it('uploads', async () => {
    const { device, privateSpaceId, privateDirectory } = await startWithoutHub();

    await waitForTransfer(device, await enqueueText(device, privateSpaceId, '/new.txt', 'new'));

    expect(await readFile(join(privateDirectory, 'new.txt'), 'utf8')).toBe('new');
  });

  it('downloads', async () => {
    const { device, file } = await startWithoutHub();

    const [transferId = ''] = await device.account.transfers.enqueueDownloads([file]);

    const { localUri } = await waitForTransfer(device, transferId);
    expect(await readFile(localUri, 'utf8')).toBe('stored');
  });

  it('backs up photos', async () => {
    const { device, privateSpaceId } = await startWithoutHub();
    const phone = await openBackupPhone(device, privateSpaceId);
    phone.addPhotos(3);

    await phone.backup.backUpNow();

    await expect.poll(() => phone.listItems('verified')).toHaveLength(3);
  });
});
