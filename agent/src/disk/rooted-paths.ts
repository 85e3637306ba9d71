import { lstatSync } from 'node:fs';
import { sep } from 'node:path';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import { getBaseName, splitPath } from '@tuckloft/core/rules/paths';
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

function checkName(name: string): string {
  if (name === '.' || name === '..' || name.includes(sep) || name.includes('\0'))
    throw new TuckloftError('invalid_path');
  return name;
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
  /** For each parent path that is checked from the root down, its system path and a separator. */
  const checkedPrefixes = new Map<string, string>();

  function forgetChecks(): void {
    checkedDirectories.clear();
    checkedPrefixes.clear();
  }

  function checkDirectory(systemPath: string): boolean {
    if (checkedDirectories.has(systemPath)) return true;
    if (refuseLink(systemPath)?.kind !== 'directory') return false;
    if (checkedDirectories.size === 0) setImmediate(forgetChecks);
    checkedDirectories.add(systemPath);
    return true;
  }

  function checkParent(parentPath: string): string {
    let prefix = rootPath;
    let isChecked = true;
    for (const name of splitPath(parentPath)) {
      const systemPath = prefix + checkName(name);
      if (!checkDirectory(systemPath)) isChecked = false;
      prefix = systemPath + sep;
    }
    if (isChecked) checkedPrefixes.set(parentPath, prefix);
    return prefix;
  }

  function toSystemPath(path: string): string {
    const name = getBaseName(path);
    if (name === '') return path === '' ? rootPath : toSystemPath(path.slice(0, -1));
    const parentPath = path.slice(0, -name.length);
    return (checkedPrefixes.get(parentPath) ?? checkParent(parentPath)) + checkName(name);
  }

  return {
    toSystemPath,
    toVacatedPath(path) {
      const systemPath = toSystemPath(path);
      if (checkedDirectories.has(systemPath)) forgetChecks();
      return systemPath;
    },
  };
}
