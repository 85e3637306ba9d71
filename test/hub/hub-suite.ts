import type { Access } from '@tuckloft/core/contract/models/membership';
import pg from 'pg';
import { setUpCleanupStacks } from '../support/cleanup-hooks';
import { createEntryTree } from '../support/data/entry-tree';
import { startTestHub, type TestAccount, type TestHubOptions } from '../support/system/hub-fixture';
import {
  buildChange,
  connectScriptedNode,
  pairScriptedNode,
  type ScriptedNode,
  type ScriptedNodeOptions,
} from '../support/system/scripted-node';

/** Publishes files at `filePaths` with their folders, and returns the tree. */
export async function publishFiles(node: ScriptedNode, spaceId: string, filePaths: string[]) {
  const tree = createEntryTree(spaceId, filePaths);
  await node.publishChanges(tree.listEntries().map((file) => buildChange('create', file)));
  return tree;
}

export async function listNodes({ client }: TestAccount) {
  return (await client.call('GET /nodes', {})).nodes;
}

export async function listSpaceIds(account: TestAccount): Promise<string[]> {
  return (await listNodes(account)).flatMap(({ spaces }) => spaces.map(({ id }) => id));
}

export async function listAllPaths({ client }: TestAccount, spaceId: string): Promise<string[]> {
  const { files } = await client.call('GET /spaces/:id/files', { id: spaceId, recursive: true });
  return files.map(({ path }) => path).sort();
}

/** Starts the one hub of a test file. What a test adds to `cleanup` ends with that test. */
export async function setUpHubSuite(options?: TestHubOptions) {
  const { cleanup, fileCleanup } = setUpCleanupStacks();
  const hub = await startTestHub(fileCleanup, options);
  const pairNode = (owner: TestAccount, nodeOptions?: ScriptedNodeOptions) =>
    pairScriptedNode(cleanup, hub.url, owner, nodeOptions);

  /** A new owner with one paired node. */
  async function createHousehold() {
    const owner = await hub.signIn();
    const node = await pairNode(owner);
    const createInvite = async (access: Access) =>
      (await owner.client.call('POST /nodes/:id/invites', { id: node.nodeId, access })).invite;
    const listGrants = async () =>
      (await owner.client.call('GET /nodes/:id/grants', { id: node.nodeId })).grants;

    async function addMember(access: Access) {
      const member = await hub.signIn({ inviteCode: (await createInvite(access)).code });
      const grantId = (await listGrants()).find(({ email }) => email === member.email)?.id ?? '';
      const privateSpaceId =
        node.accessList?.spaces.find(({ ownerEmail }) => ownerEmail === member.email)?.id ?? '';
      return { ...member, grantId, privateSpaceId };
    }
    return { owner, node, createInvite, listGrants, addMember };
  }

  async function connectToDatabase(databaseUrl = hub.databaseUrl): Promise<pg.Client> {
    const client = new pg.Client({ connectionString: databaseUrl });
    await client.connect();
    cleanup.add(() => client.end());
    return client;
  }

  return {
    hub,
    cleanup,
    pairNode,
    connectNode: (nodeOptions?: ScriptedNodeOptions) =>
      connectScriptedNode(cleanup, hub.url, nodeOptions),
    createHousehold,
    connectToDatabase,
    findMails: (email: string, subjectPattern: RegExp) =>
      hub.mail.messages.filter(({ to, subject }) => to === email && subjectPattern.test(subject)),
  };
}
