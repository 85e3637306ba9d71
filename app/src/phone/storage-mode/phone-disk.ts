import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { Clock } from '@tuckloft/core/ports/clock';
import { getParentPath, splitPath } from '@tuckloft/core/rules/paths';
import type { Disk, DiskEntry, DiskFile, DiskStat } from '@tuckloft/vault/disk/disk';
import { MARKER_BACKUP_PATH, MARKER_PATH } from '@tuckloft/vault/storage/layout';
import { Directory, File, Paths } from 'expo-file-system';
import { getChildUri } from '../files/file-uri';
import { createDiskCallRunner } from './disk-calls';
import { getFileStat, openPhoneDiskFile } from './phone-disk-file';

/** A phone with no free space cannot open its own databases, or install an update. */
const SYSTEM_RESERVE_BYTES = 250_000_000;

function getItemStat(item: File | Directory): DiskStat {
  if (item instanceof File) return getFileStat(item);
  // expo-file-system would walk the whole tree for a directory's size and time.
  return { kind: 'directory', sizeBytes: 0, modifiedAtMs: 0, inode: null };
}

/** Resolves the paths of a `Disk` below `root`. */
function createPathResolver(root: Directory) {
  function getUri(path: string): string {
    const names = splitPath(path);
    if (names.some((name) => name === '.' || name === '..' || name.includes('\0'))) {
      throw new TuckloftError('invalid_path');
    }
    return getChildUri(root, names);
  }

  function findItem(path: string): File | Directory | null {
    const file = new File(getUri(path));
    if (file.exists) return file;
    const directory = new Directory(getUri(path));
    return directory.exists ? directory : null;
  }

  function requireDirectory(path: string): Directory {
    const directory = new Directory(getUri(path));
    if (!directory.exists) throw new TuckloftError('not_found');
    return directory;
  }

  /** The checks matter: on iOS `File.create` deletes a directory that is in its way. */
  function getUnusedUri(path: string): string {
    if (findItem(path)) throw new TuckloftError('conflict');
    requireDirectory(getParentPath(path));
    return getUri(path);
  }

  return { findItem, requireDirectory, getUnusedUri };
}

/** A storage directory inside the app's sandbox, where no other program writes or makes links. */
export async function openPhoneDisk(root: Directory, clock: Clock): Promise<Disk> {
  const { findItem, requireDirectory, getUnusedUri } = createPathResolver(root);
  const runCall = createDiskCallRunner(clock);

  /** `replaceFile` deletes before it moves, so a kill in between can leave only the marker's backup. */
  async function restoreMarker(): Promise<void> {
    if (findItem(MARKER_PATH)) return;
    const backup = findItem(MARKER_BACKUP_PATH);
    if (backup) await backup.copy(new File(getUnusedUri(MARKER_PATH)));
  }

  function stat(path: string): DiskStat | null {
    const item = findItem(path);
    return item && getItemStat(item);
  }

  async function listDirectory(path: string): Promise<DiskEntry[]> {
    const entries: DiskEntry[] = [];
    for (const item of await runCall(() => requireDirectory(path).list())) {
      await runCall(() => {
        // iOS lists names decomposed, and accepts either form.
        if (item.exists) entries.push({ name: item.name.normalize('NFC'), ...getItemStat(item) });
      });
    }
    return entries;
  }

  function createDirectory(path: string): void {
    if (!(findItem(path) instanceof Directory)) new Directory(getUnusedUri(path)).create();
  }

  function openFile(path: string, mode: 'read' | 'write'): DiskFile {
    if (mode === 'write' && !findItem(path)) new File(getUnusedUri(path)).create();
    const item = findItem(path);
    if (!(item instanceof File)) throw new TuckloftError(item ? 'conflict' : 'not_found');
    return openPhoneDiskFile(item, mode, runCall);
  }

  function rename(fromPath: string, toPath: string): void {
    const item = findItem(fromPath);
    if (!item) throw new TuckloftError('not_found');
    const uri = getUnusedUri(toPath);
    item.moveSync(item instanceof File ? new File(uri) : new Directory(uri));
  }

  function replaceFile(fromPath: string, toPath: string): void {
    const target = findItem(toPath);
    if (target instanceof File && findItem(fromPath)) target.delete();
    rename(fromPath, toPath);
  }

  function remove(path: string): void {
    const item = findItem(path);
    if (item instanceof Directory && item.list().length > 0) throw new TuckloftError('conflict');
    item?.delete();
  }

  await runCall(() => root.create({ intermediates: true, idempotent: true }));
  await runCall(restoreMarker);
  return {
    isDurable: false,
    getVolume: async () => ({
      freeBytes: Math.max(0, Paths.availableDiskSpace - SYSTEM_RESERVE_BYTES),
      maxFileBytes: null,
      nameRules: 'posix',
    }),
    stat: (path) => runCall(() => stat(path)),
    listDirectory,
    createDirectory: (path) => runCall(() => createDirectory(path)),
    openFile: (path, mode) => runCall(() => openFile(path, mode)),
    rename: (fromPath, toPath) => runCall(() => rename(fromPath, toPath)),
    replaceFile: (fromPath, toPath) => runCall(() => replaceFile(fromPath, toPath)),
    remove: (path) => runCall(() => remove(path)),
    flushDirectory: async () => {},
    // There is no outside change to report. Null would make the scanner poll.
    watchDirectory: () => () => {},
  };
}
