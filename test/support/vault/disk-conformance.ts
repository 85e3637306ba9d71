import assert from 'node:assert/strict';
import type { Disk } from '@tuckloft/vault/disk/disk';
import { withOpenFile } from '@tuckloft/vault/disk/disk-files';
import { toDiskName } from '@tuckloft/vault/disk/disk-names';
import { readDiskText, readDiskTree, writeOutsideFile } from './disk-tree';

/**
 * What every `Disk` must do. Each case takes an empty disk and needs no test runner:
 * `it.each(Object.entries(DISK_CONFORMANCE_CASES))('%s', (_name, runCase) => runCase(disk))`.
 */
export const DISK_CONFORMANCE_CASES: Record<string, (disk: Disk) => Promise<void>> = {
  async 'writes several buffers at an offset and keeps the rest'(disk) {
    await writeOutsideFile(disk, '/a', '0123456789');
    await withOpenFile(disk, '/a', 'write', (file) =>
      file.write([Buffer.from('ab'), Buffer.from('c')], 2),
    );
    assert.equal(await readDiskText(disk, '/a'), '01abc56789');
  },
  async 'reads back through the handle that wrote'(disk) {
    const buffer = Buffer.alloc(4);
    await withOpenFile(disk, '/a', 'write', async (file) => {
      await file.write([Buffer.from('text')], 0);
      await file.flush();
      await file.read(buffer, 0);
    });
    assert.equal(buffer.toString(), 'text');
  },
  async 'reads short only at the end of a file'(disk) {
    await writeOutsideFile(disk, '/a', '012345');
    const byteCounts = await withOpenFile(disk, '/a', 'read', (file) =>
      Promise.all([0, 4, 9].map((offset) => file.read(new Uint8Array(4), offset))),
    );
    assert.deepEqual(byteCounts, [4, 2, 0]);
  },
  async 'truncates a file'(disk) {
    await writeOutsideFile(disk, '/a', '012345');
    await withOpenFile(disk, '/a', 'write', (file) => file.truncate(2));
    assert.equal(await readDiskText(disk, '/a'), '01');
  },
  async 'has no stat for what is absent'(disk) {
    await writeOutsideFile(disk, '/file', 'text');
    assert.deepEqual(
      await Promise.all(['/absent', '/absent/a', '/file/a'].map((path) => disk.stat(path))),
      [null, null, null],
    );
  },
  async 'gives the same stat by path, by handle and in a listing'(disk) {
    await writeOutsideFile(disk, '/directory/a', 'text');
    const stat = await disk.stat('/directory/a');
    assert.deepEqual([stat?.kind, stat?.sizeBytes], ['file', 4]);
    assert.deepEqual(await withOpenFile(disk, '/directory/a', 'read', (file) => file.stat()), stat);
    assert.deepEqual(await disk.listDirectory('/directory'), [{ name: 'a', ...stat }]);
  },
  async 'fails with not_found for what is absent'(disk) {
    await assert.rejects(disk.openFile('/absent', 'read'), { code: 'not_found' });
    await assert.rejects(disk.listDirectory('/absent'), { code: 'not_found' });
    await assert.rejects(disk.rename('/absent', '/b'), { code: 'not_found' });
  },
  async 'never creates a missing parent'(disk) {
    await writeOutsideFile(disk, '/a', 'text');
    await assert.rejects(disk.openFile('/absent/a', 'write'), { code: 'not_found' });
    await assert.rejects(disk.createDirectory('/absent/a'), { code: 'not_found' });
    await assert.rejects(disk.rename('/a', '/absent/a'), { code: 'not_found' });
  },
  async 'keeps the content of a directory that is created again'(disk) {
    await writeOutsideFile(disk, '/directory/a', 'text');
    await disk.createDirectory('/directory');
    assert.equal(await readDiskText(disk, '/directory/a'), 'text');
  },
  async 'does not create a directory over a file'(disk) {
    await writeOutsideFile(disk, '/a', 'text');
    await assert.rejects(disk.createDirectory('/a'), { code: 'conflict' });
  },
  async 'keeps the stat of a renamed file'(disk) {
    await writeOutsideFile(disk, '/directory/a', 'text');
    const stat = await disk.stat('/directory/a');
    await disk.rename('/directory/a', '/b');
    assert.deepEqual(await disk.stat('/b'), stat);
  },
  async 'renames a directory with its content'(disk) {
    await writeOutsideFile(disk, '/old/a', 'text');
    await disk.rename('/old', '/new');
    assert.deepEqual(await readDiskTree(disk, ''), { '/new': null, '/new/a': 'text' });
  },
  async 'never renames over another file'(disk) {
    await writeOutsideFile(disk, '/a', 'one');
    await writeOutsideFile(disk, '/b', 'two');
    await assert.rejects(disk.rename('/a', '/b'), { code: 'conflict' });
    assert.deepEqual(await readDiskTree(disk, ''), { '/a': 'one', '/b': 'two' });
  },
  async 'renames to another letter case'(disk) {
    await writeOutsideFile(disk, '/AAA.txt', 'text');
    await disk.rename('/AAA.txt', '/aaa.txt');
    assert.deepEqual(await readDiskTree(disk, ''), { '/aaa.txt': 'text' });
  },
  async 'replaces a file when asked to'(disk) {
    await writeOutsideFile(disk, '/a', 'one');
    await writeOutsideFile(disk, '/b', 'two');
    await disk.replaceFile('/a', '/b');
    assert.deepEqual(await readDiskTree(disk, ''), { '/b': 'one' });
  },
  async 'removes a file, an empty directory and what is absent'(disk) {
    await writeOutsideFile(disk, '/directory/a', 'text');
    for (const path of ['/directory/a', '/directory', '/directory/a']) await disk.remove(path);
    assert.deepEqual(await readDiskTree(disk, ''), {});
  },
  async 'does not remove a directory that has content'(disk) {
    await writeOutsideFile(disk, '/directory/a', 'text');
    await assert.rejects(disk.remove('/directory'), { code: 'conflict' });
  },
  async 'refuses a path with a parent segment'(disk) {
    await disk.createDirectory('/directory');
    await assert.rejects(disk.stat('/directory/..'), { code: 'invalid_path' });
    await assert.rejects(disk.openFile('/directory/../a', 'write'), { code: 'invalid_path' });
  },
  async 'stores every name that its declared rules allow'(disk) {
    const { nameRules } = await disk.getVolume();
    const givenNames = [
      'con.txt',
      'a:b.jpg',
      'notes.',
      'a #1?.txt',
      'x%20y',
      'caf\u00e9',
      '\u{1f600}',
      'n'.repeat(255),
    ];
    const diskNames = givenNames.map((name) => toDiskName(name, 'abcdef', nameRules));
    for (const name of diskNames) await writeOutsideFile(disk, `/${name}`, name);
    assert.deepEqual(
      await readDiskTree(disk, ''),
      Object.fromEntries(diskNames.map((name) => [`/${name}`, name])),
    );
  },
  async 'reports free space'(disk) {
    assert.ok((await disk.getVolume()).freeBytes > 0);
  },
};
