import { randomUUID } from 'node:crypto';
import type { StorageManifest } from '@tuckloft/core/contract/control/hub-methods';
import { describe, expect, it } from 'vitest';
import type { TestAccount } from '../support/system/hub-fixture';
import { claimScriptedNode, type ScriptedNode } from '../support/system/scripted-node';
import { listAllPaths, listNodes, listSpaceIds, publishFiles, setUpHubSuite } from './hub-suite';

const { hub, createHousehold, pairNode, connectNode, connectToDatabase, findMails } =
  await setUpHubSuite();

/** What the disk of `node` would say about its pairing. */
function readManifest(owner: TestAccount, { accessList }: ScriptedNode): StorageManifest {
  const members = accessList?.users.flatMap(({ email, role }) =>
    role === 'owner' ? [] : [{ email, access: role }],
  );
  return { ownerEmail: owner.email, spaces: accessList?.spaces ?? [], members: members ?? [] };
}

const pairDisk = (owner: TestAccount, manifest: StorageManifest) =>
  pairNode(owner, { registration: { manifest } });

describe('a disk that is moved to a new computer', () => {
  it('brings its spaces and members to the new node', async () => {
    const { owner, node, addMember } = await createHousehold();
    const member = await addMember('readwrite');
    const newNode = await pairDisk(owner, readManifest(owner, node));
    expect(await listNodes(member)).toMatchObject([
      { id: newNode.nodeId, spaces: [{ id: member.privateSpaceId }, { id: node.sharedSpaceId }] },
    ]);
  });

  it('must publish its whole listing', async () => {
    const { owner, node } = await createHousehold();
    const newNode = await pairDisk(owner, readManifest(owner, node));
    expect(await newNode.publishChanges([])).toBe('diverged');
  });

  it("is not mixed with the new computer's earlier disk when that computer is paired again", async () => {
    const { owner, node } = await createHousehold();
    const { nodeId: id, identity } = await pairNode(owner);
    await owner.client.call('DELETE /nodes/:id', { id });
    const newNode = await pairNode(owner, {
      identity,
      registration: { manifest: readManifest(owner, node) },
    });
    await owner.client.call('DELETE /nodes/:id', { id });
    await claimScriptedNode(newNode, owner);
    expect(await listSpaceIds(owner)).toEqual([node.privateSpaceId, node.sharedSpaceId]);
  });

  it('does not undo a revocation that it missed', async () => {
    const { owner, node, addMember } = await createHousehold();
    const member = await addMember('read');
    const manifest = readManifest(owner, node);
    await owner.client.call('DELETE /grants/:id', { id: member.grantId });
    await pairDisk(owner, manifest);
    expect(await listNodes(member)).toEqual([]);
  });

  it("never takes another account's spaces, whatever its manifest says", async () => {
    const { owner, node } = await createHousehold();
    const otherAccount = await hub.signIn();
    await pairDisk(otherAccount, readManifest(otherAccount, node));
    expect(await listSpaceIds(otherAccount)).not.toContain(node.sharedSpaceId);
    expect(await listSpaceIds(owner)).toEqual([node.privateSpaceId, node.sharedSpaceId]);
  });
});

describe("a disk that the hub's database does not know", () => {
  async function createUnknownDisk() {
    const [owner, member] = await Promise.all([hub.signIn(), hub.signIn()]);
    const [ownerSpaceId, memberSpaceId, sharedSpaceId] = [randomUUID(), randomUUID(), randomUUID()];
    const manifest: StorageManifest = {
      ownerEmail: owner.email,
      spaces: [
        { id: ownerSpaceId, kind: 'private', ownerEmail: owner.email },
        { id: memberSpaceId, kind: 'private', ownerEmail: member.email },
        { id: sharedSpaceId, kind: 'shared', ownerEmail: null },
      ],
      members: [{ email: member.email, access: 'readwrite' }],
    };
    return { owner, member, manifest, ownerSpaceId, memberSpaceId, sharedSpaceId };
  }

  it('keeps its space ids for the owner with the same email', async () => {
    const { owner, manifest, ownerSpaceId, sharedSpaceId } = await createUnknownDisk();
    await pairDisk(owner, manifest);
    expect(await listSpaceIds(owner)).toEqual([ownerSpaceId, sharedSpaceId]);
  });

  it('gives anybody else new spaces', async () => {
    const { member, manifest, sharedSpaceId } = await createUnknownDisk();
    expect((await pairDisk(member, manifest)).sharedSpaceId).not.toBe(sharedSpaceId);
  });

  it('gives members their spaces back once they accept an emailed invitation', async () => {
    const { owner, member, manifest, memberSpaceId, sharedSpaceId } = await createUnknownDisk();
    await pairDisk(owner, manifest);
    await expect.poll(() => findMails(member.email, /rejoin/)).toHaveLength(1);
    expect(await listSpaceIds(member)).toEqual([]);
    const code =
      /invitation code (\w{8})/.exec(findMails(member.email, /rejoin/)[0]?.text ?? '')?.[1] ?? '';
    await member.client.call('POST /invites/accept', { code });
    expect(await listSpaceIds(member)).toEqual([memberSpaceId, sharedSpaceId]);
  });
});

