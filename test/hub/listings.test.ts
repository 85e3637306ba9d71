import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import type { FileQueryInput } from '@tuckloft/core/contract/models/file-query';
import { describe, expect, it } from 'vitest';
import { createEntryTree } from '../support/data/entry-tree';
import { buildChange } from '../support/system/scripted-node';
import { listAllPaths, publishFiles, setUpHubSuite } from './hub-suite';

const { createHousehold, pairNode } = await setUpHubSuite();

async function createSpace(filePaths: string[]) {
  const { owner, node } = await createHousehold();
  const id = node.privateSpaceId;
  const tree = await publishFiles(node, id, filePaths);
  const listPage = (query: FileQueryInput) =>
    owner.client.call('GET /spaces/:id/files', { id, ...query });

  /** Follows the cursor through pages of two entries. */
  async function listNames(query: FileQueryInput = {}): Promise<string[]> {
    const { files, nextCursor } = await listPage({ limit: 2, ...query });
    const laterNames = nextCursor ? await listNames({ ...query, cursor: nextCursor }) : [];
    return [...files.map(({ name }) => name), ...laterNames];
  }
  const buildMove = (path: string, fields: Partial<FileEntry>) =>
    buildChange('move', { ...tree.getEntry(path), ...fields });
  return { owner, node, id, tree, listPage, listNames, buildMove };
}

describe('listing a folder', () => {
  const PATHS = [
    '/img_10.jpg',
    '/IMG_2.jpg',
    '/Zoo/a.txt',
    '/étude.mp3',
    '/art/a.txt',
    '/Bills/a.txt',
  ];

  it('puts folders first and names in natural order, across pages', async () => {
    const { listNames } = await createSpace(PATHS);
    expect(await listNames()).toEqual([
      'art',
      'Bills',
      'Zoo',
      'étude.mp3',
      'IMG_2.jpg',
      'img_10.jpg',
    ]);
  });

  it('keeps folders first in descending order', async () => {
    const { listNames } = await createSpace(PATHS);
    expect(await listNames({ order: 'desc' })).toEqual([
      'Zoo',
      'Bills',
      'art',
      'img_10.jpg',
      'IMG_2.jpg',
      'étude.mp3',
    ]);
  });

  it.each(['sizeBytes', 'modifiedAt'] as const)(
    'lists entries with equal %s once each',
    async (sort) => {
      const { listNames } = await createSpace(PATHS);
      expect((await listNames({ sort })).sort()).toEqual((await listNames()).sort());
    },
  );

  it('orders sizes as numbers', async () => {
    const { node, id, listNames } = await createSpace([]);
    const tree = createEntryTree(id);
    await node.publishChanges(
      [9, 6e9, 100].map((sizeBytes) =>
        buildChange('create', tree.addFile(`/${sizeBytes}`, { sizeBytes })),
      ),
    );
    expect(await listNames({ sort: 'sizeBytes', order: 'desc' })).toEqual([
      '6000000000',
      '100',
      '9',
    ]);
  });

  it('returns an entry exactly as the node published it', async () => {
    const { node, tree, listPage } = await createSpace([]);
    const file = tree.addFile(`/it's "$1" \\ 🎉.mov`, {
      sizeBytes: 5 * 2 ** 30,
      takenAt: '2026-12-27T22:00:00+08:00',
      width: 1080,
      height: 1920,
    });
    await node.publishChanges([buildChange('create', file)]);
    expect((await listPage({})).files).toEqual([file]);
  });

  it('lists while the node is offline', async () => {
    const { node, listNames } = await createSpace(['/a.txt']);
    node.socket.terminate();
    expect(await listNames()).toEqual(['a.txt']);
  });

  it('lists a category from the given folder down', async () => {
    const { listNames } = await createSpace([
      '/out.jpg',
      '/Trip/in.JPG',
      '/Trip/Day/deep.png',
      '/Trip/a.txt',
      '/Trip 2/near.jpg',
    ]);
    expect(await listNames({ path: '/trip', category: 'image' })).toEqual(['deep.png', 'in.JPG']);
  });

  it.each([
    ['CAFE\u0301', ['Café.txt']],
    ['%', ['100%.txt']],
    ['_', ['a_b.txt']],
  ])('searches the whole space for the literal text %s', async (search, expectedNames) => {
    const { listNames } = await createSpace(['/Menu/Café.txt', '/100%.txt', '/a_b.txt']);
    expect(await listNames({ search })).toEqual(expectedNames);
  });

  it.each<[FileQueryInput, string]>([
    [{ path: '/missing' }, 'That folder does not exist'],
    [{ path: '/a/../b' }, 'A name cannot be ".."'],
    [{ path: '/a'.repeat(65) }, 'at most 64 levels deep'],
    [{ cursor: 'nonsense' }, 'cursor'],
    [{ search: 'a\0' }, 'search'],
    [{ limit: 1001 }, 'limit'],
  ])('refuses the query %j', async (query, expectedMessage) => {
    const { listPage } = await createSpace([]);
    await expect(listPage(query)).rejects.toThrow(expectedMessage);
  });
});

