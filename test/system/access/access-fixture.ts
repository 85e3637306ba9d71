import { randomUUID } from 'node:crypto';
import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import type { Access } from '@tuckloft/core/contract/models/membership';
import { generateIdentity } from '@tuckloft/core/link/identity';
import { renderSamplePhoto } from '@tuckloft/dev/samples/sample-photo';
import { pairTestAgent, startTestAgent } from '../../support/system/agent-fixture';
import type { CleanupStack } from '../../support/cleanup-stack';
import type { SignInOptions, TestHub } from '../../support/system/hub-fixture';
import { createFixedBroker, createTestConnectionManager } from '../../support/network/link-pair';
import { createSpaceClient, type SpaceClient } from '../../support/vault/space-client';
import { waitUntil } from '../../support/wait-until';

export type AccessFixture = Awaited<ReturnType<typeof createAccessFixture>>;
export type CallerName = keyof AccessFixture['callers'];
export type FixtureCaller = AccessFixture['callers'][CallerName];

export interface FixtureSpace extends SpaceClient {
  /** For requests that leave the file in place. */
  photo: FileEntry;
  /** Stores a text file under a new name, and returns once the hub lists it. */
  addFile(): Promise<FileEntry>;
}

/** A real node with one signed-in device for each kind of caller. */
export async function createAccessFixture(cleanup: CleanupStack, hub: TestHub) {
  const admin = await hub.signIn();
  const agent = await startTestAgent(cleanup, { hubUrl: hub.url });
  const pairingCode = await agent.getPairingCode();
  const { node, sharedSpaceId } = await pairTestAgent(agent, admin.client);
  const { routes } = await admin.client.call('POST /transfers/session', { nodeId: node.id });

  const createInvite = async (access: Access) =>
    (await admin.client.call('POST /nodes/:id/invites', { id: node.id, access })).invite.code;

  async function findGrantId(email: string): Promise<string> {
    const { grants } = await admin.client.call('GET /nodes/:id/grants', { id: node.id });
    return grants.find((grant) => grant.email === email)?.id ?? '';
  }

  /** The device knows the node's address, so that the node's own check is the one under test. */
  async function signInDevice(options: SignInOptions = {}) {
    const identity = await generateIdentity();
    const account = await hub.signIn({
      ...options,
      device: { name: 'Phone', platform: 'ios', publicKey: identity.publicKey },
    });
    const manager = await createTestConnectionManager(cleanup, {
      identity,
      broker: createFixedBroker(node.publicKey, routes),
    });
    return { ...account, connection: manager.getConnection(node.id) };
  }
  const signInMember = async (access: Access) =>
    signInDevice({ inviteCode: await createInvite(access) });

  // The owner is last, so a route that destroys something is first refused to everybody else.
  const callers = {
    signedOut: await signInDevice({ email: admin.email }),
    nonMember: await signInDevice(),
    revoked: await signInMember('readwrite'),
    read: await signInMember('read'),
    readwrite: await signInMember('readwrite'),
    owner: await signInDevice({ email: admin.email }),
  };
  const revokedGrantId = await findGrantId(callers.revoked.email);
  await admin.client.call('DELETE /grants/:id', { id: revokedGrantId });
  await callers.signedOut.client.call('POST /auth/sign-out', {});

  const otherMember = await signInMember('readwrite');
  const [otherMemberNode] = (await otherMember.client.call('GET /nodes', {})).nodes;

  const photoBytes = await renderSamplePhoto({
    seed: 1,
    takenAt: '2027-01-07T12:00:00',
    width: 64,
    height: 48,
  });

  async function openSpace(spaceId: string): Promise<FixtureSpace> {
    const space = createSpaceClient(otherMember.connection, spaceId);
    async function addFile(
      path = `/${randomUUID()}.txt`,
      content: string | Uint8Array = 'text',
    ): Promise<FileEntry> {
      const file = await space.uploadFile(path, content);
      const query = { id: spaceId, search: file.name };
      await waitUntil(
        async () =>
          (await otherMember.client.call('GET /spaces/:id/files', query)).files.length > 0,
      );
      return file;
    }
    return { ...space, addFile, photo: await addFile('/photo.jpg', photoBytes) };
  }

  return {
    hub,
    node,
    callers,
    createInvite,
    pairingCode,
    activeGrantId: await findGrantId(callers.readwrite.email),
    revokedGrantId,
    otherMember,
    sharedSpace: await openSpace(sharedSpaceId),
    /** The private space of a member who is none of the callers. */
    foreignSpace: await openSpace(
      otherMemberNode?.spaces.find(({ kind }) => kind === 'private')?.id ?? '',
    ),
  };
}
