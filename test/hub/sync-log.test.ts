import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@tuckloft/core/rules/durations';
import { describe, expect, it } from 'vitest';
import { createEntryTree } from '../support/data/entry-tree';
import type { TestAccount } from '../support/system/hub-fixture';
import { buildChange } from '../support/system/scripted-node';
import { listAllPaths, listNodes, publishFiles, setUpHubSuite } from './hub-suite';

const { hub, createHousehold, pairNode, connectToDatabase } = await setUpHubSuite();

/** Follows the log from its current end, as an app does. */
async function createLogPoller({ client }: TestAccount) {
  let page = await client.call('GET /sync', {});
  return async function pullPage(wait = 0) {
    page = await client.call('GET /sync', {
      after: page.seq,
      nodesVersion: page.nodesVersion,
      wait,
    });
    return { ...page, names: page.events.map(({ payload }) => payload.file.name) };
  };
}

async function waitUntilPollIsHeld(): Promise<void> {
  await expect
    .poll(() =>
      hub.clock.listPendingDelays().some((delayMs) => delayMs > 10_000 && delayMs <= 25_000),
    )
    .toBe(true);
}

function generatePaths(prefix: string, count: number): string[] {
  return Array.from({ length: count }, (_, index) => `/${prefix}${index}`);
}

