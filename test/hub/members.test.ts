import { DAY_MS } from '@tuckloft/core/rules/durations';
import { ACCESS_LEASE_MS } from '@tuckloft/core/rules/limits';
import { describe, expect, it } from 'vitest';
import { generateEmail } from '../support/system/hub-fixture';
import { buildNodeReport } from '../support/system/scripted-node';
import { listAllPaths, listNodes, listSpaceIds, publishFiles, setUpHubSuite } from './hub-suite';

const SPACE_USAGE = {
  fileCount: 1,
  bytesByCategory: { image: 1, video: 0, music: 0, document: 0, other: 0 },
  trashBytes: 10,
  versionBytes: 100,
};

const { hub, createHousehold, findMails } = await setUpHubSuite();

async function acceptAsNewUser(code: string) {
  const { client } = await hub.signIn();
  return client.call('POST /invites/accept', { code });
}

async function createRevokedMember() {
  const household = await createHousehold();
  const member = await household.addMember('readwrite');
  await publishFiles(household.node, member.privateSpaceId, ['/diary.txt']);
  await household.owner.client.call('DELETE /grants/:id', { id: member.grantId });
  const reinviteMember = async () =>
    member.client.call('POST /invites/accept', await household.createInvite('readwrite'));
  return { ...household, member, reinviteMember };
}

describe('invitations', () => {
  it('gives a read-write member the shared space and a private space', async () => {
    const { createInvite } = await createHousehold();
    const { node } = await acceptAsNewUser((await createInvite('readwrite')).code);
    expect(node.spaces).toMatchObject([
      { kind: 'private', access: 'readwrite' },
      { kind: 'shared', access: 'readwrite' },
    ]);
  });

  it('gives a read-only member only the shared space', async () => {
    const { addMember } = await createHousehold();
    expect(await listNodes(await addMember('read'))).toMatchObject([
      { role: 'read', spaces: [{ kind: 'shared', access: 'read' }] },
    ]);
  });

  it('admits one of two people who use a code at once', async () => {
    const { code } = await (await createHousehold()).createInvite('read');
    const results = await Promise.allSettled([acceptAsNewUser(code), acceptAsNewUser(code)]);
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { message: 'That invitation has already been used' } },
    ]);
  });

  it('refuses a code after seven days', async () => {
    const { code } = await (await createHousehold()).createInvite('read');
    hub.clock.advanceTime(7 * DAY_MS);
    await expect(acceptAsNewUser(code)).rejects.toThrow('That invitation has expired');
  });

  it('refuses a cancelled code', async () => {
    const { owner, createInvite } = await createHousehold();
    const { code } = await createInvite('read');
    await owner.client.call('DELETE /invites/:code', { code });
    await expect(acceptAsNewUser(code)).rejects.toThrow('not recognised');
  });

  it('stays open when the owner types it', async () => {
    const { owner, node, createInvite } = await createHousehold();
    const invite = await createInvite('read');
    await expect(owner.client.call('POST /invites/accept', invite)).rejects.toThrow(
      'You own this device',
    );
    expect(await owner.client.call('GET /nodes/:id/invites', { id: node.nodeId })).toEqual({
      invites: [invite],
    });
  });

  it('lets a mistyped code be corrected without a new sign-in code', async () => {
    const email = generateEmail();
    await expect(hub.signIn({ email, inviteCode: 'AAAAAAAA' })).rejects.toThrow('not recognised');
    const code = hub.mail.findSignInCode(email) ?? '';
    await expect(
      hub.createClient().call('POST /auth/verify', { email, code }),
    ).resolves.toMatchObject({ user: { email } });
  });
});

