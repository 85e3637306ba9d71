import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import { createMemoryDisk } from '@tuckloft/dev/stand-ins/memory-disk';
import { createMemoryDirectory } from '@tuckloft/dev/stand-ins/memory-tree';
import { ROW_PAGE_SIZE } from '@tuckloft/vault/catalog/query-pages';
import { removeTree, withOpenFile } from '@tuckloft/vault/disk/disk-files';
import { afterEach, describe, expect, it } from 'vitest';
import { createCleanupStack } from '../support/cleanup-stack';
import { createCrashDisk } from '../support/vault/crash-disk';
import { readDiskText, writeOutsideFile } from '../support/vault/disk-tree';
import {
  SHARED_SPACE_ID,
  startFileStoreOnRealDisk,
  startTestFileStore,
  WRITER,
} from '../support/vault/file-store-fixture';
import { createDiskHook } from '../support/vault/intercepted-disk';
import { hashContent } from '../support/vault/space-client';

const cleanup = createCleanupStack();
afterEach(cleanup.runAll);

describe('watching a real disk', () => {
  it('follows a folder that is moved in, and later writes inside it', async () => {
    const { shared, directory } = await startFileStoreOnRealDisk(cleanup);
    await mkdir(join(directory, 'Album/Day'), { recursive: true });
    await rename(join(directory, 'Album'), join(directory, 'Shared/Album'));
    await expect.poll(shared.listPaths).toEqual(['/Album', '/Album/Day']);

    await writeFile(join(directory, 'Shared/Album/Day/a.txt'), 'text');

    await expect.poll(shared.listPaths).toContain('/Album/Day/a.txt');
  });

  it('follows a deletion in a folder that the app made and renamed', async () => {
    const { shared, directory } = await startFileStoreOnRealDisk(cleanup);
    const { parentId } = await shared.uploadFile('/Old/a.txt', 'text');
    await shared.runOperation({ type: 'move', fileId: parentId ?? '', name: 'New' });

    await rm(join(directory, 'Shared/New/a.txt'));

    await expect.poll(shared.listPaths).toEqual(['/New']);
  });
});

it('finds deletions at the edges of each page of a large folder', async () => {
  const { shared, disk, scanDisk } = await startTestFileStore(cleanup);
  const paths = Array.from({ length: ROW_PAGE_SIZE + 3 }, (_, index) => `/${1000 + index}`);
  await Promise.all(paths.map((path) => shared.uploadFile(path, path)));

  for (const path of paths.splice(ROW_PAGE_SIZE - 1, 2)) await disk.remove(`/Shared${path}`);
  await scanDisk();

  expect(await shared.listPaths()).toEqual(paths);
});

describe('a file that another program has not flushed', () => {
  it('survives a power cut once a phone was told that it is present', async () => {
    const { disk, getTreeAfterCrash } = createCrashDisk();
    const { shared } = await startTestFileStore(cleanup, { disk });
    await disk.createDirectory('/Shared/Import');
    await withOpenFile(disk, '/Shared/Import/a.jpg', 'write', (file) =>
      file.write([Buffer.from('photo')], 0),
    );
    await expect.poll(() => shared.lookUpContent('photo')).toBe('present');

    const restarted = createCrashDisk(
      getTreeAfterCrash({ keepsNames: false, keepsContent: false }),
    );

    expect(await readDiskText(restarted.disk, '/Shared/Import/a.jpg')).toBe('photo');
  });
});

