import { TuckloftError } from '@tuckloft/core/contract/errors';
import { MAX_NAME_BYTES, MAX_PATH_BYTES } from '@tuckloft/core/rules/limits';
import {
  countUtf8Bytes,
  foldCase,
  getBaseName,
  getNumberedName,
  getParentPath,
  joinPath,
  normalizePath,
  ROOT_PATH,
} from '@tuckloft/core/rules/paths';
import { addIdSuffix, toDiskName } from '../disk/disk-names';
import { createFileId, createFolderEntry, type Author, type Location } from './new-entries';
import type { StoredFile } from './stored-file';
import {
  addRecord,
  findAliasedFile,
  findPlannedFile,
  getPathKey,
  type Folder,
  type Transaction,
} from './transaction';

/** The longest name that keeps a child of `parentPath` within the path limit. */
export function getMaxNameBytes(parentPath: string): number {
  return Math.min(MAX_NAME_BYTES, MAX_PATH_BYTES - countUtf8Bytes(joinPath(parentPath, '')));
}

/** Returns the first numbered form of `requestedName` that neither the index nor the disk uses. */
export async function chooseLocation(
  transaction: Transaction,
  folder: Folder,
  requestedName: string,
  fileId: string,
): Promise<Location> {
  const maxNameBytes = getMaxNameBytes(folder.path);
  for (let number = 1; ; number++) {
    const name = getNumberedName(requestedName, number, maxNameBytes);
    const location = toLocation(
      folder,
      fileId,
      name,
      toDiskName(name, fileId, transaction.nameRules),
    );
    const existingEntry = await findPlannedFile(transaction, folder.spaceId, location.path);
    if (existingEntry && existingEntry.id !== fileId) continue;
    const aliasedFile = await findAliasedFile(transaction, folder, location.diskName);
    if (aliasedFile && aliasedFile.id !== fileId) continue;
    // On a case-insensitive disk, a change of letter case finds the file itself at its new path.
    if (existingEntry && foldCase(existingEntry.diskName) === foldCase(location.diskName))
      return location;
    if (!(await transaction.disk.stat(joinPath(folder.diskPath, location.diskName))))
      return location;
  }
}

/** Throws `invalid_path` or `invalid_name` when the result would pass a limit. */
export function toLocation(folder: Folder, id: string, name: string, diskName: string): Location {
  const path = normalizePath(joinPath(folder.path, name));
  return {
    id,
    spaceId: folder.spaceId,
    parentId: folder.id,
    path,
    name: getBaseName(path),
    diskName,
  };
}

/** Plans whatever the index and the disk lack of the folder at `path` and its ancestors. */
export async function prepareFolder(
  transaction: Transaction,
  spaceId: string,
  path: string,
  author: Author,
): Promise<Folder> {
  const pathKey = getPathKey(spaceId, path);
  const prepared = transaction.preparedFolders.get(pathKey);
  if (prepared) return prepared;

  let folder: Folder;
  if (path === ROOT_PATH) {
    folder = {
      spaceId,
      id: null,
      path,
      diskPath: transaction.storage.getSpace(spaceId).contentPath,
    };
    await prepareDirectory(transaction, getParentPath(folder.diskPath));
  } else {
    const parent = await prepareFolder(transaction, spaceId, getParentPath(path), author);
    const entry =
      (await findPlannedFile(transaction, spaceId, path)) ??
      (await addFolderEntry(transaction, parent, getBaseName(path), author));
    if (!entry.isFolder) throw createNameInUseError(entry.name);
    folder = toChildFolder(parent, entry);
  }
  await prepareDirectory(transaction, folder.diskPath);
  transaction.preparedFolders.set(pathKey, folder);
  return folder;
}

function toChildFolder(parent: Folder, { id, path, diskName }: Location): Folder {
  return { spaceId: parent.spaceId, id, path, diskPath: joinPath(parent.diskPath, diskName) };
}

async function addFolderEntry(
  transaction: Transaction,
  parent: Folder,
  name: string,
  author: Author,
): Promise<StoredFile> {
  const id = createFileId();
  const diskName = toDiskName(name, id, transaction.nameRules);
  const isDiskNameTaken = (await findAliasedFile(transaction, parent, diskName)) !== null;
  const location = toLocation(
    parent,
    id,
    name,
    isDiskNameTaken ? addIdSuffix(diskName, id) : diskName,
  );
  const entry = createFolderEntry(location, author, transaction.at);
  addRecord(transaction, 'create', entry);
  return entry;
}

async function prepareDirectory(transaction: Transaction, diskPath: string): Promise<void> {
  const stat = await transaction.disk.stat(diskPath);
  if (!stat) transaction.steps.push({ type: 'createDirectory', toPath: diskPath });
  if (stat?.kind === 'file') throw createNameInUseError(getBaseName(diskPath));
  if (stat?.kind === 'other') {
    throw new TuckloftError(
      'invalid_path',
      `"${getBaseName(diskPath)}" is a link, and links are not followed`,
    );
  }
}

function createNameInUseError(name: string): TuckloftError {
  return new TuckloftError('invalid_path', `"${name}" is a file, so it cannot be used as a folder`);
}
