import { mkdir, stat, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTreeWatcher } from '@tuckloft/agent/disk/directory-watcher';
import { toDiskError } from '@tuckloft/agent/disk/disk-errors';
import { createNodeDisk } from '@tuckloft/agent/disk/node-disk';
import { FAT_MAX_FILE_BYTES, LINUX_FILE_SYSTEMS, toDiskVolume } from '@tuckloft/agent/disk/volume';
import { allocateTransient } from '@tuckloft/agent/memory/transient-buffers';
import { getNodePlatform } from '@tuckloft/agent/serve/node-platform';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { createCleanupStack } from '../support/cleanup-stack';
import { readDiskTree } from '../support/vault/disk-tree';
import { createTemporaryDirectory } from '../support/temporary-directory';

const cleanup = createCleanupStack();
afterEach(cleanup.runAll);

const EXT4_TYPE = 0xef53;

describe.skipIf(process.platform === 'win32')('directory modes', () => {
  it.each(['/Private', '/Copies', '/.tuckloft'])('closes %s to other users', async (path) => {
    const directory = await createTemporaryDirectory(cleanup);

    await createNodeDisk(directory).createDirectory(path);

    expect((await stat(join(directory, path))).mode & 0o777).toBe(0o700);
  });
});

describe('two renames at once', () => {
  // A disk can take two listed names for one, as a case-folding one does with "ß" and "ss".
  it('do not overwrite each other at one destination', async () => {
    const directory = await createTemporaryDirectory(cleanup);
    for (const name of ['a', 'b']) await writeFile(join(directory, name), name);
    const disk = createNodeDisk(directory);

    await Promise.allSettled([disk.rename('/a', '/c'), disk.rename('/b', '/c')]);

    expect(await readDiskTree(disk, '')).toEqual({ '/b': 'b', '/c': 'a' });
  });
});

it('frees the blocks that it has joined, and keeps their bytes', async () => {
  const blocks = ['a', 'b'].map((letter) => allocateTransient(16_000).fill(letter));

  const joinedBlock = createNodeDisk('.').joinBlocks?.(blocks);

  await expect.poll(() => blocks.map(({ byteLength }) => byteLength)).toEqual([0, 0]);
  expect(String(joinedBlock)).toBe('a'.repeat(16_000) + 'b'.repeat(16_000));
});

describe('symbolic links', () => {
  it('does not open a file that is a link', async () => {
    const directory = await createTemporaryDirectory(cleanup);
    await writeFile(join(directory, 'target'), 'text');
    await symlink('target', join(directory, 'link'));

    await expect(createNodeDisk(directory).openFile('/link', 'read')).rejects.toMatchObject({
      code: 'invalid_path',
    });
  });

  it('does not follow a link that replaced a directory which it has used', async () => {
    const directory = await createTemporaryDirectory(cleanup);
    await mkdir(join(directory, 'album/day'), { recursive: true });
    await symlink('moved', join(directory, 'link'));
    const disk = createNodeDisk(directory);
    await disk.stat('/album/day/a');

    await disk.rename('/album', '/moved');
    await disk.rename('/link', '/album');

    await expect(disk.stat('/album/day/a')).rejects.toMatchObject({ code: 'invalid_path' });
  });

  it('accepts a storage directory that is itself a link', async () => {
    const directory = await createTemporaryDirectory(cleanup);
    await mkdir(join(directory, 'target'));
    await writeFile(join(directory, 'target/a'), 'text');
    await symlink('target', join(directory, 'link'));

    expect(await readDiskTree(createNodeDisk(join(directory, 'link')), '')).toEqual({
      '/a': 'text',
    });
  });
});

it.each([
  ['ext4', 'linux', EXT4_TYPE, { nameRules: 'posix', maxFileBytes: null }],
  [
    'FAT32',
    'linux',
    LINUX_FILE_SYSTEMS.fat,
    { nameRules: 'windows', maxFileBytes: FAT_MAX_FILE_BYTES },
  ],
  ['exFAT', 'linux', LINUX_FILE_SYSTEMS.exfat, { nameRules: 'windows', maxFileBytes: null }],
  ['NTFS', 'win32', 0, { nameRules: 'windows', maxFileBytes: null }],
] as const)('describes %s on %s', (_name, platform, type, expected) => {
  expect(toDiskVolume({ type, bavail: 10, bsize: 512 }, platform)).toEqual({
    freeBytes: 5120,
    ...expected,
  });
});

it.each([
  ['ENOSPC', 'Disk full'],
  ['EFBIG', 'The file is too large for this disk'],
  ['EBUSY', 'Another program is using the file'],
  ['EIO', 'The storage device could not use its disk'],
])('reports %s as "%s"', (code, message) => {
  expect(toDiskError(Object.assign(new Error('/private/path'), { code, errno: -1 }))).toMatchObject(
    { message },
  );
});

it.each([
  ['win32', '', 'windows'],
  ['darwin', '', 'macos'],
  ['linux', '', 'linux'],
  ['linux', '/etc/synoinfo.conf', 'nas'],
] as const)('reports %s with "%s" as %s', (systemPlatform, existingPath, expected) => {
  expect(getNodePlatform(systemPlatform, (path) => path === existingPath)).toBe(expected);
});

it('passes an event of the shared recursive watch to the listener of its directory', async () => {
  const directory = await createTemporaryDirectory(cleanup);
  const albumDirectory = join(directory, 'Album');
  await mkdir(albumDirectory);
  const listener = vi.fn();
  const unsubscribe = createTreeWatcher(directory)(albumDirectory, listener);
  cleanup.add(() => unsubscribe?.());

  await writeFile(join(albumDirectory, 'a.txt'), 'text');

  await expect.poll(() => listener).toHaveBeenCalled();
});