describe('scanning', () => {
  it('sees what changed while the node was stopped', async () => {
    const { shared, disk, restart } = await startFileStoreOnRealDisk(cleanup);
    for (const name of ['edited', 'deleted', 'moved']) await shared.uploadFile(`/${name}`, name);

    await restart(async () => {
      await writeOutsideFile(disk, '/Shared/added', 'new');
      await writeOutsideFile(disk, '/Shared/edited', 'changed');
      await disk.remove('/Shared/deleted');
      await disk.rename('/Shared/moved', '/Shared/renamed');
    });

    expect(await shared.listFiles()).toMatchObject([
      { path: '/added', contentHash: hashContent('new') },
      { path: '/edited', contentHash: hashContent('changed'), version: 2 },
      { path: '/renamed', modifiedByDevice: 'Pixel 8' },
    ]);
  });

  it('keeps the ids of files in a moved folder without reading them', async () => {
    const hook = createDiskHook();
    const { shared, disk, scanDisk } = await startTestFileStore(cleanup, {
      disk: hook.wrapDisk(createMemoryDisk()),
    });
    const { id } = await shared.uploadFile('/Old/a.jpg', 'photo');
    hook.beforeCall = ({ name }) =>
      name === 'read' && Promise.reject(new TuckloftError('disk_error'));

    await disk.rename('/Shared/Old', '/Shared/New');
    await scanDisk();

    expect(await shared.listFiles()).toMatchObject([{ path: '/New' }, { path: '/New/a.jpg', id }]);
  });

  it('reads a new file that has the former inode, the size and the time of another', async () => {
    const root = createMemoryDirectory();
    const sharedDirectory = createMemoryDirectory();
    root.children.set('Shared', sharedDirectory);
    const { shared, disk, scanDisk } = await startTestFileStore(cleanup, {
      disk: createMemoryDisk({ root }),
    });
    const { modifiedAt } = await shared.uploadFile('/a.raw', 'first');

    await writeOutsideFile(disk, '/Shared/b.raw', 'other', Date.parse(modifiedAt));
    const nodes = [...sharedDirectory.children.values()];
    const inodes = nodes.map(({ inode }) => inode);
    for (const node of nodes) node.inode = inodes.pop() ?? '';
    await scanDisk();

    expect((await shared.getFile('/b.raw')).contentHash).toBe(hashContent('other'));
  });

  it('follows a change of letter case on a case-insensitive disk', async () => {
    const { shared, disk, scanDisk } = await startTestFileStore(cleanup, {
      disk: createMemoryDisk({ nameRules: 'windows' }),
    });
    const { id } = await shared.uploadFile('/album/a.jpg', 'photo');

    await disk.rename('/Shared/album', '/Shared/ALBUM');
    await scanDisk();

    expect(await shared.listFiles()).toMatchObject([
      { path: '/ALBUM' },
      { path: '/ALBUM/a.jpg', id },
    ]);
  });

  it('lists two files apart whose names differ only in letter case', async () => {
    const { shared, disk, scanDisk } = await startTestFileStore(cleanup);
    await writeOutsideFile(disk, '/Shared/a.txt', 'lower');
    await writeOutsideFile(disk, '/Shared/A.txt', 'upper');

    await scanDisk();

    expect(await shared.readText((await shared.getFile('/A (2).txt')).id)).toBe('upper');
    expect(await readDiskText(disk, '/Shared/A.txt')).toBe('upper');
  });

  it('does not give a new folder the directory of one that is listed under another name', async () => {
    const { shared, disk, scanDisk } = await startTestFileStore(cleanup);
    const { id } = await shared.createFolder('/album');
    await writeOutsideFile(disk, '/Shared/ALBUM/a.txt', 'text');
    await scanDisk();
    await shared.deleteFile(id);

    await shared.createFolder('/ALBUM');
    await scanDisk();

    expect(await shared.listPaths()).toEqual(['/ALBUM', '/ALBUM (2)', '/ALBUM (2)/a.txt']);
  });

  it('makes no version when only the time of a file changes', async () => {
    const { shared, disk, scanDisk } = await startTestFileStore(cleanup);
    const file = await shared.uploadFile('/a.txt', 'text');

    await writeOutsideFile(disk, '/Shared/a.txt', 'text');
    await scanDisk();

    expect(await shared.listFiles()).toEqual([file]);
  });

  it('follows a folder that replaces a file', async () => {
    const { shared, disk, scanDisk } = await startTestFileStore(cleanup);
    await shared.uploadFile('/notes', 'text');

    await disk.remove('/Shared/notes');
    await writeOutsideFile(disk, '/Shared/notes/a.txt', 'inside');
    await scanDisk();

    expect(await shared.listFiles()).toMatchObject([
      { path: '/notes', isFolder: true },
      { path: '/notes/a.txt' },
    ]);
  });

  it('reports the progress of indexing existing files', async () => {
    const { disk, scanDisk, getInstance } = await startTestFileStore(cleanup);
    for (let index = 0; index < 30; index++)
      await writeOutsideFile(disk, `/Album/${index % 2}/${index}.jpg`, `photo ${index}`);
    const reports = new Set<string>();
    getInstance().scanner.store.subscribe(({ indexing }) =>
      reports.add(indexing ? `${indexing.doneCount}/${indexing.totalCount}` : 'idle'),
    );

    await disk.rename('/Album', '/Shared/Album');
    await scanDisk();

    expect(reports).toEqual(new Set(['0/30', '15/30', 'idle']));
  });

  it('rescans by itself when the disk cannot be watched', async () => {
    const { shared, disk, clock } = await startTestFileStore(cleanup, {
      disk: { ...createMemoryDisk(), watchDirectory: () => null },
    });
    await writeOutsideFile(disk, '/Shared/a.txt', 'text');

    clock.advanceTime(30_000);

    await expect.poll(shared.listPaths).toEqual(['/a.txt']);
  });
});

