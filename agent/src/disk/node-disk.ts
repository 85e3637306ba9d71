import { renameSync } from 'node:fs';
import { mkdir, readdir, rmdir, statfs, unlink } from 'node:fs/promises';
import { join, resolve, sep } from 'node:path';
import { setImmediate as yieldToEventLoop, setTimeout as sleep } from 'node:timers/promises';
import { hasErrorCode, TuckloftError } from '@tuckloft/core/contract/errors';
import { foldCase, getParentPath, ROOT_PATH } from '@tuckloft/core/rules/paths';
import type { Disk, DiskEntry, DiskStat } from '@tuckloft/vault/disk/disk';
import { SHARED_DIRECTORY } from '@tuckloft/vault/storage/layout';
import { consumeTransient, markTransient } from '../memory/transient-buffers';
import { flushDirectory } from './flush-directory';
import { ignoreMissingPath } from './system-errors';
import { createTreeWatcher, watchSingleDirectory } from './directory-watcher';
import { skipIfUnsupported, toDiskError, withDiskErrors } from './disk-errors';
import { openNodeFile } from './node-file';
import { createRootedPaths, refuseLink, statPath } from './rooted-paths';
import type { StageSystemFile } from './staging-thread';
import { toDiskVolume } from './volume';

const MAX_BLOCKING_MS = 10;
/** Virus scanners and search indexers briefly lock a new file. */
const BUSY_RETRY_DELAYS_MS = [20, 100, 500];

/** A literal takes less memory than a spread, which counts in a directory of 50,000 files. */
function toDiskEntry(name: string, { kind, sizeBytes, modifiedAtMs, inode }: DiskStat): DiskEntry {
  return { name, kind, sizeBytes, modifiedAtMs, inode };
}

async function listDirectory(systemPath: string): Promise<DiskEntry[]> {
  refuseLink(systemPath);
  const entries: DiskEntry[] = [];
  let yieldAtMs = performance.now() + MAX_BLOCKING_MS;
  for (const name of await readdir(systemPath)) {
    const stat = statPath(systemPath + sep + name);
    if (stat) entries.push(toDiskEntry(name, stat));
    if (performance.now() < yieldAtMs) continue;
    await yieldToEventLoop();
    yieldAtMs = performance.now() + MAX_BLOCKING_MS;
  }
  return entries;
}

/** Closes every top-level directory except the shared space to the computer's other users. */
function getDirectoryMode(path: string): number {
  return getParentPath(path) === ROOT_PATH && path !== SHARED_DIRECTORY ? 0o700 : 0o777;
}

async function createDirectory(systemPath: string, mode: number): Promise<void> {
  try {
    await mkdir(systemPath, { mode });
  } catch (error) {
    if (statPath(systemPath)?.kind !== 'directory') throw error;
  }
}

async function retryWhileBusy(operation: () => void): Promise<void> {
  for (const delayMs of BUSY_RETRY_DELAYS_MS) {
    try {
      return operation();
    } catch (error) {
      if (!hasErrorCode(toDiskError(error), 'file_busy')) throw error;
      await sleep(delayMs);
    }
  }
  return operation();
}

/** Synchronous, so that no other rename takes `toPath` between the check and the call. */
function renameWithoutReplacing(fromPath: string, toPath: string): void {
  const target = statPath(toPath);
  // On a case-insensitive disk both spellings name the same file.
  if (
    target &&
    (foldCase(fromPath) !== foldCase(toPath) || statPath(fromPath)?.inode !== target.inode)
  ) {
    throw new TuckloftError('conflict');
  }
  renameSync(fromPath, toPath);
}

async function removePath(systemPath: string): Promise<void> {
  const stat = statPath(systemPath);
  if (stat)
    await ignoreMissingPath(stat.kind === 'directory' ? rmdir(systemPath) : unlink(systemPath));
}

function joinBlocks(blocks: Uint8Array[]): Uint8Array {
  const joinedBlock = markTransient(Buffer.concat(blocks));
  for (const block of blocks) consumeTransient(block);
  return joinedBlock;
}

/** A storage directory on a computer. `storageDirectory` itself may be a link or a mount point. */
export function createNodeDisk(storageDirectory: string, stageFile?: StageSystemFile): Disk {
  // The trailing separator makes lstat follow a root that is a link.
  const rootPath = join(resolve(storageDirectory), sep);
  const { toSystemPath, toVacatedPath } = createRootedPaths(rootPath);
  const watchDirectory =
    process.platform === 'linux' ? watchSingleDirectory : createTreeWatcher(resolve(rootPath));

  return {
    isDurable: true,
    getVolume: () =>
      withDiskErrors(async () => toDiskVolume(await statfs(rootPath), process.platform)),
    stat: (path) => withDiskErrors(() => statPath(toSystemPath(path))),
    listDirectory: (path) => withDiskErrors(() => listDirectory(toSystemPath(path))),
    createDirectory: (path) =>
      withDiskErrors(() => createDirectory(toSystemPath(path), getDirectoryMode(path))),
    openFile: (path, mode) => withDiskErrors(() => openNodeFile(toSystemPath(path), mode)),
    stageFile:
      stageFile &&
      ((path, buffers, modifiedAtMs) =>
        withDiskErrors(() => stageFile(toSystemPath(path), buffers, modifiedAtMs))),
    joinBlocks,
    rename: (fromPath, toPath) =>
      withDiskErrors(() =>
        retryWhileBusy(() => renameWithoutReplacing(toVacatedPath(fromPath), toSystemPath(toPath))),
      ),
    replaceFile: (fromPath, toPath) =>
      withDiskErrors(() =>
        retryWhileBusy(() => renameSync(toVacatedPath(fromPath), toSystemPath(toPath))),
      ),
    remove: (path) => withDiskErrors(() => removePath(toVacatedPath(path))),
    flushDirectory: (path) => skipIfUnsupported(() => flushDirectory(toSystemPath(path))),
    watchDirectory: (path, listener) => watchDirectory(resolve(join(rootPath, path)), listener),
  };
}
