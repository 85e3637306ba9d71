import { hash } from 'node:crypto';
import { lstatSync, renameSync, utimesSync } from 'node:fs';
import { lstat, mkdir, rm } from 'node:fs/promises';
import { dirname, resolve, sep } from 'node:path';
import { createBatcher } from '@tuckloft/core/async/batcher';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { FileSink, LocalFiles } from '@tuckloft/core/ports/local-files';
import {
  getBaseName,
  getNumberedName,
  getParentPath,
  normalizePath,
  ROOT_PATH,
} from '@tuckloft/core/rules/paths';
import { toDiskName } from '@tuckloft/vault/disk/disk-names';
import { createFileSource, readLocalFile } from './file-source';
import { flushDirectory } from '../../disk/flush-directory';
import { hasSystemCode, ignoreMissingPath } from '../../disk/system-errors';
import { writeContent } from './write-content';

/** Where one file goes. It gets the first numbered form of its name that nothing uses. */
export interface DownloadTarget {
  /** Number 1 gives the name as it is. */
  getNumberedPath(number: number): string;
  openSink(transferId: string): FileSink;
}

/** `LocalFiles` on a computer: URIs are absolute paths, and no download leaves one directory. */
export interface DownloadDirectory extends LocalFiles {
  /** Creates a subdirectory with its ancestors, and resolves to its absolute path. */
  createDirectory(relativePath: string): Promise<string>;
  /** Creates the parent directories. */
  prepareFile(relativePath: string): Promise<DownloadTarget>;
}

function toLocalName(name: string): string {
  return process.platform === 'win32' ? toDiskName(name, hash('sha256', name), 'windows') : name;
}

/** Unlike `join`, it does not parse `directory` again for each file. */
function toChildPath(directory: string, name: string): string {
  return directory.endsWith(sep) ? directory + name : directory + sep + name;
}

/** Synchronous, so that no other download takes the name between the check and the rename. */
function renameToFreePath(partialPath: string, target: DownloadTarget): string {
  for (let number = 1; ; number++) {
    const path = target.getNumberedPath(number);
    if (lstatSync(path, { throwIfNoEntry: false })) continue;
    renameSync(partialPath, path);
    return path;
  }
}

export function createDownloadDirectory(rootDirectory: string): DownloadDirectory {
  const directories = new Map<string, Promise<string>>();
  const flushParentDirectory = createBatcher(Infinity, async (directory, paths: string[]) => {
    await flushDirectory(directory);
    return paths;
  });

  async function createRootDirectory(): Promise<string> {
    const directory = resolve(rootDirectory);
    const firstCreatedDirectory = await mkdir(directory, { recursive: true });
    if (firstCreatedDirectory) await flushDirectory(dirname(firstCreatedDirectory));
    return directory;
  }

  async function createSubdirectory(path: string): Promise<string> {
    const parentDirectory = await ensureDirectory(getParentPath(path));
    const directory = toChildPath(parentDirectory, toLocalName(getBaseName(path)));
    try {
      await mkdir(directory);
    } catch (error) {
      if (!hasSystemCode(error, 'EEXIST')) throw error;
      // `lstat` does not follow a symbolic link, which could lead out of the root directory.
      if ((await lstat(directory)).isDirectory()) return directory;
      throw new TuckloftError('invalid_path', `${directory} is a file or link, not a folder`);
    }
    return flushParentDirectory(parentDirectory, directory);
  }

  function ensureDirectory(path: string): Promise<string> {
    const directory =
      directories.get(path) ??
      (path === ROOT_PATH ? createRootDirectory() : createSubdirectory(path));
    directories.set(path, directory);
    return directory;
  }

  async function prepareFile(relativePath: string): Promise<DownloadTarget> {
    const path = normalizePath(`/${relativePath}`);
    const directory = await ensureDirectory(getParentPath(path));
    const name = toLocalName(getBaseName(path));
    const target: DownloadTarget = {
      getNumberedPath: (number) => toChildPath(directory, getNumberedName(name, number)),
      openSink: (transferId) => openSink(transferId, directory, target),
    };
    return target;
  }

  function openSink(transferId: string, directory: string, target: DownloadTarget): FileSink {
    const partialPath = toChildPath(directory, `.tuckloft-${transferId}.part`);
    return {
      getSize: async () => (await ignoreMissingPath(lstat(partialPath)))?.size ?? 0,
      read: () => readLocalFile(partialPath),
      write: (offset, content) => writeContent(partialPath, offset, content),
      async commit({ modifiedAtMs }) {
        utimesSync(partialPath, new Date(), new Date(modifiedAtMs));
        return flushParentDirectory(directory, renameToFreePath(partialPath, target));
      },
      discard: () => rm(partialPath, { force: true }),
    };
  }

  return {
    createDirectory: async (relativePath) => ensureDirectory(normalizePath(`/${relativePath}`)),
    prepareFile,
    openSink: async (transferId, relativePath) =>
      (await prepareFile(relativePath)).openSink(transferId),
    openSource: async (path) => createFileSource(path),
    // A path holds no resource.
    releaseSource: async () => {},
  };
}
