import { randomUUID } from 'node:crypto';
import type { ClientParts } from '@tuckloft/core/client/client-parts';
import { MAX_PAGE_SIZE } from '@tuckloft/core/rules/limits';
import { expect, it } from 'vitest';
import { startTestDevice } from '../support/system/client-fixture';
import { listReplicaPaths } from '../support/system/device-actions';
import { createEntryTree } from '../support/data/entry-tree';
import { buildChange, pairScriptedNode } from '../support/system/scripted-node';
import { setUpSystemSuite } from '../support/system/system-suite';

const { hub, cleanup } = await setUpSystemSuite();

/** The device syncs only when told to. `interceptor.rewriteUrl` runs before each of its requests. */
async function startWithFiles(filePaths: string[], { syncsFirst = false } = {}) {
  const interceptor = { rewriteUrl: async (url: string) => url };
  const overrideParts = ({ fetch }: ClientParts): Partial<ClientParts> => ({
    runsBackgroundWork: false,
    fetch: async (url, init) => fetch(await interceptor.rewriteUrl(url), init),
  });
  const device = await startTestDevice(cleanup, hub, { overrideParts });
  const node = await pairScriptedNode(cleanup, hub.url, { client: device.account.hub });
  if (syncsFirst) await device.account.sync.syncNow();
  const tree = createEntryTree(node.privateSpaceId, filePaths);
  const changes = tree.listEntries().map((file) => buildChange('create', file));
  while (changes.length > 0) await node.publishChanges(changes.splice(0, MAX_PAGE_SIZE));

  return { device, node, tree, interceptor, listReplicaPaths };
}

const TWO_PAGES_OF_PATHS = Array.from({ length: MAX_PAGE_SIZE + 1 }, (_, index) => `/Old/${index}`);

it('is right when a folder is renamed between two pages of its snapshot', async () => {
  const { device, node, tree, interceptor, listReplicaPaths } =
    await startWithFiles(TWO_PAGES_OF_PATHS);
  interceptor.rewriteUrl = async (url) => {
    if (!url.includes('cursor=')) return url;
    await node.publishChanges([
      buildChange('move', { ...tree.getEntry('/Old'), path: '/New', name: 'New' }),
    ]);
    return url;
  };

  await device.account.sync.syncNow();

  expect(await listReplicaPaths(device)).toEqual(
    ['/New', ...TWO_PAGES_OF_PATHS.map((path) => path.replace('Old', 'New'))].sort(),
  );
});

it('applies the creations, deletions and moves of one page in their order', async () => {
  const { device, node, tree, listReplicaPaths } = await startWithFiles([
    '/Old/a.txt',
    '/gone.txt',
  ]);
  await device.account.sync.syncNow();
  const newFile = tree.addFile('/Old/draft.txt');
  await node.publishChanges([
    buildChange('delete', tree.getEntry('/gone.txt')),
    buildChange('delete', tree.getEntry('/Old/a.txt')),
    buildChange('create', tree.getEntry('/Old/a.txt')),
    buildChange('create', newFile),
    buildChange('move', { ...newFile, path: '/Old/"007".txt', name: '"007".txt' }),
    buildChange('move', { ...tree.getEntry('/Old'), path: '/New', name: 'New' }),
  ]);

  await device.account.sync.syncNow();

  expect(await listReplicaPaths(device)).toEqual(['/New', '/New/"007".txt', '/New/a.txt']);
});

it('lists from the hub while a snapshot is incomplete, and resumes it after a restart', async () => {
  const { device, node, interceptor, listReplicaPaths } = await startWithFiles(TWO_PAGES_OF_PATHS);
  interceptor.rewriteUrl = (url) =>
    url.includes('cursor=')
      ? Promise.reject(new TypeError('connection reset'))
      : Promise.resolve(url);
  await expect(device.account.sync.syncNow()).rejects.toThrow();
  await device.restart();
  const requestedUrls: string[] = [];
  interceptor.rewriteUrl = async (url) => {
    requestedUrls.push(url);
    return url;
  };

  await device.account.files.listFiles(node.privateSpaceId, {});
  await device.account.sync.syncNow();

  expect(requestedUrls.filter((url) => url.includes(node.privateSpaceId))).toEqual([
    expect.stringContaining('/files'),
    expect.stringContaining('/snapshot?cursor='),
  ]);
  expect(await listReplicaPaths(device)).toHaveLength(TWO_PAGES_OF_PATHS.length + 1);
});

it('is fetched again when the node republishes its whole listing', async () => {
  const { device, node, tree, listReplicaPaths } = await startWithFiles([
    '/kept.txt',
    '/rolled-back.txt',
  ]);
  await device.account.sync.syncNow();
  const snapshotId = randomUUID();
  await node.channel.call('publishSnapshotPage', {
    snapshotId,
    files: [tree.getEntry('/kept.txt')],
  });
  await node.channel.call('commitSnapshot', { snapshotId, lastChangeId: randomUUID() });

  await device.account.sync.syncNow();

  expect(await listReplicaPaths(device)).toEqual(['/kept.txt']);
});

it("is fetched again when its position is outside the hub's log", async () => {
  const { device, node, tree, interceptor, listReplicaPaths } = await startWithFiles(['/old.txt']);
  await device.account.sync.syncNow();
  await node.publishChanges([
    buildChange('delete', tree.getEntry('/old.txt')),
    buildChange('create', tree.addFile('/new.txt')),
  ]);
  interceptor.rewriteUrl = async (url) => url.replace(/after=\d+/, 'after=999999999');

  await device.account.sync.syncNow();

  expect(await listReplicaPaths(device)).toEqual(['/new.txt']);
});

/** Runs `rewriteUrl` on the request for the second page of a backlog of two. */
async function startWithBacklog(rewriteUrl: (url: string) => Promise<string>) {
  const { device, interceptor } = await startWithFiles(TWO_PAGES_OF_PATHS, { syncsFirst: true });
  let pageCount = 0;
  interceptor.rewriteUrl = async (url) =>
    url.includes('/sync?') && ++pageCount === 2 ? rewriteUrl(url) : url;
  return device;
}

it('keeps the pages of a backlog that came before a failed request, and continues there', async () => {
  const device = await startWithBacklog(() => Promise.reject(new TypeError('connection reset')));
  await expect(device.account.sync.syncNow()).rejects.toThrow();
  expect(await listReplicaPaths(device)).toHaveLength(MAX_PAGE_SIZE);
  await device.restart();

  await device.account.sync.syncNow();

  expect(await listReplicaPaths(device)).toHaveLength(TWO_PAGES_OF_PATHS.length + 1);
});

it("is fetched again when it falls out of the hub's log during a backlog", async () => {
  const device = await startWithBacklog(async (url) => url.replace(/after=\d+/, 'after=999999999'));

  await device.account.sync.syncNow();

  expect(await listReplicaPaths(device)).toHaveLength(TWO_PAGES_OF_PATHS.length + 1);
});
