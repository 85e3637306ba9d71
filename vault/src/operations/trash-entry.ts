import { TuckloftError } from '@tuckloft/core/contract/errors';
import { MAX_PATH_BYTES } from '@tuckloft/core/rules/limits';
import { countUtf8Bytes, getParentPath, joinPath } from '@tuckloft/core/rules/paths';
import { withLocation } from '../catalog/new-entries';
import { planRefresh } from '../catalog/outside-edit';
import { chooseLocation, prepareFolder } from '../catalog/placement';
import type { StoredFile } from '../catalog/stored-file';
import { addRecord, type Transaction } from '../catalog/transaction';
import { getTrashPath } from '../storage/layout';
import type { StorageServices } from '../storage-services';
import type { OperationContext, OperationOf } from './operation-context';
import { createPathsTooLongError } from './subtree';

export async function planTrash(
  { services, caller }: OperationContext,
  transaction: Transaction,
  { fileId, baseVersion }: Omit<OperationOf<'delete'>, 'type'>,
): Promise<StoredFile> {
  const { gate, index, storage } = services;
  const indexedFile = await gate.authorizeFile(caller, fileId, 'readwrite');
  const file = await planRefresh(transaction, indexedFile);
  if (!file) {
    addRecord(transaction, 'remove', indexedFile);
    return indexedFile;
  }
  if (baseVersion !== undefined && file.version > baseVersion) {
    throw new TuckloftError('conflict', `"${file.name}" was edited somewhere else, so it was kept`);
  }
  const toPath = getTrashPath(storage.getSpace(file.spaceId), file.id);
  transaction.steps.push({ type: 'rename', fromPath: await index.getDiskPath(file), toPath });
  addRecord(transaction, 'trash', file);
  return file;
}

/** Puts a trashed entry back at its old path. Missing folders are created, and a taken name keeps both. */
export function restoreEntry(
  { services, caller, commit }: OperationContext,
  { fileId }: OperationOf<'restore'>,
): Promise<StoredFile> {
  const { gate, index, storage } = services;
  return commit(async (transaction) => {
    const trashedFile = await index.findTrashedFile(fileId);
    if (!trashedFile) throw new TuckloftError('not_found');
    const { spaceId, path, name } = trashedFile;
    gate.authorizeSpace(caller, spaceId, 'readwrite');

    const folder = await prepareFolder(transaction, spaceId, getParentPath(path), caller);
    const file = withLocation(trashedFile, await chooseLocation(transaction, folder, name, fileId));
    await checkTrashedPathsFit(services, fileId, countUtf8Bytes(file.path) - countUtf8Bytes(path));
    const fromPath = getTrashPath(storage.getSpace(spaceId), fileId);
    transaction.steps.push({
      type: 'rename',
      fromPath,
      toPath: joinPath(folder.diskPath, file.diskName),
    });
    addRecord(transaction, 'restore', file);
    return file;
  });
}

async function checkTrashedPathsFit(
  { database }: StorageServices,
  rootId: string,
  addedBytes: number,
): Promise<void> {
  if (addedBytes <= 0) return;
  const longPaths = await database.queryRows(
    "SELECT 1 FROM trash WHERE rootId = ? AND length(CAST(rowJson ->> 'path' AS BLOB)) > ? LIMIT 1",
    [rootId, MAX_PATH_BYTES - addedBytes],
  );
  if (longPaths.length > 0) throw createPathsTooLongError();
}
