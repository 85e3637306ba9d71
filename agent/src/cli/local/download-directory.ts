import { hash } from 'node:crypto';
import { lstatSync, renameSync, utimesSync } from 'node:fs';
import { lstat, mkdir, rm } from 'node:fs/promises';
import { basename, dirname, join, resolve } from 'node:path';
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

const NAME_RULES = process.platform === 'win32' ? 'windows' : 'posix';

/** `LocalFiles` on a computer: URIs are absolute paths, and no download leaves one directory. */
export interface DownloadDirectory extends LocalFiles {
  /** Creates a subdirectory with its ancestors, and resolves to its absolute path. */
  createDirectory(relativePath: string): Promise<string>;
  /** Creates the parent directories, and resolves to the path that the file gets if that is free. */
  prepareFilePath(relativePath: string): Promise<string>;
}

const toLocalName = (name: string) => toDiskName(name, hash('sha256', name), NAME_RULES);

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
    const directory = join(parentDirectory, toLocalName(getBaseName(path)));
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

  async function prepareFilePath(relativePath: string): Promise<string> {
    const path = normalizePath(`/${relativePath}`);
    return join(await ensureDirectory(getParentPath(path)), toLocalName(getBaseName(path)));
  }

  /** Renames to the first numbered form of `preferredPath` that nothing uses. */
  async function renameToFreePath(partialPath: string, preferredPath: string): Promise<string> {
    for (let number = 1; ; number++) {
      const path = join(dirname(preferredPath), getNumberedName(basename(preferredPath), number));
      // Synchronous, so that no other download takes the name between the check and the rename.
      if (lstatSync(path, { throwIfNoEntry: false })) continue;
      renameSync(partialPath, path);
      return flushParentDirectory(dirname(path), path);
    }
  }

  async function openSink(transferId: string, relativePath: string): Promise<FileSink> {
    const preferredPath = await prepareFilePath(relativePath);
    const partialPath = join(dirname(preferredPath), `.tuckloft-${transferId}.part`);
    return {
      getSize: async () => (await ignoreMissingPath(lstat(partialPath)))?.size ?? 0,
      read: () => readLocalFile(partialPath),
      write: (offset, content) => writeContent(partialPath, offset, content),
      async commit({ modifiedAtMs }) {
        utimesSync(partialPath, new Date(), new Date(modifiedAtMs));
        return renameToFreePath(partialPath, preferredPath);
      },
      discard: () => rm(partialPath, { force: true }),
    };
  }

  return {
    createDirectory: async (relativePath) => ensureDirectory(normalizePath(`/${relativePath}`)),
    prepareFilePath,
    openSink,
    openSource: async (path) => createFileSource(path),
    // A path holds no resource.
    releaseSource: async () => {},
  };
}