describe('grants', () => {
  it("shows the owner a member's use and last backup", async () => {
    const { node, addMember, listGrants } = await createHousehold();
    const member = await addMember('readwrite');
    await node.channel.call(
      'reportStatus',
      buildNodeReport({ userUsage: [{ userId: member.user.id, usedBytes: 42 }] }),
    );
    await member.client.call('POST /nodes/:id/backups', { id: node.nodeId });
    const [grant] = await listGrants();
    expect([grant?.usedBytes, grant?.lastBackupAt]).toEqual([42, expect.any(String)]);
  });

  it("hides the breakdown of a member's private space from the owner", async () => {
    const { owner, node, addMember } = await createHousehold();
    const { privateSpaceId } = await addMember('readwrite');
    const spaceUsage = [privateSpaceId, node.sharedSpaceId].map((spaceId) => ({
      spaceId,
      ...SPACE_USAGE,
    }));
    await node.channel.call('reportStatus', buildNodeReport({ spaceUsage }));
    expect(await listNodes(owner)).toMatchObject([
      { spaceUsage: [{ spaceId: node.sharedSpaceId }] },
    ]);
  });

  it("passes a member's storage cap to the node", async () => {
    const { owner, node, addMember } = await createHousehold();
    await owner.client.call('PATCH /grants/:id', {
      id: (await addMember('readwrite')).grantId,
      quotaBytes: 5e10,
    });
    expect(node.accessList?.users[1]).toMatchObject({ role: 'readwrite', quotaBytes: 5e10 });
  });

  it('adds a private space when a member is allowed to write', async () => {
    const { owner, addMember } = await createHousehold();
    const member = await addMember('read');
    await owner.client.call('PATCH /grants/:id', { id: member.grantId, access: 'readwrite' });
    expect(await listSpaceIds(member)).toHaveLength(2);
  });

  it("lists a read-only member's private space only while it holds files", async () => {
    const { owner, node, addMember } = await createHousehold();
    const member = await addMember('readwrite');
    await owner.client.call('PATCH /grants/:id', { id: member.grantId, access: 'read' });
    expect(await listSpaceIds(member)).toEqual([node.sharedSpaceId]);
    await publishFiles(node, member.privateSpaceId, ['/diary.txt']);
    expect((await listNodes(member))[0]?.spaces[0]).toMatchObject({
      id: member.privateSpaceId,
      access: 'read',
    });
  });

  it('hides the shared space while it is turned off', async () => {
    const { owner, node, addMember } = await createHousehold();
    const member = await addMember('read');
    await owner.client.call('PATCH /nodes/:id', { id: node.nodeId, isSharedSpaceEnabled: false });
    await expect(listAllPaths(member, node.sharedSpaceId)).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

describe('revoking', () => {
  it('refuses the next request with "Access removed"', async () => {
    const { node, member } = await createRevokedMember();
    await expect(listAllPaths(member, node.sharedSpaceId)).rejects.toMatchObject({
      status: 403,
      message: 'Access removed',
    });
  });

  it("takes the node off the member's list", async () => {
    const { node, member } = await createRevokedMember();
    expect(await member.client.call('GET /nodes', {})).toEqual({
      nodes: [],
      revokedNodeIds: [node.nodeId],
    });
  });

  it('is confirmed by the node before it is answered', async () => {
    const { node } = await createRevokedMember();
    expect(node.accessList?.users).toMatchObject([{ role: 'owner' }]);
  });

  it('is answered only when the lease ends if the node is cut off', async () => {
    const { owner, node, addMember } = await createHousehold();
    const { grantId } = await addMember('read');
    const leaseStartedAt = hub.clock.now();
    await node.channel.call('renewLease', { version: 0 });
    node.socket.terminate();

    const respondedAt = owner.client
      .call('DELETE /grants/:id', { id: grantId })
      .then(hub.clock.now);
    await expect.poll(hub.clock.listPendingDelays).toContain(1_000);
    hub.clock.advanceTime(ACCESS_LEASE_MS);
    expect(await respondedAt).toBeGreaterThanOrEqual(leaseStartedAt + ACCESS_LEASE_MS);
  });

  it('reaches a node that missed it with the next lease', async () => {
    const { node } = await createRevokedMember();
    const { accessList } = await node.channel.call('renewLease', { version: 2 });
    expect(accessList?.users).toMatchObject([{ role: 'owner' }]);
  });

  it('is answered at once if the node has long been offline', async () => {
    const { owner, addMember } = await createHousehold();
    const { grantId } = await addMember('read');
    await hub.restart();
    hub.clock.advanceTime(DAY_MS);
    expect(
      await owner.client.call(
        'DELETE /grants/:id',
        { id: grantId },
        { timeoutMs: ACCESS_LEASE_MS / 2 },
      ),
    ).toBeNull();
  });

  it('shows the owner the size of the private files that remain', async () => {
    const { node, member, listGrants } = await createRevokedMember();
    await node.channel.call(
      'reportStatus',
      buildNodeReport({ spaceUsage: [{ spaceId: member.privateSpaceId, ...SPACE_USAGE }] }),
    );
    expect(await listGrants()).toMatchObject([{ usedBytes: 111 }]);
  });

  it('keeps private files for a new invitation', async () => {
    const { member, reinviteMember } = await createRevokedMember();
    await reinviteMember();
    expect(await listAllPaths(member, member.privateSpaceId)).toEqual(['/diary.txt']);
  });
});

describe("erasing a member's files", () => {
  async function startNoticePeriod() {
    const household = await createRevokedMember();
    await household.owner.client.call('POST /grants/:id/erase-notice', {
      id: household.member.grantId,
    });
    return household;
  }

  it('needs the grant to be revoked', async () => {
    const { owner, addMember } = await createHousehold();
    const { grantId } = await addMember('readwrite');
    await expect(
      owner.client.call('POST /grants/:id/erase-notice', { id: grantId }),
    ).rejects.toMatchObject({ code: 'conflict' });
  });

  it('starts with an email to the member', async () => {
    const { member, owner } = await startNoticePeriod();
    expect(findMails(member.email, /may be erased/)[0]?.text).toContain(
      `ask ${owner.email} for a new invitation`,
    );
  });

  it('is allowed 30 days after the email and not before', async () => {
    const { node, member, listGrants } = await startNoticePeriod();
    hub.clock.advanceTime(29 * DAY_MS);
    expect(
      (await node.channel.call('renewLease', { version: 0 })).accessList?.erasableSpaceIds,
    ).toEqual([]);
    hub.clock.advanceTime(DAY_MS);
    await expect.poll(() => node.accessList?.erasableSpaceIds).toEqual([member.privateSpaceId]);
    expect(await listGrants()).toMatchObject([{ erasableSpaceId: member.privateSpaceId }]);
  });

  it('is withdrawn by a new invitation', async () => {
    const { node, reinviteMember } = await startNoticePeriod();
    hub.clock.advanceTime(30 * DAY_MS);
    await expect.poll(() => node.accessList?.erasableSpaceIds).toHaveLength(1);
    await reinviteMember();
    expect(node.accessList?.erasableSpaceIds).toEqual([]);
  });
});
