import { once } from 'node:events';
import { generateIdentity } from '@tuckloft/core/link/identity';
import { CODE_LIFETIME_MS } from '@tuckloft/core/rules/limits';
import { deriveNodeId } from '@tuckloft/core/rules/node-id';
import { RATE_LIMITS } from '@tuckloft/hub/rate-limits/rate-limiter';
import { describe, expect, it } from 'vitest';
import {
  buildNodeReport,
  claimScriptedNode,
  openControlSocket,
} from '../support/system/scripted-node';
import { listAllPaths, listNodes, listSpaceIds, publishFiles, setUpHubSuite } from './hub-suite';

const { hub, cleanup, connectNode, createHousehold } = await setUpHubSuite();

async function startPairing() {
  const node = await connectNode();
  const { code } = await node.channel.call('createPairingCode', {});
  const owner = await hub.signIn();
  return {
    node,
    code,
    owner,
    claimNode: (typedCode = code) => owner.client.call('POST /nodes/claim', { code: typedCode }),
  };
}

describe('node authentication', () => {
  it('derives the id of a node from its key', async () => {
    const { nodeId, identity } = await connectNode();
    expect(nodeId).toBe(deriveNodeId(identity.publicKey));
  });

  it("refuses a node that presents another node's key", async () => {
    const { publicKey } = await generateIdentity();
    await expect(connectNode({ registration: { publicKey } })).rejects.toMatchObject({
      code: 'unauthorized',
    });
  });

  it('refuses a signature that was made for another hub', async () => {
    await expect(
      connectNode({ registration: { hubOrigin: 'https://other.example.com' } }),
    ).rejects.toThrow(hub.url);
  });

  it.each([
    'http://localhost:4000',
    'http://[::1]:4000',
    'http://192.168.1.20:4000',
    'http://hub.local',
  ])('accepts a local node that knows the hub as %s', async (hubOrigin) => {
    await expect(connectNode({ registration: { hubOrigin } })).resolves.toHaveProperty('nodeId');
  });

  it('disconnects an unclaimed node that sends a large message', async () => {
    const { socket, channel } = await connectNode();
    socket.send('x'.repeat(2_000_000));
    await expect(channel.call('getChallenge', {})).rejects.toMatchObject({
      code: 'connection_lost',
    });
  });

  it('refuses other methods before authentication', async () => {
    const { channel } = await openControlSocket(cleanup, hub.url);
    await expect(channel.call('createPairingCode', {})).rejects.toMatchObject({
      code: 'unauthorized',
    });
  });
});