describe('when most files seem gone', () => {
  const FILE_COUNT = 20;

  async function startStoreWithAlbum() {
    const hook = createDiskHook();
    const store = await startTestFileStore(cleanup, { disk: hook.wrapDisk(createMemoryDisk()) });
    await Promise.all(
      Array.from({ length: FILE_COUNT }, (_, index) =>
        store.shared.uploadFile(`/Album/${index}.jpg`, `photo ${index}`),
      ),
    );
    return { ...store, hook };
  }

  it('deletes no entry and asks the owner', async () => {
    const { shared, disk, scanDisk, getReport } = await startStoreWithAlbum();

    await removeTree(disk, '/Shared/Album');
    await scanDisk();

    expect((await getReport()).health.disk).toBe('filesMissing');
    expect(await shared.listPaths()).toHaveLength(FILE_COUNT + 1);
  });

  it('does the same when a listing fails', async () => {
    const { shared, hook, scanDisk } = await startStoreWithAlbum();

    hook.beforeCall = ({ name }) =>
      name === 'listDirectory' && Promise.reject(new TuckloftError('disk_error'));

    expect(await scanDisk()).toEqual({ areFilesMissing: true });
    expect(await shared.listPaths()).toHaveLength(FILE_COUNT + 1);
  });

  it('also holds a mass deletion that arrives in small steps', async () => {
    const { disk, scanDisk } = await startStoreWithAlbum();

    for (let index = 0; index < FILE_COUNT; index++) {
      await disk.remove(`/Shared/Album/${index}.jpg`);
      await scanDisk();
    }

    expect(await scanDisk()).toEqual({ areFilesMissing: true });
  });

  it('does not take a move of every file for a loss', async () => {
    const { disk, scanDisk } = await startStoreWithAlbum();

    await disk.rename('/Shared/Album', '/Shared/Renamed');

    expect(await scanDisk()).toEqual({ areFilesMissing: false });
  });

  it('recovers when the files return', async () => {
    const { disk, scanDisk, getReport } = await startStoreWithAlbum();
    await disk.rename('/Shared/Album', '/elsewhere');
    await scanDisk();

    await disk.rename('/elsewhere', '/Shared/Album');

    await expect.poll(getReport).toMatchObject({ health: { disk: 'ok' } });
  });

  it("unlists them on the owner's word, and asks backups for them again", async () => {
    const { shared, disk, scanDisk } = await startStoreWithAlbum();
    await removeTree(disk, '/Shared/Album');

    await scanDisk('forget');

    expect(await shared.listPaths()).toEqual([]);
    expect(await shared.lookUpContent('photo 0')).toBe('missing');
  });

  it('takes no answer from a member', async () => {
    const { openSpace } = await startStoreWithAlbum();

    await expect(
      openSpace(WRITER, SHARED_SPACE_ID).connection.call('POST /storage/missing-files', {
        decision: 'forget',
      }),
    ).rejects.toMatchObject({ code: 'forbidden' });
  });
});