describe('pulling events', () => {
  it('gives every event once and in order, across pages', async () => {
    const { owner, node } = await createHousehold();
    const pullPage = await createLogPoller(owner);
    await publishFiles(node, node.sharedSpaceId, generatePaths('a', 600));
    await publishFiles(node, node.privateSpaceId, generatePaths('b', 600));
    const pages = [await pullPage(), await pullPage()];
    expect(pages.map(({ more }) => more)).toEqual([true, false]);
    expect(pages.flatMap(({ names }) => names.map((name) => `/${name}`))).toEqual([
      ...generatePaths('a', 600),
      ...generatePaths('b', 600),
    ]);
  });

  it('loses no event of a writer that stalls before its commit while another writes', async () => {
    const { owner, node: stalledNode } = await createHousehold();
    const otherNode = await pairNode(owner);
    const pullPage = await createLogPoller(owner);
    const database = await connectToDatabase();
    const countBlockedWriters = async () =>
      (
        await database.query(
          `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
        )
      ).rowCount;
    // A deferred trigger runs at the commit, after the event has been given its seq.
    await database.query(`
      SELECT pg_advisory_lock(1);
      CREATE FUNCTION stall_commit() RETURNS trigger LANGUAGE plpgsql
        AS 'BEGIN PERFORM pg_advisory_xact_lock(1); RETURN NULL; END';
      CREATE CONSTRAINT TRIGGER stall_commit AFTER INSERT ON sync_events INITIALLY DEFERRED
        FOR EACH ROW WHEN (NEW.space_id = '${stalledNode.sharedSpaceId}') EXECUTE FUNCTION stall_commit()`);

    const stalledWrite = publishFiles(stalledNode, stalledNode.sharedSpaceId, ['/first.txt']);
    await expect.poll(countBlockedWriters).toBe(1);
    const otherWrite = publishFiles(otherNode, otherNode.sharedSpaceId, ['/second.txt']);
    await expect.poll(countBlockedWriters).toBe(2);
    const pageDuringStall = await pullPage();
    await database.query('SELECT pg_advisory_unlock(1)');
    await Promise.all([stalledWrite, otherWrite]);

    expect([...pageDuringStall.names, ...(await pullPage()).names]).toEqual([
      'first.txt',
      'second.txt',
    ]);
  });

  it("hides a member's private events from the owner", async () => {
    const { owner, node, addMember } = await createHousehold();
    const member = await addMember('readwrite');
    const [pullOwnerPage, pullMemberPage] = [
      await createLogPoller(owner),
      await createLogPoller(member),
    ];
    await publishFiles(node, member.privateSpaceId, ['/diary.txt']);
    expect([(await pullOwnerPage()).names, (await pullMemberPage()).names]).toEqual([
      [],
      ['diary.txt'],
    ]);
  });

  it('asks for a full refresh once the events after a cursor are pruned', async () => {
    const { owner, node } = await createHousehold();
    const { seq } = await owner.client.call('GET /sync', {});
    await publishFiles(node, node.sharedSpaceId, ['/old.txt']);
    hub.clock.advanceTime(31 * DAY_MS);
    await expect
      .poll(() => owner.client.call('GET /sync', { after: seq }))
      .toMatchObject({ reset: true, events: [], seq: seq + 1 });
  });

  it('asks for a full refresh when a cursor is ahead of the log', async () => {
    const { client } = await hub.signIn();
    expect(await client.call('GET /sync', { after: 1e9, wait: 25 })).toMatchObject({ reset: true });
  });

  it('gives a new member the files that were already there', async () => {
    const { node, addMember } = await createHousehold();
    const id = node.sharedSpaceId;
    await publishFiles(node, id, generatePaths('a', 1000));
    await publishFiles(node, id, ['/last']);
    const { client } = await addMember('read');
    const firstPage = await client.call('GET /spaces/:id/snapshot', { id });
    const lastPage = await client.call('GET /spaces/:id/snapshot', {
      id,
      cursor: firstPage.nextCursor ?? undefined,
    });
    expect(new Set([...firstPage.files, ...lastPage.files].map(({ path }) => path)).size).toBe(
      1001,
    );
    expect(lastPage.nextCursor).toBeNull();
  });

  it('gives a snapshot only the live entries of its own space', async () => {
    const { owner, node } = await createHousehold();
    const spaceIds = [node.privateSpaceId, node.sharedSpaceId];
    for (const id of spaceIds) {
      const tree = await publishFiles(node, id, [`/${id}`, '/deleted']);
      await node.publishChanges([buildChange('delete', tree.getEntry('/deleted'))]);
    }

    for (const id of spaceIds) {
      const { files } = await owner.client.call('GET /spaces/:id/snapshot', { id });
      expect(files.map(({ name }) => name)).toEqual([id]);
    }
  });
});

describe('long polling', () => {
  it('answers when a change is published', async () => {
    const { owner, node } = await createHousehold();
    const page = (await createLogPoller(owner))(25);
    await waitUntilPollIsHeld();
    await publishFiles(node, node.sharedSpaceId, ['/new.txt']);
    expect((await page).names).toEqual(['new.txt']);
  });

  it('answers when a node goes offline', async () => {
    const { owner, node } = await createHousehold();
    const page = (await createLogPoller(owner))(25);
    await waitUntilPollIsHeld();
    node.socket.terminate();
    expect(await page).toMatchObject({ nodesChanged: true });
  });

  it('reports a change to a node that happened between two polls', async () => {
    const { owner, node } = await createHousehold();
    const pullPage = await createLogPoller(owner);
    await owner.client.call('PATCH /nodes/:id', { id: node.nodeId, name: 'Study' });
    expect(await pullPage(25)).toMatchObject({ nodesChanged: true });
  });

  it('holds a request for at most 25 seconds', async () => {
    const page = (await createLogPoller(await hub.signIn()))(3600);
    await waitUntilPollIsHeld();
    hub.clock.advanceTime(25_000);
    expect(await page).toMatchObject({ events: [], nodesChanged: false });
  });

  it('refuses a held request when its device is signed out', async () => {
    const account = await hub.signIn();
    const page = (await createLogPoller(account))(25);
    await waitUntilPollIsHeld();
    await Promise.all([
      expect(page).rejects.toMatchObject({ status: 401 }),
      account.client.call('POST /auth/sign-out', {}),
    ]);
  });

  it('answers a held request when the hub shuts down', async () => {
    const page = (await createLogPoller(await hub.signIn()))(25);
    await waitUntilPollIsHeld();
    await hub.restart();
    expect(await page).toMatchObject({ events: [] });
  });
});

describe("a node's outbox", () => {
  it('applies only the new part of a batch that is sent again', async () => {
    const { owner, node } = await createHousehold();
    const pullPage = await createLogPoller(owner);
    const changes = createEntryTree(node.sharedSpaceId, ['/a', '/b'])
      .listEntries()
      .map((file) => buildChange('create', file));
    await node.channel.call('publishChanges', {
      previousChangeId: null,
      changes: changes.slice(0, 1),
    });
    await node.channel.call('publishChanges', { previousChangeId: null, changes });
    expect((await pullPage()).names).toEqual(['a', 'b']);
  });

  it('is told that it diverged when it does not continue from the last applied change', async () => {
    const { node } = await createHousehold();
    await publishFiles(node, node.sharedSpaceId, ['/a']);
    expect(
      await node.channel.call('publishChanges', { previousChangeId: null, changes: [] }),
    ).toEqual({ state: 'diverged' });
  });

  it('replaces the listing with a snapshot, which apps refetch without a delete event', async () => {
    const { owner, node } = await createHousehold();
    const tree = await publishFiles(node, node.privateSpaceId, ['/kept', '/lost']);
    const readListingId = async () => (await listNodes(owner))[0]?.spaces[0]?.listingId;
    const [earlierListingId, pullPage] = [await readListingId(), await createLogPoller(owner)];

    const snapshotId = randomUUID();
    await node.channel.call('publishSnapshotPage', {
      snapshotId,
      files: [tree.getEntry('/kept'), tree.addFile('/found')],
    });
    await node.channel.call('commitSnapshot', { snapshotId, lastChangeId: randomUUID() });

    expect(await listAllPaths(owner, node.privateSpaceId)).toEqual(['/found', '/kept']);
    expect(await readListingId()).not.toBe(earlierListingId);
    expect(await pullPage()).toMatchObject({ events: [], nodesChanged: true });
  });
});