describe('applying changes', () => {
  it('moves the descendants of a renamed folder and nothing else', async () => {
    const { owner, node, id, buildMove } = await createSpace(['/a/b/c.txt', '/a2/d.txt']);
    await node.publishChanges([buildMove('/a', { name: 'z', path: '/z' })]);
    expect(await listAllPaths(owner, id)).toEqual(['/a2', '/a2/d.txt', '/z', '/z/b', '/z/b/c.txt']);
  });

  it('lets two folders swap names in one batch', async () => {
    const { owner, node, id, buildMove } = await createSpace(['/a/first.txt', '/b/second.txt']);
    await node.publishChanges([
      buildMove('/a', { name: 'b', path: '/b' }),
      buildMove('/b', { name: 'a', path: '/a' }),
    ]);
    expect(await listAllPaths(owner, id)).toEqual(['/a', '/a/second.txt', '/b', '/b/first.txt']);
  });

  it('finishes when a node publishes a folder inside itself', async () => {
    const { node, tree, buildMove } = await createSpace(['/a/b/c.txt']);
    expect(
      await node.publishChanges([
        buildMove('/a', { parentId: tree.getEntry('/a/b').id, path: '/a/b/a' }),
      ]),
    ).toBe('applied');
  });

  it('keeps the last of several changes to one file in a batch', async () => {
    const { node, tree, listNames } = await createSpace([]);
    const file = tree.addFile('/draft.txt');
    await node.publishChanges([buildChange('create', file), buildChange('delete', file)]);
    expect(await listNames()).toEqual([]);
  });

  it("ignores what a node publishes for another node's space", async () => {
    const { id, listNames } = await createSpace([]);
    await publishFiles((await createHousehold()).node, id, ['/planted.txt']);
    expect(await listNames()).toEqual([]);
  });

  it('keeps an entry when another node publishes the same file id', async () => {
    const { owner, tree } = await createSpace(['/mine.txt']);
    const file = tree.getEntry('/mine.txt');
    const { node: otherNode } = await createHousehold();
    await otherNode.publishChanges([
      {
        ...buildChange('update', { ...file, name: 'theirs.txt' }),
        spaceId: otherNode.sharedSpaceId,
      },
    ]);
    expect(await owner.client.call('GET /files/:id', { id: file.id })).toEqual({ file });
  });
});

describe('file operations', () => {
  it('never answers a hash from its own table', async () => {
    const { owner, node, tree } = await createSpace(['/a.txt']);
    node.socket.terminate();
    await expect(
      owner.client.call('GET /files/:id/hash', { id: tree.getEntry('/a.txt').id }),
    ).rejects.toMatchObject({ code: 'node_offline' });
  });

  it('refuses a copy to a space on another node', async () => {
    const { owner, tree } = await createSpace(['/a.txt']);
    const { sharedSpaceId: spaceId } = await pairNode(owner);
    await expect(
      owner.client.call('POST /files/:id/copy', {
        id: tree.getEntry('/a.txt').id,
        parentPath: '/',
        spaceId,
      }),
    ).rejects.toThrow('on another device');
  });

  it('refuses a name over 255 bytes', async () => {
    const { owner, tree } = await createSpace(['/a.txt']);
    await expect(
      owner.client.call('PATCH /files/:id', {
        id: tree.getEntry('/a.txt').id,
        name: 'é'.repeat(128),
      }),
    ).rejects.toThrow('at most 255 bytes');
  });
});
