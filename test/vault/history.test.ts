import { DAY_MS } from '@tuckloft/core/rules/durations';
import { MAX_NAME_BYTES, RETENTION_MS } from '@tuckloft/core/rules/limits';
import { TRASH_PAGE_SIZE } from '@tuckloft/vault/history/list-trash';
import { SPACES_DIRECTORY } from '@tuckloft/vault/storage/layout';
import { afterEach, describe, expect, it } from 'vitest';
import { createCleanupStack } from '../support/cleanup-stack';
import { readDiskTree, writeOutsideFile } from '../support/vault/disk-tree';
import { SHARED_SPACE_ID, startTestFileStore, WRITER } from '../support/vault/file-store-fixture';

const cleanup = createCleanupStack();
afterEach(cleanup.runAll);

async function startStoreWithFile() {
  const store = await startTestFileStore(cleanup);
  return { ...store, file: await store.shared.uploadFile('/Notes/notes.txt', 'first') };
}

describe('trash', () => {
  it('lists a deleted folder as one item with the size of its files', async () => {
    const { shared } = await startStoreWithFile();

    await shared.deleteFile((await shared.getFile('/Notes')).id);

    expect(await shared.listTrash()).toMatchObject([
      { file: { path: '/Notes', deleted: true }, totalBytes: 5 },
    ]);
  });

  it('leaves a sibling whose name starts with that of the deleted folder', async () => {
    const { shared } = await startStoreWithFile();
    await shared.uploadFile('/Notes.txt', 'sibling');

    await shared.deleteFile((await shared.getFile('/Notes')).id);

    expect(await shared.listPaths()).toEqual(['/Notes.txt']);
  });

  it('restores a file whose folder is gone', async () => {
    const { shared, file } = await startStoreWithFile();
    await shared.deleteFile(file.id);
    await shared.deleteFile((await shared.getFile('/Notes')).id);

    await shared.runOperation({ type: 'restore', fileId: file.id });

    expect(await shared.listPaths()).toEqual(['/Notes', '/Notes/notes.txt']);
  });

  it('restores a folder beside one that took its name', async () => {
    const { shared, file } = await startStoreWithFile();
    const { id } = await shared.deleteFile((await shared.getFile('/Notes')).id);
    await shared.uploadFile('/Notes/notes.txt', 'second');

    await shared.runOperation({ type: 'restore', fileId: id });

    expect((await shared.getFile('/Notes (2)/notes.txt')).id).toBe(file.id);
    expect(await shared.readText(file.id)).toBe('first');
  });

  it('erases only the chosen items', async () => {
    const { shared, file } = await startStoreWithFile();
    await shared.deleteFile(file.id);
    await shared.deleteFile((await shared.uploadFile('/kept.txt', 'kept')).id);

    expect(await shared.emptyTrash({ fileIds: [file.id] })).toEqual({ freedBytes: 5 });
    expect(await shared.listTrash()).toMatchObject([{ file: { path: '/kept.txt' } }]);
  });

  it('erases the versions of an erased file from the disk', async () => {
    const { shared, disk, file } = await startStoreWithFile();
    await shared.deleteFile((await shared.editFile(file, 'second')).id);

    await shared.emptyTrash();

    expect(Object.values(await readDiskTree(disk, SPACES_DIRECTORY))).not.toContain('first');
  });

  it('erases an item after 30 days and not before', async () => {
    const { shared, clock, file } = await startStoreWithFile();
    await shared.deleteFile(file.id);
    clock.advanceTime(DAY_MS);
    await shared.deleteFile((await shared.uploadFile('/newer.txt', 'newer')).id);

    clock.advanceTime(RETENTION_MS - DAY_MS);

    await expect.poll(shared.listTrash).toMatchObject([{ file: { path: '/newer.txt' } }]);
  });

  it('pages through a long trash', async () => {
    const { shared } = await startTestFileStore(cleanup);
    for (let index = 0; index <= TRASH_PAGE_SIZE; index++)
      await shared.deleteFile((await shared.createFolder(`/${index}`)).id);
    const { nextCursor } = await shared.connection.call('GET /spaces/:id/trash', {
      id: SHARED_SPACE_ID,
    });

    expect(
      await shared.connection.call('GET /spaces/:id/trash', {
        id: SHARED_SPACE_ID,
        cursor: nextCursor ?? '',
      }),
    ).toMatchObject({
      items: [{ file: { path: '/0' } }],
      nextCursor: null,
    });
  });
});