it("keeps a revocation that is missing from a restored backup of the hub's database", async () => {
  const { owner, node, addMember } = await createHousehold();
  const member = await addMember('read');
  await owner.client.call('DELETE /grants/:id', { id: member.grantId });
  const version = node.accessList?.version ?? 0;
  const database = await connectToDatabase();
  await database.query('UPDATE grants SET revoked_at = NULL WHERE id = $1', [member.grantId]);
  await database.query('UPDATE nodes SET access_version = access_version - 1 WHERE id = $1', [
    node.nodeId,
  ]);

  const reconnectedNode = await connectNode({
    identity: node.identity,
    registration: { manifest: readManifest(owner, node) },
  });
  await expect(reconnectedNode.channel.call('renewLease', { version })).rejects.toMatchObject({
    code: 'unavailable',
  });
  await expect
    .poll(() => reconnectedNode.accessList)
    .toMatchObject({ version: version + 1, users: [{ role: 'owner' }] });
});

describe('a second copy', () => {
  async function createMirroredHousehold() {
    const household = await createHousehold();
    const { owner, node } = household;
    const mirror = await pairNode(owner);
    const setMirror = (mirrorNodeId: string | null) =>
      owner.client.call('PATCH /nodes/:id', { id: node.nodeId, mirrorNodeId });
    await setMirror(mirror.nodeId);
    const promoteMirror = () =>
      owner.client.call('POST /nodes/:id/promote-mirror', { id: node.nodeId });
    return { ...household, mirror, setMirror, promoteMirror };
  }

  it("tells both nodes each other's key", async () => {
    const { node, mirror } = await createMirroredHousehold();
    expect(node.accessList?.mirrorTarget).toMatchObject({ publicKey: mirror.identity.publicKey });
    expect(mirror.accessList?.mirrorSources).toMatchObject([
      { publicKey: node.identity.publicKey },
    ]);
  });

  it('tells the mirror when it is turned off', async () => {
    const { mirror, setMirror } = await createMirroredHousehold();
    await setMirror(null);
    expect(mirror.accessList?.mirrorSources).toEqual([]);
  });

  it('ends when the mirror is removed', async () => {
    const { owner, node, mirror } = await createMirroredHousehold();
    await owner.client.call('DELETE /nodes/:id', { id: mirror.nodeId });
    expect(node.accessList?.mirrorTarget).toBeNull();
  });

  it('cannot be on the node itself', async () => {
    const { node, setMirror } = await createMirroredHousehold();
    await expect(setMirror(node.nodeId)).rejects.toThrow('Choose another device');
  });

  it("cannot be on another account's node", async () => {
    const { setMirror } = await createMirroredHousehold();
    await expect(setMirror((await createHousehold()).node.nodeId)).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it('cannot be on a phone', async () => {
    const { owner, setMirror } = await createMirroredHousehold();
    const capabilities = {
      remoteApps: false,
      durableWrites: false,
      videoFrames: false,
      samba: false,
    };
    const phone = await pairNode(owner, { registration: { capabilities } });
    await expect(setMirror(phone.nodeId)).rejects.toThrow('Only a computer');
  });

  it('takes over the spaces and members when promoted', async () => {
    const { node, mirror, addMember, promoteMirror } = await createMirroredHousehold();
    const member = await addMember('readwrite');
    expect((await promoteMirror()).node.spaces).toMatchObject([
      { id: node.privateSpaceId },
      { id: node.sharedSpaceId },
    ]);
    expect(await listNodes(member)).toMatchObject([{ id: mirror.nodeId, role: 'readwrite' }]);
  });

  it('leaves the first node read-only, and ignores what it publishes', async () => {
    const { owner, node, promoteMirror } = await createMirroredHousehold();
    await promoteMirror();
    await publishFiles(node, node.sharedSpaceId, ['/stale.txt']);
    expect(node.accessList).toMatchObject({
      isReadOnly: true,
      mirrorTarget: null,
      spaces: [{}, {}],
    });
    expect(await listAllPaths(owner, node.sharedSpaceId)).toEqual([]);
  });

  it('keeps its own files when promoted', async () => {
    const { owner, mirror, promoteMirror } = await createMirroredHousehold();
    await publishFiles(mirror, mirror.privateSpaceId, ['/own.txt']);
    await promoteMirror();
    expect(await listAllPaths(owner, mirror.privateSpaceId)).toEqual(['/own.txt']);
  });

  it("does not show its own shared files to the first node's members when promoted", async () => {
    const { mirror, addMember, promoteMirror } = await createMirroredHousehold();
    const member = await addMember('read');
    await publishFiles(mirror, mirror.sharedSpaceId, ['/own.txt']);
    await promoteMirror();
    await expect(listAllPaths(member, mirror.sharedSpaceId)).rejects.toMatchObject({ status: 403 });
  });

  it('does not show its disabled shared space to a member of both nodes when promoted', async () => {
    const { owner, mirror, addMember, promoteMirror } = await createMirroredHousehold();
    const id = mirror.nodeId;
    const member = await addMember('read');
    await publishFiles(mirror, mirror.sharedSpaceId, ['/own.txt']);
    await owner.client.call('PATCH /nodes/:id', { id, isSharedSpaceEnabled: false });
    const { invite } = await owner.client.call('POST /nodes/:id/invites', { id, access: 'read' });
    await member.client.call('POST /invites/accept', { code: invite.code });
    await promoteMirror();
    await expect(listAllPaths(member, mirror.sharedSpaceId)).rejects.toMatchObject({ status: 403 });
  });

  it('keeps the spaces when the first node is removed and paired again with its old disk', async () => {
    const { owner, node, promoteMirror } = await createMirroredHousehold();
    const manifest = readManifest(owner, node);
    await promoteMirror();
    await owner.client.call('DELETE /nodes/:id', { id: node.nodeId });
    const returnedNode = await claimScriptedNode(
      await connectNode({ identity: node.identity, registration: { manifest } }),
      owner,
    );
    expect(returnedNode.sharedSpaceId).not.toBe(node.sharedSpaceId);
  });
});
