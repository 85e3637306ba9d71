import { randomUUID } from 'node:crypto';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { FileChange } from '@tuckloft/core/contract/models/sync-event';
import { createMemoryDisk } from '@tuckloft/dev/stand-ins/memory-disk';
import { afterEach, describe, expect, it } from 'vitest';
import { createCleanupStack } from '../support/cleanup-stack';
import { flipFirstByte, readDiskTree } from '../support/vault/disk-tree';
import { OWNER, SHARED_SPACE_ID, startTestFileStore } from '../support/vault/file-store-fixture';
import { createDiskHook } from '../support/vault/intercepted-disk';

const cleanup = createCleanupStack();
afterEach(cleanup.runAll);

const TRIP_PATHS = ['/Trip', '/Trip/Day', '/Trip/Day/a.txt'];

async function startStoreWithFolder() {
  const hook = createDiskHook();
  const store = await startTestFileStore(cleanup, { disk: hook.wrapDisk(createMemoryDisk()) });
  const file = await store.shared.uploadFile('/Trip/Day/a.txt', 'text');
  const changes: FileChange[] = [];
  store.getInstance().catalog.subscribe((page) => changes.push(...page));
  const describeChanges = () => changes.map(({ op, payload }) => `${op} ${payload.file.path}`);
  return { ...store, hook, file, folder: await store.shared.getFile('/Trip'), describeChanges };
}

describe('createFolder', () => {
  it('creates missing parents', async () => {
    const { shared, disk } = await startTestFileStore(cleanup);

    await shared.createFolder('/a/b');

    expect(await readDiskTree(disk, '/Shared')).toEqual({ '/a': null, '/a/b': null });
  });

  it('returns the folder that has the name in another letter case', async () => {
    const { shared, folder } = await startStoreWithFolder();

    expect(await shared.createFolder('/TRIP')).toEqual(folder);
  });
});

describe('move', () => {
  it("gives a folder's descendants new paths and keeps their ids", async () => {
    const { shared, folder, file } = await startStoreWithFolder();

    await shared.runOperation({
      type: 'move',
      fileId: folder.id,
      parentPath: '/Old',
      name: 'Rome',
    });

    expect((await shared.getFile('/Old/Rome/Day/a.txt')).id).toBe(file.id);
  });

  it('publishes one change for a renamed folder', async () => {
    const { shared, folder, describeChanges } = await startStoreWithFolder();

    await shared.runOperation({ type: 'move', fileId: folder.id, name: 'Rome' });

    expect(describeChanges()).toEqual(['move /Rome']);
  });

  it('keeps both when the name is taken', async () => {
    const { shared, file } = await startStoreWithFolder();
    await shared.uploadFile('/a.txt', 'other');

    expect(
      await shared.runOperation({ type: 'move', fileId: file.id, parentPath: '/' }),
    ).toMatchObject({ path: '/a (2).txt' });
  });

  it('sorts a file by its new extension', async () => {
    const { shared, file } = await startStoreWithFolder();

    expect(
      await shared.runOperation({ type: 'move', fileId: file.id, name: 'a.mp3' }),
    ).toMatchObject({ category: 'music', version: 1 });
  });

  it('leaves old versions behind when a private file moves to the shared space', async () => {
    const { shared, openSpace } = await startTestFileStore(cleanup);
    const own = openSpace(OWNER, OWNER.spaceId);
    const { id } = await own.editFile(await own.uploadFile('/letter.txt', 'first draft'), 'final');

    const moved = await own.runOperation({ type: 'move', fileId: id, spaceId: SHARED_SPACE_ID });

    expect(await shared.readText(moved.id)).toBe('final');
    expect(await shared.listVersions(moved.id)).toEqual([]);
  });

  it('changes nothing while another program holds the file', async () => {
    const { shared, file, hook } = await startStoreWithFolder();
    hook.beforeCall = ({ name }) =>
      name === 'rename' && Promise.reject(new TuckloftError('file_busy'));

    await expect(
      shared.runOperation({ type: 'move', fileId: file.id, parentPath: '/New' }),
    ).rejects.toThrow('Another program is using the file');

    expect(await shared.listPaths()).toEqual(TRIP_PATHS);
  });
});

describe('copy', () => {
  it('publishes one change per entry of a copied folder', async () => {
    const { shared, folder, describeChanges } = await startStoreWithFolder();

    await shared.runOperation({ type: 'copy', fileId: folder.id, parentPath: '/' });

    expect(describeChanges()).toEqual([
      'copy /Trip (2)',
      'copy /Trip (2)/Day',
      'copy /Trip (2)/Day/a.txt',
    ]);
  });

  it('makes a file that an edit of the original does not change', async () => {
    const { shared, file } = await startStoreWithFolder();
    const copy = await shared.runOperation({ type: 'copy', fileId: file.id, parentPath: '/' });

    await shared.editFile(file, 'edited');

    expect(await shared.readText(copy.id)).toBe('text');
  });

  it('does not copy damaged bytes', async () => {
    const { shared, disk, folder } = await startStoreWithFolder();
    await flipFirstByte(disk, '/Shared/Trip/Day/a.txt');

    await expect(
      shared.runOperation({ type: 'copy', fileId: folder.id, parentPath: '/' }),
    ).rejects.toMatchObject({ code: 'file_damaged' });

    expect(await shared.listPaths()).toEqual(TRIP_PATHS);
  });
});

it.each(['move', 'copy'] as const)('refuses to %s a folder into itself', async (type) => {
  const { shared, folder } = await startStoreWithFolder();

  await expect(
    shared.runOperation({ type, fileId: folder.id, parentPath: '/trip/Day' }),
  ).rejects.toThrow('A folder cannot be put inside itself');
});

it('publishes the deletion of a folder with its deepest entry first', async () => {
  const { shared, folder, describeChanges } = await startStoreWithFolder();

  await shared.deleteFile(folder.id);

  expect(describeChanges()).toEqual(TRIP_PATHS.toReversed().map((path) => `delete ${path}`));
});

it('publishes media fields without making a version', async () => {
  const { shared, file, getInstance, describeChanges } = await startStoreWithFolder();

  await getInstance().catalog.updateMediaFields([
    { fileId: file.id, contentHash: file.contentHash, fields: { width: 4 } },
  ]);

  expect(await shared.getFile(file.path)).toMatchObject({ width: 4, version: 1 });
  expect(describeChanges()).toEqual([`update ${file.path}`]);
});

describe('a repeated operation id', () => {
  it('copies once when both requests run at the same time', async () => {
    const { shared, file } = await startStoreWithFolder();
    const operationId = randomUUID();
    const copyFile = () =>
      shared.runOperation({ type: 'copy', fileId: file.id, parentPath: '/' }, operationId);

    await Promise.all([copyFile(), copyFile()]);

    expect(await shared.listPaths()).toEqual([...TRIP_PATHS, '/a.txt']);
  });

  it('returns the first result after the index is rebuilt', async () => {
    const { shared, file, restart, indexFile } = await startStoreWithFolder();
    const operationId = randomUUID();
    const firstResult = await shared.runOperation({ type: 'delete', fileId: file.id }, operationId);

    await restart(indexFile.delete);

    expect(await shared.runOperation({ type: 'delete', fileId: file.id }, operationId)).toEqual(
      firstResult,
    );
  });
});