describe('versions', () => {
  it('keeps the replaced content readable', async () => {
    const { shared, file } = await startStoreWithFile();

    expect(await shared.editFile(file, 'second')).toMatchObject({ id: file.id, version: 2 });
    expect(await shared.readText(file.id, { version: 1 })).toBe('first');
  });

  it('makes no version when the content is unchanged', async () => {
    const { shared, file } = await startStoreWithFile();

    expect(await shared.editFile(file, 'first')).toEqual(file);
  });

  it('restores an old version as a new one', async () => {
    const { shared, file } = await startStoreWithFile();
    await shared.editFile(file, 'second');

    await shared.connection.call('POST /files/:id/versions/restore', { id: file.id, version: 1 });

    expect(await shared.readText(file.id)).toBe('first');
    expect(await shared.listVersions(file.id)).toMatchObject([{ version: 2 }, { version: 1 }]);
  });

  it.each([
    [false, 1],
    [true, 0],
  ])(
    'leaves, with includeVersions %s, %i version after emptying the trash',
    async (includeVersions, versionCount) => {
      const { shared, file } = await startStoreWithFile();
      await shared.editFile(file, 'second');

      await shared.emptyTrash({ includeVersions });

      expect(await shared.listVersions(file.id)).toHaveLength(versionCount);
    },
  );

  it('erases a version after 30 days', async () => {
    const { shared, clock, file } = await startStoreWithFile();
    await shared.editFile(file, 'second');

    clock.advanceTime(RETENTION_MS);

    await expect.poll(() => shared.listVersions(file.id)).toEqual([]);
  });
});

describe('conflicts', () => {
  it('keeps the later write in the file, and the earlier under a conflict name', async () => {
    const { shared, disk, openSpace, file } = await startStoreWithFile();
    await shared.editFile(file, 'earlier');

    await openSpace(WRITER, SHARED_SPACE_ID).editFile(file, 'later');

    expect(Object.entries(await readDiskTree(disk, '/Shared/Notes')).sort()).toEqual([
      [expect.stringMatching(/^\/notes \(conflict Pixel 8 \d{4}-\d\d-\d\d\)\.txt$/), 'earlier'],
      ['/notes.txt', 'later'],
    ]);
  });

  it('shortens the conflict name of a name at the length limit', async () => {
    const { shared } = await startTestFileStore(cleanup);
    const file = await shared.uploadFile(`/${'a'.repeat(MAX_NAME_BYTES - 4)}.txt`, 'first');
    await shared.editFile(file, 'earlier');

    await shared.editFile(file, 'later');

    const [conflictCopy] = await shared.listFiles();
    expect(conflictCopy?.name).toMatch(/^a+ \(conflict .*\)\.txt$/);
    expect(conflictCopy?.name).toHaveLength(MAX_NAME_BYTES);
  });

  it('keeps an edit by another program that it has not scanned yet', async () => {
    const { shared, disk, file } = await startStoreWithFile();
    await writeOutsideFile(disk, '/Shared/Notes/notes.txt', 'outside');

    await shared.editFile(file, 'from the app');

    expect(Object.values(await readDiskTree(disk, '/Shared/Notes')).sort()).toEqual([
      'from the app',
      'outside',
    ]);
  });

  it('refuses to delete a file that was edited since the user saw it', async () => {
    const { shared, file } = await startStoreWithFile();
    await shared.editFile(file, 'second');

    await expect(
      shared.runOperation({ type: 'delete', fileId: file.id, baseVersion: 1 }),
    ).rejects.toThrow('so it was kept');
  });

  it('stores an edit of a file that was deleted meanwhile', async () => {
    const { shared, file } = await startStoreWithFile();
    await shared.deleteFile(file.id);

    const edited = await shared.editFile(file, 'second');

    expect(edited.path).toBe(file.path);
    expect(await shared.readText(edited.id)).toBe('second');
  });
});
