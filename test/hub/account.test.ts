import { generateIdentity } from '@tuckloft/core/link/identity';
import { describe, expect, it } from 'vitest';
import type { ScriptedNode } from '../support/system/scripted-node';
import { listNodes, listSpaceIds, publishFiles, setUpHubSuite } from './hub-suite';

const { hub, createHousehold, connectToDatabase } = await setUpHubSuite();

async function signInPhone(email: string, knownPublicKey?: string) {
  const publicKey = knownPublicKey ?? (await generateIdentity()).publicKey;
  return {
    ...(await hub.signIn({ email, device: { name: 'Pixel 8', platform: 'android', publicKey } })),
    publicKey,
  };
}

function listKeyHolders({ accessList }: ScriptedNode, publicKey: string) {
  return accessList?.users
    .filter(({ devices }) => devices.some((device) => device.publicKey === publicKey))
    .map(({ email }) => email);
}

it("shows an owner's new display name to members", async () => {
  const { owner, addMember } = await createHousehold();
  const member = await addMember('read');
  await owner.client.call('PATCH /account', { displayName: "O'Neil $1 <b>" });
  expect(await listNodes(member)).toMatchObject([{ ownerName: "O'Neil $1 <b>" }]);
});

describe('signed-in devices', () => {
  it('lists them newest first and marks the caller', async () => {
    const { email, client } = await hub.signIn();
    await signInPhone(email);
    expect((await client.call('GET /account/devices', {})).devices).toMatchObject([
      { name: 'Pixel 8', platform: 'android', isCurrent: false },
      { isCurrent: true },
    ]);
  });

  it("gives the node a new device's key before the sign-in is answered", async () => {
    const { owner, node } = await createHousehold();
    const phone = await signInPhone(owner.email);
    expect(listKeyHolders(node, phone.publicKey)).toEqual([owner.email]);
  });

  it('ends the token and the key of a device that is signed out remotely', async () => {
    const { owner, node } = await createHousehold();
    const phone = await signInPhone(owner.email);
    const { devices } = await owner.client.call('GET /account/devices', {});
    await owner.client.call('DELETE /account/devices/:id', { id: devices[0]?.id ?? '' });
    await expect(phone.client.call('GET /nodes', {})).rejects.toMatchObject({ status: 401 });
    expect(listKeyHolders(node, phone.publicKey)).toEqual([]);
  });

  it('replaces an earlier sign-in of the same installation', async () => {
    const { email, publicKey } = await signInPhone('reinstall@example.com');
    const { client } = await signInPhone(email, publicKey);
    expect((await client.call('GET /account/devices', {})).devices).toHaveLength(1);
  });

  it('leaves a key with its holder when another person signs in with it', async () => {
    const { owner, node, addMember } = await createHousehold();
    const member = await addMember('read');
    const { publicKey } = await signInPhone(owner.email);
    await signInPhone(member.email, publicKey);
    expect(listKeyHolders(node, publicKey)).toEqual([owner.email]);
  });
});

describe('deleting an account', () => {
  it("unpairs an owner's node and takes it from the members", async () => {
    const { owner, node, addMember } = await createHousehold();
    const member = await addMember('readwrite');
    await owner.client.call('DELETE /account', {});
    expect(node.accessList).toBeNull();
    expect(await listNodes(member)).toEqual([]);
  });

  it("leaves neither an owner's email nor file names in any table", async () => {
    const { owner, node } = await createHousehold();
    await publishFiles(node, node.sharedSpaceId, ['/tax-return.pdf']);
    await owner.client.call('DELETE /account', {});
    const database = await connectToDatabase();
    const { rows } = await database.query(`SELECT schema_to_xml('public', false, false, '')`);
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${owner.email}|tax-return`));
  });

  it("revokes a member's grant", async () => {
    const { node, addMember, listGrants } = await createHousehold();
    const member = await addMember('readwrite');
    await member.client.call('DELETE /account', {});
    expect((await listGrants())[0]?.revokedAt).toEqual(expect.any(String));
    expect(node.accessList?.users).toHaveLength(1);
  });

  it('gives a member their private space back when a new account with that email is invited', async () => {
    const { node, addMember, createInvite } = await createHousehold();
    const { email, client, privateSpaceId } = await addMember('readwrite');
    await client.call('DELETE /account', {});
    const newAccount = await hub.signIn({
      email,
      inviteCode: (await createInvite('readwrite')).code,
    });
    expect(await listSpaceIds(newAccount)).toContain(privateSpaceId);
    expect(await node.publishChanges([])).toBe('diverged');
  });
});