describe('claiming a node', () => {
  it('shows a code of eight characters without look-alikes', async () => {
    expect((await startPairing()).code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
  });

  it('lists the node online, with its capacity and two spaces', async () => {
    const { claimNode } = await startPairing();
    expect((await claimNode()).node).toMatchObject({
      status: 'online',
      capacityBytes: 1e12,
      role: 'owner',
      spaces: [{ kind: 'private' }, { kind: 'shared' }],
    });
  });

  it('accepts a code in lower case with a dash', async () => {
    const { node, code, claimNode } = await startPairing();
    expect((await claimNode(`${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase())).node.id).toBe(
      node.nodeId,
    );
  });

  it('refuses a code older than ten minutes, also after the node has renewed it', async () => {
    const { node, owner, claimNode } = await startPairing();
    hub.clock.advanceTime(CODE_LIFETIME_MS);
    await node.channel.call('createPairingCode', {});
    await expect(claimNode()).rejects.toThrow('Code expired');
    expect(await listNodes(owner)).toEqual([]);
  });

  it('gives the node to one of two people who claim it at once', async () => {
    const { code, claimNode } = await startPairing();
    const otherAccount = await hub.signIn();
    const results = await Promise.allSettled([
      claimNode(),
      otherAccount.client.call('POST /nodes/claim', { code }),
    ]);
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { message: 'Node already owned' } },
    ]);
  });

  it('explains an unknown code', async () => {
    const { claimNode } = await startPairing();
    await expect(claimNode('AAAAAAAA')).rejects.toThrow('That code was not recognised');
  });

  it('refuses even the right code after too many wrong ones', async () => {
    const { claimNode } = await startPairing();
    await Promise.allSettled(
      Array.from({ length: RATE_LIMITS.failedCodesPerUser.points }, () => claimNode('AAAAAAAA')),
    );
    await expect(claimNode()).rejects.toMatchObject({ code: 'rate_limited' });
  });

  it('does not accept the old code again after the node is removed', async () => {
    const { node, owner, claimNode } = await startPairing();
    await claimNode();
    await owner.client.call('DELETE /nodes/:id', { id: node.nodeId });
    await expect(claimNode()).rejects.toThrow('Code expired');
  });
});

describe('presence', () => {
  it('shows a node offline once its socket closes', async () => {
    const { owner, node } = await createHousehold();
    node.socket.terminate();
    await expect.poll(() => listNodes(owner)).toMatchObject([{ status: 'offline' }]);
  });

  it('replaces a stale socket when the node connects again', async () => {
    const { owner, node } = await createHousehold();
    await Promise.all([once(node.socket, 'close'), connectNode({ identity: node.identity })]);
    expect(await listNodes(owner)).toMatchObject([{ status: 'online' }]);
  });

  it('keeps the name that the owner gave when the node connects again', async () => {
    const { owner, node } = await createHousehold();
    await owner.client.call('PATCH /nodes/:id', { id: node.nodeId, name: 'Study' });
    expect((await connectNode({ identity: node.identity })).accessList?.nodeName).toBe('Study');
  });
});

describe('quota', () => {
  async function setQuota(quotaBytes: number | null) {
    const { owner, node } = await createHousehold();
    await node.channel.call(
      'reportStatus',
      buildNodeReport({ usedBytes: 5e9, capacityBytes: 8e12 }),
    );
    const result = await owner.client.call('PATCH /nodes/:id', { id: node.nodeId, quotaBytes });
    return [result.node.quotaBytes, node.accessList?.quotaBytes];
  }

  it.each([5e9, 8e12, null])('accepts %s and passes it to the node', async (quotaBytes) => {
    expect(await setQuota(quotaBytes)).toEqual([quotaBytes, quotaBytes]);
  });

  it('refuses less than the used bytes', async () => {
    await expect(setQuota(5e9 - 1)).rejects.toThrow('less than the space already used');
  });

  it('refuses more than the capacity', async () => {
    await expect(setQuota(8e12 + 1)).rejects.toThrow('more than the capacity');
  });
});

describe('removing a node', () => {
  async function removeUsedNode() {
    const { owner, node, addMember } = await createHousehold();
    const member = await addMember('readwrite');
    await publishFiles(node, node.sharedSpaceId, ['/holiday.jpg']);
    await owner.client.call('DELETE /nodes/:id', { id: node.nodeId });
    return { owner, member, node, sharedSpaceId: node.sharedSpaceId };
  }

  it('unpairs the node and hides its files', async () => {
    const { member, node, sharedSpaceId } = await removeUsedNode();
    expect(node.accessList).toBeNull();
    await expect(listAllPaths(member, sharedSpaceId)).rejects.toMatchObject({ code: 'not_found' });
  });

  it('gives files and members back when the same owner pairs it again', async () => {
    const { owner, member, node, sharedSpaceId } = await removeUsedNode();
    await claimScriptedNode(node, owner);
    expect(await listAllPaths(owner, sharedSpaceId)).toEqual(['/holiday.jpg']);
    expect(await listSpaceIds(member)).toEqual([member.privateSpaceId, sharedSpaceId]);
  });

  it('gives another owner empty spaces and no members', async () => {
    const { node } = await removeUsedNode();
    const buyer = await hub.signIn();
    const { sharedSpaceId, accessList } = await claimScriptedNode(node, buyer);
    expect(await listAllPaths(buyer, sharedSpaceId)).toEqual([]);
    expect(accessList?.users).toMatchObject([{ email: buyer.email }]);
  });
});
