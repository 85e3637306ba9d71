import { lstatSync } from 'node:fs';
import { sep } from 'node:path';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import { splitPath } from '@tuckloft/core/rules/paths';
import type { DiskStat } from '@tuckloft/vault/disk/disk';
import { toDiskStat } from './node-file';
import { hasSystemCode } from './system-errors';

/** Synchronous, because a cached lstat takes microseconds and a worker thread costs far more. */
export function statPath(systemPath: string): DiskStat | null {
  try {
    const stats = lstatSync(systemPath, { bigint: true, throwIfNoEntry: false });
    return stats ? toDiskStat(stats) : null;
  } catch (error) {
    if (hasSystemCode(error, 'ENOTDIR')) return null;
    throw error;
  }
}

export function refuseLink(systemPath: string): DiskStat | null {
  const stat = statPath(systemPath);
  if (stat?.kind === 'other') {
    throw new TuckloftError('invalid_path', 'That location is a link, and links are not followed');
  }
  return stat;
}

export interface RootedPaths {
  /** Nothing between the root and the last segment may be a link. */
  toSystemPath(path: string): string;
  /** Like `toSystemPath`, for an entry that is about to be moved or removed. */
  toVacatedPath(path: string): string;
}

/**
 * Maps paths to `rootPath`, which ends with a separator. The files of one commit share their
 * directories, so a directory is checked once per turn of the event loop.
 */
export function createRootedPaths(rootPath: string): RootedPaths {
  const checkedDirectories = new Set<string>();

  function checkDirectory(systemPath: string): void {
    if (checkedDirectories.has(systemPath) || refuseLink(systemPath)?.kind !== 'directory') return;
    if (checkedDirectories.size === 0) setImmediate(() => checkedDirectories.clear());
    checkedDirectories.add(systemPath);
  }

  function toSystemPath(path: string): string {
    let systemPath = rootPath;
    for (const name of splitPath(path)) {
      if (name === '.' || name === '..' || name.includes(sep) || name.includes('\0'))
        throw new TuckloftError('invalid_path');
      if (systemPath !== rootPath) checkDirectory(systemPath);
      systemPath = systemPath === rootPath ? systemPath + name : systemPath + sep + name;
    }
    return systemPath;
  }

  return {
    toSystemPath,
    toVacatedPath(path) {
      const systemPath = toSystemPath(path);
      if (checkedDirectories.has(systemPath)) checkedDirectories.clear();
      return systemPath;
    },
  };
}
