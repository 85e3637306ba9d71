import { deleteIfPresent } from '@tuckloft/app/src/phone/files/file-streams';
import { openPhoneDisk } from '@tuckloft/app/src/phone/storage-mode/phone-disk';
import { systemClock } from '@tuckloft/core/ports/clock';
import type { Disk } from '@tuckloft/vault/disk/disk';
import { withOpenFile } from '@tuckloft/vault/disk/disk-files';
import { MARKER_BACKUP_PATH, MARKER_PATH } from '@tuckloft/vault/storage/layout';
import { Directory, File, Paths } from 'expo-file-system';
import { DISK_CONFORMANCE_CASES } from '../support/vault/disk-conformance';
import { readDiskText, writeOutsideFile } from '../support/vault/disk-tree';

jest.mock('expo-file-system', () => jest.requireActual<object>('./file-system-stand-in'));

const root = new Directory(Paths.document, 'storage');
let disk: Disk;

beforeEach(async () => {
  jest.restoreAllMocks();
  deleteIfPresent(root);
  disk = await openPhoneDisk(root, systemClock);
});
afterAll(() => Paths.document.delete());

it.each(Object.entries(DISK_CONFORMANCE_CASES))('%s', (_name, runCase) => runCase(disk));

it('stores a name with characters that Android refuses in a URI', async () => {
  await writeOutsideFile(disk, '/a [1]|^.txt', 'text');
  expect(await disk.listDirectory('/')).toMatchObject([{ name: 'a [1]|^.txt', sizeBytes: 4 }]);
});

it('does not create a file over a directory', async () => {
  await writeOutsideFile(disk, '/directory/a', 'text');
  await expect(disk.openFile('/directory', 'write')).rejects.toMatchObject({ code: 'conflict' });
  expect(await readDiskText(disk, '/directory/a')).toBe('text');
});

it('copies nothing when a truncated tail is written again', async () => {
  await writeOutsideFile(disk, '/a', '012345');
  const createFile = jest.spyOn(File.prototype, 'create');
  await withOpenFile(disk, '/a', 'write', async (file) => {
    await file.truncate(2);
    await file.write([Buffer.from('abcde')], 2);
  });
  expect(await readDiskText(disk, '/a')).toBe('01abcde');
  expect(createFile).not.toHaveBeenCalled();
});

it('keeps the stat of a file that is renamed while open', async () => {
  await writeOutsideFile(disk, '/a', 'text');
  await withOpenFile(disk, '/a', 'read', async (file) => {
    await disk.rename('/a', '/b');
    expect(await file.stat()).toEqual(await disk.stat('/b'));
  });
});

it('restores a marker whose replacement was interrupted', async () => {
  await writeOutsideFile(disk, MARKER_BACKUP_PATH, 'marker');
  expect(await readDiskText(await openPhoneDisk(root, systemClock), MARKER_PATH)).toBe('marker');
});

it('reports a failure without free space as disk_full', async () => {
  jest.replaceProperty(Paths, 'availableDiskSpace', 0);
  jest.spyOn(File.prototype, 'create').mockImplementation(() => {
    throw new Error('No space left on device');
  });
  await expect(disk.openFile('/a', 'write')).rejects.toMatchObject({ code: 'disk_full' });
});
