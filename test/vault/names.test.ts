import { readdir, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import { MAX_NAME_BYTES, MAX_PATH_BYTES, MAX_PATH_DEPTH } from '@tuckloft/core/rules/limits';
import { createMemoryDisk } from '@tuckloft/dev/stand-ins/memory-disk';
import fc from 'fast-check';
import { afterEach, describe, expect, it } from 'vitest';
import { createCleanupStack } from '../support/cleanup-stack';
import { readDiskTree, writeOutsideFile } from '../support/vault/disk-tree';
import { startFileStoreOnRealDisk, startTestFileStore } from '../support/vault/file-store-fixture';
import { edgeCasePaths } from '../support/data/path-arbitraries';
import { createTemporaryDirectory } from '../support/temporary-directory';

const cleanup = createCleanupStack();
afterEach(cleanup.runAll);

describe.each(['posix', 'windows'] as const)('on a disk with %s rules', (nameRules) => {
  const startStore = () => startTestFileStore(cleanup, { disk: createMemoryDisk({ nameRules }) });

  it('keeps one entry for equal bytes under two Unicode spellings', async () => {
    const { shared } = await startStore();

    await shared.uploadFile('/caf\u00e9.txt', 'same');
    await shared.uploadFile('/cafe\u0301.txt', 'same');

    expect(await shared.listPaths()).toEqual(['/caf\u00e9.txt']);
  });

  it('keeps both for different bytes under two Unicode spellings', async () => {
    const { shared } = await startStore();

    await shared.uploadFile('/caf\u00e9.txt', 'one');
    await shared.uploadFile('/cafe\u0301.txt', 'two');

    expect(await shared.listPaths()).toEqual(['/caf\u00e9 (2).txt', '/caf\u00e9.txt']);
  });

  it('keeps both of two simultaneous files with equal name, size and date', async () => {
    const { shared, disk } = await startStore();

    await Promise.all(['one', 'two'].map((text) => shared.uploadFile('/IMG_0001.JPG', text)));

    expect(await readDiskTree(disk, '/Shared')).toEqual({
      '/IMG_0001.JPG': 'one',
      '/IMG_0001 (2).JPG': 'two',
    });
  });

  it('renames a file to another letter case', async () => {
    const { shared, disk } = await startStore();
    const { id } = await shared.uploadFile('/AAA.txt', 'one');

    await shared.runOperation({ type: 'move', fileId: id, name: 'aaa.txt' });

    expect(await readDiskTree(disk, '/Shared')).toEqual({ '/aaa.txt': 'one' });
  });

  it('does not overwrite a name that differs only in letter case', async () => {
    const { shared, disk } = await startStore();

    await shared.uploadFile('/aaa.txt', 'one');
    await shared.uploadFile('/Aaa.txt', 'two');

    expect(await readDiskTree(disk, '/Shared')).toEqual({
      '/aaa.txt': 'one',
      '/Aaa (2).txt': 'two',
    });
  });

  it('does not overwrite a file that another program has only just added', async () => {
    const { shared, disk } = await startStore();
    await writeOutsideFile(disk, '/Shared/a.txt', 'outside');

    await shared.uploadFile('/a.txt', 'uploaded');

    expect(await readDiskTree(disk, '/Shared')).toEqual({
      '/a.txt': 'outside',
      '/a (2).txt': 'uploaded',
    });
  });

  it('shows forbidden names as given, also after the index is rebuilt', async () => {
    const { shared, restart, indexFile } = await startStore();
    for (const path of ['/con.txt', '/a:b.jpg', '/a?b.jpg', '/notes.', '/why?/x\\y'])
      await shared.uploadFile(path, path);

    await restart(indexFile.delete);

    expect(await shared.listPaths()).toEqual([
      '/a:b.jpg',
      '/a?b.jpg',
      '/con.txt',
      '/notes.',
      '/why?',
      '/why?/x\\y',
    ]);
  });

  it('stores any path inside the space or refuses it clearly', async () => {
    const { shared, disk } = await startStore();
    const storedTexts: string[] = [];

    await fc.assert(
      fc.asyncProperty(edgeCasePaths, async (path) => {
        const text = `content ${storedTexts.length}`;
        try {
          await shared.uploadFile(path, text);
          storedTexts.push(text);
        } catch (error) {
          expect(error instanceof TuckloftError && error.status).toBe(400);
        }
      }),
    );

    const diskTexts = Object.values(await readDiskTree(disk, '/Shared')).filter(
      (text) => text !== null,
    );
    expect(diskTexts.sort()).toEqual(storedTexts.sort());
  });
});

describe('limits', () => {
  it.each([
    ['/../secret.txt', 'A name cannot be ".."'],
    [`/${'a'.repeat(MAX_NAME_BYTES + 1)}`, 'A name can be at most 255 bytes long'],
    ['/a'.repeat(MAX_PATH_DEPTH + 1), 'A path can be at most 64 levels deep'],
    [`/${'a'.repeat(MAX_PATH_BYTES / 8)}`.repeat(8), 'A path can be at most 1024 bytes long'],
  ])('refuses path %# with its reason', async (path, message) => {
    const { shared } = await startTestFileStore(cleanup);

    await expect(shared.uploadFile(path, 'text')).rejects.toThrow(message);
  });

  it('refuses a move that would take a descendant past the depth limit', async () => {
    const { shared } = await startTestFileStore(cleanup);
    await shared.createFolder('/a'.repeat(MAX_PATH_DEPTH));
    const { id } = await shared.getFile('/a');

    await expect(
      shared.runOperation({ type: 'move', fileId: id, parentPath: '/b' }),
    ).rejects.toThrow('would become too long');
  });
});

describe('symbolic links', () => {
  async function startStoreBesideSecret() {
    const outsideDirectory = await createTemporaryDirectory(cleanup);
    await writeFile(join(outsideDirectory, 'a.txt'), 'secret');
    return { ...(await startFileStoreOnRealDisk(cleanup)), outsideDirectory };
  }

  it('does not list a link', async () => {
    const { shared, directory, outsideDirectory, scanDisk } = await startStoreBesideSecret();
    await symlink(outsideDirectory, join(directory, 'Shared/link'));

    await scanDisk();

    expect(await shared.listPaths()).toEqual([]);
  });

  it('refuses an upload through a link', async () => {
    const { shared, directory, outsideDirectory } = await startStoreBesideSecret();
    await symlink(outsideDirectory, join(directory, 'Shared/link'));

    await expect(shared.uploadFile('/link/b.txt', 'text')).rejects.toThrow(
      'links are not followed',
    );

    expect(await readdir(outsideDirectory)).toEqual(['a.txt']);
  });

  it('refuses a download through a folder that became a link', async () => {
    const { shared, disk, directory, outsideDirectory } = await startStoreBesideSecret();
    const { id } = await shared.uploadFile('/Folder/a.txt', 'public');
    await disk.rename('/Shared/Folder', '/elsewhere');
    await symlink(outsideDirectory, join(directory, 'Shared/Folder'));

    await expect(shared.readText(id)).rejects.toBeInstanceOf(TuckloftError);
  });
});
